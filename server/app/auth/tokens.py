from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from app.auth.models import User
from app.errors import UnauthorizedError
from app.settings import Settings
from app.timestamps import get_current_time

TOKEN_LIFETIME = timedelta(days=30)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value().encode(), "HS256")


def create_token(*, settings: Settings, user: User) -> str:
    claims = {
        "sub": str(user.id),
        "ver": user.token_version,
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings))


def decode_token(*, settings: Settings, token: str) -> tuple[UUID, int]:
    """Verify the signature and expiry of `token`, and return its user id and token version."""
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), options={"require": ["sub", "ver", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The token is invalid or expired") from error
    return UUID(claims["sub"]), claims["ver"]


def authenticate_token(*, db_session: Session, settings: Settings, token: str) -> User:
    user_id, token_version = decode_token(settings=settings, token=token)
    with db_session.begin():
        user = db_session.get(User, user_id, populate_existing=True)
    if user is None or user.token_version != token_version:
        raise UnauthorizedError("The token is revoked")
    return user
