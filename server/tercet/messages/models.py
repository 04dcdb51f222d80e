from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey


class Conversation(Base):
    """An assessment's thread, or the direct messages of an AMHP and a doctor.

    The first message creates it. A thread stores no members, because access follows
    the assessment's current participants.
    """

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("amhp_id", "doctor_id"),
        CheckConstraint(
            "(amhp_id IS NULL) = (doctor_id IS NULL) "
            "AND (amhp_id IS NULL) <> (assessment_id IS NULL)",
            name="subject",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    assessment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assessments.id"), unique=True
    )
    amhp_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    doctor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    last_sequence: Mapped[int]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"),)

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Counts from 1 within a conversation, without gaps.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    encrypted_text: Mapped[Ciphertext]
    created_at: Mapped[datetime]


class ReadMarker(Base):
    """The sequence of the last message that a user has read."""

    __tablename__ = "read_markers"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sequence: Mapped[int]
