import { memo, type ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

import type { Catalog } from "@shared/rules/catalog";
import type { FormRow } from "@shared/rules/form-layout";
import { isNumericType } from "@shared/rules/value-types";

import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Panel } from "@/components/Panel";
import type { CellView } from "@/constants/cell-view";
import { space, TOUCH } from "@/constants/tokens";
import { wording } from "@/constants/wording";

import type { FormHandlers } from "./controls/control-props";
import { ValueControl } from "./controls/ValueControl";

type ElementCardProps = {
  row: FormRow;
  /** One for each of the row's cells. */
  views: CellView[];
  total: string | null;
  /** The width for cells, in points of unscaled text. */
  room: number;
  readOnly: boolean;
  catalog: Catalog;
  handlers: FormHandlers;
};

const LEAST_CELL = 92;

/** As many columns as fit with their labels on two lines, evened out over the lines they need. */
function columnsFor({ cells }: FormRow, width: number): number {
  const longest = Math.max(...cells.map(({ label }) => label.length));
  const fit = Math.max(
    1,
    Math.floor(width / Math.min(150, Math.max(LEAST_CELL, longest * 4 + 30))),
  );
  if (cells.length <= fit) return cells.length;
  return (
    [fit, fit - 1].find(
      (columns) => columns > 1 && cells.length % columns === 0,
    ) ?? fit
  );
}

function Card({
  row,
  views,
  total,
  room,
  readOnly,
  catalog,
  handlers,
}: ElementCardProps): ReactElement {
  const { field, cells } = row;
  const compact = isNumericType(field.valueType) && !field.options;
  const beside = compact && cells[0]?.label === "";
  const columns = compact ? columnsFor(row, room) : 1;
  const star = (compulsory?: boolean): string => (compulsory ? " *" : "");

  return (
    <Panel style={styles.card}>
      <View style={beside ? styles.line : styles.stack}>
        <View style={[styles.line, beside && styles.fill]}>
          <Label variant="row" style={styles.fill}>
            {field.label + star(cells[0]?.label === "" && cells[0].compulsory)}
          </Label>
          {total !== null && (
            <Label variant="label" tone="accent">
              {wording.form.total(total)}
            </Label>
          )}
        </View>
        <View style={[styles.grid, beside && styles.narrow]}>
          {cells.map((cell, at) => {
            const view = views[at];
            if (!view) return null;
            return (
              <View
                key={view.key}
                style={[
                  styles.cell,
                  { width: `${Math.floor(10000 / columns) / 100}%` },
                ]}
              >
                {cell.label ? (
                  <Label variant="caption" tone="muted">
                    {cell.label + star(cell.compulsory)}
                  </Label>
                ) : null}
                {cell.greyed ? (
                  <Label variant="caption" tone="muted" style={styles.greyed}>
                    {wording.form.greyed}
                  </Label>
                ) : (
                  <View>
                    <ValueControl
                      id={view.key}
                      field={field}
                      name={cell.name}
                      text={view.text}
                      invalid={view.note?.isError ?? false}
                      readOnly={readOnly}
                      catalog={catalog}
                      handlers={handlers}
                    />
                    {compact && view.status && (
                      <View
                        role="img"
                        aria-label={view.status.word}
                        style={styles.mark}
                      >
                        <Icon
                          name={view.status.icon}
                          size={12}
                          tone={view.status.tone}
                        />
                      </View>
                    )}
                  </View>
                )}
              </View>
            );
          })}
        </View>
      </View>
      {views.map(
        ({ key, note }, at) =>
          note && (
            <Label
              key={key}
              variant="small"
              tone={note.isError ? "error" : "muted"}
              role={note.isError ? "alert" : undefined}
            >
              {[cells[at]?.label, note.text].filter(Boolean).join(": ")}
            </Label>
          ),
      )}
    </Panel>
  );
}

/** One row of the grid: an element, with a cell for each of its combos. */
export const ElementCard = memo(
  Card,
  (a, b) =>
    a.row === b.row &&
    a.total === b.total &&
    a.room === b.room &&
    a.readOnly === b.readOnly &&
    a.handlers === b.handlers &&
    JSON.stringify(a.views) === JSON.stringify(b.views),
);

const styles = StyleSheet.create({
  // A browser then lays out and repaints one card for a key, and not the page.
  card:
    Platform.OS === "web"
      ? ({
          contain: "content",
        } as ViewStyle)
      : {},
  fill: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  stack: { gap: space.xs },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -space.xs,
    rowGap: space.sm,
  },
  narrow: { width: 128 },
  cell: { paddingHorizontal: space.xs, justifyContent: "flex-end", gap: 2 },
  greyed: { minHeight: TOUCH, paddingTop: space.lg, textAlign: "center" },
  mark: { position: "absolute", top: 5, left: 6, pointerEvents: "none" },
});
