from sqlalchemy import select

from tercet.core.geometry import build_distance_miles
from tests.factories.postcodes import POSTCODES


async def test_distance_is_rounded_to_one_decimal_place(session):
    distance = build_distance_miles(
        *POSTCODES["SE5 8AZ"][:2], *POSTCODES["BR1 4NF"][:2]
    )

    assert await session.scalar(select(distance)) == 5.0
