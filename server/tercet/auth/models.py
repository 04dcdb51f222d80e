from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey


class TokenPurpose(StrEnum):
    PASSWORD_RESET = "passwordReset"
    EMAIL_CONFIRMATION = "emailConfirmation"
    FORM_SIGNATURE = "formSignature"


class Device(Base):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str | None]
    is_browser: Mapped[bool] = mapped_column(server_default="false")
    # The serial numbers of the newest refresh token and of the one exchanged for it.
    token_serial: Mapped[int] = mapped_column(server_default="0")
    previous_token_serial: Mapped[int | None]
    refreshed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class SingleUseToken(Base):
    __tablename__ = "single_use_tokens"

    digest: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[TokenPurpose]
    # The email address that received the link, or the id of the form to sign.
    subject: Mapped[str]
    expires_at: Mapped[datetime]


class SecondFactor(Base):
    """A TOTP secret, which applies once `User.second_factor_enabled_at` is set."""

    __tablename__ = "second_factors"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    encrypted_secret: Mapped[Ciphertext]
    # The time step of the last accepted code. Only a later step is accepted.
    last_timecode: Mapped[int] = mapped_column(default=0)
    recovery_code_digests: Mapped[list[str]] = mapped_column(default=list)


class AdminInvitation(Base):
    __tablename__ = "admin_invitations"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    email: Mapped[str]
    token_digest: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """The attempts of one subject in the current window of one rate limit."""

    __tablename__ = "attempt_counters"

    # An HMAC, because a subject may be an email or network address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
