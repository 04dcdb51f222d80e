"""Whether doctors can be booked: verification, approval and overlap."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select

from tercet.assessments.models import Assessment
from tercet.bookings.locking import LockedAssessment, lock_doctors
from tercet.bookings.models import Booking, BookingStatus
from tercet.core.errors import ConflictError
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.users.models import DoctorProfile, User, UserStatus


async def require_eligible_doctors(
    transaction: Transaction,
    assessment: Assessment,
    doctor_ids: Sequence[UUID],
) -> dict[UUID, User]:
    """Return the doctors by id, provided that each is verified and approved."""
    statement = (
        select(User, DoctorProfile.s12_expiry_date)
        .join(DoctorProfile, DoctorProfile.user_id == User.id)
        .where(User.id.in_(doctor_ids), User.status == UserStatus.VERIFIED)
    )
    rows = (await transaction.session.execute(statement)).all()
    if len(rows) < len(doctor_ids):
        raise ConflictError("doctor_not_verified", "each doctor must be verified")
    assessment_date = get_london_date(assessment.scheduled_at)
    for doctor, s12_expiry_date in rows:
        if s12_expiry_date < assessment_date:
            raise ConflictError(
                "doctor_not_approved",
                f"s12ExpiryDate of doctor {doctor.id} is before {assessment_date}",
                params={"doctorName": doctor.name},
            )
    return {doctor.id: doctor for doctor, _ in rows}


async def reserve_doctors(
    transaction: Transaction, locked: LockedAssessment, bookings: Sequence[Booking]
) -> None:
    """Lock the doctors of `bookings` and check that each can attend."""
    doctor_ids = [booking.doctor_id for booking in bookings]
    with transaction.session.no_autoflush:
        await lock_doctors(transaction, doctor_ids)
        locked.doctors |= await require_eligible_doctors(
            transaction, locked.assessment, doctor_ids
        )
        for booking in bookings:
            if await has_overlap(transaction, booking):
                raise ConflictError(
                    "booking_overlap",
                    f"doctor {booking.doctor_id} has an overlapping accepted booking",
                    params={"doctorName": locked.doctors[booking.doctor_id].name},
                )


async def has_overlap(transaction: Transaction, booking: Booking) -> bool:
    overlapping_booking = exists().where(
        Booking.doctor_id == booking.doctor_id,
        Booking.assessment_id != booking.assessment_id,
        Booking.status == BookingStatus.ACCEPTED,
        func.greatest(Booking.starts_at, booking.starts_at)
        < func.least(Booking.ends_at, booking.ends_at),
    )
    return bool(await transaction.session.scalar(select(overlapping_booking)))
