"""Image files, stored as <media directory>/<owner id>/<image id>.jpg."""

import asyncio
import logging
import os
import shutil
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles

CHUNK_BYTES = 256 * 1024
TEMPORARY_SUFFIX = ".upload"

logger = logging.getLogger(__name__)


def get_storage_key(image_id: UUID) -> str:
    return f"{image_id}.jpg"


def get_image_path(*, media_directory: Path, owner_id: UUID, image_id: UUID) -> Path:
    return media_directory / str(owner_id) / get_storage_key(image_id)


@contextmanager
def copy_to_temporary_file(*, media_directory: Path, source: BinaryIO) -> Iterator[Path]:
    """Copy `source` to the media directory's file system, where a rename is atomic."""
    path = media_directory / f"{uuid4()}{TEMPORARY_SUFFIX}"
    path.touch(mode=0o600, exist_ok=False)
    try:
        with path.open("wb") as file:
            shutil.copyfileobj(source, file)
            file.flush()
            os.fsync(file.fileno())
        yield path
    finally:
        path.unlink(missing_ok=True)


def move_file_durably(*, source: Path, destination: Path) -> None:
    destination.parent.mkdir(mode=0o700, exist_ok=True)
    source.replace(destination)
    directory_descriptor = os.open(destination.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


async def stream_file(path: Path) -> AsyncIterator[bytes]:
    file = await aiofiles.open(path, "rb")
    try:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk
    finally:
        # A client's disconnection cancels this task, and would cancel the close with it.
        await asyncio.shield(file.close())


def delete_image_files(*, media_directory: Path, owner_id: UUID, image_ids: Iterable[UUID]) -> None:
    for image_id in image_ids:
        path = get_image_path(media_directory=media_directory, owner_id=owner_id, image_id=image_id)
        # The delete is committed and must not fail now. The orphan job retries, and logs a failure.
        with suppress(OSError):
            path.unlink()


def get_deletion_marker_path(*, media_directory: Path, owner_id: UUID) -> Path:
    return media_directory / f"{owner_id}.deleted"


def create_deletion_marker(*, media_directory: Path, owner_id: UUID) -> None:
    """Allow the orphan job to remove the owner's directory once the account no longer exists."""
    get_deletion_marker_path(media_directory=media_directory, owner_id=owner_id).touch()


def delete_owner_directory(*, media_directory: Path, owner_id: UUID) -> None:
    directory = media_directory / str(owner_id)
    # The delete is committed and must not fail now. The orphan job retries while the marker exists.
    shutil.rmtree(directory, ignore_errors=True)
    if directory.exists():
        logger.error("Failed to remove %s", directory)
        return
    marker_path = get_deletion_marker_path(media_directory=media_directory, owner_id=owner_id)
    marker_path.unlink(missing_ok=True)
