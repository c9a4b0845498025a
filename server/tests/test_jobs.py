import os
from datetime import timedelta
from functools import partial

import pytest

from app.auth import rate_limits
from app.database import create_database_engine
from app.images import storage
from app.jobs import run_cleanup, run_scheduler
from app.password_reset import service as reset_service
from app.timestamps import get_current_time
from tests.support.clock import advance_clock
from tests.support.databases import execute_sql
from tests.support.factories import PASSWORD, create_id
from tests.support.servers import run_concurrently, wait_until


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


def create_old_file(path):
    path.parent.mkdir(exist_ok=True)
    path.touch()
    os.utime(path, (0, 0))
    return path


def test_scheduled_job_runs_the_cleanup(engine, tmp_path):
    orphan_path = create_old_file(tmp_path / "interrupted.upload")

    with run_scheduler(engine, tmp_path) as scheduler:
        [job] = scheduler.get_jobs()
        job.modify(next_run_time=get_current_time())
        wait_until(lambda: not orphan_path.exists())

    assert job.trigger.interval == timedelta(hours=1)


def test_parallel_cleanups_remove_old_files_that_have_no_row(
    engine, settings, rows, owner_directory
):
    image_path = create_old_file(owner_directory / rows["images"]["storageKey"])
    for _ in range(40):
        create_old_file(owner_directory / f"{create_id()}.jpg")

    run_concurrently(*[partial(run_cleanup, engine, settings.media_directory)] * 3)

    assert list(owner_directory.iterdir()) == [image_path]


def test_cleanup_keeps_the_files_of_an_account_in_another_database(engine, tmp_path):
    image_path = create_old_file(tmp_path / create_id() / f"{create_id()}.jpg")

    run_cleanup(engine, tmp_path)

    assert image_path.exists()


def test_cleanup_finishes_an_interrupted_account_deletion(
    engine, settings, device, rows, monkeypatch
):
    monkeypatch.setattr(storage, "delete_owner_directory", lambda **_: None)
    device.post("/account/delete", json={"currentPassword": PASSWORD}).raise_for_status()
    monkeypatch.undo()

    run_cleanup(engine, settings.media_directory)

    assert list(settings.media_directory.glob(f"{device.user['id']}*")) == []


def test_cleanup_keeps_the_files_after_a_rolled_back_account_deletion(
    engine, settings, device, rows
):
    storage.create_deletion_marker(
        media_directory=settings.media_directory, owner_id=device.user["id"]
    )

    run_cleanup(engine, settings.media_directory)

    assert device.get(f"/images/{rows['images']['id']}").status_code == 200


def test_cleanup_keeps_recent_and_unrelated_files(engine, tmp_path):
    unrelated_path = create_old_file(tmp_path / "backups" / "photo.jpg")
    upload_path = tmp_path / "running.upload"
    upload_path.touch()

    run_cleanup(engine, tmp_path)

    assert unrelated_path.exists()
    assert upload_path.exists()


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(29, 1), (30, 0)])
def test_cleanup_removes_only_expired_reset_codes(
    engine, tmp_path, device, inbox, database_url, monkeypatch, age_minutes, expected_row_count
):
    device.post("/auth/reset", json={"email": device.user["email"]})
    inbox.receive_message(device.user["email"])
    advance_clock(monkeypatch, reset_service, timedelta(minutes=age_minutes))

    run_cleanup(engine, tmp_path)

    query = "SELECT count(*) FROM reset_codes WHERE user_id = %s"
    assert execute_sql(database_url, query, [device.user["id"]]) == [(expected_row_count,)]


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(14, 1), (15, 0)])
def test_cleanup_removes_only_expired_login_attempts(
    engine, tmp_path, device, database_url, monkeypatch, age_minutes, expected_row_count
):
    device.log_in("wrong")
    key_hash = rate_limits.PASSWORD_ATTEMPTS.hash_key(device.user["email"])
    advance_clock(monkeypatch, rate_limits, timedelta(minutes=age_minutes))

    run_cleanup(engine, tmp_path)

    query = "SELECT count(*) FROM rate_limit_attempts WHERE key_hash = %s"
    assert execute_sql(database_url, query, [key_hash]) == [(expected_row_count,)]
