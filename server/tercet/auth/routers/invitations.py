from uuid import UUID

from tercet.auth import invitations
from tercet.auth.cookies import RequestCookie
from tercet.auth.dependencies import Admin
from tercet.auth.schemas import (
    Invitation,
    InvitationAcceptanceRequest,
    InvitationPreview,
    InvitationRequest,
    LinkTokenRequest,
    TokenPair,
)
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router

router = create_router("invitations")


@router.get("/invitations")
async def list_invitations(
    transaction: RequestTransaction, admin: Admin, page: PageQuery
) -> Page[Invitation]:
    return await invitations.list_invitations(transaction, admin, page)


@router.post("/invitations", status_code=201)
async def create_invitation(
    transaction: RequestTransaction, admin: Admin, body: InvitationRequest
) -> Invitation:
    return await invitations.create_invitation(transaction, admin, body)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def revoke_invitation(
    transaction: RequestTransaction, admin: Admin, invitation_id: UUID
) -> None:
    await invitations.revoke_invitation(transaction, admin, invitation_id)


@router.post("/auth/preview-invitation")
async def preview_invitation(
    transaction: RequestTransaction, body: LinkTokenRequest
) -> InvitationPreview:
    return await invitations.preview_invitation(transaction, body.token)


@router.post("/auth/accept-invitation", status_code=201)
async def accept_invitation(
    transaction: RequestTransaction,
    cookie: RequestCookie,
    body: InvitationAcceptanceRequest,
) -> TokenPair:
    """Create the invited admin, and sign them in."""
    tokens = await invitations.accept_invitation(transaction, body)
    return cookie.store_token(tokens) if body.use_cookie else tokens
