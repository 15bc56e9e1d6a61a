import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/Row";
import { Touch } from "@/components/Touch";
import { usePalette } from "@/hooks/presentation/usePalette";
import type { IconName } from "@/constants/statuses";

type SwitchRowProps = {
  icon: IconName;
  title: string;
  detail: string;
  on: boolean;
  onChange: (on: boolean) => void;
};

/** A setting that is on or off. The whole row is the switch, so the track is only drawn. */
export function SwitchRow({
  on,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  const { accent, onAccent, deep, edge } = usePalette();
  const track = on
    ? [styles.on, { backgroundColor: accent, borderColor: accent }]
    : { backgroundColor: deep, borderColor: edge };
  return (
    <Touch
      role="switch"
      aria-label={row.title}
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <Row
        {...row}
        trailing={
          <View style={[styles.track, track]}>
            <View
              style={[styles.thumb, { backgroundColor: on ? onAccent : edge }]}
            />
          </View>
        }
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: 15 },
  on: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
