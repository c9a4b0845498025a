from datetime import datetime

from sqlalchemy import func, select

from app.errors import ApiError
from app.sync.context import SyncContext
from app.sync.models import WriteLogEntry
from app.sync.schemas import RestoreDetectedDetail


class RestoreDetectedError(ApiError):
    status_code = 412

    def __init__(self, restore_point_at: datetime | None) -> None:
        super().__init__("X-Last-Write-At is not in the write log; the database was restored")
        self.restore_point_at = restore_point_at

    def get_detail(self) -> RestoreDetectedDetail:
        return RestoreDetectedDetail(message=str(self), restore_point_at=self.restore_point_at)


def check_for_restore(context: SyncContext) -> None:
    """Raise RestoreDetectedError if the device has seen a write that the database lacks."""
    if context.device_last_write_at is None:
        return
    newest_logged_at = context.db_session.scalar(
        select(func.max(WriteLogEntry.written_at)).where(
            WriteLogEntry.owner_id == context.owner_id,
            WriteLogEntry.written_at <= context.device_last_write_at,
        )
    )
    if newest_logged_at != context.device_last_write_at:
        raise RestoreDetectedError(restore_point_at=newest_logged_at)
