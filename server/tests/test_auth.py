from datetime import timedelta

import jwt
import pytest

from app.auth import rate_limits
from app.timestamps import get_current_time
from tests.support.clock import advance_clock
from tests.support.device import get_error_location
from tests.support.factories import build_credentials
from tests.support.servers import run_concurrently


def test_login_returns_the_registered_user(device):
    assert device.log_in().json()["user"] == device.user


def test_email_ignores_letter_case_and_surrounding_spaces(device):
    credentials = build_credentials(email=f" {device.user['email'].upper()} ")

    assert device.post("/auth/login", json=credentials).json()["user"] == device.user


def test_registering_a_used_email_returns_409(device):
    credentials = build_credentials(email=device.user["email"].upper())

    assert device.post("/auth/register", json=credentials).status_code == 409


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "ana.example.com"),
        ("email", "ana@example.com\nBcc: eve@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
    ],
)
def test_invalid_registration_names_the_field(anonymous_device, field_name, value):
    credentials = build_credentials(**{field_name: value})

    response = anonymous_device.post("/auth/register", json=credentials)

    assert get_error_location(response) == f"body.{field_name}"


def test_wrong_password_and_unknown_email_get_the_same_401(device):
    wrong_password_response = device.log_in("wrong")
    unknown_email_response = device.post("/auth/login", json=build_credentials())

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()


@pytest.mark.parametrize(
    ("password", "attempt", "expected_status"),
    [
        pytest.param("x" * 127 + "a", "x" * 127 + "b", 401, id="last-character-counts"),
        pytest.param("r\u00e9education", "re\u0301education", 200, id="decomposed-accent"),
    ],
)
def test_password_comparison(anonymous_device, password, attempt, expected_status):
    credentials = build_credentials(password=password)
    anonymous_device.post("/auth/register", json=credentials).raise_for_status()

    response = anonymous_device.post("/auth/login", json=credentials | {"password": attempt})

    assert response.status_code == expected_status


def test_token_lasts_30_days(device):
    claims = jwt.decode(device.token, options={"verify_signature": False})

    assert round((claims["exp"] - get_current_time().timestamp()) / 3600) == 720


def fail_logins(device, attempt_count):
    return [device.log_in("wrong").status_code for _ in range(attempt_count)]


def test_login_after_10_failures_returns_429(device):
    assert fail_logins(device, 10) == [401] * 10

    response = device.log_in()

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_login_limit_ends_after_15_minutes(device, monkeypatch):
    fail_logins(device, 10)

    advance_clock(monkeypatch, rate_limits, timedelta(minutes=15))

    assert device.log_in().status_code == 200


def test_successful_login_resets_the_failure_count(device):
    fail_logins(device, 9)
    device.log_in()

    assert fail_logins(device, 2) == [401, 401]


def test_login_limit_does_not_affect_another_account(device, other_owner):
    fail_logins(device, 10)

    assert other_owner.log_in().status_code == 200


def test_login_limit_holds_for_parallel_attempts_on_two_instances(
    device, create_device, start_api_server
):
    remote_device = create_device(start_api_server(), same_account_as=device)
    attempts = [lambda: device.log_in("wrong"), lambda: remote_device.log_in("wrong")] * 8

    statuses = sorted(response.status_code for response in run_concurrently(*attempts))

    assert statuses == [401] * 10 + [429] * 6
