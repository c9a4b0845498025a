import codecs
import csv
import io
import json
import random
import tracemalloc
from zipfile import ZipFile

import pytest
from sqlalchemy import func, select

from app.export import queries, service
from app.export.zip_stream import ZipEntry, stream_zip
from tests.support.factories import (
    build_history,
    build_image_file,
    build_incorrect_postures,
    build_patient,
    build_rebalancing_record,
    build_scoliosis,
)
from tests.support.servers import wait_until


def download_export(device, **parameters):
    response = device.get("/account/export", params=parameters).raise_for_status()
    with ZipFile(io.BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def parse_csv(content, delimiter=","):
    return list(
        csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline=""), delimiter=delimiter)
    )


def test_records_json_holds_the_user_and_every_row(device, rows, patient):
    records = json.loads(download_export(device)["records.json"])

    expected_changes = device.pull_page()["changes"]
    assert records.pop("user") == device.user
    assert records.keys() == expected_changes.keys()
    for name, expected_rows in expected_changes.items():
        assert sorted(records[name], key=str) == sorted(expected_rows, key=str)


def test_export_holds_each_image_file(device, rows):
    files = download_export(device)

    assert files[f"images/{rows['images']['storageKey']}"] == build_image_file()


def test_export_holds_nothing_of_another_account(device, rows, other_owner):
    files = download_export(other_owner)

    assert list(files) == ["records.json", "patients.csv", "session-results.csv"]
    assert not any(row["id"].encode() in b"".join(files.values()) for row in rows.values())


def test_session_results_ignore_another_accounts_rows_with_the_same_ids(device, rows, other_owner):
    for collection in ("patients", "cycles", "sessions", "rebalancing-records"):
        other_owner.save_row(collection, rows[collection] | {"nrs": 9, "lastName": "Other"})

    [row] = parse_csv(download_export(device)["session-results.csv"])

    assert (row["Last name"], row["Pre pain (NRS)"]) == ("Lefèvre", "")


def test_csv_keeps_accents_quotes_and_line_breaks_for_excel(device):
    notes = 'Said "better", then;\nworse'
    device.save_row(
        "patients", build_patient(notes=notes, history=build_history(trauma="Chute à ski"))
    )

    content = download_export(device)["patients.csv"]

    [row] = parse_csv(content)
    assert content.startswith(codecs.BOM_UTF8)
    assert (row["First name"], row["Notes"], row["Trauma"]) == ("Hélène", notes, "Chute à ski")


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+39 02 5550", "'+39 02 5550"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1", "'\t =1"),
        ("\r\n =1", "'\r\n =1"),
    ],
)
def test_user_text_never_becomes_a_formula(device, rows, text, expected_cell):
    device.save_row("patients", rows["patients"] | {"history": build_history(trauma=text)})
    device.save_row("rebalancing-records", rows["rebalancing-records"] | {"angleJoint": text})

    files = download_export(device)

    assert parse_csv(files["patients.csv"])[0]["Trauma"] == expected_cell
    assert parse_csv(files["session-results.csv"])[0]["Pre joint"] == expected_cell


@pytest.mark.parametrize(("language", "delimiter"), [("en", ";"), ("it", ",")])
def test_user_text_is_no_formula_when_excel_expects_the_other_delimiter(
    device, language, delimiter
):
    device.save_row("patients", build_patient(notes='a;=1+1;b,=1+1,c\n=1+1\n"=1+1'))

    text = download_export(device, language=language)["patients.csv"].decode("utf-8-sig")

    rows = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter)
    assert [cell for row in rows for cell in row if cell.startswith("=")] == []


def test_phone_number_keeps_its_leading_zero_in_excel(device):
    device.save_row("patients", build_patient(phone="0639981234"))

    [row] = parse_csv(download_export(device)["patients.csv"])

    assert row["Phone"] == "'0639981234"


def test_session_results_hold_the_recorded_pre_and_post_values(device, session):
    pre_values = {"incorrectPostureIds": build_incorrect_postures(4), "nrs": 8, "angleDeg": 60.5}
    post_values = {"phase": "post", "incorrectPostureIds": [], "nrs": 0}
    for values in (pre_values, post_values):
        device.save_row("rebalancing-records", build_rebalancing_record(session, **values))

    [row] = parse_csv(download_export(device)["session-results.csv"])

    assert (row["Pre incorrect postures"], row["Post incorrect postures"]) == ("4", "0")
    assert (row["Pre pain (NRS)"], row["Post pain (NRS)"]) == ("8", "0")
    assert (row["Pre angle (°)"], row["Post angle (°)"]) == ("60.5", "")
    assert row["Date"] == "2025-03-01"


@pytest.mark.parametrize(
    ("is_enabled", "curve_type", "expected_angles"),
    [
        (True, "double", ("24.5", "18.0")),
        (True, "lumbar", ("24.5", "")),
        (False, "double", ("", "")),
    ],
)
def test_session_results_hold_only_the_scoliosis_values_that_the_app_shows(
    device, session, is_enabled, curve_type, expected_angles
):
    scoliosis = build_scoliosis(curveType=curve_type, cobbDeg=24.5, secondCobbDeg=18)
    device.save_row("sessions", session | {"scoliosisEnabled": is_enabled, "scoliosis": scoliosis})

    [row] = parse_csv(download_export(device)["session-results.csv"])

    assert (row["Cobb angle (°)"], row["Second Cobb angle (°)"]) == expected_angles


def test_language_with_a_decimal_comma_gets_semicolon_delimiters(device, session):
    device.save_row("rebalancing-records", build_rebalancing_record(session, angleDeg=60.5))

    [row] = parse_csv(download_export(device, language="it")["session-results.csv"], ";")

    assert row["Pre angle (°)"] == "60,5"


def test_write_during_the_export_appears_in_no_file(device, second_device, monkeypatch):
    def save_patient_then_build_query(owner_id):
        monkeypatch.undo()
        second_device.save_row("patients", build_patient())
        return queries.select_patients(owner_id)

    monkeypatch.setattr(queries, "select_patients", save_patient_then_build_query)

    assert parse_csv(download_export(device)["patients.csv"]) == []


def test_database_failure_returns_503_instead_of_a_partial_archive(device, monkeypatch):
    failing_query = select(func.pg_cancel_backend(func.pg_backend_pid()), func.pg_sleep(30))
    monkeypatch.setattr(queries, "select_patients", lambda _: failing_query)

    assert device.get("/account/export").status_code == 503


def test_disconnection_closes_the_temporary_files(device, monkeypatch):
    files = []

    def stream_endless_archive(entries):
        files.extend(entry.file for entry in entries)
        while True:
            yield bytes(1024)

    monkeypatch.setattr(service, "stream_zip", stream_endless_archive)

    with device.stream("GET", "/account/export") as response:
        next(response.iter_raw())

    wait_until(lambda: [file.closed for file in files] == [True, True, True])


def test_export_is_streamed_without_gzip(device, rows):
    headers = device.get("/account/export").headers

    assert (headers["Content-Type"], headers["Transfer-Encoding"]) == ("application/zip", "chunked")
    assert "Content-Encoding" not in headers


def test_zip_stream_holds_under_3_mb_of_a_20_mb_archive_in_memory(exit_stack):
    content = random.Random(1).randbytes(1_000_000)
    entries = (ZipEntry(f"{index}.jpg", io.BytesIO(content)) for index in range(20))
    tracemalloc.start()
    exit_stack.callback(tracemalloc.stop)

    archive_byte_count = sum(len(chunk) for chunk in stream_zip(entries))

    _, peak_byte_count = tracemalloc.get_traced_memory()
    assert archive_byte_count > 20_000_000
    assert peak_byte_count < 3_000_000
