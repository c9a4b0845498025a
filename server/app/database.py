from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, TypeVar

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
    literal,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Session, registry

ValueT = TypeVar("ValueT")

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5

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


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        # Composite values hold dates and UUIDs, which json.dumps refuses.
        json_serializer=to_json,
    )


def create_db_session(engine: Engine) -> Session:
    """Create a session that holds a connection only inside `with db_session.begin()`.

    FastAPI runs each dependency and route as a separate thread pool job. A connection held
    between two jobs deadlocks under load, when every thread is waiting for a connection.
    """
    return Session(engine, autobegin=False, expire_on_commit=False)


async def get_db_session(connection: HTTPConnection) -> Session:
    return create_db_session(connection.state.engine)


DbSession = Annotated[Session, Depends(get_db_session)]
