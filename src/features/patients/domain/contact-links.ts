/** Drops the "(0)" of a number such as "+33 (0)6 …", which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /^(\+\d+)\s*\(0\)/;
const DIALLED_TEXT_PATTERN = /\+?\d[\d\s()./-]*/;
const MIN_NUMBER_LENGTH = 8;

/** A slash or a hyphen separates two numbers only when each side is long enough to be one. */
function extractFirstNumber(text: string): string {
  const groups = text.replace(/[^+\d/-]/g, "").split(/[/-]/);
  let number = "";
  for (const [index, group] of groups.entries()) {
    const remainder = groups.slice(index).join("");
    if (Math.min(number.length, remainder.length) >= MIN_NUMBER_LENGTH) break;
    number += group;
  }
  return number;
}

/** Dials the first number in `phone`, so a remark such as "after 5 pm" adds no digit. */
export function buildPhoneUrl(phone: string): string {
  const [text = ""] =
    phone.replace(TRUNK_PREFIX_PATTERN, "$1").match(DIALLED_TEXT_PATTERN) ?? [];
  return `tel:${extractFirstNumber(text)}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
