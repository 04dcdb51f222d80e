from datetime import timedelta

import pytest

from tercet.bookings.models import BookingStatus
from tests.assessments.helpers import (
    format_offset_time,
    get_bookings_by_name,
    get_problem,
    list_email_texts,
    list_notification_types,
)
from tests.factories.assessments import (
    create_booked_assessment,
    create_booking,
    create_completed_assessment,
)
from tests.fakes import START_TIME


@pytest.fixture
async def booking(session, assessment, doctor):
    return await create_booking(session, assessment, doctor, BookingStatus.ACCEPTED)


@pytest.fixture
def update_assessment(amhp_client, assessment):
    return lambda **body: amhp_client.patch(f"/assessments/{assessment.id}", json=body)


async def test_editing_details_needs_no_confirmation(update_assessment, booking):
    response = await update_assessment(localRef="LAM-1", postcode="se58az")

    assert response.json()["localRef"] == "LAM-1"
    assert not response.json()["bookings"][0]["isAwaitingConfirmation"]


async def test_stale_version_is_refused(update_assessment):
    await update_assessment(localRef="LAM-1", version=1)

    response = await update_assessment(localRef="LAM-2", version=1)

    assert get_problem(response) == (409, "stale_version")


@pytest.mark.parametrize(
    "change",
    [
        {"scheduledAt": format_offset_time(hours=3)},
        {"postcode": "SE1 7EH"},
        {"durationMinutes": 180},
    ],
)
async def test_reschedule_keeps_the_booking_and_asks_for_confirmation(
    session, update_assessment, doctor, booking, change
):
    response = await update_assessment(**change)

    [item] = response.json()["bookings"]
    assert (item["status"], item["isAwaitingConfirmation"]) == ("accepted", True)
    assert await list_notification_types(session, doctor) == ["bookingRescheduled"]


async def test_reschedule_emails_the_new_london_time(
    session, resources, update_assessment, doctor, booking
):
    await update_assessment(scheduledAt="2027-07-01T09:00:00Z")

    [text] = await list_email_texts(session, resources.encryptor, doctor)
    assert "Thursday 1 July at 10:00" in text


async def test_doctor_confirms_the_new_time(update_assessment, doctor_client, booking):
    await update_assessment(scheduledAt=format_offset_time(hours=3))

    response = await doctor_client.post(f"/bookings/{booking.id}/confirm")

    assert not response.json()["isAwaitingConfirmation"]
    assert response.json()["endsAt"] == format_offset_time(hours=5)


async def test_doctor_cannot_confirm_an_outdated_time(
    update_assessment, doctor_client, booking
):
    await update_assessment(scheduledAt=format_offset_time(hours=3))

    response = await doctor_client.post(
        f"/bookings/{booking.id}/confirm", json={"version": 1}
    )

    assert get_problem(response) == (409, "stale_version")


async def test_reschedule_into_an_overlap_is_refused(
    session, update_assessment, amhp, doctor, booking
):
    await create_booked_assessment(
        session, amhp, [doctor], scheduled_at=START_TIME + timedelta(hours=6)
    )

    response = await update_assessment(scheduledAt=format_offset_time(hours=5))

    assert get_problem(response) == (409, "booking_overlap")
    assert response.json()["params"] == {"doctorName": doctor.name}


async def test_reschedule_beyond_the_approval_is_refused(update_assessment, booking):
    response = await update_assessment(scheduledAt="2030-07-01T12:00:00Z")

    assert get_problem(response) == (409, "doctor_not_approved")


async def test_lowering_the_doctor_count_fills_the_assessment(
    session, update_assessment, assessment, second_doctor, booking
):
    await create_booking(session, assessment, second_doctor)

    response = await update_assessment(requiredDoctorCount=1)

    assert (
        get_bookings_by_name(response)[second_doctor.name]["cancellationReason"]
        == "filled"
    )


async def test_doctor_count_cannot_drop_below_the_accepted_count(
    session, update_assessment, assessment, second_doctor, booking
):
    await create_booking(session, assessment, second_doctor, BookingStatus.ACCEPTED)

    response = await update_assessment(requiredDoctorCount=1)

    assert get_problem(response) == (409, "too_many_accepted_doctors")


async def test_completed_assessment_cannot_be_edited(session, amhp, amhp_client):
    completed = await create_completed_assessment(session, amhp, [])

    response = await amhp_client.patch(
        f"/assessments/{completed.id}", json={"localRef": "LAM-1"}
    )

    assert get_problem(response) == (409, "assessment_closed")
