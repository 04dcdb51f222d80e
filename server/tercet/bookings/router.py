from typing import Annotated
from uuid import UUID

from fastapi import Body, Query

from tercet.auth.dependencies import Amhp, Doctor, DoctorOrAmhp
from tercet.bookings import queries, requesting, responding
from tercet.bookings.models import BookingStatus
from tercet.bookings.schemas import (
    BookingAcceptanceRequest,
    BookingConfirmationRequest,
    BookingGroup,
    BookingNoteRequest,
    BookingResponse,
    BookingsRequest,
    PhoneBookingRequest,
)
from tercet.core.fields import Instant
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router

router = create_router("bookings")

OptionalNote = Annotated[BookingNoteRequest, Body(default_factory=BookingNoteRequest)]


@router.post("/assessments/{assessment_id}/bookings", status_code=201)
async def request_bookings(
    transaction: RequestTransaction,
    amhp: Amhp,
    assessment_id: UUID,
    body: BookingsRequest,
) -> Page[BookingResponse]:
    """Ask up to five doctors at once.

    409: assessment_closed, assessment_filled, doctor_not_verified, doctor_not_approved.
    """
    return await requesting.request_bookings(
        transaction, amhp, assessment_id, body.doctor_ids
    )


@router.post("/assessments/{assessment_id}/phone-bookings", status_code=201)
async def record_phone_booking(
    transaction: RequestTransaction,
    amhp: Amhp,
    assessment_id: UUID,
    body: PhoneBookingRequest,
) -> BookingResponse:
    """Record that a doctor agreed by phone.

    409: those of a request, and booking_overlap.
    """
    return await requesting.record_phone_booking(
        transaction, amhp, assessment_id, body.doctor_id
    )


@router.get("/bookings")
async def list_bookings(
    transaction: RequestTransaction,
    principal: DoctorOrAmhp,
    page: PageQuery,
    group: BookingGroup | None = None,
    status: BookingStatus | None = None,
    range_start: Annotated[Instant | None, Query(alias="from")] = None,
    range_end: Annotated[Instant | None, Query(alias="to")] = None,
) -> Page[BookingResponse]:
    """List a doctor's own bookings, or those of an AMHP's assessments."""
    return await queries.list_bookings(
        transaction,
        principal,
        page,
        group=group,
        status=status,
        range_start=range_start,
        range_end=range_end,
    )


@router.get("/bookings/{booking_id}")
async def get_booking(
    transaction: RequestTransaction, principal: DoctorOrAmhp, booking_id: UUID
) -> BookingResponse:
    return await queries.get_booking(transaction, principal, booking_id)


@router.post("/bookings/{booking_id}/mark-seen", status_code=204)
async def mark_booking_seen(
    transaction: RequestTransaction, doctor: Doctor, booking_id: UUID
) -> None:
    await responding.mark_booking_seen(transaction, doctor, booking_id)


@router.post("/bookings/{booking_id}/accept")
async def accept_booking(
    transaction: RequestTransaction,
    doctor: Doctor,
    booking_id: UUID,
    body: Annotated[
        BookingAcceptanceRequest, Body(default_factory=BookingAcceptanceRequest)
    ],
) -> BookingResponse:
    """409: booking_{status}, assessment_filled, doctor_not_approved, booking_overlap,
    stale_version."""
    return await responding.accept_booking(transaction, doctor, booking_id, body)


@router.post("/bookings/{booking_id}/decline")
async def decline_booking(
    transaction: RequestTransaction,
    doctor: Doctor,
    booking_id: UUID,
    body: OptionalNote,
) -> BookingResponse:
    """409: booking_{status}, assessment_filled."""
    return await responding.decline_booking(transaction, doctor, booking_id, body.note)


@router.post("/bookings/{booking_id}/confirm")
async def confirm_booking(
    transaction: RequestTransaction,
    doctor: Doctor,
    booking_id: UUID,
    body: Annotated[
        BookingConfirmationRequest, Body(default_factory=BookingConfirmationRequest)
    ],
) -> BookingResponse:
    """Confirm a phone agreement or a reschedule.

    409: confirmation_not_needed, stale_version.
    """
    return await responding.confirm_booking(
        transaction, doctor, booking_id, body.version
    )


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    transaction: RequestTransaction,
    principal: DoctorOrAmhp,
    booking_id: UUID,
    body: OptionalNote,
) -> BookingResponse:
    """Cancel as the AMHP, or withdraw as the doctor.

    409: booking_{status}, assessment_closed.
    """
    return await responding.cancel_booking(
        transaction, principal, booking_id, body.note
    )
