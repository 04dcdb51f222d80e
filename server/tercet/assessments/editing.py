"""Edits to an assessment: its details, time, place and holding power."""

from typing import Any
from uuid import UUID

from tercet.assessments.changes import (
    record_assessment_change,
    set_holding_power,
    set_postcode,
    set_scheduled_time,
    update_deadline,
)
from tercet.assessments.holding_powers import calculate_extension_cutoff
from tercet.assessments.models import Assessment
from tercet.assessments.schemas import AssessmentResponse, AssessmentUpdateRequest
from tercet.bookings.cancellation import close_requests_if_filled, record_expiries
from tercet.bookings.eligibility import reserve_doctors
from tercet.bookings.locking import LockedAssessment, lock_own_assessment
from tercet.bookings.models import ACTIVE_STATUSES, BookingStatus
from tercet.bookings.notifications import notify_doctor
from tercet.bookings.transitions import set_booking_interval
from tercet.core.errors import ConflictError, require_current_version
from tercet.core.transaction import Transaction
from tercet.users.principal import Principal

# The fields that are copied to the assessment as they are.
PLAIN_FIELDS = {
    "service_user_initials",
    "local_ref",
    "duration_minutes",
    "required_doctor_count",
    "expertise",
}


def get_schedule(assessment: Assessment) -> tuple[Any, ...]:
    """Return the values that a doctor agrees to by accepting."""
    return assessment.scheduled_at, assessment.duration_minutes, assessment.postcode


async def apply_fields(
    transaction: Transaction, assessment: Assessment, body: AssessmentUpdateRequest
) -> None:
    if body.postcode:
        await set_postcode(transaction, assessment, body.postcode)
    if body.scheduled_at and body.scheduled_at != assessment.scheduled_at:
        set_scheduled_time(assessment, body.scheduled_at)
    for name, value in body.model_dump(include=PLAIN_FIELDS, exclude_none=True).items():
        setattr(assessment, name, value)
    if "meeting_details" in body.model_fields_set:
        assessment.encrypted_meeting_details = (
            transaction.encryptor.encrypt_optional_text(body.meeting_details)
        )
    if body.holding_power is None and "holding_power" in body.model_fields_set:
        set_holding_power(assessment, None, None, transaction.now)
    elif body.holding_power or body.holding_started_at:
        set_holding_power(
            assessment,
            body.holding_power or assessment.holding_power,
            body.holding_started_at or assessment.holding_started_at,
            transaction.now,
        )


async def reschedule_bookings(
    transaction: Transaction, locked: LockedAssessment
) -> None:
    """Move the active bookings. Accepted ones then await the doctor's confirmation."""
    await record_expiries(transaction, locked)
    for booking in locked.get_bookings(*ACTIVE_STATUSES):
        set_booking_interval(booking, locked.assessment)
        booking.is_awaiting_confirmation = booking.status == BookingStatus.ACCEPTED
        booking.version += 1
        notify_doctor(transaction, locked, booking, "bookingRescheduled")
    await reserve_doctors(
        transaction, locked, locked.get_bookings(BookingStatus.ACCEPTED)
    )


async def update_assessment(
    transaction: Transaction,
    principal: Principal,
    assessment_id: UUID,
    body: AssessmentUpdateRequest,
) -> AssessmentResponse:
    locked = await lock_own_assessment(transaction, principal, assessment_id)
    assessment = locked.assessment
    locked.require_open_status()
    require_current_version(assessment.version, body.version)
    previous_schedule = get_schedule(assessment)
    previous_doctor_count = assessment.required_doctor_count
    await apply_fields(transaction, assessment, body)
    assessment.version += 1
    if locked.count_vacancies() < 0:
        raise ConflictError(
            "too_many_accepted_doctors",
            "requiredDoctorCount must not be below the number of accepted bookings",
            field="requiredDoctorCount",
        )
    if assessment.required_doctor_count > previous_doctor_count:
        assessment.filled_at = None
    await close_requests_if_filled(transaction, locked)
    action = "assessment.updated"
    if get_schedule(assessment) != previous_schedule:
        action = "assessment.rescheduled"
        await reschedule_bookings(transaction, locked)
    return await record_assessment_change(transaction, principal, locked, action)


async def extend_holding_power(
    transaction: Transaction, principal: Principal, assessment_id: UUID, hours: int
) -> AssessmentResponse:
    """Record an extension of `hours`, which replaces any earlier one."""
    locked = await lock_own_assessment(transaction, principal, assessment_id)
    assessment = locked.assessment
    locked.require_open_status()
    cutoff = calculate_extension_cutoff(
        assessment.holding_power, assessment.holding_started_at
    )
    if cutoff is None or transaction.now >= cutoff:
        raise ConflictError(
            "holding_power_not_extendable",
            "holdingPower must be section135 or section136, within its first 24 hours",
        )
    assessment.holding_extension_hours = hours
    assessment.version += 1
    update_deadline(assessment)
    return await record_assessment_change(
        transaction, principal, locked, "assessment.extended", {"hours": hours}
    )
