from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.auth.models import User
from app.database import Base
from app.records.constraints import create_cursor_index


class Tombstone(Base):
    """Marks a deleted record permanently. It holds none of the record's content."""

    __tablename__ = "tombstones"
    __table_args__ = (create_cursor_index(),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    collection: Mapped[str] = mapped_column(primary_key=True)
    patient_id: Mapped[UUID | None]
    server_updated_at: Mapped[datetime]


class WriteLogEntry(Base):
    """One accepted write. Entries are permanent, because a missing one means a restore."""

    __tablename__ = "write_log"
    __table_args__ = (UniqueConstraint("idempotency_key", "owner_id"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    written_at: Mapped[datetime] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str | None]
    device_id: Mapped[str | None]
    patient_id: Mapped[UUID | None]
