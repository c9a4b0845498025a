import pytest

from tests.support.device import get_error_location, get_rows
from tests.support.factories import (
    EARLIER,
    LATER,
    build_cycle,
    build_history,
    build_incorrect_postures,
    build_list_item,
    build_patient,
    build_record,
    build_scoliosis,
    build_session,
    create_id,
)

FIELDS_BY_COLLECTION = {
    "patients": {
        "firstName": "João",
        "lastName": "D'Ávila",
        "birthDate": "1984-03-01",
        "sex": "M",
        "phone": "+55 11 5550 0100",
        "email": "joao@example.com",
        "occupation": "Luthier 🎻",
        "notes": ' pain <left side> & "hip"\n\\ ',
        "photoKey": "photo.jpg",
        "history": build_history(surgery="Appendectomy"),
        "precautions": "Pacemaker",
        "archived": True,
        "recordsConsent": {"givenOn": "2025-01-09", "withdrawnOn": None},
        "photoConsent": {"givenOn": "2025-01-09", "withdrawnOn": "2025-02-01"},
    },
    "cycles": {
        "startDate": "2024-12-31",
        "bodyAreaIds": [create_id()],
        "historyText": "Since May",
        "status": "closed",
    },
    "sessions": {
        "date": "2025-01-09",
        "gprOverview": "Anterior chain",
        "scoliosisEnabled": True,
        "scoliosis": build_scoliosis(),
        "retractionCells": ["cervical-head-protraction", "six-areas-knee-valgus"],
        "notes": "Tolerated well",
        "photoFamilyIds": ["open-hip-arms-adducted"],
        "interviewFamilyIds": ["closed-hip-arms-adducted"],
        "treatmentPostureIds": ["seated"],
        "homeExercises": "Ten minutes a day",
    },
    "rebalancing-records": {
        "incorrectPostureIds": build_incorrect_postures(2),
        "nrs": 0,
        "angleDeg": 62.3,
        "angleJoint": "Hip flexion",
    },
    "images": {
        "view": "left",
        "phase": "post",
        "anglePoints": [{"x": 1.25, "y": 2}, {"x": 30, "y": 20}, {"x": 64, "y": 0.1 + 0.2}],
        "plumbLineX": 100 / 3,
    },
    "list-items": {"name": "Knee", "order": 7, "archived": True, "deleted": True},
    "profiles": {
        "name": "Ana Ruiz",
        "practiceName": "Clínica Eje",
        "registrationNumber": "28/1234",
        "phone": "600 000 000",
        "email": "ana@example.com",
        "address": "Calle Mayor 1\nMadrid",
    },
}


@pytest.mark.parametrize("collection", FIELDS_BY_COLLECTION)
def test_every_field_reaches_another_device_unchanged(device, second_device, rows, collection):
    expected_fields = FIELDS_BY_COLLECTION[collection]

    device.save_row(collection, rows[collection] | expected_fields)

    [row] = second_device.pull_rows(collection)
    assert {name: row[name] for name in expected_fields} == expected_fields


def test_omitted_fields_get_their_defaults(patient):
    assert (patient["precautions"], patient["archived"], patient["birthDate"]) == ("", False, None)


@pytest.mark.parametrize("posture_ids", [None, []])
def test_unrecorded_test_differs_from_zero_incorrect_postures(device, rows, posture_ids):
    body = rows["rebalancing-records"] | {"incorrectPostureIds": posture_ids}

    assert device.save_row("rebalancing-records", body)["incorrectPostureIds"] == posture_ids


def test_server_sets_owner_id_and_server_updated_at(device):
    body = build_patient(ownerId=create_id(), serverUpdatedAt=EARLIER)

    change_set = device.put_row("patients", body).json()

    [row] = get_rows(change_set, "patients")
    assert row["ownerId"] == device.user["id"]
    assert row["serverUpdatedAt"] == change_set["lastWriteAt"] != EARLIER


def test_timestamps_are_returned_in_utc_milliseconds(device):
    row = device.save_row("patients", build_patient(updatedAt="2025-03-01T07:00:00.123456-03:00"))

    assert row["updatedAt"] == "2025-03-01T10:00:00.123Z"


def test_future_updated_at_is_capped_at_the_server_time(device):
    row = device.save_row("patients", build_patient(updatedAt="2999-01-01T00:00:00Z"))

    assert row["updatedAt"] <= row["serverUpdatedAt"]


def test_newer_updated_at_replaces_the_row(device, patient):
    row = device.save_row("patients", patient | {"notes": "new", "updatedAt": LATER})

    assert (row["notes"], row["updatedAt"]) == ("new", LATER)


def test_older_updated_at_returns_409_with_the_stored_row(device, patient):
    response = device.put_row("patients", patient | {"notes": "old", "updatedAt": EARLIER})

    assert response.status_code == 409
    assert get_rows(response.json()["detail"]["changeSet"], "patients") == [patient]


def test_known_idempotency_key_changes_nothing(device, patient):
    headers = {"Idempotency-Key": create_id()}
    device.put_row("patients", patient | {"notes": "first"}, headers=headers)
    expected_row = device.save_row("patients", patient | {"notes": "second"})

    response = device.put_row("patients", patient | {"notes": "first"}, headers=headers)

    assert get_rows(response.json(), "patients") == [expected_row]


def test_known_idempotency_key_succeeds_after_the_row_was_deleted(device, patient):
    headers = {"Idempotency-Key": create_id()}
    device.put_row("patients", patient, headers=headers)
    device.delete_row("patients", patient)

    assert device.put_row("patients", patient, headers=headers).status_code == 200


def test_unknown_parent_returns_422(device):
    response = device.put_row("cycles", build_cycle(build_patient()))

    assert get_error_location(response) == "body.patientId"


def test_patient_id_that_differs_from_the_parents_returns_422(device, cycle):
    other_patient = device.save_row("patients", build_patient())

    response = device.put_row("sessions", build_session(cycle, patientId=other_patient["id"]))

    assert get_error_location(response) == "body.patientId"


def test_changing_the_parent_returns_422(device, patient, session):
    other_cycle = device.save_row("cycles", build_cycle(patient))

    response = device.put_row("sessions", session | {"cycleId": other_cycle["id"]})

    assert get_error_location(response) == "body.cycleId"


def test_body_id_that_differs_from_the_path_returns_422(device):
    response = device.put(f"/patients/{create_id()}", json=build_patient())

    assert get_error_location(response) == "body.id"


def test_profile_id_that_is_not_the_users_returns_422(device):
    assert get_error_location(device.put_row("profiles", build_record())) == "body.id"


def test_list_items_with_the_same_name_are_both_kept(device, second_device):
    device.save_row("list-items", build_list_item(name="Knee"))
    second_device.save_row("list-items", build_list_item(name="Knee"))

    assert [row["name"] for row in device.pull_rows("list-items")] == ["Knee", "Knee"]
