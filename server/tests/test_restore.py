import subprocess

import pytest

from tests.support.databases import create_temporary_database
from tests.support.factories import (
    EARLIER,
    LATEST,
    build_batch_put,
    build_edit,
    build_image_file,
    build_patient,
    create_id,
)

LOST_WRITE_AT = "2999-01-01T00:00:00.000Z"


def build_resent_row(row):
    return row | {"cachedServerUpdatedAt": row["serverUpdatedAt"]}


def read_content(device):
    """Return the account's rows and deletions, without the timestamps that the server assigns."""
    page = device.pull_page()
    return {
        name: {row["id"]: row | {"serverUpdatedAt": None} for row in rows}
        for name, rows in (page["changes"] | {"deletions": page["deletions"]}).items()
    }


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(lambda device, row: device.get("/sync"), id="pull"),
        pytest.param(lambda device, row: device.put_row("patients", row), id="put"),
        pytest.param(lambda device, row: device.delete_row("patients", row), id="delete"),
        pytest.param(lambda device, row: device.upload_image(row), id="upload"),
        pytest.param(
            lambda device, row: device.post(
                "/sync", json={"writes": [build_batch_put("patients", row)]}
            ),
            id="batch",
        ),
    ],
)
def test_unknown_last_write_at_returns_412_with_the_restore_point(device, patient, send_request):
    device.headers["X-Last-Write-At"] = LOST_WRITE_AT

    response = send_request(device, patient)

    assert response.status_code == 412
    assert response.json()["detail"]["restorePointAt"] == patient["serverUpdatedAt"]


def test_restore_point_is_null_without_an_earlier_write(device, patient):
    response = device.get("/sync", headers={"X-Last-Write-At": EARLIER})

    assert response.json()["detail"]["restorePointAt"] is None


def test_logged_last_write_at_is_accepted_after_later_writes(device, patient, cycle):
    response = device.get("/sync", headers={"X-Last-Write-At": patient["serverUpdatedAt"]})

    assert response.status_code == 200


def test_known_idempotency_key_does_not_hide_a_restore(device, patient):
    device.headers["Idempotency-Key"] = create_id()
    device.save_row("patients", patient)
    device.headers["X-Last-Write-At"] = LOST_WRITE_AT

    assert device.put_row("patients", patient).status_code == 412


def test_resent_row_replaces_an_older_stored_row(device, patient):
    cached_row = patient | {"notes": "lost", "serverUpdatedAt": LOST_WRITE_AT}

    assert device.save_row("patients", build_resent_row(cached_row))["notes"] == "lost"
    assert device.pull_rows("conflicts") == []


def test_resent_row_conflicts_with_a_newer_stored_row(device, patient):
    device.save_row("patients", build_edit(patient, LATEST, notes="after the restore"))

    row = device.save_row("patients", build_resent_row(patient | {"notes": "lost"}))

    [conflict] = device.pull_rows("conflicts")
    assert (row["notes"], conflict["discardedValues"]) == ("after the restore", {"notes": "lost"})


def test_resent_conflict_that_exists_changes_nothing(device, rows):
    conflict = rows["conflicts"]

    assert device.save_row("conflicts", conflict | {"discardedValues": {}}) == conflict


def test_device_puts_back_everything_that_pg_restore_lost(
    exit_stack, start_api_server, create_device, tmp_path
):
    database_url = exit_stack.enter_context(create_temporary_database())
    device = create_device(start_api_server(database_url=database_url, media_directory=tmp_path))
    patient = device.save_row("patients", build_patient())
    deleted_patient = device.save_row("patients", build_patient())
    backup = subprocess.check_output(["pg_dump", "--format=custom", database_url])

    edited_patient = device.save_row("patients", build_edit(patient, notes="After the backup"))
    device.delete_row("patients", deleted_patient)
    rows = device.save_row_in_each_collection()
    image = rows["images"] = device.save_row("images", build_edit(rows["images"], view="back"))
    expected_content = read_content(device)

    restore_command = ["pg_restore", "--clean", "--single-transaction", "--dbname", database_url]
    subprocess.run(restore_command, input=backup, check=True)
    (tmp_path / device.user["id"] / image["storageKey"]).unlink()
    response = device.get("/sync", headers={"X-Last-Write-At": image["serverUpdatedAt"]})
    assert response.json()["detail"]["restorePointAt"] == deleted_patient["serverUpdatedAt"]

    device.delete_row("patients", deleted_patient)
    for collection, row in [("patients", edited_patient), *rows.items()]:
        if collection == "images":
            device.save_image(rows["patients"], id=row["id"], sessionId=row["sessionId"])
        device.save_row(collection, build_resent_row(row))

    assert read_content(device) == expected_content
    assert device.get(f"/images/{image['id']}").content == build_image_file()
