from datetime import timedelta

import pytest

from tercet.assessments.models import AssessmentStatus
from tercet.assessments.participants import list_participants
from tercet.bookings.models import BookingStatus
from tests.assessments.helpers import get_bookings_by_name, get_item_ids
from tests.factories.assessments import (
    create_assessment,
    create_booking,
    create_completed_assessment,
)
from tests.factories.users import (
    create_admin,
    create_amhp,
)
from tests.fakes import START_TIME


async def test_list_sorts_by_deadline_then_time_then_latest_closed(
    session, amhp, amhp_client
):
    hour = timedelta(hours=1)
    expected = [
        await create_assessment(
            session,
            amhp,
            deadline_at=START_TIME + hour,
            scheduled_at=START_TIME + 9 * hour,
        ),
        await create_assessment(session, amhp, deadline_at=START_TIME + 20 * hour),
        await create_assessment(session, amhp, scheduled_at=START_TIME),
        await create_assessment(session, amhp, scheduled_at=START_TIME + hour),
        await create_completed_assessment(session, amhp, [], START_TIME - hour),
        await create_completed_assessment(
            session, amhp, [], START_TIME - 2 * hour, deadline_at=START_TIME
        ),
    ]

    response = await amhp_client.get("/assessments")

    assert get_item_ids(response) == [str(item.id) for item in expected]


async def test_list_continues_from_the_cursor(session, amhp, amhp_client, assessment):
    completed = await create_completed_assessment(session, amhp, [])
    first_page = await amhp_client.get("/assessments", params={"limit": 1})

    response = await amhp_client.get(
        "/assessments", params={"cursor": first_page.json()["nextCursor"]}
    )

    assert get_item_ids(response) == [str(completed.id)]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("open", {"draft", "booking", "booked"}),
        ("closed", {"completed", "cancelled"}),
        ("booked", {"booked"}),
    ],
)
async def test_list_filters_by_status(session, amhp, amhp_client, status, expected):
    for stored_status in AssessmentStatus:
        await create_assessment(session, amhp, status=stored_status)

    response = await amhp_client.get("/assessments", params={"status": status})

    assert {item["status"] for item in response.json()["items"]} == expected


async def test_list_does_not_count_expired_requests(
    session, clock, amhp_client, assessment, doctor, second_doctor
):
    await create_booking(session, assessment, doctor, BookingStatus.ACCEPTED)
    await create_booking(session, assessment, second_doctor)
    clock.advance_time(minutes=30)

    [item] = (await amhp_client.get("/assessments")).json()["items"]

    assert (item["acceptedDoctorCount"], item["openRequestCount"]) == (1, 0)


async def test_admin_lists_only_their_organisation(
    session, create_client, organisation, assessment
):
    await create_assessment(session, await create_amhp(session))
    client = create_client(await create_admin(session, organisation))

    response = await client.get("/assessments")

    assert get_item_ids(response) == [str(assessment.id)]


@pytest.mark.parametrize(
    ("search", "expected_count"), [("morgan", 1), ("a-7k3", 1), ("LAM-20417", 0)]
)
async def test_search_matches_reference_and_amhp_name_only(
    session, create_client, organisation, amhp, search, expected_count
):
    await create_assessment(session, amhp, reference="A-7K3M9C")
    client = create_client(await create_admin(session, organisation))

    response = await client.get("/assessments", params={"search": search})

    assert len(get_item_ids(response)) == expected_count


async def test_colleague_cannot_read_an_assessment(
    session, create_client, organisation, assessment
):
    client = create_client(await create_amhp(session, organisation))

    response = await client.get(f"/assessments/{assessment.id}")

    assert response.status_code == 404


async def test_admin_of_another_organisation_cannot_read_an_assessment(
    session, create_client, assessment
):
    client = create_client(await create_admin(session))

    response = await client.get(f"/assessments/{assessment.id}")

    assert response.status_code == 404


async def test_requested_doctor_cannot_read_the_assessment(
    session, doctor_client, assessment, doctor
):
    await create_booking(session, assessment, doctor)

    response = await doctor_client.get(f"/assessments/{assessment.id}")

    assert response.status_code == 404


async def test_accepted_doctor_sees_only_participants(
    session, doctor_client, assessment, doctor, second_doctor
):
    await create_booking(session, assessment, doctor, BookingStatus.ACCEPTED)
    await create_booking(session, assessment, second_doctor, BookingStatus.DECLINED)

    response = await doctor_client.get(f"/assessments/{assessment.id}")

    assert list(get_bookings_by_name(response)) == [doctor.name]


async def test_participants_are_the_amhp_then_accepted_doctors(
    session, run_in_transaction, assessment, amhp, doctor, second_doctor
):
    await create_booking(session, assessment, doctor, BookingStatus.ACCEPTED)
    await create_booking(session, assessment, second_doctor)

    participants = await run_in_transaction(list_participants, assessment.id)

    assert [user.id for user in participants] == [amhp.id, doctor.id]
