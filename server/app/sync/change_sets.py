"""Reads change sets as JSON text, which reaches the response without being parsed."""

from collections.abc import Callable, Mapping
from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, FromClause, bindparam, select

from app.fields import ApiModel, Timestamp
from app.records.json_queries import select_json_array
from app.records.registry import COLLECTIONS
from app.sync.context import SyncContext
from app.sync.models import Tombstone
from app.sync.schemas import Deletion

# The members of a JSON object, with each value already serialized.
JsonMembers = dict[str, str]

SCHEMAS_BY_TABLE: dict[FromClause, type[ApiModel]] = {
    **{definition.model.__table__: definition.schema for definition in COLLECTIONS.values()},
    Tombstone.__table__: Deletion,
}
CHANGE_SET_KEYS = [definition.change_set_key for definition in COLLECTIONS.values()]

timestamp_adapter: TypeAdapter[datetime | None] = TypeAdapter(Timestamp | None)


def serialize_timestamp(timestamp: datetime | None) -> str:
    return timestamp_adapter.dump_json(timestamp).decode()


def join_json_members(members: JsonMembers) -> str:
    return "{" + ",".join(f'"{name}":{value}' for name, value in members.items()) + "}"


def build_change_set_query(
    create_condition: Callable[[FromClause], ColumnElement[bool]],
) -> Executable:
    """Build one statement, and so one snapshot, over all of an owner's synced tables."""
    arrays = [
        select_json_array(
            table, schema, (table.c.owner_id == bindparam("owner_id")) & create_condition(table)
        ).scalar_subquery()
        for table, schema in SCHEMAS_BY_TABLE.items()
    ]
    return select(*arrays)


def read_change_set(
    *,
    context: SyncContext,
    query: Executable,
    parameters: Mapping[str, object],
    last_write_at: datetime | None,
) -> JsonMembers:
    result = context.db_session.execute(query, {"owner_id": context.owner_id, **parameters})
    *record_arrays, deletion_array = result.one()
    return {
        "changes": join_json_members(dict(zip(CHANGE_SET_KEYS, record_arrays, strict=True))),
        "deletions": deletion_array,
        "lastWriteAt": serialize_timestamp(last_write_at),
    }
