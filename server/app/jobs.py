"""Scheduled clean-up. Every worker runs it, so each step is idempotent and safe in parallel."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC
from pathlib import Path

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine

from app.auth.rate_limits import delete_expired_attempts
from app.database import create_db_session
from app.images.orphans import delete_orphan_files
from app.password_reset.service import delete_expired_codes


def run_cleanup(engine: Engine, media_directory: Path) -> None:
    db_session = create_db_session(engine)
    delete_expired_codes(db_session=db_session)
    delete_expired_attempts(db_session=db_session)
    delete_orphan_files(db_session=db_session, media_directory=media_directory)


@contextmanager
def run_scheduler(engine: Engine, media_directory: Path) -> Iterator[BackgroundScheduler]:
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(
        run_cleanup,
        "interval",
        args=[engine, media_directory],
        hours=1,
        jitter=300,
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
