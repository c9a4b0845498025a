from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import WithJsonSchema

from app.fields import ApiModel, Timestamp
from app.records.keys import Collection, RecordKey

MAX_IMAGE_BYTES = 10 * 1024 * 1024


class ImageUpload(ApiModel):
    file: Annotated[UploadFile, WithJsonSchema({"type": "string", "format": "binary"})]
    id: UUID
    patient_id: UUID
    session_id: UUID | None = None
    taken_at: Timestamp

    def get_parent_key(self) -> RecordKey:
        if self.session_id is None:
            return RecordKey(Collection.PATIENTS, self.patient_id)
        return RecordKey(Collection.SESSIONS, self.session_id)


class ImageUploadResponse(ApiModel):
    id: UUID
    storage_key: str
