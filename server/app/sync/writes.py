from dataclasses import dataclass
from datetime import datetime

from app.errors import InvalidInputError
from app.records.keys import RecordKey
from app.records.schemas import RecordWrite


@dataclass(frozen=True)
class PutWrite:
    key: RecordKey
    idempotency_key: str | None
    body: RecordWrite


@dataclass(frozen=True)
class DeleteWrite:
    key: RecordKey
    idempotency_key: str | None
    since: datetime | None


@dataclass(frozen=True)
class InvalidWrite:
    """A batch entry whose body failed validation."""

    key: RecordKey
    idempotency_key: str
    error: InvalidInputError


Write = PutWrite | DeleteWrite | InvalidWrite
