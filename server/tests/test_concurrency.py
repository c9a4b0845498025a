from datetime import timedelta
from functools import partial

import psycopg
import pytest

from app.database import SESSION_TIMEOUTS
from app.sync import transaction
from tests.support.clock import advance_clock
from tests.support.device import get_row_ids
from tests.support.factories import build_cycle, build_edit, build_patient, build_session
from tests.support.servers import run_concurrently

RACE_COUNT = 10


def test_concurrent_writers_hide_no_row_from_a_cursor(device, second_device):
    patients = [build_patient() for _ in range(120)]
    responses = []

    def write_patients(start_index):
        for patient in patients[start_index::6]:
            responses.append(second_device.put_row("patients", patient))

    def pull_until_writers_finish():
        pulled_ids, cursor, is_finished = set(), None, False
        while not is_finished:
            is_finished = len(responses) == len(patients)
            page = device.pull_page(cursor)
            pulled_ids |= get_row_ids(page)
            cursor = page["cursor"]
        return pulled_ids

    writers = [partial(write_patients, start_index) for start_index in range(6)]
    pulled_ids, *_ = run_concurrently(pull_until_writers_finish, *writers)

    assert pulled_ids == {patient["id"] for patient in patients}


def test_server_clock_that_goes_back_hides_no_row_from_a_cursor(device, patient, monkeypatch):
    cursor = device.pull_page()["cursor"]
    advance_clock(monkeypatch, transaction, timedelta(hours=-1))

    cycle = device.save_row("cycles", build_cycle(patient))

    assert get_row_ids(device.pull_page(cursor)) == {cycle["id"]}


def test_each_concurrent_edit_is_stored_or_becomes_a_conflict(device, patient):
    edits = [build_edit(patient, notes=f"note {index}") for index in range(8)]

    run_concurrently(*[partial(device.save_row, "patients", edit) for edit in edits])

    [stored_patient] = device.pull_rows("patients")
    discarded_notes = [row["discardedValues"]["notes"] for row in device.pull_rows("conflicts")]
    assert sorted([stored_patient["notes"], *discarded_notes]) == [edit["notes"] for edit in edits]


def put_session(device, patient, cycle):
    return device.put_row("sessions", build_session(cycle))


def upload_image(device, patient, cycle):
    return device.upload_image(patient)


@pytest.mark.parametrize("send_write", [put_session, upload_image])
def test_delete_racing_a_write_leaves_nothing(
    device, second_device, settings, owner_directory, send_write
):
    for _ in range(RACE_COUNT):
        patient = device.save_row("patients", build_patient())
        cycle = device.save_row("cycles", build_cycle(patient))

        write_response, delete_response = run_concurrently(
            partial(send_write, second_device, patient, cycle),
            partial(device.delete_row, "patients", patient),
        )

        assert write_response.status_code in (200, 410)
        assert delete_response.status_code == 200

    assert get_row_ids(device.pull_page()) == set()
    assert [*owner_directory.glob("*"), *settings.media_directory.glob("*.upload")] == []


def test_more_requests_than_threads_and_connections_all_succeed(device, patient):
    responses = run_concurrently(*[partial(device.get, "/sync")] * 80)

    assert {response.status_code for response in responses} == {200}


def test_write_behind_a_stalled_transaction_returns_503(
    create_device, start_api_server, database_url, monkeypatch
):
    monkeypatch.setitem(SESSION_TIMEOUTS, "lock_timeout", "100ms")
    device = create_device(start_api_server())

    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM users WHERE id = %s FOR UPDATE", [device.user["id"]])

        assert device.put_row("patients", build_patient()).status_code == 503
