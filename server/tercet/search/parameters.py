"""The bound parameters of the search statements.

The statements are built once, at import, because building one takes longer than
running it.
"""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, Float, Integer, Text, Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from tercet.assessments.models import DEFAULT_DURATION_MINUTES, Assessment
from tercet.core.errors import NotFoundError
from tercet.core.geometry import EARTH_RADIUS_MILES
from tercet.core.transaction import Transaction
from tercet.postcodes.schemas import PostcodeLookupResult
from tercet.search.schemas import DoctorSearchCriteria, SearchContext
from tercet.users.principal import Principal

# Exceeds the 0.05 miles that rounding can remove from a distance.
BOUNDING_BOX_MARGIN_MILES = 0.1

NOW = bindparam("now", type_=DateTime(timezone=True))
SCHEDULED_AT = bindparam("scheduled_at", type_=DateTime(timezone=True))
ENDS_AT = bindparam("ends_at", type_=DateTime(timezone=True))
ASSESSMENT_ID = bindparam("assessment_id", type_=Uuid())

LAT = bindparam("lat", type_=Float[float]())
LNG = bindparam("lng", type_=Float[float]())
RADIUS_MILES = bindparam("radius_miles", type_=Float[float]())
SOUTH = bindparam("south", type_=Float[float]())
NORTH = bindparam("north", type_=Float[float]())
WEST = bindparam("west", type_=Float[float]())
EAST = bindparam("east", type_=Float[float]())

EXPERTISE = bindparam("expertise", type_=ARRAY(Text))
LANGUAGES = bindparam("languages", type_=ARRAY(Text))
GENDER = bindparam("gender", type_=Text())

# The cursor. Its default precedes every row.
AFTER_DISTANCE_MILES = bindparam("after_distance_miles", -1.0, type_=Float[float]())
AFTER_DOCTOR_ID = bindparam("after_doctor_id", UUID(int=0), type_=Uuid())
ROW_LIMIT = bindparam("row_limit", type_=Integer())

Parameters = dict[str, object]


@dataclass(frozen=True)
class ResolvedContext:
    """A SearchContext with its defaults applied and its assessment authorised."""

    now: datetime
    scheduled_at: datetime
    ends_at: datetime
    assessment_id: UUID | None
    org_id: UUID


async def resolve_context(
    transaction: Transaction, principal: Principal, context: SearchContext
) -> ResolvedContext:
    org_id, duration_minutes = principal.org_id, DEFAULT_DURATION_MINUTES
    if context.assessment_id is not None:
        result = await transaction.session.execute(
            select(Assessment.org_id, Assessment.duration_minutes).where(
                Assessment.id == context.assessment_id,
                Assessment.amhp_id == principal.id,
            )
        )
        if (assessment := result.first()) is None:
            raise NotFoundError("assessment", context.assessment_id)
        org_id, duration_minutes = assessment
    scheduled_at = context.scheduled_at or transaction.now
    return ResolvedContext(
        now=transaction.now,
        scheduled_at=scheduled_at,
        ends_at=scheduled_at + timedelta(minutes=duration_minutes),
        assessment_id=context.assessment_id,
        org_id=org_id,
    )


def bind_context(context: ResolvedContext) -> Parameters:
    return {
        NOW.key: context.now,
        SCHEDULED_AT.key: context.scheduled_at,
        ENDS_AT.key: context.ends_at,
        ASSESSMENT_ID.key: context.assessment_id,
    }


def bind_area(origin: PostcodeLookupResult, radius_miles: float) -> Parameters:
    """Bind the circle around `origin`, and a bounding box that contains it."""
    angle = (radius_miles + BOUNDING_BOX_MARGIN_MILES) / EARTH_RADIUS_MILES
    lat_delta = math.degrees(angle)
    lng_delta = lat_delta / math.cos(math.radians(origin.lat))
    return {
        LAT.key: origin.lat,
        LNG.key: origin.lng,
        RADIUS_MILES.key: float(radius_miles),
        SOUTH.key: origin.lat - lat_delta,
        NORTH.key: origin.lat + lat_delta,
        WEST.key: origin.lng - lng_delta,
        EAST.key: origin.lng + lng_delta,
    }


def bind_filters(criteria: DoctorSearchCriteria) -> Parameters:
    """Bind null for an unused filter. An empty array would scan the whole index."""
    return {
        EXPERTISE.key: [expertise.value for expertise in criteria.expertise] or None,
        LANGUAGES.key: [criteria.language.value] if criteria.language else None,
        GENDER.key: criteria.gender and criteria.gender.value,
    }
