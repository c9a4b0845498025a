import io
from collections.abc import Iterable, Iterator
from typing import IO, NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from app.timestamps import get_current_time

CHUNK_BYTES = 256 * 1024


class ZipEntry(NamedTuple):
    name: str
    file: IO[bytes]


class DrainableBuffer(io.BytesIO):
    """An output that cannot seek, which makes ZipFile write each byte once and in order."""

    def tell(self) -> int:
        raise io.UnsupportedOperation

    def drain_bytes(self) -> bytes:
        content = self.getvalue()
        self.seek(0)
        self.truncate(0)
        return content


def stream_zip(entries: Iterable[ZipEntry]) -> Iterator[bytes]:
    """Yield a ZIP archive while holding one chunk of one file in memory."""
    buffer = DrainableBuffer()
    with ZipFile(buffer, "w") as archive:
        for name, file in entries:
            info = ZipInfo(name, date_time=get_current_time().timetuple()[:6])
            info.compress_type = ZIP_DEFLATED
            # ZipFile needs the size in advance to choose the ZIP64 format for a large entry.
            info.file_size = file.seek(0, io.SEEK_END)
            file.seek(0)
            with archive.open(info, "w") as archive_file:
                while chunk := file.read(CHUNK_BYTES):
                    archive_file.write(chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()
