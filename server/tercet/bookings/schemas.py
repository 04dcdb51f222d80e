from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tercet.assessments.models import AssessmentStatus, HoldingPower
from tercet.bookings.models import BookingStatus, CancellationReason
from tercet.core.fields import Paragraph, Version
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.users.choices import Expertise

MAX_DOCTORS_PER_REQUEST = 5


class BookingGroup(StrEnum):
    PENDING = "pending"
    UPCOMING = "upcoming"
    EARLIER = "earlier"


class BookingsRequest(RequestModel):
    doctor_ids: list[UUID] = Field(min_length=1, max_length=MAX_DOCTORS_PER_REQUEST)


class PhoneBookingRequest(RequestModel):
    doctor_id: UUID


class BookingNoteRequest(RequestModel):
    note: Paragraph | None = None


class BookingConfirmationRequest(RequestModel):
    version: Version | None = None


class BookingAcceptanceRequest(BookingNoteRequest, BookingConfirmationRequest):
    pass


class BookingSummary(ResponseModel):
    id: UUID
    assessment_id: UUID
    doctor_id: UUID
    doctor_name: str
    doctor_phones: list[str]
    status: BookingStatus
    cancellation_reason: CancellationReason | None
    note: str | None
    is_agreed_by_phone: bool
    is_awaiting_confirmation: bool
    created_at: datetime
    expires_at: datetime
    seen_at: datetime | None
    responded_at: datetime | None


class BookingColleague(ResponseModel):
    id: UUID
    name: str
    phones: list[str]


class BookingDetails(ResponseModel):
    """What only the assessment's participants can see."""

    postcode: str
    service_user_initials: str
    local_ref: str
    meeting_details: str | None
    holding_power: HoldingPower | None
    holding_started_at: datetime | None
    deadline_at: datetime | None
    other_doctors: list[BookingColleague]


class BookingResponse(BookingSummary):
    version: int
    reference: str
    assessment_status: AssessmentStatus
    scheduled_at: datetime
    ends_at: datetime
    duration_minutes: int
    district: str
    area_name: str | None
    distance_miles: float | None = Field(
        description="From the doctor to the district's centre, for an open request."
    )
    expertise: list[Expertise]
    is_second_doctor: bool
    amhp_id: UUID
    amhp_name: str
    amhp_phones: list[str]
    organisation_name: str
    details: BookingDetails | None
