"""Selects the columns of DoctorListing for verified doctors."""

from sqlalchemy import select, true

from tercet.bookings.models import Booking, BookingStatus, build_effective_status
from tercet.search.eligibility import (
    IS_VERIFIED,
    ONE_ROW,
    build_is_approved,
    build_position,
)
from tercet.search.parameters import ASSESSMENT_ID, ENDS_AT, NOW, SCHEDULED_AT
from tercet.users.models import DoctorProfile, User

POSITION = build_position(SCHEDULED_AT)
IS_APPROVED = build_is_approved(SCHEDULED_AT)

# A doctor's accepted bookings are disjoint, so if any overlaps the searched
# interval, the last one that starts before ENDS_AT does.
ACCEPTED_BOOKING = (
    select(
        Booking.starts_at.label("booked_from"), Booking.ends_at.label("booked_until")
    )
    .where(
        Booking.doctor_id == User.id,
        Booking.status == BookingStatus.ACCEPTED,
        Booking.starts_at < ENDS_AT,
        Booking.starts_at < Booking.ends_at,
    )
    .order_by(Booking.starts_at.desc())
    .limit(ONE_ROW)
    .correlate(User)
    .lateral("accepted_booking")
)

LATEST_BOOKING_STATUS = (
    select(build_effective_status(NOW))
    .where(Booking.assessment_id == ASSESSMENT_ID, Booking.doctor_id == User.id)
    .order_by(Booking.created_at.desc())
    .limit(ONE_ROW)
    .correlate(User)
    .scalar_subquery()
)

LISTING_STATEMENT = (
    select(
        User.id.label("doctor_id"),
        User.name,
        User.phones,
        DoctorProfile.expertise,
        DoctorProfile.languages,
        DoctorProfile.gender,
        IS_APPROVED.label("is_approved"),
        POSITION.c.start.label("available_from"),
        POSITION.c.end.label("available_until"),
        ACCEPTED_BOOKING.c.booked_from.is_not(None).label("is_booked"),
        *ACCEPTED_BOOKING.c,
        LATEST_BOOKING_STATUS.label("booking_status"),
    )
    .join_from(DoctorProfile, User, User.id == DoctorProfile.user_id)
    .outerjoin(POSITION, true())
    .outerjoin(ACCEPTED_BOOKING, ACCEPTED_BOOKING.c.booked_until > SCHEDULED_AT)
    .where(IS_VERIFIED)
)
