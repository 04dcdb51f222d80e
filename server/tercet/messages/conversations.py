"""Lists conversations and counts their unread messages."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select
from sqlalchemy.orm import Bundle, aliased

from tercet.assessments.models import Assessment
from tercet.assessments.participants import build_participant_condition
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.messages.access import ConversationAccess, match_conversation
from tercet.messages.models import Conversation, Message, ReadMarker
from tercet.messages.schemas import (
    ConversationResponse,
    ConversationSummary,
    UnreadMessageCount,
)
from tercet.messages.service import MESSAGE_COLUMNS, convert_message_row
from tercet.users.models import Role, User
from tercet.users.principal import Principal

# The columns of a direct conversation that hold the caller and the peer.
DIRECT_COLUMNS_BY_ROLE = {
    Role.AMHP: (Conversation.amhp_id, Conversation.doctor_id),
    Role.DOCTOR: (Conversation.doctor_id, Conversation.amhp_id),
}


def build_unread_count(user_id: UUID) -> ColumnElement[int]:
    read_sequence = select(ReadMarker.sequence).where(
        ReadMarker.conversation_id == Conversation.id, ReadMarker.user_id == user_id
    )
    return Conversation.last_sequence - func.coalesce(
        read_sequence.scalar_subquery(), 0
    )


def match_own_conversations(caller: Principal) -> ColumnElement[bool]:
    caller_column, _ = DIRECT_COLUMNS_BY_ROLE[caller.role]
    direct_ids = select(Conversation.id).where(caller_column == caller.id)
    thread_ids = (
        select(Conversation.id)
        .join(Assessment, Assessment.id == Conversation.assessment_id)
        .where(build_participant_condition(caller))
    )
    return Conversation.id.in_(direct_ids.union_all(thread_ids))


@cache
def build_list_statement(role: Role) -> Select[*tuple[Any, ...]]:
    """Build the part of the list query that is the same for every `role` user."""
    _, peer_column = DIRECT_COLUMNS_BY_ROLE[role]
    peer = aliased(User)
    return (
        select(
            *MESSAGE_COLUMNS,
            Message.conversation_id,
            Bundle("peer", peer.id, peer.name, peer.role),
            Bundle(
                "assessment",
                Assessment.id,
                Assessment.service_user_initials,
                Assessment.local_ref,
            ),
        )
        .select_from(Conversation)
        .join(
            Message,
            (Message.conversation_id == Conversation.id)
            & (Message.sequence == Conversation.last_sequence),
        )
        .join(User, User.id == Message.sender_id)
        .outerjoin(Assessment, Assessment.id == Conversation.assessment_id)
        .outerjoin(peer, peer.id == peer_column)
    )


async def list_conversations(
    transaction: Transaction, caller: Principal, page: PageRequest
) -> Page[ConversationSummary]:
    def convert_row(row: Row[*tuple[Any, ...]]) -> ConversationSummary:
        return ConversationSummary(
            id=row.conversation_id,
            peer=row.peer if row.peer.id else None,
            assessment=row.assessment if row.assessment.id else None,
            unread_count=row.unread_count,
            last_message=convert_message_row(transaction, row),
        )

    return await fetch_page(
        transaction.session,
        build_list_statement(caller.role)
        .add_columns(build_unread_count(caller.id).label("unread_count"))
        .where(match_own_conversations(caller)),
        page,
        sort_columns=[Message.created_at, Conversation.id],
        convert_row=convert_row,
        is_descending=True,
    )


async def count_unread_messages(
    transaction: Transaction, caller: Principal
) -> UnreadMessageCount:
    unread_count = await transaction.session.scalar(
        select(func.sum(build_unread_count(caller.id))).where(
            match_own_conversations(caller)
        )
    )
    return UnreadMessageCount(unread_count=unread_count or 0)


async def get_conversation(
    transaction: Transaction, access: ConversationAccess
) -> ConversationResponse:
    counts = await transaction.session.execute(
        select(Conversation.last_sequence, build_unread_count(access.caller.id)).where(
            match_conversation(access.key)
        )
    )
    message_count, unread_count = counts.one_or_none() or (0, 0)
    return ConversationResponse(
        recipients=access.recipients,
        assessment=access.assessment,
        can_send=access.can_send,
        message_count=message_count,
        unread_count=unread_count,
    )
