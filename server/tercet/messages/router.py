from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tercet.auth.dependencies import DoctorOrAmhp
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router
from tercet.messages import conversations, service
from tercet.messages.access import (
    ConversationAccess,
    require_assessment_access,
    require_direct_access,
)
from tercet.messages.schemas import (
    ConversationResponse,
    ConversationSummary,
    MessageCreateRequest,
    MessageResponse,
    ReadMarkerRequest,
    UnreadMessageCount,
)

router = create_router("messages")


async def get_direct_access(
    transaction: RequestTransaction, caller: DoctorOrAmhp, user_id: UUID
) -> ConversationAccess:
    return await require_direct_access(transaction, caller, user_id)


async def get_assessment_access(
    transaction: RequestTransaction, caller: DoctorOrAmhp, assessment_id: UUID
) -> ConversationAccess:
    return await require_assessment_access(transaction, caller, assessment_id)


DirectAccess = Annotated[ConversationAccess, Depends(get_direct_access)]
AssessmentAccess = Annotated[ConversationAccess, Depends(get_assessment_access)]


@router.get("/conversations")
async def list_conversations(
    transaction: RequestTransaction, caller: DoctorOrAmhp, page: PageQuery
) -> Page[ConversationSummary]:
    """List the caller's direct conversations and threads, most recent first."""
    return await conversations.list_conversations(transaction, caller, page)


@router.get("/conversations/unread-count")
async def count_unread_messages(
    transaction: RequestTransaction, caller: DoctorOrAmhp
) -> UnreadMessageCount:
    return await conversations.count_unread_messages(transaction, caller)


@router.get("/users/{user_id}/conversation")
async def get_direct_conversation(
    transaction: RequestTransaction, access: DirectAccess
) -> ConversationResponse:
    return await conversations.get_conversation(transaction, access)


@router.get("/users/{user_id}/messages")
async def list_direct_messages(
    transaction: RequestTransaction, access: DirectAccess, page: PageQuery
) -> Page[MessageResponse]:
    """List the messages, newest first."""
    return await service.list_messages(transaction, access, page)


@router.post("/users/{user_id}/messages", status_code=201)
async def send_direct_message(
    transaction: RequestTransaction, access: DirectAccess, body: MessageCreateRequest
) -> MessageResponse:
    """Send a message. It is a 409 `conversation_closed` unless `canSend` is true."""
    return await service.send_message(transaction, access, body)


@router.post("/users/{user_id}/messages/mark-read", status_code=204)
async def mark_direct_messages_read(
    transaction: RequestTransaction, access: DirectAccess, body: ReadMarkerRequest
) -> None:
    await service.mark_messages_read(transaction, access, body.sequence)


@router.get("/assessments/{assessment_id}/conversation")
async def get_assessment_conversation(
    transaction: RequestTransaction, access: AssessmentAccess
) -> ConversationResponse:
    return await conversations.get_conversation(transaction, access)


@router.get("/assessments/{assessment_id}/messages")
async def list_assessment_messages(
    transaction: RequestTransaction, access: AssessmentAccess, page: PageQuery
) -> Page[MessageResponse]:
    """List the messages, newest first."""
    return await service.list_messages(transaction, access, page)


@router.post("/assessments/{assessment_id}/messages", status_code=201)
async def send_assessment_message(
    transaction: RequestTransaction,
    access: AssessmentAccess,
    body: MessageCreateRequest,
) -> MessageResponse:
    """Send a message. It is a 409 `conversation_closed` unless `canSend` is true."""
    return await service.send_message(transaction, access, body)


@router.post("/assessments/{assessment_id}/messages/mark-read", status_code=204)
async def mark_assessment_messages_read(
    transaction: RequestTransaction, access: AssessmentAccess, body: ReadMarkerRequest
) -> None:
    await service.mark_messages_read(transaction, access, body.sequence)
