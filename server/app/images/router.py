from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path
from fastapi.responses import StreamingResponse

from app.auth.dependencies import EarlyTokenCheckRoute, OwnerId
from app.database import DbSession
from app.http.responses import (
    INVALID_BODY,
    INVALID_INPUT,
    UNAUTHORIZED,
    declare_error,
    declare_file,
)
from app.images import service, storage
from app.images.schemas import ImageUpload, ImageUploadResponse
from app.settings import AppSettings
from app.sync.context import SYNC_ERRORS, CurrentSyncContext

router = APIRouter(
    prefix="/images",
    tags=["images"],
    responses=UNAUTHORIZED | INVALID_INPUT,
    route_class=EarlyTokenCheckRoute,
)


@router.post(
    "",
    responses=SYNC_ERRORS
    | INVALID_BODY
    | declare_error(410, "The image or its parent was deleted"),
)
def upload_image(
    upload: Annotated[ImageUpload, Form(media_type="multipart/form-data")],
    context: CurrentSyncContext,
) -> ImageUploadResponse:
    """Store a JPEG of at most 10 MB and 4,096 pixels a side. Idempotent by `id`."""
    storage_key = service.store_image(context=context, upload=upload)
    return ImageUploadResponse(id=upload.id, storage_key=storage_key)


@router.get(
    "/{id}",
    response_class=StreamingResponse,
    responses=declare_file("image/jpeg") | declare_error(404, "The image does not exist"),
)
def download_image(
    image_id: Annotated[UUID, Path(alias="id")],
    owner_id: OwnerId,
    db_session: DbSession,
    settings: AppSettings,
) -> StreamingResponse:
    path, byte_count = service.find_image_file(
        db_session=db_session,
        media_directory=settings.media_directory,
        owner_id=owner_id,
        image_id=image_id,
    )
    return StreamingResponse(
        storage.stream_file(path),
        media_type="image/jpeg",
        headers={"Content-Length": str(byte_count)},
    )
