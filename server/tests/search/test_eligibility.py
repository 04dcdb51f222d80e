from datetime import UTC, date, datetime, timedelta

import pytest

from tercet.users.models import UserStatus
from tests.factories.search import create_available_doctor, get_point_at_distance
from tests.factories.slots import create_slot
from tests.factories.users import create_doctor
from tests.fakes import START_TIME

HOUR = timedelta(hours=1)
SECOND = timedelta(seconds=1)


async def test_distance_from_se5_8az_to_br1_4nf_is_5_miles(session, search_doctors):
    await create_slot(session, await create_doctor(session), postcode="BR1 4NF")

    [match] = await search_doctors()

    assert match["distanceMiles"] == 5.0


@pytest.mark.parametrize(("miles", "expected_count"), [(10.04, 1), (10.06, 0)])
async def test_distance_is_rounded_before_comparison_with_default_radius(
    session, search_doctors, miles, expected_count
):
    await create_available_doctor(session, miles)

    assert len(await search_doctors()) == expected_count


async def test_doctor_due_east_at_maximum_radius_matches(session, search_doctors):
    await create_available_doctor(session, miles=0, slot={"lng": 1.0711})

    [match] = await search_doctors(radiusMiles=50)

    assert match["distanceMiles"] == 50.0


@pytest.mark.parametrize(
    "status", [status for status in UserStatus if status != UserStatus.VERIFIED]
)
async def test_unverified_doctor_is_absent(session, search_doctors, status):
    await create_available_doctor(session, status=status)

    assert await search_doctors() == []


@pytest.mark.parametrize(
    ("scheduled_at", "expected_count"),
    [("2027-06-30T23:59:00+01:00", 1), ("2027-07-01T00:30:00+01:00", 0)],
)
async def test_approval_lasts_until_end_of_london_expiry_date(
    session, search_doctors, scheduled_at, expected_count
):
    await create_available_doctor(
        session,
        slot={"start": datetime(2027, 6, 30, 20, tzinfo=UTC)},
        profile={"s12_expiry_date": date(2027, 6, 30)},
    )

    assert len(await search_doctors(scheduledAt=scheduled_at)) == expected_count


@pytest.mark.parametrize(
    ("offset", "expected_count"),
    [(-SECOND, 0), (timedelta(), 1), (24 * HOUR - SECOND, 1), (24 * HOUR, 0)],
)
async def test_slot_covers_half_open_interval(
    session, search_doctors, offset, expected_count
):
    await create_available_doctor(session, slot={"end": START_TIME + 24 * HOUR})

    assert len(await search_doctors(scheduledAt=START_TIME + offset)) == expected_count


@pytest.mark.parametrize(
    ("available_now_miles", "expected_distances"), [(1, [1]), (6, [6]), (30, [])]
)
async def test_available_now_slot_replaces_planned_slot(
    session, search_doctors, available_now_miles, expected_distances
):
    doctor = await create_available_doctor(session, miles=1)
    await create_slot(
        session,
        doctor,
        start=START_TIME - HOUR,
        is_available_now=True,
        **get_point_at_distance(available_now_miles),
    )

    matches = await search_doctors()

    assert [match["distanceMiles"] for match in matches] == expected_distances


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        (
            {"expertise": ["camhs", "autism"], "language": "tamil", "gender": "female"},
            1,
        ),
        ({"expertise": ["camhs", "forensic"]}, 0),
        ({"expertise": ["camhs"], "language": "polish"}, 0),
        ({"expertise": ["camhs"], "gender": "male"}, 0),
    ],
)
async def test_every_filter_must_match(
    session, search_doctors, filters, expected_count
):
    profile = {
        "expertise": ["autism", "camhs", "perinatal"],
        "languages": ["english", "tamil"],
        "gender": "female",
    }
    await create_available_doctor(session, profile=profile)

    assert len(await search_doctors(**filters)) == expected_count
