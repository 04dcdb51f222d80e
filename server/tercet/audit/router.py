from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AfterValidator

from tercet.audit import entries
from tercet.audit.schemas import AuditEntrySummary, AuditFilter, AuditScope
from tercet.auth.dependencies import Admin, VerifiedUser
from tercet.core.fields import CalendarDate, Line
from tercet.core.pagination import Page
from tercet.core.routing import (
    CsvResponse,
    PageQuery,
    RequestTransaction,
    build_csv_response,
    create_router,
)
from tercet.users.fields import remove_title

router = create_router("audit")


async def get_audit_filter(
    entity: Annotated[list[Line], Query(default_factory=list, max_length=20)],
    search: Annotated[Line, AfterValidator(remove_title), Query()] = "",
    first_date: Annotated[CalendarDate | None, Query(alias="from")] = None,
    last_date: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> AuditFilter:
    return AuditFilter(entity, search, first_date, last_date)


AuditFilterQuery = Annotated[AuditFilter, Depends(get_audit_filter)]


@router.get("/audit-entries")
async def list_audit_entries(
    transaction: RequestTransaction,
    principal: VerifiedUser,
    page: PageQuery,
    audit_filter: AuditFilterQuery,
    scope: AuditScope | None = None,
    entity_id: Annotated[UUID | None, Query(alias="entityId")] = None,
) -> Page[AuditEntrySummary]:
    """List entries, newest first.

    `scope` defaults to `organisation` for an admin and to `own` for other roles. The
    history of an assessment, claim or form needs its id in `entityId`.
    """
    return await entries.list_entries(
        transaction, principal, page, audit_filter, scope, entity_id
    )


@router.get("/audit-entries/export", response_class=CsvResponse)
async def export_audit_entries(
    transaction: RequestTransaction, admin: Admin, audit_filter: AuditFilterQuery
) -> CsvResponse:
    """Export the organisation's entries, oldest first."""
    content = entries.export_entries(transaction, admin, audit_filter)
    return build_csv_response(content, "audit-trail.csv")
