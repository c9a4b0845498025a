import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes, spacing, typography } from "../theme/tokens";

const MULTILINE_MIN_HEIGHT = 96;

/** The box and text styles that text, search, decimal and date fields share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  subtleBox: {
    borderColor: colors.surfaceSubtle,
    backgroundColor: colors.surfaceSubtle,
  },
  focusedBox: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: sizes.border,
  },
  invalidBox: { borderColor: colors.danger, outlineColor: colors.danger },
  // No lineHeight: iOS draws a single line off-centre with one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  numericInput: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    textAlign: "right",
  },
  valueText: { flex: 1, paddingVertical: spacing.sm },
  trailingButton: { marginRight: -spacing.md },
}));
