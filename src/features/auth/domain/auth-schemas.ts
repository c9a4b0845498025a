import type { TFunction } from "i18next";
import { z } from "zod";

import type { ResetConfirmRequest } from "../../../core/api/generated";
import {
  zLoginRequest,
  zRegisterRequest,
  zResetConfirmRequest,
} from "../../../core/api/generated/zod.gen";

export type ResetValues = Omit<ResetConfirmRequest, "email">;

const CODE_SEPARATOR_PATTERN = /[\s-]/g;

const email = z.string().trim().toLowerCase().pipe(zLoginRequest.shape.email);

export const signInSchema = zLoginRequest.extend({ email });
export const registerSchema = zRegisterRequest.extend({ email });
export const resetRequestSchema = z.object({ email });

export function buildResetSchema(
  t: TFunction<"auth">,
): z.ZodType<ResetValues, ResetValues> {
  const { code, password } = zResetConfirmRequest.shape;

  return z.object({
    code: z
      .string()
      .transform((text) => text.replace(CODE_SEPARATOR_PATTERN, ""))
      .refine((text) => code.safeParse(text).success, t("fields.codeFormat")),
    password,
  });
}
