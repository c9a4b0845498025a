import type { MedicalHistory } from "../../../core/records/record-types";

export type HistorySection = keyof MedicalHistory;

export const HISTORY_SECTIONS: readonly HistorySection[] = [
  "pathologies",
  "surgery",
  "trauma",
  "medication",
  "lifestyle",
];

export function getRecordedSections(history: MedicalHistory): HistorySection[] {
  return HISTORY_SECTIONS.filter((section) => history[section] !== "");
}
