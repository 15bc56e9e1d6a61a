import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { formatNumber } from "@shared/rules/text";

import { Label } from "@/components/Label";
import { Touch } from "@/components/Touch";
import { usePalette } from "@/hooks/presentation/usePalette";
import type { ChartData } from "@/constants/series-looks";
import { wording } from "@/constants/wording";

import { columnMark, columnName } from "./column-names";
import { Legend } from "./Legend";
import { Marks } from "./Marks";

type ChartProps = {
  data: ChartData;
  type: "bar" | "line";
  overUnits: boolean;
  onPick: (column: number) => void;
};

const [HEIGHT, TOP, AXIS, PERIOD_LABEL, UNIT_LABEL] = [150, 10, 38, 34, 72];

/** A round step of which four cover `extent`. */
function tickFor(extent: number): number {
  const rough = (extent || 4) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  return (
    power *
    ([1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].find((each) => each * power >= rough) ??
      10)
  );
}

function tickText(value: number): string {
  if (Math.abs(value) >= 1e6) return `${formatNumber(value / 1e6, 2)}M`;
  return Math.abs(value) >= 1e4
    ? `${formatNumber(value / 1e3, 1)}k`
    : formatNumber(value, 3);
}

export function Chart({
  data,
  type,
  overUnits,
  onPick,
}: ChartProps): ReactElement {
  const { divider, wash } = usePalette();
  const [width, setWidth] = useState(300);
  const { lines, columns } = data;
  const values = columns.flatMap(({ cells }) =>
    cells.flatMap(({ value }) => value ?? []),
  );
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const tick = tickFor((most - least) * (least < 0 ? 4 / 3 : 1));
  const low = Math.floor(least / tick) * tick;
  // Bars grow from the bottom edge, so values below 0 are drawn as a line.
  const asLine = type === "line" || low < 0;
  const narrowest = Math.max(
    overUnits ? UNIT_LABEL : 10,
    asLine ? 0 : lines.length * 6,
  );
  const step = Math.max((width - AXIS) / columns.length, narrowest);
  const labelWidth = overUnits ? step : Math.max(step, PERIOD_LABEL);
  const every = labelWidth > step ? Math.ceil((labelWidth + 8) / step) : 1;
  return (
    <>
      <View
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
        }
      >
        {[0, 1, 2, 3, 4].map((at) => (
          <View
            key={at}
            aria-hidden
            style={[
              styles.rule,
              { top: TOP + HEIGHT * (1 - at / 4), borderColor: divider },
            ]}
          >
            <Label
              variant="caption"
              tone="muted"
              numberOfLines={1}
              style={styles.tick}
            >
              {tickText(low + tick * at)}
            </Label>
          </View>
        ))}
        <ScrollView horizontal style={styles.plot}>
          <View
            style={{
              width: step * columns.length,
              height: TOP + HEIGHT + (overUnits ? 54 : 38),
            }}
          >
            <View aria-hidden style={styles.marks}>
              <Marks
                data={data}
                asLine={asLine}
                step={step}
                height={HEIGHT}
                low={low}
                high={low + tick * 4}
              />
            </View>
            {columns.map((column, at) => {
              const place = [
                styles.column,
                { left: at * step, width: step },
                column.running && { backgroundColor: wash },
              ];
              const name = columnName(column, lines);
              const mark = (
                <Label variant="caption" tone="warning">
                  {columnMark(column)}
                </Label>
              );
              return column.cells.some(({ value }) => value !== null) ? (
                <Touch
                  key={at}
                  aria-label={name}
                  onPress={() => onPick(at)}
                  style={place}
                >
                  {mark}
                </Touch>
              ) : (
                <View
                  key={at}
                  accessible
                  role="img"
                  aria-label={name}
                  style={place}
                >
                  {mark}
                </View>
              );
            })}
            {columns.map(({ short }, at) => {
              const left = Math.max(
                0,
                Math.min(
                  (at + 0.5) * step - labelWidth / 2,
                  step * columns.length - labelWidth,
                ),
              );
              return (
                (columns.length - 1 - at) % every === 0 && (
                  <Label
                    key={at}
                    aria-hidden
                    variant="caption"
                    tone="muted"
                    numberOfLines={3}
                    style={[styles.label, { left, width: labelWidth }]}
                  >
                    {overUnits ? short : short.replace(" ", "\n")}
                  </Label>
                )
              );
            })}
          </View>
        </ScrollView>
      </View>
      <Legend lines={lines} asLine={asLine} />
      {step * columns.length > width && (
        <Label variant="caption" tone="muted">
          {wording.dashboard.scroll}
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { position: "absolute", left: AXIS, right: 0, borderTopWidth: 1 },
  tick: {
    position: "absolute",
    left: -AXIS - 8,
    top: -9,
    width: AXIS + 4,
    textAlign: "right",
  },
  plot: { marginLeft: AXIS },
  marks: {
    position: "absolute",
    left: 0,
    right: 0,
    height: TOP + HEIGHT + 8,
    overflow: "hidden",
    pointerEvents: "none",
  },
  column: {
    position: "absolute",
    height: TOP + HEIGHT,
    minWidth: 0,
    alignItems: "center",
  },
  label: { position: "absolute", top: TOP + HEIGHT + 4, textAlign: "center" },
});
