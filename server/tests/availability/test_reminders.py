import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from tercet.availability.reminders import (
    send_approval_expiry_reminders,
    send_series_end_reminders,
)
from tercet.notifications.models import Notification, QueuedEmail
from tercet.users.models import UserStatus
from tests.factories.users import create_doctor
from tests.fakes import START_TIME


async def list_reminder_values(session, param):
    statement = select(Notification.params).order_by(Notification.created_at)
    return [params[param] for params in await session.scalars(statement)]


def create_expiring_doctor(session, day_count, **fields):
    profile = {"s12_expiry_date": START_TIME.date() + timedelta(day_count)}
    return create_doctor(session, profile=profile, **fields)


@pytest.fixture
def run_daily(clock, run_in_transaction):
    async def run_daily(job, day_count):
        for _ in range(day_count):
            await run_in_transaction(job)
            clock.advance_time(days=1)

    return run_daily


async def test_series_reminder_is_sent_once_a_week_before_the_last_slot(
    session, post_slot, run_daily
):
    await post_slot(occurrenceCount=3, weekdays=[3, 4])

    await run_daily(send_series_end_reminders, 20)

    notification = (await session.scalars(select(Notification))).one()
    assert notification.params == {"date": "2027-01-28"}
    assert notification.created_at.day == 21


async def test_extended_series_is_reminded_again(
    session, client, clock, create_slot_ids, run_daily
):
    slot_ids = await create_slot_ids(occurrenceCount=2)
    await run_daily(send_series_end_reminders, 2)
    await client.post(f"/slots/{slot_ids[0]}/extend", json={})
    clock.advance_time(weeks=12)

    await run_daily(send_series_end_reminders, 1)

    assert await list_reminder_values(session, "date") == ["2027-01-20", "2027-04-14"]


async def test_series_that_the_doctor_ended_has_no_reminder(
    session, client, create_slot_ids, run_daily
):
    slot_ids = await create_slot_ids(occurrenceCount=3)
    await client.delete(f"/slots/{slot_ids[1]}?scope=thisAndLater")

    await run_daily(send_series_end_reminders, 1)

    assert await list_reminder_values(session, "date") == []


async def test_approval_reminders_are_sent_at_90_30_and_7_days(session, run_daily):
    await create_expiring_doctor(session, 92)

    await run_daily(send_approval_expiry_reminders, 95)

    assert await list_reminder_values(session, "count") == [90, 30, 7]


async def test_missed_approval_reminders_are_not_sent_late(session, run_daily):
    await create_expiring_doctor(session, 5)

    await run_daily(send_approval_expiry_reminders, 3)

    assert await list_reminder_values(session, "count") == [5]


async def test_suspended_doctor_has_no_approval_reminder(session, run_daily):
    await create_expiring_doctor(session, 30, status=UserStatus.SUSPENDED)

    await run_daily(send_approval_expiry_reminders, 1)

    assert await list_reminder_values(session, "count") == []


async def test_approval_reminder_is_also_emailed(session, run_daily):
    doctor = await create_expiring_doctor(session, 30)

    await run_daily(send_approval_expiry_reminders, 1)

    email = (await session.scalars(select(QueuedEmail))).one()
    assert email.recipient == doctor.email
    assert email.subject == "Your Section 12 approval expires on 11 February 2027"


@pytest.mark.parametrize(
    "job", [send_series_end_reminders, send_approval_expiry_reminders]
)
async def test_concurrent_workers_send_one_reminder(
    session, post_slot, clock, run_in_transaction, job
):
    await create_expiring_doctor(session, 30)
    await post_slot(occurrenceCount=2)
    clock.advance_time(days=2)

    await asyncio.gather(*(run_in_transaction(job) for _ in range(4)))

    assert len(await list_reminder_values(session, "date")) == 1
