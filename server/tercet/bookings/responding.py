"""The actions on one existing booking."""

from uuid import UUID

from tercet.bookings.cancellation import apply_cancellation, close_requests_if_filled
from tercet.bookings.eligibility import reserve_doctors
from tercet.bookings.locking import lock_booking
from tercet.bookings.models import BookingStatus, CancellationReason
from tercet.bookings.notifications import notify_amhp
from tercet.bookings.queries import get_booking
from tercet.bookings.schemas import BookingAcceptanceRequest, BookingResponse
from tercet.bookings.transitions import (
    emit_assessment_change,
    record_booking_change,
    require_transition,
    set_booking_status,
)
from tercet.core.errors import ConflictError, require_current_version
from tercet.core.transaction import Transaction
from tercet.users.models import Role
from tercet.users.principal import Principal


async def mark_booking_seen(
    transaction: Transaction, principal: Principal, booking_id: UUID
) -> None:
    locked, booking = await lock_booking(transaction, principal, booking_id)
    status = booking.get_effective_status(transaction.now)
    if status == BookingStatus.REQUESTED and booking.seen_at is None:
        booking.seen_at = transaction.now
        record_booking_change(
            transaction, principal.id, locked, booking, "booking.seen"
        )


async def accept_booking(
    transaction: Transaction,
    principal: Principal,
    booking_id: UUID,
    body: BookingAcceptanceRequest,
) -> BookingResponse:
    locked, booking = await lock_booking(transaction, principal, booking_id)
    require_transition(booking, BookingStatus.ACCEPTED, transaction.now)
    require_current_version(booking.version, body.version)
    locked.require_open_status()
    locked.require_vacancy()
    await reserve_doctors(transaction, locked, [booking])
    set_booking_status(transaction, locked, booking, BookingStatus.ACCEPTED, body.note)
    booking.is_accepted_by_doctor = True
    booking.responded_at = transaction.now
    record_booking_change(
        transaction, principal.id, locked, booking, "booking.accepted"
    )
    await notify_amhp(transaction, locked, booking, "bookingAccepted")
    await close_requests_if_filled(transaction, locked)
    emit_assessment_change(transaction, locked)
    return await get_booking(transaction, principal, booking_id)


async def decline_booking(
    transaction: Transaction, principal: Principal, booking_id: UUID, note: str | None
) -> BookingResponse:
    locked, booking = await lock_booking(transaction, principal, booking_id)
    require_transition(booking, BookingStatus.DECLINED, transaction.now)
    set_booking_status(transaction, locked, booking, BookingStatus.DECLINED, note)
    booking.responded_at = transaction.now
    record_booking_change(
        transaction, principal.id, locked, booking, "booking.declined"
    )
    await notify_amhp(transaction, locked, booking, "bookingDeclined")
    return await get_booking(transaction, principal, booking_id)


async def confirm_booking(
    transaction: Transaction,
    principal: Principal,
    booking_id: UUID,
    version: int | None,
) -> BookingResponse:
    """Confirm a phone agreement, or attendance at a new time or place."""
    locked, booking = await lock_booking(transaction, principal, booking_id)
    if not booking.is_awaiting_confirmation:
        raise ConflictError(
            "confirmation_not_needed", "isAwaitingConfirmation must be true, got false"
        )
    require_current_version(booking.version, version)
    booking.is_awaiting_confirmation = False
    booking.is_accepted_by_doctor = True
    record_booking_change(
        transaction, principal.id, locked, booking, "booking.confirmed"
    )
    await notify_amhp(transaction, locked, booking, "bookingConfirmed")
    emit_assessment_change(transaction, locked)
    return await get_booking(transaction, principal, booking_id)


async def cancel_booking(
    transaction: Transaction, principal: Principal, booking_id: UUID, note: str | None
) -> BookingResponse:
    """Cancel as the AMHP, or withdraw as the doctor."""
    locked, booking = await lock_booking(transaction, principal, booking_id)
    # An unconfirmed phone agreement can be disputed after the event.
    if not booking.is_awaiting_confirmation:
        locked.require_open_status()
    reason = (
        CancellationReason.WITHDRAWN
        if principal.role == Role.DOCTOR
        else CancellationReason.CANCELLED_BY_AMHP
    )
    await apply_cancellation(transaction, principal.id, locked, booking, reason, note)
    emit_assessment_change(transaction, locked)
    return await get_booking(transaction, principal, booking_id)
