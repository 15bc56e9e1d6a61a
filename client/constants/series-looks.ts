import type { Tone } from "./palettes";

/** Series differ by the fill of their bars and the dashes of their lines, as well as by colour. */
export interface SeriesLook {
  tone: Tone;
  /** Two hex digits of opacity for the inside of a bar. */
  fill: string;
  dashes?: number[];
}

const TONES: Tone[] = ["accent", "synced", "sms", "error", "complete"];
const PATTERNS = [
  { fill: "FF" },
  { fill: "00", dashes: [7, 4] },
  { fill: "66", dashes: [2, 4] },
];

export function seriesLook(at: number): SeriesLook {
  return {
    tone: TONES[at % TONES.length] ?? "accent",
    fill: "FF",
    ...PATTERNS[at % PATTERNS.length],
  };
}

/** One place on a chart's axis. */
export interface ChartColumn {
  name: string;
  /** For the axis. */
  short: string;
  running: boolean;
  incomplete: boolean;
  /** One for each line. `text` is for a table, and `spoken` says it in full. */
  cells: { value: number | null; text: string; spoken: string }[];
}

export interface ChartData {
  lines: string[];
  columns: ChartColumn[];
}
