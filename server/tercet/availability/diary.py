"""The queries, lock and audit entry that every diary use case shares."""

from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ColumnElement, select

from tercet.audit.service import record_audit_entry
from tercet.availability.intervals import Interval
from tercet.availability.models import MAX_SLOT_DURATION, AvailabilitySlot, LeavePeriod
from tercet.core.errors import NotFoundError
from tercet.core.transaction import Transaction
from tercet.users.models import DoctorProfile
from tercet.users.principal import Principal


def get_interval(slot: AvailabilitySlot) -> Interval:
    return Interval(slot.start, slot.end)


def match_slots_ending_after(instant: datetime) -> ColumnElement[bool]:
    # The redundant bound on start limits the index scan.
    return (AvailabilitySlot.end > instant) & (
        AvailabilitySlot.start > instant - MAX_SLOT_DURATION
    )


def match_active_available_now(now: datetime) -> ColumnElement[bool]:
    return (
        AvailabilitySlot.is_available_now
        & (AvailabilitySlot.start <= now)
        & match_slots_ending_after(now)
    )


def match_series(slot: AvailabilitySlot) -> ColumnElement[bool]:
    # Clients choose group ids, so one is unique only within a doctor's diary.
    return (AvailabilitySlot.doctor_id == slot.doctor_id) & (
        AvailabilitySlot.recurrence_group_id == slot.recurrence_group_id
    )


async def lock_diary(transaction: Transaction, doctor_id: UUID) -> DoctorProfile:
    """Serialise the writes to one diary by locking the doctor's profile."""
    return await transaction.session.get_one(
        DoctorProfile, doctor_id, with_for_update={"key_share": True}
    )


async def lock_slot(
    transaction: Transaction, doctor_id: UUID, slot_id: UUID
) -> AvailabilitySlot:
    await lock_diary(transaction, doctor_id)
    slot = await transaction.session.get(AvailabilitySlot, slot_id)
    if slot is None or slot.doctor_id != doctor_id:
        raise NotFoundError("slot", slot_id)
    return slot


async def fetch_overlapping_slots(
    transaction: Transaction, doctor_id: UUID, start: datetime, end: datetime
) -> list[AvailabilitySlot]:
    slots = await transaction.session.scalars(
        select(AvailabilitySlot).where(
            AvailabilitySlot.doctor_id == doctor_id,
            AvailabilitySlot.start < end,
            match_slots_ending_after(start),
        )
    )
    return list(slots)


async def fetch_occupied_intervals(
    transaction: Transaction, doctor_id: UUID, start: datetime
) -> list[Interval]:
    """Fetch the planned slots and leave periods that end after `start`."""
    planned_slots = select(AvailabilitySlot.start, AvailabilitySlot.end).where(
        AvailabilitySlot.doctor_id == doctor_id,
        ~AvailabilitySlot.is_available_now,
        match_slots_ending_after(start),
    )
    leave_periods = select(LeavePeriod.start, LeavePeriod.end).where(
        LeavePeriod.doctor_id == doctor_id, LeavePeriod.end > start
    )
    rows = await transaction.session.execute(planned_slots.union_all(leave_periods))
    return [Interval(*row) for row in rows]


async def fetch_series(
    transaction: Transaction, slot: AvailabilitySlot, min_start: datetime
) -> list[AvailabilitySlot]:
    slots = await transaction.session.scalars(
        select(AvailabilitySlot)
        .where(match_series(slot), AvailabilitySlot.start >= min_start)
        .order_by(AvailabilitySlot.start)
    )
    return list(slots)


def record_diary_change(
    transaction: Transaction,
    doctor: Principal,
    action: str,
    entity_id: UUID,
    **details: JsonValue,
) -> None:
    """Audit the change and tell the doctor's other devices."""
    record_audit_entry(
        transaction, doctor.id, action, entity_id, org_id=doctor.org_id, details=details
    )
    transaction.emit_event("slot:changed", [doctor.id], {"doctorId": doctor.id})
