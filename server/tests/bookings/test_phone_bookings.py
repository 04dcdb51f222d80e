import pytest

from tercet.assessments.models import AssessmentStatus
from tests.assessments.helpers import get_problem, list_notification_types
from tests.factories.assessments import (
    create_assessment,
    create_booked_assessment,
    create_completed_assessment,
)


def record_phone_booking(client, assessment, doctor):
    return client.post(
        f"/assessments/{assessment.id}/phone-bookings",
        json={"doctorId": str(doctor.id)},
    )


async def test_phone_booking_is_accepted_and_awaits_confirmation(
    session, amhp_client, assessment, doctor
):
    response = await record_phone_booking(amhp_client, assessment, doctor)

    expected = {
        "status": "accepted",
        "assessmentStatus": "booked",
        "isAgreedByPhone": True,
        "isAwaitingConfirmation": True,
    }
    assert response.json().items() >= expected.items()
    assert await list_notification_types(session, doctor) == ["bookingAgreedByPhone"]


async def test_phone_booking_converts_an_open_request(
    amhp_client, assessment, doctor, booking
):
    response = await record_phone_booking(amhp_client, assessment, doctor)

    assert response.json()["id"] == str(booking.id)


async def test_doctor_sees_details_only_after_confirming(
    amhp_client, doctor_client, assessment, doctor
):
    booking_id = (await record_phone_booking(amhp_client, assessment, doctor)).json()[
        "id"
    ]
    unconfirmed = await doctor_client.get(f"/bookings/{booking_id}")

    confirmed = await doctor_client.post(f"/bookings/{booking_id}/confirm")

    assert unconfirmed.json()["details"] is None
    assert confirmed.json()["details"]["postcode"] == "SE5 8AZ"


async def test_phone_booking_cannot_overlap(
    session, amhp_client, amhp, assessment, doctor
):
    await create_booked_assessment(session, amhp, [doctor])

    response = await record_phone_booking(amhp_client, assessment, doctor)

    assert get_problem(response) == (409, "booking_overlap")


async def test_phone_booking_needs_a_vacancy(
    session, amhp_client, amhp, doctor, second_doctor
):
    assessment = await create_booked_assessment(
        session, amhp, [doctor], required_doctor_count=1
    )

    response = await record_phone_booking(amhp_client, assessment, second_doctor)

    assert get_problem(response) == (409, "assessment_filled")


@pytest.mark.parametrize(
    ("action", "expected_status"), [("confirm", "accepted"), ("cancel", "cancelled")]
)
async def test_doctor_answers_a_phone_booking_entered_after_completion(
    session, amhp_client, doctor_client, amhp, doctor, action, expected_status
):
    assessment = await create_completed_assessment(session, amhp, [])
    booking_id = (await record_phone_booking(amhp_client, assessment, doctor)).json()[
        "id"
    ]

    response = await doctor_client.post(f"/bookings/{booking_id}/{action}")

    assert response.json()["status"] == expected_status
    assert response.json()["assessmentStatus"] == "completed"


async def test_cancelled_assessment_takes_no_phone_booking(
    session, amhp_client, amhp, doctor
):
    assessment = await create_assessment(
        session, amhp, status=AssessmentStatus.CANCELLED
    )

    response = await record_phone_booking(amhp_client, assessment, doctor)

    assert get_problem(response) == (409, "assessment_closed")


async def test_phone_booking_refuses_a_user_who_is_not_a_doctor(
    amhp_client, assessment, amhp
):
    response = await record_phone_booking(amhp_client, assessment, amhp)

    assert get_problem(response) == (409, "doctor_not_verified")
