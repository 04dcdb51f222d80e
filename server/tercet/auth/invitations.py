"""Invitations with which an admin adds another admin to their organisation."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, delete, select

from tercet.audit.service import record_audit_entry
from tercet.auth.devices import sign_in_device
from tercet.auth.emails import queue_invitation_email
from tercet.auth.models import AdminInvitation
from tercet.auth.registration import create_admin
from tercet.auth.schemas import (
    Invitation,
    InvitationAcceptanceRequest,
    InvitationPreview,
    InvitationRequest,
    TokenPair,
)
from tercet.auth.single_use_tokens import build_invalid_link_error, calculate_digest
from tercet.auth.throttling import RateLimit, consume_attempt
from tercet.core.errors import ConflictError, NotFoundError
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.events import emit_member_changed
from tercet.users.models import User, UserStatus
from tercet.users.principal import Principal
from tercet.users.queries import (
    build_email_taken_error,
    find_user_by_email,
    flush_unique_rows,
)

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_LIMIT = RateLimit("invitation", 50, timedelta(hours=1))


def select_open_invitations(now: datetime) -> Select[AdminInvitation]:
    """An invitation lapses when it expires or its sender loses access."""
    return (
        select(AdminInvitation)
        .join(User, User.id == AdminInvitation.inviter_id)
        .where(AdminInvitation.expires_at > now, User.status == UserStatus.VERIFIED)
    )


async def record_invitation_action(
    transaction: Transaction, actor_id: UUID, action: str, invitation: AdminInvitation
) -> None:
    record_audit_entry(
        transaction, actor_id, action, invitation.id, org_id=invitation.org_id
    )
    await emit_member_changed(transaction, invitation.org_id, actor_id)


async def create_invitation(
    transaction: Transaction, admin: Principal, request: InvitationRequest
) -> Invitation:
    """Invite `request.email`, replacing any earlier invitation to that address."""
    await consume_attempt(transaction, INVITATION_LIMIT, str(admin.org_id))
    if await find_user_by_email(transaction, request.email):
        raise build_email_taken_error()
    organisation = await transaction.session.get_one(Organisation, admin.org_id)
    await transaction.session.execute(
        delete(AdminInvitation).filter_by(org_id=admin.org_id, email=request.email)
    )
    token = secrets.token_urlsafe()
    invitation = AdminInvitation(
        id=request.id or uuid4(),
        org_id=admin.org_id,
        inviter_id=admin.id,
        email=request.email,
        token_digest=calculate_digest(token),
        created_at=transaction.now,
        expires_at=transaction.now + INVITATION_LIFETIME,
    )
    transaction.session.add(invitation)
    await flush_unique_rows(
        transaction,
        ConflictError("invitation_exists", f"invitation {invitation.id} exists"),
    )
    queue_invitation_email(
        transaction,
        request.email,
        token,
        inviter_name=admin.name,
        organisation_name=organisation.name,
    )
    await record_invitation_action(
        transaction, admin.id, "invitation.created", invitation
    )
    return Invitation.model_validate(invitation)


async def list_invitations(
    transaction: Transaction, admin: Principal, page: PageRequest
) -> Page[Invitation]:
    return await fetch_page(
        transaction.session,
        select_open_invitations(transaction.now).where(
            AdminInvitation.org_id == admin.org_id
        ),
        page,
        sort_columns=[AdminInvitation.email],
        convert_row=lambda row: Invitation.model_validate(row.AdminInvitation),
    )


async def revoke_invitation(
    transaction: Transaction, admin: Principal, invitation_id: UUID
) -> None:
    invitation = await transaction.session.scalar(
        delete(AdminInvitation)
        .filter_by(id=invitation_id, org_id=admin.org_id)
        .returning(AdminInvitation)
    )
    if invitation is None:
        raise NotFoundError("invitation", invitation_id)
    await record_invitation_action(
        transaction, admin.id, "invitation.revoked", invitation
    )


async def lock_invitation(transaction: Transaction, token: str) -> AdminInvitation:
    invitation = await transaction.session.scalar(
        select_open_invitations(transaction.now)
        .where(AdminInvitation.token_digest == calculate_digest(token))
        .with_for_update(of=AdminInvitation)
    )
    if invitation is None:
        raise build_invalid_link_error()
    return invitation


async def preview_invitation(transaction: Transaction, token: str) -> InvitationPreview:
    invitation = await lock_invitation(transaction, token)
    organisation = await transaction.session.get_one(Organisation, invitation.org_id)
    return InvitationPreview(
        email=invitation.email, organisation_name=organisation.name
    )


async def accept_invitation(
    transaction: Transaction, request: InvitationAcceptanceRequest
) -> TokenPair:
    invitation = await lock_invitation(transaction, request.token)
    admin = await create_admin(
        transaction, invitation.org_id, request.name, invitation.email, request.password
    )
    admin.email_confirmed_at = transaction.now
    await transaction.session.delete(invitation)
    await record_invitation_action(
        transaction, admin.id, "invitation.accepted", invitation
    )
    return await sign_in_device(transaction, admin, request)
