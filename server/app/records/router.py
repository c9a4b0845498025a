"""PUT and DELETE for each collection. The routes differ only in their OpenAPI schemas."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Path, Response

from app.fields import Identifier, Timestamp
from app.http.responses import INVALID_BODY, RawJsonResponse, declare_error
from app.records import schemas
from app.records.keys import Collection, RecordKey
from app.sync import push, writes
from app.sync.context import SYNC_ERRORS, CurrentSyncContext
from app.sync.schemas import ChangeSet, StaleWriteResponse

PUT_ERRORS = (
    declare_error(409, "The stored row has a newer updatedAt", StaleWriteResponse)
    | declare_error(410, "The row or its parent was deleted")
    | INVALID_BODY
)
DELETE_ERRORS = declare_error(409, "The patient's records changed after `since`")

router = APIRouter(tags=["records"], responses=SYNC_ERRORS)


@dataclass
class RecordWriter:
    """Writes the record that the request's path names."""

    context: CurrentSyncContext
    record_id: Annotated[UUID, Path(alias="id")]
    idempotency_key: Annotated[Identifier | None, Header(alias="Idempotency-Key")] = None

    def put_record(self, collection: Collection, body: schemas.RecordWrite) -> Response:
        key = RecordKey(collection, self.record_id)
        write = writes.PutWrite(key=key, idempotency_key=self.idempotency_key, body=body)
        return RawJsonResponse(push.push_write(context=self.context, write=write))

    def delete_record(self, collection: Collection, since: datetime | None = None) -> Response:
        key = RecordKey(collection, self.record_id)
        write = writes.DeleteWrite(key=key, idempotency_key=self.idempotency_key, since=since)
        return RawJsonResponse(push.push_write(context=self.context, write=write))


Writer = Annotated[RecordWriter, Depends()]


@router.put("/patients/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_patient(body: schemas.PatientWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.PATIENTS, body)


@router.delete("/patients/{id}", response_model=ChangeSet, responses=DELETE_ERRORS)
def delete_patient(writer: Writer, since: Timestamp | None = None) -> Response:
    return writer.delete_record(Collection.PATIENTS, since)


@router.put("/cycles/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_cycle(body: schemas.CycleWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.CYCLES, body)


@router.delete("/cycles/{id}", response_model=ChangeSet, responses=DELETE_ERRORS)
def delete_cycle(writer: Writer, since: Timestamp | None = None) -> Response:
    return writer.delete_record(Collection.CYCLES, since)


@router.put("/sessions/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_session(body: schemas.SessionWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.SESSIONS, body)


@router.delete("/sessions/{id}", response_model=ChangeSet, responses=DELETE_ERRORS)
def delete_session(writer: Writer, since: Timestamp | None = None) -> Response:
    return writer.delete_record(Collection.SESSIONS, since)


@router.put("/rebalancing-records/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_rebalancing_record(body: schemas.RebalancingRecordWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.REBALANCING_RECORDS, body)


@router.put("/images/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_image(body: schemas.ImageWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.IMAGES, body)


@router.delete("/images/{id}", response_model=ChangeSet, responses=DELETE_ERRORS)
def delete_image(writer: Writer, since: Timestamp | None = None) -> Response:
    return writer.delete_record(Collection.IMAGES, since)


@router.put("/list-items/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_list_item(body: schemas.ListItemWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.LIST_ITEMS, body)


@router.put("/profiles/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_profile(body: schemas.ProfileWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.PROFILES, body)


@router.put("/conflicts/{id}", response_model=ChangeSet, responses=PUT_ERRORS)
def put_conflict(body: schemas.ConflictWrite, writer: Writer) -> Response:
    return writer.put_record(Collection.CONFLICTS, body)


@router.delete("/conflicts/{id}", response_model=ChangeSet)
def delete_conflict(writer: Writer) -> Response:
    return writer.delete_record(Collection.CONFLICTS)
