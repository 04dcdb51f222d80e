"""A user's reads of their own notifications."""

from uuid import UUID

from sqlalchemy import func, select

from tercet.core.errors import NotFoundError
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.notifications.models import Notification
from tercet.notifications.schemas import NotificationResponse, UnreadNotificationCount
from tercet.notifications.service import mark_notifications_read
from tercet.users.principal import Principal


async def list_notifications(
    transaction: Transaction, principal: Principal, page: PageRequest
) -> Page[NotificationResponse]:
    return await fetch_page(
        transaction.session,
        select(Notification.__table__).where(Notification.user_id == principal.id),
        page,
        sort_columns=[Notification.created_at, Notification.id],
        convert_row=NotificationResponse.model_validate,
        is_descending=True,
    )


async def get_notification(
    transaction: Transaction, principal: Principal, notification_id: UUID
) -> NotificationResponse:
    notification = await transaction.session.get(Notification, notification_id)
    if notification is None or notification.user_id != principal.id:
        raise NotFoundError("notification", notification_id)
    return NotificationResponse.model_validate(notification)


async def count_unread_notifications(
    transaction: Transaction, principal: Principal
) -> UnreadNotificationCount:
    result = await transaction.session.execute(
        select(func.count()).where(
            Notification.user_id == principal.id, ~Notification.read
        )
    )
    return UnreadNotificationCount(count=result.scalar_one())


async def mark_all_notifications_read(
    transaction: Transaction, principal: Principal
) -> None:
    await mark_notifications_read(transaction, principal.id)


async def mark_notification_read(
    transaction: Transaction, principal: Principal, notification_id: UUID
) -> None:
    notification = await get_notification(transaction, principal, notification_id)
    await mark_notifications_read(
        transaction, principal.id, Notification.id == notification.id
    )
