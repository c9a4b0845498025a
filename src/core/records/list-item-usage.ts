import { buildView } from "../queue/apply-entries";
import type { WriteQueue } from "../queue/write-queue";
import type { RecordSet } from "./record-set";
import type { RecordStore } from "./record-store";

function listReferencedIds(set: RecordSet): string[] {
  return [
    ...set.cycles.flatMap((cycle) => cycle.bodyAreaIds),
    ...set["rebalancing-records"]
      .flatMap((record) => record.incorrectPostureIds ?? [])
      .flatMap(({ positionId, postureId }) => [positionId, postureId]),
  ];
}

/** Returns the ids of the patients whose records refer to the list item `itemId`. */
export function findPatientsUsingItem(
  records: RecordStore,
  queue: WriteQueue,
  itemId: string,
): Promise<string[]> {
  return records.scanScopes((scope, rows) => {
    const view = buildView(scope, rows, queue.store.getState());
    return listReferencedIds(view).includes(itemId) ? [scope] : [];
  });
}
