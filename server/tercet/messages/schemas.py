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


class ConversationPeer(ResponseModel):
    id: UUID
    name: str
    role: Role


class MessageRecipient(ConversationPeer):
    phones: list[str]


class ConversationAssessment(ResponseModel):
    id: UUID
    service_user_initials: str
    local_ref: str


class ConversationSummary(ResponseModel):
    """`peer` is set for direct messages, `assessment` for a thread."""

    id: UUID
    peer: ConversationPeer | None
    assessment: ConversationAssessment | None
    unread_count: int
    last_message: MessageResponse


class ConversationResponse(ResponseModel):
    recipients: list[MessageRecipient]
    assessment: ConversationAssessment | None
    can_send: bool
    message_count: int
    unread_count: int


class UnreadMessageCount(ResponseModel):
    unread_count: int
