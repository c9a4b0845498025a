import json
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, Executable, FromClause, bindparam, func, select, union_all

from app.auth.service import load_user
from app.sync import change_sets
from app.sync.context import SyncContext
from app.sync.restore import check_for_restore

PAGE_SIZE = 1000
INITIAL_CURSOR = datetime.fromtimestamp(0, UTC)


def build_upper_bound_query() -> Executable:
    """Select the timestamp of a page's last row, or nothing if the page is not full."""
    timestamps_by_table = [
        select(table.c.server_updated_at)
        .where(table.c.owner_id == bindparam("owner_id"), create_range_condition(table))
        .order_by(table.c.server_updated_at)
        .limit(PAGE_SIZE)
        for table in change_sets.SCHEMAS_BY_TABLE
    ]
    return (
        union_all(*timestamps_by_table).order_by("server_updated_at").offset(PAGE_SIZE - 1).limit(1)
    )


def build_row_counts_query() -> Executable:
    row_counts = [
        select(func.count()).where(table.c.owner_id == bindparam("owner_id"))
        for table in change_sets.SCHEMAS_BY_TABLE
    ]
    return union_all(*row_counts)


def create_range_condition(table: FromClause) -> ColumnElement[bool]:
    timestamp = table.c.server_updated_at
    return (timestamp > bindparam("since")) & (timestamp <= bindparam("upper_bound"))


UPPER_BOUND_QUERY = build_upper_bound_query()
ROW_COUNTS_QUERY = build_row_counts_query()
PAGE_QUERY = change_sets.build_change_set_query(create_range_condition)


def count_rows(context: SyncContext) -> int:
    return sum(context.db_session.scalars(ROW_COUNTS_QUERY, {"owner_id": context.owner_id}))


def find_upper_bound(
    *, context: SyncContext, since: datetime, last_write_at: datetime | None
) -> datetime | None:
    parameters = {"owner_id": context.owner_id, "since": since, "upper_bound": last_write_at}
    full_page_bound: datetime | None = context.db_session.scalar(UPPER_BOUND_QUERY, parameters)
    return full_page_bound or last_write_at


def read_page(*, context: SyncContext, since: datetime | None) -> str:
    """Return a SyncPage as JSON.

    An owner's writes commit in timestamp order, so every write up to `last_write_at` is visible.
    A row that changes during the read moves past the page's upper bound, into a later pull.
    """
    lower_bound = since or INITIAL_CURSOR
    with context.db_session.begin():
        owner = load_user(db_session=context.db_session, user_id=context.owner_id)
        check_for_restore(context)
        upper_bound = find_upper_bound(
            context=context, since=lower_bound, last_write_at=owner.last_write_at
        )
        change_set = change_sets.read_change_set(
            context=context,
            query=PAGE_QUERY,
            parameters={"since": lower_bound, "upper_bound": upper_bound},
            last_write_at=owner.last_write_at,
        )
        total_row_count = count_rows(context) if since is None else None
    return change_sets.join_json_members(
        {
            **change_set,
            "cursor": change_sets.serialize_timestamp(upper_bound),
            "hasMore": json.dumps(upper_bound != owner.last_write_at),
            "totalRowCount": json.dumps(total_row_count),
        }
    )
