from app.sync.schemas import SyncPage
from tests.support.device import get_row_ids
from tests.support.factories import EARLIER, build_batch_put, build_cycle, build_edit


def save_cycles(device, patient, cycle_count):
    writes = [build_batch_put("cycles", build_cycle(patient)) for _ in range(cycle_count)]
    for index in range(0, cycle_count, 200):
        device.push_batch(writes[index : index + 200])


def test_new_account_has_no_cursor(device):
    page = device.pull_page()

    assert (page["cursor"], page["lastWriteAt"]) == (None, None)
    assert (page["hasMore"], page["totalRowCount"]) == (False, 0)


def test_json_from_postgresql_equals_the_response_schemas_json(device, rows, patient):
    device.delete_row("patients", patient)

    page = device.pull_page()

    assert all(page["changes"].values())
    assert page == SyncPage.model_validate(page).model_dump(mode="json")


def test_pull_returns_a_row_written_after_the_cursor_whatever_its_updated_at(device, rows):
    cursor = device.pull_page()["cursor"]
    device.save_row("sessions", build_edit(rows["sessions"], EARLIER, notes="Edited offline"))

    assert get_row_ids(device.pull_page(cursor)) == {rows["sessions"]["id"]}


def test_pull_without_changes_keeps_the_cursor(device, patient):
    cursor = device.pull_page()["cursor"]

    page = device.pull_page(cursor)

    assert (get_row_ids(page), page["cursor"], page["hasMore"]) == (set(), cursor, False)


def test_pull_is_paged_by_1000_rows(device, patient):
    save_cycles(device, patient, 1004)

    first_page = device.pull_page()
    pages = [first_page, device.pull_page(first_page["cursor"])]

    assert [len(get_row_ids(page)) for page in pages] == [1000, 5]
    assert [page["hasMore"] for page in pages] == [True, False]
    assert [page["totalRowCount"] for page in pages] == [1005, None]


def test_rows_that_share_a_timestamp_stay_on_one_page(device, patient):
    save_cycles(device, patient, 1004)
    device.delete_row("patients", patient)

    page = device.pull_page()

    assert (len(page["deletions"]), page["hasMore"]) == (1005, False)


def test_pull_is_compressed(device, rows):
    assert device.get("/sync").headers["Content-Encoding"] == "gzip"


def test_pull_is_plain_for_a_client_without_gzip(device, rows):
    response = device.get("/sync", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
