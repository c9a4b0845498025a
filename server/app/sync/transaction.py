from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from app.auth.models import User
from app.auth.service import load_user
from app.database import match_any
from app.images import storage
from app.live.notifications import notify_subscribers
from app.records.keys import Collection, RecordKey
from app.records.models import RecordRow
from app.records.registry import COLLECTIONS
from app.sync.context import SyncContext
from app.sync.models import Tombstone, WriteLogEntry
from app.sync.restore import check_for_restore
from app.timestamps import get_current_time


class WriteTransaction:
    """One account's records, while the account's lock is held.

    Nothing else can change them, so lookups are cached and changes are flushed together. A batch
    then costs a few statements, not a few for each write.
    """

    def __init__(self, context: SyncContext, owner: User) -> None:
        self.context = context
        self.owner = owner
        self.touched_ids: set[UUID] = set()
        self._rows: dict[RecordKey, RecordRow | None] = {}
        self._deleted_keys: set[RecordKey] = set()

    def preload_records(self, keys: Iterable[RecordKey]) -> None:
        unloaded_keys = {key for key in keys if key not in self._rows}
        self._rows.update(dict.fromkeys(unloaded_keys))
        for collection in {key.collection for key in unloaded_keys}:
            ids = [key.id for key in unloaded_keys if key.collection is collection]
            self._load_rows(collection, ids)
        if missing_ids := [key.id for key in unloaded_keys if self._rows[key] is None]:
            self._load_tombstones(missing_ids)

    def find_row(self, key: RecordKey) -> RecordRow | None:
        if key not in self._rows:
            self.preload_records([key])
        return self._rows[key]

    def is_deleted(self, key: RecordKey) -> bool:
        return self.find_row(key) is None and key in self._deleted_keys

    def get_deleted_image_ids(self) -> list[UUID]:
        return [key.id for key in self._deleted_keys if key.collection is Collection.IMAGES]

    def log_write(self, *, idempotency_key: str | None, patient_id: UUID | None) -> datetime:
        """Record an accepted write, and return its unique and increasing `server_updated_at`."""
        written_at = get_current_time()
        if self.owner.last_write_at is not None:
            written_at = max(written_at, self.owner.last_write_at + timedelta(milliseconds=1))
        self.owner.last_write_at = written_at
        self.context.db_session.add(
            WriteLogEntry(
                owner_id=self.owner.id,
                written_at=written_at,
                idempotency_key=idempotency_key,
                device_id=self.context.device_id,
                patient_id=patient_id,
            )
        )
        return written_at

    def insert_row(self, key: RecordKey, **column_values: object) -> None:
        row = COLLECTIONS[key.collection].model(owner_id=self.owner.id, id=key.id, **column_values)
        self.context.db_session.add(row)
        self._rows[key] = row
        self.touched_ids.add(key.id)

    def insert_tombstone(
        self, key: RecordKey, *, patient_id: UUID | None, server_updated_at: datetime
    ) -> None:
        self.context.db_session.add(
            Tombstone(
                owner_id=self.owner.id,
                id=key.id,
                collection=key.collection,
                patient_id=patient_id,
                server_updated_at=server_updated_at,
            )
        )
        self._rows[key] = None
        self._deleted_keys.add(key)
        self.touched_ids.add(key.id)

    def _load_rows(self, collection: Collection, ids: list[UUID]) -> None:
        model = COLLECTIONS[collection].model
        query = select(model).where(model.owner_id == self.owner.id, match_any(model.id, ids))
        for row in self.context.db_session.scalars(query):
            self._rows[RecordKey(collection, row.id)] = row

    def _load_tombstones(self, ids: list[UUID]) -> None:
        query = select(Tombstone.collection, Tombstone.id).where(
            Tombstone.owner_id == self.owner.id, match_any(Tombstone.id, ids)
        )
        for collection, record_id in self.context.db_session.execute(query):
            self._deleted_keys.add(RecordKey(Collection(collection), record_id))


@contextmanager
def begin_write_transaction(context: SyncContext) -> Iterator[WriteTransaction]:
    """Lock the account until the commit.

    Without the lock, a write could commit after a newer one and stay behind a device's cursor.
    """
    with context.db_session.begin():
        owner = load_user(db_session=context.db_session, user_id=context.owner_id, lock=True)
        check_for_restore(context)
        previous_write_at = owner.last_write_at
        transaction = WriteTransaction(context, owner)
        yield transaction
        if owner.last_write_at != previous_write_at:
            notify_subscribers(db_session=context.db_session, owner_id=owner.id)
    # Files go after the commit, so that a rollback never leaves a row without its file.
    storage.delete_image_files(
        media_directory=context.media_directory,
        owner_id=owner.id,
        image_ids=transaction.get_deleted_image_ids(),
    )
