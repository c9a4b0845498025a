"""No input may cause a 500, which the app would retry forever."""

import copy
import json
import string

import hypothesis
import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.support import factories
from tests.support.routes import ROUTES

BODY_ROUTES = [(method, path) for method, path in ROUTES if method in ("POST", "PUT")]
JSON_ROUTES = [route for route in BODY_ROUTES if route != ("POST", "/images")]

timestamps = st.sampled_from(
    [
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "0000-01-01",
        "0001-01-01",
        "1900-01-01T00:00:00+14:00",
        factories.LATER,
        "1e400",
    ]
)
texts = st.text() | st.text("a\x00\ud800\n'\"\\%", max_size=4) | timestamps | st.uuids().map(str)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.just(10**400) | st.floats() | texts,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=5,
)
header_values = timestamps | st.text(
    string.ascii_letters + string.punctuation + "\x80é", max_size=200
)


def replace_random_member(data, container):
    """Replace one member of `container`, at any depth, with a generated value."""
    keys = list(container) if isinstance(container, dict) else range(len(container))
    key = data.draw(st.sampled_from(keys))
    if container[key] and isinstance(container[key], dict | list) and data.draw(st.integers(0, 3)):
        replace_random_member(data, container[key])
    else:
        container[key] = data.draw(json_values)


@pytest.fixture
def valid_bodies(device, rows):
    credentials = factories.build_credentials(email=device.user["email"])
    merge_fields = {"baseValues": None, "cachedServerUpdatedAt": None}
    session_edit = factories.build_edit(rows["sessions"], scoliosis=factories.build_scoliosis())
    deletion = factories.build_batch_delete("images", rows["images"]) | {"since": None}
    return {f"/{name}/{{id}}": row | merge_fields for name, row in rows.items()} | {
        "/sessions/{id}": session_edit,
        "/sync": {"writes": [factories.build_batch_put("sessions", session_edit), deletion]},
        "/auth/register": factories.build_credentials(),
        "/auth/login": credentials,
        "/auth/reset": {"email": device.user["email"], "language": "en"},
        "/auth/reset/confirm": credentials | {"code": "12345678"},
        "/account/password": {"currentPassword": "wrong", "newPassword": factories.PASSWORD},
        "/account/delete": {"currentPassword": "wrong"},
    }


@pytest.mark.parametrize(("method", "path"), JSON_ROUTES)
@given(data=st.data())
def test_generated_field_value_causes_no_500(device, valid_bodies, method, path, data):
    body = copy.deepcopy(valid_bodies[path])
    url = path.format(id=body.get("id"))
    for write in body.get("writes", []):
        write["idempotencyKey"] = factories.create_id()
    replace_random_member(data, body)

    assert device.send_raw_json(method, url, body).status_code < 500


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
@hypothesis.settings(max_examples=10)
@given(
    content=st.binary() | json_values.map(json.dumps),
    content_type=st.sampled_from(
        [
            "application/json",
            "text/plain",
            "multipart/form-data; boundary=x",
            "application/x-www-form-urlencoded",
        ]
    ),
)
@example(content=b"[" * 100_000, content_type="application/json")
@example(content=b"9" * 5000, content_type="application/json")
def test_generated_body_causes_no_500(device, method, path, content, content_type):
    url = path.format(id=factories.create_id())

    response = device.request(method, url, content=content, headers={"Content-Type": content_type})

    assert response.status_code < 500


@pytest.mark.parametrize(("method", "path"), ROUTES)
@hypothesis.settings(max_examples=10)
@given(
    record_id=st.none() | st.uuids() | st.sampled_from(["x", "%00", "%ff", "..%2F.."]),
    parameters=st.dictionaries(st.sampled_from(["since", "language"]), timestamps | st.text()),
    headers=st.dictionaries(
        st.sampled_from(["Authorization", "Idempotency-Key", "X-Device-Id", "X-Last-Write-At"]),
        (header_values | header_values.map("Bearer {}.e30.x".format)).map(str.encode),
        max_size=1,
    ),
)
def test_generated_parameters_cause_no_500(
    device, valid_bodies, method, path, record_id, parameters, headers
):
    body = valid_bodies.get(path, {})
    url = path.format(id=record_id or body.get("id"))

    response = device.request(method, url, params=parameters, headers=headers, json=body)

    assert response.status_code < 500


@given(
    field_name=st.sampled_from(["id", "patientId", "sessionId", "takenAt", "file"]),
    value=timestamps | st.text(),
)
def test_generated_upload_field_causes_no_500(device, patient, field_name, value):
    assert device.upload_image(patient, **{field_name: value}).status_code < 500


@given(replacements=st.dictionaries(st.integers(0, 330), st.integers(0, 255), min_size=1))
def test_corrupted_jpeg_causes_no_500(device, patient, replacements):
    content = bytearray(factories.build_image_file())
    for index, byte in replacements.items():
        content[index] = byte

    assert device.upload_image(patient, bytes(content)).status_code in (200, 422)
