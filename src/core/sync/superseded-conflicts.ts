import isEqual from "fast-deep-equal";

import type { PutEntry, WriteEntry } from "../queue/queue-entry";
import { flattenFields } from "../records/fields";
import type { Conflict } from "../records/record-types";

function isIntermediateValue(
  edits: readonly PutEntry[],
  field: string,
  value: unknown,
): boolean {
  const [, ...laterEdits] = edits.filter((edit) => field in edit.baseValues);
  const finalValue = flattenFields(laterEdits.at(-1)?.row ?? {})[field];
  return (
    laterEdits.some((edit) => isEqual(edit.baseValues[field], value)) &&
    !isEqual(finalValue, value)
  );
}

/**
 * A note typed offline is a series of entries, and each can lose to the same
 * edit from another device. Finds the conflicts that hold only values which
 * the user went on to replace in `entries`.
 */
export function findSupersededConflicts(
  conflicts: readonly Conflict[],
  entries: readonly WriteEntry[],
): Conflict[] {
  return conflicts.filter((conflict) => {
    const edits = entries
      .filter((entry) => entry.recordId === conflict.recordId)
      .filter((entry) => entry.method === "put");
    return Object.entries(conflict.discardedValues).every(([field, value]) =>
      isIntermediateValue(edits, field, value),
    );
  });
}
