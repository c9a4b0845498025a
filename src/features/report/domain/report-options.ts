import { EMPTY_VALUES } from "../../../core/records/empty-values";
import type {
  PatientImage,
  PatientRecords,
} from "../../../core/records/record-types";

export const REPORT_SECTIONS = [
  "history",
  "notes",
  "charts",
  "images",
] as const;
type ReportSection = (typeof REPORT_SECTIONS)[number];

export interface ReportOptions {
  readonly sections: Readonly<Record<ReportSection, boolean>>;
  /** Ids of cycles and images. */
  readonly excludedIds: ReadonlySet<string>;
}

export const FULL_REPORT_OPTIONS: ReportOptions = {
  sections: { history: true, notes: true, charts: true, images: true },
  excludedIds: new Set(),
};

export function setSectionIncluded(
  options: ReportOptions,
  section: ReportSection,
  isIncluded: boolean,
): ReportOptions {
  return {
    ...options,
    sections: { ...options.sections, [section]: isIncluded },
  };
}

export function setRecordsIncluded(
  options: ReportOptions,
  recordIds: readonly string[],
  isIncluded: boolean,
): ReportOptions {
  const excludedIds = new Set(options.excludedIds);
  for (const id of recordIds) {
    if (isIncluded) excludedIds.delete(id);
    else excludedIds.add(id);
  }
  return { ...options, excludedIds };
}

function removeExcludedRows(
  { patient, cycles, sessions, rebalancingRecords, images }: PatientRecords,
  excludedIds: ReadonlySet<string>,
): PatientRecords {
  const includedSessions = sessions.filter(
    ({ cycleId }) => !excludedIds.has(cycleId),
  );
  const sessionIds = new Set(includedSessions.map(({ id }) => id));
  return {
    patient,
    cycles: cycles.filter(({ id }) => !excludedIds.has(id)),
    sessions: includedSessions,
    rebalancingRecords: rebalancingRecords.filter(({ sessionId }) =>
      sessionIds.has(sessionId),
    ),
    images: images.filter(
      ({ id, sessionId }) =>
        !excludedIds.has(id) &&
        (sessionId === null || sessionIds.has(sessionId)),
    ),
  };
}

function removeHistory(records: PatientRecords): PatientRecords {
  return {
    ...records,
    patient: { ...records.patient, history: EMPTY_VALUES.patients.history },
    cycles: records.cycles.map((cycle) => ({ ...cycle, historyText: "" })),
  };
}

function removeNotes(records: PatientRecords): PatientRecords {
  return {
    ...records,
    patient: { ...records.patient, notes: "" },
    sessions: records.sessions.map((session) => ({
      ...session,
      notes: "",
      scoliosis: session.scoliosis && { ...session.scoliosis, notes: "" },
    })),
  };
}

/** Removes what `options` leaves out, so that no section of the report can print it. */
export function selectReportRecords(
  records: PatientRecords,
  { sections, excludedIds }: ReportOptions,
): PatientRecords {
  let selection = removeExcludedRows(records, excludedIds);
  if (!sections.history) selection = removeHistory(selection);
  if (!sections.notes) selection = removeNotes(selection);
  return sections.images ? selection : { ...selection, images: [] };
}

/** Returns the images that the cycles and sections in `options` allow, whether or not each is excluded itself. */
export function selectCandidateImages(
  records: PatientRecords,
  options: ReportOptions,
): readonly PatientImage[] {
  const imageIds = records.images.map(({ id }) => id);
  return selectReportRecords(
    records,
    setRecordsIncluded(options, imageIds, true),
  ).images;
}
