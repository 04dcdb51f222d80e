"""The two final statuses, and later corrections to a completion."""

from uuid import UUID

from tercet.assessments.attendance import set_attendance
from tercet.assessments.changes import record_assessment_change
from tercet.assessments.models import AssessmentStatus, Outcome
from tercet.assessments.schemas import (
    AssessmentCancellationRequest,
    AssessmentCompletionRequest,
    AssessmentResponse,
    CompletionUpdateRequest,
)
from tercet.bookings.cancellation import apply_cancellation, cancel_open_requests
from tercet.bookings.locking import LockedAssessment, lock_own_assessment
from tercet.bookings.models import BookingStatus, CancellationReason
from tercet.bookings.notifications import notify_doctor
from tercet.bookings.transitions import set_booking_interval
from tercet.core.errors import ConflictError, InvalidInputError, require_current_version
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation, OrganisationType
from tercet.users.principal import Principal


async def require_payer(transaction: Transaction, org_id: UUID | None) -> None:
    if org_id is None:
        return
    organisation = await transaction.session.get(Organisation, org_id)
    if organisation is None or organisation.type == OrganisationType.AMHP_SERVICE:
        raise InvalidInputError(
            "suggested_payer_invalid",
            "suggestedPayerId must identify a paying organisation",
            field="suggestedPayerId",
        )


async def apply_completion(
    transaction: Transaction,
    principal: Principal,
    locked: LockedAssessment,
    body: AssessmentCompletionRequest,
) -> AssessmentResponse:
    assessment, now = locked.assessment, transaction.now
    if body.assessed_at and body.assessed_at > now:
        raise InvalidInputError(
            "assessed_in_future",
            "assessedAt must not be in the future",
            field="assessedAt",
        )
    await require_payer(transaction, body.suggested_payer_id)
    assessment.status = AssessmentStatus.COMPLETED
    assessment.outcome = body.outcome
    assessment.assessed_at = body.assessed_at or min(now, assessment.scheduled_at)
    assessment.completed_at = now
    assessment.suggested_payer_id = body.suggested_payer_id
    assessment.version += 1
    await cancel_open_requests(
        transaction, principal.id, locked, CancellationReason.ASSESSMENT_COMPLETED
    )
    if body.attended_doctor_ids is not None:
        await set_attendance(
            transaction, principal.id, locked, body.attended_doctor_ids
        )
    for booking in locked.get_bookings(BookingStatus.ACCEPTED):
        set_booking_interval(booking, assessment)
        # Attendance settles a reschedule; a phone agreement still needs confirming.
        booking.is_awaiting_confirmation = not booking.is_accepted_by_doctor
        notify_doctor(transaction, locked, booking, "assessmentCompleted")
    return await record_assessment_change(
        transaction, principal, locked, "assessment.completed"
    )


async def complete_assessment(
    transaction: Transaction,
    principal: Principal,
    assessment_id: UUID,
    body: AssessmentCompletionRequest,
) -> AssessmentResponse:
    locked = await lock_own_assessment(transaction, principal, assessment_id)
    locked.require_open_status()
    return await apply_completion(transaction, principal, locked, body)


async def cancel_assessment(
    transaction: Transaction,
    principal: Principal,
    assessment_id: UUID,
    body: AssessmentCancellationRequest,
) -> AssessmentResponse:
    """Cancel, or complete as not possible so that doctors who travelled can claim."""
    locked = await lock_own_assessment(transaction, principal, assessment_id)
    assessment = locked.assessment
    locked.require_open_status()
    assessment.encrypted_cancellation_reason = (
        transaction.encryptor.encrypt_optional_text(body.reason)
    )
    reason = CancellationReason.ASSESSMENT_CANCELLED
    await cancel_open_requests(transaction, principal.id, locked, reason)
    for booking in locked.get_bookings(BookingStatus.ACCEPTED):
        if booking.doctor_id not in body.travelled_doctor_ids:
            # The text may describe the service user, so only participants get it.
            note = body.reason if booking.is_accepted_by_doctor else None
            await apply_cancellation(
                transaction, principal.id, locked, booking, reason, note
            )
    if body.travelled_doctor_ids:
        completion = AssessmentCompletionRequest(
            outcome=Outcome.NOT_POSSIBLE, attended_doctor_ids=body.travelled_doctor_ids
        )
        return await apply_completion(transaction, principal, locked, completion)
    assessment.status = AssessmentStatus.CANCELLED
    assessment.version += 1
    return await record_assessment_change(
        transaction, principal, locked, "assessment.cancelled"
    )


async def update_completion(
    transaction: Transaction,
    principal: Principal,
    assessment_id: UUID,
    body: CompletionUpdateRequest,
) -> AssessmentResponse:
    locked = await lock_own_assessment(transaction, principal, assessment_id)
    assessment = locked.assessment
    if assessment.status != AssessmentStatus.COMPLETED:
        raise ConflictError(
            "completion_missing",
            f"assessment status must be completed, got {assessment.status}",
        )
    require_current_version(assessment.version, body.version)
    if "suggested_payer_id" in body.model_fields_set:
        await require_payer(transaction, body.suggested_payer_id)
        assessment.suggested_payer_id = body.suggested_payer_id
    if body.attended_doctor_ids is not None:
        await set_attendance(
            transaction, principal.id, locked, body.attended_doctor_ids
        )
    assessment.outcome = body.outcome or assessment.outcome
    assessment.version += 1
    return await record_assessment_change(
        transaction, principal, locked, "assessment.corrected"
    )
