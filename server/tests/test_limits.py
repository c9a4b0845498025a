import math
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.device import get_error_location
from tests.support.factories import build_history, build_patient, build_scoliosis
from tests.support.servers import TIMEOUT_SECONDS

MAX_JSON_BYTES = 2 * 1024 * 1024

INVALID_FIELDS = [
    ("patients", "firstName", ""),
    ("patients", "firstName", "   "),
    ("patients", "lastName", "x" * 61),
    ("patients", "notes", "x" * 20_001),
    ("patients", "notes", "a\x00b"),
    ("patients", "notes", "\ud83d"),
    ("patients", "history", build_history(surgery="\x00")),
    ("patients", "precautions", "x" * 201),
    ("patients", "birthDate", "1990-02-31"),
    ("patients", "birthDate", 0),
    ("patients", "updatedAt", "2025-03-01T10:00:00"),
    ("patients", "updatedAt", "0001-01-01T00:00:00+14:00"),
    ("cycles", "status", "paused"),
    ("sessions", "scoliosis", build_scoliosis(cobbDeg=90.1)),
    ("sessions", "scoliosis", build_scoliosis(trunkRotationDeg=46)),
    ("sessions", "retractionCells", ["\x00"]),
    ("rebalancing-records", "nrs", 11),
    ("rebalancing-records", "nrs", 4.5),
    ("rebalancing-records", "nrs", True),
    ("rebalancing-records", "angleDeg", 181),
    ("rebalancing-records", "angleDeg", 62.55),
    ("rebalancing-records", "angleDeg", math.nan),
    ("images", "anglePoints", [{"x": 1, "y": 1}]),
    ("images", "plumbLineX", math.nan),
    ("list-items", "order", 2**31),
    ("profiles", "address", "x" * 301),
    ("conflicts", "collection", "conflicts"),
    ("conflicts", "discardedValues", {"nrs": math.inf}),
    ("conflicts", "discardedValues", {"\x00": 1}),
    ("conflicts", "discardedValues", {"\ud83d": 1}),
]


@pytest.mark.parametrize(
    ("collection", "field_name", "value"), INVALID_FIELDS, ids=lambda value: ascii(value)[:24]
)
def test_invalid_value_returns_422_that_names_the_field(
    device, rows, collection, field_name, value
):
    row = rows[collection]

    response = device.send_raw_json("PUT", f"/{collection}/{row['id']}", row | {field_name: value})

    assert get_error_location(response).startswith(f"body.{field_name}")


def test_values_at_the_length_limits_are_accepted(device):
    patient = build_patient(firstName="é" * 60, notes="🎻" * 20_000, precautions="x" * 200)

    assert device.put_row("patients", patient).status_code == 200


def test_422_names_only_the_first_invalid_item_of_a_list(device, session):
    response = device.put_row("sessions", session | {"retractionCells": [""] * 200})

    assert get_error_location(response) == "body.retractionCells.0"


def post_headers_without_body(device, path, byte_count):
    """Return the status of a POST that announces `byte_count` bytes and sends none."""
    content_type = "multipart/form-data; boundary=x" if path == "/images" else "application/json"
    headers = {**device.headers, "Content-Length": byte_count, "Content-Type": content_type}
    url = device.base_url
    with closing(HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, headers=headers)
        return connection.getresponse().status


@pytest.mark.parametrize(
    ("path", "byte_count"),
    [("/auth/login", MAX_JSON_BYTES + 1), ("/sync", MAX_JSON_BYTES + 1), ("/images", 11 * 1024**2)],
)
def test_large_content_length_returns_413_before_the_body_is_sent(device, path, byte_count):
    assert post_headers_without_body(device, path, byte_count) == 413


def test_upload_with_an_invalid_token_returns_401_before_the_body_is_sent(device, invalid_token):
    device.headers["Authorization"] = f"Bearer {invalid_token}" if invalid_token else ""

    assert post_headers_without_body(device, "/images", 1_000_000) == 401


def test_large_chunked_body_returns_413(device):
    response = device.post("/sync", content=iter([b" " * MAX_JSON_BYTES, b" "]))

    assert response.status_code == 413
    assert response.json() == {"detail": "The body must be at most 2097152 bytes"}
