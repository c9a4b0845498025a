import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserRuntime } from "../runtime-context";
import type { QueueLists } from "./queue-entry";

interface QueueCounts {
  readonly editCount: number;
  readonly imageCount: number;
  readonly refusalCount: number;
}

function countEntries({ writes, uploads, refused }: QueueLists): QueueCounts {
  return {
    editCount: writes.length,
    imageCount: uploads.length,
    refusalCount: refused.length,
  };
}

export function useQueueCounts(): QueueCounts {
  return useStore(useUserRuntime().queue.store, useShallow(countEntries));
}

/** For reading the counts after an `await`, when the rendered ones are stale. */
export function useGetQueueCounts(): () => QueueCounts {
  const { queue } = useUserRuntime();
  return () => countEntries(queue.store.getState());
}
