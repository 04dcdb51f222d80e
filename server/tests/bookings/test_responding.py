from datetime import date, timedelta

import pytest

from tercet.bookings.models import BookingStatus, CancellationReason
from tests.assessments.helpers import (
    get_problem,
    list_email_texts,
    list_notification_types,
)
from tests.factories.assessments import create_booked_assessment, create_booking
from tests.factories.users import (
    create_doctor,
)
from tests.fakes import START_TIME


async def test_accept_books_the_assessment_and_notifies_the_amhp(
    session, publisher, doctor_client, amhp, booking
):
    response = await doctor_client.post(f"/bookings/{booking.id}/accept")

    assert response.json()["status"] == "accepted"
    assert response.json()["assessmentStatus"] == "booked"
    assert await list_notification_types(session, amhp) == ["bookingAccepted"]
    assert len(publisher.get_payloads("booking:responded", amhp)) == 1


async def test_retried_accept_succeeds_with_one_notification(
    session, doctor_client, amhp, booking
):
    headers = {"Idempotency-Key": "accept-1"}
    await doctor_client.post(f"/bookings/{booking.id}/accept", headers=headers)

    response = await doctor_client.post(
        f"/bookings/{booking.id}/accept", headers=headers
    )

    assert response.status_code == 200
    assert await list_notification_types(session, amhp) == ["bookingAccepted"]


async def test_last_accept_cancels_the_other_requests_as_filled(
    session, clock, doctor_client, assessment, second_doctor, booking
):
    await create_booking(
        session, assessment, await create_doctor(session), BookingStatus.ACCEPTED
    )
    other_request = await create_booking(session, assessment, second_doctor)
    assessment.first_requested_at = START_TIME
    await session.commit()
    clock.advance_time(minutes=4)

    await doctor_client.post(f"/bookings/{booking.id}/accept")

    await session.refresh(other_request)
    await session.refresh(assessment)
    assert other_request.cancellation_reason == CancellationReason.FILLED
    assert assessment.filled_at == clock.now()
    assert await list_notification_types(session, second_doctor) == ["bookingFilled"]


@pytest.mark.parametrize(
    ("offset_minutes", "expected_status"),
    [(-120, 200), (-119, 409), (119, 409), (120, 200)],
)
async def test_accept_compares_half_open_intervals(
    session, doctor_client, amhp, doctor, booking, offset_minutes, expected_status
):
    scheduled_at = booking.starts_at + timedelta(minutes=offset_minutes)
    await create_booked_assessment(session, amhp, [doctor], scheduled_at=scheduled_at)

    response = await doctor_client.post(f"/bookings/{booking.id}/accept")

    assert response.status_code == expected_status


async def test_accept_rechecks_the_approval(session, doctor_client, doctor, booking):
    doctor.profile.s12_expiry_date = date(2027, 1, 11)
    await session.commit()

    response = await doctor_client.post(f"/bookings/{booking.id}/accept")

    assert get_problem(response) == (409, "doctor_not_approved")


async def test_decline_stores_an_encrypted_note(session, doctor_client, amhp, booking):
    response = await doctor_client.post(
        f"/bookings/{booking.id}/decline", json={"note": "In clinic"}
    )

    await session.refresh(booking)
    assert (response.json()["status"], response.json()["note"]) == (
        "declined",
        "In clinic",
    )
    assert b"clinic" not in booking.encrypted_note
    assert await list_notification_types(session, amhp) == ["bookingDeclined"]


@pytest.mark.parametrize("action", ["accept", "decline"])
@pytest.mark.parametrize("status", ["accepted", "declined", "cancelled", "expired"])
async def test_only_an_open_request_takes_a_reply(
    session, doctor_client, assessment, doctor, action, status
):
    booking = await create_booking(session, assessment, doctor, BookingStatus(status))

    response = await doctor_client.post(f"/bookings/{booking.id}/{action}")

    assert get_problem(response) == (409, f"booking_{status}")


@pytest.mark.parametrize(
    "action", ["accept", "decline", "cancel", "confirm", "mark-seen"]
)
async def test_another_doctor_cannot_act_on_a_booking(
    create_client, second_doctor, booking, action
):
    response = await create_client(second_doctor).post(
        f"/bookings/{booking.id}/{action}"
    )

    assert response.status_code == 404


async def test_confirm_cannot_replace_accept(doctor_client, booking):
    response = await doctor_client.post(f"/bookings/{booking.id}/confirm")

    assert get_problem(response) == (409, "confirmation_not_needed")


async def test_mark_seen_keeps_the_first_time(
    session, clock, publisher, doctor_client, amhp, booking
):
    await doctor_client.post(f"/bookings/{booking.id}/mark-seen")
    clock.advance_time(minutes=1)

    await doctor_client.post(f"/bookings/{booking.id}/mark-seen")

    await session.refresh(booking)
    assert booking.seen_at == START_TIME
    assert len(publisher.get_payloads("booking:changed", amhp)) == 1


async def test_withdrawal_reopens_the_assessment_and_emails_the_amhp(
    session, resources, doctor_client, amhp, booking
):
    await doctor_client.post(f"/bookings/{booking.id}/accept")

    response = await doctor_client.post(
        f"/bookings/{booking.id}/cancel", json={"note": "Car trouble"}
    )

    expected = {
        "cancellationReason": "withdrawn",
        "assessmentStatus": "booking",
        "details": None,
    }
    assert response.json().items() >= expected.items()
    [email_text] = await list_email_texts(session, resources.encryptor, amhp)
    assert "Dr Priya Nair can no longer attend" in email_text


async def test_amhp_cancellation_notifies_the_doctor(
    session, amhp_client, doctor, booking
):
    response = await amhp_client.post(f"/bookings/{booking.id}/cancel")

    assert response.json()["cancellationReason"] == "cancelledByAmhp"
    assert await list_notification_types(session, doctor) == ["bookingCancelled"]
