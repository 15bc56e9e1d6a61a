import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Label } from "@/components/Label";
import { Touch } from "@/components/Touch";
import { usePalette } from "@/hooks/presentation/usePalette";
import type { ChartData } from "@/constants/series-looks";
import { space } from "@/constants/tokens";

import { columnMark, columnName } from "./column-names";

export function FigureTable({
  data: { lines, columns },
  onPick,
}: {
  data: ChartData;
  onPick: (column: number) => void;
}): ReactElement {
  const { divider } = usePalette();
  return (
    <ScrollView horizontal contentContainerStyle={styles.grow}>
      <View style={styles.grow}>
        <View style={styles.row}>
          <View style={styles.head} />
          {lines.map((line, at) => (
            <Label key={at} variant="caption" tone="muted" style={styles.cell}>
              {line}
            </Label>
          ))}
        </View>
        {columns.map((column, at) => (
          <Touch
            key={at}
            aria-label={columnName(column, lines)}
            onPress={() => onPick(at)}
            style={[styles.row, styles.ruled, { borderColor: divider }]}
          >
            <Label
              variant="small"
              style={styles.head}
            >{`${column.name} ${columnMark(column)}`}</Label>
            {column.cells.map(({ text }, line) => (
              <Label key={line} variant="label" style={styles.cell}>
                {text}
              </Label>
            ))}
          </Touch>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: space.xs,
  },
  ruled: { borderTopWidth: 1 },
  head: { width: 104, flexGrow: 1 },
  cell: { width: 60, flexGrow: 1, textAlign: "right" },
});
