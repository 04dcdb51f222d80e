from uuid import UUID

from tercet.auth.dependencies import VerifiedUser
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router
from tercet.notifications import inbox
from tercet.notifications.schemas import NotificationResponse, UnreadNotificationCount

router = create_router("notifications")


@router.get("/notifications")
async def list_notifications(
    transaction: RequestTransaction, caller: VerifiedUser, page: PageQuery
) -> Page[NotificationResponse]:
    """List the caller's notifications, newest first."""
    return await inbox.list_notifications(transaction, caller, page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    transaction: RequestTransaction, caller: VerifiedUser
) -> UnreadNotificationCount:
    return await inbox.count_unread_notifications(transaction, caller)


@router.post("/notifications/mark-read", status_code=204)
async def mark_all_notifications_read(
    transaction: RequestTransaction, caller: VerifiedUser
) -> None:
    await inbox.mark_all_notifications_read(transaction, caller)


@router.get("/notifications/{notification_id}")
async def get_notification(
    transaction: RequestTransaction, caller: VerifiedUser, notification_id: UUID
) -> NotificationResponse:
    return await inbox.get_notification(transaction, caller, notification_id)


@router.post("/notifications/{notification_id}/mark-read", status_code=204)
async def mark_notification_read(
    transaction: RequestTransaction, caller: VerifiedUser, notification_id: UUID
) -> None:
    await inbox.mark_notification_read(transaction, caller, notification_id)
