from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from app.errors import ContentTooLargeError, NotFoundError
from app.images import storage
from app.images.jpeg import verify_jpeg
from app.images.schemas import MAX_IMAGE_BYTES, ImageUpload
from app.records.keys import Collection, RecordKey
from app.records.models import Image
from app.sync.context import SyncContext
from app.sync.transaction import WriteTransaction, begin_write_transaction
from app.sync.validation import check_not_deleted, check_parent
from app.timestamps import get_current_time


def store_image(*, context: SyncContext, upload: ImageUpload) -> str:
    """Store the file and its row, unless they exist. Return the storage key."""
    if upload.file.size is not None and upload.file.size > MAX_IMAGE_BYTES:
        raise ContentTooLargeError(
            f"file must be at most {MAX_IMAGE_BYTES} bytes, got {upload.file.size}"
        )
    key = RecordKey(Collection.IMAGES, upload.id)
    path = storage.get_image_path(
        media_directory=context.media_directory, owner_id=context.owner_id, image_id=upload.id
    )
    with storage.copy_to_temporary_file(
        media_directory=context.media_directory, source=upload.file.file
    ) as temporary_path:
        size = verify_jpeg(temporary_path)
        with begin_write_transaction(context) as transaction:
            check_not_deleted(transaction, key)
            is_new = transaction.find_row(key) is None
            if is_new:
                insert_image_row(transaction=transaction, upload=upload, size=size)
            # A row lacks its file if the media backup was older than the database backup.
            if is_new or not path.exists():
                storage.move_file_durably(source=temporary_path, destination=path)
    return path.name


def insert_image_row(
    *, transaction: WriteTransaction, upload: ImageUpload, size: tuple[int, int]
) -> None:
    check_parent(transaction, parent_key=upload.get_parent_key(), patient_id=upload.patient_id)
    width, height = size
    transaction.insert_row(
        RecordKey(Collection.IMAGES, upload.id),
        patient_id=upload.patient_id,
        session_id=upload.session_id,
        storage_key=storage.get_storage_key(upload.id),
        width=width,
        height=height,
        taken_at=upload.taken_at,
        # An edit that was made while the upload was pending must count as newer than the row.
        updated_at=min(upload.taken_at, get_current_time()),
        server_updated_at=transaction.log_write(idempotency_key=None, patient_id=upload.patient_id),
    )


def find_image_file(
    *, db_session: Session, media_directory: Path, owner_id: UUID, image_id: UUID
) -> tuple[Path, int]:
    """Return the file's path and size in bytes, or raise NotFoundError."""
    with db_session.begin():
        row = db_session.get(Image, {"owner_id": owner_id, "id": image_id})
    path = storage.get_image_path(
        media_directory=media_directory, owner_id=owner_id, image_id=image_id
    )
    if row is None or not path.exists():
        raise NotFoundError(f"images/{image_id} does not exist")
    return path, path.stat().st_size
