import type { ReactElement } from "react";

import { CompletionSheet } from "@/components/completion/CompletionSheet";
import { Pager } from "@/components/form/Pager";
import { ActionButton } from "@/components/ActionButton";
import { BottomSheet } from "@/components/BottomSheet";
import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Label } from "@/components/Label";
import type { OpenEvent } from "@/hooks/events/useEventForm";
import { wording } from "@/constants/wording";

const words = wording.events;

export function EventFooter({ open }: { open: OpenEvent }): ReactElement {
  const {
    event,
    pages,
    question,
    lock,
    entry: { leaving },
  } = open;
  return (
    <>
      {pages.length > 1 && (
        <Pager
          page={open.page}
          count={pages.length}
          onPage={open.turnTo}
          summarise={() =>
            pages.map(({ title, fields }, at) => ({
              title: title ?? wording.form.page(at + 1, pages.length),
              fields: fields.length,
              answered: fields.filter(({ id }) => id in event.values).length,
              errors: fields.filter(({ id }) =>
                open.issues.some(({ field, blocks }) => blocks && field === id),
              ).length,
            }))
          }
        />
      )}
      {event.status === "COMPLETED" ? (
        <ActionButton
          kind="secondary"
          label={wording.completion.uncomplete}
          disabled={lock !== null}
          onPress={open.uncomplete}
        />
      ) : (
        <ButtonRow>
          <ActionButton
            inRow
            kind="secondary"
            label={words.addAnother}
            disabled={lock !== null}
            onPress={() => open.complete(true)}
          />
          <ActionButton
            inRow
            label={wording.completion.complete}
            disabled={lock !== null}
            onPress={() => open.complete(false)}
          />
        </ButtonRow>
      )}
      {question?.kind === "complete" && (
        <CompletionSheet
          issues={question.issues}
          onJump={open.jumpTo}
          onComplete={() => open.complete(question.another, true)}
          onClose={open.dismiss}
        />
      )}
      {question?.kind === "delete" && (
        <ConfirmSheet
          title={words.deleteTitle}
          body={words.deleteBody}
          action={words.delete}
          onConfirm={() => open.remove(true)}
          onClose={open.dismiss}
        />
      )}
      {question?.kind === "undeletable" && (
        <BottomSheet title={words.cannotDelete} onClose={open.dismiss}>
          <Label>{words.deleteBlocked[question.held]}</Label>
        </BottomSheet>
      )}
      {leaving && (
        <ConfirmSheet
          title={wording.form.leaveTitle}
          body={wording.form.leaveBody}
          action={wording.form.leave}
          onConfirm={leaving.confirm}
          onClose={leaving.cancel}
        />
      )}
    </>
  );
}
