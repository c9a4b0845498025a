import type { AuthApi } from "../api/auth-api";
import type {
  ChangePasswordRequest,
  DeleteAccountRequest,
  LoginRequest,
  ResetConfirmRequest,
  ResetRequest,
} from "../api/generated/types.gen";
import { captureResult, type AuthResult } from "./auth-results";
import type { AuthStore } from "./auth-store";

/** No action rejects. Emails are trimmed and lower-cased. */
export interface AuthActions {
  register(credentials: LoginRequest): Promise<AuthResult<"email-taken">>;
  signIn(credentials: LoginRequest): Promise<AuthResult<"wrong-credentials">>;
  requestPasswordReset(
    request: ResetRequest,
  ): Promise<AuthResult<"email-unavailable">>;
  /** Does not sign in. */
  confirmPasswordReset(
    request: ResetConfirmRequest,
  ): Promise<AuthResult<"invalid-code">>;
  changePassword(
    request: ChangePasswordRequest,
  ): Promise<AuthResult<"wrong-password">>;
  deleteAccount(
    request: DeleteAccountRequest,
  ): Promise<AuthResult<"wrong-password">>;
  /**
   * Erases the user's records, unsent edits, preferences and files from the
   * device. After an expired token, applies to the user of `previousEmail`.
   */
  signOut(): Promise<AuthResult>;
  /** Shows Sign-in and keeps the user's records, as an expired token does. */
  requireSignIn(): Promise<void>;
}

function normalizeEmail<Request extends { email: string }>(
  request: Request,
): Request {
  return { ...request, email: request.email.trim().toLowerCase() };
}

export function createAuthActions(auth: AuthStore, api: AuthApi): AuthActions {
  function runAction<Refusal extends string = never>(
    refusals: Readonly<Record<number, Refusal>>,
    action: () => Promise<void>,
  ): Promise<AuthResult<Refusal>> {
    return captureResult(refusals, () => auth.enqueueTask(action));
  }

  return {
    register: (credentials) =>
      runAction({ 409: "email-taken" }, async () =>
        auth.saveAuth(await api.registerUser(normalizeEmail(credentials))),
      ),
    signIn: (credentials) =>
      runAction({ 401: "wrong-credentials" }, async () =>
        auth.saveAuth(await api.logInUser(normalizeEmail(credentials))),
      ),
    requestPasswordReset: (request) =>
      runAction({ 503: "email-unavailable" }, () =>
        api.requestPasswordReset(normalizeEmail(request)),
      ),
    confirmPasswordReset: (request) =>
      runAction({ 400: "invalid-code" }, () =>
        api.confirmPasswordReset({
          ...normalizeEmail(request),
          code: request.code.replace(/\s/g, ""),
        }),
      ),
    changePassword: (request) =>
      runAction({ 403: "wrong-password" }, async () =>
        auth.saveAuth(await api.changePassword(request)),
      ),
    deleteAccount: (request) =>
      runAction({ 403: "wrong-password" }, async () => {
        await api.deleteAccount(request);
        await auth.eraseUser();
      }),
    signOut: () => runAction({}, auth.eraseUser),
    requireSignIn: () => auth.enqueueTask(auth.discardToken),
  };
}
