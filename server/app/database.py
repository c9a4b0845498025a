from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, TypeVar

import psycopg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Engine,
    MetaData,
    Text,
    any_,
    create_engine,
    event,
    literal,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Session, registry
from sqlalchemy.pool import ConnectionPoolEntry

ValueT = TypeVar("ValueT")

POOL_SIZE = 10
# The app abandons a request after 15 seconds.
POOL_TIMEOUT_SECONDS = 10
# With libpq's defaults, a host that fails without closing its sockets goes unnoticed for hours.
CONNECTION_PARAMETERS = {"connect_timeout": 5, "keepalives_idle": 30, "tcp_user_timeout": 30_000}
# Without these, writes that wait behind one stalled transaction fill the pool for all accounts.
SESSION_TIMEOUTS = {"lock_timeout": "5s", "idle_in_transaction_session_timeout": "60s"}

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(referred_table_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def match_any(
    column: InstrumentedAttribute[ValueT], values: Iterable[ValueT]
) -> ColumnElement[bool]:
    """Like `IN`, but with one array parameter, so the statement is the same for any `values`."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def set_session_timeouts(connection: psycopg.Connection, pool_entry: ConnectionPoolEntry) -> None:
    with connection.transaction():
        for name, value in SESSION_TIMEOUTS.items():
            connection.execute("SELECT set_config(%s, %s, false)", [name, value])


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        # Composite values hold dates and UUIDs, which json.dumps refuses.
        json_serializer=to_json,
    )
    event.listen(engine, "connect", set_session_timeouts)
    return engine


def create_db_session(engine: Engine) -> Session:
    """Create a session that holds a connection only inside `with db_session.begin()`.

    FastAPI runs each dependency and route as a separate thread pool job. A connection held
    between two jobs deadlocks under load, when every thread is waiting for a connection.
    """
    return Session(engine, autobegin=False, expire_on_commit=False)


async def get_db_session(connection: HTTPConnection) -> Session:
    return create_db_session(connection.state.engine)


DbSession = Annotated[Session, Depends(get_db_session)]
