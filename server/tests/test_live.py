import json

import pytest
from websockets import ConnectionClosed

from app.live import notifications, router
from tests.support.databases import execute_sql
from tests.support.factories import PASSWORD, build_patient
from tests.support.servers import TIMEOUT_SECONDS, wait_until


def receive_last_write_at(connection):
    return json.loads(connection.recv(TIMEOUT_SECONDS))["lastWriteAt"]


def receive_first_write_at(connection):
    """Skip the repeated null that an instance sends when its LISTEN connection opens."""
    return receive_last_write_at(connection) or receive_first_write_at(connection)


def receive_close_code(connection):
    try:
        while True:
            connection.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as closure:
        return closure.rcvd.code


@pytest.fixture
def subscribe_device(exit_stack):
    def open_authenticated_connection(device):
        connection = exit_stack.enter_context(device.open_live_connection())
        connection.send(json.dumps({"token": device.token}))
        return connection

    return open_authenticated_connection


@pytest.fixture
def connection(device, subscribe_device):
    """A connection of an account without writes, after its initial message."""
    connection = subscribe_device(device)
    assert receive_last_write_at(connection) is None
    return connection


def test_first_message_is_the_current_last_write_at(device, patient, subscribe_device):
    assert receive_last_write_at(subscribe_device(device)) == patient["serverUpdatedAt"]


def test_write_is_announced(connection, second_device):
    patient = second_device.save_row("patients", build_patient())

    assert receive_first_write_at(connection) == patient["serverUpdatedAt"]


def test_write_on_another_instance_is_announced(
    connection, device, create_device, start_api_server
):
    remote_device = create_device(start_api_server(), same_account_as=device)

    patient = remote_device.save_row("patients", build_patient())

    assert receive_first_write_at(connection) == patient["serverUpdatedAt"]


def test_write_is_announced_after_the_listen_connection_breaks(connection, device, database_url):
    statement = (
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    wait_until(lambda: (True,) in execute_sql(database_url, statement))

    patient = device.save_row("patients", build_patient())

    assert receive_first_write_at(connection) == patient["serverUpdatedAt"]


def test_write_is_announced_after_postgresql_refused_to_listen(
    create_device, start_api_server, subscribe_device, monkeypatch, caplog
):
    monkeypatch.setattr(notifications, "CHANNEL", "invalid name")
    device = create_device(start_api_server())
    wait_until(lambda: "SyntaxError" in caplog.text)
    monkeypatch.undo()
    connection = subscribe_device(device)
    receive_last_write_at(connection)

    patient = device.save_row("patients", build_patient())

    assert receive_first_write_at(connection) == patient["serverUpdatedAt"]


def test_heartbeat_is_answered_with_only_the_own_accounts_state(connection, other_owner):
    other_owner.save_row("patients", build_patient())

    connection.send(json.dumps({"type": "ping"}))

    assert receive_last_write_at(connection) is None


@pytest.mark.parametrize("path", ["/account/password", "/account/delete"])
def test_revoking_the_token_closes_the_connection_with_4401(connection, device, path):
    device.post(path, json={"currentPassword": PASSWORD, "newPassword": "a new password"})

    assert receive_close_code(connection) == 4401


@pytest.mark.parametrize(
    "message", ["{}", "not json", b"\xff", '{"token": 1}', '{"token": "\\ud800"}']
)
def test_malformed_first_message_closes_the_connection_with_4401(anonymous_device, message):
    with anonymous_device.open_live_connection() as connection:
        connection.send(message)

        assert receive_close_code(connection) == 4401


def test_invalid_token_closes_the_connection_with_4401(device, invalid_token, subscribe_device):
    device.token = invalid_token

    with pytest.raises(ConnectionClosed) as closure:
        subscribe_device(device).recv(TIMEOUT_SECONDS)

    assert closure.value.rcvd.code == 4401


def test_connection_without_a_first_message_is_closed_with_4408(anonymous_device, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with anonymous_device.open_live_connection() as connection:
        assert receive_close_code(connection) == 4408
