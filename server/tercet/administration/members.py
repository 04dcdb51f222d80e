"""An admin's reads of the members of their organisation."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select

from tercet.administration.memberships import select_successor_organisation
from tercet.administration.schemas import (
    Member,
    MemberGroup,
    MemberSummary,
    MemberTotals,
    MemberVerification,
)
from tercet.core.errors import NotFoundError
from tercet.core.london_time import get_london_date
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.text_search import build_text_match
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.models import (
    DoctorProfile,
    Membership,
    ProfileChange,
    User,
    UserStatus,
    Verification,
)
from tercet.users.principal import Principal

APPROVAL_WARNING_PERIOD = timedelta(days=90)
INACTIVE_STATUSES = (UserStatus.REJECTED, UserStatus.SUSPENDED, UserStatus.CLOSED)

IS_VERIFIED = User.status == UserStatus.VERIFIED
HAS_SECOND_FACTOR = User.second_factor_enabled_at.is_not(None)
CONTACT_EMAIL = case((User.status != UserStatus.CLOSED, User.email))


def build_review_time(admin: Principal) -> ColumnElement[Any]:
    """Build the instant since which a member has awaited `admin`, or null."""
    return case(
        (User.status == UserStatus.PENDING, User.created_at),
        (
            IS_VERIFIED & (User.verifying_org_id == admin.org_id),
            ProfileChange.requested_at,
        ),
    )


def select_members(admin: Principal) -> Select[*tuple[Any, ...]]:
    return (
        select(
            User.id,
            User.role,
            User.status,
            User.name,
            CONTACT_EMAIL.label("email"),
            User.email_confirmed_at.is_not(None).label("is_email_confirmed"),
            DoctorProfile.gmc_number,
            DoctorProfile.s12_expiry_date,
            build_review_time(admin).label("review_requested_at"),
        )
        .select_from(Membership)
        .join(User, User.id == Membership.user_id)
        .outerjoin(DoctorProfile, DoctorProfile.user_id == User.id)
        .outerjoin(ProfileChange, ProfileChange.user_id == User.id)
        .where(Membership.org_id == admin.org_id)
    )


async def list_members(
    transaction: Transaction,
    admin: Principal,
    page: PageRequest,
    group: MemberGroup | None,
    search: str,
) -> Page[MemberSummary]:
    """List the pending group by longest wait, and any other by name."""
    review_time = build_review_time(admin)
    conditions_by_group = {
        MemberGroup.PENDING: review_time.is_not(None),
        MemberGroup.ACTIVE: IS_VERIFIED,
        MemberGroup.INACTIVE: User.status.in_(INACTIVE_STATUSES),
    }
    search_text = func.concat_ws(
        " ", User.name, CONTACT_EMAIL, DoctorProfile.gmc_number
    )
    statement = select_members(admin).where(build_text_match(search_text, search))
    if group:
        statement = statement.where(conditions_by_group[group])
    return await fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=[
            review_time if group == MemberGroup.PENDING else User.name,
            User.id,
        ],
        convert_row=MemberSummary.model_validate,
    )


async def get_member_totals(transaction: Transaction, admin: Principal) -> MemberTotals:
    warning_date = get_london_date(transaction.now) + APPROVAL_WARNING_PERIOD
    is_expiring = DoctorProfile.s12_expiry_date <= warning_date
    result = await transaction.session.execute(
        select_members(admin).with_only_columns(
            func.count(build_review_time(admin)).label("pending_count"),
            func.count().filter(IS_VERIFIED).label("active_count"),
            func.count()
            .filter(IS_VERIFIED, HAS_SECOND_FACTOR)
            .label("second_factor_count"),
            func.count()
            .filter(IS_VERIFIED, is_expiring)
            .label("expiring_approval_count"),
        )
    )
    return MemberTotals.model_validate(result.one())


async def list_verifications(
    transaction: Transaction, admin: Principal, user_id: UUID
) -> list[MemberVerification]:
    """List the records that the organisation of `admin` made, newest first."""
    rows = await transaction.session.execute(
        select(Verification.__table__, User.name.label("admin_name"))
        .join(User, User.id == Verification.admin_id)
        .where(Verification.user_id == user_id, User.verifying_org_id == admin.org_id)
        .order_by(Verification.verified_at.desc())
    )
    return [MemberVerification.model_validate(row) for row in rows]


async def get_member(
    transaction: Transaction, admin: Principal, user_id: UUID
) -> Member:
    is_managed = User.verifying_org_id == admin.org_id
    successor_org_name = (
        select_successor_organisation(user_id, admin.org_id)
        .with_only_columns(Organisation.name)
        .correlate(None)
        .scalar_subquery()
    )
    result = await transaction.session.execute(
        select_members(admin)
        .add_columns(
            User.phones,
            User.version,
            User.created_at,
            HAS_SECOND_FACTOR.label("is_second_factor_enabled"),
            Organisation.name.label("verifying_org_name"),
            is_managed.label("is_managed"),
            case((is_managed, User.status_reason)).label("status_reason"),
            case((is_managed, successor_org_name)).label("successor_org_name"),
            ProfileChange,
        )
        .join(Organisation, Organisation.id == User.verifying_org_id)
        .where(User.id == user_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("member", user_id)
    return Member(
        **row._asdict(),
        pending_change=row.ProfileChange if row.review_requested_at else None,
        verifications=await list_verifications(transaction, admin, user_id),
    )
