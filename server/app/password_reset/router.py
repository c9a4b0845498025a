from fastapi import APIRouter, BackgroundTasks

from app.auth import rate_limits
from app.database import DbSession
from app.errors import ServiceUnavailableError
from app.http.responses import INVALID_BODY, RATE_LIMITED, declare_error
from app.password_reset import service
from app.password_reset.schemas import ResetConfirmRequest, ResetRequest
from app.settings import AppSettings

router = APIRouter(prefix="/auth/reset", tags=["auth"], responses=INVALID_BODY)


@router.post(
    "", status_code=204, responses=RATE_LIMITED | declare_error(503, "Email is not configured")
)
def request_password_reset(
    body: ResetRequest,
    db_session: DbSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> None:
    if not settings.smtp_host:
        raise ServiceUnavailableError("Password reset is unavailable because SMTP_HOST is not set")
    rate_limits.record_attempt(
        db_session=db_session, limit=rate_limits.RESET_EMAILS, email=body.email
    )
    # The account is looked up after the response, so timing does not reveal whether it exists.
    background_tasks.add_task(
        service.send_reset_code,
        db_session=db_session,
        settings=settings,
        email=body.email,
        language=body.language,
    )


@router.post("/confirm", status_code=204, responses=declare_error(400, "Wrong or expired code"))
def confirm_password_reset(
    body: ResetConfirmRequest, db_session: DbSession, settings: AppSettings
) -> None:
    service.reset_password(
        db_session=db_session,
        settings=settings,
        email=body.email,
        code=body.code,
        password=body.password,
    )
