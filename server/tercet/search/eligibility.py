"""The eligibility rules, as SQL conditions that the search statements share."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Label,
    SQLColumnExpression,
    and_,
    case,
    literal_column,
    or_,
    select,
)
from sqlalchemy.orm import aliased
from sqlalchemy.sql.selectable import LateralFromClause

from tercet.availability.models import MAX_SLOT_DURATION, AvailabilitySlot
from tercet.core.geometry import build_distance_miles
from tercet.core.london_time import build_london_date
from tercet.search.parameters import (
    EAST,
    EXPERTISE,
    GENDER,
    LANGUAGES,
    LAT,
    LNG,
    NORTH,
    NOW,
    SOUTH,
    WEST,
)
from tercet.users.models import DoctorProfile, User, UserStatus

MAX_LIVE_POINT_AGE = timedelta(minutes=30)

# PostgreSQL plans a bound LIMIT as a tenth of the rows, so this one is a literal.
ONE_ROW = literal_column("1", type_=Integer())

InstantExpression = SQLColumnExpression[datetime]
DegreesExpression = SQLColumnExpression[Any]

IS_VERIFIED = User.status == UserStatus.VERIFIED
MATCHES_FILTERS = and_(
    or_(EXPERTISE.is_(None), DoctorProfile.expertise.contains(EXPERTISE)),
    or_(LANGUAGES.is_(None), DoctorProfile.languages.contains(LANGUAGES)),
    or_(GENDER.is_(None), DoctorProfile.gender == GENDER),
)


def build_has_matching_profile(
    doctor_id: SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Apply the filters as a semi-join, from whose smaller side PostgreSQL starts."""
    matching_ids = select(DoctorProfile.user_id).where(MATCHES_FILTERS).correlate(None)
    return doctor_id.in_(matching_ids)


def build_is_approved(instant: InstantExpression) -> ColumnElement[bool]:
    return DoctorProfile.s12_expiry_date >= build_london_date(instant)


def build_covers_instant(
    slot: type[AvailabilitySlot], instant: InstantExpression
) -> ColumnElement[bool]:
    # The lower bound on start is implied. It limits the index scan to one day.
    return and_(
        slot.start > instant - MAX_SLOT_DURATION,
        slot.start <= instant,
        slot.end > instant,
    )


def build_is_in_bounding_box(
    lat: DegreesExpression, lng: DegreesExpression
) -> ColumnElement[bool]:
    return and_(lat.between(SOUTH, NORTH), lng.between(WEST, EAST))


def build_distance_from_origin(
    lat: DegreesExpression, lng: DegreesExpression
) -> Label[float]:
    return build_distance_miles(LAT, LNG, lat, lng).label("distance_miles")


def build_position(instant: InstantExpression) -> LateralFromClause:
    """Select the slot and the point of the enclosing DoctorProfile at `instant`.

    An "Available now" slot takes precedence over a planned one. While it is active,
    a recent live point replaces its point.
    """
    slot = aliased(AvailabilitySlot, name="slot")
    is_live = and_(
        slot.is_available_now,
        slot.start <= NOW,
        slot.end > NOW,
        DoctorProfile.share_live_location,
        DoctorProfile.live_lat.is_not(None),
        DoctorProfile.live_updated_at >= NOW - MAX_LIVE_POINT_AGE,
    )
    return (
        select(
            slot.start,
            slot.end,
            is_live.label("is_live"),
            case((is_live, DoctorProfile.live_lat), else_=slot.lat).label("lat"),
            case((is_live, DoctorProfile.live_lng), else_=slot.lng).label("lng"),
        )
        .where(
            slot.doctor_id == DoctorProfile.user_id, build_covers_instant(slot, instant)
        )
        .correlate_except(slot)
        .order_by(slot.is_available_now.desc(), slot.start.desc())
        .limit(ONE_ROW)
        .lateral("position")
    )
