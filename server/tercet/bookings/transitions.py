"""The booking state machine, and the assessment status that derives from it."""

from datetime import datetime, timedelta
from uuid import UUID

from tercet.assessments.models import Assessment, AssessmentStatus
from tercet.audit.service import record_audit_entry
from tercet.bookings.locking import LockedAssessment
from tercet.bookings.models import (
    ACTIVE_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
)
from tercet.core.errors import ConflictError
from tercet.core.transaction import Transaction

TRANSITIONS: dict[BookingStatus, set[BookingStatus]] = {
    BookingStatus.REQUESTED: {
        BookingStatus.ACCEPTED,
        BookingStatus.DECLINED,
        BookingStatus.CANCELLED,
        BookingStatus.EXPIRED,
    },
    BookingStatus.ACCEPTED: {BookingStatus.CANCELLED},
    BookingStatus.DECLINED: set(),
    BookingStatus.CANCELLED: set(),
    BookingStatus.EXPIRED: set(),
}

# Any other action emits "booking:changed".
EVENT_BY_ACTION = {
    "booking.requested": "booking:requested",
    "booking.agreedByPhone": "booking:requested",
    "booking.accepted": "booking:responded",
    "booking.declined": "booking:responded",
    "booking.confirmed": "booking:responded",
    "booking.withdrawn": "booking:responded",
    "booking.expired": "booking:expired",
}


def require_transition(booking: Booking, target: BookingStatus, now: datetime) -> None:
    status = booking.get_effective_status(now)
    if target in TRANSITIONS[status]:
        return
    is_filled = booking.cancellation_reason == CancellationReason.FILLED
    raise ConflictError(
        "assessment_filled" if is_filled else f"booking_{status}",
        f"booking status cannot change from {status} to {target}",
    )


def set_booking_status(
    transaction: Transaction,
    locked: LockedAssessment,
    booking: Booking,
    status: BookingStatus,
    note: str | None = None,
) -> None:
    booking.status = status
    booking.is_awaiting_confirmation = False
    booking.encrypted_note = transaction.encryptor.encrypt_optional_text(note)
    if locked.assessment.is_open:
        is_booked = bool(locked.get_bookings(BookingStatus.ACCEPTED))
        locked.assessment.status = (
            AssessmentStatus.BOOKED if is_booked else AssessmentStatus.BOOKING
        )


def set_booking_interval(booking: Booking, assessment: Assessment) -> None:
    """Occupy the assessment's duration, or only the part before its completion."""
    starts_at = assessment.scheduled_at
    ends_at = starts_at + timedelta(minutes=assessment.duration_minutes)
    booking.starts_at = starts_at
    booking.ends_at = max(starts_at, min(ends_at, assessment.completed_at or ends_at))


def record_booking_change(
    transaction: Transaction,
    actor_id: UUID | None,
    locked: LockedAssessment,
    booking: Booking,
    action: str,
) -> None:
    """Audit `action` and emit its socket event to the doctor and the AMHP."""
    assessment = locked.assessment
    record_audit_entry(
        transaction,
        actor_id,
        action,
        booking.id,
        org_id=assessment.org_id,
        assessment_id=assessment.id,
        details={"doctorName": locked.doctors[booking.doctor_id].name},
    )
    transaction.emit_event(
        EVENT_BY_ACTION.get(action, "booking:changed"),
        [booking.doctor_id, assessment.amhp_id],
        {"bookingId": booking.id, "assessmentId": assessment.id},
    )


def emit_assessment_change(transaction: Transaction, locked: LockedAssessment) -> None:
    """Make the AMHP and every doctor with an active booking refetch."""
    doctor_ids = [item.doctor_id for item in locked.get_bookings(*ACTIVE_STATUSES)]
    transaction.emit_event(
        "assessment:changed",
        [locked.assessment.amhp_id, *doctor_ids],
        {"assessmentId": locked.assessment.id},
    )
