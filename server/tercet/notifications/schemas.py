from datetime import datetime
from uuid import UUID

from pydantic import JsonValue

from tercet.core.schemas import ResponseModel


class NotificationResponse(ResponseModel):
    id: UUID
    user_id: UUID
    type: str
    target_path: str
    params: dict[str, JsonValue]
    read: bool
    created_at: datetime


class UnreadNotificationCount(ResponseModel):
    count: int
