/** Runs one task at a time. Any number of requests during a run cause one more run. */
export interface TaskRunner {
  requestRun(): void;
  /** Returns a promise for the end of the requested runs, or null when there are none. */
  getActiveRun(): Promise<void> | null;
}

/** `task` must not reject. */
export function createTaskRunner(task: () => Promise<void>): TaskRunner {
  let activeRun: Promise<void> | null = null;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await task();
    }
    activeRun = null;
  }

  return {
    requestRun() {
      isRequested = true;
      // Deferred, so that the run sees every change of the current tick.
      activeRun ??= Promise.resolve().then(runWhileRequested);
    },
    getActiveRun: () => activeRun,
  };
}
