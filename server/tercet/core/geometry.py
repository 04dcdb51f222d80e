"""Great-circle distance, as a SQL expression."""

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, func

EARTH_RADIUS_MILES = 3958.8

Degrees = float | SQLColumnExpression[float]


def build_distance_miles(
    from_lat: Degrees, from_lng: Degrees, to_lat: Degrees, to_lng: Degrees
) -> ColumnElement[float]:
    """Build the haversine distance in miles, rounded half up to 0.1."""
    from_lat_radians, to_lat_radians = func.radians(from_lat), func.radians(to_lat)
    lat_term = func.power(func.sin((to_lat_radians - from_lat_radians) * 0.5), 2)
    lng_term = func.power(
        func.sin((func.radians(to_lng) - func.radians(from_lng)) * 0.5), 2
    )
    haversine = lat_term + func.cos(from_lat_radians) * func.cos(to_lat_radians) * (
        lng_term
    )
    miles = 2 * EARTH_RADIUS_MILES * func.asin(func.least(1.0, func.sqrt(haversine)))
    return func.floor(miles * 10 + 0.5, type_=Float) / 10.0
