"""Decides which audit entries a caller can read."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from tercet.assessments.models import Assessment
from tercet.assessments.participants import build_reader_condition
from tercet.audit.models import AuditEntry
from tercet.audit.schemas import AuditScope
from tercet.bookings.models import IS_PARTICIPANT_BOOKING, Booking
from tercet.claims.access import build_claim_scope
from tercet.claims.models import Claim
from tercet.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from tercet.core.transaction import Transaction
from tercet.forms.access import build_form_scope
from tercet.forms.models import Form
from tercet.users.models import Role
from tercet.users.principal import Principal

# Other form actions can concern a draft, which only its creator knows of.
SHARED_FORM_ACTIONS = ("form.shared", "form.signed")


def build_organisation_match(principal: Principal) -> ColumnElement[bool]:
    if principal.role != Role.ADMIN:
        raise ForbiddenError(
            "role_not_permitted",
            f"scope organisation needs role admin, got {principal.role}",
        )
    return AuditEntry.org_id == principal.org_id


def build_assessment_match(
    principal: Principal, assessment_id: UUID
) -> ColumnElement[bool]:
    is_booking_entry = AuditEntry.entity == "booking"
    if principal.role == Role.DOCTOR:
        # A doctor is not told who else was asked.
        is_booking_entry &= AuditEntry.entity_id.in_(
            select(Booking.id).where(
                Booking.assessment_id == assessment_id,
                (Booking.doctor_id == principal.id) | IS_PARTICIPANT_BOOKING,
            )
        )
    return (AuditEntry.assessment_id == assessment_id) & (
        (AuditEntry.entity == "assessment")
        | is_booking_entry
        | AuditEntry.action.in_(SHARED_FORM_ACTIONS)
    )


async def require_readable_record(
    transaction: Transaction, principal: Principal, scope: AuditScope, entity_id: UUID
) -> None:
    if scope == AuditScope.ASSESSMENT:
        condition = (Assessment.id == entity_id) & build_reader_condition(principal)
    elif scope == AuditScope.CLAIM:
        condition = (Claim.id == entity_id) & build_claim_scope(principal)
    else:
        condition = (Form.id == entity_id) & build_form_scope(principal)
    if not await transaction.session.scalar(select(exists().where(condition))):
        raise NotFoundError(scope, entity_id)


async def resolve_scope(
    transaction: Transaction,
    principal: Principal,
    scope: AuditScope | None,
    entity_id: UUID | None,
) -> ColumnElement[bool]:
    """Return the condition that matches the entries of `scope` for `principal`."""
    is_admin = principal.role == Role.ADMIN
    scope = scope or (AuditScope.ORGANISATION if is_admin else AuditScope.OWN)
    if scope in {AuditScope.OWN, AuditScope.ORGANISATION}:
        condition = (
            AuditEntry.actor_id == principal.id
            if scope == AuditScope.OWN
            else build_organisation_match(principal)
        )
        return (
            condition & (AuditEntry.entity_id == entity_id) if entity_id else condition
        )
    if entity_id is None:
        raise InvalidInputError(
            "missing", f"scope {scope} needs entityId", field="entityId"
        )
    await require_readable_record(transaction, principal, scope, entity_id)
    condition = (
        build_assessment_match(principal, entity_id)
        if scope == AuditScope.ASSESSMENT
        else AuditEntry.entity_id == entity_id
    )
    return condition & build_organisation_match(principal) if is_admin else condition
