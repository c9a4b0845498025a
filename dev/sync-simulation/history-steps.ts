import fc from "fast-check";

import * as editActions from "./edit-actions";
import * as environmentActions from "./environment-actions";
import type { StepAction } from "./step-context";
import * as userActions from "./user-actions";

export const STEP_ACTIONS = {
  ...editActions,
  ...userActions,
  ...environmentActions,
} satisfies Record<string, StepAction>;

type ActionName = keyof typeof STEP_ACTIONS;

export const DEVICE_COUNT = 3;

export type Step = readonly [
  deviceIndex: number,
  action: ActionName | StepAction,
  choice?: number,
];

const ACTION_WEIGHTS: readonly (readonly [ActionName, number])[] = [
  ["editField", 22],
  ["runSomeOperations", 22],
  ["syncNow", 14],
  ["saveOpenForm", 10],
  ["resolveReviewItem", 6],
  ["injectFault", 5],
  ["goOnline", 5],
  ["freeDisk", 5],
  ["createSession", 4],
  ["importImage", 4],
  ["deleteRecord", 4],
  ["goOffline", 3],
  ["enterOverlongText", 3],
  ["restartApp", 2],
  ["scheduleRestart", 2],
  ["replayRequest", 2],
  ["shiftClock", 2],
  ["showImages", 2],
  ["takeBackup", 2],
  ["restoreBackup", 1],
  ["fillDisk", 1],
  ["signInOtherUser", 1],
  ["createPatient", 1],
  ["createListItem", 1],
];

/** Gives every device the same patient, cycle and session. */
export const SHARED_PATIENT_STEPS: readonly Step[] = [
  [0, "createPatient"],
  [0, "createSession"],
  [0, "syncNow"],
  [1, "syncNow"],
  [2, "syncNow"],
];

export const historyArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.tuple(
    fc.nat(DEVICE_COUNT - 1),
    fc.oneof(
      ...ACTION_WEIGHTS.map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    fc.nat(0xffff),
  ),
  { maxLength: 120, size: "max" },
);
