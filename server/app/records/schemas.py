"""Each record's fields are declared once, and shared by its request and response schemas."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, field_validator

from app.fields import ApiModel, CalendarDate, Identifier, Storable, StorableJsonObject, Timestamp
from app.records import values
from app.records.keys import Collection, RecordKey


class RecordWrite(ApiModel):
    id: UUID | None = Field(default=None, description="If present, equals the id in the path.")
    updated_at: Timestamp
    # Base values are only compared. The edit that corrects a refused value has it as its base.
    base_values: dict[str, object] | None = Field(
        default=None,
        description="The value of each changed field before the edit. Selects a merge by field.",
    )
    cached_server_updated_at: Timestamp | None = Field(
        default=None,
        description="Replaces baseValues on a row that is sent again after a server restore.",
    )

    def get_parent_key(self) -> RecordKey | None:
        return None


class Record(ApiModel):
    model_config = values.RESPONSE_CONFIG

    id: UUID
    owner_id: UUID
    updated_at: Timestamp
    server_updated_at: Timestamp


class PatientFields(ApiModel):
    first_name: values.Name
    last_name: values.Name
    birth_date: CalendarDate | None = None
    sex: values.Sex | None = None
    phone: values.Phone = ""
    email: values.ContactEmail = ""
    occupation: values.Label = ""
    notes: values.FreeText = ""
    photo_key: Identifier | None = None
    history: values.MedicalHistory
    precautions: Annotated[str, Field(max_length=200), Storable] = ""
    archived: StrictBool = False
    records_consent: values.Consent | None = None
    photo_consent: values.Consent | None = None


class PatientWrite(PatientFields, RecordWrite): ...


class Patient(PatientFields, Record): ...


class CycleFields(ApiModel):
    patient_id: UUID
    start_date: CalendarDate
    body_area_ids: Annotated[list[UUID], Field(max_length=200, fail_fast=True)]
    history_text: values.FreeText
    status: values.CycleStatus


class CycleWrite(CycleFields, RecordWrite):
    def get_parent_key(self) -> RecordKey:
        return RecordKey(Collection.PATIENTS, self.patient_id)


class Cycle(CycleFields, Record): ...


class SessionFields(ApiModel):
    patient_id: UUID
    cycle_id: UUID
    date: CalendarDate
    gpr_overview: values.FreeText
    scoliosis_enabled: StrictBool
    retraction_cells: values.IdentifierList
    notes: values.FreeText
    photo_family_ids: values.IdentifierList = Field(default=[])
    interview_family_ids: values.IdentifierList = Field(default=[])
    treatment_posture_ids: values.IdentifierList = Field(default=[])
    home_exercises: values.FreeText = ""


class SessionWrite(SessionFields, RecordWrite):
    scoliosis: values.ScoliosisWrite | None = None

    def get_parent_key(self) -> RecordKey:
        return RecordKey(Collection.CYCLES, self.cycle_id)


class Session(SessionFields, Record):
    scoliosis: values.Scoliosis | None


class RebalancingRecordFields(ApiModel):
    patient_id: UUID
    session_id: UUID
    phase: values.Phase
    incorrect_posture_ids: (
        Annotated[list[values.IncorrectPosture], Field(max_length=2000, fail_fast=True)] | None
    )
    nrs: values.PainScore | None
    angle_deg: values.JointAngle | None
    angle_joint: values.Label


class RebalancingRecordWrite(RebalancingRecordFields, RecordWrite):
    def get_parent_key(self) -> RecordKey:
        return RecordKey(Collection.SESSIONS, self.session_id)


class RebalancingRecord(RebalancingRecordFields, Record): ...


class ImageFields(ApiModel):
    view: values.ImageView | None = None
    phase: values.Phase | None = None
    angle_points: Annotated[list[values.ImagePoint], Field(min_length=3, max_length=3)] | None = (
        Field(default=None, description="In image pixels. The second point is the vertex.")
    )
    plumb_line_x: values.PixelCoordinate | None = None


class ImageWrite(ImageFields, RecordWrite): ...


class Image(ImageFields, Record):
    patient_id: UUID
    session_id: UUID | None
    storage_key: Identifier
    width: values.PixelLength
    height: values.PixelLength
    taken_at: Timestamp


class ListItemFields(ApiModel):
    kind: values.ListItemKind
    name: values.Name
    order: Annotated[int, Field(strict=True, ge=0, le=2**31 - 1)]
    archived: StrictBool
    deleted: StrictBool = False


class ListItemWrite(ListItemFields, RecordWrite): ...


class ListItem(ListItemFields, Record): ...


class ProfileFields(ApiModel):
    name: values.Label = ""
    practice_name: Annotated[str, Field(max_length=120), Storable] = ""
    registration_number: values.Label = ""
    phone: values.Phone = ""
    email: values.ContactEmail = ""
    address: Annotated[str, Field(max_length=300), Storable] = ""


class ProfileWrite(ProfileFields, RecordWrite): ...


class Profile(ProfileFields, Record): ...


class ConflictFields(ApiModel):
    collection: Collection
    record_id: UUID
    patient_id: UUID | None
    discarded_values: StorableJsonObject


class ConflictWrite(ConflictFields, RecordWrite):
    @field_validator("collection")
    @classmethod
    def validate_collection(cls, collection: Collection) -> Collection:
        if collection is Collection.CONFLICTS:
            raise ValueError("a conflict cannot refer to another conflict")
        return collection

    def get_parent_key(self) -> RecordKey:
        return RecordKey(self.collection, self.record_id)


class Conflict(ConflictFields, Record): ...
