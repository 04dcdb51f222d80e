"""Describes the steps that the app renders and `required_field` checks."""

from enum import StrEnum
from typing import Any

from pydantic import Field

from tercet.core.schemas import ResponseModel
from tercet.forms import fields


class QuestionKind(StrEnum):
    LINE = "line"
    EMAIL = "email"
    GMC_NUMBER = "gmcNumber"
    ADDRESS = "address"
    PARAGRAPH = "paragraph"
    DATE = "date"
    BOOLEAN = "boolean"
    CHOICE = "choice"
    MULTIPLE_CHOICE = "multipleChoice"
    HOSPITAL = "hospital"
    HOSPITAL_LIST = "hospitalList"
    RECOMMENDATION_LIST = "recommendationList"
    # Lists of objects. `item_questions` describes one object.
    PRACTITIONER_LIST = "practitionerList"
    PAPER_LIST = "paperList"


MAX_LENGTHS = {
    QuestionKind.LINE: fields.MAX_LINE_LENGTH,
    QuestionKind.EMAIL: fields.MAX_LINE_LENGTH,
    QuestionKind.GMC_NUMBER: fields.MAX_LINE_LENGTH,
    QuestionKind.HOSPITAL: fields.MAX_LINE_LENGTH,
    QuestionKind.ADDRESS: fields.MAX_ADDRESS_LENGTH,
    QuestionKind.PARAGRAPH: fields.MAX_REASON_LENGTH,
    QuestionKind.HOSPITAL_LIST: fields.MAX_HOSPITAL_COUNT,
    QuestionKind.RECOMMENDATION_LIST: fields.RECOMMENDING_DOCTOR_COUNT,
    QuestionKind.PAPER_LIST: fields.RECOMMENDING_DOCTOR_COUNT,
}


class QuestionOption(ResponseModel):
    value: str
    label: str


class QuestionCondition(ResponseModel):
    """Holds when the answer at `path` is, or contains, one of `values`."""

    path: str
    values: list[str | bool]


class Question(ResponseModel):
    # A dotted path into the form's fields, or into one item of a list.
    path: str
    kind: QuestionKind
    label: str
    hint: str | None = None
    is_required: bool = True
    # Counts characters of a text, or items of a list.
    max_length: int | None = None
    options: list[QuestionOption] = Field(default_factory=list)
    # The question applies when all of these hold.
    conditions: list[QuestionCondition] = Field(default_factory=list)
    item_questions: list["Question"] = Field(default_factory=list)
    # The field that receives the address of a suggested hospital.
    address_path: str | None = None


class FormStep(ResponseModel):
    title: str
    questions: list[Question]


def create_question(
    path: str, kind: QuestionKind, label: str, **attributes: Any
) -> Question:
    return Question(
        path=path,
        kind=kind,
        label=label,
        max_length=MAX_LENGTHS.get(kind),
        **attributes,
    )


def create_options(labels: dict[str, str]) -> list[QuestionOption]:
    return [QuestionOption(value=value, label=label) for value, label in labels.items()]


def create_condition(path: str, *values: str | bool) -> QuestionCondition:
    return QuestionCondition(path=path, values=list(values))


PATIENT_QUESTIONS = [
    create_question(
        "patientName",
        QuestionKind.LINE,
        "Patient's full name",
        hint="It must be the same on every form.",
    ),
    create_question(
        "patientAddress",
        QuestionKind.ADDRESS,
        "Patient's address",
        hint="Include the postcode, or write “No fixed abode”.",
    ),
]


def create_signer_questions(path_prefix: str = "") -> list[Question]:
    return [
        create_question(f"{path_prefix}name", QuestionKind.LINE, "Your full name"),
        create_question(
            f"{path_prefix}address", QuestionKind.ADDRESS, "Your work address"
        ),
        create_question(f"{path_prefix}email", QuestionKind.EMAIL, "Your work email"),
    ]
