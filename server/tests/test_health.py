import subprocess
import sys

from tests.support.databases import (
    create_temporary_database,
    create_unused_database_url,
    execute_sql,
)
from tests.support.device import Device


def test_health_returns_200_when_the_database_answers(anonymous_device):
    response = anonymous_device.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_returns_503_without_the_database(start_api_server):
    with Device(start_api_server(database_url=create_unused_database_url())) as device:
        assert device.get("/health").status_code == 503


def test_first_request_after_postgresql_closes_its_connections_succeeds(
    exit_stack, create_device, start_api_server
):
    database_url = exit_stack.enter_context(create_temporary_database())
    device = create_device(start_api_server(database_url=database_url))

    execute_sql(
        database_url,
        "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = current_user"
        " AND pid <> pg_backend_pid()",
    )

    assert device.get("/health").status_code == 200


def test_invalid_setting_stops_the_server_instead_of_restarting_its_workers(
    monkeypatch, pytestconfig
):
    monkeypatch.setenv("JWT_SECRET", "short")
    arguments = ["app.main:create_app", "--factory", "--workers=2", "--port=0"]

    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", *arguments],
        cwd=pytestconfig.rootpath,
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert "jwt_secret" in result.stderr
