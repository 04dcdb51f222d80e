"""Stores and deletes a doctor's live point. No history is kept."""

from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update

from tercet.assessments.models import Assessment
from tercet.audit.service import record_audit_entry
from tercet.availability.diary import lock_diary, match_active_available_now
from tercet.availability.models import AvailabilitySlot
from tercet.availability.schemas import LiveLocationRequest
from tercet.bookings.models import IS_PARTICIPANT_BOOKING, Booking, BookingStatus
from tercet.core.errors import ConflictError, ThrottledError
from tercet.core.transaction import Transaction
from tercet.users.models import DoctorProfile
from tercet.users.principal import Principal

MIN_UPDATE_INTERVAL = timedelta(minutes=5)
# Each step is about 500 m in Great Britain.
LAT_STEP_DEGREES = 0.0045
LNG_STEP_DEGREES = 0.0075

DELETE_LIVE_POINTS = (
    update(DoctorProfile)
    .values(live_lat=None, live_lng=None, live_updated_at=None)
    .execution_options(synchronize_session=False)
)


def round_coordinate(degrees: float, step: float) -> float:
    return round(round(degrees / step) * step, 4)


async def fetch_waiting_amhp_ids(
    transaction: Transaction, doctor_id: UUID
) -> list[UUID]:
    """Fetch the AMHPs who have an open request or booking with the doctor."""
    is_open_request = (Booking.status == BookingStatus.REQUESTED) & (
        Booking.expires_at > transaction.now
    )
    amhp_ids = await transaction.session.scalars(
        select(Assessment.amhp_id)
        .join(Booking, Booking.assessment_id == Assessment.id)
        .where(
            Booking.doctor_id == doctor_id,
            Booking.ends_at > transaction.now,
            is_open_request | IS_PARTICIPANT_BOOKING,
        )
    )
    return list(amhp_ids)


async def update_live_point(
    transaction: Transaction, doctor: Principal, request: LiveLocationRequest
) -> None:
    now = transaction.now
    profile = await lock_diary(transaction, doctor.id)
    if not profile.share_live_location:
        raise ConflictError("live_location_disabled", "shareLiveLocation must be true")
    is_available_now = exists().where(
        AvailabilitySlot.doctor_id == doctor.id, match_active_available_now(now)
    )
    if not await transaction.session.scalar(select(is_available_now)):
        raise ConflictError("not_available_now", "no isAvailableNow slot is active")

    if profile.live_updated_at is None:
        # Later updates are automatic, and auditing them would form a history.
        record_audit_entry(
            transaction, doctor.id, "location.shared", doctor.id, org_id=doctor.org_id
        )
    elif (next_update_at := profile.live_updated_at + MIN_UPDATE_INTERVAL) > now:
        raise ThrottledError(ceil((next_update_at - now).total_seconds()))

    profile.live_lat = round_coordinate(request.lat, LAT_STEP_DEGREES)
    profile.live_lng = round_coordinate(request.lng, LNG_STEP_DEGREES)
    profile.live_updated_at = now
    amhp_ids = await fetch_waiting_amhp_ids(transaction, doctor.id)
    transaction.emit_event(
        "location:update", [doctor.id, *amhp_ids], {"doctorId": doctor.id}
    )


def match_inactive_live_points(transaction: Transaction) -> ColumnElement[bool]:
    return DoctorProfile.live_updated_at.is_not(None) & ~exists().where(
        AvailabilitySlot.doctor_id == DoctorProfile.user_id,
        match_active_available_now(transaction.now),
    )


async def delete_inactive_live_point(transaction: Transaction, doctor_id: UUID) -> None:
    """Delete the doctor's live point unless an "Available now" slot is active."""
    await transaction.session.execute(
        DELETE_LIVE_POINTS.where(
            DoctorProfile.user_id == doctor_id, match_inactive_live_points(transaction)
        )
    )


async def delete_expired_live_points(transaction: Transaction) -> None:
    """Delete every live point whose slot has reached its end."""
    doctor_ids = (
        select(DoctorProfile.user_id)
        .where(match_inactive_live_points(transaction))
        .with_for_update(key_share=True, skip_locked=True)
    )
    await transaction.session.execute(
        DELETE_LIVE_POINTS.where(DoctorProfile.user_id.in_(doctor_ids))
    )
