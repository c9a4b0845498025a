import { useRef } from "react";

import { useAuthActions } from "../../../core/auth/auth-hooks";
import type { AuthResult } from "../../../core/auth/auth-results";
import type { FieldRefusal } from "../domain/auth-failures";
import type { ResetValues } from "../domain/auth-schemas";

type ResetPassword = (values: ResetValues) => Promise<AuthResult<FieldRefusal>>;

/** Returns a function that sets the new password, then signs in with it. */
export function useResetPassword(email: string): ResetPassword {
  const { confirmPasswordReset, signIn } = useAuthActions();
  // The code is single-use, so a retry after a failed sign-in must not send it again.
  const confirmedPasswordRef = useRef<string | null>(null);

  return async ({ code, password }) => {
    if (confirmedPasswordRef.current !== password) {
      const result = await confirmPasswordReset({ email, code, password });
      if (result.status === "failed") return result;
      confirmedPasswordRef.current = password;
    }
    return signIn({ email, password });
  };
}
