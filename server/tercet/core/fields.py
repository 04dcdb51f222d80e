"""Request field types that normalise input as people type it."""

import re
import unicodedata
from datetime import UTC, date
from typing import Annotated, TypeVar

import phonenumbers
from pydantic import AfterValidator, AwareDatetime, EmailStr, Field
from pydantic_core import PydanticCustomError

MIN_YEAR = 2000
MAX_YEAR = 2099
MAX_INTEGER = 2**31 - 1

# Zero-width and directional marks, which pasted text often carries.
INVISIBLE_CHARACTERS = re.compile(
    "[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)
CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f]")
POSTCODE_PATTERN = re.compile(r"([A-Z]{1,2}[0-9][A-Z0-9]?)([0-9][A-Z]{2})")


def normalise_text(value: str) -> str:
    if CONTROL_CHARACTERS.search(value):
        raise PydanticCustomError(
            "control_character", "must not contain control characters"
        )
    composed = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", value))
    return "\n".join(composed.splitlines()).strip()


def normalise_line(value: str) -> str:
    return " ".join(normalise_text(value).split())


def require_text(value: str) -> str:
    if not value:
        raise PydanticCustomError("missing", "must not be blank")
    return value


def normalise_postcode(value: str) -> str:
    match = POSTCODE_PATTERN.fullmatch(normalise_line(value).replace(" ", "").upper())
    if match is None:
        raise PydanticCustomError("invalid_postcode", "must be a full UK postcode")
    return " ".join(match.groups())


def normalise_phone(value: str) -> str:
    """Return the number in E.164 format. The default region is GB."""
    error = PydanticCustomError("invalid_phone", "must be a full telephone number")
    try:
        number = phonenumbers.parse(normalise_line(value), "GB")
    except phonenumbers.NumberParseException:
        raise error from None
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise error
    if number.extension:
        raise PydanticCustomError("phone_extension", "must not have an extension")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


DateT = TypeVar("DateT", bound=date)


def require_supported_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range",
            "year must be between {minimum} and {maximum}, got {year}",
            {"minimum": MIN_YEAR, "maximum": MAX_YEAR, "year": value.year},
        )
    return value


Line = Annotated[str, Field(max_length=200), AfterValidator(normalise_line)]
RequiredLine = Annotated[Line, AfterValidator(require_text)]
Paragraph = Annotated[str, Field(max_length=2000), AfterValidator(normalise_text)]
RequiredParagraph = Annotated[Paragraph, AfterValidator(require_text)]
PostcodeText = Annotated[str, Field(max_length=20), AfterValidator(normalise_postcode)]
Phone = Annotated[str, Field(max_length=40), AfterValidator(normalise_phone)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
CalendarDate = Annotated[date, AfterValidator(require_supported_year)]
Instant = Annotated[
    AwareDatetime,
    AfterValidator(require_supported_year),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Version = Annotated[int, Field(ge=1, le=MAX_INTEGER)]
