import pytest
from pydantic import ValidationError

from app.settings import Settings
from tests.support.databases import execute_sql
from tests.support.factories import build_batch_put, build_credentials, build_patient

SECRET = "confidential"


@pytest.mark.parametrize("path", ["/sync", "/health", "/account/export", "/unknown"])
def test_responses_forbid_caching(device, path):
    assert device.get(path).headers["Cache-Control"] == "no-store"


def test_422_does_not_echo_patient_text(device):
    patient = build_patient(notes=f"{SECRET}\x00", birthDate=SECRET, sex=SECRET)
    del patient["lastName"]

    response = device.put_row("patients", patient)

    assert response.status_code == 422
    assert SECRET not in response.text


def test_batch_result_does_not_echo_patient_text(device):
    response = device.push_batch([build_batch_put("patients", build_patient(lastName=SECRET * 9))])

    assert response["results"] == [
        {"status": 422, "detail": "lastName: String should have at most 60 characters"}
    ]


def test_422_does_not_echo_credentials(anonymous_device):
    credentials = build_credentials(email=SECRET, password=SECRET * 20)

    response = anonymous_device.post("/auth/register", json=credentials)

    assert response.status_code == 422
    assert SECRET not in response.text


def test_database_error_is_logged_without_the_row_or_the_token(
    device, database_url, exit_stack, caplog
):
    execute_sql(
        database_url, f"ALTER TABLE patients ADD CONSTRAINT failure CHECK (phone <> '{SECRET}')"
    )
    exit_stack.callback(execute_sql, database_url, "ALTER TABLE patients DROP CONSTRAINT failure")
    caplog.set_level("INFO")

    response = device.put_row("patients", build_patient(phone=SECRET))

    assert (response.status_code, response.json()) == (500, {"detail": "Internal server error"})
    assert "CheckViolation" in caplog.text
    assert SECRET not in caplog.text
    assert device.token not in caplog.text


def test_short_jwt_secret_is_refused_without_being_quoted(database_url, tmp_path):
    with pytest.raises(ValidationError, match="jwt_secret") as error:
        Settings(database_url=database_url, jwt_secret=SECRET, media_directory=tmp_path)

    assert SECRET not in str(error.value)
