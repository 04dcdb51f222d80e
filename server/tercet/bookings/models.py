from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, UuidPrimaryKey


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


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
    expires_at: Mapped[datetime]
    responded_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


# Matches the bookings whose doctor may see the assessment's details.
IS_PARTICIPANT_BOOKING = (
    Booking.status == BookingStatus.ACCEPTED
) & Booking.is_accepted_by_doctor
