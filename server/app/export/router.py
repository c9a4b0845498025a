from collections.abc import Iterator
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from app.auth.dependencies import OwnerId
from app.database import DbSession
from app.export import service
from app.fields import Language
from app.http.responses import INVALID_INPUT, UNAUTHORIZED, declare_file
from app.settings import AppSettings

router = APIRouter(tags=["account"], responses=UNAUTHORIZED | INVALID_INPUT)


def provide_archive_chunks(
    owner_id: OwnerId, db_session: DbSession, settings: AppSettings, language: Language = "en"
) -> Iterator[Iterator[bytes]]:
    """Read the records before status 200 is sent, and close the files however the response ends."""
    with service.open_archive(
        db_session=db_session,
        media_directory=settings.media_directory,
        owner_id=owner_id,
        language=language,
    ) as chunks:
        yield chunks


@router.get(
    "/account/export",
    response_class=StreamingResponse,
    responses=declare_file("application/zip"),
)
def export_account(
    chunks: Annotated[Iterator[bytes], Depends(provide_archive_chunks)],
) -> StreamingResponse:
    """`language` selects the CSV delimiter and decimal separator that Excel expects."""
    return StreamingResponse(
        chunks,
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="aplomb-export.zip"'},
    )
