from datetime import timedelta

import pytest

from tercet.bookings.models import BookingStatus
from tests.assessments.helpers import format_offset_time, get_item_ids
from tests.factories.assessments import create_booked_assessment, create_booking
from tests.factories.slots import create_slot
from tests.fakes import START_TIME


@pytest.mark.parametrize("status", ["requested", "declined", "cancelled", "expired"])
async def test_doctor_without_an_accepted_booking_gets_no_service_user_data(
    session, doctor_client, assessment, doctor, status
):
    await create_booking(session, assessment, doctor, BookingStatus(status))

    response = await doctor_client.get("/bookings")

    assert response.json()["items"][0]["district"] == "SE5"
    assert [
        value for value in ("JM", "LAM-20417", "8AZ") if value in response.text
    ] == []


async def test_accepted_doctor_sees_details_and_the_other_doctor(
    session, doctor_client, amhp, doctor, second_doctor
):
    await create_booked_assessment(session, amhp, [doctor, second_doctor])

    [item] = (await doctor_client.get("/bookings")).json()["items"]

    assert item["details"]["serviceUserInitials"] == "JM"
    assert [other["name"] for other in item["details"]["otherDoctors"]] == [
        second_doctor.name
    ]


async def test_request_distance_is_measured_to_the_district_centre(
    session, doctor_client, doctor, booking
):
    await create_slot(session, doctor, postcode="SE5 8AZ")

    response = await doctor_client.get(f"/bookings/{booking.id}")

    assert response.json()["distanceMiles"] == 0.3


async def test_request_has_no_distance_without_a_slot_or_base(doctor_client, booking):
    response = await doctor_client.get(f"/bookings/{booking.id}")

    assert response.json()["distanceMiles"] is None


@pytest.mark.parametrize(
    ("fields", "expected_group"),
    [
        ({}, "pending"),
        (
            {"status": BookingStatus.ACCEPTED, "is_awaiting_confirmation": True},
            "pending",
        ),
        ({"status": BookingStatus.ACCEPTED}, "upcoming"),
        (
            {
                "status": BookingStatus.ACCEPTED,
                "starts_at": START_TIME - timedelta(days=1),
            },
            "earlier",
        ),
        ({"status": BookingStatus.DECLINED}, "earlier"),
        ({"expires_at": START_TIME}, "earlier"),
    ],
)
async def test_booking_is_in_exactly_one_group(
    session, doctor_client, assessment, doctor, fields, expected_group
):
    await create_booking(session, assessment, doctor, **fields)

    groups = [
        group
        for group in ("pending", "upcoming", "earlier")
        if get_item_ids(await doctor_client.get("/bookings", params={"group": group}))
    ]

    assert groups == [expected_group]


@pytest.mark.parametrize(
    ("from_hours", "to_hours", "expected_count"), [(0, 2, 0), (3, 9, 1), (4, 9, 0)]
)
async def test_list_filters_by_status_and_range(
    session, doctor_client, amhp, doctor, booking, from_hours, to_hours, expected_count
):
    await create_booked_assessment(session, amhp, [doctor])
    params = {
        "status": "accepted",
        "from": format_offset_time(hours=from_hours),
        "to": format_offset_time(hours=to_hours),
    }

    response = await doctor_client.get("/bookings", params=params)

    assert len(get_item_ids(response)) == expected_count
