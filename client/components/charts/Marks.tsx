import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart, LineChart } from "react-native-gifted-charts";

import { usePalette } from "@/hooks/presentation/usePalette";
import { type ChartData, seriesLook } from "@/constants/series-looks";

type MarksProps = {
  data: ChartData;
  asLine: boolean;
  step: number;
  height: number;
  low: number;
  high: number;
};

/** The first and last index of each unbroken stretch, so that no line is drawn across a gap. */
function stretches(values: (number | null)[]): [number, number][] {
  return values.flatMap((value, at): [number, number][] => {
    if (value === null || values[at - 1] != null) return [];
    const gap = values.indexOf(null, at);
    return [[at, (gap < 0 ? values.length : gap) - 1]];
  });
}

/** The bars or lines alone, one column every `step` points. Axes and touch are laid over them. */
export function Marks({
  data: { lines, columns },
  asLine,
  step,
  height,
  low,
  high,
}: MarksProps): ReactElement {
  const palette = usePalette();
  const frame = {
    height,
    width: step * columns.length,
    maxValue: high - low,
    noOfSections: 4,
    endSpacing: 0,
    hideAxesAndRules: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisThickness: 0,
    yAxisExtraHeight: 10,
    disableScroll: true,
    animationDuration: 0,
  };
  if (asLine) {
    const dataSet = lines.flatMap((_, line) => {
      const { tone, dashes } = seriesLook(line);
      const values = columns.map(({ cells }) => cells[line]?.value ?? null);
      return stretches(values).map(([startIndex, endIndex]) => ({
        data: values.map((value) => ({ value: (value ?? low) - low })),
        startIndex,
        endIndex,
        color: palette[tone],
        dataPointsColor: palette[tone],
        strokeDashArray: dashes,
        thickness: 2,
      }));
    });
    return (
      <LineChart
        {...frame}
        dataSet={dataSet}
        spacing={step}
        initialSpacing={step / 2}
      />
    );
  }
  const slot = Math.min((step * 0.8) / lines.length, 40);
  const between = step - slot * lines.length;
  const bars = columns.flatMap(({ cells }) =>
    cells.map(({ value }, line) => {
      const { tone, fill } = seriesLook(line);
      return {
        // A stub tells 0 from a gap.
        value: value === null ? 0 : Math.max(value, (high * 2) / height),
        spacing: line === lines.length - 1 ? between + 1 : 1,
        frontColor: palette[tone] + fill,
        barBorderWidth: value === null ? 0 : 1.5,
        barBorderColor: palette[tone],
      };
    }),
  );
  return (
    <View style={{ marginLeft: between / 2 }}>
      <BarChart
        {...frame}
        data={bars}
        barWidth={slot - 1}
        initialSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        disablePress
      />
    </View>
  );
}
