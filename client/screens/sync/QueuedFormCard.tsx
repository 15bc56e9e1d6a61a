import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import type { FormQueue, QueuedForm, QueueLine } from "@/hooks/useFormQueue";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

type QueuedFormCardProps = {
  queued: QueuedForm;
  queue: FormQueue;
  onOpen: (cell?: string) => void;
};

type Target = Pick<QueueLine, "keys" | "isCompletion">;

const words = wording.sync;
const FIRST_LINES = 5;

/** One form's unsent work, with what went wrong and what the user can do about it. */
export function QueuedFormCard({
  queued,
  queue,
  onOpen,
}: QueuedFormCardProps): ReactElement {
  const { form, lines } = queued;
  const [shown, setShown] = useState(FIRST_LINES);
  const [givingUp, setGivingUp] = useState<Target | null>(null);
  const conflicts = lines
    .filter(({ conflict }) => conflict)
    .flatMap(({ keys }) => keys);

  const buttons = (line: Omit<QueueLine, "title">): ReactElement => (
    <View style={styles.buttons}>
      <ButtonRow>
        <ActionButton
          inRow
          kind="secondary"
          label={line.canKeep ? words.keepMine : wording.common.retry}
          onPress={() => queue[line.canKeep ? "keepMine" : "retry"](form, line)}
        />
        {line.canYield && (
          <ActionButton
            inRow
            kind="secondary"
            label={words.useTheirs}
            onPress={() =>
              line.conflict ? queue.takeTheirs(form, line) : setGivingUp(line)
            }
          />
        )}
      </ButtonRow>
    </View>
  );

  return (
    <>
      <RowGroup>
        <Row
          icon="grid"
          caption={queued.place}
          title={queued.title}
          detail={[queued.summary, queued.note].filter(Boolean).join(". ")}
          onPress={() => onOpen()}
        />
        {conflicts.length > 1 && (
          <View>
            <Row title={words.allConflicts(conflicts.length)} />
            {buttons({ keys: conflicts, canKeep: true, canYield: true })}
          </View>
        )}
        {lines.slice(0, shown).map((line) => (
          <View key={line.keys[0]}>
            <Row
              title={line.title}
              detail={line.message}
              detailTone="error"
              onPress={() =>
                onOpen(line.isCompletion ? undefined : line.keys[0])
              }
            />
            {line.conflict && (
              <View style={styles.buttons}>
                <Label variant="small">{`${words.mine}: ${line.conflict.mine}`}</Label>
                <Label variant="small">{`${words.theirs}: ${line.conflict.theirs}`}</Label>
              </View>
            )}
            {line.message !== undefined && buttons(line)}
          </View>
        ))}
        {lines.length > shown && (
          <Row
            title={words.more(lines.length - shown)}
            tone="accent"
            onPress={() => setShown(lines.length)}
          />
        )}
      </RowGroup>
      {givingUp && (
        <ConfirmSheet
          title={words.giveUpTitle}
          body={words.giveUpBody}
          action={words.giveUp}
          onConfirm={() => {
            queue.takeTheirs(form, givingUp);
            setGivingUp(null);
          }}
          onClose={() => setGivingUp(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.md, paddingBottom: space.md },
});
