export const UNIT_SYMBOLS = { degrees: "°", millimetres: "mm" } as const;

export type Unit = keyof typeof UNIT_SYMBOLS;

// Spanish and Portuguese keyboards offer the ordinal indicator, which looks like a degree sign.
const UNIT_SUFFIX_PATTERNS: Record<Unit, RegExp> = {
  degrees: /\s*[°º]$/,
  millimetres: /\s*mm$/i,
};
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

type ParsedDecimal =
  | { readonly status: "valid"; readonly value: number | null }
  | { readonly status: "malformed" }
  | { readonly status: "out-of-range" };

export interface DecimalRule {
  readonly unit: Unit;
  readonly maximum: number;
}

/** Rounds halves away from zero, and never returns -0. */
export function roundToOneDecimal(value: number): number {
  // toPrecision removes the binary error that puts a computed half just below it.
  const tenths = Math.round(Number((Math.abs(value) * 10).toPrecision(12)));
  return tenths === 0 ? 0 : (Math.sign(value) * tenths) / 10;
}

/**
 * Parses a typed measurement from 0 to `maximum`, with a decimal point or
 * comma and an optional unit, to one decimal. Blank text gives null.
 */
export function parseDecimal(
  text: string,
  { unit, maximum }: DecimalRule,
): ParsedDecimal {
  const trimmedText = text.trim();
  if (trimmedText === "") return { status: "valid", value: null };

  const numberText = trimmedText.replace(UNIT_SUFFIX_PATTERNS[unit], "");
  if (!DECIMAL_PATTERN.test(numberText)) return { status: "malformed" };

  const value = Number(numberText.replace(",", "."));
  if (value < 0 || value > maximum) return { status: "out-of-range" };
  return { status: "valid", value: roundToOneDecimal(value) };
}
