import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url


def build_database_url(database_name):
    url = make_url(os.environ.get("DATABASE_URL") or "postgresql://").set(database=database_name)
    return url.render_as_string(hide_password=False)


# Tests connect to this database only to create and drop their own.
ADMIN_DATABASE_URL = build_database_url("postgres")


def execute_sql(database_url, statement, parameters=None):
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else None


def create_alembic_config(database_url):
    return Config(
        Path(__file__).parents[2] / "alembic.ini", attributes={"database_url": database_url}
    )


def create_unused_database_url():
    return build_database_url(f"aplomb_test_{uuid4().hex}")


@contextmanager
def create_temporary_database(revision="head"):
    database_url = create_unused_database_url()
    name = make_url(database_url).database
    execute_sql(ADMIN_DATABASE_URL, f"CREATE DATABASE {name}")
    try:
        # A zone far from UTC exposes any date or timestamp that depends on the server's zone.
        execute_sql(ADMIN_DATABASE_URL, f"ALTER DATABASE {name} SET timezone = 'Pacific/Auckland'")
        execute_sql(ADMIN_DATABASE_URL, f"ALTER DATABASE {name} SET synchronous_commit = off")
        command.upgrade(create_alembic_config(database_url), revision)
        yield database_url
    finally:
        execute_sql(ADMIN_DATABASE_URL, f"DROP DATABASE {name} WITH (FORCE)")
