import { useAuthActions } from "../../../core/auth/auth-hooks";
import type { AuthResult } from "../../../core/auth/auth-results";
import { useLocale } from "../../../i18n/locale-provider";
import type { RequestFailure } from "../domain/auth-failures";

type SendResetCode = (email: string) => Promise<AuthResult<RequestFailure>>;

export function useSendResetCode(): SendResetCode {
  const { requestPasswordReset } = useAuthActions();
  const { language } = useLocale();

  return async (email) => {
    const result = await requestPasswordReset({ email, language });
    // Reset emails have a longer rate-limit window than password attempts.
    return result.status === "failed" && result.reason === "rate-limited"
      ? { status: "failed", reason: "reset-rate-limited" }
      : result;
  };
}
