import { SHARED_PATIENT_STEPS } from "../history-steps";
import { runHistory } from "../run-history";
import { createFakeServerAccount } from "../simulated-accounts";

/** Steps choose the patient with the low 4 bits of `choice`, and a record with the rest. */
const SESSION_CHOICE = 2 << 4;

/** Repeats `steps`, killing device 0 just before each of its storage and file writes in turn. */
async function runWithEveryKillPoint(setUpSteps, steps) {
  for (let writeNumber = 1; ; writeNumber += 1) {
    const { restartCount } = await runHistory(createFakeServerAccount(), [
      ...SHARED_PATIENT_STEPS,
      ...setUpSteps,
      [0, ({ device }) => device.scheduleRestart(writeNumber)],
      ...steps,
    ]);
    if (restartCount === 0) return writeNumber - 1;
  }
}

test.each([
  {
    activity: "saving and sending new records and a photo",
    setUpSteps: [],
    steps: [
      [0, "createSession"],
      [0, "editField"],
      [0, "importImage"],
      [0, "syncNow"],
    ],
  },
  {
    activity: "raising and resolving a conflict",
    setUpSteps: [
      [0, "editField"],
      [1, "editField"],
      [1, "syncNow"],
    ],
    steps: [
      [0, "syncNow"],
      [0, "resolveReviewItem"],
      [0, "syncNow"],
    ],
  },
  {
    activity: "moving an edit and a photo to review",
    setUpSteps: [
      [0, "editField"],
      [0, "importImage"],
      [1, "deleteRecord"],
      [1, "syncNow"],
    ],
    steps: [[0, "syncNow"]],
  },
  {
    activity: "deleting a session with a photo",
    setUpSteps: [
      [0, "importImage"],
      [0, "syncNow"],
    ],
    steps: [
      [0, "deleteRecord", SESSION_CHOICE],
      [0, "syncNow"],
    ],
  },
  {
    activity: "recovering from a server restore",
    setUpSteps: [
      [0, "createSession"],
      [0, "importImage"],
      [0, "syncNow"],
      [0, "restoreBackup"],
    ],
    steps: [
      [0, "editField"],
      [0, "syncNow"],
    ],
  },
])(
  "killing the app between any two writes while $activity loses nothing",
  async ({ setUpSteps, steps }) => {
    const killPointCount = await runWithEveryKillPoint(setUpSteps, steps);

    expect(killPointCount).toBeGreaterThan(5);
  },
);
