"""Identifies an uploaded receipt by its content and converts it for storage."""

import io
import math
import re
import struct
from contextlib import suppress
from dataclasses import dataclass
from pathlib import PureWindowsPath

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from tercet.core.errors import InvalidInputError, PayloadTooLargeError

MAX_PIXEL_COUNT = 100_000_000
# A limit on area, not on the longer side, keeps a long till receipt legible.
STORED_PIXEL_COUNT = 6_000_000
MAX_STORED_SIDE = 16_000
JPEG_QUALITY = 85
MAX_FILE_STEM_LENGTH = 100
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
PDF_SIGNATURE = re.compile(rb"(\xef\xbb\xbf)?\s{0,1024}%PDF-")

register_heif_opener(thumbnails=False)
# Pillow's own limit is lower than MAX_PIXEL_COUNT, which convert_image enforces.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ReceiptFile:
    file_name: str
    media_type: str
    content: bytes


def get_file_stem(file_name: str) -> str:
    """Reduce a client's file name to printable text without directory or extension."""
    stem = "".join(filter(str.isprintable, PureWindowsPath(file_name).stem))
    return stem.strip(" .")[:MAX_FILE_STEM_LENGTH] or "receipt"


def calculate_stored_size(width: int, height: int) -> tuple[int, int]:
    scale = min(
        1.0,
        math.sqrt(STORED_PIXEL_COUNT / (width * height)),
        MAX_STORED_SIDE / max(width, height),
    )
    return math.ceil(width * scale), math.ceil(height * scale)


def apply_orientation(image: Image.Image) -> None:
    """Rotate `image` in place by its EXIF orientation, if that is readable."""
    with suppress(SyntaxError, IndexError, struct.error):
        exif = image.getexif()
        # exif_transpose re-encodes the other tags, and raises if one is mistyped.
        for tag in exif.keys() - {ExifTags.Base.Orientation}:
            del exif[tag]
        ImageOps.exif_transpose(image, in_place=True)


def convert_image(content: bytes) -> bytes:
    """Re-encode an image as an upright JPEG without metadata."""
    image: Image.Image = Image.open(io.BytesIO(content), formats=IMAGE_FORMATS)
    pixel_count = image.width * image.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise PayloadTooLargeError(
            "image_too_large",
            f"file must have at most {MAX_PIXEL_COUNT} pixels, got {pixel_count}",
            field="file",
        )
    stored_size = calculate_stored_size(*image.size)
    image.draft(None, stored_size)
    if image.mode == "I;16":
        # Pillow clips 16-bit samples to 8 bits unless they are scaled first.
        image = image.point(lambda sample: sample / 256).convert("L")
    image = image.resize(stored_size, reducing_gap=2)
    apply_orientation(image)
    image = image.convert("RGBA")
    # A new image has no metadata, and gives transparent areas a white background.
    output_image = Image.new("RGB", image.size, "white")
    output_image.paste(image, mask=image)
    output = io.BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def convert_receipt(file_name: str, content: bytes) -> ReceiptFile:
    stem = get_file_stem(file_name)
    if PDF_SIGNATURE.match(content):
        return ReceiptFile(f"{stem}.pdf", "application/pdf", content)
    try:
        return ReceiptFile(f"{stem}.jpg", "image/jpeg", convert_image(content))
    except UnidentifiedImageError as error:
        raise InvalidInputError(
            "unsupported_file_type",
            "file must be a JPEG, PNG, WebP, HEIC or PDF",
            field="file",
        ) from error
    # The decoders report corrupt data with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidInputError(
            "damaged_file", "file is a truncated or corrupt image", field="file"
        ) from error
