from fastapi import APIRouter
from fastapi.responses import StreamingResponse
from starlette.background import BackgroundTask

from app.auth.dependencies import OwnerId
from app.database import DbSession
from app.export import service
from app.fields import Language
from app.http.responses import INVALID_INPUT, UNAUTHORIZED, declare_file
from app.settings import AppSettings

router = APIRouter(tags=["account"], responses=UNAUTHORIZED | INVALID_INPUT)


@router.get(
    "/account/export",
    response_class=StreamingResponse,
    responses=declare_file("application/zip"),
)
def export_account(
    owner_id: OwnerId, db_session: DbSession, settings: AppSettings, language: Language = "en"
) -> StreamingResponse:
    """`language` selects the CSV delimiter and decimal separator that Excel expects."""
    chunks = service.export_account(
        db_session=db_session,
        media_directory=settings.media_directory,
        owner_id=owner_id,
        language=language,
    )
    return StreamingResponse(
        chunks,
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="aplomb-export.zip"'},
        # Releases the temporary files at once if the client disconnects.
        background=BackgroundTask(chunks.close),
    )
