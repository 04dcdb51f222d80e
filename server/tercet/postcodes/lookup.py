"""Finds a postcode with its area name, and the settlements that a map shows."""

from sqlalchemy import Float, bindparam, func, select

from tercet.core.errors import InvalidInputError
from tercet.core.geometry import build_distance_miles
from tercet.core.pagination import Page
from tercet.core.transaction import Transaction
from tercet.postcodes.models import (
    POSTCODE_POINT,
    Postcode,
    PostcodeDistrict,
    Settlement,
    build_planar_point,
)
from tercet.postcodes.schemas import (
    MapBounds,
    PostcodeLookupResult,
    PostcodeOrPoint,
    SettlementLabel,
)
from tercet.postcodes.service import create_unknown_postcode_error

MAX_POSTCODE_DISTANCE_MILES = 10
MAX_SETTLEMENT_COUNT = 80

LAT = bindparam("lat", type_=Float[float]())
LNG = bindparam("lng", type_=Float[float]())

POSTCODE_WITH_AREA = select(
    Postcode.postcode, Postcode.lat, Postcode.lng, PostcodeDistrict.area_name
).join_from(
    Postcode,
    PostcodeDistrict,
    PostcodeDistrict.district
    == func.split_part(Postcode.postcode, " ", 1).collate("default"),
)
EXACT_POSTCODE_STATEMENT = POSTCODE_WITH_AREA.where(
    Postcode.postcode == bindparam("postcode")
)
NEAREST_POSTCODE_STATEMENT = (
    POSTCODE_WITH_AREA.add_columns(
        build_distance_miles(LAT, LNG, Postcode.lat, Postcode.lng).label("miles")
    )
    .order_by(POSTCODE_POINT.op("<->")(build_planar_point(LAT, LNG)))
    .limit(1)
)


async def find_postcode(
    transaction: Transaction, location: PostcodeOrPoint
) -> PostcodeLookupResult:
    """Find the postcode of `location`, or the one nearest to its point."""
    if location.postcode is not None:
        result = await transaction.session.execute(
            EXACT_POSTCODE_STATEMENT, {"postcode": location.postcode}
        )
        if (row := result.first()) is None:
            raise create_unknown_postcode_error("postcode")
        return PostcodeLookupResult.model_validate(row)

    nearest_result = await transaction.session.execute(
        NEAREST_POSTCODE_STATEMENT, {"lat": location.lat, "lng": location.lng}
    )
    nearest = nearest_result.first()
    if nearest is None or nearest.miles > MAX_POSTCODE_DISTANCE_MILES:
        raise InvalidInputError(
            "no_postcode_nearby",
            f"no postcode is within {MAX_POSTCODE_DISTANCE_MILES} miles of lat and lng",
        )
    return PostcodeLookupResult.model_validate(nearest)


async def list_largest_settlements(
    transaction: Transaction, bounds: MapBounds
) -> Page[SettlementLabel]:
    rows = await transaction.session.execute(
        select(Settlement.name, Settlement.lat, Settlement.lng, Settlement.population)
        .where(
            Settlement.lat.between(bounds.south, bounds.north),
            Settlement.lng.between(bounds.west, bounds.east),
        )
        .order_by(Settlement.population.desc(), Settlement.geonames_id)
        .limit(MAX_SETTLEMENT_COUNT)
    )
    return Page(items=[SettlementLabel.model_validate(row) for row in rows])
