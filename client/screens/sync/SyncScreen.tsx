import { type ReactElement, useState } from "react";

import { ActionButton } from "@/components/ActionButton";
import { ButtonRow } from "@/components/ButtonRow";
import { Label } from "@/components/Label";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useFormQueue } from "@/hooks/useFormQueue";
import { useSession } from "@/hooks/useSession";
import { accountActions, useSyncStatus } from "@/hooks/useSyncStatus";
import { ClockNotice } from "@/screens/home/ClockNotice";
import { OfflineScope } from "@/screens/home/OfflineScope";
import { STATUSES } from "@/constants/statuses";
import { wording } from "@/constants/wording";
import type { TabProps } from "@/navigation/routes";

import { EventQueue } from "./EventQueue";
import { QueuedFormCard } from "./QueuedFormCard";

const words = wording.sync;
const QUEUES = [
  ["values", "grid"],
  ["completeness", "check-circle"],
  ["events", "clipboard"],
] as const;
const FORMS_AT_A_TIME = 20;

export default function SyncScreen({
  navigation,
}: TabProps<"Sync">): ReactElement {
  const { store } = useSession();
  const { online, queues, progress, problem, password, lastSync } =
    useSyncStatus();
  const queue = useFormQueue();
  const [shown, setShown] = useState(FORMS_AT_A_TIME);
  const damaged = store.sheets.damaged.length + store.eventPages.damaged.length;
  return (
    <Page title={words.title} subtitle={lastSync}>
      {!online && (
        <Notice icon="wifi-off" tone="warning" title={words.offline} />
      )}
      {online && problem && (
        <Notice icon="alert-triangle" tone="error" title={problem} />
      )}
      {password === "refused" && (
        <Notice
          icon="key"
          tone="warning"
          title={wording.faults.interruptions.unauthorized}
        />
      )}
      {damaged > 0 && (
        <Notice
          icon="alert-triangle"
          tone="error"
          title={words.damaged(damaged)}
        />
      )}
      <ClockNotice />
      <ButtonRow>
        <ActionButton
          inRow
          icon="refresh-cw"
          label={words.syncAll}
          onPress={accountActions.syncAll}
        />
        <ActionButton
          inRow
          kind="secondary"
          label={words.refresh}
          onPress={accountActions.refreshMetadata}
        />
      </ButtonRow>
      {progress && (
        <ProgressBar label={words.stages[progress.stage]} {...progress} />
      )}
      <RowGroup title={words.queuesTitle}>
        {QUEUES.map(([name, icon]) => {
          const { count, failed, lastError } = queues[name];
          const error =
            lastError &&
            (lastError.failure
              ? queue.describe(lastError.failure)
              : words.changedElsewhere);
          const waiting =
            progress?.stage === "upload"
              ? STATUSES.syncing
              : STATUSES[failed > 0 ? "error" : "unsent"];
          return (
            <Row
              key={name}
              icon={icon}
              caption={words.queues[name]}
              title={
                count > 0 ? words.waiting(count, failed) : words.nothingWaiting
              }
              detail={error ?? undefined}
              detailTone="error"
              badges={count > 0 ? [waiting] : []}
            />
          );
        })}
      </RowGroup>
      {queues.total === 0 && damaged === 0 && queue.forms.length === 0 && (
        <Label variant="small" tone="synced">
          {words.allSent}
        </Label>
      )}
      {queue.forms.slice(0, shown).map((queued) => (
        <QueuedFormCard
          key={queued.id}
          queued={queued}
          queue={queue}
          onOpen={(cell) =>
            navigation.navigate("Form", { form: queued.form, cell })
          }
        />
      ))}
      {queue.forms.length > shown && (
        <ActionButton
          kind="secondary"
          label={words.more(
            Math.min(FORMS_AT_A_TIME, queue.forms.length - shown),
          )}
          onPress={() => setShown(shown + FORMS_AT_A_TIME)}
        />
      )}
      <EventQueue />
      <OfflineScope changeable />
    </Page>
  );
}
