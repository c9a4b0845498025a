"""Applies writes. A single PUT or DELETE is a batch of one."""

from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import ValidationError
from pydantic_core import to_json
from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from app.database import match_any
from app.errors import ApiError, ConflictError, InvalidInputError
from app.records.keys import RecordKey
from app.records.registry import COLLECTIONS
from app.sync import change_sets
from app.sync.context import SyncContext
from app.sync.deletion import delete_record
from app.sync.models import WriteLogEntry
from app.sync.schemas import BatchDelete, BatchPut, ChangeSet, StaleWriteDetail, WriteResult
from app.sync.transaction import WriteTransaction, begin_write_transaction
from app.sync.upsert import upsert_record
from app.sync.writes import DeleteWrite, InvalidWrite, PutWrite, Write

TOUCHED_ROWS_QUERY = change_sets.build_change_set_query(
    lambda table: table.c.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
)


class StaleWriteError(ConflictError):
    def __init__(self, message: str, change_set_json: str) -> None:
        super().__init__(message)
        self.change_set = ChangeSet.model_validate_json(change_set_json)

    def get_detail(self) -> StaleWriteDetail:
        return StaleWriteDetail(message=str(self), change_set=self.change_set)


@dataclass(frozen=True)
class PushResult:
    refusals: list[ApiError | None]
    change_set_json: str


def push_write(*, context: SyncContext, write: Write) -> str:
    """Return the write's ChangeSet as JSON, or raise its refusal."""
    result = apply_writes(context=context, writes=[write])
    [refusal] = result.refusals
    if isinstance(refusal, ConflictError) and isinstance(write, PutWrite):
        raise StaleWriteError(str(refusal), result.change_set_json)
    if refusal is not None:
        raise refusal
    return result.change_set_json


def push_batch(*, context: SyncContext, entries: Sequence[BatchPut | BatchDelete]) -> str:
    """Return a BatchResponse as JSON."""
    result = apply_writes(context=context, writes=[parse_entry(entry) for entry in entries])
    write_results = [create_write_result(refusal) for refusal in result.refusals]
    return change_sets.join_json_members(
        {"results": to_json(write_results).decode(), "changeSet": result.change_set_json}
    )


def parse_entry(entry: BatchPut | BatchDelete) -> Write:
    key = RecordKey(entry.collection, entry.id)
    if isinstance(entry, BatchDelete):
        return DeleteWrite(key, entry.idempotency_key, entry.since)
    try:
        body = COLLECTIONS[entry.collection].write_schema.model_validate(entry.body)
    except ValidationError as error:
        return InvalidWrite(key, entry.idempotency_key, InvalidInputError(error.errors()))
    return PutWrite(key, entry.idempotency_key, body)


def create_write_result(refusal: ApiError | None) -> WriteResult:
    if refusal is None:
        return WriteResult(status=200, detail=None)
    return WriteResult(status=refusal.status_code, detail=str(refusal))


def apply_writes(*, context: SyncContext, writes: Sequence[Write]) -> PushResult:
    with begin_write_transaction(context) as transaction:
        preload_records(transaction, writes)
        applied_keys = find_applied_idempotency_keys(context, writes)
        refusals = [apply_write(transaction, write, applied_keys) for write in writes]
        # The change set query bypasses the ORM, so it does not flush by itself.
        context.db_session.flush()
        change_set = change_sets.read_change_set(
            context=context,
            query=TOUCHED_ROWS_QUERY,
            parameters={"ids": list(transaction.touched_ids | {write.key.id for write in writes})},
            last_write_at=transaction.owner.last_write_at,
        )
    return PushResult(refusals, change_sets.join_json_members(change_set))


def preload_records(transaction: WriteTransaction, writes: Sequence[Write]) -> None:
    """Load the target of each write, and the parent of each target that is to be inserted."""
    transaction.preload_records(write.key for write in writes)
    parent_keys = [
        write.body.get_parent_key()
        for write in writes
        if isinstance(write, PutWrite) and transaction.find_row(write.key) is None
    ]
    transaction.preload_records(key for key in parent_keys if key is not None)


def find_applied_idempotency_keys(context: SyncContext, writes: Sequence[Write]) -> set[str | None]:
    query = select(WriteLogEntry.idempotency_key).where(
        WriteLogEntry.owner_id == context.owner_id,
        match_any(WriteLogEntry.idempotency_key, [write.idempotency_key for write in writes]),
    )
    return set(context.db_session.scalars(query))


def apply_write(
    transaction: WriteTransaction, write: Write, applied_keys: set[str | None]
) -> ApiError | None:
    """Apply `write` unless its idempotency key is in `applied_keys`. Return its refusal, if any."""
    if write.idempotency_key in applied_keys:
        return None
    try:
        match write:
            case PutWrite():
                upsert_record(transaction=transaction, write=write)
            case DeleteWrite():
                delete_record(transaction=transaction, write=write)
            case InvalidWrite():
                return write.error
    except ApiError as refusal:
        return refusal
    if write.idempotency_key is not None:
        applied_keys.add(write.idempotency_key)
    return None
