from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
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
        ),
        Index(None, "doctor_id", "start"),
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
