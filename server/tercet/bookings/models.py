from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    case,
    column,
    func,
    literal,
    text,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


ACTIVE_STATUSES = (BookingStatus.REQUESTED, BookingStatus.ACCEPTED)


class CancellationReason(StrEnum):
    FILLED = "filled"
    CANCELLED_BY_AMHP = "cancelledByAmhp"
    WITHDRAWN = "withdrawn"
    ASSESSMENT_CANCELLED = "assessmentCancelled"
    ASSESSMENT_COMPLETED = "assessmentCompleted"
    DID_NOT_ATTEND = "didNotAttend"
    DOCTOR_UNAVAILABLE = "doctorUnavailable"
    AMHP_UNAVAILABLE = "amhpUnavailable"


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        ExcludeConstraint(
            ("doctor_id", "="),
            (func.tstzrange(column("starts_at"), column("ends_at")), "&&"),
            where=text("status = 'accepted'"),
            name="ex_bookings_overlap",
        ),
        Index(None, "doctor_id", "starts_at"),
        Index(
            "uq_bookings_active",
            "assessment_id",
            "doctor_id",
            unique=True,
            postgresql_where=text("status IN ('requested', 'accepted')"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'requested'")),
    )

    id: Mapped[UuidPrimaryKey]
    assessment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assessments.id"), index=True
    )
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[BookingStatus]
    # The half-open interval that an accepted booking occupies.
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # False until the doctor accepts, or confirms a booking agreed by phone.
    is_accepted_by_doctor: Mapped[bool] = mapped_column(default=False)
    is_agreed_by_phone: Mapped[bool] = mapped_column(default=False)
    # True from a phone agreement or a reschedule until the doctor confirms.
    is_awaiting_confirmation: Mapped[bool] = mapped_column(default=False)
    cancellation_reason: Mapped[CancellationReason | None]
    # The note that came with the latest change of status.
    encrypted_note: Mapped[Ciphertext | None]
    expires_at: Mapped[datetime]
    seen_at: Mapped[datetime | None]
    responded_at: Mapped[datetime | None]
    # Incremented by a reschedule, so that a doctor cannot accept an outdated time.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]

    def get_effective_status(self, now: datetime) -> BookingStatus:
        """A request is expired from `expires_at`, whether or not the job has run."""
        is_expired = self.status == BookingStatus.REQUESTED and self.expires_at <= now
        return BookingStatus.EXPIRED if is_expired else self.status


def build_effective_status(
    now: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[BookingStatus]:
    """Build the SQL equivalent of `Booking.get_effective_status`."""
    is_expired = (Booking.status == BookingStatus.REQUESTED) & (
        Booking.expires_at <= now
    )
    expired = literal(BookingStatus.EXPIRED, Booking.status.type)
    return case((is_expired, expired), else_=Booking.status)


# Matches the bookings whose doctor may see the assessment's details.
IS_PARTICIPANT_BOOKING = (
    Booking.status == BookingStatus.ACCEPTED
) & Booking.is_accepted_by_doctor
