import type { PatientName } from "../../../core/records/patient-index";

export function formatFullName({ firstName, lastName }: PatientName): string {
  return `${firstName} ${lastName}`.trim();
}

function getInitial(name: string): string {
  // Destructuring yields code points, so a surrogate pair is not split.
  const [initial = ""] = name.trim().toUpperCase();
  return initial;
}

export function getInitials({ firstName, lastName }: PatientName): string {
  return getInitial(firstName) + getInitial(lastName);
}
