"""What a doctor does with a claim: create, edit, delete and submit it."""

from uuid import UUID

from sqlalchemy import desc, select
from sqlalchemy.exc import IntegrityError

from tercet.assessments.models import Assessment, AssessmentStatus
from tercet.bookings.models import IS_PARTICIPANT_BOOKING, Booking
from tercet.claims.access import lock_claim
from tercet.claims.attachments import delete_attachments
from tercet.claims.flags import flag_claim
from tercet.claims.models import Claim, ClaimAttachment, ClaimStatus
from tercet.claims.notifications import emit_claim_changed, notify_submission
from tercet.claims.pricing import price_claim
from tercet.claims.queries import get_claim
from tercet.claims.schemas import (
    ClaimCreate,
    ClaimDetail,
    ClaimSubmission,
    ClaimUpdate,
)
from tercet.claims.transitions import (
    add_history_entry,
    apply_transition,
    audit_claim_action,
    require_editable,
    require_transition,
)
from tercet.core.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    require_current_version,
)
from tercet.core.transaction import Transaction
from tercet.organisations.rates import fetch_rate_schedules
from tercet.users.models import DoctorProfile
from tercet.users.principal import Principal


async def refresh_claim(
    transaction: Transaction, doctor: Principal, claim: Claim
) -> None:
    """Check that the doctor attended, then copy the current particulars and rates."""
    result = await transaction.session.execute(
        select(
            Assessment.status,
            Assessment.assessed_at,
            DoctorProfile.gmc_number,
            IS_PARTICIPANT_BOOKING.label("has_attended"),
        )
        .select_from(Assessment)
        .join(Booking, Booking.assessment_id == Assessment.id)
        .join(DoctorProfile, DoctorProfile.user_id == Booking.doctor_id)
        .where(Assessment.id == claim.assessment_id, Booking.doctor_id == doctor.id)
        .order_by(desc("has_attended"))
    )
    attendance = result.first()
    if attendance is None:
        raise NotFoundError("assessment", claim.assessment_id)
    if attendance.status != AssessmentStatus.COMPLETED or not attendance.has_attended:
        raise ConflictError(
            "assessment_not_claimable",
            "the assessment must be completed and the doctor's booking accepted",
        )
    claim.doctor_name = doctor.name
    claim.gmc_number = attendance.gmc_number
    claim.assessed_at = attendance.assessed_at
    price_claim(claim, await fetch_rate_schedules(transaction, claim.paying_org_id))


async def create_claim(
    transaction: Transaction, doctor: Principal, body: ClaimCreate
) -> ClaimDetail:
    """Create a draft. A repeated `body.id` returns the claim that has it."""
    claim = Claim(
        **body.model_dump(),
        doctor_id=doctor.id,
        status=ClaimStatus.DRAFT,
        created_at=transaction.now,
    )
    await refresh_claim(transaction, doctor, claim)
    try:
        async with transaction.session.begin_nested():
            transaction.session.add(claim)
    except IntegrityError as error:
        existing_id = await transaction.session.scalar(
            select(Claim.id).filter_by(
                doctor_id=doctor.id, assessment_id=body.assessment_id
            )
        )
        if existing_id == body.id:
            return await get_claim(transaction, doctor, body.id)
        raise ConflictError(
            "claim_already_exists",
            f"a claim with id {body.id} or assessmentId {body.assessment_id} exists",
        ) from error
    add_history_entry(transaction, doctor, claim)
    audit_claim_action(transaction, doctor, "claim.created", claim)
    emit_claim_changed(transaction, claim)
    return await get_claim(transaction, doctor, claim.id)


async def update_claim(
    transaction: Transaction, doctor: Principal, claim_id: UUID, body: ClaimUpdate
) -> ClaimDetail:
    claim = await lock_claim(transaction, doctor, claim_id)
    require_editable(claim)
    require_current_version(claim.version, body.version)
    if body.paying_org_id not in {None, claim.paying_org_id}:
        claim.submitted_at = None
    for name, value in body.model_dump(exclude={"version"}, exclude_none=True).items():
        setattr(claim, name, value)
    # Until it is priced, the row would violate the constraint on its total.
    with transaction.session.no_autoflush:
        await refresh_claim(transaction, doctor, claim)
    claim.version += 1
    audit_claim_action(transaction, doctor, "claim.updated", claim)
    emit_claim_changed(transaction, claim)
    return await get_claim(transaction, doctor, claim.id)


async def delete_claim(
    transaction: Transaction, doctor: Principal, claim_id: UUID
) -> None:
    claim = await lock_claim(transaction, doctor, claim_id)
    if claim.status != ClaimStatus.DRAFT:
        raise ConflictError(
            "claim_read_only", f"status must be draft, got {claim.status}"
        )
    await delete_attachments(transaction, ClaimAttachment.claim_id == claim.id)
    await transaction.session.delete(claim)
    audit_claim_action(transaction, doctor, "claim.deleted", claim)
    emit_claim_changed(transaction, claim)


async def submit_claim(
    transaction: Transaction, doctor: Principal, claim_id: UUID, body: ClaimSubmission
) -> ClaimDetail:
    claim = await lock_claim(transaction, doctor, claim_id)
    require_transition(claim, ClaimStatus.SUBMITTED, body.version)
    if not body.is_declaration_accepted:
        raise InvalidInputError(
            "claim_declaration_required",
            "isDeclarationAccepted must be true",
            field="isDeclarationAccepted",
        )
    # Serialises with an attendance edit, which locks the assessment.
    await transaction.session.execute(
        select(Assessment.id)
        .where(Assessment.id == claim.assessment_id)
        .with_for_update(read=True)
    )
    await refresh_claim(transaction, doctor, claim)
    await flag_claim(transaction, claim)
    claim.submitted_at = transaction.now
    claim.rejection_reason = None
    apply_transition(transaction, doctor, claim, ClaimStatus.SUBMITTED)
    await notify_submission(transaction, claim)
    return await get_claim(transaction, doctor, claim.id)
