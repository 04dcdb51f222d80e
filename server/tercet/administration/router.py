from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import AfterValidator

from tercet.administration import closure, members, memberships, suspension
from tercet.administration.schemas import (
    AccountClosureRequest,
    Member,
    MemberGroup,
    MembershipRequest,
    MemberSummary,
    MemberTotals,
    SuspensionRequest,
)
from tercet.auth.dependencies import Admin, SignedInUser
from tercet.core.fields import Line
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router
from tercet.users.fields import remove_title
from tercet.users.schemas import ReviewedUser

router = create_router("administration")


@router.get("/members")
async def list_members(
    transaction: RequestTransaction,
    admin: Admin,
    page: PageQuery,
    group: MemberGroup | None = None,
    search: Annotated[Line, AfterValidator(remove_title), Query()] = "",
) -> Page[MemberSummary]:
    """`search` matches the name, email address and GMC number."""
    return await members.list_members(transaction, admin, page, group, search)


@router.post("/members", status_code=201)
async def add_member(
    transaction: RequestTransaction, admin: Admin, body: MembershipRequest
) -> ReviewedUser:
    """Add a doctor or AMHP whom another organisation has verified."""
    return await memberships.add_member(transaction, admin, body.email)


@router.get("/members/totals")
async def get_member_totals(
    transaction: RequestTransaction, admin: Admin
) -> MemberTotals:
    return await members.get_member_totals(transaction, admin)


@router.get("/members/{user_id}")
async def get_member(
    transaction: RequestTransaction, admin: Admin, user_id: UUID
) -> Member:
    return await members.get_member(transaction, admin, user_id)


@router.delete("/members/{user_id}", status_code=204)
async def remove_member(
    transaction: RequestTransaction, admin: Admin, user_id: UUID
) -> None:
    """Removing an admin closes their account."""
    await memberships.remove_member(transaction, admin, user_id)


@router.post("/users/{user_id}/suspend")
async def suspend_user(
    transaction: RequestTransaction,
    admin: Admin,
    user_id: UUID,
    body: SuspensionRequest,
) -> ReviewedUser:
    """Revoke the user's tokens and cancel their future bookings."""
    return await suspension.suspend_user(transaction, admin, user_id, body.reason)


@router.post("/users/{user_id}/reinstate")
async def reinstate_user(
    transaction: RequestTransaction, admin: Admin, user_id: UUID
) -> ReviewedUser:
    return await suspension.reinstate_user(transaction, admin, user_id)


@router.post("/auth/close-account", status_code=204)
async def close_account(
    transaction: RequestTransaction,
    principal: SignedInUser,
    body: AccountClosureRequest,
) -> None:
    """Erase the caller's contact and location data. This cannot be undone."""
    await closure.close_own_account(transaction, principal, body.password)
