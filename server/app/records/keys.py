from enum import StrEnum
from typing import NamedTuple
from uuid import UUID


class Collection(StrEnum):
    PATIENTS = "patients"
    CYCLES = "cycles"
    SESSIONS = "sessions"
    REBALANCING_RECORDS = "rebalancing-records"
    IMAGES = "images"
    LIST_ITEMS = "list-items"
    PROFILES = "profiles"
    CONFLICTS = "conflicts"


class RecordKey(NamedTuple):
    """Identifies a record within one account."""

    collection: Collection
    id: UUID


def get_patient_id(key: RecordKey, record: object) -> UUID | None:
    """Return the id of the patient that `record` is, or belongs to."""
    return key.id if key.collection is Collection.PATIENTS else getattr(record, "patient_id", None)
