"""Delivery through the real mailer to an SMTP server on the loopback interface."""

import asyncio

import pytest
from sqlalchemy import func, select

from dev.settings import create_dev_settings
from tercet.core.mail import EmailMessage, SmtpMailer
from tercet.core.transaction import open_transaction
from tercet.notifications.email_queue import queue_email, queue_notification_email
from tercet.notifications.jobs import deliver_queued_emails
from tercet.notifications.models import QueuedEmail
from tercet.users.models import EmailCategory
from tests.factories.users import create_doctor
from tests.smtp_server import REFUSED_RECIPIENT, SmtpServer


@pytest.fixture
def smtp_server(unused_tcp_port):
    server = SmtpServer(unused_tcp_port)
    yield server
    server.controller.stop(no_assert=True)


@pytest.fixture
def mailer(smtp_server):
    smtp_url = f"smtp://127.0.0.1:{smtp_server.controller.port}"
    return SmtpMailer(create_dev_settings(smtp_url=smtp_url))


@pytest.fixture
def enqueue_email(resources):
    async def enqueue_email(recipient="doctor@example.org"):
        async with open_transaction(resources) as transaction:
            queue_email(transaction, EmailMessage(recipient, "New request", "Body"))

    return enqueue_email


@pytest.fixture
def enqueue_notification_email(resources):
    async def enqueue_notification_email(user):
        async with open_transaction(resources) as transaction:
            queue_notification_email(
                transaction,
                user,
                EmailCategory.BOOKINGS,
                subject="New request",
                text="Siân asks for you.",
                target_path="/requests",
            )

    return enqueue_notification_email


async def count_queued_emails(session):
    return await session.scalar(select(func.count(QueuedEmail.id)))


async def test_notification_email_arrives_with_its_link(
    session, settings, smtp_server, enqueue_notification_email, run_in_transaction
):
    smtp_server.start()
    await enqueue_notification_email(await create_doctor(session))

    await run_in_transaction(deliver_queued_emails)

    (message,) = smtp_server.messages
    assert message["Subject"] == "New request"
    assert message.get_body().get_content().splitlines() == [
        "Siân asks for you.",
        "",
        "Open it in Tercet:",
        f"{settings.public_origin}/requests",
    ]


async def test_muted_category_queues_no_email(session, enqueue_notification_email):
    doctor = await create_doctor(
        session, muted_email_categories=[EmailCategory.BOOKINGS]
    )

    await enqueue_notification_email(doctor)

    assert await count_queued_emails(session) == 0


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(14, 0), (15, 1)])
async def test_email_is_retried_after_a_delay_when_the_server_was_down(
    clock,
    smtp_server,
    enqueue_email,
    run_in_transaction,
    elapsed_seconds,
    expected_count,
):
    await enqueue_email()
    await run_in_transaction(deliver_queued_emails)
    smtp_server.start()
    clock.advance_time(seconds=elapsed_seconds)

    await run_in_transaction(deliver_queued_emails)

    assert len(smtp_server.messages) == expected_count


async def test_refused_email_does_not_block_later_ones(
    clock, smtp_server, enqueue_email, run_in_transaction
):
    smtp_server.start()
    await enqueue_email(REFUSED_RECIPIENT)
    clock.advance_time(seconds=1)
    await enqueue_email("doctor@example.org")

    await run_in_transaction(deliver_queued_emails)

    assert smtp_server.get_recipients() == ["doctor@example.org"]


async def test_two_workers_deliver_each_email_once(
    session, smtp_server, enqueue_email, run_in_transaction
):
    smtp_server.start()
    recipients = [f"doctor{index}@example.org" for index in range(6)]
    for recipient in recipients:
        await enqueue_email(recipient)

    await asyncio.gather(*(run_in_transaction(deliver_queued_emails) for _ in range(2)))

    assert sorted(smtp_server.get_recipients()) == recipients
    assert await count_queued_emails(session) == 0


async def test_email_is_abandoned_when_it_fails_after_two_days(
    session, clock, enqueue_email, run_in_transaction
):
    await enqueue_email()
    clock.advance_time(days=2)

    await run_in_transaction(deliver_queued_emails)

    assert await count_queued_emails(session) == 0
