const navy = {
  isDark: true,
  page: "#053264",
  card: "#0A4A8A",
  /** The fill of fields. */
  deep: "#031E3D",
  text: "#F5F2ED",
  muted: "#C6D0D9",
  accent: "#FFD482",
  onAccent: "#031E3D",
  /** The accent at 12%, behind icons. */
  wash: "#FFD4821F",
  edge: "#809EBC",
  divider: "#F5F2ED24",
  scrim: "#00000080",
  draft: "#FFD482",
  complete: "#8FC4FF",
  synced: "#5BE08A",
  sms: "#DDB0FF",
  error: "#FFA19B",
  warning: "#FFAB38",
};

export type Palette = typeof navy;

/** The inverse of navy, for sunlight. */
const daylight: Palette = {
  isDark: false,
  page: "#F5F2ED",
  card: "#FFFFFF",
  deep: "#FBFAF7",
  text: "#053264",
  muted: "#4A5F78",
  accent: "#0A4A8A",
  onAccent: "#FFFFFF",
  wash: "#0A4A8A1A",
  edge: "#6B7F96",
  divider: "#0532641F",
  scrim: "#00000080",
  draft: "#7A5200",
  complete: "#0B5CAD",
  synced: "#146C34",
  sms: "#7030A0",
  error: "#B3261E",
  warning: "#9A4A00",
};

export const PALETTES = { navy, daylight };

export type PaletteName = keyof typeof PALETTES;

/** The colours that text and icons may take. */
export type Tone = Extract<
  keyof Palette,
  | "text"
  | "muted"
  | "accent"
  | "onAccent"
  | "draft"
  | "complete"
  | "synced"
  | "sms"
  | "error"
  | "warning"
>;
