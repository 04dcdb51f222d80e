"""Reads of the assessments that the caller can see in full."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, func, select, true
from sqlalchemy.orm import aliased

from tercet.assessments.holding_powers import calculate_extension_cutoff
from tercet.assessments.models import OPEN_STATUSES, Assessment, AssessmentStatus
from tercet.assessments.participants import build_reader_condition
from tercet.assessments.schemas import (
    AssessmentResponse,
    AssessmentStatusGroup,
    AssessmentSummary,
)
from tercet.bookings.models import Booking, BookingStatus
from tercet.bookings.queries import EFFECTIVE_STATUS, list_booking_summaries
from tercet.core.errors import NotFoundError
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.text_search import build_folded_match
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.postcodes.models import PostcodeDistrict
from tercet.users.models import User
from tercet.users.principal import Principal

Payer = aliased(Organisation)


def build_booking_count(status: BookingStatus) -> ColumnElement[int]:
    return (
        select(func.count())
        .where(Booking.assessment_id == Assessment.id, EFFECTIVE_STATUS.in_([status]))
        .correlate(Assessment)
        .scalar_subquery()
    )


SELECT_SUMMARIES: Select[*tuple[Any, ...]] = select(
    Assessment.id,
    Assessment.reference,
    Assessment.status,
    Assessment.amhp_id,
    User.name.label("amhp_name"),
    Assessment.org_id,
    Assessment.district,
    Assessment.postcode,
    Assessment.scheduled_at,
    Assessment.service_user_initials,
    Assessment.local_ref,
    Assessment.required_doctor_count,
    build_booking_count(BookingStatus.ACCEPTED).label("accepted_doctor_count"),
    build_booking_count(BookingStatus.REQUESTED).label("open_request_count"),
    Assessment.holding_power,
    Assessment.holding_started_at,
    Assessment.deadline_at,
    Assessment.outcome,
).join_from(Assessment, User, User.id == Assessment.amhp_id)

# The LIMIT stops the planner from hashing every user to find a few AMHPs.
AMHP_NAME = (
    select(User.folded_name)
    .where(User.id == Assessment.amhp_id)
    .correlate(Assessment)
    .limit(1)
    .lateral("amhp")
)

SELECT_ASSESSMENTS = (
    SELECT_SUMMARIES.add_columns(
        Assessment.lat,
        Assessment.lng,
        Assessment.duration_minutes,
        Assessment.expertise,
        Assessment.encrypted_meeting_details,
        Assessment.holding_extension_hours,
        Assessment.assessed_at,
        Assessment.suggested_payer_id,
        Assessment.encrypted_cancellation_reason,
        Assessment.version,
        Assessment.created_at,
        User.phones.label("amhp_phones"),
        Organisation.name.label("organisation_name"),
        Payer.name.label("suggested_payer_name"),
        PostcodeDistrict.area_name,
    )
    .join(Organisation, Organisation.id == Assessment.org_id)
    .outerjoin(Payer, Payer.id == Assessment.suggested_payer_id)
    .outerjoin(PostcodeDistrict, PostcodeDistrict.district == Assessment.district)
)


async def get_assessment(
    transaction: Transaction, principal: Principal, assessment_id: UUID
) -> AssessmentResponse:
    result = await transaction.session.execute(
        SELECT_ASSESSMENTS.where(
            Assessment.id == assessment_id, build_reader_condition(principal)
        ),
        {"now": transaction.now},
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("assessment", assessment_id)
    decrypt = transaction.encryptor.decrypt_optional_text
    return AssessmentResponse(
        **row._asdict(),
        meeting_details=decrypt(row.encrypted_meeting_details),
        cancellation_reason=decrypt(row.encrypted_cancellation_reason),
        extendable_until=calculate_extension_cutoff(
            row.holding_power, row.holding_started_at
        ),
        bookings=await list_booking_summaries(transaction, principal, assessment_id),
    )


def build_search_match(principal: Principal, search: str) -> ColumnElement[bool]:
    # `search` travels in the URL, so it never matches service user data.
    folded_text = AMHP_NAME.c.folded_name + " " + func.lower(Assessment.reference)
    # As a subquery, the search reads an index in place of every candidate row.
    matching_ids = (
        select(Assessment.id)
        .join(AMHP_NAME, true())
        .where(
            build_reader_condition(principal), build_folded_match(folded_text, search)
        )
        .correlate(None)
    )
    return Assessment.id == any_(func.array(matching_ids.scalar_subquery()))


async def list_assessments(
    transaction: Transaction,
    principal: Principal,
    page: PageRequest,
    status: AssessmentStatus | AssessmentStatusGroup | None,
    search: str | None,
) -> Page[AssessmentSummary]:
    statement = SELECT_SUMMARIES.where(build_reader_condition(principal))
    if status == AssessmentStatusGroup.OPEN:
        statement = statement.where(Assessment.status.in_(OPEN_STATUSES))
    elif status == AssessmentStatusGroup.CLOSED:
        statement = statement.where(Assessment.status.not_in(OPEN_STATUSES))
    elif status:
        statement = statement.where(Assessment.status == status)
    if search:
        statement = statement.where(build_search_match(principal, search))
    return await fetch_page(
        transaction.session,
        statement.params(now=transaction.now),
        page,
        sort_columns=[Assessment.urgency_rank, Assessment.id],
        convert_row=lambda row: AssessmentSummary(**row._asdict()),
    )
