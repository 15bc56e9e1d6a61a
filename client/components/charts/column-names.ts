import type { ChartColumn } from "@/constants/series-looks";
import { wording } from "@/constants/wording";

/** `March 2026: 12`, with each line's name when there are several. */
export function columnName(
  { name, cells, running }: ChartColumn,
  lines: string[],
): string {
  const values = cells.map(({ spoken }, at) =>
    lines.length > 1 ? `${lines[at]} ${spoken}` : spoken,
  );
  return `${name}: ${[...values, ...(running ? [wording.dashboard.running] : [])].join(", ")}`;
}

export const columnMark = ({ running, incomplete }: ChartColumn): string =>
  (running ? "*" : "") + (incomplete ? "?" : "");
