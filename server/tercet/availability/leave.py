"""Clears a range of days for leave, lists leave and cancels it."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from tercet.availability.diary import (
    fetch_occupied_intervals,
    fetch_overlapping_slots,
    get_interval,
    lock_diary,
    record_diary_change,
)
from tercet.availability.intervals import Interval
from tercet.availability.live_location import delete_inactive_live_point
from tercet.availability.models import AvailabilitySlot, LeavePeriod
from tercet.availability.schemas import LeaveRequest, LeaveResponse, SlotResponse
from tercet.core.errors import ConflictError, InvalidInputError, NotFoundError
from tercet.core.london_time import resolve_london_time
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.users.principal import Principal


class SlotSnapshot(SlotResponse):
    """An item of LeavePeriod.cleared_slots."""

    is_end_reminder_enabled: bool


def build_cleared_slots(leave: LeavePeriod) -> list[AvailabilitySlot]:
    """Return transient copies of the slots as they were before `leave`."""
    return [
        AvailabilitySlot(**vars(SlotSnapshot.model_validate(snapshot)))
        for snapshot in leave.cleared_slots
    ]


async def list_leave_periods(
    transaction: Transaction, doctor: Principal, page: PageRequest
) -> Page[LeaveResponse]:
    statement = select(LeavePeriod.id, LeavePeriod.start, LeavePeriod.end).where(
        LeavePeriod.doctor_id == doctor.id
    )
    return await fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=[LeavePeriod.start, LeavePeriod.id],
        convert_row=LeaveResponse.model_validate,
    )


def resolve_leave_interval(request: LeaveRequest) -> Interval:
    if request.end_date < request.start_date:
        raise InvalidInputError(
            "leave_end_before_start",
            f"endDate must be {request.start_date} or later, got {request.end_date}",
            field="endDate",
        )
    return Interval(
        resolve_london_time(request.start_date),
        resolve_london_time(request.end_date + timedelta(days=1)),
    )


async def clear_date_range(
    transaction: Transaction, doctor: Principal, request: LeaveRequest
) -> None:
    """Delete the slots in the range, and shorten those that cross its boundary."""
    start, end = resolve_leave_interval(request)
    await lock_diary(transaction, doctor.id)
    slots = await fetch_overlapping_slots(transaction, doctor.id, start, end)
    inserted_id = await transaction.session.scalar(
        insert(LeavePeriod)
        .values(
            id=request.id,
            doctor_id=doctor.id,
            start=start,
            end=end,
            cleared_slots=[
                SlotSnapshot.model_validate(slot).model_dump(mode="json")
                for slot in slots
                if not slot.is_available_now
            ],
        )
        .on_conflict_do_nothing()
        .returning(LeavePeriod.id)
    )
    if inserted_id is None:
        leave = await transaction.session.get_one(LeavePeriod, request.id)
        is_retry = (leave.doctor_id, leave.start, leave.end) == (doctor.id, start, end)
        if is_retry:
            return
        raise ConflictError("duplicate_leave_id", f"id {request.id} is already in use")

    for slot in slots:
        slot.version += 1
        if slot.start < start:
            slot.end = start
        elif slot.end > end and not slot.is_available_now:
            slot.start = end
        else:
            await transaction.session.delete(slot)
    await delete_inactive_live_point(transaction, doctor.id)
    record_diary_change(
        transaction, doctor, "leave.created", request.id, count=len(slots)
    )


async def restore_shortened_slot(
    transaction: Transaction, leave: LeavePeriod, original: AvailabilitySlot
) -> None:
    """Restore the interval of `original`, unless it was since moved or deleted."""
    remainder = (
        Interval(original.start, leave.start)
        if original.start < leave.start
        else Interval(leave.end, original.end)
    )
    await transaction.session.execute(
        update(AvailabilitySlot)
        .filter_by(id=original.id, doctor_id=leave.doctor_id, **remainder._asdict())
        .values(
            start=original.start, end=original.end, version=AvailabilitySlot.version + 1
        )
    )


async def cancel_leave(
    transaction: Transaction, doctor: Principal, leave_id: UUID
) -> None:
    """Delete the leave, and restore each of its slots whose interval is still free."""
    await lock_diary(transaction, doctor.id)
    leave = await transaction.session.get(LeavePeriod, leave_id)
    if leave is None or leave.doctor_id != doctor.id:
        raise NotFoundError("leave", leave_id)
    await transaction.session.delete(leave)
    await transaction.session.flush()

    occupied = await fetch_occupied_intervals(transaction, doctor.id, leave.start)
    for slot in build_cleared_slots(leave):
        cleared = Interval(max(slot.start, leave.start), min(slot.end, leave.end))
        if any(map(cleared.overlaps_interval, occupied)):
            continue
        if cleared == get_interval(slot):
            # A client may have reused the id since the deletion.
            slot.id = uuid4()
            transaction.session.add(slot)
        else:
            await restore_shortened_slot(transaction, leave, slot)
    record_diary_change(transaction, doctor, "leave.cancelled", leave_id)
