import type { ReviewItem } from "../../../core/review/review-items";
import type { StackParamList } from "../../../navigation/route-params";
import { getFieldNames, getSessionId, getSubject } from "./review-subject";

type RecordRoute = {
  [Name in keyof StackParamList]: {
    readonly name: Name;
    readonly params: StackParamList[Name];
  };
}[keyof StackParamList];

type SessionScreenName =
  "Session" | "GprOverview" | "Scoliosis" | "Retractions" | "SessionNotes";

const SESSION_SCREENS_BY_FIELD: Readonly<Record<string, SessionScreenName>> = {
  gprOverview: "GprOverview",
  photoFamilyIds: "GprOverview",
  interviewFamilyIds: "GprOverview",
  treatmentPostureIds: "GprOverview",
  homeExercises: "GprOverview",
  scoliosis: "Scoliosis",
  retractionCells: "Retractions",
  notes: "SessionNotes",
};

/** Returns the overview unless one of its columns holds all of `fields`. */
function getSessionScreenName(fields: readonly string[]): SessionScreenName {
  const [name = "Session", ...otherNames] = new Set(
    fields.map((field) => SESSION_SCREENS_BY_FIELD[field]),
  );
  return otherNames.length === 0 ? name : "Session";
}

function getPatientRecordRoute(
  item: ReviewItem,
  patientId: string,
): RecordRoute {
  const subject = getSubject(item);
  const sessionId = getSessionId(item);
  const fields = getFieldNames(item);
  const hasFields = fields.length > 0;

  if (subject.collection === "images") {
    return {
      name: "ImageViewer",
      params: { patientId, imageId: item.recordId },
    };
  }
  if (subject.collection === "cycles") {
    const name = hasFields ? "CycleForm" : "CycleDetail";
    return { name, params: { patientId, cycleId: item.recordId } };
  }
  if (sessionId && subject.collection === "rebalancing-records") {
    return {
      name: "Rebalancing",
      params: { patientId, sessionId, initialTab: subject.phase },
    };
  }
  if (sessionId) {
    return {
      name: getSessionScreenName(fields),
      params: { patientId, sessionId },
    };
  }
  if (!hasFields) return { name: "PatientDetail", params: { patientId } };
  const isHistory = fields.every((field) => field.startsWith("history."));
  return {
    name: isHistory ? "MedicalHistory" : "PatientForm",
    params: { patientId },
  };
}

/** Returns the screen that edits the fields of `item`, or null if its record is gone. */
export function getRecordRoute(item: ReviewItem): RecordRoute | null {
  const isDeleted = "reason" in item && item.reason === "deleted";
  if (isDeleted || item.record === null) return null;
  if (item.patientId !== null)
    return getPatientRecordRoute(item, item.patientId);

  const subject = getSubject(item);
  return subject.collection === "list-items"
    ? { name: "Lists", params: { kind: subject.kind } }
    : { name: "Profile", params: undefined };
}
