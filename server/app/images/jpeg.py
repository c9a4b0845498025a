from pathlib import Path

from PIL import Image

from app.errors import InvalidInputError
from app.records.values import MAX_IMAGE_SIDE_PIXELS

START_OF_SCAN_MARKER = b"\xff\xda"
# A progressive JPEG has about 10 scans. A scan of a few bytes costs a pass over the whole image.
MAX_SCAN_COUNT = 100


def verify_jpeg(path: Path) -> tuple[int, int]:
    """Return the width and height of a complete JPEG, or raise InvalidInputError."""
    invalid_file_error = InvalidInputError.for_field(
        "file", f"Must be a complete JPEG of at most {MAX_IMAGE_SIDE_PIXELS} pixels a side"
    )
    if path.read_bytes().count(START_OF_SCAN_MARKER) > MAX_SCAN_COUNT:
        raise InvalidInputError.for_field("file", f"Must have at most {MAX_SCAN_COUNT} JPEG scans")
    try:
        with Image.open(path, formats=["JPEG"]) as image:
            size = image.size
            if max(size) > MAX_IMAGE_SIDE_PIXELS:
                raise invalid_file_error
            # Only decoding detects a truncated file. The smallest scale is enough for that.
            image.draft(None, (1, 1))
            image.load()
    except (OSError, Image.DecompressionBombError) as error:
        raise invalid_file_error from error
    return size
