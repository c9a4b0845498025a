from tests.support.device import get_error_location, get_rows
from tests.support.factories import (
    EARLIER,
    INITIAL,
    LATER,
    LATEST,
    build_edit,
    build_history,
    build_list_item,
    build_patient,
    build_scoliosis,
    create_id,
)


def get_discarded_values(device):
    return [conflict["discardedValues"] for conflict in device.pull_rows("conflicts")]


def build_history_edit(patient, section, text):
    history = build_history(**{section: text})
    return patient | {"history": history, "baseValues": {f"history.{section}": ""}}


def test_edits_to_different_fields_are_both_kept(device, second_device, patient):
    device.save_row("patients", build_edit(patient, notes="Knee pain"))

    row = second_device.save_row("patients", build_edit(patient, phone="555 0100"))

    assert (row["notes"], row["phone"]) == ("Knee pain", "555 0100")
    assert get_discarded_values(device) == []


def test_edits_to_different_history_sections_are_both_kept(device, second_device, patient):
    device.save_row("patients", build_history_edit(patient, "surgery", "Hip"))

    row = second_device.save_row("patients", build_history_edit(patient, "trauma", "Fall"))

    assert row["history"] == build_history(surgery="Hip", trauma="Fall")


def test_conflict_in_a_history_section_is_named_by_its_path(device, second_device, patient):
    device.save_row("patients", build_history_edit(patient, "surgery", "Hip"))
    second_device.save_row("patients", build_history_edit(patient, "surgery", "Knee"))

    assert get_discarded_values(device) == [{"history.surgery": "Hip"}]


def test_edit_from_a_slow_clock_applies_when_its_base_is_current(device, patient):
    row = device.save_row("patients", build_edit(patient, EARLIER, notes="Knee pain"))

    assert (row["notes"], row["updatedAt"]) == ("Knee pain", INITIAL)


def test_newer_edit_wins_and_the_stored_value_becomes_a_conflict(device, second_device, patient):
    device.save_row("patients", build_edit(patient, LATER, notes="older"))

    row = second_device.save_row("patients", build_edit(patient, LATEST, notes="newer"))

    assert row["notes"] == "newer"
    assert get_discarded_values(device) == [{"notes": "older"}]


def test_older_edit_becomes_a_conflict_but_its_other_fields_apply(device, second_device, patient):
    device.save_row("patients", build_edit(patient, LATEST, notes="newer"))

    row = second_device.save_row("patients", build_edit(patient, LATER, notes="older", sex="F"))

    assert (row["notes"], row["sex"]) == ("newer", "F")
    assert get_discarded_values(device) == [{"notes": "older"}]


def test_response_holds_the_conflict_and_names_its_record(device, session):
    device.save_row("sessions", build_edit(session, date="2025-04-01"))

    response = device.put_row("sessions", build_edit(session, date="2025-04-02"))

    [conflict] = get_rows(response.json(), "conflicts")
    assert (conflict["collection"], conflict["recordId"]) == ("sessions", session["id"])
    assert conflict["patientId"] == session["patientId"]
    assert conflict["discardedValues"] == {"date": "2025-04-01"}


def test_same_edit_from_two_devices_is_no_conflict(device, second_device, patient):
    consent = {"givenOn": "2025-01-09", "withdrawnOn": None}
    device.save_row("patients", build_edit(patient, photoConsent=consent))
    second_device.save_row("patients", build_edit(patient, photoConsent=consent))

    assert get_discarded_values(device) == []


def test_base_values_match_stored_dates_and_uuids(device, cycle):
    stored_cycle = device.save_row("cycles", build_edit(cycle, bodyAreaIds=[create_id()]))

    device.save_row("cycles", build_edit(stored_cycle, bodyAreaIds=[], startDate="2025-05-05"))

    assert get_discarded_values(device) == []


def test_base_value_may_omit_the_null_members_that_its_write_omitted(device, session):
    scoliosis = {"curveType": "lumbar", "side": "left", "cobbDeg": 20, "notes": ""}
    device.save_row("sessions", build_edit(session, scoliosis=scoliosis))

    device.save_row("sessions", build_edit(session | {"scoliosis": scoliosis}, scoliosis=None))

    assert get_discarded_values(device) == []


def test_array_is_one_value(device, session):
    device.save_row("sessions", build_edit(session, retractionCells=["first"]))

    row = device.save_row("sessions", build_edit(session, retractionCells=["second"]))

    assert row["retractionCells"] == ["second"]
    assert get_discarded_values(device) == [{"retractionCells": ["first"]}]


def test_scoliosis_is_one_value(device, session):
    device.save_row("sessions", build_edit(session, scoliosis=build_scoliosis(cobbDeg=10)))
    device.save_row("sessions", build_edit(session, scoliosis=build_scoliosis(side="left")))

    assert get_discarded_values(device) == [{"scoliosis": build_scoliosis(cobbDeg=10)}]


def test_missing_row_is_inserted_whole(device):
    row = device.save_row("patients", build_patient(notes="New", baseValues={"firstName": ""}))

    assert row["notes"] == "New"


def test_empty_base_values_keep_a_rename(device):
    item = device.save_row("list-items", build_list_item(name="Low back"))

    row = device.save_row("list-items", build_edit(item | {"name": "Lumbar"}))

    assert row["name"] == "Low back"


def test_unknown_base_value_path_returns_422(device, patient):
    response = device.put_row("patients", patient | {"baseValues": {"history": {}}})

    assert get_error_location(response) == "body.baseValues"


def test_edit_that_corrects_a_refused_value_is_accepted(device, patient):
    edit = build_edit(patient | {"notes": "\x00\ud83d"}, notes="Corrected")

    response = device.send_raw_json("PUT", f"/patients/{patient['id']}", edit)

    assert [row["notes"] for row in get_rows(response.json(), "patients")] == ["Corrected"]
