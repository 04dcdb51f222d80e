from datetime import timedelta

import pytest

from tests.factories.search import create_available_doctor, get_point_at_distance
from tests.factories.slots import create_slot
from tests.fakes import START_TIME


async def create_live_doctor(session, slot_miles=7, live_miles=2, **profile):
    live_point = get_point_at_distance(live_miles)
    defaults = {
        "share_live_location": True,
        "live_lat": live_point["lat"],
        "live_lng": live_point["lng"],
        "live_updated_at": START_TIME,
    }
    return await create_available_doctor(
        session, slot_miles, slot={"is_available_now": True}, profile=defaults | profile
    )


def get_positions(matches):
    return [(match["distanceMiles"], match["isLive"]) for match in matches]


@pytest.mark.parametrize(
    ("age_seconds", "expected_position"), [(1800, (2, True)), (1801, (7, False))]
)
async def test_live_point_applies_for_30_minutes(
    session, search_doctors, age_seconds, expected_position
):
    updated_at = START_TIME - timedelta(seconds=age_seconds)
    await create_live_doctor(session, live_updated_at=updated_at)

    assert get_positions(await search_doctors()) == [expected_position]


async def test_live_point_brings_doctor_into_radius(session, search_doctors):
    await create_live_doctor(session, slot_miles=80, live_miles=2)

    assert get_positions(await search_doctors()) == [(2, True)]


async def test_live_point_takes_doctor_out_of_radius(session, search_doctors):
    await create_live_doctor(session, slot_miles=2, live_miles=80)

    assert await search_doctors() == []


async def test_live_point_is_ignored_when_sharing_is_off(session, search_doctors):
    await create_live_doctor(session, share_live_location=False)

    assert get_positions(await search_doctors()) == [(7, False)]


async def test_live_point_is_ignored_in_later_planned_slot(session, search_doctors):
    tomorrow = START_TIME + timedelta(days=1)
    doctor = await create_live_doctor(session)
    await create_slot(session, doctor, tomorrow, **get_point_at_distance(4))

    assert get_positions(await search_doctors(scheduledAt=tomorrow)) == [(4, False)]
