"""Describes how one paragraph of the prescribed wording is printed."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from tercet.core.schemas import ResponseModel
from tercet.forms.fields import FormFields, SignerDetails


class ClauseStyle(StrEnum):
    REFERENCE = "reference"
    HEADING = "heading"
    STATEMENT = "statement"
    INSTRUCTION = "instruction"
    SIGNATURE = "signature"
    NOTE = "note"
    IMPRINT = "imprint"


class PrintedAnswer(ResponseModel):
    text: str
    heading: str | None = None


@dataclass(frozen=True)
class PrintContext:
    fields: FormFields
    # One value for each signer, in the order of the signature lines.
    section_12_approvals: Sequence[bool]


Predicate = Callable[[PrintContext], bool]


@dataclass(frozen=True)
class Alternatives:
    """Two phrases on either side of a slash, of which one is struck out.

    Word counts locate the phrases, so that their text stays out of the source.
    """

    first_word_count: int
    second_word_count: int
    is_first_chosen: Predicate
    is_second_chosen: Predicate

    def split_paragraph(self, paragraph: str) -> tuple[str, ...]:
        """Return the prefix, both phrases and the suffix, or raise ValueError."""
        word = r"[^\s/*]+"
        first = " ".join([word] * self.first_word_count)
        second = " ".join([word] * self.second_word_count)
        match = re.fullmatch(rf"(.* )({first})/({second})((?:\*| <).*)", paragraph)
        if match is None:
            raise ValueError(
                f"must offer alternatives of {self.first_word_count} and "
                f"{self.second_word_count} words"
            )
        return match.groups()


@dataclass(frozen=True)
class Clause:
    name: str
    # Text that the loaded paragraph must contain.
    keyword: str
    style: ClauseStyle = ClauseStyle.STATEMENT
    # Word generates list labels, so they are absent from the paragraph text.
    label: str | None = None
    indent_level: int = 0
    get_answers: Callable[[FormFields], list[PrintedAnswer]] | None = None
    # The clause is struck out, and its answer omitted, when this returns False.
    is_applicable: Predicate | None = None
    alternatives: Alternatives | None = None


def format_long_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


def print_lines(*lines: str) -> list[PrintedAnswer]:
    return [PrintedAnswer(text="\n".join(filter(None, lines)))]


def print_date(day: date | None) -> list[PrintedAnswer]:
    return print_lines(format_long_date(day) if day else "")


def print_patient(fields: FormFields) -> list[PrintedAnswer]:
    return print_lines(fields.patient_name, fields.patient_address)


def print_signer(signer: SignerDetails) -> list[PrintedAnswer]:
    return print_lines(signer.name, signer.address, signer.email)


def create_instruction(name: str, keyword: str) -> Clause:
    return Clause(name, keyword, ClauseStyle.INSTRUCTION)


def create_heading_clauses(reference: str, heading: str) -> list[Clause]:
    return [
        Clause("reference", reference, ClauseStyle.REFERENCE),
        Clause("heading", heading, ClauseStyle.HEADING),
    ]


CONTINUATION_CLAUSE = create_instruction("continuation", "sheet")
SIGNATURE_CLAUSE = Clause("signature", "Signed", ClauseStyle.SIGNATURE)
IMPRINT_CLAUSES = [
    Clause("copyright", "Crown", ClauseStyle.IMPRINT),
    Clause("publisher", "Health", ClauseStyle.IMPRINT),
    Clause("website", "gov.uk", ClauseStyle.IMPRINT),
    Clause("licence", "licensed", ClauseStyle.IMPRINT),
    Clause("third_party_rights", "permission", ClauseStyle.IMPRINT),
]
