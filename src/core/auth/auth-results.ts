import { ZodError } from "zod";

import { ApiError } from "../api/http-client";

/** `unreachable` covers a network error, a timeout and an unexpected response. */
export type CommonFailure =
  "unreachable" | "rate-limited" | "invalid-input" | "storage-failed";

export type AuthResult<Refusal extends string = never> =
  | { readonly status: "succeeded" }
  | { readonly status: "failed"; readonly reason: Refusal | CommonFailure };

const COMMON_REFUSALS: Readonly<Record<number, CommonFailure>> = {
  413: "invalid-input",
  422: "invalid-input",
  429: "rate-limited",
};

/** Runs `action` and converts its error. `refusals` maps HTTP statuses to reasons. */
export async function captureResult<Refusal extends string = never>(
  refusals: Readonly<Record<number, Refusal>>,
  action: () => Promise<void>,
): Promise<AuthResult<Refusal>> {
  try {
    await action();
    return { status: "succeeded" };
  } catch (error) {
    if (error instanceof ApiError && error.status !== null) {
      const reason =
        refusals[error.status] ??
        COMMON_REFUSALS[error.status] ??
        "unreachable";
      return { status: "failed", reason };
    }
    const isRequestError =
      error instanceof ApiError || error instanceof ZodError;
    return {
      status: "failed",
      reason: isRequestError ? "unreachable" : "storage-failed",
    };
  }
}
