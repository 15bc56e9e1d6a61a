import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/presentation/usePalette";
import { space } from "@/constants/tokens";

import { Label } from "./Label";

type ProgressBarProps = { label: string; done: number; total: number };

export function ProgressBar({
  label,
  done,
  total,
}: ProgressBarProps): ReactElement {
  const { accent, divider } = usePalette();
  const percent = Math.round((100 * done) / Math.max(total, 1));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Label variant="small" tone="muted">
        {label}
      </Label>
      <View style={[styles.track, { backgroundColor: divider }]}>
        <View
          style={[
            styles.track,
            { backgroundColor: accent, width: `${Math.max(percent, 4)}%` },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  track: { height: 12, borderRadius: 6 },
});
