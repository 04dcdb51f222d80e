"""The audit entries, socket events and notifications of changes to an account."""

from collections.abc import Mapping
from uuid import UUID

from pydantic import JsonValue

from tercet.audit.service import record_audit_entry
from tercet.core.transaction import Transaction
from tercet.notifications.service import notify_user
from tercet.users.models import User
from tercet.users.queries import list_admin_ids


def record_user_action(
    transaction: Transaction,
    user: User,
    action: str,
    details: Mapping[str, JsonValue] | None = None,
) -> None:
    """Audit an `action` of `user` on their own account."""
    record_audit_entry(
        transaction,
        user.id,
        action,
        user.id,
        org_id=user.verifying_org_id,
        details=details,
    )


def emit_user_changed(transaction: Transaction, user_id: UUID) -> None:
    transaction.emit_event("user:changed", [user_id], {"userId": user_id})


async def emit_member_changed(
    transaction: Transaction, org_id: UUID, user_id: UUID
) -> None:
    admin_ids = await list_admin_ids(transaction, org_id)
    transaction.emit_event("member:changed", admin_ids, {"userId": user_id})


async def notify_verifying_admins(
    transaction: Transaction, user: User, notification_type: str
) -> None:
    for admin_id in await list_admin_ids(transaction, user.verifying_org_id):
        notify_user(
            transaction,
            admin_id,
            notification_type,
            f"/members/{user.id}",
            {"name": user.name},
        )
