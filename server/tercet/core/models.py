from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext


class IdempotencyRecord(Base):
    """The response to a successful write that carried an Idempotency-Key."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[bytes]
    # Null only inside the transaction that claimed the key.
    status_code: Mapped[int | None]
    encrypted_body: Mapped[Ciphertext | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
