"""Create the database that DATABASE_URL names, unless it exists.

With --temporary, also create a media directory and print its path. Delete both when standard input
closes, which also happens when the parent crashes.

This uses the server's driver because Node's drivers read a URL without a host as TCP, not as the
local socket.
"""

import os
import signal
import sys
from tempfile import TemporaryDirectory

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DATABASE_URL = os.environ["DATABASE_URL"]
DATABASE_NAME = str(conninfo_to_dict(DATABASE_URL)["dbname"])


def open_maintenance_connection() -> psycopg.Connection:
    return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=10)


def create_database() -> None:
    with open_maintenance_connection() as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [DATABASE_NAME])
        if rows.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(DATABASE_NAME)))


def drop_database() -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with open_maintenance_connection() as connection:
        connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))


def provide_temporary_storage() -> None:
    # These signals reach the whole process group, and this process must outlive its parent.
    for signal_number in (signal.SIGHUP, signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
    create_database()
    try:
        with TemporaryDirectory(prefix="aplomb-media-") as media_directory:
            os.write(sys.stdout.fileno(), os.fsencode(media_directory))
            sys.stdin.read()
    finally:
        drop_database()


if __name__ == "__main__":
    try:
        if "--temporary" in sys.argv:
            provide_temporary_storage()
        else:
            create_database()
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it or correct DATABASE_URL ({reason}).")
