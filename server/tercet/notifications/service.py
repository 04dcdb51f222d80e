from collections.abc import Mapping
from uuid import UUID, uuid4

from pydantic import JsonValue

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
