import { darkColors, lightColors, tones } from "../colors";

const TEXT_PAIRS = [
  ...["background", "surface", "surfaceSubtle", "primaryTint"].flatMap(
    (background) =>
      ["text", "textSecondary", "primary", "success", "warning", "danger"].map(
        (foreground) => ({ foreground, background }),
      ),
  ),
  tones.success,
  tones.warning,
  tones.danger,
  { foreground: "onPrimary", background: "primary" },
  { foreground: "onDanger", background: "danger" },
  { foreground: "onEmphasis", background: "emphasis" },
  { foreground: "emphasisAccent", background: "emphasis" },
  { foreground: "onPhoto", background: "photoBackground" },
  { foreground: "photoAccent", background: "photoBackground" },
];

// Both formulas are those of WCAG 2.2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s colours", (_scheme, colors) => {
  test.each(TEXT_PAIRS)(
    "$foreground text on $background reaches 4.5:1",
    ({ foreground, background }) => {
      expect(
        calculateContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(["background", "surface", "surfaceSubtle"])(
    "a control border on %s reaches 3:1",
    (background) => {
      expect(
        calculateContrastRatio(colors.controlBorder, colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
