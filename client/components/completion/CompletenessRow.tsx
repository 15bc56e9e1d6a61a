import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { GridCell, GridRow } from "@shared/rules/completion-grid";
import { periodName } from "@shared/rules/periods";

import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Touch } from "@/components/Touch";
import { usePalette } from "@/hooks/presentation/usePalette";
import { radius, space, TOUCH } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import { REPORT_LOOKS } from "./report-looks";

type CompletenessRowProps = { row: GridRow; onOpen: (cell: GridCell) => void };

const words = wording.completion.grid;

function Cell({
  row,
  cell,
  onOpen,
}: CompletenessRowProps & { cell: GridCell }): ReactElement {
  const { card, deep } = usePalette();
  const { state, reports, count, period } = cell;
  const { word, icon, tone } = REPORT_LOOKS[state];
  const counted = state !== "notDownloaded" && state !== "notExpected";
  const isTotal = row.kind === "total";
  // Rounded down, so that 100% always means every report.
  const rate =
    isTotal && counted
      ? `${Math.floor((count.completed * 100) / count.expected)}%`
      : null;
  const notes = [
    counted &&
      (isTotal || count.expected > 1) &&
      words.outOf(count.completed, count.expected),
    rate && words.onTime(count.onTime),
    count.unsent > 0 && wording.statuses.unsent,
  ].filter((note) => typeof note === "string");
  const name = [
    row.unit.displayName,
    periodName(period),
    rate ?? word,
    ...notes,
  ].join(", ");
  const content = (
    <>
      {rate ? (
        <Label variant="strong">{rate}</Label>
      ) : (
        <>
          <Icon name={icon} size={16} tone={tone} />
          <Label variant="caption" tone={tone} style={styles.centred}>
            {word}
          </Label>
        </>
      )}
      {notes.map((note) => (
        <Label key={note} variant="caption" tone="muted" style={styles.centred}>
          {note}
        </Label>
      ))}
    </>
  );
  return reports.length > 0 ? (
    <Touch
      aria-label={name}
      onPress={() => onOpen(cell)}
      style={[styles.cell, { backgroundColor: card }]}
    >
      {content}
    </Touch>
  ) : (
    <View
      accessible
      role="group"
      aria-label={name}
      style={[styles.cell, { backgroundColor: deep }]}
    >
      {content}
    </View>
  );
}

/** A unit's name above one cell for each period. */
export const CompletenessRow = memo(function CompletenessRow({
  row,
  onOpen,
}: CompletenessRowProps): ReactElement {
  const isTotal = row.kind === "total";
  return (
    <View style={[styles.row, isTotal && styles.total]}>
      <Label
        variant={isTotal ? "strong" : "label"}
        role={isTotal ? "heading" : undefined}
      >
        {row.unit.displayName}
      </Label>
      <View style={styles.cells}>
        {row.cells.map((cell, at) => (
          <View key={at} style={styles.column}>
            <Cell row={row} cell={cell} onOpen={onOpen} />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingBottom: space.sm },
  total: { paddingTop: space.sm },
  cells: { flexDirection: "row", gap: space.xs },
  column: { flex: 1 },
  cell: {
    flexGrow: 1,
    minHeight: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  centred: { textAlign: "center" },
});
