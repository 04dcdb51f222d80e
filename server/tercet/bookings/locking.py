"""Row locks. Lock order (assessment, then doctors by id) prevents deadlocks.

The assessment lock serialises every change to its bookings. The doctor lock
serialises writes to that doctor's accepted bookings, which would otherwise wait for
each other inside the exclusion constraint.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from tercet.assessments.models import Assessment
from tercet.bookings.models import ACTIVE_STATUSES, Booking, BookingStatus
from tercet.core.errors import ConflictError, NotFoundError
from tercet.core.transaction import Transaction
from tercet.users.models import DoctorProfile, Role, User
from tercet.users.principal import Principal


@dataclass
class LockedAssessment:
    """An assessment whose row is locked, with its bookings and their doctors."""

    assessment: Assessment
    bookings: list[Booking]
    doctors: dict[UUID, User]

    def get_bookings(self, *statuses: BookingStatus) -> list[Booking]:
        return [booking for booking in self.bookings if booking.status in statuses]

    def get_active_booking(self, doctor_id: UUID) -> Booking | None:
        bookings = self.get_bookings(*ACTIVE_STATUSES)
        return next((item for item in bookings if item.doctor_id == doctor_id), None)

    def count_vacancies(self) -> int:
        accepted_count = len(self.get_bookings(BookingStatus.ACCEPTED))
        return self.assessment.required_doctor_count - accepted_count

    def require_open_status(self) -> None:
        if not self.assessment.is_open:
            raise ConflictError(
                "assessment_closed",
                f"assessment must be open, got status {self.assessment.status}",
            )

    def require_vacancy(self) -> None:
        if self.count_vacancies() <= 0:
            raise ConflictError(
                "assessment_filled",
                "accepted bookings have reached requiredDoctorCount "
                f"({self.assessment.required_doctor_count})",
            )


def build_lock_statement(
    *conditions: ColumnElement[bool], skip_locked: bool = False
) -> Select[Assessment]:
    """Select assessments FOR NO KEY UPDATE. Ordering by id prevents deadlocks."""
    return (
        select(Assessment)
        .where(*conditions)
        .order_by(Assessment.id)
        .with_for_update(key_share=True, of=Assessment, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


async def load_bookings(
    transaction: Transaction, assessment: Assessment
) -> LockedAssessment:
    """Load the bookings of an `assessment` that the caller has already locked.

    This is a separate statement so that it sees the previous lock holder's writes.
    """
    result = await transaction.session.execute(
        select(Booking, User)
        .join(User, User.id == Booking.doctor_id)
        .where(Booking.assessment_id == assessment.id)
        .order_by(Booking.created_at)
    )
    rows = result.all()
    return LockedAssessment(
        assessment,
        bookings=[booking for booking, _ in rows],
        doctors={doctor.id: doctor for _, doctor in rows},
    )


async def lock_assessment(
    transaction: Transaction, assessment_id: UUID, scope: ColumnElement[bool]
) -> LockedAssessment:
    assessment = await transaction.session.scalar(
        build_lock_statement(Assessment.id == assessment_id, scope)
    )
    if assessment is None:
        raise NotFoundError("assessment", assessment_id)
    return await load_bookings(transaction, assessment)


async def lock_own_assessment(
    transaction: Transaction, principal: Principal, assessment_id: UUID
) -> LockedAssessment:
    return await lock_assessment(
        transaction, assessment_id, Assessment.amhp_id == principal.id
    )


def build_booking_scope(principal: Principal) -> ColumnElement[bool]:
    """Match a doctor's own bookings, or those of an AMHP's assessments."""
    if principal.role == Role.DOCTOR:
        return Booking.doctor_id == principal.id
    return Assessment.amhp_id == principal.id


async def lock_booking(
    transaction: Transaction, principal: Principal, booking_id: UUID
) -> tuple[LockedAssessment, Booking]:
    assessment = await transaction.session.scalar(
        build_lock_statement(
            Booking.id == booking_id, build_booking_scope(principal)
        ).join(Booking, Booking.assessment_id == Assessment.id)
    )
    if assessment is None:
        raise NotFoundError("booking", booking_id)
    locked = await load_bookings(transaction, assessment)
    return locked, next(item for item in locked.bookings if item.id == booking_id)


async def lock_doctors(transaction: Transaction, doctor_ids: Sequence[UUID]) -> None:
    await transaction.session.execute(
        select(DoctorProfile.user_id)
        .where(DoctorProfile.user_id.in_(doctor_ids))
        .order_by(DoctorProfile.user_id)
        .with_for_update(key_share=True)
    )
