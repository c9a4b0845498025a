from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.auth import rate_limits, schemas
from app.auth.models import User
from app.auth.passwords import hash_password, verify_password
from app.auth.tokens import create_token
from app.errors import ConflictError, UnauthorizedError
from app.settings import Settings


def create_user(*, db_session: Session, email: str, password: str) -> User:
    statement = (
        insert(User)
        .values(email=email, password_hash=hash_password(password))
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    with db_session.begin():
        user = db_session.scalar(statement)
    if user is None:
        raise ConflictError("An account with this email already exists")
    return user


def find_user_by_credentials(*, db_session: Session, email: str, password: str) -> User | None:
    limit = rate_limits.PASSWORD_ATTEMPTS
    # Counting before the slow hash keeps parallel guesses within the limit too.
    rate_limits.record_attempt(db_session=db_session, limit=limit, email=email)
    with db_session.begin():
        user = db_session.scalar(select(User).filter_by(email=email))
    if not verify_password(password, user.password_hash if user else None):
        return None
    rate_limits.clear_attempts(db_session=db_session, limit=limit, email=email)
    return user


def log_in_user(*, db_session: Session, email: str, password: str) -> User:
    user = find_user_by_credentials(db_session=db_session, email=email, password=password)
    if user is None:
        raise UnauthorizedError("Wrong email or password")
    return user


def load_user(*, db_session: Session, user_id: UUID, lock: bool = False) -> User:
    """Read the user in the current transaction. `lock` serializes all writes of the account."""
    user = db_session.get(User, user_id, with_for_update=lock, populate_existing=True)
    if user is None:
        raise UnauthorizedError("The account was deleted")
    return user


def create_auth_response(*, settings: Settings, user: User) -> schemas.AuthResponse:
    return schemas.AuthResponse(
        token=create_token(settings=settings, user=user),
        user=schemas.User.model_validate(user, from_attributes=True),
    )
