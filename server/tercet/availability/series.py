"""Extends a weekly series."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tercet.availability.diary import (
    fetch_occupied_intervals,
    fetch_series,
    get_interval,
    lock_slot,
    record_diary_change,
)
from tercet.availability.intervals import (
    DAYS_PER_WEEK,
    MAX_WEEK_COUNT,
    Interval,
    count_days_between,
    shift_interval,
)
from tercet.availability.leave import build_cleared_slots
from tercet.availability.models import AvailabilitySlot, LeavePeriod
from tercet.availability.schemas import SlotResponse
from tercet.availability.slots import generate_slot_ids, insert_slots
from tercet.core.errors import ConflictError
from tercet.core.pagination import Page
from tercet.core.transaction import Transaction
from tercet.users.principal import Principal


def repeat_last_week(
    series: Sequence[AvailabilitySlot],
) -> list[tuple[AvailabilitySlot, Interval]]:
    """Pair each slot in the last seven days of `series` with its new intervals."""
    last_week = [
        slot
        for slot in series
        if count_days_between(slot.start, series[-1].start) < DAYS_PER_WEEK
    ]
    return [
        (slot, shift_interval(get_interval(slot), week_number * DAYS_PER_WEEK))
        for week_number in range(1, MAX_WEEK_COUNT + 1)
        for slot in last_week
    ]


async def merge_cleared_slots(
    transaction: Transaction, series: Sequence[AvailabilitySlot]
) -> list[AvailabilitySlot]:
    """Return `series` without the gaps that leave made in its last week."""
    last_slot = series[-1]
    leave_periods = await transaction.session.scalars(
        select(LeavePeriod).where(
            LeavePeriod.doctor_id == last_slot.doctor_id,
            LeavePeriod.end > last_slot.start - timedelta(weeks=1),
        )
    )
    slots_by_id = {slot.id: slot for slot in series} | {
        slot.id: slot
        for leave in leave_periods
        for slot in build_cleared_slots(leave)
        if slot.recurrence_group_id == last_slot.recurrence_group_id
        and slot.start <= last_slot.start
    }
    return sorted(slots_by_id.values(), key=get_interval)


async def extend_series(
    transaction: Transaction,
    doctor: Principal,
    slot_id: UUID,
    occurrence_ids: Sequence[UUID],
) -> Page[SlotResponse]:
    """Repeat the last week of the slot's series, skipping occupied intervals."""
    target = await lock_slot(transaction, doctor.id, slot_id)
    if target.recurrence_group_id is None:
        raise ConflictError("slot_not_recurring", f"slot {slot_id} has no series")
    series = await fetch_series(transaction, target, target.start - timedelta(weeks=1))
    if any(slot.id in occurrence_ids for slot in series):
        raise ConflictError("duplicate_slot_id", "occurrenceIds must be new ids")
    series = await merge_cleared_slots(transaction, series)
    occupied = await fetch_occupied_intervals(transaction, doctor.id, series[-1].start)

    slots = []
    for (source, interval), occurrence_id in zip(
        repeat_last_week(series),
        generate_slot_ids(occurrence_ids),
        strict=False,
    ):
        if any(map(interval.overlaps_interval, occupied)):
            continue
        occupied.append(interval)
        slots.append(
            AvailabilitySlot(
                id=occurrence_id,
                doctor_id=doctor.id,
                start=interval.start,
                end=interval.end,
                postcode=source.postcode,
                lat=source.lat,
                lng=source.lng,
                note=source.note,
                recurrence_group_id=source.recurrence_group_id,
            )
        )
    if not slots:
        raise ConflictError(
            "series_blocked", "every new occurrence overlaps a planned slot or leave"
        )
    record_diary_change(transaction, doctor, "slot.extended", slot_id, count=len(slots))
    return await insert_slots(transaction, slots)
