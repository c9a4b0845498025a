/** Drops the "(0)" of a number such as "+33 (0)6 …", which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /^(\+\d+)\s*\(0\)/;
const FIRST_NUMBER_PATTERN = /\+?\d[\d\s()./-]*/;

/** Dials the first number in `phone`, so a remark such as "after 5 pm" adds no digit. */
export function buildPhoneUrl(phone: string): string {
  const [number = ""] =
    phone.replace(TRUNK_PREFIX_PATTERN, "$1").match(FIRST_NUMBER_PATTERN) ?? [];
  return `tel:${number.replace(/[^+\d]/g, "")}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
