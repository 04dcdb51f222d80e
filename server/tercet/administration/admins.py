"""Keeps every organisation with an admin, and tells its admins of changes."""

from collections.abc import Mapping
from uuid import UUID

from pydantic import JsonValue

from tercet.audit.service import record_audit_entry
from tercet.core.errors import ConflictError
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.events import emit_member_changed, emit_user_changed
from tercet.users.models import Role, User
from tercet.users.principal import Principal
from tercet.users.queries import list_admin_ids


async def require_remaining_admin(transaction: Transaction, user: User) -> None:
    """Raise ConflictError if `user` is the last verified admin of an organisation.

    The organisation's row lock serialises two admins who each remove the other.
    """
    if user.role != Role.ADMIN:
        return
    await transaction.session.get_one(
        Organisation, user.verifying_org_id, with_for_update={"key_share": True}
    )
    if await list_admin_ids(transaction, user.verifying_org_id) == [user.id]:
        raise ConflictError(
            "last_admin", f"user {user.id} is the last admin of the organisation"
        )


async def require_revocable_access(
    transaction: Transaction, admin: Principal, user: User
) -> None:
    await require_remaining_admin(transaction, user)
    if user.id == admin.id:
        raise ConflictError("own_account", "userId must not be the caller's own id")


async def record_member_change(
    transaction: Transaction,
    actor: Principal,
    user: User,
    action: str,
    *,
    org_id: UUID | None = None,
    details: Mapping[str, JsonValue] | None = None,
) -> None:
    """Audit and announce a change within `org_id`, by default that of `actor`."""
    org_id = org_id or actor.org_id
    record_audit_entry(
        transaction, actor.id, action, user.id, org_id=org_id, details=details
    )
    emit_user_changed(transaction, user.id)
    await emit_member_changed(transaction, org_id, user.id)
