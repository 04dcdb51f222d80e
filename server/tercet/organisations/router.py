from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from tercet.auth.authentication import authenticate_token
from tercet.auth.dependencies import Admin, BearerCredentials
from tercet.core.fields import CalendarDate
from tercet.core.routing import PageQuery, RequestTransaction, create_router
from tercet.organisations import service, settings
from tercet.organisations.schemas import OrganisationSettings, OrganisationUpdate
from tercet.users.principal import Principal

router = create_router("organisations")


async def get_optional_user(
    transaction: RequestTransaction, credentials: BearerCredentials
) -> Principal | None:
    if credentials is None:
        return None
    return await authenticate_token(transaction, credentials.credentials)


# The empty security requirement marks the bearer token as optional.
@router.get("/organisations", openapi_extra={"security": [{}]})
async def list_organisations(
    transaction: RequestTransaction,
    principal: Annotated[Principal | None, Depends(get_optional_user)],
    page: PageQuery,
    is_payer: Annotated[bool | None, Query(alias="isPayer")] = None,
) -> service.OrganisationPage:
    return await service.list_organisations(transaction, principal, page, is_payer)


@router.get("/organisations/{org_id}")
async def get_organisation(
    transaction: RequestTransaction, admin: Admin, org_id: UUID
) -> OrganisationSettings:
    return await settings.get_settings(transaction, admin, org_id)


@router.patch("/organisations/{org_id}")
async def update_organisation(
    transaction: RequestTransaction,
    admin: Admin,
    org_id: UUID,
    body: OrganisationUpdate,
) -> OrganisationSettings:
    return await settings.update_settings(transaction, admin, org_id, body)


@router.delete("/organisations/{org_id}/rates/{effective_from}", status_code=204)
async def delete_future_rates(
    transaction: RequestTransaction,
    admin: Admin,
    org_id: UUID,
    effective_from: CalendarDate,
) -> None:
    await settings.delete_future_rates(transaction, admin, org_id, effective_from)
