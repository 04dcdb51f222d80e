from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[str]
    target_path: Mapped[str]
    params: Mapped[dict[str, Any]]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class QueuedEmail(Base):
    __tablename__ = "queued_emails"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    # The body may hold a single-use link.
    encrypted_body: Mapped[Ciphertext]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]
