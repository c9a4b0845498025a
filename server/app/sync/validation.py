"""The checks that refuse a write. They run before the write changes anything."""

from uuid import UUID

from app.errors import GoneError, InvalidInputError
from app.records.keys import Collection, RecordKey, get_patient_id
from app.sync.merge import FieldValues
from app.sync.transaction import WriteTransaction
from app.sync.writes import PutWrite

PARENT_FIELD_NAMES = {
    Collection.PATIENTS: "patientId",
    Collection.CYCLES: "cycleId",
    Collection.SESSIONS: "sessionId",
}


def check_not_deleted(transaction: WriteTransaction, key: RecordKey) -> None:
    if transaction.is_deleted(key):
        raise GoneError(f"{key.collection}/{key.id} was deleted")


def check_record_id(write: PutWrite, owner_id: UUID) -> None:
    if write.body.id not in (None, write.key.id):
        raise InvalidInputError.for_field("id", "Must equal the id in the path")
    if write.key.collection is Collection.PROFILES and write.key.id != owner_id:
        raise InvalidInputError.for_field("id", "Must equal the user's id")


def check_parent(
    transaction: WriteTransaction, *, parent_key: RecordKey, patient_id: UUID | None
) -> None:
    parent = transaction.find_row(parent_key)
    if parent is None:
        check_not_deleted(transaction, parent_key)
        if patient_id is not None:
            check_not_deleted(transaction, RecordKey(Collection.PATIENTS, patient_id))
        raise InvalidInputError.for_field(
            PARENT_FIELD_NAMES.get(parent_key.collection, "recordId"),
            f"{parent_key.collection}/{parent_key.id} does not exist",
        )
    if get_patient_id(parent_key, parent) != patient_id:
        raise InvalidInputError.for_field("patientId", "Must equal the parent's patientId")


def check_parent_unchanged(*, stored_values: FieldValues, incoming_values: FieldValues) -> None:
    for field_name in PARENT_FIELD_NAMES.values():
        if stored_values.get(field_name) != incoming_values.get(field_name):
            raise InvalidInputError.for_field(field_name, "Must equal the stored value")


def check_base_values(*, base_values: FieldValues, incoming_values: FieldValues) -> None:
    """Refuse an unknown path, because ignoring it would lose the edit that it stands for."""
    if not base_values.keys() <= incoming_values.keys():
        raise InvalidInputError.for_field(
            "baseValues", f"Each key must be one of: {', '.join(incoming_values)}"
        )
