from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from sqlalchemy.orm import Session

from app.auth.dependencies import OwnerId
from app.database import DbSession
from app.fields import Identifier, Timestamp
from app.http.responses import INVALID_INPUT, UNAUTHORIZED, declare_error
from app.settings import AppSettings
from app.sync.schemas import RestoreDetectedResponse

SYNC_ERRORS = (
    UNAUTHORIZED
    | declare_error(412, "The database was restored from a backup", RestoreDetectedResponse)
    | INVALID_INPUT
)


@dataclass(frozen=True)
class SyncContext:
    """The account and device behind a request that reads or writes records."""

    db_session: Session
    media_directory: Path
    owner_id: UUID
    device_id: str | None
    device_last_write_at: datetime | None


async def get_sync_context(
    db_session: DbSession,
    settings: AppSettings,
    owner_id: OwnerId,
    device_id: Annotated[Identifier | None, Header(alias="X-Device-Id")] = None,
    last_write_at: Annotated[Timestamp | None, Header(alias="X-Last-Write-At")] = None,
) -> SyncContext:
    return SyncContext(
        db_session=db_session,
        media_directory=settings.media_directory,
        owner_id=owner_id,
        device_id=device_id,
        device_last_write_at=last_write_at,
    )


CurrentSyncContext = Annotated[SyncContext, Depends(get_sync_context)]
