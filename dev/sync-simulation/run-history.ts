import fc from "fast-check";

import { createEditOracle } from "./edit-oracle";
import {
  checkConvergence,
  checkNothingIsLost,
  syncAllDevices,
} from "./final-checks";
import {
  DEVICE_COUNT,
  historyArbitrary,
  SHARED_PATIENT_STEPS,
  STEP_ACTIONS,
  type Step,
} from "./history-steps";
import { createSimulatedDevice } from "./simulated-device";
import type { SimulatedAccount } from "./simulated-accounts";

interface HistoryStatistics {
  stepCount: number;
  savedEditCount: number;
  restartCount: number;
  restoreCount: number;
}

/** Runs `steps`, then rejects unless the devices converge and no edit is lost. */
export async function runHistory(
  account: SimulatedAccount,
  steps: readonly Step[],
): Promise<HistoryStatistics> {
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createSimulatedDevice(account),
  );
  const simulation = {
    account,
    devices,
    oracle: createEditOracle(),
    openForms: new Map(),
  };
  try {
    for (const [deviceIndex, action, choice = 0] of steps) {
      const device = devices[deviceIndex];
      if (!device)
        throw new Error(
          `deviceIndex must be below ${DEVICE_COUNT}, got ${deviceIndex}`,
        );
      const runAction =
        typeof action === "string" ? STEP_ACTIONS[action] : action;
      await runAction({ ...simulation, device, choice });
    }
    const restartCount = devices.reduce(
      (sum, device) => sum + device.getRestartCount(),
      0,
    );
    await syncAllDevices(simulation);
    await checkNothingIsLost(simulation);
    await checkConvergence(simulation);
    return {
      stepCount: steps.length,
      savedEditCount: simulation.oracle.getSavedCount(),
      restartCount,
      restoreCount: steps.filter(
        ([, action]) => account.backups && action === "restoreBackup",
      ).length,
    };
  } finally {
    for (const device of devices) device.stop();
  }
}

interface RandomHistoryOptions {
  readonly historyCount: number;
  readonly seed: number;
  /** Reduces a failing history to a minimal one, which takes much longer. */
  readonly shrinksFailure: boolean;
  createAccount(): SimulatedAccount | Promise<SimulatedAccount>;
}

/** Rejects with the first failing history. */
export async function runRandomHistories({
  historyCount,
  seed,
  shrinksFailure,
  createAccount,
}: RandomHistoryOptions): Promise<HistoryStatistics> {
  const totals = {
    stepCount: 0,
    savedEditCount: 0,
    restartCount: 0,
    restoreCount: 0,
  };
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (steps) => {
      const statistics = await runHistory(await createAccount(), [
        ...SHARED_PATIENT_STEPS,
        ...steps,
      ]);
      totals.stepCount += statistics.stepCount;
      totals.savedEditCount += statistics.savedEditCount;
      totals.restartCount += statistics.restartCount;
      totals.restoreCount += statistics.restoreCount;
    }),
    {
      numRuns: historyCount,
      seed,
      unbiased: true,
      endOnFailure: !shrinksFailure,
      includeErrorInReport: true,
    },
  );
  return totals;
}
