import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.account.service import replace_password
from app.auth import rate_limits
from app.auth.models import User
from app.errors import BadRequestError
from app.fields import Language
from app.password_reset.mailer import send_email
from app.password_reset.models import ResetCode
from app.password_reset.schemas import CODE_LENGTH
from app.password_reset.templates import RESET_EMAIL_TEMPLATES
from app.settings import Settings
from app.timestamps import get_current_time

CODE_LIFETIME_MINUTES = 30
MAX_FAILED_ATTEMPTS = 5


def hash_code(*, settings: Settings, user: User, code: str) -> str:
    """Use a keyed hash, because all 8-digit codes can be tried against a plain one in seconds."""
    secret = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(secret, f"reset:{user.id}:{code}".encode(), "sha256").hexdigest()


def lock_user_by_email(*, db_session: Session, email: str) -> User | None:
    return db_session.scalar(select(User).filter_by(email=email).with_for_update())


def send_reset_code(
    *, db_session: Session, settings: Settings, email: str, language: Language
) -> None:
    """Email a code that replaces any earlier one. Do nothing if `email` has no account."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    with db_session.begin():
        user = lock_user_by_email(db_session=db_session, email=email)
        if user is None:
            return
        db_session.merge(
            ResetCode(
                user_id=user.id,
                code_hash=hash_code(settings=settings, user=user, code=code),
                failed_attempt_count=0,
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
    template = RESET_EMAIL_TEMPLATES[language]
    body = template.body.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    send_email(settings=settings, recipient=email, subject=template.subject, body=body)


def verify_code(*, db_session: Session, settings: Settings, user: User, code: str) -> bool:
    """Check `code` against the locked user's reset code, and count a wrong attempt."""
    reset_code = db_session.get(ResetCode, user.id)
    if reset_code is None or reset_code.expires_at <= get_current_time():
        return False
    code_hash = hash_code(settings=settings, user=user, code=code)
    if hmac.compare_digest(reset_code.code_hash, code_hash):
        return True
    reset_code.failed_attempt_count += 1
    if reset_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        db_session.delete(reset_code)
    return False


def reset_password(
    *, db_session: Session, settings: Settings, email: str, code: str, password: str
) -> None:
    is_reset = False
    with db_session.begin():
        user = lock_user_by_email(db_session=db_session, email=email)
        if user and verify_code(db_session=db_session, settings=settings, user=user, code=code):
            replace_password(db_session=db_session, user=user, password=password)
            is_reset = True
    # Raising inside the transaction would roll back the count of wrong attempts.
    if not is_reset:
        raise BadRequestError("code is wrong or expired")
    rate_limits.clear_attempts(
        db_session=db_session, limit=rate_limits.PASSWORD_ATTEMPTS, email=email
    )


def delete_expired_codes(*, db_session: Session) -> None:
    with db_session.begin():
        db_session.execute(delete(ResetCode).where(ResetCode.expires_at <= get_current_time()))
