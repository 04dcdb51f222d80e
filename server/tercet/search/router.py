from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from tercet.auth.dependencies import Amhp
from tercet.core.fields import Instant
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router
from tercet.search import directory, matching, suggestions
from tercet.search.schemas import (
    DoctorDetail,
    DoctorListing,
    DoctorMatchPage,
    DoctorName,
    DoctorSearchCriteria,
    SearchContext,
    SearchSuggestions,
)

router = create_router("search")


async def get_search_context(
    scheduled_at: Annotated[Instant | None, Query(alias="scheduledAt")] = None,
    assessment_id: Annotated[UUID | None, Query(alias="assessmentId")] = None,
) -> SearchContext:
    return SearchContext.model_construct(
        scheduled_at=scheduled_at, assessment_id=assessment_id
    )


ContextQuery = Annotated[SearchContext, Depends(get_search_context)]


@router.post("/doctors/search")
async def search_doctors(
    transaction: RequestTransaction,
    principal: Amhp,
    criteria: DoctorSearchCriteria,
    page: PageQuery,
) -> DoctorMatchPage:
    """List the eligible doctors within the radius, nearest first.

    Errors: `unknown_postcode`, `no_postcode_nearby`.
    """
    return await matching.search_doctors(transaction, principal, criteria, page)


@router.post("/doctors/search/suggestions")
async def suggest_search_alternatives(
    transaction: RequestTransaction, principal: Amhp, criteria: DoctorSearchCriteria
) -> SearchSuggestions:
    """Suggest a wider radius, a later time and doctors to call."""
    return await suggestions.suggest_alternatives(transaction, principal, criteria)


@router.get("/doctors")
async def list_doctors_by_name(
    transaction: RequestTransaction,
    principal: Amhp,
    name: Annotated[DoctorName, Query()],
    context: ContextQuery,
    page: PageQuery,
) -> Page[DoctorListing]:
    """List the verified doctors whose name contains every word of `name`."""
    return await directory.list_doctors_by_name(
        transaction, principal, name, context, page
    )


@router.get("/doctors/{doctor_id}")
async def get_doctor(
    transaction: RequestTransaction,
    principal: Amhp,
    doctor_id: UUID,
    context: ContextQuery,
) -> DoctorDetail:
    return await directory.get_doctor(transaction, principal, doctor_id, context)
