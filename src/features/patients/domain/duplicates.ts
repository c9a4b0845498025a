import {
  buildNameKey,
  type PatientIndexEntry,
} from "../../../core/records/patient-index";
import type { Patient } from "../../../core/records/record-types";

type Identity = Pick<Patient, "id" | "firstName" | "lastName" | "birthDate">;

/**
 * Returns the other patients of the same name whom a birth date does not tell
 * apart. An edit that keeps the name and the birth date has no duplicates.
 */
export function findDuplicates(
  patients: readonly PatientIndexEntry[],
  candidate: Identity,
): PatientIndexEntry[] {
  const nameKey = buildNameKey(candidate);
  const namesakes = patients.filter((patient) => patient.nameKey === nameKey);
  const isUnchanged = namesakes.some(
    ({ id, birthDate }) =>
      id === candidate.id && birthDate === candidate.birthDate,
  );
  if (isUnchanged) return [];

  return namesakes.filter(
    ({ id, birthDate }) =>
      id !== candidate.id &&
      (birthDate === null ||
        candidate.birthDate === null ||
        birthDate === candidate.birthDate),
  );
}
