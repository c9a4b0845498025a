from pathlib import Path
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.auth.models import User
from app.auth.passwords import hash_password
from app.auth.service import find_user_by_credentials, load_user
from app.errors import ForbiddenError
from app.images import storage
from app.live.notifications import notify_subscribers
from app.password_reset.models import ResetCode


def check_current_password(*, db_session: Session, user_id: UUID, password: str) -> None:
    with db_session.begin():
        email = load_user(db_session=db_session, user_id=user_id).email
    if find_user_by_credentials(db_session=db_session, email=email, password=password) is None:
        # A 401 would sign the app out.
        raise ForbiddenError("currentPassword is wrong")


def replace_password(*, db_session: Session, user: User, password: str) -> None:
    """Set the locked user's password, and revoke the tokens and reset code of the old one."""
    user.password_hash = hash_password(password)
    user.token_version += 1
    db_session.execute(delete(ResetCode).filter_by(user_id=user.id))
    notify_subscribers(db_session=db_session, owner_id=user.id)


def change_password(
    *, db_session: Session, user_id: UUID, current_password: str, new_password: str
) -> User:
    check_current_password(db_session=db_session, user_id=user_id, password=current_password)
    with db_session.begin():
        user = load_user(db_session=db_session, user_id=user_id, lock=True)
        replace_password(db_session=db_session, user=user, password=new_password)
    return user


def delete_account(
    *, db_session: Session, media_directory: Path, user_id: UUID, current_password: str
) -> None:
    check_current_password(db_session=db_session, user_id=user_id, password=current_password)
    with db_session.begin():
        db_session.execute(delete(User).filter_by(id=user_id))
        notify_subscribers(db_session=db_session, owner_id=user_id)
    storage.delete_owner_directory(media_directory=media_directory, owner_id=user_id)
