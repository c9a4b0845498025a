import type { TFunction } from "i18next";
import type { z } from "zod";

/** Returns the message for a zod issue whose schema gives none. */
export function translateIssue(
  issue: z.core.$ZodRawIssue,
  t: TFunction,
): string {
  if (issue.code === "too_small" && issue.origin === "array") {
    return t("validation.chooseOne");
  }
  if (issue.input === "") return t("validation.required");
  if (issue.code === "too_small" && issue.origin === "string") {
    return t("validation.tooShort", { minimum: Number(issue.minimum) });
  }
  if (issue.code === "too_big" && issue.origin === "string") {
    return t("validation.tooLong", { maximum: Number(issue.maximum) });
  }
  if (issue.code === "invalid_format" && issue.format === "email") {
    return t("validation.email");
  }
  return t("validation.invalid");
}
