from typing import Annotated
from uuid import UUID

from fastapi import Body

from tercet.assessments import completion, creation, editing, handover, queries
from tercet.assessments.models import AssessmentStatus
from tercet.assessments.schemas import (
    AssessmentCancellationRequest,
    AssessmentCompletionRequest,
    AssessmentCreateRequest,
    AssessmentResponse,
    AssessmentStatusGroup,
    AssessmentSummary,
    AssessmentUpdateRequest,
    CompletionUpdateRequest,
    HoldingExtensionRequest,
    TeamAssessment,
)
from tercet.auth.dependencies import Amhp, VerifiedUser
from tercet.core.fields import Line
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router

router = create_router("assessments")


@router.get("/assessments")
async def list_assessments(
    transaction: RequestTransaction,
    principal: VerifiedUser,
    page: PageQuery,
    status: AssessmentStatus | AssessmentStatusGroup | None = None,
    search: Line | None = None,
) -> Page[AssessmentSummary]:
    """List those in which the caller participates, or an admin's organisation's.

    Open assessments come first, by urgency. `search` matches the reference and the
    AMHP's name.
    """
    return await queries.list_assessments(transaction, principal, page, status, search)


@router.post("/assessments", status_code=201)
async def create_assessment(
    transaction: RequestTransaction, amhp: Amhp, body: AssessmentCreateRequest
) -> AssessmentResponse:
    """422: unknown_postcode, amhp_service_required, holding_power_incomplete,
    holding_start_too_late."""
    return await creation.create_assessment(transaction, amhp, body)


@router.get("/assessments/{assessment_id}")
async def get_assessment(
    transaction: RequestTransaction, principal: VerifiedUser, assessment_id: UUID
) -> AssessmentResponse:
    return await queries.get_assessment(transaction, principal, assessment_id)


@router.patch("/assessments/{assessment_id}")
async def update_assessment(
    transaction: RequestTransaction,
    amhp: Amhp,
    assessment_id: UUID,
    body: AssessmentUpdateRequest,
) -> AssessmentResponse:
    """A new scheduledAt, durationMinutes or postcode reschedules the bookings.

    409: assessment_closed, stale_version, too_many_accepted_doctors,
    doctor_not_approved, booking_overlap.
    """
    return await editing.update_assessment(transaction, amhp, assessment_id, body)


@router.post("/assessments/{assessment_id}/extend-holding-power")
async def extend_holding_power(
    transaction: RequestTransaction,
    amhp: Amhp,
    assessment_id: UUID,
    body: HoldingExtensionRequest,
) -> AssessmentResponse:
    """409: assessment_closed, holding_power_not_extendable."""
    return await editing.extend_holding_power(
        transaction, amhp, assessment_id, body.hours
    )


@router.post("/assessments/{assessment_id}/complete")
async def complete_assessment(
    transaction: RequestTransaction,
    amhp: Amhp,
    assessment_id: UUID,
    body: AssessmentCompletionRequest,
) -> AssessmentResponse:
    """409: assessment_closed.

    422: assessed_in_future, doctor_not_booked, suggested_payer_invalid.
    """
    return await completion.complete_assessment(transaction, amhp, assessment_id, body)


@router.patch("/assessments/{assessment_id}/completion")
async def update_assessment_completion(
    transaction: RequestTransaction,
    amhp: Amhp,
    assessment_id: UUID,
    body: CompletionUpdateRequest,
) -> AssessmentResponse:
    """Correct the outcome, attendance or suggested payer.

    409: completion_missing, attendance_claimed, stale_version.
    """
    return await completion.update_completion(transaction, amhp, assessment_id, body)


@router.post("/assessments/{assessment_id}/cancel")
async def cancel_assessment(
    transaction: RequestTransaction,
    amhp: Amhp,
    assessment_id: UUID,
    body: Annotated[
        AssessmentCancellationRequest,
        Body(default_factory=AssessmentCancellationRequest),
    ],
) -> AssessmentResponse:
    """With travelledDoctorIds, completes with the outcome notPossible instead.

    409: assessment_closed.
    """
    return await completion.cancel_assessment(transaction, amhp, assessment_id, body)


@router.get("/team-assessments")
async def list_team_assessments(
    transaction: RequestTransaction, amhp: Amhp, page: PageQuery
) -> Page[TeamAssessment]:
    """List the colleagues' assessments that the caller can take over."""
    return await handover.list_team_assessments(transaction, amhp, page)


@router.post("/assessments/{assessment_id}/take-over")
async def take_over_assessment(
    transaction: RequestTransaction, amhp: Amhp, assessment_id: UUID
) -> AssessmentResponse:
    return await handover.take_over_assessment(transaction, amhp, assessment_id)
