import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { Label } from "@/components/Label";
import { usePalette } from "@/hooks/presentation/usePalette";
import { seriesLook } from "@/constants/series-looks";
import { space } from "@/constants/tokens";

export function Legend({
  lines,
  asLine,
}: {
  lines: string[];
  asLine: boolean;
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {lines.map((name, at) => {
        const { tone, fill, dashes } = seriesLook(at);
        const stroke = { stroke: palette[tone], strokeWidth: 2 };
        return (
          <View key={at} style={styles.entry}>
            <Svg width={asLine ? 20 : 12} height={12}>
              {asLine ? (
                <Line
                  x1={0}
                  x2={20}
                  y1={6}
                  y2={6}
                  strokeDasharray={dashes}
                  {...stroke}
                />
              ) : (
                <Rect
                  x={1}
                  y={1}
                  width={10}
                  height={10}
                  rx={2}
                  fill={palette[tone] + fill}
                  {...stroke}
                />
              )}
            </Svg>
            <Label variant="caption" style={styles.name}>
              {name}
            </Label>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.md,
    rowGap: space.xs,
  },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
  },
  name: { flexShrink: 1 },
});
