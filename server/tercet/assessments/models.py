from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey

DEFAULT_DURATION_MINUTES = 120
MAX_DURATION_MINUTES = 720
MAX_DOCTOR_COUNT = 2


class AssessmentStatus(StrEnum):
    DRAFT = "draft"
    BOOKING = "booking"
    BOOKED = "booked"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


OPEN_STATUSES = (
    AssessmentStatus.DRAFT,
    AssessmentStatus.BOOKING,
    AssessmentStatus.BOOKED,
)


class Outcome(StrEnum):
    SECTION_2 = "section2"
    SECTION_3 = "section3"
    SECTION_4 = "section4"
    INFORMAL_ADMISSION = "informalAdmission"
    COMMUNITY_SUPPORT = "communitySupport"
    NO_FURTHER_ACTION = "noFurtherAction"
    AWAITING_BED = "awaitingBed"
    NOT_POSSIBLE = "notPossible"
    OTHER = "other"


class HoldingPower(StrEnum):
    SECTION_135 = "section135"
    SECTION_136 = "section136"
    SECTION_5_2 = "section5_2"
    SECTION_5_4 = "section5_4"


# Sorts open assessments by deadline, then those without one by time, then closed ones
# latest first. Each offset exceeds every supported Unix time, so the groups never mix.
URGENCY_RANK = """CASE
    WHEN status IN ('completed', 'cancelled')
        THEN 3e10 - date_part('epoch', scheduled_at AT TIME ZONE 'UTC')
    WHEN deadline_at IS NULL
        THEN 1e10 + date_part('epoch', scheduled_at AT TIME ZONE 'UTC')
    ELSE date_part('epoch', deadline_at AT TIME ZONE 'UTC')
END"""


class Assessment(Base):
    __tablename__ = "assessments"
    __table_args__ = (
        Index(None, "amhp_id", "urgency_rank", "id"),
        Index(None, "org_id", "urgency_rank", "id"),
        Index(None, "org_id", "status", "completed_at"),
        # Serves the search by reference or AMHP as an index-only scan.
        Index(None, "org_id", "amhp_id", postgresql_include=["reference", "id"]),
        Index(None, "org_id", "first_requested_at"),
    )

    id: Mapped[UuidPrimaryKey]
    reference: Mapped[str] = mapped_column(unique=True)
    amhp_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    status: Mapped[AssessmentStatus]
    postcode: Mapped[str]
    district: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    scheduled_at: Mapped[datetime]
    duration_minutes: Mapped[int] = mapped_column(default=DEFAULT_DURATION_MINUTES)
    required_doctor_count: Mapped[int] = mapped_column(default=MAX_DOCTOR_COUNT)
    expertise: Mapped[list[str]] = mapped_column(default=list)
    service_user_initials: Mapped[str]
    local_ref: Mapped[str]
    encrypted_meeting_details: Mapped[Ciphertext | None]
    holding_power: Mapped[HoldingPower | None]
    holding_started_at: Mapped[datetime | None]
    holding_extension_hours: Mapped[int | None]
    deadline_at: Mapped[datetime | None]
    # When each reminder is next due. Null if none remains to be sent.
    deadline_reminder_at: Mapped[datetime | None] = mapped_column(index=True)
    completion_reminder_at: Mapped[datetime | None] = mapped_column(index=True)
    first_requested_at: Mapped[datetime | None]
    # The first instant after first_requested_at at which required_doctor_count
    # doctors had accepted.
    filled_at: Mapped[datetime | None]
    outcome: Mapped[Outcome | None]
    assessed_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    suggested_payer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id")
    )
    encrypted_cancellation_reason: Mapped[Ciphertext | None]
    urgency_rank: Mapped[float] = mapped_column(
        Computed(URGENCY_RANK, persisted=True), deferred=True
    )
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES
