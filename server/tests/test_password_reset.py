import re
from datetime import timedelta
from functools import partial
from threading import Event

import pytest

from app.password_reset import service
from tests.support.clock import advance_clock
from tests.support.databases import execute_sql
from tests.support.factories import PASSWORD, build_credentials
from tests.support.servers import run_concurrently

NEW_PASSWORD = "a new password"


def request_reset_email(device, inbox, **fields):
    device.post("/auth/reset", json={"email": device.user["email"]} | fields).raise_for_status()
    return inbox.receive_message(device.user["email"])


def extract_code(message):
    [code] = re.findall(r"\b\d{8}\b", message.get_content())
    return code


def create_wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08}"


def confirm_reset(device, code):
    body = {"email": device.user["email"], "code": code, "password": NEW_PASSWORD}
    return device.post("/auth/reset/confirm", json=body).status_code


@pytest.fixture
def code(device, inbox):
    return extract_code(request_reset_email(device, inbox))


def test_emailed_code_replaces_the_password(device, code):
    assert confirm_reset(device, code) == 204
    assert device.log_in(PASSWORD).status_code == 401
    assert device.log_in(NEW_PASSWORD).status_code == 200


def test_reset_revokes_older_tokens(device, code):
    confirm_reset(device, code)

    assert device.get("/sync").status_code == 401


def test_reset_lifts_the_login_limit(device, code):
    for _ in range(10):
        device.log_in("wrong")

    confirm_reset(device, code)

    assert device.log_in(NEW_PASSWORD).status_code == 200


def test_code_may_be_typed_with_spaces(device, code):
    assert confirm_reset(device, f" {code[:4]} {code[4:]} ") == 204


def test_code_works_once(device, code):
    assert [confirm_reset(device, code), confirm_reset(device, code)] == [204, 400]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 204), (30, 400)])
def test_code_expires_after_30_minutes(device, code, monkeypatch, age_minutes, expected_status):
    advance_clock(monkeypatch, service, timedelta(minutes=age_minutes))

    assert confirm_reset(device, code) == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 204), (5, 400)])
def test_code_is_void_after_5_wrong_attempts(device, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        assert confirm_reset(device, create_wrong_code(code)) == 400

    assert confirm_reset(device, code) == expected_status


def test_parallel_wrong_attempts_are_all_counted(device, code):
    run_concurrently(*[partial(confirm_reset, device, create_wrong_code(code))] * 5)

    assert confirm_reset(device, code) == 400


def test_code_works_for_one_of_several_parallel_requests(device, code):
    statuses = run_concurrently(*[partial(confirm_reset, device, code)] * 4)

    assert sorted(statuses) == [204, 400, 400, 400]


def test_password_change_voids_the_code(device, code):
    device.post("/account/password", json={"currentPassword": PASSWORD, "newPassword": "replaced"})

    assert confirm_reset(device, code) == 400


def test_new_code_replaces_the_earlier_one(device, inbox, code):
    new_code = extract_code(request_reset_email(device, inbox))

    assert [confirm_reset(device, code), confirm_reset(device, new_code)] == [400, 204]


def test_code_does_not_reset_another_account(other_owner, code):
    assert confirm_reset(other_owner, code) == 400


def test_code_is_stored_hashed(device, code, database_url):
    [row] = execute_sql(
        database_url, "SELECT * FROM reset_codes WHERE user_id = %s", [device.user["id"]]
    )

    assert code not in str(row)


@pytest.mark.parametrize("has_account", [True, False])
def test_fourth_request_in_an_hour_returns_429_for_any_address(device, has_account):
    email = (device.user if has_account else build_credentials())["email"]

    statuses = [device.post("/auth/reset", json={"email": email}).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_response_does_not_wait_for_the_account_lookup(device, monkeypatch, exit_stack):
    lookup_gate = Event()
    exit_stack.callback(lookup_gate.set)
    monkeypatch.setattr(service, "send_reset_code", lambda **_: lookup_gate.wait())

    assert device.post("/auth/reset", json={"email": device.user["email"]}).status_code == 204


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Reset your Aplomb password"),
        ("it", "Reimposta la tua password di Aplomb"),
        ("fr", "Réinitialisez votre mot de passe Aplomb"),
        ("es", "Restablece tu contraseña de Aplomb"),
        ("pt-BR", "Redefina sua senha do Aplomb"),
    ],
)
def test_email_is_in_the_requested_language(device, inbox, language, expected_subject):
    message = request_reset_email(device, inbox, language=language)

    assert message["Subject"] == expected_subject
    assert confirm_reset(device, extract_code(message)) == 204


def test_request_without_an_smtp_host_returns_503(create_device, start_api_server):
    device = create_device(start_api_server(smtp_host=""))

    assert device.post("/auth/reset", json={"email": device.user["email"]}).status_code == 503
