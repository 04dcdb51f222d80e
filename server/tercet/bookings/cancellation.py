"""The ways in which a booking ends without a reply: cancellation and expiry."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from tercet.assessments.models import OPEN_STATUSES, Assessment
from tercet.bookings.locking import (
    LockedAssessment,
    build_lock_statement,
    load_bookings,
)
from tercet.bookings.models import (
    ACTIVE_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
)
from tercet.bookings.notifications import notify_amhp, notify_doctor
from tercet.bookings.transitions import (
    emit_assessment_change,
    record_booking_change,
    require_transition,
    set_booking_status,
)
from tercet.core.transaction import Transaction
from tercet.users.models import Role, User

# reason: (audit action, notification type)
CANCELLATION_EFFECTS = {
    CancellationReason.FILLED: ("booking.filled", "bookingFilled"),
    CancellationReason.WITHDRAWN: ("booking.withdrawn", "bookingWithdrawn"),
    CancellationReason.DOCTOR_UNAVAILABLE: ("booking.cancelled", "bookingWithdrawn"),
    CancellationReason.DID_NOT_ATTEND: ("booking.markedAbsent", "bookingMarkedAbsent"),
}
DEFAULT_CANCELLATION_EFFECTS = ("booking.cancelled", "bookingCancelled")


async def apply_cancellation(
    transaction: Transaction,
    actor_id: UUID | None,
    locked: LockedAssessment,
    booking: Booking,
    reason: CancellationReason,
    note: str | None = None,
) -> None:
    """Cancel `booking` and notify the party who did not cause it."""
    require_transition(booking, BookingStatus.CANCELLED, transaction.now)
    set_booking_status(transaction, locked, booking, BookingStatus.CANCELLED, note)
    booking.cancellation_reason = reason
    action, notification_type = CANCELLATION_EFFECTS.get(
        reason, DEFAULT_CANCELLATION_EFFECTS
    )
    record_booking_change(transaction, actor_id, locked, booking, action)
    if notification_type == "bookingWithdrawn":
        await notify_amhp(transaction, locked, booking, notification_type)
    else:
        notify_doctor(transaction, locked, booking, notification_type)


async def record_expiries(transaction: Transaction, locked: LockedAssessment) -> None:
    """Store and announce the expiry of each request that has reached `expires_at`."""
    for booking in locked.get_bookings(BookingStatus.REQUESTED):
        if booking.get_effective_status(transaction.now) == BookingStatus.EXPIRED:
            set_booking_status(transaction, locked, booking, BookingStatus.EXPIRED)
            record_booking_change(transaction, None, locked, booking, "booking.expired")
            await notify_amhp(transaction, locked, booking, "bookingExpired")


async def cancel_open_requests(
    transaction: Transaction,
    actor_id: UUID | None,
    locked: LockedAssessment,
    reason: CancellationReason,
) -> None:
    await record_expiries(transaction, locked)
    for booking in locked.get_bookings(BookingStatus.REQUESTED):
        await apply_cancellation(transaction, actor_id, locked, booking, reason)


async def close_requests_if_filled(
    transaction: Transaction, locked: LockedAssessment
) -> None:
    assessment = locked.assessment
    if locked.count_vacancies() > 0 or not assessment.is_open:
        return
    if assessment.first_requested_at and not assessment.filled_at:
        assessment.filled_at = transaction.now
    await cancel_open_requests(transaction, None, locked, CancellationReason.FILLED)


async def cancel_future_bookings(
    transaction: Transaction, actor_id: UUID, user: User
) -> None:
    """Cancel the requests and unfinished bookings of a doctor or of an AMHP.

    An AMHP's assessments stay open, so that a colleague can take them over. Call
    this before writing to the doctor's profile row, which is locked after assessments.
    """
    if user.role == Role.DOCTOR:
        reason = CancellationReason.DOCTOR_UNAVAILABLE
        scope: ColumnElement[bool] = Assessment.id.in_(
            select(Booking.assessment_id).where(
                Booking.doctor_id == user.id, Booking.status.in_(ACTIVE_STATUSES)
            )
        )
    else:
        reason = CancellationReason.AMHP_UNAVAILABLE
        scope = Assessment.amhp_id == user.id
    assessments = await transaction.session.scalars(
        build_lock_statement(scope, Assessment.status.in_(OPEN_STATUSES))
    )
    for assessment in assessments.all():
        locked = await load_bookings(transaction, assessment)
        await record_expiries(transaction, locked)
        for booking in locked.get_bookings(*ACTIVE_STATUSES):
            is_request = booking.status == BookingStatus.REQUESTED
            is_future = is_request or booking.ends_at > transaction.now
            if is_future and user.id in {booking.doctor_id, assessment.amhp_id}:
                await apply_cancellation(transaction, actor_id, locked, booking, reason)
        emit_assessment_change(transaction, locked)
