"""Seeds direct messages and an assessment thread for the London test logins."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.directory import Region
from tercet.assessments.models import Assessment
from tercet.bookings.models import IS_PARTICIPANT_BOOKING, Booking
from tercet.core.transaction import Transaction
from tercet.messages.models import Conversation, Message, ReadMarker
from tercet.users.models import User

MESSAGE_INTERVAL = timedelta(minutes=1)


async def add_conversation(
    transaction: Transaction,
    conversation: Conversation,
    age: timedelta,
    messages: list[tuple[User, str]],
) -> None:
    """Each sender has read up to their own last message."""
    conversation.id, conversation.last_sequence = uuid4(), len(messages)
    transaction.session.add(conversation)
    await transaction.session.flush()
    for sequence, (sender, text) in enumerate(messages, start=1):
        transaction.session.add(
            Message(
                conversation_id=conversation.id,
                sequence=sequence,
                sender_id=sender.id,
                encrypted_text=transaction.encryptor.encrypt_text(text),
                created_at=transaction.now - age + sequence * MESSAGE_INTERVAL,
            )
        )
        await transaction.session.merge(
            ReadMarker(
                conversation_id=conversation.id, user_id=sender.id, sequence=sequence
            )
        )


async def seed_messages(transaction: Transaction, regions: list[Region]) -> None:
    amhp, colleague, *_ = regions[0].amhps
    doctor, second_doctor, *_ = regions[0].doctors
    await add_conversation(
        transaction,
        Conversation(amhp_id=amhp.id, doctor_id=doctor.id),
        timedelta(days=1),
        [
            (amhp, "We may need a CAMHS doctor on Thursday. Could you help?"),
            (doctor, "Yes, after my clinic. My diary is up to date."),
            (amhp, "Thank you. I'll send a request once we have a time."),
            (doctor, "That's fine."),
        ],
    )
    await add_conversation(
        transaction,
        Conversation(amhp_id=amhp.id, doctor_id=second_doctor.id),
        timedelta(hours=3),
        [
            (amhp, "Are you covering Lambeth this weekend?"),
            (second_doctor, "Saturday only. Call me if anything urgent comes in."),
        ],
    )
    await add_conversation(
        transaction,
        Conversation(amhp_id=colleague.id, doctor_id=doctor.id),
        timedelta(days=4),
        [
            (colleague, "Thank you for coming out so late last night."),
            (doctor, "You're welcome."),
        ],
    )
    assessment_ids = await transaction.session.scalars(
        select(Assessment.id)
        .join(Booking, Booking.assessment_id == Assessment.id)
        .where(
            Assessment.amhp_id == amhp.id,
            Booking.doctor_id == doctor.id,
            IS_PARTICIPANT_BOOKING,
        )
        .order_by(Assessment.scheduled_at.desc())
        .limit(1)
    )
    await add_conversation(
        transaction,
        Conversation(assessment_id=assessment_ids.one()),
        timedelta(minutes=4),
        [
            (amhp, "Thanks for accepting. I'll meet you at reception."),
            (doctor, "Is there parking on site?"),
            (amhp, "Yes, behind the main building. Ask the desk for a permit."),
        ],
    )
