const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'‘’ʼ`´]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join("")}]`,
  "g",
);

// Every supported language but Spanish (ñ after n) uses this order. Creating a collator is slow on Hermes.
const collator = new Intl.Collator("en", {
  sensitivity: "base",
  numeric: true,
});

/**
 * Returns a key for matching that ignores case, accents, apostrophes and extra spaces.
 * The patient index stores such keys, so a different result needs a storage migration.
 */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, "")
    .replace(
      REPLACED_LETTER_PATTERN,
      (letter) => LETTER_REPLACEMENTS[letter] ?? letter,
    )
    .replace(/\s+/g, " ")
    .trim();
}

/** Orders text alphabetically, ignoring case and accents. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Joins the parts that have text into one line, such as "44 years · Female". */
export function joinDetails(
  parts: readonly (string | null | undefined)[],
): string {
  return parts.filter(Boolean).join(" · ");
}
