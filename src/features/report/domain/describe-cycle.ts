import type { TFunction } from "i18next";

import type { Cycle } from "../../../core/records/record-types";
import type { Formatter } from "../../../i18n/formatter";
import { joinDetails } from "../../../i18n/text";

/** "Open · Since 21 Nov 2026 · 7 sessions" */
export function describeCycle(
  { status, startDate }: Cycle,
  sessionCount: number,
  t: TFunction<"cycles">,
  { formatDate }: Formatter,
): string {
  return joinDetails([
    t(`status.${status}`),
    t(`start.${status}`, { date: formatDate(startDate) }),
    t("sessionCount", { count: sessionCount }),
  ]);
}
