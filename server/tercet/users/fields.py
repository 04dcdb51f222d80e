"""Request field types of a user's details."""

import re
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from tercet.core.fields import Line, require_text

TITLE_PATTERN = re.compile(r"^(dr\.\s*|dr\s+|doctor\s+)", re.IGNORECASE)
GMC_NUMBER_PATTERN = re.compile(r"[0-9]{7}")

ItemT = TypeVar("ItemT")


def remove_title(name: str) -> str:
    return TITLE_PATTERN.sub("", name)


def normalise_gmc_number(value: str) -> str:
    digits = value.replace(" ", "")
    if not GMC_NUMBER_PATTERN.fullmatch(digits):
        raise PydanticCustomError("invalid_gmc_number", "must be 7 digits")
    return digits


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


PersonName = Annotated[Line, AfterValidator(remove_title), AfterValidator(require_text)]
GmcNumber = Annotated[Line, AfterValidator(normalise_gmc_number)]
UniqueList = Annotated[
    list[ItemT], Field(max_length=50), AfterValidator(remove_duplicates)
]
