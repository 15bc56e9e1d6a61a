import type { TextStyle } from "react-native";

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  huge: 48,
} as const;

export const radius = {
  tile: 7,
  field: 10,
  button: 14,
  card: 18,
  sheet: 22,
  pill: 999,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 48;

/** On a tablet or a desk, content stays this wide and is centred. */
export const CONTENT_WIDTH = 760;

export const font = {
  regular: "Nunito400",
  medium: "Nunito600",
  bold: "Nunito700",
} as const;

export const type = {
  display: {
    fontFamily: font.medium,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: font.medium,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  title: {
    fontFamily: font.medium,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: font.medium, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: font.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: font.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
