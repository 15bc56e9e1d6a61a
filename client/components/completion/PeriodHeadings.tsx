import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDayMonth, monthName } from "@shared/rules/days";
import { type Period, periodName } from "@shared/rules/periods";

import { Label } from "@/components/Label";
import { space } from "@/constants/tokens";
import { wording } from "@/constants/wording";

function shortName({ id, type, start, end }: Period): string {
  if (type === "Yearly") return id;
  if (type === "Daily") return formatDayMonth(start);
  if (type.includes("Weekly"))
    return `${wording.completion.grid.week(id.slice(id.lastIndexOf("W") + 1))} ${id.slice(0, 4)}`;
  const [from, to] = [start, end].map((day) => monthName(day).slice(0, 3));
  return `${type === "Monthly" ? to : `${from}–${to}`} ${end.slice(0, 4)}`;
}

export function PeriodHeadings({
  periods,
}: {
  periods: Period[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {periods.map((period) => (
        <Label
          key={period.id}
          variant="label"
          tone="muted"
          aria-label={periodName(period)}
          style={styles.heading}
        >
          {shortName(period)}
        </Label>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs },
  heading: { flex: 1, textAlign: "center" },
});
