"""Reads of bookings. Each is one statement, with expiry applied."""

from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    exists,
    func,
    select,
)
from sqlalchemy.orm import aliased

from tercet.assessments.models import OPEN_STATUSES, Assessment
from tercet.availability.models import MAX_SLOT_DURATION, AvailabilitySlot
from tercet.bookings.locking import build_booking_scope
from tercet.bookings.models import (
    IS_PARTICIPANT_BOOKING,
    Booking,
    BookingStatus,
    build_effective_status,
)
from tercet.bookings.schemas import (
    BookingDetails,
    BookingGroup,
    BookingResponse,
    BookingSummary,
)
from tercet.core.errors import NotFoundError
from tercet.core.geometry import build_distance_miles
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.postcodes.models import PostcodeDistrict
from tercet.users.models import DoctorProfile, Role, User
from tercet.users.principal import Principal

# Assessments often start late, so an uncompleted one stays upcoming for this long.
UPCOMING_GRACE_PERIOD = timedelta(hours=24)

Amhp = aliased(User)
OtherDoctor = aliased(User)
OtherBooking = aliased(Booking)

IS_OTHER_ACCEPTED_BOOKING = (
    (OtherBooking.assessment_id == Booking.assessment_id)
    & (OtherBooking.id != Booking.id)
    & (OtherBooking.status == BookingStatus.ACCEPTED)
)


def build_other_doctors() -> ColumnElement[Any]:
    doctor = func.json_build_object(
        "id", OtherDoctor.id, "name", OtherDoctor.name, "phones", OtherDoctor.phones
    )
    return (
        select(func.coalesce(func.json_agg(doctor), func.json_build_array()))
        .join_from(OtherBooking, OtherDoctor, OtherDoctor.id == OtherBooking.doctor_id)
        .where(IS_OTHER_ACCEPTED_BOOKING, OtherBooking.is_accepted_by_doctor)
        .correlate(Booking)
        .scalar_subquery()
    )


def select_district_value(value: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Evaluate `value` on the PostcodeDistrict of the enclosing Assessment."""
    return (
        select(value)
        .where(PostcodeDistrict.district == Assessment.district)
        .correlate_except(PostcodeDistrict)
        .scalar_subquery()
    )


def build_request_distance() -> ColumnElement[float | None]:
    """Measure from the doctor's slot, or else their base, to the district's centre."""
    build_distance = partial(
        build_distance_miles, PostcodeDistrict.lat, PostcodeDistrict.lng
    )
    slot_distance = (
        select(build_distance(AvailabilitySlot.lat, AvailabilitySlot.lng))
        .where(
            AvailabilitySlot.doctor_id == Booking.doctor_id,
            AvailabilitySlot.start <= Booking.starts_at,
            AvailabilitySlot.start > Booking.starts_at - MAX_SLOT_DURATION,
            AvailabilitySlot.end > Booking.starts_at,
        )
        .order_by(AvailabilitySlot.is_available_now.desc())
        .limit(1)
        .correlate(Booking, PostcodeDistrict)
        .scalar_subquery()
    )
    profile = DoctorProfile.__table__.c
    base_distance = (
        select(build_distance(profile.base_lat, profile.base_lng))
        .where(profile.user_id == Booking.doctor_id, profile.base_lat.is_not(None))
        .correlate(Booking, PostcodeDistrict)
        .scalar_subquery()
    )
    distance = select_district_value(func.coalesce(slot_distance, base_distance))
    return case((Booking.status == BookingStatus.REQUESTED, distance))


# Building a statement costs more than running it, so these are built once.
NOW = bindparam("now", type_=Booking.expires_at.type)
EFFECTIVE_STATUS = build_effective_status(NOW)

SELECT_SUMMARIES: Select[*tuple[Any, ...]] = select(
    Booking.id,
    Booking.assessment_id,
    Booking.doctor_id,
    User.name.label("doctor_name"),
    User.phones.label("doctor_phones"),
    EFFECTIVE_STATUS.label("status"),
    Booking.cancellation_reason,
    Booking.encrypted_note,
    Booking.is_agreed_by_phone,
    Booking.is_awaiting_confirmation,
    Booking.created_at,
    Booking.expires_at,
    Booking.seen_at,
    Booking.responded_at,
).join_from(Booking, User, User.id == Booking.doctor_id)

SELECT_BOOKINGS = (
    SELECT_SUMMARIES.add_columns(
        Booking.version,
        Booking.starts_at.label("scheduled_at"),
        Booking.ends_at,
        IS_PARTICIPANT_BOOKING.label("is_participant"),
        Assessment.reference,
        Assessment.status.label("assessment_status"),
        Assessment.duration_minutes,
        Assessment.district,
        Assessment.expertise,
        Assessment.amhp_id,
        Assessment.postcode,
        Assessment.service_user_initials,
        Assessment.local_ref,
        Assessment.encrypted_meeting_details,
        Assessment.holding_power,
        Assessment.holding_started_at,
        Assessment.deadline_at,
        Amhp.name.label("amhp_name"),
        Amhp.phones.label("amhp_phones"),
        # Subqueries are quicker to plan than joins, and run only for the page's rows.
        select(Organisation.name)
        .where(Organisation.id == Assessment.org_id)
        .label("organisation_name"),
        select_district_value(PostcodeDistrict.area_name).label("area_name"),
        build_request_distance().label("distance_miles"),
        build_other_doctors().label("other_doctors"),
        exists()
        .where(IS_OTHER_ACCEPTED_BOOKING)
        .correlate(Booking)
        .label("is_second_doctor"),
    )
    .join(Assessment, Assessment.id == Booking.assessment_id)
    .join(Amhp, Amhp.id == Assessment.amhp_id)
)

IS_PENDING = Booking.is_awaiting_confirmation | (
    (Booking.status == BookingStatus.REQUESTED) & (Booking.expires_at > NOW)
)
IS_UPCOMING = (
    (Booking.status == BookingStatus.ACCEPTED)
    & ~Booking.is_awaiting_confirmation
    & Assessment.status.in_(OPEN_STATUSES)
    & (Booking.starts_at > NOW - UPCOMING_GRACE_PERIOD)
)
GROUP_CONDITIONS = {
    BookingGroup.PENDING: IS_PENDING,
    BookingGroup.UPCOMING: IS_UPCOMING,
    BookingGroup.EARLIER: ~(IS_PENDING | IS_UPCOMING),
}


def convert_booking_row(
    transaction: Transaction, principal: Principal, row: Row[*tuple[Any, ...]]
) -> BookingResponse:
    decrypt = transaction.encryptor.decrypt_optional_text
    is_doctor = principal.role == Role.DOCTOR
    fields = row._asdict()
    details = None
    if row.is_participant or not is_doctor:
        meeting_details = decrypt(row.encrypted_meeting_details)
        details = BookingDetails(**fields, meeting_details=meeting_details)
    if not is_doctor:
        # The distance would reveal the base of a doctor who has no slot.
        fields["distance_miles"] = None
    return BookingResponse(**fields, note=decrypt(row.encrypted_note), details=details)


async def fetch_bookings(
    transaction: Transaction, principal: Principal, booking_ids: list[UUID]
) -> list[BookingResponse]:
    """Return those of `booking_ids` that `principal` can see, in the order given."""
    rows = await transaction.session.execute(
        SELECT_BOOKINGS.where(
            Booking.id.in_(booking_ids), build_booking_scope(principal)
        ),
        {"now": transaction.now},
    )
    bookings = [convert_booking_row(transaction, principal, row) for row in rows]
    return sorted(bookings, key=lambda booking: booking_ids.index(booking.id))


async def get_booking(
    transaction: Transaction, principal: Principal, booking_id: UUID
) -> BookingResponse:
    bookings = await fetch_bookings(transaction, principal, [booking_id])
    if not bookings:
        raise NotFoundError("booking", booking_id)
    return bookings[0]


async def list_bookings(
    transaction: Transaction,
    principal: Principal,
    page: PageRequest,
    *,
    group: BookingGroup | None,
    status: BookingStatus | None,
    range_start: datetime | None,
    range_end: datetime | None,
) -> Page[BookingResponse]:
    statement = SELECT_BOOKINGS.where(build_booking_scope(principal))
    if group:
        statement = statement.where(GROUP_CONDITIONS[group])
    if status:
        statement = statement.where(EFFECTIVE_STATUS.in_([status]))
    if range_start:
        statement = statement.where(
            (Booking.ends_at > range_start) | (Booking.starts_at >= range_start)
        )
    if range_end:
        statement = statement.where(Booking.starts_at < range_end)
    return await fetch_page(
        transaction.session,
        statement.params(now=transaction.now),
        page,
        sort_columns=[Booking.starts_at, Booking.id],
        convert_row=partial(convert_booking_row, transaction, principal),
        is_descending=group in {None, BookingGroup.EARLIER} and range_start is None,
    )


async def list_booking_summaries(
    transaction: Transaction, principal: Principal, assessment_id: UUID
) -> list[BookingSummary]:
    """List the bookings of an assessment that `principal` can read, oldest first.

    A doctor sees only the participants, and only their own note.
    """
    is_doctor = principal.role == Role.DOCTOR
    statement = SELECT_SUMMARIES.where(Booking.assessment_id == assessment_id)
    if is_doctor:
        statement = statement.where(IS_PARTICIPANT_BOOKING)
    rows = await transaction.session.execute(
        statement.order_by(Booking.created_at, User.name), {"now": transaction.now}
    )
    return [
        BookingSummary(
            **row._asdict(),
            note=None
            if is_doctor and row.doctor_id != principal.id
            else transaction.encryptor.decrypt_optional_text(row.encrypted_note),
        )
        for row in rows
    ]
