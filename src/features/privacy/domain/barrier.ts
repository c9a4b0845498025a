interface Barrier {
  open(): void;
  close(): void;
  waitUntilOpen(): Promise<void>;
}

/** Starts closed. */
export function createBarrier(): Barrier {
  const resolvers: (() => void)[] = [];
  let isOpen = false;

  return {
    open() {
      isOpen = true;
      resolvers.splice(0).forEach((resolve) => resolve());
    },
    close() {
      isOpen = false;
    },
    waitUntilOpen: () =>
      isOpen
        ? Promise.resolve()
        : new Promise((resolve) => resolvers.push(resolve)),
  };
}
