"""Delivers queued email."""

from datetime import timedelta

import structlog
from sqlalchemy import select

from tercet.core.jobs import Job
from tercet.core.mail import EmailMessage
from tercet.core.transaction import Transaction
from tercet.notifications.models import QueuedEmail

logger = structlog.get_logger()

RETRY_DELAY_STEP = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=5)
MAX_EMAIL_AGE = timedelta(days=2)


async def claim_due_email(transaction: Transaction) -> QueuedEmail | None:
    result = await transaction.session.scalars(
        select(QueuedEmail)
        .where(QueuedEmail.next_attempt_at <= transaction.now)
        .order_by(QueuedEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return result.first()


async def record_failed_attempt(
    transaction: Transaction, email: QueuedEmail, error: Exception
) -> None:
    email.attempt_count += 1
    # The text of an SMTP error may hold the recipient's address.
    email_logger = logger.bind(
        email_id=str(email.id),
        attempt_count=email.attempt_count,
        error_type=type(error).__name__,
    )
    if transaction.now - email.created_at >= MAX_EMAIL_AGE:
        email_logger.error("email_abandoned")
        await transaction.session.delete(email)
    else:
        email_logger.warning("email_delivery_failed")
        email.next_attempt_at = transaction.now + min(
            RETRY_DELAY_STEP * email.attempt_count, MAX_RETRY_DELAY
        )


async def deliver_email(transaction: Transaction, email: QueuedEmail) -> None:
    try:
        body = transaction.encryptor.decrypt_text(email.encrypted_body)
        await transaction.resources.mailer.send_email(
            EmailMessage(email.recipient, email.subject, body)
        )
    except Exception as error:
        await record_failed_attempt(transaction, email, error)
    else:
        await transaction.session.delete(email)


async def deliver_queued_emails(transaction: Transaction) -> None:
    """Commit after each email, so that a crash can repeat only one of them."""
    while email := await claim_due_email(transaction):
        await deliver_email(transaction, email)
        await transaction.commit()


JOBS = [Job(deliver_queued_emails, timedelta(seconds=2))]
