"""The team list, from which an AMHP takes over a colleague's assessment."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tercet.assessments.changes import record_assessment_change
from tercet.assessments.models import OPEN_STATUSES, Assessment, AssessmentStatus
from tercet.assessments.queries import get_assessment
from tercet.assessments.schemas import AssessmentResponse, TeamAssessment
from tercet.bookings.locking import lock_assessment
from tercet.bookings.models import ACTIVE_STATUSES
from tercet.bookings.notifications import notify_doctor
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.notifications.service import notify_user
from tercet.users.models import User
from tercet.users.principal import Principal

HANDOVER_PERIOD = timedelta(days=14)


def build_team_scope(principal: Principal, now: datetime) -> ColumnElement[bool]:
    is_recently_completed = (Assessment.status == AssessmentStatus.COMPLETED) & (
        Assessment.completed_at > now - HANDOVER_PERIOD
    )
    return Assessment.org_id.in_(principal.org_ids) & (
        Assessment.status.in_(OPEN_STATUSES) | is_recently_completed
    )


async def list_team_assessments(
    transaction: Transaction, principal: Principal, page: PageRequest
) -> Page[TeamAssessment]:
    statement = (
        select(
            Assessment.id,
            Assessment.reference,
            Assessment.status,
            Assessment.district,
            Assessment.scheduled_at,
            User.name.label("amhp_name"),
        )
        .join(User, User.id == Assessment.amhp_id)
        .where(
            build_team_scope(principal, transaction.now),
            Assessment.amhp_id != principal.id,
        )
    )
    return await fetch_page(
        transaction.session,
        statement,
        page,
        # Not urgency_rank: the cursor would reveal a holding power's deadline.
        sort_columns=[
            Assessment.completed_at.is_(None),
            Assessment.scheduled_at,
            Assessment.id,
        ],
        convert_row=lambda row: TeamAssessment(**row._asdict()),
        is_descending=True,
    )


async def take_over_assessment(
    transaction: Transaction, principal: Principal, assessment_id: UUID
) -> AssessmentResponse:
    locked = await lock_assessment(
        transaction, assessment_id, build_team_scope(principal, transaction.now)
    )
    assessment = locked.assessment
    if assessment.amhp_id == principal.id:
        return await get_assessment(transaction, principal, assessment_id)
    previous_amhp = await transaction.session.get_one(User, assessment.amhp_id)
    assessment.amhp_id = principal.id
    assessment.version += 1
    notify_user(
        transaction,
        previous_amhp.id,
        "assessmentTakenOver",
        "/assessments",
        {"reference": assessment.reference, "amhpName": principal.name},
    )
    transaction.emit_event(
        "assessment:changed", [previous_amhp.id], {"assessmentId": assessment.id}
    )
    for booking in locked.bookings:
        if booking.get_effective_status(transaction.now) in ACTIVE_STATUSES:
            notify_doctor(
                transaction, locked, booking, "assessmentTakenOver", principal.name
            )
    return await record_assessment_change(
        transaction,
        principal,
        locked,
        "assessment.takenOver",
        {"previousAmhpName": previous_amhp.name},
    )
