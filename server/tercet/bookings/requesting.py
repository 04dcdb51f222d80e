"""How an AMHP books doctors: by request, or by recording a phone agreement."""

from datetime import timedelta
from uuid import UUID, uuid4

from tercet.assessments.models import AssessmentStatus
from tercet.bookings.cancellation import close_requests_if_filled, record_expiries
from tercet.bookings.eligibility import require_eligible_doctors, reserve_doctors
from tercet.bookings.locking import LockedAssessment, lock_own_assessment
from tercet.bookings.models import Booking, BookingStatus
from tercet.bookings.notifications import notify_doctor
from tercet.bookings.queries import fetch_bookings, get_booking
from tercet.bookings.schemas import BookingResponse
from tercet.bookings.transitions import (
    record_booking_change,
    set_booking_interval,
    set_booking_status,
)
from tercet.core.pagination import Page
from tercet.core.transaction import Transaction
from tercet.users.principal import Principal

REQUEST_LIFETIME = timedelta(minutes=30)


def add_request(
    transaction: Transaction, locked: LockedAssessment, doctor_id: UUID
) -> Booking:
    booking = Booking(
        id=uuid4(),
        assessment_id=locked.assessment.id,
        doctor_id=doctor_id,
        expires_at=transaction.now + REQUEST_LIFETIME,
        created_at=transaction.now,
    )
    set_booking_interval(booking, locked.assessment)
    set_booking_status(transaction, locked, booking, BookingStatus.REQUESTED)
    transaction.session.add(booking)
    locked.bookings.append(booking)
    return booking


async def request_bookings(
    transaction: Transaction,
    principal: Principal,
    assessment_id: UUID,
    doctor_ids: list[UUID],
) -> Page[BookingResponse]:
    """Ask each doctor. One who already has an active booking keeps it."""
    doctor_ids = list(dict.fromkeys(doctor_ids))
    locked = await lock_own_assessment(transaction, principal, assessment_id)
    assessment = locked.assessment
    locked.require_open_status()
    locked.require_vacancy()
    locked.doctors |= await require_eligible_doctors(
        transaction, assessment, doctor_ids
    )
    await record_expiries(transaction, locked)
    assessment.first_requested_at = assessment.first_requested_at or transaction.now
    booking_ids = []
    for doctor_id in doctor_ids:
        booking = locked.get_active_booking(doctor_id)
        if booking is None:
            booking = add_request(transaction, locked, doctor_id)
            record_booking_change(
                transaction, principal.id, locked, booking, "booking.requested"
            )
            notify_doctor(
                transaction, locked, booking, "bookingRequested", principal.name
            )
        booking_ids.append(booking.id)
    return Page(items=await fetch_bookings(transaction, principal, booking_ids))


async def record_phone_booking(
    transaction: Transaction, principal: Principal, assessment_id: UUID, doctor_id: UUID
) -> BookingResponse:
    """Accept on the doctor's behalf, also after the assessment was completed."""
    locked = await lock_own_assessment(transaction, principal, assessment_id)
    if locked.assessment.status != AssessmentStatus.COMPLETED:
        locked.require_open_status()
    await record_expiries(transaction, locked)
    booking = locked.get_active_booking(doctor_id)
    if booking is None or booking.status == BookingStatus.REQUESTED:
        locked.require_vacancy()
        booking = booking or add_request(transaction, locked, doctor_id)
        await reserve_doctors(transaction, locked, [booking])
        set_booking_status(transaction, locked, booking, BookingStatus.ACCEPTED)
        booking.is_agreed_by_phone = True
        booking.is_awaiting_confirmation = True
        booking.responded_at = transaction.now
        record_booking_change(
            transaction, principal.id, locked, booking, "booking.agreedByPhone"
        )
        notify_doctor(
            transaction, locked, booking, "bookingAgreedByPhone", principal.name
        )
        await close_requests_if_filled(transaction, locked)
    return await get_booking(transaction, principal, booking.id)
