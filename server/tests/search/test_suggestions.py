from datetime import datetime, timedelta

import pytest

from tests.factories.search import create_available_doctor, get_point_at_distance
from tests.factories.slots import create_slot
from tests.factories.users import create_doctor
from tests.fakes import START_TIME

DAY = timedelta(days=1)
NO_SUGGESTIONS = {"radiusMiles": None, "scheduledAt": None, "doctorsWithoutSlot": []}


@pytest.fixture
def get_suggestions(post_criteria):
    async def get_suggestions(**criteria):
        response = await post_criteria("/doctors/search/suggestions", **criteria)
        return response.raise_for_status().json()

    return get_suggestions


async def create_callable_doctor(session, miles=3, **profile):
    base_point = get_point_at_distance(miles)
    defaults = {
        "accepts_calls_without_slot": True,
        "base_lat": base_point["lat"],
        "base_lng": base_point["lng"],
    }
    return await create_doctor(session, profile=defaults | profile)


async def test_suggested_radius_reaches_nearest_match(session, get_suggestions):
    for miles in [30, 17.2]:
        await create_available_doctor(session, miles)

    assert (await get_suggestions())["radiusMiles"] == 18


async def test_no_radius_is_suggested_beyond_50_miles(session, get_suggestions):
    await create_available_doctor(session, miles=50.1)

    assert await get_suggestions() == NO_SUGGESTIONS


async def test_suggested_time_is_next_slot_start_in_radius(session, get_suggestions):
    for miles, day_count in [(10.08, 1), (2, 3), (9, 2)]:
        start = START_TIME + day_count * DAY
        await create_available_doctor(session, miles, slot={"start": start})

    suggestions = await get_suggestions()

    assert datetime.fromisoformat(suggestions["scheduledAt"]) == START_TIME + 2 * DAY


async def test_no_time_is_suggested_after_approval_expires(session, get_suggestions):
    await create_available_doctor(
        session,
        slot={"start": START_TIME + DAY},
        profile={"s12_expiry_date": START_TIME.date()},
    )

    assert await get_suggestions() == NO_SUGGESTIONS


async def test_doctors_without_slot_are_nearest_first(session, get_suggestions):
    for miles in [20, 4, 26]:
        await create_callable_doctor(session, miles)

    doctors = (await get_suggestions())["doctorsWithoutSlot"]

    assert [doctor["distanceMiles"] for doctor in doctors] == [4, 20]


@pytest.mark.parametrize(
    "profile",
    [
        {"accepts_calls_without_slot": False},
        {"s12_expiry_date": START_TIME.date() - DAY},
    ],
)
async def test_doctor_without_slot_must_be_approved_and_opted_in(
    session, get_suggestions, profile
):
    await create_callable_doctor(session, **profile)

    assert await get_suggestions() == NO_SUGGESTIONS


async def test_doctor_with_slot_elsewhere_is_not_suggested(session, get_suggestions):
    doctor = await create_callable_doctor(session)
    await create_slot(session, doctor, postcode="M1 1AE")

    assert await get_suggestions() == NO_SUGGESTIONS


async def test_suggestions_apply_filters(session, get_suggestions):
    await create_available_doctor(session, miles=20)
    await create_available_doctor(session, slot={"start": START_TIME + DAY})
    await create_callable_doctor(session)

    assert await get_suggestions(expertise=["camhs"]) == NO_SUGGESTIONS
