import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNavigation } from "@react-navigation/native";

import { ActionButton } from "@/components/ActionButton";
import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { type QueuedEvent, useEventQueue } from "@/hooks/useEventQueue";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";
import type { Navigation } from "@/navigation/routes";

const words = wording.sync;
const STEP = 20;

/** The unsent events, with what went wrong and what the user can do about it. */
export function EventQueue(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const queue = useEventQueue();
  const [shown, setShown] = useState(STEP);
  const [givingUp, setGivingUp] = useState<QueuedEvent | null>(null);
  const hidden = queue.events.length - shown;
  if (queue.events.length === 0) return null;

  const remedies = {
    removed: { label: wording.eventSync.resend, act: queue.resend },
    conflict: { label: words.keepMine, act: queue.keepMine },
    failed: { label: wording.common.retry, act: queue.retry },
    held: null,
    waiting: null,
  };

  return (
    <>
      <RowGroup title={wording.eventSync.title}>
        {queue.events.slice(0, shown).map((event) => {
          const { page, id, program, field, state } = event;
          const remedy = remedies[state];
          return (
            <View key={id}>
              <Row
                icon={state === "waiting" ? "clock" : "alert-circle"}
                caption={event.place}
                title={event.title}
                detail={event.message}
                detailTone={state === "waiting" ? undefined : "error"}
                onPress={() =>
                  navigation.navigate("EventForm", {
                    program,
                    event: { page, id },
                    field,
                  })
                }
              />
              {remedy && (
                <View style={styles.remedy}>
                  {event.differences.map((line) => (
                    <Label key={line} variant="small">
                      {line}
                    </Label>
                  ))}
                  <ButtonRow>
                    <ActionButton
                      inRow
                      kind="secondary"
                      label={remedy.label}
                      onPress={() => remedy.act(event)}
                    />
                    {event.canYield && (
                      <ActionButton
                        inRow
                        kind="secondary"
                        label={words.useTheirs}
                        onPress={() => setGivingUp(event)}
                      />
                    )}
                  </ButtonRow>
                </View>
              )}
            </View>
          );
        })}
        {hidden > 0 && (
          <Row
            title={words.more(Math.min(hidden, STEP))}
            tone="accent"
            onPress={() => setShown(shown + STEP)}
          />
        )}
      </RowGroup>
      {givingUp && (
        <ConfirmSheet
          title={words.giveUpTitle}
          body={words.giveUpBody}
          action={words.giveUp}
          onConfirm={() => {
            queue.takeTheirs(givingUp);
            setGivingUp(null);
          }}
          onClose={() => setGivingUp(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remedy: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
});
