from collections.abc import Generator, Iterable, Iterator
from contextlib import closing, contextmanager, suppress
from itertools import chain
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from sqlalchemy import Executable, select
from sqlalchemy.orm import Session

from app.auth.schemas import User
from app.auth.service import load_user
from app.export import queries
from app.export.csv_format import write_csv
from app.export.zip_stream import ZipEntry, stream_zip
from app.fields import Language
from app.images.storage import get_image_path
from app.records.json_queries import select_json_rows
from app.records.models import Image
from app.records.registry import COLLECTIONS

# yield_per reads through a server-side cursor, this many rows at a time.
STREAMING_OPTIONS = {"yield_per": 500}


@contextmanager
def open_archive(
    *, db_session: Session, media_directory: Path, owner_id: UUID, language: Language
) -> Iterator[Iterator[bytes]]:
    """Read one snapshot of the account's records, and provide the chunks of its ZIP archive.

    The records go to temporary files first, so that a slow download holds no database connection.
    """
    with (
        TemporaryFile() as records_file,
        TemporaryFile() as patients_file,
        TemporaryFile() as sessions_file,
    ):
        with db_session.begin():
            db_session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            write_records_json(db_session=db_session, owner_id=owner_id, file=records_file)
            patient_rows = read_csv_rows(db_session, queries.select_patients(owner_id))
            write_csv(file=patients_file, rows=patient_rows, language=language)
            session_rows = read_csv_rows(db_session, queries.select_session_results(owner_id))
            write_csv(file=sessions_file, rows=session_rows, language=language)
            image_ids = list(db_session.scalars(select(Image.id).filter_by(owner_id=owner_id)))

        record_entries = [
            ZipEntry("records.json", records_file),
            ZipEntry("patients.csv", patients_file),
            ZipEntry("session-results.csv", sessions_file),
        ]
        image_entries = open_image_entries(
            media_directory=media_directory, owner_id=owner_id, image_ids=image_ids
        )
        with closing(image_entries):
            yield stream_zip(chain(record_entries, image_entries))


def write_records_json(*, db_session: Session, owner_id: UUID, file: IO[bytes]) -> None:
    user = load_user(db_session=db_session, user_id=owner_id)
    user_json = User.model_validate(user, from_attributes=True).model_dump_json()
    file.write(f'{{"user":{user_json}'.encode())
    for change_set_key, model, schema, _ in COLLECTIONS.values():
        query = select_json_rows(model.__table__, schema, model.owner_id == owner_id)
        file.write(f',\n"{change_set_key}":['.encode())
        separator = "\n"
        for row_json in db_session.scalars(query, execution_options=STREAMING_OPTIONS):
            file.write(f"{separator}{row_json}".encode())
            separator = ",\n"
        file.write(b"]")
    file.write(b"}\n")


def read_csv_rows(db_session: Session, query: Executable) -> Iterator[Iterable[object]]:
    """Yield the headings, then the rows."""
    result = db_session.execute(query, execution_options=STREAMING_OPTIONS)
    yield result.keys()
    yield from result


def open_image_entries(
    *, media_directory: Path, owner_id: UUID, image_ids: list[UUID]
) -> Generator[ZipEntry, None, None]:
    for image_id in image_ids:
        path = get_image_path(media_directory=media_directory, owner_id=owner_id, image_id=image_id)
        # An image can be deleted while the archive is being downloaded.
        with suppress(FileNotFoundError), path.open("rb") as file:
            yield ZipEntry(f"images/{path.name}", file)
