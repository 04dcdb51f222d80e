from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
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


class VerificationCheck(StrEnum):
    """What an admin can record as checked."""

    IDENTITY = "identity"
    GMC_REGISTER = "gmcRegister"
    SECTION_12_APPROVAL = "section12Approval"
    AMHP_APPROVAL = "amhpApproval"
    EMPLOYMENT = "employment"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            None,
            "folded_name",
            postgresql_using="gin",
            postgresql_ops={"folded_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    role: Mapped[Role]
    status: Mapped[UserStatus]
    # The admin's reason for a rejection or suspension.
    status_reason: Mapped[str | None]
    name: Mapped[str]
    folded_name: Mapped[str] = mapped_column(
        Computed("fold_text(name)", persisted=True), deferred=True
    )
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    # Replaces `email` once its confirmation link is used.
    pending_email: Mapped[str | None]
    muted_email_categories: Mapped[list[str]] = mapped_column(default=list)
    phones: Mapped[list[str]] = mapped_column(default=list)
    # Empty once the account is closed.
    password_hash: Mapped[str]
    second_factor_enabled_at: Mapped[datetime | None]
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
    __table_args__ = (
        Index(
            None,
            "gmc_number",
            unique=True,
            postgresql_where=text("is_gmc_number_verified"),
        ),
        Index(
            None, "live_lat", "live_lng", postgresql_where=text("live_lat IS NOT NULL")
        ),
        Index(
            None,
            "base_lat",
            "base_lng",
            postgresql_where=text("accepts_calls_without_slot"),
            postgresql_include=["user_id"],
        ),
        # Finds the few doctors who match a rare search filter.
        Index(None, "expertise", "languages", "gender", postgresql_using="gin"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    gmc_number: Mapped[str]
    # True while the doctor is verified or suspended.
    is_gmc_number_verified: Mapped[bool] = mapped_column(server_default="false")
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


class ProfileChange(Base):
    """A verified user's new values, which await an admin. Null means unchanged."""

    __tablename__ = "profile_changes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    name: Mapped[str | None]
    gmc_number: Mapped[str | None]
    s12_expiry_date: Mapped[date | None]
    requested_at: Mapped[datetime]


class Verification(Base):
    """An admin's record of verifying a new user or a profile change."""

    __tablename__ = "verifications"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    checks: Mapped[list[str]]
    note: Mapped[str | None]
    was_email_confirmed: Mapped[bool]
    verified_at: Mapped[datetime]
