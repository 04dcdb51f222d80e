from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey

INBOX_SORT_COLUMN_NAMES = ("submitted_at", "assessed_at", "total_pence", "doctor_name")


class ClaimStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    UNDER_REVIEW = "underReview"
    APPROVED = "approved"
    REJECTED = "rejected"
    PAID = "paid"


class ClaimQueue(StrEnum):
    """The lists of a payer's inbox."""

    TO_REVIEW = "toReview"
    APPROVED = "approved"
    REJECTED = "rejected"
    PAID = "paid"


class ClaimFlag(StrEnum):
    HIGH_MILEAGE = "highMileage"
    MISSING_RECEIPT = "missingReceipt"
    LIKELY_DUPLICATE = "likelyDuplicate"


class Claim(Base):
    __tablename__ = "claims"
    __table_args__ = (
        UniqueConstraint("doctor_id", "assessment_id"),
        CheckConstraint("mile_tenths BETWEEN 0 AND 5000", name="miles"),
        CheckConstraint(
            "total_pence = fee_pence + mileage_pence + expenses_pence", name="total"
        ),
        # Each sort order of the inbox, within one queue and across all of them. The
        # trailing dates let a filtered list skip rows without reading them.
        *(
            Index(
                None,
                *prefix,
                *dict.fromkeys([sort_column, "number", "paid_on", "assessed_at"]),
            )
            for prefix in [("paying_org_id", "queue"), ("paying_org_id",)]
            for sort_column in INBOX_SORT_COLUMN_NAMES
        ),
        Index(None, "paying_org_id", "paid_on", "submitted_at"),
        Index(
            None,
            "paying_org_id",
            "search_text",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_using="gin",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(Identity(start=100_001))
    reference: Mapped[str] = mapped_column(
        Computed("'C-' || number::text", persisted=True), index=True
    )
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    assessment_id: Mapped[UUID] = mapped_column(ForeignKey("assessments.id"))
    paying_org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    status: Mapped[ClaimStatus]
    # Null while the claim is hidden from its payer.
    queue: Mapped[ClaimQueue | None] = mapped_column(
        Computed(
            "CASE WHEN submitted_at IS NULL THEN NULL"
            " WHEN status IN ('submitted', 'underReview') THEN 'toReview'"
            " ELSE status END",
            persisted=True,
        )
    )

    # Copies that are fixed on submission, so that the ledger does not change.
    doctor_name: Mapped[str]
    gmc_number: Mapped[str]
    assessed_at: Mapped[datetime]
    fee_pence: Mapped[int]
    mileage_rate_pence: Mapped[int]

    fee_type: Mapped[str]
    mile_tenths: Mapped[int]
    mileage_pence: Mapped[int]
    expenses_pence: Mapped[int]
    expenses_description: Mapped[str] = mapped_column(server_default="")
    total_pence: Mapped[int]

    # ClaimFlag values, and the evidence for them, from the latest submission.
    flags: Mapped[list[str]] = mapped_column(server_default="{}")
    return_trip_miles: Mapped[int | None]
    duplicate_reference: Mapped[str | None]

    # The latest submission to paying_org_id. Changing the payer resets it to null.
    submitted_at: Mapped[datetime | None]
    rejection_reason: Mapped[str | None]
    approved_at: Mapped[datetime | None]
    approved_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    paid_on: Mapped[date | None]
    days_to_pay: Mapped[int | None] = mapped_column(
        Computed(
            "CASE WHEN paid_on IS NOT NULL THEN greatest(0,"
            " paid_on - (submitted_at AT TIME ZONE 'Europe/London')::date) END",
            persisted=True,
        )
    )
    payment_reference: Mapped[str | None]
    search_text: Mapped[str] = mapped_column(
        Computed(
            "fold_text('Dr. ' || doctor_name || ' GMC ' || gmc_number || ' C-'"
            " || number::text || ' ' || coalesce(payment_reference, ''))",
            persisted=True,
        )
    )
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]

    # Reads the generated columns back in the UPDATE that changes them.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    @hybrid_property
    def miles(self) -> float:
        return self.mile_tenths / 10

    @miles.inplace.setter
    def set_miles(self, miles: float) -> None:
        self.mile_tenths = round(miles * 10)


class ClaimEvent(Base):
    """An entry of a claim's status history."""

    __tablename__ = "claim_events"

    claim_id: Mapped[UUID] = mapped_column(
        ForeignKey("claims.id", ondelete="CASCADE"), primary_key=True
    )
    # The version of the claim that the event produced.
    version: Mapped[int] = mapped_column(primary_key=True)
    status: Mapped[ClaimStatus]
    at: Mapped[datetime]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    paying_org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    reason: Mapped[str | None]
    # The ClaimAmounts of a submission.
    amounts: Mapped[dict[str, Any] | None]


class ClaimAttachment(Base):
    __tablename__ = "claim_attachments"

    id: Mapped[UuidPrimaryKey]
    claim_id: Mapped[UUID] = mapped_column(ForeignKey("claims.id"), index=True)
    # The doctor chooses the name, so it may identify a service user.
    encrypted_file_name: Mapped[Ciphertext]
    media_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_path: Mapped[str]
    created_at: Mapped[datetime]
