"""Lists, creates, edits and deletes slots."""

from collections.abc import Collection, Iterable, Iterator, Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from tercet.availability.diary import (
    fetch_occupied_intervals,
    fetch_overlapping_slots,
    fetch_series,
    get_interval,
    lock_diary,
    lock_slot,
    match_active_available_now,
    match_series,
    match_slots_ending_after,
    record_diary_change,
)
from tercet.availability.intervals import (
    Interval,
    count_days_between,
    expand_recurrence,
    require_no_overlap,
    require_valid_duration,
    shift_interval,
)
from tercet.availability.live_location import delete_inactive_live_point
from tercet.availability.models import MAX_SLOT_DURATION, AvailabilitySlot
from tercet.availability.schemas import (
    SlotCreateRequest,
    SlotResponse,
    SlotScope,
    SlotUpdateRequest,
)
from tercet.core.errors import ConflictError, InvalidInputError, require_current_version
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.postcodes.service import resolve_postcode
from tercet.users.principal import Principal

MAX_CLOCK_SKEW = timedelta(minutes=15)
SLOT_COLUMNS = [getattr(AvailabilitySlot, name) for name in SlotResponse.model_fields]


async def list_slots(
    transaction: Transaction,
    doctor: Principal,
    start: datetime | None,
    end: datetime | None,
    page: PageRequest,
) -> Page[SlotResponse]:
    statement = select(*SLOT_COLUMNS).where(AvailabilitySlot.doctor_id == doctor.id)
    if start is not None:
        statement = statement.where(match_slots_ending_after(start))
    if end is not None:
        statement = statement.where(AvailabilitySlot.start < end)
    return await fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=[AvailabilitySlot.start, AvailabilitySlot.id],
        convert_row=SlotResponse.model_validate,
    )


def generate_slot_ids(client_ids: Sequence[UUID]) -> Iterator[UUID]:
    """Yield `client_ids`, then random ids."""
    if len(set(client_ids)) < len(client_ids):
        raise InvalidInputError(
            "duplicate_slot_id", "occurrenceIds must be distinct", field="occurrenceIds"
        )
    yield from client_ids
    while True:
        yield uuid4()


async def insert_slots(
    transaction: Transaction, slots: Collection[AvailabilitySlot]
) -> Page[SlotResponse]:
    transaction.session.add_all(slots)
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        # The overlap constraint is deferred, so only the primary key can fail here.
        raise ConflictError("duplicate_slot_id", "slot id is already in use") from error
    return Page(items=[SlotResponse.model_validate(slot) for slot in slots])


async def require_free_intervals(
    transaction: Transaction,
    doctor_id: UUID,
    intervals: Sequence[Interval],
    replaced_slots: Iterable[AvailabilitySlot] = (),
) -> None:
    """Raise if the sorted `intervals` overlap each other or a planned slot."""
    slots = await fetch_overlapping_slots(
        transaction, doctor_id, intervals[0].start, intervals[-1].end
    )
    planned_slots = {slot for slot in slots if not slot.is_available_now}
    other_slots = planned_slots.difference(replaced_slots)
    require_no_overlap([*intervals, *map(get_interval, other_slots)])


def clamp_available_now(interval: Interval, now: datetime) -> Interval:
    """Make `interval` start by `now`, allowing for a device clock that is ahead."""
    if interval.start > now + MAX_CLOCK_SKEW:
        raise InvalidInputError(
            "available_now_in_future",
            "start must not be in the future when isAvailableNow is true",
            field="start",
        )
    start = min(interval.start, now)
    return Interval(start, min(interval.end, start + MAX_SLOT_DURATION))


async def prepare_available_now(
    transaction: Transaction, doctor_id: UUID, request: SlotCreateRequest
) -> Interval:
    """Return the new slot's interval, and delete the active slot that it replaces."""
    if request.occurrence_count > 1 or request.weekdays:
        raise InvalidInputError(
            "available_now_recurring",
            "a slot must not recur when isAvailableNow is true",
            field="occurrenceCount",
        )
    now = transaction.now
    interval = clamp_available_now(Interval(request.start, request.end), now)
    # A write that was queued offline can arrive after its end.
    if interval.end > now:
        await transaction.session.execute(
            delete(AvailabilitySlot).where(
                AvailabilitySlot.doctor_id == doctor_id, match_active_available_now(now)
            )
        )
        await delete_inactive_live_point(transaction, doctor_id)
    return interval


async def fetch_created_slots(
    transaction: Transaction, doctor_id: UUID, first_id: UUID
) -> list[AvailabilitySlot]:
    """Return the doctor's slot `first_id` and the rest of its series, if it exists."""
    slot = await transaction.session.get(AvailabilitySlot, first_id)
    if slot is None or slot.doctor_id != doctor_id:
        return []
    return await fetch_slots_in_scope(transaction, slot, SlotScope.THIS_AND_LATER)


async def exclude_leave_occurrences(
    transaction: Transaction, series: Sequence[AvailabilitySlot]
) -> list[AvailabilitySlot]:
    """Keep the first slot, which the doctor chose, and the repeats outside leave."""
    first, *repeats = series
    occupied = await fetch_occupied_intervals(transaction, first.doctor_id, first.start)
    return [first] + [
        slot
        for slot in repeats
        if not any(map(get_interval(slot).overlaps_interval, occupied))
    ]


async def create_slots(
    transaction: Transaction, doctor: Principal, request: SlotCreateRequest
) -> Page[SlotResponse]:
    """Create a slot or a series. A repeated id returns the slots that it created."""
    template = Interval(request.start, request.end)
    require_valid_duration(template)
    location = await resolve_postcode(transaction, request.postcode)
    await lock_diary(transaction, doctor.id)
    first_id = next(iter(request.occurrence_ids), request.id)
    if first_id and (
        slots := await fetch_created_slots(transaction, doctor.id, first_id)
    ):
        return Page(items=[SlotResponse.model_validate(slot) for slot in slots])
    if request.is_available_now:
        intervals = [await prepare_available_now(transaction, doctor.id, request)]
    else:
        intervals = expand_recurrence(
            template, request.occurrence_count, request.weekdays
        )
        await require_free_intervals(transaction, doctor.id, intervals)

    slot_ids = generate_slot_ids(request.occurrence_ids or [request.id or uuid4()])
    group_id = (request.recurrence_group_id or uuid4()) if len(intervals) > 1 else None
    slots = [
        AvailabilitySlot(
            id=next(slot_ids),
            doctor_id=doctor.id,
            start=interval.start,
            end=interval.end,
            postcode=location.postcode,
            lat=location.lat,
            lng=location.lng,
            note=request.note or None,
            is_available_now=request.is_available_now,
            recurrence_group_id=group_id,
            is_end_reminder_enabled=request.occurrence_count > 1,
        )
        for interval in intervals
    ]
    if group_id is not None:
        slots = await exclude_leave_occurrences(transaction, slots)
    record_diary_change(
        transaction, doctor, "slot.created", slots[0].id, count=len(slots)
    )
    return await insert_slots(transaction, slots)


async def fetch_slots_in_scope(
    transaction: Transaction, slot: AvailabilitySlot, scope: SlotScope
) -> list[AvailabilitySlot]:
    if scope == SlotScope.THIS or slot.recurrence_group_id is None:
        return [slot]
    return await fetch_series(transaction, slot, slot.start)


async def move_slots(
    transaction: Transaction, slots: Sequence[AvailabilitySlot], template: Interval
) -> None:
    """Move the first slot to `template`. The rest keep their distance in days."""
    require_valid_duration(template)
    first_slot = slots[0]
    if first_slot.is_available_now:
        intervals = [clamp_available_now(template, transaction.now)]
    else:
        intervals = [
            shift_interval(template, count_days_between(first_slot.start, slot.start))
            for slot in slots
        ]
        await require_free_intervals(
            transaction, first_slot.doctor_id, intervals, slots
        )
    for slot, interval in zip(slots, intervals, strict=True):
        slot.start, slot.end = interval


async def update_slot(
    transaction: Transaction,
    doctor: Principal,
    slot_id: UUID,
    request: SlotUpdateRequest,
) -> SlotResponse:
    target = await lock_slot(transaction, doctor.id, slot_id)
    require_current_version(target.version, request.version)
    slots = await fetch_slots_in_scope(transaction, target, request.scope)
    location = request.postcode and await resolve_postcode(
        transaction, request.postcode
    )
    template = Interval(request.start or target.start, request.end or target.end)
    if template != get_interval(target):
        await move_slots(transaction, slots, template)
    for slot in slots:
        slot.version += 1
        if location:
            slot.postcode = location.postcode
            slot.lat, slot.lng = location.lat, location.lng
        if "note" in request.model_fields_set:
            slot.note = request.note or None
    if target.is_available_now:
        await delete_inactive_live_point(transaction, doctor.id)
    record_diary_change(transaction, doctor, "slot.updated", slot_id, count=len(slots))
    return SlotResponse.model_validate(target)


async def delete_slot(
    transaction: Transaction, doctor: Principal, slot_id: UUID, scope: SlotScope
) -> None:
    target = await lock_slot(transaction, doctor.id, slot_id)
    slots = await fetch_slots_in_scope(transaction, target, scope)
    for slot in slots:
        await transaction.session.delete(slot)
    if target.is_available_now:
        await delete_inactive_live_point(transaction, doctor.id)
    if scope == SlotScope.THIS_AND_LATER and target.recurrence_group_id is not None:
        await transaction.session.execute(
            update(AvailabilitySlot)
            .where(match_series(target))
            .values(is_end_reminder_enabled=False)
        )
    record_diary_change(transaction, doctor, "slot.deleted", slot_id, count=len(slots))
