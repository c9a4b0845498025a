import type { CommonFailure } from "../../../core/auth/auth-results";

const FIELD_REFUSALS = [
  "wrong-credentials",
  "email-taken",
  "invalid-code",
  "wrong-password",
] as const;

/** The server's refusal of one field's value. */
export type FieldRefusal = (typeof FIELD_REFUSALS)[number];

/** A failure of the whole request. */
export type RequestFailure =
  CommonFailure | "reset-rate-limited" | "email-unavailable";

export function isFieldRefusal(
  reason: FieldRefusal | RequestFailure,
): reason is FieldRefusal {
  return FIELD_REFUSALS.some((refusal) => refusal === reason);
}
