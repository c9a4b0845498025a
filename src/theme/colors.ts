/** Colours on and around photos, which are the same in both schemes. */
const photoColors = {
  photoBackground: "#000000",
  photoScrim: "#000000A6",
  onPhoto: "#FFFFFF",
  photoAccent: "#5FD4EA",
};

export const lightColors = {
  background: "#F0FAFB",
  surface: "#FFFFFF",
  surfaceSubtle: "#E8F1F6",
  border: "#CDE7ED",
  controlBorder: "#668C99",
  text: "#103B4C",
  textSecondary: "#46707F",
  primary: "#0E7490",
  onPrimary: "#FFFFFF",
  primaryTint: "#D7F5FA",
  success: "#047857",
  successTint: "#D9F2E5",
  warning: "#92510A",
  warningTint: "#FDF0DC",
  danger: "#B91C1C",
  onDanger: "#FFFFFF",
  dangerTint: "#FEE2E2",
  emphasis: "#103B4C",
  onEmphasis: "#FFFFFF",
  emphasisAccent: "#A5F3FC",
  scrim: "#08182080",
  ...photoColors,
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;

export const darkColors: Colors = {
  background: "#081820",
  surface: "#0E2A35",
  surfaceSubtle: "#163845",
  border: "#1F4654",
  controlBorder: "#6F97A5",
  text: "#E6F6FA",
  textSecondary: "#9DBDC8",
  primary: "#5FD4EA",
  onPrimary: "#081820",
  primaryTint: "#12414F",
  success: "#6EE7B7",
  successTint: "#0F3D33",
  warning: "#FBCB7A",
  warningTint: "#42300F",
  danger: "#FCA5A5",
  onDanger: "#081820",
  dangerTint: "#4A1D22",
  emphasis: "#1B4B5C",
  onEmphasis: "#FFFFFF",
  emphasisAccent: "#A5F3FC",
  scrim: "#000000A6",
  ...photoColors,
};

/** The foreground and background pairs of badges, banners and tiles. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "surfaceSubtle" },
  primary: { foreground: "primary", background: "primaryTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
