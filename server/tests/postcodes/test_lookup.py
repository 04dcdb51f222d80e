import pytest

from tercet.postcodes.models import Settlement
from tests.factories.postcodes import get_location
from tests.factories.rows import save_row
from tests.factories.users import create_amhp


@pytest.fixture
async def client(session, create_client):
    return create_client(await create_amhp(session))


@pytest.mark.parametrize("typed", ["SE5 8AZ", "se58az", " SE5  8AZ ", "SE5\u00a08AZ"])
async def test_lookup_normalises_postcode(client, typed):
    response = await client.post("/postcodes/lookup", json={"postcode": typed})

    assert response.json() == get_location("SE5 8AZ") | {"areaName": "Southwark"}


@pytest.mark.parametrize(
    ("postcode", "expected_code"),
    [("SE5 9ZZ", "unknown_postcode"), ("SE5", "invalid_postcode")],
)
async def test_lookup_returns_field_error_for_bad_postcode(
    client, postcode, expected_code
):
    response = await client.post("/postcodes/lookup", json={"postcode": postcode})

    [error] = response.json()["errors"]
    assert (error["field"], error["code"]) == ("postcode", expected_code)


async def test_lookup_returns_postcode_nearest_to_point(client):
    response = await client.post("/postcodes/lookup", json={"lat": 51.47, "lng": -0.07})

    assert response.json()["postcode"] == "SE15 4ST"


@pytest.mark.parametrize(("lat", "lng"), [(48.86, 2.35), (0, 0), (-90, 180)])
async def test_lookup_refuses_point_far_from_any_postcode(client, lat, lng):
    response = await client.post("/postcodes/lookup", json={"lat": lat, "lng": lng})

    assert response.json()["code"] == "no_postcode_nearby"


@pytest.mark.parametrize("body", [{}, {"lat": 51.47}, get_location("SE5 8AZ")])
async def test_lookup_requires_exactly_one_of_postcode_and_point(client, body):
    response = await client.post("/postcodes/lookup", json=body)

    assert response.status_code == 422


async def test_settlement_search_lists_largest_first_within_bounds(session, client):
    settlements = [
        {"name": "Penrith", "lat": 54.67, "lng": -2.76, "population": 15_000},
        {"name": "Carlisle", "lat": 54.9, "lng": -2.94, "population": 78_000},
        {"name": "Leeds", "lat": 53.8, "lng": -1.55, "population": 500_000},
    ]
    for index, fields in enumerate(settlements):
        await save_row(session, Settlement(geonames_id=index, **fields))
    bounds = {"south": 54.5, "west": -3, "north": 55, "east": -2.5}

    response = await client.post("/settlements/search", json=bounds)

    names = [settlement["name"] for settlement in response.json()["items"]]
    assert names == ["Carlisle", "Penrith"]
