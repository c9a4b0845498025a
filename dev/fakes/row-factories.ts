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
import { EMPTY_VALUES } from "../../src/core/records/empty-values";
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
  return { ...EMPTY_VALUES.patients.history, ...overrides };
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    ...buildMetadata(),
    ...EMPTY_VALUES.patients,
    firstName: "Giulia",
    lastName: "Marchetti",
    ...overrides,
  };
}

export function buildCycle(overrides: Partial<Cycle> = {}): Cycle {
  return {
    ...buildMetadata(),
    ...EMPTY_VALUES.cycles,
    patientId: generateId(),
    startDate: DEFAULT_DATE,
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
    ...EMPTY_VALUES.sessions,
    patientId: generateId(),
    cycleId: generateId(),
    date: DEFAULT_DATE,
    ...overrides,
  };
}

export function buildRebalancingRecord(
  overrides: Partial<RebalancingRecord> = {},
): RebalancingRecord {
  const { sessionId = generateId(), phase = "pre" } = overrides;
  return {
    ...buildMetadata(),
    ...EMPTY_VALUES["rebalancing-records"],
    id: getRebalancingRecordId(sessionId, phase),
    patientId: generateId(),
    sessionId,
    phase,
    ...overrides,
  };
}

export function buildImage(overrides: Partial<Image> = {}): Image {
  const metadata = buildMetadata();
  return {
    ...metadata,
    ...EMPTY_VALUES.images,
    patientId: generateId(),
    sessionId: null,
    storageKey: `${overrides.id ?? metadata.id}.jpg`,
    width: 1536,
    height: 2048,
    takenAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildListItem(overrides: Partial<ListItem> = {}): ListItem {
  return {
    ...buildMetadata(),
    ...EMPTY_VALUES["list-items"],
    kind: "bodyArea",
    name: "Lumbar",
    ...overrides,
  };
}

/** The server accepts a profile only when its `id` is the user's. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...buildMetadata(), ...EMPTY_VALUES.profiles, ...overrides };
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
