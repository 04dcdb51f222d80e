from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, UuidPrimaryKey


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "actor_id", "at", "sequence_number"),
        Index(None, "org_id", "at", "sequence_number"),
        Index(None, "org_id", "entity", "at"),
        Index(None, "org_id", "actor_id"),
        Index(None, "entity_id"),
        Index(
            None, "assessment_id", postgresql_where=text("assessment_id IS NOT NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Null for scheduled jobs and the command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    entity: Mapped[str]
    entity_id: Mapped[UUID]
    # The organisation whose admins can read the entry.
    org_id: Mapped[UUID | None]
    # The assessment whose history includes the entry.
    assessment_id: Mapped[UUID | None]
    details: Mapped[dict[str, Any]]
    at: Mapped[datetime]
    # Orders the entries of one transaction, which share `at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
