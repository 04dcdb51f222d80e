from datetime import datetime
from uuid import UUID

from pydantic import Field

from tercet.core.fields import MAX_INTEGER, RequiredParagraph
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.users.models import Role


class MessageCreateRequest(RequestModel):
    id: UUID | None = None
    text: RequiredParagraph


class ReadMarkerRequest(RequestModel):
    sequence: int = Field(ge=1, le=MAX_INTEGER)


class MessageResponse(ResponseModel):
    id: UUID
    sequence: int
    sender_id: UUID
    sender_name: str
    sender_role: Role
    text: str
    created_at: datetime


class MessageRecipient(ResponseModel):
    id: UUID
    name: str
    role: Role


class ConversationSummary(ResponseModel):
    """`peer` is set for direct messages, the assessment fields for a thread."""

    id: UUID
    peer: MessageRecipient | None
    assessment_id: UUID | None
    assessment_reference: str | None
    assessment_district: str | None
    unread_count: int
    last_message: MessageResponse


class ConversationResponse(ResponseModel):
    recipients: list[MessageRecipient]
    assessment_reference: str | None
    can_send: bool
    message_count: int
    unread_count: int


class UnreadMessageCount(ResponseModel):
    unread_count: int
