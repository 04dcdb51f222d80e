from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text, true
from sqlalchemy.dialects.postgresql import JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, UuidPrimaryKey

MAX_SLOT_DURATION = timedelta(hours=24)


class AvailabilitySlot(Base):
    __tablename__ = "availability_slots"
    __table_args__ = (
        CheckConstraint(
            """"end" > start AND "end" - start <= interval '24 hours'""",
            name="duration",
        ),
        ExcludeConstraint(
            ("doctor_id", "="),
            (func.tstzrange(column("start"), column("end")), "&&"),
            where=text("NOT is_available_now"),
            name="ex_availability_slots_overlap",
            # Moving a series updates its rows one at a time.
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "doctor_id", "start"),
        # Serves the doctor search as an index-only scan.
        Index(
            "ix_availability_slots_search",
            "start",
            "lat",
            "lng",
            "end",
            postgresql_include=["doctor_id"],
        ),
    )

    id: Mapped[UuidPrimaryKey]
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    postcode: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    is_available_now: Mapped[bool] = mapped_column(default=False)
    recurrence_group_id: Mapped[UUID | None]
    note: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)
    # False once the doctor was reminded that the series ends, or chose its end.
    is_end_reminder_enabled: Mapped[bool] = mapped_column(
        default=True, server_default=true()
    )


class LeavePeriod(Base):
    """An interval that the doctor cleared. Extending a series skips it."""

    __tablename__ = "leave_periods"

    id: Mapped[UuidPrimaryKey]
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    start: Mapped[datetime]
    end: Mapped[datetime]
    # Snapshots of the planned slots that it deleted or shortened.
    cleared_slots: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class ApprovalReminder(Base):
    """A reminder that was sent. The primary key prevents a second one."""

    __tablename__ = "approval_reminders"

    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    expiry_date: Mapped[date] = mapped_column(primary_key=True)
    threshold_days: Mapped[int] = mapped_column(primary_key=True)
