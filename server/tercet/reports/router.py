from typing import Annotated

from fastapi import Query

from tercet.auth.dependencies import Admin
from tercet.core.fields import CalendarDate
from tercet.core.routing import RequestTransaction, create_router
from tercet.reports import service
from tercet.reports.schemas import Reports

router = create_router("reports")


@router.get("/reports")
async def get_reports(
    transaction: RequestTransaction,
    admin: Admin,
    first_date: Annotated[CalendarDate | None, Query(alias="from")] = None,
    last_date: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> Reports:
    """The dates are inclusive, and default to the 365 days that end today."""
    return await service.get_reports(transaction, admin, first_date, last_date)
