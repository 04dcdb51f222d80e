import pytest

from tercet.postcodes import sources
from tests.factories.postcodes import get_location


@pytest.fixture(scope="module")
def settlements():
    return sources.read_settlements()


def test_grid_reference_converts_to_wgs84():
    expected = get_location("M1 1AE")

    row = sources.read_postcodes("M").set_index("postcode").loc["M1 1AE"]

    assert (row.lat, row.lng) == pytest.approx(
        (expected["lat"], expected["lng"]), abs=0.0005
    )


def test_northern_ireland_is_excluded():
    postcodes = sources.read_postcodes("B")

    assert not postcodes.district.str.startswith("BT").any()


@pytest.mark.parametrize(
    ("district", "expected_name"), [("E8", "Hackney"), ("CA11", "Penrith")]
)
def test_district_is_named_after_london_borough_or_nearby_settlement(
    settlements, district, expected_name
):
    postcodes = sources.read_postcodes(district[0])

    districts = sources.summarise_districts(postcodes, settlements)

    assert districts.set_index("district").area_name[district] == expected_name
