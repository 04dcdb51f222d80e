"""The steps that several changes to an assessment share."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from pydantic import JsonValue

from tercet.assessments.holding_powers import FIRST_REMINDER_OFFSET, calculate_deadline
from tercet.assessments.models import Assessment, HoldingPower
from tercet.assessments.queries import get_assessment
from tercet.assessments.schemas import AssessmentResponse
from tercet.audit.service import record_audit_entry
from tercet.bookings.locking import LockedAssessment
from tercet.bookings.transitions import emit_assessment_change
from tercet.core.errors import InvalidInputError
from tercet.core.transaction import Transaction
from tercet.postcodes.service import get_district, resolve_postcode
from tercet.users.principal import Principal

COMPLETION_REMINDER_DELAY = timedelta(hours=24)


async def set_postcode(
    transaction: Transaction, assessment: Assessment, postcode: str
) -> None:
    location = await resolve_postcode(transaction, postcode)
    assessment.postcode = postcode
    assessment.district = get_district(postcode)
    assessment.lat, assessment.lng = location.lat, location.lng


def set_scheduled_time(assessment: Assessment, scheduled_at: datetime) -> None:
    assessment.scheduled_at = scheduled_at
    assessment.completion_reminder_at = scheduled_at + COMPLETION_REMINDER_DELAY


def set_holding_power(
    assessment: Assessment,
    power: HoldingPower | None,
    started_at: datetime | None,
    now: datetime,
) -> None:
    if (power is None) != (started_at is None):
        raise InvalidInputError(
            "holding_power_incomplete",
            "holdingPower and holdingStartedAt must be set together",
            field="holdingStartedAt" if power else "holdingPower",
        )
    # A start entered a day late would overstate the time left.
    if started_at and started_at > max(now, assessment.scheduled_at):
        raise InvalidInputError(
            "holding_start_too_late",
            "holdingStartedAt must not be after both the current time and scheduledAt",
            field="holdingStartedAt",
        )
    if power != assessment.holding_power:
        assessment.holding_extension_hours = None
    assessment.holding_power, assessment.holding_started_at = power, started_at
    update_deadline(assessment)


def update_deadline(assessment: Assessment) -> None:
    """Recalculate `deadline_at`, and restart its reminders if it changed."""
    deadline_at = None
    if assessment.holding_power and assessment.holding_started_at:
        deadline_at = calculate_deadline(
            assessment.holding_power,
            assessment.holding_started_at,
            assessment.holding_extension_hours,
        )
    if deadline_at != assessment.deadline_at:
        assessment.deadline_at = deadline_at
        assessment.deadline_reminder_at = (
            deadline_at - FIRST_REMINDER_OFFSET if deadline_at else None
        )


async def record_assessment_change(
    transaction: Transaction,
    principal: Principal,
    locked: LockedAssessment,
    action: str,
    details: Mapping[str, JsonValue] | None = None,
) -> AssessmentResponse:
    """Audit `action`, emit its socket event and return the changed assessment."""
    assessment = locked.assessment
    record_audit_entry(
        transaction,
        principal.id,
        action,
        assessment.id,
        org_id=assessment.org_id,
        assessment_id=assessment.id,
        details=details,
    )
    emit_assessment_change(transaction, locked)
    return await get_assessment(transaction, principal, assessment.id)
