import type {
  Cycle,
  MedicalHistory,
  Patient,
  RebalancingRecord,
  Session,
} from "../../src/core/api/generated/types.gen";
import type { FamilyId } from "../../src/features/gpr/domain/posture-families";
import type { TREATMENT_POSTURE_IDS } from "../../src/features/gpr/domain/treatment-postures";
import type { ExamCell } from "../../src/features/retractions/domain/exam-tables";
import type { ItemName } from "./demo-lists";
import type { Appearance } from "./illustrations/appearance";
import type { ImageView } from "./illustrations/posture-photo";

type Measurement = readonly [pre: number, post?: number];

export interface DemoPhoto {
  readonly view: ImageView;
  readonly phase: RebalancingRecord["phase"];
  /** From 0 (aligned) to 1. */
  readonly deviation: number;
  /** Adds angle points and a plumb line. */
  readonly isMeasured?: boolean;
}

/** The API accepts any string as an id, but the app shows only these. */
interface SessionFields extends Partial<Session> {
  readonly retractionCells?: ExamCell["id"][];
  readonly photoFamilyIds?: FamilyId[];
  readonly interviewFamilyIds?: FamilyId[];
  readonly treatmentPostureIds?: typeof TREATMENT_POSTURE_IDS;
}

export interface DemoSession extends SessionFields {
  readonly daysAgo: number;
  readonly pain?: Measurement;
  readonly angleDeg?: Measurement;
  /** How many of the cycle's `incorrectPostures` are marked. */
  readonly postureCount?: Measurement;
  readonly photos?: readonly DemoPhoto[];
}

export interface DemoCycle extends Pick<Cycle, "status" | "historyText"> {
  readonly bodyAreas: readonly ItemName[];
  readonly angleJoint: string;
  /** The most persistent posture comes first. */
  readonly incorrectPostures: readonly (readonly [
    position: ItemName,
    posture: ItemName,
  ])[];
  readonly sessionDefaults: SessionFields;
  readonly sessions: readonly DemoSession[];
}

/** An invented patient. Dates are relative to the day of the latest seed. */
export interface DemoPatient {
  readonly details: Partial<Patient> & Pick<Patient, "lastName">;
  readonly history: Partial<MedicalHistory>;
  readonly consent: "all" | "records-only" | "photos-withdrawn" | "none";
  /** Required for a portrait and for session photos. */
  readonly appearance?: Appearance;
  readonly hasPortrait?: boolean;
  readonly xRays?: readonly { daysAgo: number; cobbDeg: number }[];
  readonly cycles: readonly DemoCycle[];
}
