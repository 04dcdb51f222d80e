"""Decides who can read and write a conversation."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from tercet.assessments.models import Assessment, AssessmentStatus
from tercet.assessments.participants import list_participants, require_participant
from tercet.bookings.models import Booking
from tercet.core.errors import NotFoundError
from tercet.core.transaction import Transaction
from tercet.messages.models import Conversation
from tercet.users.models import Role, User, UserStatus
from tercet.users.principal import Principal


@dataclass(frozen=True)
class ConversationAccess:
    """A caller's access to a conversation, whose row may not exist yet."""

    caller: Principal
    # The column values of the unique key that identifies the conversation.
    key: Mapping[str, UUID]
    recipients: Sequence[User]
    can_send: bool
    # The app paths at which each side opens the conversation.
    caller_path: str
    recipient_path: str
    assessment: Assessment | None = None


def match_conversation(key: Mapping[str, UUID]) -> ColumnElement[bool]:
    return and_(*(getattr(Conversation, name) == value for name, value in key.items()))


async def require_direct_access(
    transaction: Transaction, caller: Principal, peer_id: UUID
) -> ConversationAccess:
    """An AMHP can start with any verified doctor; a doctor, with an AMHP who has
    asked them. Either can open a conversation that exists."""
    can_start: ColumnElement[bool]
    if caller.role == Role.AMHP:
        key = {"amhp_id": caller.id, "doctor_id": peer_id}
        can_start = (User.role == Role.DOCTOR) & (User.status == UserStatus.VERIFIED)
    else:
        key = {"amhp_id": peer_id, "doctor_id": caller.id}
        can_start = exists().where(
            Booking.doctor_id == caller.id,
            Booking.assessment_id == Assessment.id,
            Assessment.amhp_id == peer_id,
        )
    has_started = exists().where(match_conversation(key))
    peer = await transaction.session.scalar(
        select(User).where(User.id == peer_id, has_started | can_start)
    )
    if peer is None:
        raise NotFoundError("user", peer_id)
    return ConversationAccess(
        caller=caller,
        key=key,
        recipients=[peer],
        can_send=peer.status == UserStatus.VERIFIED,
        caller_path=f"/messages/{peer_id}",
        recipient_path=f"/messages/{caller.id}",
    )


async def require_assessment_access(
    transaction: Transaction, caller: Principal, assessment_id: UUID
) -> ConversationAccess:
    assessment = await require_participant(transaction, caller, assessment_id)
    participants = await list_participants(transaction, assessment_id)
    path = f"/assessments/{assessment_id}/messages"
    return ConversationAccess(
        caller=caller,
        key={"assessment_id": assessment_id},
        recipients=[user for user in participants if user.id != caller.id],
        can_send=assessment.status != AssessmentStatus.CANCELLED,
        caller_path=path,
        recipient_path=path,
        assessment=assessment,
    )
