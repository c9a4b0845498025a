from fastapi import APIRouter

from app.account import service
from app.account.schemas import ChangePasswordRequest, DeleteAccountRequest
from app.auth import service as auth_service
from app.auth.dependencies import OwnerId
from app.auth.schemas import AuthResponse
from app.database import DbSession
from app.http.responses import INVALID_BODY, RATE_LIMITED, UNAUTHORIZED, declare_error
from app.settings import AppSettings

WRONG_PASSWORD = declare_error(403, "currentPassword is wrong")

router = APIRouter(
    prefix="/account",
    tags=["account"],
    responses=UNAUTHORIZED | WRONG_PASSWORD | INVALID_BODY | RATE_LIMITED,
)


@router.post("/password")
def change_password(
    body: ChangePasswordRequest, owner_id: OwnerId, db_session: DbSession, settings: AppSettings
) -> AuthResponse:
    user = service.change_password(
        db_session=db_session,
        user_id=owner_id,
        current_password=body.current_password,
        new_password=body.new_password,
    )
    return auth_service.create_auth_response(settings=settings, user=user)


@router.post("/delete", status_code=204)
def delete_account(
    body: DeleteAccountRequest, owner_id: OwnerId, db_session: DbSession, settings: AppSettings
) -> None:
    service.delete_account(
        db_session=db_session,
        media_directory=settings.media_directory,
        user_id=owner_id,
        current_password=body.current_password,
    )
