import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from tercet.assessments.holding_powers import MAX_EXTENSION_HOURS
from tercet.assessments.models import (
    DEFAULT_DURATION_MINUTES,
    MAX_DOCTOR_COUNT,
    MAX_DURATION_MINUTES,
    AssessmentStatus,
    HoldingPower,
    Outcome,
)
from tercet.bookings.schemas import BookingSummary
from tercet.core.fields import Instant, Paragraph, PostcodeText, RequiredLine, Version
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.users.choices import Expertise

MAX_INITIALS_LENGTH = 4
MAX_LOCAL_REF_LENGTH = 40
INITIALS_SEPARATORS = re.compile("[ .,'\u2019-]")


def normalise_initials(value: str) -> str:
    initials = INITIALS_SEPARATORS.sub("", value).upper()
    if not initials.isalpha() or len(initials) > MAX_INITIALS_LENGTH:
        raise PydanticCustomError(
            "invalid_initials",
            "must be 1 to {maximum} letters",
            {"maximum": MAX_INITIALS_LENGTH},
        )
    return initials


Initials = Annotated[RequiredLine, AfterValidator(normalise_initials)]
LocalRef = Annotated[RequiredLine, Field(max_length=MAX_LOCAL_REF_LENGTH)]
DurationMinutes = Annotated[int, Field(ge=15, le=MAX_DURATION_MINUTES)]
DoctorCount = Annotated[int, Field(ge=1, le=MAX_DOCTOR_COUNT)]
DoctorIds = Annotated[list[UUID], Field(max_length=MAX_DOCTOR_COUNT)]
ExpertiseList = Annotated[
    list[Expertise],
    Field(max_length=len(Expertise)),
    AfterValidator(lambda values: list(dict.fromkeys(values))),
]


class AssessmentStatusGroup(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class AssessmentCreateRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    org_id: UUID | None = None
    postcode: PostcodeText
    scheduled_at: Instant
    service_user_initials: Initials
    local_ref: LocalRef
    duration_minutes: DurationMinutes = DEFAULT_DURATION_MINUTES
    required_doctor_count: DoctorCount = MAX_DOCTOR_COUNT
    expertise: ExpertiseList = Field(default_factory=list)
    meeting_details: Paragraph | None = None
    holding_power: HoldingPower | None = None
    holding_started_at: Instant | None = None


class AssessmentUpdateRequest(RequestModel):
    """Null clears meetingDetails and the holding power, and is otherwise ignored."""

    version: Version | None = None
    postcode: PostcodeText | None = None
    scheduled_at: Instant | None = None
    service_user_initials: Initials | None = None
    local_ref: LocalRef | None = None
    duration_minutes: DurationMinutes | None = None
    required_doctor_count: DoctorCount | None = None
    expertise: ExpertiseList | None = None
    meeting_details: Paragraph | None = None
    holding_power: HoldingPower | None = None
    holding_started_at: Instant | None = None


class HoldingExtensionRequest(RequestModel):
    hours: int = Field(ge=1, le=MAX_EXTENSION_HOURS)
    is_ground_confirmed: Literal[True] = Field(
        description="The examining doctor authorised it for the person's condition."
    )


class AssessmentCompletionRequest(RequestModel):
    outcome: Outcome
    assessed_at: Instant | None = None
    attended_doctor_ids: DoctorIds | None = Field(
        default=None, description="Defaults to every doctor with an accepted booking."
    )
    suggested_payer_id: UUID | None = None


class CompletionUpdateRequest(RequestModel):
    """Null clears suggestedPayerId, and is otherwise ignored."""

    version: Version | None = None
    outcome: Outcome | None = None
    attended_doctor_ids: DoctorIds | None = None
    suggested_payer_id: UUID | None = None


class AssessmentCancellationRequest(RequestModel):
    reason: Paragraph | None = None
    travelled_doctor_ids: DoctorIds = Field(default_factory=list)


class TeamAssessment(ResponseModel):
    """What an AMHP can see of a colleague's assessment."""

    id: UUID
    reference: str
    status: AssessmentStatus
    amhp_name: str
    district: str
    scheduled_at: datetime


class AssessmentSummary(TeamAssessment):
    amhp_id: UUID
    org_id: UUID
    postcode: str
    service_user_initials: str
    local_ref: str
    required_doctor_count: int
    accepted_doctor_count: int
    open_request_count: int
    holding_power: HoldingPower | None
    holding_started_at: datetime | None
    deadline_at: datetime | None
    outcome: Outcome | None


class AssessmentResponse(AssessmentSummary):
    lat: float
    lng: float
    area_name: str | None
    organisation_name: str
    amhp_phones: list[str]
    duration_minutes: int
    expertise: list[Expertise]
    meeting_details: str | None
    holding_extension_hours: int | None
    extendable_until: datetime | None
    assessed_at: datetime | None
    suggested_payer_id: UUID | None
    suggested_payer_name: str | None
    cancellation_reason: str | None
    version: int
    created_at: datetime
    bookings: list[BookingSummary]
