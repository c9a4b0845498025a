import pytest

from tests.support.device import get_error_location
from tests.support.factories import (
    INITIAL,
    LATER,
    build_image_file,
    build_patient,
    build_record,
    create_id,
)

MAX_IMAGE_BYTES = 10 * 1024 * 1024


def build_jpeg_with_declared_size(side_pixels):
    content = build_image_file()
    size_index = content.index(b"\xff\xc0") + 5
    return content[:size_index] + side_pixels.to_bytes(2) * 2 + content[size_index + 4 :]


def build_jpeg_with_repeated_scan(repeat_count):
    content = build_image_file(progressive=True)
    scan_index = content.rindex(b"\xff\xda")
    return content[:scan_index] + content[scan_index:-2] * repeat_count + content[-2:]


def test_upload_returns_the_id_and_storage_key(device, patient):
    image_id = create_id()

    response = device.upload_image(patient, id=image_id)

    assert response.json() == {"id": image_id, "storageKey": f"{image_id}.jpg"}


def test_upload_creates_a_row_with_the_measured_size(device, patient, session):
    image = device.save_image(patient, content=build_image_file(4096, 30), sessionId=session["id"])

    assert (image["width"], image["height"]) == (4096, 30)
    assert (image["sessionId"], image["takenAt"]) == (session["id"], INITIAL)


@pytest.mark.parametrize("progressive", [False, True])
@pytest.mark.parametrize("mode", ["L", "RGB", "CMYK"])
def test_upload_accepts_each_jpeg_encoding(device, patient, mode, progressive):
    image = device.save_image(patient, content=build_image_file(mode=mode, progressive=progressive))

    assert (image["width"], image["height"]) == (64, 48)


def test_only_the_servers_user_can_read_an_uploaded_file(device, patient, owner_directory):
    image = device.save_image(patient)

    assert (owner_directory / image["storageKey"]).stat().st_mode & 0o777 == 0o600


def test_download_returns_the_uploaded_bytes_uncompressed(device, patient):
    content = build_image_file(2048, 1536)
    image = device.save_image(patient, content=content)

    response = device.get(f"/images/{image['id']}")

    assert response.content == content
    assert response.headers["Content-Type"] == "image/jpeg"
    assert "Content-Encoding" not in response.headers


def test_repeated_upload_keeps_the_first_row_and_file(device, patient):
    image = device.save_image(patient)

    assert device.save_image(patient, id=image["id"], content=build_image_file(8, 8)) == image
    assert device.get(f"/images/{image['id']}").content == build_image_file()


def test_repeated_upload_replaces_a_missing_file(device, patient, owner_directory):
    image = device.save_image(patient)
    (owner_directory / image["storageKey"]).unlink()
    assert device.get(f"/images/{image['id']}").status_code == 404

    device.save_image(patient, id=image["id"])

    assert device.get(f"/images/{image['id']}").status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(build_image_file(image_format="PNG"), id="png"),
        pytest.param(build_image_file(800, 600)[:-2000], id="truncated"),
        pytest.param(build_image_file(progressive=True)[:-50], id="truncated-progressive"),
        pytest.param(build_jpeg_with_repeated_scan(100), id="too-many-scans"),
        pytest.param(build_image_file(4097, 8), id="too-wide"),
        pytest.param(build_jpeg_with_declared_size(65000), id="huge-declared-size"),
    ],
)
def test_invalid_file_returns_422_and_leaves_nothing(device, patient, settings, content):
    response = device.upload_image(patient, content)

    assert get_error_location(response) == "body.file"
    assert device.pull_rows("images") == []
    assert list(settings.media_directory.glob("*.upload")) == []


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_IMAGE_BYTES, 200), (MAX_IMAGE_BYTES + 1, 413)]
)
def test_file_size_limit_is_10_mb(device, patient, byte_count, expected_status):
    response = device.upload_image(patient, build_image_file().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


def test_upload_for_an_unknown_patient_returns_422(device):
    assert get_error_location(device.upload_image(build_patient())) == "body.patientId"


def test_upload_for_an_unknown_session_returns_422(device, patient):
    response = device.upload_image(patient, sessionId=create_id())

    assert get_error_location(response) == "body.sessionId"


def test_upload_for_a_deleted_patient_returns_410(device, patient):
    device.delete_row("patients", patient)

    assert device.upload_image(patient).status_code == 410


def test_upload_of_a_deleted_image_returns_410(device, patient):
    image = device.save_image(patient)
    device.delete_row("images", image)

    assert device.upload_image(patient, id=image["id"]).status_code == 410


def test_put_does_not_create_an_image(device):
    assert get_error_location(device.put_row("images", build_record(view="front"))) == "body.id"


def test_put_changes_only_the_annotations(device, patient):
    image = device.save_image(patient)
    changes = {"view": "back", "width": 1, "storageKey": "other.jpg", "updatedAt": LATER}

    row = device.save_row("images", image | changes)

    assert (row["view"], row["width"], row["storageKey"]) == ("back", 64, image["storageKey"])


@pytest.mark.parametrize("collection", ["patients", "cycles", "sessions", "images"])
def test_delete_removes_only_the_files_under_it(device, rows, patient, owner_directory, collection):
    unrelated_image = device.save_image(patient)

    device.delete_row(collection, rows[collection])

    assert [path.name for path in owner_directory.iterdir()] == [unrelated_image["storageKey"]]


def test_delete_succeeds_when_the_file_cannot_be_removed(device, rows, owner_directory):
    path = owner_directory / rows["images"]["storageKey"]
    path.unlink()
    path.mkdir()

    assert device.delete_row("images", rows["images"]).status_code == 200
