import pytest

from tests.support.device import get_row_ids
from tests.support.factories import (
    build_batch_delete,
    build_batch_put,
    build_image_file,
    build_patient,
    create_id,
)
from tests.support.routes import ROUTES, get_collections

PUBLIC_PATHS = {"/auth/register", "/auth/login", "/auth/reset", "/auth/reset/confirm", "/health"}
PROTECTED_ROUTES = [(method, path) for method, path in ROUTES if path not in PUBLIC_PATHS]


def read_account_state(device, rows):
    return device.pull_page(), device.get(f"/images/{rows['images']['id']}").content


@pytest.fixture
def initial_state(device, rows):
    return read_account_state(device, rows)


def test_invalid_token_returns_401_on_every_protected_route(anonymous_device, invalid_token):
    headers = {"Authorization": f"Bearer {invalid_token}"} if invalid_token else {}

    statuses = {
        (method, path): anonymous_device.request(
            method, path.format(id=create_id()), headers=headers
        ).status_code
        for method, path in PROTECTED_ROUTES
    }

    assert statuses == dict.fromkeys(PROTECTED_ROUTES, 401)


def test_pull_holds_nothing_of_another_owner(device, rows, patient, other_owner):
    device.delete_row("patients", patient)
    own_patient = other_owner.save_row("patients", build_patient())

    page = other_owner.pull_page()

    assert (get_row_ids(page), page["deletions"]) == ({own_patient["id"]}, [])
    assert page["totalRowCount"] == 1


@pytest.mark.parametrize("collection", get_collections("PUT"))
def test_put_treats_another_owners_ids_as_unknown(
    device, rows, initial_state, other_owner, collection
):
    response = other_owner.put_row(collection, rows[collection])

    assert response.status_code == (200 if collection in ("patients", "list-items") else 422)
    assert device.user["id"] not in response.text
    assert read_account_state(device, rows) == initial_state


@pytest.mark.parametrize("collection", get_collections("DELETE"))
def test_delete_treats_another_owners_id_as_unknown(
    device, rows, initial_state, other_owner, collection
):
    change_set = other_owner.delete_row(collection, rows[collection]).json()

    assert (get_row_ids(change_set), len(change_set["deletions"])) == (set(), 1)
    assert read_account_state(device, rows) == initial_state


def test_batch_treats_another_owners_ids_as_unknown(device, rows, initial_state, other_owner):
    puts = [build_batch_put(collection, row) for collection, row in rows.items()]
    deletes = [build_batch_delete(collection, row) for collection, row in rows.items()]

    response = other_owner.push_batch(puts + deletes)

    assert device.user["id"] not in str(response)
    assert read_account_state(device, rows) == initial_state


def test_another_owners_tombstone_does_not_block_a_write(device, patient, other_owner):
    other_owner.delete_row("patients", patient)

    assert device.put_row("patients", patient).status_code == 200


def test_another_owners_idempotency_key_does_not_suppress_a_write(device, other_owner):
    write = build_batch_put("patients", build_patient())
    other_owner.push_batch([write])

    device.push_batch([write])

    assert get_row_ids(device.pull_page()) == {write["id"]}


def test_download_of_another_owners_image_returns_404(rows, other_owner):
    assert other_owner.get(f"/images/{rows['images']['id']}").status_code == 404


def test_upload_under_another_owners_patient_returns_422(patient, other_owner):
    assert other_owner.upload_image(patient).status_code == 422


def test_upload_with_another_owners_image_id_keeps_their_file(
    device, rows, initial_state, other_owner
):
    own_patient = other_owner.save_row("patients", build_patient())

    other_owner.save_image(own_patient, id=rows["images"]["id"], content=build_image_file(8, 8))

    assert read_account_state(device, rows) == initial_state
