"""The routes under /api."""

from typing import Literal

from sqlalchemy import select

from tercet.administration.router import router as administration_router
from tercet.assessments.router import router as assessments_router
from tercet.audit.router import router as audit_router
from tercet.auth.router import router as auth_router
from tercet.availability.router import router as availability_router
from tercet.bookings.router import router as bookings_router
from tercet.claims.router import router as claims_router
from tercet.core.routing import RequestTransaction, create_router
from tercet.core.schemas import ResponseModel
from tercet.crash_reports.router import router as crash_reports_router
from tercet.forms.router import router as forms_router
from tercet.messages.router import router as messages_router
from tercet.notifications.router import router as notifications_router
from tercet.organisations.router import router as organisations_router
from tercet.postcodes.router import router as postcodes_router
from tercet.reports.router import router as reports_router
from tercet.search.router import router as search_router
from tercet.users.router import router as users_router

health_router = create_router("health")


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@health_router.get("/health")
async def get_health(transaction: RequestTransaction) -> Health:
    await transaction.session.execute(select(1))
    return Health()


ROUTERS = [
    health_router,
    audit_router,
    notifications_router,
    postcodes_router,
    organisations_router,
    users_router,
    auth_router,
    availability_router,
    assessments_router,
    bookings_router,
    search_router,
    messages_router,
    claims_router,
    forms_router,
    administration_router,
    reports_router,
    crash_reports_router,
]
