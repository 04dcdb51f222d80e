import pytest
from sqlalchemy import select, update

from tercet.assessments.models import AssessmentStatus
from tercet.bookings.models import Booking, BookingStatus
from tercet.notifications.models import Notification
from tests.factories.assessments import create_booking
from tests.factories.users import create_amhp, create_doctor


async def test_message_notifies_the_other_participants(
    session, send_message, amhp, doctor, assessment
):
    second_doctor = await create_doctor(session)
    await create_booking(session, assessment, second_doctor, BookingStatus.ACCEPTED)
    await create_booking(session, assessment, await create_doctor(session))

    await send_message(doctor, assessment)

    user_ids = await session.scalars(select(Notification.user_id))
    assert set(user_ids) == {amhp.id, second_doctor.id}


@pytest.mark.parametrize("resource", ["messages", "conversation"])
async def test_doctor_who_has_not_accepted_cannot_read(
    session, create_client, assessment, resource
):
    asked_doctor = await create_doctor(session)
    await create_booking(session, assessment, asked_doctor)
    client = create_client(asked_doctor)

    response = await client.get(f"/assessments/{assessment.id}/{resource}")

    assert response.status_code == 404


async def test_doctor_who_withdrew_loses_the_thread(
    session, create_client, send_message, amhp, doctor, assessment
):
    await send_message(amhp, assessment)
    await session.execute(update(Booking).values(status=BookingStatus.CANCELLED))

    response = await create_client(doctor).get("/conversations")

    assert response.json()["items"] == []


async def test_handover_moves_the_thread_to_the_new_amhp(
    session, send_message, get_unread_count, amhp, doctor, assessment
):
    await send_message(doctor, assessment)
    colleague = await create_amhp(session)

    assessment.amhp_id = colleague.id
    await session.commit()

    assert await get_unread_count(colleague) == 1
    assert await get_unread_count(amhp) == 0


@pytest.mark.parametrize(
    ("status", "expected"),
    [(AssessmentStatus.COMPLETED, 201), (AssessmentStatus.CANCELLED, 409)],
)
async def test_only_cancellation_closes_the_thread(
    session, send_message, amhp, assessment, status, expected
):
    assessment.status = status
    await session.commit()

    response = await send_message(amhp, assessment)

    assert response.status_code == expected
