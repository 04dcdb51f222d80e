"""The input and output of a check. Checks are pure functions."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from tercet.core.schemas import ResponseModel
from tercet.forms.fields import RECOMMENDING_DOCTOR_COUNT, FormFields
from tercet.forms.recommendations import Recommendation
from tercet.forms.templates.registry import Template


class CheckStatus(StrEnum):
    PASSED = "passed"
    FAILED = "failed"
    WARNING = "warning"
    # The check lacks an input, which a failed check asks for.
    PENDING = "pending"


class CheckFix(ResponseModel):
    """A value that resolves a failed check when it is assigned to its field."""

    label: str
    value: str | list[UUID]


@dataclass(frozen=True)
class Finding:
    """One result of a check. Its text is for the signer and may name the patient."""

    status: CheckStatus
    title: str
    detail: str
    field: str | None = None
    fix: CheckFix | None = None


Findings = Iterator[Finding]


@dataclass(frozen=True)
class CheckInput:
    template: Template
    fields: FormFields
    today: date
    signer_id: UUID
    is_in_england: bool
    # Those that an application cites, or those that a recommendation form contains.
    recommendations: Sequence[Recommendation]
    signed_recommendations: Sequence[Recommendation]

    @property
    def has_two_doctors(self) -> bool:
        return len(self.recommendations) == RECOMMENDING_DOCTOR_COUNT


def create_pending_finding(title: str) -> Finding:
    return Finding(CheckStatus.PENDING, title, "Checked once the details are complete")


def join_doctor_names(recommendations: Iterable[Recommendation]) -> str:
    return " and ".join(item.display_name for item in recommendations)


def format_day_count(day_count: int) -> str:
    return "1 day" if day_count == 1 else f"{day_count} days"
