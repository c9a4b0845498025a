import type {
  Changes,
  ChangeSet,
  Deletion,
  SyncPage,
} from "../../../src/core/api/generated/types.gen";
import {
  getLastWriteAt,
  type Account,
  type Row,
  type StoredRecord,
} from "../server-state";
import { COLLECTIONS } from "./collections";

export function buildChangeSet(
  account: Account,
  records: Iterable<StoredRecord>,
): ChangeSet {
  const changes: Record<keyof Changes, Row[]> = {
    patients: [],
    cycles: [],
    sessions: [],
    rebalancingRecords: [],
    images: [],
    listItems: [],
    profiles: [],
    conflicts: [],
  };
  const deletions: Deletion[] = [];
  for (const { collection, id, patientId, serverUpdatedAt, row } of records) {
    if (row) changes[COLLECTIONS[collection].changeKey].push(row);
    else deletions.push({ collection, id, patientId, serverUpdatedAt });
  }
  return {
    // The cast is safe: each row passed its collection's schema before it was stored.
    changes: changes as Changes,
    deletions,
    lastWriteAt: getLastWriteAt(account),
  };
}

export function buildSyncPage(
  account: Account,
  since: string | null,
  pageSize: number,
): SyncPage {
  const newerRecords = [...account.records.values()].filter(
    (record) => since === null || record.serverUpdatedAt > since,
  );
  const upperBound =
    newerRecords[pageSize - 1]?.serverUpdatedAt ?? getLastWriteAt(account);
  const pageRecords = newerRecords.filter(
    (record) => upperBound !== null && record.serverUpdatedAt <= upperBound,
  );
  return {
    ...buildChangeSet(account, pageRecords),
    cursor: upperBound,
    hasMore: pageRecords.length < newerRecords.length,
    totalRowCount: since === null ? newerRecords.length : null,
  };
}
