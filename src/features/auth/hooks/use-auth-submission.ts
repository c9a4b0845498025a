import { useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAsyncPress } from "../../../components/use-async-press";
import type { AuthResult } from "../../../core/auth/auth-results";
import {
  type FieldRefusal,
  isFieldRefusal,
  type RequestFailure,
} from "../domain/auth-failures";

interface AuthSubmissionOptions<Input extends FieldValues, Output> {
  readonly sendRequest: (
    values: Output,
  ) => Promise<AuthResult<FieldRefusal | RequestFailure>>;
  /** The field that shows a `FieldRefusal`. */
  readonly refusalField: FieldPath<Input>;
  readonly onSuccess?: (values: Output) => unknown;
}

export interface AuthSubmission {
  readonly isPending: boolean;
  readonly failure: RequestFailure | null;
  /** Ignored while a request is pending. */
  readonly submitForm: () => void;
}

/** Validates `form`, sends its request, and reports why that failed. */
export function useAuthSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  options: NoInfer<AuthSubmissionOptions<Input, Output>>,
): AuthSubmission {
  const { t } = useTranslation("auth");
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  async function submitValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    const result = await options.sendRequest(values);
    if (result.status === "succeeded") {
      await options.onSuccess?.(values);
    } else if (isFieldRefusal(result.reason)) {
      const message = t(`refusals.${result.reason}`);
      // Focusing the field scrolls its error into view.
      form.setError(options.refusalField, { message }, { shouldFocus: true });
    } else {
      setFailure(result.reason);
    }
  }

  const { isPending, handlePress } = useAsyncPress(
    form.handleSubmit(submitValues),
  );
  return { isPending, failure, submitForm: handlePress };
}
