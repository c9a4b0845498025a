"""Removes the files that a crash left behind, between a file operation and its commit."""

import time
from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.models import User
from app.images.storage import TEMPORARY_SUFFIX
from app.records.models import Image

MIN_ORPHAN_AGE = timedelta(days=1)
UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


def delete_old_files(paths: Iterable[Path]) -> None:
    cutoff = time.time() - MIN_ORPHAN_AGE.total_seconds()
    for path in paths:
        # Another worker may have removed the file already.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff:
                path.unlink()


def delete_orphan_files(*, db_session: Session, media_directory: Path) -> None:
    delete_old_files(media_directory.glob(f"*{TEMPORARY_SUFFIX}"))
    for directory in media_directory.glob(UUID_GLOB):
        owner_id = UUID(directory.name)
        paths = list(directory.glob("*.jpg"))
        with db_session.begin():
            # The lock keeps out an upload that has renamed its file but not committed its row.
            db_session.execute(select(User.id).filter_by(id=owner_id).with_for_update())
            storage_keys = set(
                db_session.scalars(select(Image.storage_key).filter_by(owner_id=owner_id))
            )
            delete_old_files(path for path in paths if path.name not in storage_keys)
