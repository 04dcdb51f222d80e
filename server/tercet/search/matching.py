"""Finds the eligible doctors nearest to a point."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Float,
    Select,
    func,
    select,
    true,
    tuple_,
    union_all,
)

from tercet.audit.service import record_audit_entry
from tercet.availability.models import AvailabilitySlot
from tercet.core.pagination import PageRequest, decode_cursor, encode_cursor
from tercet.core.transaction import Transaction
from tercet.postcodes.lookup import find_postcode
from tercet.postcodes.schemas import PostcodeLookupResult, PostcodeOrPoint
from tercet.search.eligibility import (
    MATCHES_FILTERS,
    ONE_ROW,
    build_covers_instant,
    build_distance_from_origin,
    build_has_matching_profile,
    build_is_in_bounding_box,
)
from tercet.search.listings import IS_APPROVED, LISTING_STATEMENT, POSITION
from tercet.search.parameters import (
    AFTER_DISTANCE_MILES,
    AFTER_DOCTOR_ID,
    RADIUS_MILES,
    ROW_LIMIT,
    SCHEDULED_AT,
    bind_area,
    bind_context,
    bind_filters,
    resolve_context,
)
from tercet.search.schemas import DoctorMatch, DoctorMatchPage, DoctorSearchCriteria
from tercet.users.models import DoctorProfile
from tercet.users.principal import Principal

# Each step is about 1 km in Great Britain.
MAP_STEPS_PER_LAT_DEGREE = 100
MAP_STEPS_PER_LNG_DEGREE = 64


def build_match_statement(*, is_prefiltered: bool) -> Select[*tuple[Any, ...]]:
    """Sort the points in the bounding box by distance, then probe doctors in order.

    A candidate is any point at which a doctor might be. The probe keeps only the
    one at the doctor's position, and execution stops when the page is full.
    `is_prefiltered` applies the filters before the sort, which suits rare ones.
    """
    slot = AvailabilitySlot
    points = union_all(
        select(slot.doctor_id, slot.lat, slot.lng).where(
            build_covers_instant(slot, SCHEDULED_AT),
            build_is_in_bounding_box(slot.lat, slot.lng),
        ),
        select(
            DoctorProfile.user_id, DoctorProfile.live_lat, DoctorProfile.live_lng
        ).where(
            build_is_in_bounding_box(DoctorProfile.live_lat, DoctorProfile.live_lng)
        ),
    ).subquery("point")
    distance_miles = build_distance_from_origin(points.c.lat, points.c.lng)
    candidates = (
        select(distance_miles, *points.c)
        .where(
            build_has_matching_profile(points.c.doctor_id) if is_prefiltered else true()
        )
        .distinct()
        .order_by(distance_miles, points.c.doctor_id)
        .subquery("candidate")
    )
    doctor = (
        LISTING_STATEMENT.add_columns(POSITION.c.is_live)
        .where(
            DoctorProfile.user_id == candidates.c.doctor_id,
            IS_APPROVED,
            MATCHES_FILTERS,
            POSITION.c.lat == candidates.c.lat,
            POSITION.c.lng == candidates.c.lng,
            # In the outer WHERE, these would be pushed down into `candidates`,
            # where each would compute every distance again.
            candidates.c.distance_miles <= RADIUS_MILES,
            tuple_(candidates.c.distance_miles, candidates.c.doctor_id)
            > tuple_(AFTER_DISTANCE_MILES, AFTER_DOCTOR_ID),
        )
        .correlate(candidates)
        # The LIMIT stops the planner from turning the probe into a hash join.
        .limit(ONE_ROW)
        .lateral("doctor")
    )
    return (
        select(
            *doctor.c,
            candidates.c.distance_miles,
            round_degrees(candidates.c.lat, MAP_STEPS_PER_LAT_DEGREE).label("map_lat"),
            round_degrees(candidates.c.lng, MAP_STEPS_PER_LNG_DEGREE).label("map_lng"),
        )
        .join_from(candidates, doctor, true())
        .order_by(candidates.c.distance_miles, candidates.c.doctor_id)
        .limit(ROW_LIMIT)
    )


def round_degrees(
    degrees: ColumnElement[float], steps_per_degree: int
) -> ColumnElement[float]:
    return func.round(degrees * steps_per_degree, type_=Float) / float(steps_per_degree)


MATCH_STATEMENT = build_match_statement(is_prefiltered=False)


async def find_origin(
    transaction: Transaction, location: PostcodeOrPoint
) -> PostcodeLookupResult:
    """Find the point from which distances are measured, and its postcode."""
    origin = await find_postcode(transaction, location)
    if location.postcode is None:
        return origin.model_copy(update={"lat": location.lat, "lng": location.lng})
    return origin


async def search_doctors(
    transaction: Transaction,
    principal: Principal,
    criteria: DoctorSearchCriteria,
    page: PageRequest,
) -> DoctorMatchPage:
    context = await resolve_context(transaction, principal, criteria)
    origin = await find_origin(transaction, criteria)
    parameters = (
        bind_context(context)
        | bind_filters(criteria)
        | bind_area(origin, criteria.radius_miles)
    )
    if page.cursor is not None:
        distance_miles, doctor_id = decode_cursor(page.cursor, [float, UUID])
        parameters[AFTER_DISTANCE_MILES.key] = distance_miles
        parameters[AFTER_DOCTOR_ID.key] = doctor_id
    result = await transaction.session.execute(
        MATCH_STATEMENT, parameters | {ROW_LIMIT.key: page.limit + 1}
    )
    # Reading each column by name would cost more than validating the models.
    column_names = list(result.keys())
    matches = [
        DoctorMatch.model_validate(dict(zip(column_names, row, strict=True)))
        for row in result.all()
    ]
    items = matches[: page.limit]
    if page.cursor is None:
        record_audit_entry(
            transaction,
            principal.id,
            "search.performed",
            uuid4(),
            org_id=context.org_id,
            details={"resultCount": len(items)},
        )
    next_cursor = None
    if len(matches) > page.limit:
        next_cursor = encode_cursor([items[-1].distance_miles, items[-1].doctor_id])
    return DoctorMatchPage(items=items, next_cursor=next_cursor, origin=origin)
