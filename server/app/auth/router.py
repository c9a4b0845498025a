from fastapi import APIRouter

from app.auth import service
from app.auth.schemas import AuthResponse, LoginRequest, RegisterRequest
from app.database import DbSession
from app.http.responses import INVALID_BODY, RATE_LIMITED, declare_error
from app.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"], responses=INVALID_BODY)


@router.post("/register", responses=declare_error(409, "The email already has an account"))
def register_user(
    body: RegisterRequest, db_session: DbSession, settings: AppSettings
) -> AuthResponse:
    user = service.create_user(db_session=db_session, email=body.email, password=body.password)
    return service.create_auth_response(settings=settings, user=user)


@router.post("/login", responses=declare_error(401, "Wrong email or password") | RATE_LIMITED)
def log_in_user(body: LoginRequest, db_session: DbSession, settings: AppSettings) -> AuthResponse:
    user = service.log_in_user(db_session=db_session, email=body.email, password=body.password)
    return service.create_auth_response(settings=settings, user=user)
