from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, UuidPrimaryKey
from tercet.users.choices import Gender


class Role(StrEnum):
    DOCTOR = "doctor"
    AMHP = "amhp"
    ADMIN = "admin"


class UserStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"
    SUSPENDED = "suspended"
    CLOSED = "closed"


class EmailCategory(StrEnum):
    """The kinds of email that a user can mute."""

    BOOKINGS = "bookings"
    CLAIMS = "claims"
    REMINDERS = "reminders"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    role: Mapped[Role]
    status: Mapped[UserStatus]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    muted_email_categories: Mapped[list[str]] = mapped_column(default=list)
    phones: Mapped[list[str]] = mapped_column(default=list)
    password_hash: Mapped[str]
    verifying_org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id"), index=True
    )
    work_address: Mapped[str | None]
    # The local authorities that an AMHP acts for and was approved by.
    acting_authority: Mapped[str | None]
    approving_authority: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]


class Membership(Base):
    __tablename__ = "memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id"), primary_key=True, index=True
    )


class DoctorProfile(Base):
    __tablename__ = "doctor_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    gmc_number: Mapped[str]
    s12_expiry_date: Mapped[date]
    expertise: Mapped[list[str]] = mapped_column(default=list)
    languages: Mapped[list[str]] = mapped_column(default=list)
    gender: Mapped[Gender | None]
    base_postcode: Mapped[str | None]
    base_lat: Mapped[float | None]
    base_lng: Mapped[float | None]
    accepts_calls_without_slot: Mapped[bool] = mapped_column(default=False)
    share_live_location: Mapped[bool] = mapped_column(default=False)
    live_lat: Mapped[float | None]
    live_lng: Mapped[float | None]
    live_updated_at: Mapped[datetime | None]
