import { z } from "zod";

import { zProfile } from "../../../core/api/generated/zod.gen";
import type { EditableValues } from "../../../core/records/empty-values";
import { getInitials } from "../../patients/domain/patient-name";
import { contactEmailSchema } from "./contact-email";

export type ProfileValues = EditableValues<"profiles">;
export type ProfileField = keyof ProfileValues;

/** A leading abbreviation such as "Dr." or "Dott.ssa", or what follows a comma, such as ", PT". */
const TITLE_PATTERN = /^\S{2,}\.\S*\s+|,.*$/g;

function buildTextSchema(field: ProfileField): z.ZodType<string, string> {
  return z.string().trim().pipe(zProfile.shape[field]);
}

export const profileSchema = z.object({
  name: buildTextSchema("name"),
  practiceName: buildTextSchema("practiceName"),
  registrationNumber: buildTextSchema("registrationNumber"),
  phone: buildTextSchema("phone"),
  email: buildTextSchema("email").pipe(contactEmailSchema),
  address: buildTextSchema("address"),
});

export function getProfileInitials(name: string): string {
  const [firstName = "", ...otherNames] = name
    .replace(TITLE_PATTERN, "")
    .trim()
    .split(/\s+/);
  return getInitials({ firstName, lastName: otherNames.at(-1) ?? "" });
}
