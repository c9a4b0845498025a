import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { translateIssue } from "../i18n/translate-issue";

/** A react-hook-form form that `schema` validates, with translated default messages. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();

  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: (issue) => translateIssue(issue, t),
    }),
  });
}
