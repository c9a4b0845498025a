import type {
  Conflict,
  Cycle,
  Image,
  ListItem,
  MedicalHistory,
  Patient,
  Profile,
  RebalancingRecord,
  Scoliosis,
  Session,
} from "../../src/core/api/generated/types.gen";
import { getRebalancingRecordId } from "../../src/core/records/record-ids";
import { createIdSequence } from "../fake-server/id-sequence";

// In the past, so that any edit that a test makes is newer.
const DEFAULT_DATE = "2026-01-05";
const DEFAULT_TIMESTAMP = "2026-01-05T09:00:00.000Z";

const generateId = createIdSequence("fa000000");
const DEFAULT_OWNER_ID = generateId();

type RowMetadata = Pick<
  Patient,
  "id" | "ownerId" | "updatedAt" | "serverUpdatedAt"
>;

function buildMetadata(): RowMetadata {
  return {
    id: generateId(),
    ownerId: DEFAULT_OWNER_ID,
    updatedAt: DEFAULT_TIMESTAMP,
    serverUpdatedAt: DEFAULT_TIMESTAMP,
  };
}

export function buildMedicalHistory(
  overrides: Partial<MedicalHistory> = {},
): MedicalHistory {
  return {
    pathologies: "",
    surgery: "",
    trauma: "",
    medication: "",
    lifestyle: "",
    ...overrides,
  };
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    ...buildMetadata(),
    firstName: "Giulia",
    lastName: "Marchetti",
    birthDate: null,
    sex: null,
    phone: "",
    email: "",
    occupation: "",
    notes: "",
    photoKey: null,
    history: buildMedicalHistory(),
    precautions: "",
    archived: false,
    recordsConsent: null,
    photoConsent: null,
    ...overrides,
  };
}

export function buildCycle(overrides: Partial<Cycle> = {}): Cycle {
  return {
    ...buildMetadata(),
    patientId: generateId(),
    startDate: DEFAULT_DATE,
    bodyAreaIds: [],
    historyText: "",
    status: "open",
    ...overrides,
  };
}

export function buildScoliosis(overrides: Partial<Scoliosis> = {}): Scoliosis {
  return {
    curveType: null,
    side: null,
    cobbDeg: null,
    secondCobbDeg: null,
    trunkRotationDeg: null,
    gibbosityMm: null,
    notes: "",
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    ...buildMetadata(),
    patientId: generateId(),
    cycleId: generateId(),
    date: DEFAULT_DATE,
    gprOverview: "",
    scoliosisEnabled: false,
    scoliosis: null,
    retractionCells: [],
    notes: "",
    photoFamilyIds: [],
    interviewFamilyIds: [],
    treatmentPostureIds: [],
    homeExercises: "",
    ...overrides,
  };
}

export function buildRebalancingRecord(
  overrides: Partial<RebalancingRecord> = {},
): RebalancingRecord {
  const { sessionId = generateId(), phase = "pre" } = overrides;
  return {
    ...buildMetadata(),
    id: getRebalancingRecordId(sessionId, phase),
    patientId: generateId(),
    sessionId,
    phase,
    incorrectPostureIds: null,
    nrs: null,
    angleDeg: null,
    angleJoint: "",
    ...overrides,
  };
}

export function buildImage(overrides: Partial<Image> = {}): Image {
  const metadata = buildMetadata();
  return {
    ...metadata,
    patientId: generateId(),
    sessionId: null,
    storageKey: `${overrides.id ?? metadata.id}.jpg`,
    width: 1536,
    height: 2048,
    takenAt: DEFAULT_TIMESTAMP,
    view: null,
    phase: null,
    anglePoints: null,
    plumbLineX: null,
    ...overrides,
  };
}

export function buildListItem(overrides: Partial<ListItem> = {}): ListItem {
  return {
    ...buildMetadata(),
    kind: "bodyArea",
    name: "Lumbar",
    order: 0,
    archived: false,
    deleted: false,
    ...overrides,
  };
}

/** The server accepts a profile only when its `id` is the user's. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildMetadata(),
    name: "",
    practiceName: "",
    registrationNumber: "",
    phone: "",
    email: "",
    address: "",
    ...overrides,
  };
}

export function buildConflict(overrides: Partial<Conflict> = {}): Conflict {
  const { recordId = generateId() } = overrides;
  return {
    ...buildMetadata(),
    collection: "patients",
    recordId,
    patientId: recordId,
    discardedValues: { notes: "Discarded note" },
    ...overrides,
  };
}
