from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey


class AssessmentStatus(StrEnum):
    DRAFT = "draft"
    BOOKING = "booking"
    BOOKED = "booked"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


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


class Assessment(Base):
    __tablename__ = "assessments"
    __table_args__ = (
        Index(None, "amhp_id", "scheduled_at"),
        Index(None, "org_id", "scheduled_at"),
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
    duration_minutes: Mapped[int] = mapped_column(default=120)
    required_doctor_count: Mapped[int] = mapped_column(default=2)
    expertise: Mapped[list[str]] = mapped_column(default=list)
    service_user_initials: Mapped[str]
    local_ref: Mapped[str]
    encrypted_meeting_details: Mapped[Ciphertext | None]
    holding_power: Mapped[HoldingPower | None]
    holding_started_at: Mapped[datetime | None]
    deadline_at: Mapped[datetime | None]
    first_requested_at: Mapped[datetime | None]
    # The first instant at which required_doctor_count doctors had accepted.
    filled_at: Mapped[datetime | None]
    outcome: Mapped[Outcome | None]
    assessed_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    suggested_payer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id")
    )
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
