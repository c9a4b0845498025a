"""Sliding-window limits by email address, kept in PostgreSQL so that all workers share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from app.auth.models import RateLimitAttempt
from app.errors import RateLimitError
from app.timestamps import get_current_time


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def hash_key(self, email: str) -> str:
        return hashlib.sha256(f"{self.name}:{email}".encode()).hexdigest()


PASSWORD_ATTEMPTS = RateLimit(name="password", max_attempts=10, window=timedelta(minutes=15))
RESET_EMAILS = RateLimit(name="reset", max_attempts=3, window=timedelta(hours=1))


def record_attempt(*, db_session: Session, limit: RateLimit, email: str) -> None:
    """Count one attempt or raise RateLimitError, whether or not `email` has an account."""
    key_hash = limit.hash_key(email)
    with db_session.begin():
        db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key_hash))))
        now = get_current_time()
        expiry_times = db_session.scalars(
            select(RateLimitAttempt.expires_at).where(
                RateLimitAttempt.key_hash == key_hash, RateLimitAttempt.expires_at > now
            )
        ).all()
        if len(expiry_times) >= limit.max_attempts:
            raise RateLimitError(math.ceil((min(expiry_times) - now).total_seconds()))
        db_session.add(RateLimitAttempt(key_hash=key_hash, expires_at=now + limit.window))


def clear_attempts(*, db_session: Session, limit: RateLimit, email: str) -> None:
    with db_session.begin():
        db_session.execute(delete(RateLimitAttempt).filter_by(key_hash=limit.hash_key(email)))


def delete_expired_attempts(*, db_session: Session) -> None:
    with db_session.begin():
        db_session.execute(
            delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= get_current_time())
        )
