from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.bookings.models import BookingStatus
from tests.factories.assessments import (
    create_assessment,
    create_booked_assessment,
    create_booking,
    create_completed_assessment,
)
from tests.factories.search import create_available_doctor, get_point_at_distance
from tests.factories.slots import create_slot
from tests.factories.users import create_amhp, create_doctor
from tests.fakes import START_TIME

MINUTE = timedelta(minutes=1)


async def test_pages_list_each_doctor_once_by_distance(session, post_criteria):
    for miles in [3, 2, 1, 2]:
        await create_available_doctor(session, miles)
    first_page = (await post_criteria(params={"limit": 2})).json()

    response = await post_criteria(
        params={"limit": 2, "cursor": first_page["nextCursor"]}
    )

    matches = first_page["items"] + response.json()["items"]
    assert [match["distanceMiles"] for match in matches] == [1, 2, 2, 3]
    assert len({match["doctorId"] for match in matches}) == 4
    assert response.json()["nextCursor"] is None


async def test_search_by_point_measures_from_point(session, search_doctors):
    await create_available_doctor(session, miles=5)

    [match] = await search_doctors(postcode=None, **get_point_at_distance(0.5))

    assert match["distanceMiles"] == 4.5


async def test_map_point_is_rounded(session, search_doctors):
    await create_slot(session, await create_doctor(session), postcode="BR1 4NF")

    [match] = await search_doctors()

    assert (match["mapLat"], match["mapLng"]) == (51.42, 0)


@pytest.mark.parametrize("private_value", ["BR1", "51.4233", "-0.0012"])
async def test_response_omits_exact_location(session, post_criteria, private_value):
    doctor = await create_doctor(session, profile={"base_postcode": "BR1 4NF"})
    await create_slot(session, doctor, postcode="BR1 4NF")

    response = await post_criteria()

    assert str(doctor.id) in response.text
    assert private_value not in response.text


@pytest.mark.parametrize(
    ("offset_minutes", "is_booked"),
    [(-120, False), (-119, True), (119, True), (120, False)],
)
async def test_doctor_is_booked_when_accepted_booking_overlaps(
    session, amhp, search_doctors, offset_minutes, is_booked
):
    doctor = await create_available_doctor(session)
    await create_booked_assessment(
        session, amhp, [doctor], scheduled_at=START_TIME + offset_minutes * MINUTE
    )

    [match] = await search_doctors()

    assert match["isBooked"] is is_booked


async def test_booked_doctor_has_end_of_booking(session, amhp, search_doctors):
    doctor = await create_available_doctor(session)
    await create_booked_assessment(session, amhp, [doctor], scheduled_at=START_TIME)

    [match] = await search_doctors()

    assert datetime.fromisoformat(match["bookedUntil"]) == START_TIME + 120 * MINUTE


async def test_empty_booking_interval_does_not_overlap(session, amhp, search_doctors):
    doctor = await create_available_doctor(session)
    await create_completed_assessment(session, amhp, [doctor], START_TIME + MINUTE)

    [match] = await search_doctors()

    assert match["isBooked"] is False


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_status"), [(29, "requested"), (30, "expired")]
)
async def test_match_has_status_of_latest_booking_for_assessment(
    session, amhp, search_doctors, elapsed_minutes, expected_status
):
    doctor = await create_available_doctor(session)
    assessment = await create_assessment(session, amhp)
    await create_booking(
        session,
        assessment,
        doctor,
        BookingStatus.DECLINED,
        created_at=START_TIME - 60 * MINUTE,
    )
    expires_at = START_TIME + (30 - elapsed_minutes) * MINUTE
    await create_booking(session, assessment, doctor, expires_at=expires_at)

    [match] = await search_doctors(assessmentId=assessment.id)

    assert match["bookingStatus"] == expected_status


async def test_search_returns_404_for_assessment_of_another_amhp(
    session, post_criteria
):
    assessment = await create_assessment(session, await create_amhp(session))

    response = await post_criteria(assessmentId=assessment.id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("radiusMiles", 0),
        ("radiusMiles", 51),
        ("postcode", "SE5 9ZZ"),
        ("scheduledAt", "9999-12-31T23:00:00Z"),
    ],
)
async def test_search_names_invalid_field(post_criteria, field, value):
    response = await post_criteria(**{field: value})

    assert [error["field"] for error in response.json()["errors"]] == [field]


async def test_empty_search_is_audited_with_result_count(session, amhp, search_doctors):
    await search_doctors()

    entry = (await session.scalars(select(AuditEntry))).one()
    assert entry.action == "search.performed"
    assert entry.org_id == amhp.verifying_org_id
    assert entry.details == {"resultCount": 0}


async def test_later_page_is_not_audited(session, post_criteria):
    for miles in [1, 2]:
        await create_available_doctor(session, miles)
    first_page = (await post_criteria(params={"limit": 1})).json()

    await post_criteria(params={"cursor": first_page["nextCursor"]})

    assert len((await session.scalars(select(AuditEntry))).all()) == 1
