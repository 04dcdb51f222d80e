"""Reads claims, and the assessments that a doctor can claim for."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    case,
    exists,
    func,
    select,
)
from sqlalchemy.orm import aliased

from tercet.assessments.models import Assessment, AssessmentStatus
from tercet.bookings.models import IS_PARTICIPANT_BOOKING, Booking
from tercet.claims.access import build_claim_scope
from tercet.claims.models import (
    Claim,
    ClaimAttachment,
    ClaimEvent,
    ClaimQueue,
    ClaimStatus,
)
from tercet.claims.schemas import (
    ClaimableAssessment,
    ClaimAttachmentResponse,
    ClaimDetail,
    ClaimFilters,
    ClaimHistoryEntry,
    ClaimListItem,
    ClaimListQuery,
    ClaimSort,
)
from tercet.claims.transitions import UNDECIDED_STATUSES
from tercet.core.errors import NotFoundError
from tercet.core.london_time import resolve_london_time
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.text_search import build_folded_match
from tercet.core.transaction import Transaction
from tercet.organisations.models import PAYER_TYPES, Organisation
from tercet.users.models import Role, User
from tercet.users.principal import Principal

ASSESSMENT_COLUMNS = (
    Assessment.id.label("assessment_id"),
    Assessment.reference.label("assessment_reference"),
    Assessment.assessed_at,
    Assessment.district,
    Assessment.service_user_initials,
    Assessment.local_ref,
)

CLAIM_STATEMENT = (
    select(
        Claim.id,
        Claim.reference,
        Claim.status,
        Claim.version,
        Claim.doctor_id,
        Claim.doctor_name,
        Claim.gmc_number,
        Claim.paying_org_id,
        Organisation.name.label("paying_org_name"),
        Claim.fee_type,
        Claim.fee_pence,
        Claim.miles,
        Claim.mileage_rate_pence,
        Claim.mileage_pence,
        Claim.expenses_pence,
        Claim.expenses_description,
        Claim.total_pence,
        Claim.rejection_reason,
        Claim.submitted_at,
        Claim.paid_on,
        Claim.payment_reference,
        *ASSESSMENT_COLUMNS,
    )
    .join(Assessment, Assessment.id == Claim.assessment_id)
    .join(Organisation, Organisation.id == Claim.paying_org_id)
)

STATEMENTS_BY_ROLE: dict[Role, Select[*tuple[Any, ...]]] = {
    Role.ADMIN: CLAIM_STATEMENT.add_columns(
        Claim.flags, Claim.return_trip_miles, Claim.duplicate_reference
    ),
    # A draft is hidden while the AMHP records that its doctor did not attend.
    Role.DOCTOR: CLAIM_STATEMENT.where(
        (Claim.status != ClaimStatus.DRAFT)
        | exists().where(
            Booking.assessment_id == Claim.assessment_id,
            Booking.doctor_id == Claim.doctor_id,
            IS_PARTICIPANT_BOOKING,
        )
    ),
}

INBOX_SORT_COLUMNS: dict[ClaimSort, SQLColumnExpression[Any]] = {
    ClaimSort.SUBMITTED_AT: Claim.submitted_at,
    ClaimSort.ASSESSED_AT: Claim.assessed_at,
    ClaimSort.TOTAL_PENCE: Claim.total_pence,
    ClaimSort.DOCTOR_NAME: Claim.doctor_name,
}

# A doctor's list starts with the claims that wait for the doctor.
DOCTOR_STATUS_ORDER = (
    ClaimStatus.REJECTED,
    ClaimStatus.DRAFT,
    ClaimStatus.SUBMITTED,
    ClaimStatus.UNDER_REVIEW,
    ClaimStatus.APPROVED,
    ClaimStatus.PAID,
)
STATUS_PRIORITY = case(
    {status.value: -index for index, status in enumerate(DOCTOR_STATUS_ORDER)},
    value=Claim.status,
)

PreviousAssessment = aliased(Assessment)

LAST_PAYER_ID = (
    select(Claim.paying_org_id)
    .join(PreviousAssessment, PreviousAssessment.id == Claim.assessment_id)
    .where(
        Claim.doctor_id == Booking.doctor_id,
        PreviousAssessment.org_id == Assessment.org_id,
    )
    .order_by(Claim.submitted_at.desc().nulls_last(), Claim.number.desc())
    .limit(1)
    .scalar_subquery()
)

CLAIMABLE_STATEMENT = (
    select(
        *ASSESSMENT_COLUMNS,
        func.coalesce(
            Assessment.suggested_payer_id,
            LAST_PAYER_ID,
            case((Organisation.type.in_(PAYER_TYPES), Organisation.id)),
        ).label("suggested_payer_id"),
    )
    .select_from(Booking)
    .join(Assessment, Assessment.id == Booking.assessment_id)
    .join(Organisation, Organisation.id == Assessment.org_id)
    .where(
        IS_PARTICIPANT_BOOKING,
        Assessment.status == AssessmentStatus.COMPLETED,
        ~exists().where(
            Claim.doctor_id == Booking.doctor_id,
            Claim.assessment_id == Booking.assessment_id,
        ),
    )
)


def build_filter_conditions(filters: ClaimFilters) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.queue:
        conditions.append(Claim.queue == filters.queue)
    if filters.status:
        conditions.append(Claim.status == filters.status)
    if filters.assessment_id:
        conditions.append(Claim.assessment_id == filters.assessment_id)
    if filters.search:
        conditions.append(build_folded_match(Claim.search_text, filters.search))
    if filters.is_flagged is not None:
        conditions.append(
            Claim.flags != [] if filters.is_flagged else Claim.flags == []
        )
    if filters.assessed_from:
        start = resolve_london_time(filters.assessed_from)
        conditions.append(Claim.assessed_at >= start)
    if filters.assessed_to:
        end = resolve_london_time(filters.assessed_to + timedelta(days=1))
        conditions.append(Claim.assessed_at < end)
    if filters.paid_from:
        conditions.append(Claim.paid_on >= filters.paid_from)
    if filters.paid_to:
        conditions.append(Claim.paid_on <= filters.paid_to)
    return conditions


def get_queue(status: ClaimStatus) -> ClaimQueue | None:
    if status == ClaimStatus.DRAFT:
        return None
    return ClaimQueue.TO_REVIEW if status in UNDECIDED_STATUSES else ClaimQueue(status)


def build_claims_statement(
    principal: Principal, filters: ClaimFilters
) -> Select[*tuple[Any, ...]]:
    if principal.role == Role.ADMIN and filters.status and not filters.queue:
        # The inbox indexes hold the queue, not the status.
        filters = filters.model_copy(update={"queue": get_queue(filters.status)})
    return STATEMENTS_BY_ROLE[principal.role].where(
        build_claim_scope(principal), *build_filter_conditions(filters)
    )


async def list_claims(
    transaction: Transaction, principal: Principal, query: ClaimListQuery
) -> Page[ClaimListItem]:
    """List an admin's inbox in the requested order, or a doctor's claims by status."""
    is_doctor = principal.role == Role.DOCTOR
    return await fetch_page(
        transaction.session,
        build_claims_statement(principal, query),
        PageRequest(query.cursor, query.limit),
        sort_columns=(
            [STATUS_PRIORITY, Claim.assessed_at, Claim.number]
            if is_doctor
            else [INBOX_SORT_COLUMNS[query.sort], Claim.number]
        ),
        convert_row=lambda row: ClaimListItem(**row._asdict()),
        is_descending=is_doctor or query.order == "desc",
    )


async def list_claimable_assessments(
    transaction: Transaction, doctor: Principal, page: PageRequest
) -> Page[ClaimableAssessment]:
    return await fetch_page(
        transaction.session,
        CLAIMABLE_STATEMENT.where(Booking.doctor_id == doctor.id),
        page,
        sort_columns=[Assessment.assessed_at, Assessment.id],
        convert_row=ClaimableAssessment.model_validate,
        is_descending=True,
    )


async def fetch_history(
    transaction: Transaction, principal: Principal, claim_id: UUID
) -> list[ClaimHistoryEntry]:
    statement = (
        select(
            ClaimEvent.status,
            ClaimEvent.at,
            ClaimEvent.by_user_id,
            User.name.label("by_user_name"),
            ClaimEvent.reason,
            ClaimEvent.amounts,
        )
        .join(User, User.id == ClaimEvent.by_user_id)
        .where(ClaimEvent.claim_id == claim_id)
        .order_by(ClaimEvent.version)
    )
    if principal.role == Role.ADMIN:
        statement = statement.where(
            ClaimEvent.paying_org_id == principal.org_id,
            ClaimEvent.status != ClaimStatus.DRAFT,
        )
    rows = await transaction.session.execute(statement)
    return [ClaimHistoryEntry.model_validate(row) for row in rows]


async def fetch_attachments(
    transaction: Transaction, claim_id: UUID
) -> list[ClaimAttachmentResponse]:
    attachments = await transaction.session.scalars(
        select(ClaimAttachment)
        .where(ClaimAttachment.claim_id == claim_id)
        .order_by(ClaimAttachment.created_at, ClaimAttachment.id)
    )
    decrypt_text = transaction.encryptor.decrypt_text
    return [
        ClaimAttachmentResponse(
            id=attachment.id,
            file_name=decrypt_text(attachment.encrypted_file_name),
            media_type=attachment.media_type,
            size_bytes=attachment.size_bytes,
        )
        for attachment in attachments
    ]


async def get_claim(
    transaction: Transaction, principal: Principal, claim_id: UUID
) -> ClaimDetail:
    result = await transaction.session.execute(
        STATEMENTS_BY_ROLE[principal.role].where(
            Claim.id == claim_id, build_claim_scope(principal)
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("claim", claim_id)
    return ClaimDetail(
        **row._asdict(),
        history=await fetch_history(transaction, principal, claim_id),
        attachments=await fetch_attachments(transaction, claim_id),
    )
