import asyncio
from collections import Counter
from datetime import timedelta
from random import Random

import pytest
from sqlalchemy import select

from tercet.bookings.models import Booking, BookingStatus
from tests.assessments.helpers import format_offset_time
from tests.factories.assessments import (
    create_assessment,
    create_booked_assessment,
    create_booking,
)
from tests.factories.users import (
    create_doctor,
)
from tests.fakes import START_TIME


@pytest.fixture
def accept_concurrently(session, create_client, organisation, amhp):
    """Ask every doctor to every assessment, all at one time, and accept at once."""

    async def accept_concurrently(doctor_count, assessment_count):
        doctors = [
            await create_doctor(session, organisation) for _ in range(doctor_count)
        ]
        assessments = [
            await create_assessment(session, amhp) for _ in range(assessment_count)
        ]
        requests = [
            (doctor, await create_booking(session, assessment, doctor))
            for doctor in doctors
            for assessment in assessments
        ]
        Random(1).shuffle(requests)
        responses = await asyncio.gather(
            *(
                create_client(doctor).post(f"/bookings/{booking.id}/accept")
                for doctor, booking in requests
            )
        )
        return Counter(response.status_code for response in responses)

    return accept_concurrently


@pytest.mark.parametrize(
    ("doctor_count", "assessment_count", "expected"),
    [
        (3, 1, {200: 2, 409: 1}),
        (50, 1, {200: 2, 409: 48}),
        (1, 50, {200: 1, 409: 49}),
    ],
)
async def test_concurrent_accepts_stop_at_the_limit(
    accept_concurrently, doctor_count, assessment_count, expected
):
    assert await accept_concurrently(doctor_count, assessment_count) == expected


async def test_50_interleaved_accepts_break_neither_limit(session, accept_concurrently):
    status_counts = await accept_concurrently(doctor_count=10, assessment_count=5)

    accepted = list(
        await session.scalars(
            select(Booking).where(Booking.status == BookingStatus.ACCEPTED)
        )
    )
    assert status_counts == {200: 10, 409: 40}
    assert set(Counter(item.doctor_id for item in accepted).values()) == {1}
    assert set(Counter(item.assessment_id for item in accepted).values()) == {2}


async def test_concurrent_reschedules_to_one_time_move_one_assessment(
    session, amhp_client, amhp, doctor, second_doctor
):
    assessments = [
        await create_booked_assessment(
            session,
            amhp,
            [doctor, second_doctor],
            scheduled_at=START_TIME + timedelta(days=day),
        )
        for day in range(1, 9)
    ]

    responses = await asyncio.gather(
        *(
            amhp_client.patch(
                f"/assessments/{assessment.id}",
                json={"scheduledAt": format_offset_time()},
            )
            for assessment in assessments
        )
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 7}
