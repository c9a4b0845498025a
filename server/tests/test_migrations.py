import io
import json

from alembic import command

from app.auth.passwords import hash_password
from app.database import Base, create_database_engine
from app.sync.schemas import SyncPage
from tests.support.databases import create_alembic_config, create_temporary_database, execute_sql
from tests.support.device import Device, get_rows
from tests.support.factories import INITIAL, build_credentials, build_history, create_id

CONSTRAINTS_QUERY = """
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND conname NOT LIKE 'alembic%' ORDER BY conname
"""
SCOLIOSIS_AT_0004 = {
    "curveType": "lumbar",
    "side": "left",
    "cobbDeg": 20,
    "gibbosityMm": 8,
    "notes": "",
}


def insert_row(database_url, table_name, **values):
    placeholders = ", ".join(f"%({name})s" for name in values)
    execute_sql(
        database_url,
        f"INSERT INTO {table_name} ({', '.join(values)}) VALUES ({placeholders})",
        values,
    )


def insert_account_at_0004(database_url, credentials):
    """Insert one row into each table that a later revision alters. All rows share one id."""
    row_id = create_id()
    insert_row(
        database_url,
        "users",
        id=row_id,
        email=credentials["email"],
        password_hash=hash_password(credentials["password"]),
        token_version=0,
        created_at=INITIAL,
        last_write_at=INITIAL,
    )
    values_by_table = {
        "patients": dict.fromkeys(
            ["first_name", "last_name", "phone", "email", "occupation", "notes"], "kept"
        )
        | {"history": json.dumps(build_history())},
        "cycles": {
            "patient_id": row_id,
            "start_date": "2025-03-01",
            "body_area_ids": "{}",
            "history_text": "",
            "status": "open",
        },
        "sessions": {
            "patient_id": row_id,
            "cycle_id": row_id,
            "date": "2025-03-01",
            "gpr_overview": "",
            "scoliosis_enabled": True,
            "scoliosis": json.dumps(SCOLIOSIS_AT_0004),
            "retraction_cells": "{}",
            "notes": "kept",
        },
        "images": {
            "patient_id": row_id,
            "storage_key": "kept.jpg",
            "width": 64,
            "height": 48,
            "taken_at": INITIAL,
        },
    }
    metadata = {
        "owner_id": row_id,
        "id": row_id,
        "updated_at": INITIAL,
        "server_updated_at": INITIAL,
    }
    for table_name, values in values_by_table.items():
        insert_row(database_url, table_name, **metadata, **values)


def test_migrations_create_the_tables_columns_and_indexes_of_the_models(database_url):
    output = io.StringIO()
    config = create_alembic_config(database_url)
    config.stdout = output

    command.check(config)

    assert output.getvalue() == "No new upgrade operations detected.\n"


def test_migrations_create_the_constraints_of_the_models(database_url):
    with create_temporary_database("base") as models_url:
        engine = create_database_engine(models_url)
        Base.metadata.create_all(engine)
        engine.dispose()
        expected_constraints = execute_sql(models_url, CONSTRAINTS_QUERY)

    assert execute_sql(database_url, CONSTRAINTS_QUERY) == expected_constraints


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        assert execute_sql(database_url, query) == [("alembic_version",)]


def test_rows_stored_at_revision_0004_survive_with_defaults(exit_stack, start_api_server):
    database_url = exit_stack.enter_context(create_temporary_database("0004"))
    credentials = build_credentials()
    insert_account_at_0004(database_url, credentials)

    command.upgrade(create_alembic_config(database_url), "head")

    with Device(start_api_server(database_url=database_url)) as device:
        device.store_auth(device.post("/auth/login", json=credentials).json())
        page = device.pull_page()
    [patient], [session], [image] = (
        get_rows(page, name) for name in ("patients", "sessions", "images")
    )
    assert page == SyncPage.model_validate(page).model_dump(mode="json")
    assert (patient["notes"], patient["precautions"], patient["photoConsent"]) == ("kept", "", None)
    assert (session["notes"], session["photoFamilyIds"]) == ("kept", [])
    assert session["scoliosis"] == SCOLIOSIS_AT_0004 | {
        "secondCobbDeg": None,
        "trunkRotationDeg": None,
    }
    assert (image["storageKey"], image["view"]) == ("kept.jpg", None)
