from datetime import datetime
from uuid import uuid4

from app.errors import ConflictError, InvalidInputError
from app.records.keys import Collection, RecordKey, get_patient_id
from app.records.models import Image, RecordRow
from app.records.schemas import RecordWrite
from app.sync import field_paths, validation
from app.sync.merge import MergeResult, merge_fields
from app.sync.transaction import WriteTransaction
from app.sync.writes import PutWrite
from app.timestamps import get_current_time


def upsert_record(*, transaction: WriteTransaction, write: PutWrite) -> None:
    validation.check_record_id(write, transaction.owner.id)
    validation.check_not_deleted(transaction, write.key)
    # The cap keeps a device whose clock is ahead from winning every later conflict.
    updated_at = min(write.body.updated_at, get_current_time())
    row = transaction.find_row(write.key)
    if row is None:
        insert_record(transaction=transaction, write=write, updated_at=updated_at)
    # A conflict is immutable. Devices send one only to put it back after a restore.
    elif write.key.collection is not Collection.CONFLICTS:
        update_record(transaction=transaction, write=write, row=row, updated_at=updated_at)


def insert_record(*, transaction: WriteTransaction, write: PutWrite, updated_at: datetime) -> None:
    if write.key.collection is Collection.IMAGES:
        raise InvalidInputError.for_field("id", "The image must be uploaded before it is edited")
    patient_id = get_patient_id(write.key, write.body)
    if parent_key := write.body.get_parent_key():
        validation.check_parent(transaction, parent_key=parent_key, patient_id=patient_id)

    written_at = transaction.log_write(idempotency_key=write.idempotency_key, patient_id=patient_id)
    transaction.insert_row(
        write.key,
        **field_paths.get_column_values(write.body),
        updated_at=updated_at,
        server_updated_at=written_at,
    )


def update_record(
    *, transaction: WriteTransaction, write: PutWrite, row: RecordRow, updated_at: datetime
) -> None:
    result = merge_record(row=row, body=write.body, is_incoming_newer=updated_at >= row.updated_at)

    patient_id = get_patient_id(write.key, row)
    written_at = transaction.log_write(idempotency_key=write.idempotency_key, patient_id=patient_id)
    field_paths.set_stored_values(row, type(write.body), result.applied_values)
    row.updated_at = max(row.updated_at, updated_at)
    row.server_updated_at = written_at
    if result.discarded_values:
        transaction.insert_row(
            RecordKey(Collection.CONFLICTS, uuid4()),
            collection=write.key.collection,
            record_id=write.key.id,
            patient_id=patient_id,
            discarded_values=result.discarded_values,
            updated_at=written_at,
            server_updated_at=written_at,
        )


def merge_record(*, row: RecordRow, body: RecordWrite, is_incoming_newer: bool) -> MergeResult:
    stored_values = field_paths.get_stored_values(row, type(body))
    incoming_values = field_paths.get_incoming_values(body)
    validation.check_parent_unchanged(stored_values=stored_values, incoming_values=incoming_values)

    if body.base_values is not None:
        validation.check_base_values(base_values=body.base_values, incoming_values=incoming_values)
        changed_paths = list(body.base_values)
    elif body.cached_server_updated_at is not None:
        if is_superseded(row, body.cached_server_updated_at):
            return MergeResult(applied_values=dict(incoming_values))
        changed_paths = list(incoming_values)
    elif is_incoming_newer:
        return MergeResult(applied_values=dict(incoming_values))
    else:
        raise ConflictError("updatedAt is older than the stored row's")

    return merge_fields(
        changed_paths=changed_paths,
        stored_values=stored_values,
        incoming_values=incoming_values,
        base_values=body.base_values or {},
        is_incoming_newer=is_incoming_newer,
    )


def is_superseded(row: RecordRow, cached_server_updated_at: datetime) -> bool:
    """Tell whether a copy that a device cached before a restore holds every edit of `row`."""
    # An image that was uploaded again has a new timestamp, but no edit that could conflict.
    if isinstance(row, Image) and row.is_unedited():
        return True
    return row.server_updated_at < cached_server_updated_at
