"""Sends and lists the messages of one conversation, and marks them read."""

from functools import partial
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tercet.audit.service import record_audit_entry
from tercet.core.errors import ConflictError
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.messages.access import ConversationAccess, match_conversation
from tercet.messages.models import Conversation, Message, ReadMarker
from tercet.messages.schemas import MessageCreateRequest, MessageResponse
from tercet.notifications.service import mark_target_notifications_read, notify_user
from tercet.users.models import Role, User

NOTIFICATION_TYPE_BY_SENDER_ROLE = {
    Role.AMHP: "messageFromAmhp",
    Role.DOCTOR: "messageFromDoctor",
}
MESSAGE_COLUMNS = (
    Message.id,
    Message.sequence,
    Message.sender_id,
    User.name.label("sender_name"),
    User.role.label("sender_role"),
    Message.encrypted_text,
    Message.created_at,
)


def convert_message_row(
    transaction: Transaction, row: Row[*tuple[Any, ...]]
) -> MessageResponse:
    text = transaction.encryptor.decrypt_text(row.encrypted_text)
    return MessageResponse(**row._asdict(), text=text)


async def list_messages(
    transaction: Transaction, access: ConversationAccess, page: PageRequest
) -> Page[MessageResponse]:
    return await fetch_page(
        transaction.session,
        select(*MESSAGE_COLUMNS)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .join(User, User.id == Message.sender_id)
        .where(match_conversation(access.key)),
        page,
        sort_columns=[Message.sequence],
        convert_row=partial(convert_message_row, transaction),
        is_descending=True,
    )


async def advance_read_marker(
    transaction: Transaction, conversation_id: UUID, user_id: UUID, sequence: int
) -> None:
    await transaction.session.execute(
        insert(ReadMarker)
        .values(conversation_id=conversation_id, user_id=user_id, sequence=sequence)
        .on_conflict_do_update(
            index_elements=[ReadMarker.conversation_id, ReadMarker.user_id],
            set_={"sequence": func.greatest(ReadMarker.sequence, sequence)},
        )
    )


async def allocate_sequence(
    transaction: Transaction, access: ConversationAccess
) -> Row[UUID, int]:
    """Create or lock the conversation. Return its id and the next sequence."""
    result = await transaction.session.execute(
        insert(Conversation)
        .values(**access.key, last_sequence=1)
        .on_conflict_do_update(
            index_elements=list(access.key),
            set_={"last_sequence": Conversation.last_sequence + 1},
        )
        .returning(Conversation.id, Conversation.last_sequence)
    )
    return result.one()


async def release_sequence(transaction: Transaction, conversation_id: UUID) -> None:
    """Undo `allocate_sequence`, because unread counts rely on a gapless sequence."""
    await transaction.session.execute(
        update(Conversation)
        .where(Conversation.id == conversation_id)
        .values(last_sequence=Conversation.last_sequence - 1)
    )


async def get_sent_message(
    transaction: Transaction,
    conversation_id: UUID,
    sender_id: UUID,
    request: MessageCreateRequest,
) -> MessageResponse:
    """Return the message that an earlier attempt at `request` stored."""
    result = await transaction.session.execute(
        select(*MESSAGE_COLUMNS)
        .join(User, User.id == Message.sender_id)
        .where(
            Message.id == request.id,
            Message.conversation_id == conversation_id,
            Message.sender_id == sender_id,
        )
    )
    row = result.one_or_none()
    message = convert_message_row(transaction, row) if row else None
    if message is None or message.text != request.text:
        raise ConflictError(
            "duplicate_message_id", f"id {request.id} belongs to another message"
        )
    return message


def announce_message(
    transaction: Transaction, access: ConversationAccess, conversation_id: UUID
) -> None:
    sender = access.caller
    recipient_ids = [recipient.id for recipient in access.recipients]
    for recipient_id in recipient_ids:
        notify_user(
            transaction,
            recipient_id,
            NOTIFICATION_TYPE_BY_SENDER_ROLE[sender.role],
            access.recipient_path,
            {"senderName": sender.name},
        )
    transaction.emit_event(
        "message:created",
        [sender.id, *recipient_ids],
        {"conversationId": conversation_id},
    )


async def send_message(
    transaction: Transaction, access: ConversationAccess, request: MessageCreateRequest
) -> MessageResponse:
    if not access.can_send:
        raise ConflictError(
            "conversation_closed",
            "the assessment is cancelled or the recipient is not verified",
        )
    sender, assessment = access.caller, access.assessment
    conversation_id, sequence = await allocate_sequence(transaction, access)
    message_id = await transaction.session.scalar(
        insert(Message)
        .values(
            id=request.id or uuid4(),
            conversation_id=conversation_id,
            sequence=sequence,
            sender_id=sender.id,
            encrypted_text=transaction.encryptor.encrypt_text(request.text),
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Message.id)
    )
    if message_id is None:
        await release_sequence(transaction, conversation_id)
        return await get_sent_message(transaction, conversation_id, sender.id, request)
    await advance_read_marker(transaction, conversation_id, sender.id, sequence)
    record_audit_entry(
        transaction,
        sender.id,
        "message.sent",
        message_id,
        org_id=assessment.org_id if assessment else sender.org_id,
        assessment_id=assessment.id if assessment else None,
    )
    announce_message(transaction, access, conversation_id)
    return MessageResponse(
        id=message_id,
        sequence=sequence,
        sender_id=sender.id,
        sender_name=sender.name,
        sender_role=sender.role,
        text=request.text,
        created_at=transaction.now,
    )


async def mark_messages_read(
    transaction: Transaction, access: ConversationAccess, sequence: int
) -> None:
    """Mark the messages up to `sequence` as read by the caller."""
    conversation = await transaction.session.scalar(
        select(Conversation).where(match_conversation(access.key))
    )
    if conversation is None:
        return
    reader_id = access.caller.id
    await advance_read_marker(
        transaction,
        conversation.id,
        reader_id,
        min(sequence, conversation.last_sequence),
    )
    await mark_target_notifications_read(transaction, reader_id, access.caller_path)
    transaction.emit_event(
        "conversation:read", [reader_id], {"conversationId": conversation.id}
    )
