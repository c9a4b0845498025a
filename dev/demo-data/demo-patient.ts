import type {
  Cycle,
  MedicalHistory,
  Patient,
  RebalancingRecord,
  Session,
} from "../../src/core/api/generated/types.gen";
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

export interface DemoSession extends Partial<Session> {
  readonly daysAgo: number;
  readonly pain?: Measurement;
  readonly angleDeg?: Measurement;
  /** How many of the cycle's `incorrectPostures` are marked. */
  readonly postureCount?: Measurement;
  readonly photos?: readonly DemoPhoto[];
}

export interface DemoCycle extends Pick<Cycle, "status" | "historyText"> {
  readonly bodyAreas: readonly ItemName<"bodyArea">[];
  readonly angleJoint: string;
  /** The most persistent posture comes first. */
  readonly incorrectPostures: readonly (readonly [
    ItemName<"position">,
    ItemName<"posture">,
  ])[];
  readonly sessionDefaults: Partial<Session>;
  readonly sessions: readonly DemoSession[];
}

/** An invented patient. Dates are relative to the day of the seed. */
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
