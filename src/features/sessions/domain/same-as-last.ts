import type { TFunction } from "i18next";

import type { Formatter } from "../../../i18n/formatter";

/** Confirms a copy from the session of `sourceDate`, and says whether it replaced `currentItems`. */
export function describeSameAsLast(
  sourceDate: string,
  currentItems: readonly unknown[] | null,
  t: TFunction<"sessions">,
  { formatDate }: Formatter,
): string {
  const outcome = currentItems?.length ? "replaced" : "copied";
  return t(`sameAsLast.${outcome}`, { date: formatDate(sourceDate) });
}
