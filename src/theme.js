const LIGHT_COLORS = {
  pageBackground: "#F8F9FA",
  cardBackground: "#FFFFFF",
  controlBackground: "#F1F3F5",
  divider: "#E5E7EB",
  inputBorder: "#858C99",
  backdrop: "rgba(10, 10, 10, 0.5)",
  primaryText: "#0A0A0A",
  secondaryText: "#4B5563",
  captionText: "#646B78",
  inverseText: "#FFFFFF",
  resultBackground: "#0B1B3A",
  resultText: "#FFFFFF",
  resultCaption: "#B9C6E4",
  resultAccent: "#8FB2FF",
  resultDivider: "#34425E",
  accent: "#0033A0",
  accentBackground: "#E8EEFB",
  success: "#047857",
  successBackground: "#ECFDF5",
  warning: "#B45309",
  warningBackground: "#FFFBEB",
  danger: "#B91C1C",
  dangerBackground: "#FEF2F2",
  neutral: "#4B5563",
  neutralBackground: "#F1F3F5",
};

const DARK_COLORS = {
  ...LIGHT_COLORS,
  pageBackground: "#0B0D10",
  cardBackground: "#15181D",
  controlBackground: "#1F242B",
  divider: "#2A3039",
  inputBorder: "#6B7480",
  backdrop: "rgba(0, 0, 0, 0.7)",
  primaryText: "#F3F4F6",
  secondaryText: "#B6BDC8",
  captionText: "#939CAA",
  inverseText: "#0A0A0A",
  resultBackground: "#16233F",
  accent: "#8FB2FF",
  accentBackground: "#16233F",
  success: "#4ADE9B",
  successBackground: "#0E2A1F",
  warning: "#FBBF4A",
  warningBackground: "#2E2208",
  danger: "#FF8F8F",
  dangerBackground: "#341416",
  neutral: "#B6BDC8",
  neutralBackground: "#1F242B",
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { chip: 4, control: 8, card: 12, sheet: 20 };
export const TOUCH_TARGET_SIZE = 48;

/** Each weight is its own font family, because Android ignores fontWeight on bundled fonts. */
export const FONTS = {
  regular: "IBMPlexSans_400Regular",
  semiBold: "IBMPlexSans_600SemiBold",
  bold: "IBMPlexSans_700Bold",
  mono: "JetBrainsMono_500Medium",
  monoBold: "JetBrainsMono_700Bold",
};

export const TEXT_STYLES = {
  tabTitle: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  stackTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  segment: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  result: { fontFamily: FONTS.monoBold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  figureLarge: { fontFamily: FONTS.monoBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figureMedium: { fontFamily: FONTS.monoBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  figureInput: { fontFamily: FONTS.mono, fontSize: 17 },
  figureBold: { fontFamily: FONTS.monoBold, fontSize: 15, lineHeight: 20 },
  figure: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 20 },
  figureSmall: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
};

/** `tone` is "accent", "success", "warning", "danger" or "neutral". */
export function getToneColors(colors, tone) {
  return { foreground: colors[tone], background: colors[`${tone}Background`] };
}
