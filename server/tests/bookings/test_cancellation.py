import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from tercet.assessments.models import (
    AssessmentStatus,
)
from tercet.bookings.cancellation import cancel_future_bookings
from tercet.bookings.jobs import expire_requests
from tercet.bookings.models import Booking, BookingStatus
from tests.assessments.helpers import (
    get_problem,
    list_notification_types,
)
from tests.factories.assessments import (
    create_booked_assessment,
    create_completed_assessment,
)
from tests.fakes import START_TIME


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(1799, "requested"), (1800, "expired")]
)
async def test_expiry_applies_on_read_without_the_job(
    clock, doctor_client, booking, elapsed_seconds, expected
):
    clock.advance_time(seconds=elapsed_seconds)

    response = await doctor_client.get(f"/bookings/{booking.id}")

    assert response.json()["status"] == expected


async def test_accept_at_expires_at_returns_409_without_the_job(
    clock, doctor_client, booking
):
    clock.advance_time(minutes=30)

    response = await doctor_client.post(f"/bookings/{booking.id}/accept")

    assert get_problem(response) == (409, "booking_expired")


async def test_two_workers_record_an_expiry_once(
    session, clock, publisher, run_in_transaction, amhp, doctor, booking
):
    clock.advance_time(minutes=30)

    await asyncio.gather(*(run_in_transaction(expire_requests) for _ in range(2)))
    await run_in_transaction(expire_requests)

    await session.refresh(booking)
    assert booking.status == BookingStatus.EXPIRED
    assert await list_notification_types(session, amhp) == ["bookingExpired"]
    assert len(publisher.get_payloads("booking:expired", doctor)) == 1


async def test_cancel_future_bookings_keeps_past_and_other_doctors_bookings(
    session, run_in_transaction, amhp, doctor, second_doctor, booking
):
    upcoming = await create_booked_assessment(session, amhp, [doctor, second_doctor])
    await create_completed_assessment(session, amhp, [doctor])
    await create_booked_assessment(
        session, amhp, [doctor], scheduled_at=START_TIME - timedelta(hours=3)
    )

    await run_in_transaction(cancel_future_bookings, amhp.id, doctor)

    cancelled = await session.execute(
        select(Booking.assessment_id, Booking.doctor_id).where(
            Booking.status == BookingStatus.CANCELLED
        )
    )
    assert set(cancelled) == {
        (booking.assessment_id, doctor.id),
        (upcoming.id, doctor.id),
    }


async def test_cancel_future_bookings_of_an_amhp_leaves_the_assessment_open(
    session, run_in_transaction, amhp, doctor
):
    assessment = await create_booked_assessment(session, amhp, [doctor])

    await run_in_transaction(cancel_future_bookings, amhp.id, amhp)

    await session.refresh(assessment)
    assert assessment.status == AssessmentStatus.BOOKING
    assert await list_notification_types(session, doctor) == ["bookingCancelled"]
