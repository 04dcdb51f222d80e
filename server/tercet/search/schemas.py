from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tercet.bookings.models import BookingStatus
from tercet.core.fields import Instant, RequiredLine
from tercet.core.pagination import Page
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.postcodes.schemas import PostcodeLookupResult, PostcodeOrPoint
from tercet.users.choices import Expertise, Gender, Language
from tercet.users.fields import remove_title

MIN_RADIUS_MILES = 1
DEFAULT_RADIUS_MILES = 10
MAX_RADIUS_MILES = 50


# Names are stored without a title.
DoctorName = Annotated[RequiredLine, AfterValidator(remove_title)]


class SearchContext(RequestModel):
    """The time, and optionally the assessment, for which a doctor is needed."""

    scheduled_at: Annotated[Instant | None, Field(description="Default: now")] = None
    assessment_id: UUID | None = None


class DoctorSearchCriteria(PostcodeOrPoint, SearchContext):
    radius_miles: Annotated[float, Field(ge=MIN_RADIUS_MILES, le=MAX_RADIUS_MILES)] = (
        DEFAULT_RADIUS_MILES
    )
    expertise: list[Expertise] = Field(default_factory=list, max_length=len(Expertise))
    language: Language | None = None
    gender: Gender | None = None


class DoctorListing(ResponseModel):
    """A doctor as an AMHP sees them, at the searched time."""

    doctor_id: UUID
    name: str
    phones: list[str]
    expertise: list[Expertise]
    languages: list[Language]
    gender: Gender | None
    is_approved: bool
    available_from: datetime | None
    available_until: datetime | None
    is_booked: bool
    booked_from: datetime | None
    booked_until: datetime | None
    booking_status: Annotated[
        BookingStatus | None,
        Field(description="Status of the doctor's latest booking for assessmentId"),
    ]


class NearbyDoctor(DoctorListing):
    distance_miles: float


class DoctorMatch(NearbyDoctor):
    is_live: bool
    map_lat: Annotated[float, Field(description="Rounded to about 1 km")]
    map_lng: Annotated[float, Field(description="Rounded to about 1 km")]


class DoctorMatchPage(Page[DoctorMatch]):
    origin: PostcodeLookupResult


class SearchSuggestions(ResponseModel):
    radius_miles: Annotated[
        int | None, Field(description="The smallest wider radius with a match")
    ]
    scheduled_at: Annotated[
        datetime | None, Field(description="The next slot start with a match")
    ]
    doctors_without_slot: list[NearbyDoctor]


class AvailabilityWindow(ResponseModel):
    start: datetime
    end: datetime


class DoctorDetail(DoctorListing):
    gmc_number: str
    s12_expiry_date: date
    verifying_org_name: str
    accepts_calls_without_slot: bool
    upcoming_slots: list[AvailabilityWindow]
