"""One table per collection. Each column has the name of its field in the response schema."""

import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.auth.models import User
from app.database import Base
from app.records import values
from app.records.constraints import (
    create_choice_check,
    create_cursor_index,
    create_name_check,
    create_parent_reference,
    create_range_check,
)

# A composite value is stored in its wire form, with camelCase keys.
CompositeValue = dict[str, object]
COMPOSITE = JSONB(none_as_null=True)


class RecordRow(Base):
    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[dt.datetime]
    server_updated_at: Mapped[dt.datetime]


class Patient(RecordRow):
    __tablename__ = "patients"
    __table_args__ = (
        create_cursor_index(),
        create_name_check("first_name"),
        create_name_check("last_name"),
        create_choice_check("sex", values.Sex),
    )

    first_name: Mapped[str]
    last_name: Mapped[str]
    birth_date: Mapped[dt.date | None]
    sex: Mapped[str | None]
    phone: Mapped[str]
    email: Mapped[str]
    occupation: Mapped[str]
    notes: Mapped[str]
    # No foreign key: a patient syncs before its photo is uploaded.
    photo_key: Mapped[str | None]
    history: Mapped[CompositeValue] = mapped_column(COMPOSITE)
    precautions: Mapped[str] = mapped_column(server_default="")
    archived: Mapped[bool] = mapped_column(server_default="false")
    records_consent: Mapped[CompositeValue | None] = mapped_column(COMPOSITE)
    photo_consent: Mapped[CompositeValue | None] = mapped_column(COMPOSITE)


class Cycle(RecordRow):
    __tablename__ = "cycles"
    __table_args__ = (
        create_cursor_index(),
        *create_parent_reference("patient_id", "patients"),
        create_choice_check("status", values.CycleStatus),
    )

    patient_id: Mapped[UUID]
    start_date: Mapped[dt.date]
    body_area_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    history_text: Mapped[str]
    status: Mapped[str]


class TherapySession(RecordRow):
    __tablename__ = "sessions"
    __table_args__ = (
        create_cursor_index(),
        *create_parent_reference("cycle_id", "cycles"),
    )

    patient_id: Mapped[UUID]
    cycle_id: Mapped[UUID]
    date: Mapped[dt.date]
    gpr_overview: Mapped[str]
    scoliosis_enabled: Mapped[bool]
    scoliosis: Mapped[CompositeValue | None] = mapped_column(COMPOSITE)
    retraction_cells: Mapped[list[str]] = mapped_column(ARRAY(Text))
    notes: Mapped[str]
    photo_family_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    interview_family_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    treatment_posture_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    home_exercises: Mapped[str] = mapped_column(server_default="")


class RebalancingRecord(RecordRow):
    __tablename__ = "rebalancing_records"
    __table_args__ = (
        create_cursor_index(),
        *create_parent_reference("session_id", "sessions"),
        create_choice_check("phase", values.Phase),
        create_range_check("nrs", 0, 10),
        create_range_check("angle_deg", 0, 180),
    )

    patient_id: Mapped[UUID]
    session_id: Mapped[UUID]
    phase: Mapped[str]
    incorrect_posture_ids: Mapped[list[CompositeValue] | None] = mapped_column(COMPOSITE)
    nrs: Mapped[int | None]
    angle_deg: Mapped[float | None] = mapped_column(Numeric(4, 1, asdecimal=False))
    angle_joint: Mapped[str]


class Image(RecordRow):
    __tablename__ = "images"
    __table_args__ = (
        create_cursor_index(),
        *create_parent_reference("patient_id", "patients"),
        *create_parent_reference("session_id", "sessions"),
        create_range_check("width", 1, values.MAX_IMAGE_SIDE_PIXELS),
        create_range_check("height", 1, values.MAX_IMAGE_SIDE_PIXELS),
        create_choice_check("view", values.ImageView),
        create_choice_check("phase", values.Phase),
    )

    patient_id: Mapped[UUID]
    session_id: Mapped[UUID | None]
    storage_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    taken_at: Mapped[dt.datetime]
    view: Mapped[str | None]
    phase: Mapped[str | None]
    angle_points: Mapped[list[CompositeValue] | None] = mapped_column(COMPOSITE)
    plumb_line_x: Mapped[float | None]

    def is_unedited(self) -> bool:
        annotations = [self.view, self.phase, self.angle_points, self.plumb_line_x]
        return self.updated_at <= self.taken_at and all(value is None for value in annotations)


class ListItem(RecordRow):
    __tablename__ = "list_items"
    __table_args__ = (
        create_cursor_index(),
        create_choice_check("kind", values.ListItemKind),
        create_name_check("name"),
    )

    kind: Mapped[str]
    name: Mapped[str]
    order: Mapped[int]
    archived: Mapped[bool]
    deleted: Mapped[bool]


class Profile(RecordRow):
    __tablename__ = "profiles"
    __table_args__ = (create_cursor_index(), CheckConstraint("id = owner_id", name="id"))

    name: Mapped[str]
    practice_name: Mapped[str]
    registration_number: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    address: Mapped[str]


class Conflict(RecordRow):
    __tablename__ = "conflicts"
    __table_args__ = (create_cursor_index(), *create_parent_reference("patient_id", "patients"))

    collection: Mapped[str]
    record_id: Mapped[UUID]
    patient_id: Mapped[UUID | None]
    discarded_values: Mapped[CompositeValue] = mapped_column(COMPOSITE)
