import pytest

from app.account import service
from app.database import Base
from tests.support.databases import execute_sql
from tests.support.factories import PASSWORD

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "a new password"}


def count_owned_rows(database_url, device):
    counts = [
        execute_sql(
            database_url, f"SELECT count(*) FROM {name} WHERE owner_id = %s", [device.user["id"]]
        )
        for name, table in Base.metadata.tables.items()
        if "owner_id" in table.c
    ]
    return sum(count for [(count,)] in counts)


def test_password_change_replaces_the_password(device):
    device.post("/account/password", json=PASSWORD_CHANGE)

    assert device.log_in(PASSWORD).status_code == 401
    assert device.log_in("a new password").status_code == 200


def test_password_change_revokes_all_but_the_returned_token(device, second_device):
    device.store_auth(device.post("/account/password", json=PASSWORD_CHANGE).json())

    assert device.get("/sync").status_code == 200
    assert second_device.get("/sync").status_code == 401


@pytest.mark.parametrize("path", ["/account/password", "/account/delete"])
def test_wrong_current_password_returns_403_and_changes_nothing(device, path):
    response = device.post(path, json=PASSWORD_CHANGE | {"currentPassword": "wrong"})

    assert response.status_code == 403
    assert device.log_in().status_code == 200


def test_current_password_attempts_are_rate_limited(device):
    responses = [
        device.post("/account/delete", json={"currentPassword": "wrong"}) for _ in range(11)
    ]

    assert responses[-1].status_code == 429


def test_account_deletion_removes_all_rows_and_files(device, rows, database_url, owner_directory):
    response = device.post("/account/delete", json={"currentPassword": PASSWORD})

    assert response.status_code == 204
    assert count_owned_rows(database_url, device) == 0
    assert not owner_directory.exists()


def test_account_deletion_ends_access(device):
    device.post("/account/delete", json={"currentPassword": PASSWORD})

    assert device.get("/sync").status_code == 401
    assert device.log_in().status_code == 401


def test_account_deletion_keeps_other_accounts(device, rows, other_owner):
    expected_page = device.pull_page()

    other_owner.post("/account/delete", json={"currentPassword": PASSWORD}).raise_for_status()

    assert device.pull_page() == expected_page
    assert device.get(f"/images/{rows['images']['id']}").status_code == 200


@pytest.mark.parametrize("path", ["/account/password", "/account/delete"])
def test_password_replaced_during_its_check_returns_403(device, second_device, monkeypatch, path):
    def verify_then_replace_password(**arguments):
        monkeypatch.undo()
        user = service.find_user_by_credentials(**arguments)
        second_device.post("/account/password", json=PASSWORD_CHANGE | {"newPassword": "replaced"})
        return user

    monkeypatch.setattr(service, "find_user_by_credentials", verify_then_replace_password)

    assert device.post(path, json=PASSWORD_CHANGE).status_code == 403
    assert device.log_in("replaced").status_code == 200
