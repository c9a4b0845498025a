import pytest

from tests.support.device import get_row_ids
from tests.support.factories import build_cycle, build_edit, build_patient, build_session

SESSION_CASCADE = ["sessions", "rebalancing-records", "images", "conflicts"]


@pytest.mark.parametrize(
    ("collection", "removed_collections"),
    [
        ("patients", ["patients", "cycles", *SESSION_CASCADE]),
        ("cycles", ["cycles", *SESSION_CASCADE]),
        ("sessions", SESSION_CASCADE),
        ("images", ["images"]),
        ("conflicts", ["conflicts"]),
    ],
)
def test_delete_replaces_the_row_and_its_descendants_with_tombstones(
    device, rows, collection, removed_collections
):
    deletions = device.delete_row(collection, rows[collection]).json()["deletions"]

    assert {(row["collection"], row["id"], row["patientId"]) for row in deletions} == {
        (name, rows[name]["id"], rows["patients"]["id"]) for name in removed_collections
    }
    assert get_row_ids(device.pull_page()) == {
        row["id"] for name, row in rows.items() if name not in removed_collections
    }


def test_delete_keeps_the_records_of_other_patients(device, rows, session):
    device.delete_row("patients", rows["patients"])

    assert device.pull_rows("sessions") == [session]


def test_write_to_a_deleted_row_returns_410(device, patient):
    device.delete_row("patients", patient)

    assert device.put_row("patients", patient).status_code == 410


def test_write_under_a_deleted_row_returns_410(device, cycle):
    device.delete_row("cycles", cycle)

    assert device.put_row("sessions", build_session(cycle)).status_code == 410


def test_write_under_an_unsynced_cycle_of_a_deleted_patient_returns_410(device, patient):
    device.delete_row("patients", patient)

    assert device.put_row("sessions", build_session(build_cycle(patient))).status_code == 410


def test_deleting_an_unknown_id_leaves_a_tombstone(device, patient):
    cycle = build_cycle(patient)

    assert device.delete_row("cycles", cycle).status_code == 200
    assert device.put_row("cycles", cycle).status_code == 410


def test_deleting_twice_returns_the_same_tombstone(device, patient):
    expected_change_set = device.delete_row("patients", patient).json()

    assert device.delete_row("patients", patient).json() == expected_change_set


@pytest.mark.parametrize("collection", ["patients", "cycles", "sessions"])
def test_write_by_another_device_after_since_returns_409(device, second_device, rows, collection):
    cursor = device.pull_page()["cursor"]
    second_device.save_row("sessions", build_edit(rows["sessions"], notes="unseen"))

    response = device.delete_row(collection, rows[collection], since=cursor)

    assert response.status_code == 409
    assert device.pull_page()["deletions"] == []


def test_upload_by_another_device_after_since_returns_409(device, second_device, patient):
    cursor = device.pull_page()["cursor"]
    second_device.save_image(patient)

    assert device.delete_row("patients", patient, since=cursor).status_code == 409


def test_conflict_after_since_returns_409(device, second_device, patient):
    second_device.save_row("patients", build_edit(patient, notes="second device"))
    cursor = device.pull_page()["cursor"]
    device.save_row("patients", build_edit(patient, notes="first device"))

    assert device.delete_row("patients", patient, since=cursor).status_code == 409


def test_own_write_after_since_does_not_block_the_delete(device, patient):
    cursor = device.pull_page()["cursor"]
    device.save_row("cycles", build_cycle(patient))

    assert device.delete_row("patients", patient, since=cursor).status_code == 200


def test_write_without_a_device_id_counts_as_another_devices(device, patient):
    cursor = device.pull_page()["cursor"]
    del device.headers["X-Device-Id"]
    device.save_row("cycles", build_cycle(patient))

    assert device.delete_row("patients", patient, since=cursor).status_code == 409


def test_write_under_another_patient_does_not_block_the_delete(device, second_device, patient):
    cursor = device.pull_page()["cursor"]
    second_device.save_row("patients", build_patient())

    assert device.delete_row("patients", patient, since=cursor).status_code == 200
