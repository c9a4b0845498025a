from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.fields import ApiModel, Identifier, Timestamp
from app.records import schemas as records
from app.records.keys import Collection


class Changes(ApiModel):
    patients: list[records.Patient]
    cycles: list[records.Cycle]
    sessions: list[records.Session]
    rebalancing_records: list[records.RebalancingRecord]
    images: list[records.Image]
    list_items: list[records.ListItem]
    profiles: list[records.Profile]
    conflicts: list[records.Conflict]


class Deletion(ApiModel):
    collection: Collection
    id: UUID
    patient_id: UUID | None
    server_updated_at: Timestamp


class ChangeSet(ApiModel):
    changes: Changes
    deletions: list[Deletion]
    last_write_at: Timestamp | None


class SyncPage(ChangeSet):
    cursor: str | None
    has_more: bool
    total_row_count: int | None = Field(
        description="The rows and deletions of all pages. Null on a pull with `since`."
    )


class BatchPut(ApiModel):
    method: Literal["put"]
    collection: Collection
    id: UUID
    idempotency_key: Identifier
    # Validated write by write, so that one invalid body does not refuse the batch.
    body: dict[str, object] = Field(description="The body of the collection's PUT route.")


class BatchDelete(ApiModel):
    method: Literal["delete"]
    collection: Collection
    id: UUID
    idempotency_key: Identifier
    since: Timestamp | None = None


class BatchRequest(ApiModel):
    writes: list[Annotated[BatchPut | BatchDelete, Field(discriminator="method")]] = Field(
        min_length=1, max_length=200
    )


class WriteResult(ApiModel):
    status: int
    detail: str | None


class BatchResponse(ApiModel):
    results: list[WriteResult]
    change_set: ChangeSet


class StaleWriteDetail(ApiModel):
    message: str
    change_set: ChangeSet


class StaleWriteResponse(ApiModel):
    detail: StaleWriteDetail


class RestoreDetectedDetail(ApiModel):
    message: str
    restore_point_at: Timestamp | None


class RestoreDetectedResponse(ApiModel):
    detail: RestoreDetectedDetail
