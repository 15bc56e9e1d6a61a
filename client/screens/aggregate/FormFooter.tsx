import { type ReactElement, useState } from "react";

import type { PageSummary } from "@/components/form/Pager";
import { ActionButton } from "@/components/ActionButton";
import { ButtonRow } from "@/components/ButtonRow";
import { CompletionSheet } from "@/components/completion/CompletionSheet";
import { Pager } from "@/components/form/Pager";
import { Label } from "@/components/Label";
import { useFormCompletion } from "@/hooks/completion/useFormCompletion";
import { useJustChanged } from "@/hooks/presentation/useJustChanged";
import type { OpenForm } from "@/hooks/useAggregateForm";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { SendBySms } from "@/screens/sms/SendBySms";
import { wording } from "@/constants/wording";

const words = wording.form;

function summarise({ layout, viewsOf }: OpenForm): PageSummary[] {
  return layout.pages.map(({ title, rows }, page) => {
    const views = rows.flatMap((row) =>
      viewsOf(row).filter((_, at) => !row.cells[at]?.greyed),
    );
    return {
      title: title ?? words.page(page + 1, layout.pages.length),
      fields: views.length,
      answered: views.filter(({ text }) => text !== "").length,
      errors: views.filter(({ note }) => note?.isError).length,
    };
  });
}

/** How the sync that the user asked for is going. */
function SyncLine(): ReactElement | null {
  const { online, progress, problem } = useSyncStatus();
  const text = online
    ? progress
      ? wording.sync.stages[progress.stage]
      : problem
    : wording.sync.offline;
  return text ? (
    <Label
      variant="caption"
      tone={online && progress ? "muted" : "warning"}
      role="status"
    >
      {text}
    </Label>
  ) : null;
}

export function FormFooter({ open }: { open: OpenForm }): ReactElement {
  const completion = useFormCompletion(open);
  const [syncAsked, setSyncAsked] = useState(false);
  const [unsaved] = Object.values(open.entry.unsaved);
  const closed = useJustChanged(open.completed) || open.access.state !== "open";
  const { length: pages } = open.layout.pages;
  return (
    <>
      {unsaved && (
        <Label variant="small" tone="error" role="alert">
          {words.notSavedWhy(unsaved.cause)}
        </Label>
      )}
      {syncAsked && <SyncLine />}
      {pages > 1 && (
        <Pager
          page={open.page}
          count={pages}
          summarise={() => summarise(open)}
          onPage={open.turnTo}
        />
      )}
      <ButtonRow>
        {open.completed ? (
          <ActionButton
            inRow
            kind="secondary"
            label={wording.completion.uncomplete}
            disabled={closed}
            onPress={completion.uncomplete}
          />
        ) : (
          <ActionButton
            inRow
            label={wording.completion.complete}
            disabled={closed}
            onPress={completion.request}
          />
        )}
        <SendBySms open={open} />
        <ActionButton
          inRow
          kind="secondary"
          label={words.syncNow}
          onPress={() => {
            setSyncAsked(true);
            open.sync();
          }}
        />
      </ButtonRow>
      {completion.issues && (
        <CompletionSheet
          issues={completion.issues}
          onJump={(cell) => {
            completion.close();
            open.jumpTo(cell);
          }}
          onComplete={completion.completeAnyway}
          onClose={completion.close}
        />
      )}
    </>
  );
}
