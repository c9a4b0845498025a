type Cleanup = () => Promise<unknown>;

export interface CleanupStack {
  addCleanup(cleanup: Cleanup): void;
  /** Runs each cleanup once, newest first, also after one of them rejects. */
  runCleanups(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];

  async function runCleanups(): Promise<void> {
    const cleanup = cleanups.pop();
    if (cleanup === undefined) return;
    try {
      await cleanup();
    } finally {
      await runCleanups();
    }
  }

  return { addCleanup: (cleanup) => cleanups.push(cleanup), runCleanups };
}

/** Calls `start`, and runs the cleanups that it added if it rejects. */
export async function startWithRollback<Result>(
  start: (stack: CleanupStack) => Promise<Result>,
): Promise<Result> {
  const stack = createCleanupStack();
  try {
    return await start(stack);
  } catch (error) {
    await stack.runCleanups();
    throw error;
  }
}
