from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import InstrumentedAttribute

from app.database import match_any
from app.errors import ConflictError, InvalidInputError
from app.records.keys import Collection, RecordKey, get_patient_id
from app.records.models import Conflict, Cycle, Image, RebalancingRecord, TherapySession
from app.records.registry import COLLECTIONS
from app.sync.context import SyncContext
from app.sync.models import WriteLogEntry
from app.sync.transaction import WriteTransaction
from app.sync.writes import DeleteWrite

# For each collection that can be deleted, the columns that refer to it.
CHILD_REFERENCES: dict[Collection, dict[Collection, InstrumentedAttribute[UUID | None]]] = {
    Collection.PATIENTS: {Collection.CYCLES: Cycle.patient_id, Collection.IMAGES: Image.patient_id},
    Collection.CYCLES: {Collection.SESSIONS: TherapySession.cycle_id},
    Collection.SESSIONS: {
        Collection.REBALANCING_RECORDS: RebalancingRecord.session_id,
        Collection.IMAGES: Image.session_id,
    },
    Collection.IMAGES: {},
    Collection.CONFLICTS: {},
}


def delete_record(*, transaction: WriteTransaction, write: DeleteWrite) -> None:
    context, key = transaction.context, write.key
    if key.collection not in CHILD_REFERENCES:
        raise InvalidInputError.for_field("collection", f"{key.collection} cannot be deleted")
    if transaction.is_deleted(key):
        return
    patient_id = get_patient_id(key, transaction.find_row(key))
    if write.since and patient_id and has_unseen_changes(context, patient_id, write.since):
        raise ConflictError("The patient's records changed after `since`")

    removed_keys = {key} | find_descendant_keys(context, key.collection, [key.id])
    conflict_ids = find_conflict_ids(context, patient_id, removed_keys)
    removed_keys |= {RecordKey(Collection.CONFLICTS, conflict_id) for conflict_id in conflict_ids}
    delete_rows(context, Collection.CONFLICTS, conflict_ids)
    # Foreign keys cascade to the descendants.
    delete_rows(context, key.collection, [key.id])

    written_at = transaction.log_write(idempotency_key=write.idempotency_key, patient_id=patient_id)
    for removed_key in removed_keys:
        transaction.insert_tombstone(
            removed_key, patient_id=patient_id, server_updated_at=written_at
        )


def has_unseen_changes(context: SyncContext, patient_id: UUID, since: datetime) -> bool:
    """Tell whether another device wrote under the patient, or a conflict arose, after `since`."""
    has_write = exists().where(
        WriteLogEntry.owner_id == context.owner_id,
        WriteLogEntry.patient_id == patient_id,
        WriteLogEntry.written_at > since,
    )
    if context.device_id is not None:
        has_write = has_write.where(WriteLogEntry.device_id.is_distinct_from(context.device_id))
    has_conflict = exists().where(
        Conflict.owner_id == context.owner_id,
        Conflict.patient_id == patient_id,
        Conflict.server_updated_at > since,
    )
    return context.db_session.execute(select(has_write | has_conflict)).scalar_one()


def find_descendant_keys(
    context: SyncContext, collection: Collection, ids: list[UUID]
) -> set[RecordKey]:
    keys: set[RecordKey] = set()
    for child_collection, parent_column in CHILD_REFERENCES.get(collection, {}).items():
        model = COLLECTIONS[child_collection].model
        query = select(model.id).where(
            model.owner_id == context.owner_id, match_any(parent_column, ids)
        )
        if child_ids := list(context.db_session.scalars(query)):
            keys |= {RecordKey(child_collection, child_id) for child_id in child_ids}
            keys |= find_descendant_keys(context, child_collection, child_ids)
    return keys


def find_conflict_ids(
    context: SyncContext, patient_id: UUID | None, record_keys: set[RecordKey]
) -> list[UUID]:
    query = select(Conflict).filter_by(owner_id=context.owner_id, patient_id=patient_id)
    return [
        conflict.id
        for conflict in context.db_session.scalars(query)
        if RecordKey(Collection(conflict.collection), conflict.record_id) in record_keys
    ]


def delete_rows(context: SyncContext, collection: Collection, ids: list[UUID]) -> None:
    model = COLLECTIONS[collection].model
    context.db_session.execute(
        delete(model).where(model.owner_id == context.owner_id, match_any(model.id, ids))
    )
