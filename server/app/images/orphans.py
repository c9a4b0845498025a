"""Removes the files that a crash left behind, between a file operation and its commit."""

import logging
import time
from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.models import User
from app.images import storage
from app.records.models import Image

MIN_ORPHAN_AGE = timedelta(days=1)
UUID_GLOB = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))

logger = logging.getLogger(__name__)


def delete_old_files(paths: Iterable[Path]) -> None:
    cutoff = time.time() - MIN_ORPHAN_AGE.total_seconds()
    for path in paths:
        # Another worker may have removed the file already.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff:
                path.unlink()


def delete_orphan_files(*, db_session: Session, media_directory: Path) -> None:
    delete_old_files(media_directory.glob(f"*{storage.TEMPORARY_SUFFIX}"))
    for directory in media_directory.glob(UUID_GLOB):
        owner_id = UUID(directory.name)
        paths = list(directory.glob("*.jpg"))
        with db_session.begin():
            # The lock keeps out an upload that has renamed its file but not committed its row.
            owner = db_session.get(User, owner_id, with_for_update=True)
            if owner is not None:
                storage_keys = set(
                    db_session.scalars(select(Image.storage_key).filter_by(owner_id=owner_id))
                )
                delete_old_files(path for path in paths if path.name not in storage_keys)
        if owner is None:
            delete_marked_directory(media_directory=media_directory, owner_id=owner_id)


def delete_marked_directory(*, media_directory: Path, owner_id: UUID) -> None:
    """Require the deletion marker, because with a wrong DATABASE_URL every account is missing."""
    if storage.get_deletion_marker_path(
        media_directory=media_directory, owner_id=owner_id
    ).exists():
        storage.delete_owner_directory(media_directory=media_directory, owner_id=owner_id)
    else:
        logger.warning("MEDIA_DIRECTORY holds account %s, which the database lacks", owner_id)
