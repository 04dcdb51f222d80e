from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.notifications.models import Notification
from tercet.users.models import UserStatus
from tests.assessments.helpers import (
    format_offset_time,
    get_item_ids,
    get_problem,
    list_email_texts,
    list_notification_types,
)
from tests.factories.assessments import create_assessment, create_booked_assessment
from tests.factories.users import (
    create_amhp,
    create_doctor,
)
from tests.fakes import START_TIME


def request_bookings(client, assessment, doctor_ids, **options):
    return client.post(
        f"/assessments/{assessment.id}/bookings",
        json={"doctorIds": list(map(str, doctor_ids))},
        **options,
    )


async def test_request_creates_a_30_minute_booking_for_each_doctor(
    amhp_client, assessment, doctor, second_doctor
):
    response = await request_bookings(
        amhp_client, assessment, [doctor.id, second_doctor.id]
    )

    assert response.status_code == 201
    assert [
        (item["doctorName"], item["status"], item["expiresAt"])
        for item in response.json()["items"]
    ] == [
        (doctor.name, "requested", format_offset_time(minutes=30)),
        (second_doctor.name, "requested", format_offset_time(minutes=30)),
    ]


async def test_first_request_starts_the_booking_status(
    session, clock, amhp_client, assessment, doctor, second_doctor
):
    await request_bookings(amhp_client, assessment, [doctor.id])
    clock.advance_time(minutes=5)

    await request_bookings(amhp_client, assessment, [second_doctor.id])

    await session.refresh(assessment)
    assert (assessment.status, assessment.first_requested_at) == ("booking", START_TIME)


async def test_request_reaches_the_doctor_on_every_channel(
    session, resources, publisher, amhp_client, assessment, doctor
):
    response = await request_bookings(amhp_client, assessment, [doctor.id])

    [booking_id] = get_item_ids(response)
    [email_text] = await list_email_texts(session, resources.encryptor, doctor)
    assert f"/requests/{booking_id}" in email_text
    assert await list_notification_types(session, doctor) == ["bookingRequested"]
    assert len(publisher.get_payloads("booking:requested", doctor)) == 1


async def test_request_leaks_no_service_user_data(
    session, resources, amhp_client, assessment, doctor
):
    await request_bookings(amhp_client, assessment, [doctor.id])

    output = str(
        [
            await list_email_texts(session, resources.encryptor, doctor),
            await session.scalar(select(Notification.params)),
            await session.scalar(select(AuditEntry.details)),
        ]
    )
    assert [value for value in ("JM", "LAM-20417", "8AZ") if value in output] == []


async def test_repeated_request_keeps_one_booking_and_one_notification(
    session, amhp_client, assessment, doctor
):
    first_response = await request_bookings(amhp_client, assessment, [doctor.id])

    response = await request_bookings(amhp_client, assessment, [doctor.id, doctor.id])

    assert get_item_ids(response) == get_item_ids(first_response)
    assert await list_notification_types(session, doctor) == ["bookingRequested"]


async def test_doctor_can_be_asked_again_before_the_expiry_job_runs(
    clock, amhp_client, assessment, doctor, booking
):
    clock.advance_time(minutes=30)

    await request_bookings(amhp_client, assessment, [doctor.id])

    response = await amhp_client.get(f"/assessments/{assessment.id}")
    assert [item["status"] for item in response.json()["bookings"]] == [
        "expired",
        "requested",
    ]


async def test_more_than_five_doctors_are_refused(amhp_client, assessment):
    response = await request_bookings(
        amhp_client, assessment, [uuid4() for _ in range(6)]
    )

    assert response.status_code == 422


@pytest.mark.parametrize("status", [UserStatus.PENDING, UserStatus.SUSPENDED])
async def test_unverified_doctor_is_refused(session, amhp_client, assessment, status):
    doctor = await create_doctor(session, status=status)

    response = await request_bookings(amhp_client, assessment, [doctor.id])

    assert get_problem(response) == (409, "doctor_not_verified")


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(22, 201), (23, 409)])
async def test_approval_is_compared_with_the_london_date(
    session, amhp_client, amhp, doctor, utc_hour, expected_status
):
    assessment = await create_assessment(
        session, amhp, scheduled_at=datetime(2030, 6, 30, utc_hour, 30, tzinfo=UTC)
    )

    response = await request_bookings(amhp_client, assessment, [doctor.id])

    assert response.status_code == expected_status


async def test_filled_assessment_takes_no_requests(
    session, amhp_client, amhp, doctor, second_doctor
):
    assessment = await create_booked_assessment(
        session, amhp, [doctor], required_doctor_count=1
    )

    response = await request_bookings(amhp_client, assessment, [second_doctor.id])

    assert get_problem(response) == (409, "assessment_filled")


async def test_colleague_cannot_request_bookings(
    session, create_client, organisation, assessment, doctor
):
    client = create_client(await create_amhp(session, organisation))

    response = await request_bookings(client, assessment, [doctor.id])

    assert response.status_code == 404
