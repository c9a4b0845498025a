from collections.abc import Iterator
from contextlib import contextmanager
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


@contextmanager
def lock_verified_user(*, db_session: Session, user_id: UUID, password: str) -> Iterator[User]:
    """Begin a transaction in which the user is locked and `password` is the current password."""
    # A 401 would sign the app out.
    wrong_password_error = ForbiddenError("currentPassword is wrong")
    with db_session.begin():
        email = load_user(db_session=db_session, user_id=user_id).email
    user = find_user_by_credentials(db_session=db_session, email=email, password=password)
    if user is None:
        raise wrong_password_error
    verified_hash = user.password_hash
    with db_session.begin():
        user = load_user(db_session=db_session, user_id=user_id, lock=True)
        # A reset can commit during the slow password check, which runs without the lock.
        if user.password_hash != verified_hash:
            raise wrong_password_error
        yield user


def replace_password(*, db_session: Session, user: User, password: str) -> None:
    """Set the locked user's password, and revoke the tokens and reset code of the old one."""
    user.password_hash = hash_password(password)
    user.token_version += 1
    db_session.execute(delete(ResetCode).filter_by(user_id=user.id))
    notify_subscribers(db_session=db_session, owner_id=user.id)


def change_password(
    *, db_session: Session, user_id: UUID, current_password: str, new_password: str
) -> User:
    with lock_verified_user(
        db_session=db_session, user_id=user_id, password=current_password
    ) as user:
        replace_password(db_session=db_session, user=user, password=new_password)
    return user


def delete_account(
    *, db_session: Session, media_directory: Path, user_id: UUID, current_password: str
) -> None:
    with lock_verified_user(db_session=db_session, user_id=user_id, password=current_password):
        storage.create_deletion_marker(media_directory=media_directory, owner_id=user_id)
        db_session.execute(delete(User).filter_by(id=user_id))
        notify_subscribers(db_session=db_session, owner_id=user_id)
    storage.delete_owner_directory(media_directory=media_directory, owner_id=user_id)
