from typing import Annotated
from uuid import UUID

from fastapi import Query

from tercet.auth.dependencies import Doctor
from tercet.availability import leave, live_location, series, slots
from tercet.availability.schemas import (
    LeaveRequest,
    LeaveResponse,
    LiveLocationRequest,
    SeriesExtensionRequest,
    SlotCreateRequest,
    SlotResponse,
    SlotScope,
    SlotUpdateRequest,
)
from tercet.core.fields import Instant
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router

router = create_router("availability")


@router.get("/slots")
async def list_slots(
    transaction: RequestTransaction,
    doctor: Doctor,
    page: PageQuery,
    start: Annotated[Instant | None, Query(alias="from")] = None,
    end: Annotated[Instant | None, Query(alias="to")] = None,
) -> Page[SlotResponse]:
    """List the caller's slots that overlap the range, earliest first."""
    return await slots.list_slots(transaction, doctor, start, end, page)


@router.post("/slots", status_code=201)
async def create_slots(
    transaction: RequestTransaction, doctor: Doctor, body: SlotCreateRequest
) -> Page[SlotResponse]:
    """Create a slot or a weekly series. An overlap is a 409 `slot_overlap`."""
    return await slots.create_slots(transaction, doctor, body)


@router.post("/slots/clear", status_code=204)
async def clear_slots(
    transaction: RequestTransaction, doctor: Doctor, body: LeaveRequest
) -> None:
    """Record leave, which removes the availability on its days. Bookings stay."""
    await leave.clear_date_range(transaction, doctor, body)


@router.patch("/slots/{slot_id}")
async def update_slot(
    transaction: RequestTransaction,
    doctor: Doctor,
    slot_id: UUID,
    body: SlotUpdateRequest,
) -> SlotResponse:
    """Edit the slots in `scope`. A 409 is `slot_overlap` or `stale_version`."""
    return await slots.update_slot(transaction, doctor, slot_id, body)


@router.delete("/slots/{slot_id}", status_code=204)
async def delete_slot(
    transaction: RequestTransaction,
    doctor: Doctor,
    slot_id: UUID,
    scope: SlotScope = SlotScope.THIS,
) -> None:
    """Delete the slots in `scope`. Bookings stay."""
    await slots.delete_slot(transaction, doctor, slot_id, scope)


@router.post("/slots/{slot_id}/extend", status_code=201)
async def extend_series(
    transaction: RequestTransaction,
    doctor: Doctor,
    slot_id: UUID,
    body: SeriesExtensionRequest,
) -> Page[SlotResponse]:
    """Add 12 weeks to a series. A 409 is `slot_not_recurring` or `series_blocked`."""
    return await series.extend_series(transaction, doctor, slot_id, body.occurrence_ids)


@router.get("/leave-periods")
async def list_leave_periods(
    transaction: RequestTransaction, doctor: Doctor, page: PageQuery
) -> Page[LeaveResponse]:
    """List the caller's leave, earliest first."""
    return await leave.list_leave_periods(transaction, doctor, page)


@router.delete("/leave-periods/{leave_id}", status_code=204)
async def cancel_leave(
    transaction: RequestTransaction, doctor: Doctor, leave_id: UUID
) -> None:
    """Delete the leave and restore the slots that it removed."""
    await leave.cancel_leave(transaction, doctor, leave_id)


@router.put("/me/location", status_code=204)
async def update_live_location(
    transaction: RequestTransaction, doctor: Doctor, body: LiveLocationRequest
) -> None:
    """Store the caller's live point.

    A 409 is `live_location_disabled` or `not_available_now`. A second update within
    five minutes is a 429.
    """
    await live_location.update_live_point(transaction, doctor, body)
