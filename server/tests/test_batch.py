import pytest

from tests.support.device import get_error_location, get_row_ids, get_rows
from tests.support.factories import (
    EARLIER,
    build_batch_delete,
    build_batch_put,
    build_cycle,
    build_edit,
    build_patient,
    build_rebalancing_record,
    build_session,
)


def get_statuses(batch_response):
    return [result["status"] for result in batch_response["results"]]


def test_batch_creates_parents_and_children_in_order(device):
    patient = build_patient()
    cycle = build_cycle(patient)
    session = build_session(cycle)
    writes = [
        build_batch_put("patients", patient),
        build_batch_put("cycles", cycle),
        build_batch_put("sessions", session),
        build_batch_put("rebalancing-records", build_rebalancing_record(session)),
    ]

    response = device.push_batch(writes)

    assert get_statuses(response) == [200, 200, 200, 200]
    assert get_row_ids(response["changeSet"]) == {write["id"] for write in writes}


def test_each_write_sees_the_one_before_it(device, patient):
    consent = {"givenOn": "2025-01-09", "withdrawnOn": None}
    first_edit = build_edit(patient, notes="K", photoConsent=consent)
    second_edit = build_edit(first_edit, notes="Knee", photoConsent=None)

    response = device.push_batch(
        [build_batch_put("patients", edit) for edit in (first_edit, second_edit)]
    )

    assert [row["notes"] for row in get_rows(response["changeSet"], "patients")] == ["Knee"]
    assert get_rows(response["changeSet"], "conflicts") == []


def test_refused_writes_do_not_stop_the_others(device, patient, cycle):
    response = device.push_batch(
        [
            build_batch_put("patients", patient | {"updatedAt": EARLIER}),
            build_batch_put("patients", build_patient(firstName="")),
            build_batch_delete("cycles", cycle),
            build_batch_put("sessions", build_session(cycle)),
            build_batch_put("patients", build_edit(patient, notes="Accepted")),
        ]
    )

    assert get_statuses(response) == [409, 422, 200, 410, 200]
    assert [row["notes"] for row in device.pull_rows("patients")] == ["Accepted"]


def test_invalid_write_names_its_field(device, session):
    body = build_rebalancing_record(session, nrs=11)

    response = device.push_batch([build_batch_put("rebalancing-records", body)])

    assert response["results"] == [
        {"status": 422, "detail": "nrs: Input should be less than or equal to 10"}
    ]


def test_delete_removes_rows_and_conflicts_written_earlier_in_the_batch(device, patient, cycle):
    session = build_session(cycle)

    response = device.push_batch(
        [
            build_batch_put("sessions", session),
            build_batch_put("cycles", build_edit(cycle, historyText="first")),
            build_batch_put("cycles", build_edit(cycle, historyText="second")),
            build_batch_delete("patients", patient),
            build_batch_put("sessions", session),
        ]
    )

    assert get_statuses(response) == [200, 200, 200, 200, 410]
    assert len(response["changeSet"]["deletions"]) == 4
    assert get_row_ids(device.pull_page()) == set()


def test_delete_checks_since(device, second_device, patient):
    cursor = device.pull_page()["cursor"]
    second_device.save_row("cycles", build_cycle(patient))

    response = device.push_batch([build_batch_delete("patients", patient) | {"since": cursor}])

    assert get_statuses(response) == [409]


def test_repeated_batch_changes_nothing(device, patient):
    writes = [build_batch_put("patients", build_edit(patient, notes="Once"))]
    expected_response = device.push_batch(writes)

    assert device.push_batch(writes) == expected_response


def test_idempotency_key_repeated_within_a_batch_applies_once(device, patient):
    write = build_batch_put("patients", patient | {"notes": "first"})

    device.push_batch([write, write | {"body": patient | {"notes": "second"}}])

    assert [row["notes"] for row in device.pull_rows("patients")] == ["first"]


@pytest.mark.parametrize("collection", ["rebalancing-records", "list-items", "profiles"])
def test_collection_without_a_delete_route_refuses_a_delete(device, rows, collection):
    response = device.push_batch([build_batch_delete(collection, rows[collection])])

    assert get_statuses(response) == [422]


@pytest.mark.parametrize("write_count", [0, 201])
def test_batch_size_outside_1_to_200_returns_422(device, write_count):
    writes = [build_batch_put("patients", build_patient()) for _ in range(write_count)]

    assert get_error_location(device.post("/sync", json={"writes": writes})) == "body.writes"
