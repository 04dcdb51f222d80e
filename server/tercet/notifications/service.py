from collections.abc import Mapping
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import ColumnElement, update

from tercet.core.transaction import Transaction
from tercet.notifications.models import Notification


def notify_user(
    transaction: Transaction,
    user_id: UUID,
    notification_type: str,
    target_path: str,
    params: Mapping[str, JsonValue] | None = None,
) -> None:
    """Add a notification. The app words it from `notification_type` and `params`,
    which must hold no service user data."""
    notification = Notification(
        id=uuid4(),
        user_id=user_id,
        type=notification_type,
        target_path=target_path,
        params=dict(params or {}),
        created_at=transaction.now,
    )
    transaction.session.add(notification)
    transaction.emit_event(
        "notification:created", [user_id], {"notificationId": notification.id}
    )


async def mark_notifications_read(
    transaction: Transaction, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    """Mark the matching notifications read, and tell the user's devices."""
    changed_ids = await transaction.session.scalars(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.read, *conditions)
        .values(read=True)
        .returning(Notification.id)
    )
    if changed_ids.first():
        transaction.emit_event("notification:read", [user_id], {})


async def mark_target_notifications_read(
    transaction: Transaction, user_id: UUID, target_path: str
) -> None:
    await mark_notifications_read(
        transaction, user_id, Notification.target_path == target_path
    )
