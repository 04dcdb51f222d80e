from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, UuidPrimaryKey


class OrganisationType(StrEnum):
    PAYING = "paying"
    AMHP_SERVICE = "amhpService"
    BOTH = "both"


PAYER_TYPES = (OrganisationType.PAYING, OrganisationType.BOTH)


class Organisation(Base):
    __tablename__ = "organisations"
    __table_args__ = (Index(None, "name", "id"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    ods_code: Mapped[str] = mapped_column(unique=True)
    type: Mapped[OrganisationType]
    forms_enabled: Mapped[bool] = mapped_column(default=False)
    is_second_factor_required: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class RateSchedule(Base):
    """A payer's rates, from `effective_from` until its next schedule."""

    __tablename__ = "rate_schedules"

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id"), primary_key=True
    )
    effective_from: Mapped[date] = mapped_column(primary_key=True)
    # Pence by fee type. JSON keeps the order of the keys, which JSONB does not.
    fee_rates: Mapped[dict[str, int]] = mapped_column(JSON)
    mileage_rate_pence: Mapped[int]
    updated_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
