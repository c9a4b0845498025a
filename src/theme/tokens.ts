export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  mark: 7,
  tile: 10,
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  border: 1,
  iconSmall: 16,
  icon: 20,
  iconLarge: 22,
  tile: 36,
  touchTarget: 44,
  field: 48,
  button: 52,
  narrowWidth: 560,
  readableWidth: 640,
  wideWidth: 1100,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const durationsMs = { enter: 220, exit: 150 } as const;

// Each weight is its own family. With `fontWeight`, Android would fall back to the system font.
const fonts = {
  displayMedium: "Lexend-Medium",
  displaySemiBold: "Lexend-SemiBold",
  textRegular: "SourceSans3-Regular",
  textSemiBold: "SourceSans3-SemiBold",
} as const;

export const typography = {
  display: { fontFamily: fonts.displaySemiBold, fontSize: 34, lineHeight: 42 },
  metric: { fontFamily: fonts.displaySemiBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.displaySemiBold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.displaySemiBold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.displayMedium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.textRegular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.textSemiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.textRegular, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.textSemiBold, fontSize: 14, lineHeight: 18 },
  footnote: { fontFamily: fonts.textRegular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** Caps text scaling in the navigation bar, whose height the system fixes, and in the tab bar. */
export const BAR_MAX_FONT_SCALE = 1.15;
