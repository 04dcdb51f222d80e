from uuid import uuid4

import pytest

from tercet.claims.models import ClaimStatus
from tercet.organisations.models import OrganisationType
from tests.assessments.helpers import (
    format_offset_time,
    get_bookings_by_name,
    get_problem,
    list_notification_types,
)
from tests.factories.assessments import create_booked_assessment, create_booking
from tests.factories.claims import create_claim, create_payer
from tests.factories.users import create_doctor, create_organisation


@pytest.fixture
async def assessment(session, amhp, doctor, second_doctor):
    return await create_booked_assessment(session, amhp, [doctor, second_doctor])


@pytest.fixture
def complete_assessment(amhp_client, assessment):
    return lambda **body: amhp_client.post(
        f"/assessments/{assessment.id}/complete", json={"outcome": "section2"} | body
    )


@pytest.fixture
def update_completion(amhp_client, assessment):
    return lambda **body: amhp_client.patch(
        f"/assessments/{assessment.id}/completion", json=body
    )


@pytest.mark.parametrize(("elapsed_hours", "expected_hours"), [(1, 1), (5, 2)])
async def test_assessed_at_defaults_to_the_earlier_of_now_and_scheduled_at(
    clock, complete_assessment, elapsed_hours, expected_hours
):
    clock.advance_time(hours=elapsed_hours)

    response = await complete_assessment()

    assert response.json()["status"] == "completed"
    assert response.json()["assessedAt"] == format_offset_time(hours=expected_hours)


async def test_future_assessed_at_is_refused(complete_assessment):
    response = await complete_assessment(assessedAt=format_offset_time(minutes=1))

    assert get_problem(response) == (422, "assessed_in_future")


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_end_hours"), [(1, 2), (3, 3), (9, 4)]
)
async def test_completion_frees_the_rest_of_the_interval(
    clock, complete_assessment, doctor_client, elapsed_hours, expected_end_hours
):
    clock.advance_time(hours=elapsed_hours)

    await complete_assessment()

    [booking] = (await doctor_client.get("/bookings")).json()["items"]
    assert booking["endsAt"] == format_offset_time(hours=expected_end_hours)


async def test_completion_cancels_open_requests(
    session, complete_assessment, assessment
):
    requested_doctor = await create_doctor(session, name="Sara Khan")
    await create_booking(session, assessment, requested_doctor)

    response = await complete_assessment()

    assert get_bookings_by_name(response)["Sara Khan"]["status"] == "cancelled"


async def test_completion_cancels_the_booking_of_an_absent_doctor(
    complete_assessment, doctor, second_doctor
):
    response = await complete_assessment(attendedDoctorIds=[str(doctor.id)])

    bookings = get_bookings_by_name(response)
    assert bookings[doctor.name]["status"] == "accepted"
    assert bookings[second_doctor.name]["cancellationReason"] == "didNotAttend"


async def test_attendance_of_an_unbooked_doctor_is_refused(complete_assessment):
    response = await complete_assessment(attendedDoctorIds=[str(uuid4())])

    assert get_problem(response) == (422, "doctor_not_booked")


async def test_suggested_payer_must_be_a_paying_organisation(
    session, complete_assessment
):
    service = await create_organisation(session, type=OrganisationType.AMHP_SERVICE)

    response = await complete_assessment(suggestedPayerId=str(service.id))

    assert get_problem(response) == (422, "suggested_payer_invalid")


async def test_completed_is_final(amhp_client, complete_assessment, assessment):
    await complete_assessment()

    response = await amhp_client.post(f"/assessments/{assessment.id}/cancel")

    assert get_problem(response) == (409, "assessment_closed")


async def test_cancelled_is_final(amhp_client, complete_assessment, assessment):
    await amhp_client.post(f"/assessments/{assessment.id}/cancel")

    assert get_problem(await complete_assessment()) == (409, "assessment_closed")


async def test_outcome_stays_editable(complete_assessment, update_completion):
    await complete_assessment(outcome="awaitingBed")

    response = await update_completion(outcome="section3")

    assert response.json()["outcome"] == "section3"


async def test_open_assessment_has_no_completion_to_edit(update_completion):
    assert get_problem(await update_completion(outcome="section3")) == (
        409,
        "completion_missing",
    )


async def test_attendance_can_be_swapped_later(
    complete_assessment, update_completion, doctor, second_doctor
):
    await complete_assessment(attendedDoctorIds=[str(doctor.id)])

    response = await update_completion(attendedDoctorIds=[str(second_doctor.id)])

    bookings = get_bookings_by_name(response)
    assert bookings[doctor.name]["status"] == "cancelled"
    assert bookings[second_doctor.name]["status"] == "accepted"


async def test_attendance_is_fixed_once_the_doctor_has_claimed(
    session, complete_assessment, update_completion, assessment, doctor
):
    await complete_assessment()
    await session.refresh(assessment)
    await create_claim(
        session, assessment, doctor, await create_payer(session), ClaimStatus.SUBMITTED
    )

    response = await update_completion(attendedDoctorIds=[])

    assert get_problem(response) == (409, "attendance_claimed")


async def test_cancellation_cancels_bookings_and_gives_the_reason(
    session, amhp_client, doctor_client, assessment, doctor
):
    await amhp_client.post(
        f"/assessments/{assessment.id}/cancel", json={"reason": "Discharged"}
    )

    [booking] = (await doctor_client.get("/bookings")).json()["items"]
    assert (booking["status"], booking["note"]) == ("cancelled", "Discharged")
    assert await list_notification_types(session, doctor) == ["bookingCancelled"]


async def test_cancellation_after_travel_completes_as_not_possible(
    amhp_client, assessment, doctor, second_doctor
):
    response = await amhp_client.post(
        f"/assessments/{assessment.id}/cancel",
        json={"travelledDoctorIds": [str(doctor.id)]},
    )

    bookings = get_bookings_by_name(response)
    assert response.json()["outcome"] == "notPossible"
    assert bookings[doctor.name]["status"] == "accepted"
    assert bookings[second_doctor.name]["cancellationReason"] == "assessmentCancelled"
