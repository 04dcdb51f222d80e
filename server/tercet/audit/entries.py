"""Lists and exports audit entries."""

import json
from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, Row, Select, any_, func, or_, select, union_all
from sqlalchemy.orm import aliased

from tercet.assessments.models import Assessment
from tercet.audit.models import AuditEntry
from tercet.audit.schemas import AuditEntrySummary, AuditFilter, AuditScope
from tercet.audit.scopes import build_organisation_match, resolve_scope
from tercet.audit.service import record_audit_entry
from tercet.claims.models import Claim
from tercet.core.csv_export import stream_csv
from tercet.core.date_range import build_date_range_match, require_ordered_dates
from tercet.core.london_time import LONDON
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.text_search import build_folded_match
from tercet.core.transaction import Transaction
from tercet.users.models import User
from tercet.users.principal import Principal

CSV_HEADER = (
    "Time (UK)",
    "Time (UTC)",
    "Person",
    "Role",
    "Action",
    "About",
    "Details",
    "Person ID",
    "Record ID",
)

Actor = aliased(User, name="actors")
Subject = aliased(User, name="subjects")

SORT_COLUMNS = (AuditEntry.at, AuditEntry.sequence_number)
# The same order, which no index provides. PostgreSQL then looks up a search's few
# matches and sorts them, in place of reading the whole trail in order.
SEARCH_SORT_COLUMNS = (AuditEntry.at + timedelta(0), AuditEntry.sequence_number)
SELECT_ENTRIES = (
    select(
        AuditEntry.__table__,
        Actor.name.label("actor_name"),
        Actor.role.label("actor_role"),
        Subject.name.label("subject_name"),
        Subject.role.label("subject_role"),
        func.coalesce(Claim.reference, Assessment.reference).label("reference"),
    )
    .select_from(AuditEntry)
    .outerjoin(Actor, Actor.id == AuditEntry.actor_id)
    .outerjoin(
        Subject, Subject.id == func.nullif(AuditEntry.entity_id, AuditEntry.actor_id)
    )
    .outerjoin(Claim, Claim.id == AuditEntry.entity_id)
    .outerjoin(Assessment, Assessment.id == AuditEntry.assessment_id)
)


def build_search_match(search: str) -> ColumnElement[bool]:
    """Match the entries by or about a named user, or about a whole reference."""
    reference = search.upper()
    users = select(User.id).where(build_folded_match(User.folded_name, search))
    records = union_all(
        select(Assessment.id).where(Assessment.reference == reference),
        select(Claim.id).where(Claim.reference == reference),
    )
    # Unlike IN with a subquery, ANY with an array can use each column's index.
    user_ids, record_ids = (
        func.array(select(ids.cte()).scalar_subquery()) for ids in (users, records)
    )
    return or_(
        AuditEntry.actor_id == any_(user_ids),
        AuditEntry.entity_id == any_(user_ids),
        AuditEntry.entity_id == any_(record_ids),
        AuditEntry.assessment_id == any_(record_ids),
    )


def select_entries(
    scope_match: ColumnElement[bool], audit_filter: AuditFilter
) -> Select[*tuple[Any, ...]]:
    dates = (audit_filter.first_date, audit_filter.last_date)
    require_ordered_dates(*dates)
    statement = SELECT_ENTRIES.where(
        scope_match, build_date_range_match(AuditEntry.at, *dates)
    )
    if audit_filter.entities:
        statement = statement.where(AuditEntry.entity.in_(audit_filter.entities))
    if audit_filter.search:
        statement = statement.where(build_search_match(audit_filter.search))
    return statement


async def list_entries(
    transaction: Transaction,
    principal: Principal,
    page: PageRequest,
    audit_filter: AuditFilter,
    scope: AuditScope | None,
    entity_id: UUID | None,
) -> Page[AuditEntrySummary]:
    scope_match = await resolve_scope(transaction, principal, scope, entity_id)
    return await fetch_page(
        transaction.session,
        select_entries(scope_match, audit_filter),
        page,
        sort_columns=SEARCH_SORT_COLUMNS if audit_filter.search else SORT_COLUMNS,
        convert_row=lambda row: AuditEntrySummary(**row._asdict()),
        is_descending=True,
    )


def build_csv_row(row: Row[*tuple[Any, ...]]) -> list[object]:
    return [
        f"{row.at.astimezone(LONDON):%Y-%m-%d %H:%M:%S}",
        row.at.isoformat(),
        row.actor_name or "Tercet",
        row.actor_role,
        to_snake(row.action.replace(".", "_")).replace("_", " ").capitalize(),
        row.subject_name or row.reference,
        json.dumps(row.details, ensure_ascii=False) if row.details else None,
        row.actor_id,
        row.entity_id,
    ]


def export_entries(
    transaction: Transaction, admin: Principal, audit_filter: AuditFilter
) -> AsyncIterator[str]:
    statement = select_entries(build_organisation_match(admin), audit_filter)
    record_audit_entry(
        transaction, admin.id, "auditTrail.exported", admin.org_id, org_id=admin.org_id
    )
    return stream_csv(
        transaction.resources,
        statement.order_by(*SORT_COLUMNS),
        CSV_HEADER,
        build_csv_row,
    )
