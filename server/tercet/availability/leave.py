"""Clears a range of days for leave."""

from datetime import timedelta
from uuid import uuid4

from tercet.availability.diary import (
    fetch_overlapping_slots,
    lock_diary,
    record_diary_change,
)
from tercet.availability.live_location import delete_inactive_live_point
from tercet.availability.models import LeavePeriod
from tercet.availability.schemas import LeaveRequest
from tercet.core.errors import InvalidInputError
from tercet.core.london_time import resolve_london_time
from tercet.core.transaction import Transaction
from tercet.users.principal import Principal


async def clear_date_range(
    transaction: Transaction, doctor: Principal, request: LeaveRequest
) -> None:
    """Delete the slots in the range, and shorten those that cross its boundary."""
    if request.end_date < request.start_date:
        raise InvalidInputError(
            "leave_end_before_start",
            f"endDate must be {request.start_date} or later, got {request.end_date}",
            field="endDate",
        )
    start = resolve_london_time(request.start_date)
    end = resolve_london_time(request.end_date + timedelta(days=1))
    await lock_diary(transaction, doctor.id)
    slots = await fetch_overlapping_slots(transaction, doctor.id, start, end)
    for slot in slots:
        slot.version += 1
        if slot.start < start:
            slot.end = start
        elif slot.end > end and not slot.is_available_now:
            slot.start = end
        else:
            await transaction.session.delete(slot)
    await delete_inactive_live_point(transaction, doctor.id)

    leave = LeavePeriod(id=uuid4(), doctor_id=doctor.id, start=start, end=end)
    transaction.session.add(leave)
    record_diary_change(
        transaction, doctor, "leave.created", leave.id, count=len(slots)
    )
