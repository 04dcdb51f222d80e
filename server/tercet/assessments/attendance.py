"""Attendance. On a completed assessment, an accepted booking means "attended"."""

from uuid import UUID

from tercet.bookings.cancellation import apply_cancellation
from tercet.bookings.eligibility import reserve_doctors
from tercet.bookings.locking import LockedAssessment
from tercet.bookings.models import Booking, BookingStatus, CancellationReason
from tercet.bookings.notifications import notify_doctor
from tercet.bookings.transitions import (
    record_booking_change,
    set_booking_interval,
    set_booking_status,
)
from tercet.claims.access import has_submitted_claim
from tercet.core.errors import ConflictError, InvalidInputError
from tercet.core.transaction import Transaction


def get_absent_booking(locked: LockedAssessment, doctor_id: UUID) -> Booking:
    for booking in reversed(locked.bookings):
        is_absent = booking.cancellation_reason == CancellationReason.DID_NOT_ATTEND
        if booking.doctor_id == doctor_id and is_absent:
            return booking
    raise InvalidInputError(
        "doctor_not_booked", f"doctor {doctor_id} has no accepted booking"
    )


async def restore_attendance(
    transaction: Transaction, actor_id: UUID, locked: LockedAssessment, booking: Booking
) -> None:
    """Undo "did not attend". This is the only way out of the cancelled status."""
    locked.require_vacancy()
    set_booking_interval(booking, locked.assessment)
    await reserve_doctors(transaction, locked, [booking])
    set_booking_status(transaction, locked, booking, BookingStatus.ACCEPTED)
    booking.cancellation_reason = None
    booking.is_awaiting_confirmation = not booking.is_accepted_by_doctor
    record_booking_change(
        transaction, actor_id, locked, booking, "booking.markedAttended"
    )
    notify_doctor(transaction, locked, booking, "assessmentCompleted")


async def set_attendance(
    transaction: Transaction,
    actor_id: UUID,
    locked: LockedAssessment,
    doctor_ids: list[UUID],
) -> None:
    """Make `doctor_ids` the only doctors with an accepted booking."""
    for booking in locked.get_bookings(BookingStatus.ACCEPTED):
        if booking.doctor_id in doctor_ids:
            continue
        if await has_submitted_claim(
            transaction, booking.assessment_id, booking.doctor_id
        ):
            raise ConflictError(
                "attendance_claimed",
                f"doctor {booking.doctor_id} has submitted a claim for the assessment",
                params={"doctorName": locked.doctors[booking.doctor_id].name},
            )
        await apply_cancellation(
            transaction, actor_id, locked, booking, CancellationReason.DID_NOT_ATTEND
        )
    # Sorted because doctors are locked in id order.
    for doctor_id in sorted(doctor_ids):
        if locked.get_active_booking(doctor_id) is None:
            booking = get_absent_booking(locked, doctor_id)
            await restore_attendance(transaction, actor_id, locked, booking)
