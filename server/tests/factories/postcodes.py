"""A few postcodes. Contains OS and Royal Mail data, Open Government Licence v3.0."""

from tercet.postcodes.models import Postcode, PostcodeDistrict
from tercet.postcodes.service import get_district

POSTCODE_TABLE_NAMES = {Postcode.__tablename__, PostcodeDistrict.__tablename__}

# postcode: (lat, lng, country, area_name)
POSTCODES = {
    "SE5 8AZ": (51.4688, -0.0915, "E", "Southwark"),
    "BR1 4NF": (51.4233, -0.0012, "E", "Bromley"),
    "SE1 7EH": (51.4980, -0.1189, "E", "Lambeth"),
    "SE15 4ST": (51.4699, -0.0682, "E", "Southwark"),
    "SW9 9NU": (51.4653, -0.1222, "E", "Lambeth"),
    "M1 1AE": (53.4835, -2.2312, "E", "Manchester"),
    "CA11 8HX": (54.6570, -2.7433, "E", "Penrith"),
    "CF14 4XW": (51.5072, -3.1898, "W", "Cardiff"),
}

# Distinguishes a district's centre from its one postcode.
DISTRICT_LAT_OFFSET = 0.005


def get_location(postcode):
    lat, lng, _, _ = POSTCODES[postcode]
    return {"postcode": postcode, "lat": lat, "lng": lng}


async def create_postcodes(session):
    for postcode, (lat, lng, country, area_name) in POSTCODES.items():
        session.add(Postcode(postcode=postcode, lat=lat, lng=lng, country=country))
        session.add(
            PostcodeDistrict(
                district=get_district(postcode),
                lat=lat + DISTRICT_LAT_OFFSET,
                lng=lng,
                area_name=area_name,
            )
        )
    await session.commit()
