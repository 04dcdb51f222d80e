"""Reminders. Each advances its due time in the transaction that sends it, so it is
sent once, whatever the number of workers or restarts."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import JsonValue
from sqlalchemy import Row, select
from sqlalchemy.orm import InstrumentedAttribute

from tercet.assessments.holding_powers import FINAL_REMINDER_OFFSET
from tercet.assessments.models import Assessment, Outcome
from tercet.core.jobs import Job
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_notification_email
from tercet.notifications.service import notify_user
from tercet.users.models import EmailCategory, User

BATCH_SIZE = 200

EMAIL_SUBJECTS = {
    "deadlineInFourHours": "Less than 4 hours left for assessment {reference}",
    "deadlineInOneHour": "Less than 1 hour left for assessment {reference}",
    "completionReminder": "Assessment {reference} has not been marked complete",
}


async def claim_due_assessments(
    transaction: Transaction, due_at: InstrumentedAttribute[datetime | None]
) -> Sequence[Row[Assessment, User]]:
    result = await transaction.session.execute(
        select(Assessment, User)
        .join(User, User.id == Assessment.amhp_id)
        .where(due_at <= transaction.now)
        .order_by(due_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, of=Assessment, skip_locked=True)
    )
    return result.all()


def send_reminder(
    transaction: Transaction, assessment: Assessment, amhp: User, notification_type: str
) -> None:
    target_path = f"/assessments/{assessment.id}"
    params: dict[str, JsonValue] = {"reference": assessment.reference}
    notify_user(transaction, amhp.id, notification_type, target_path, params)
    subject = EMAIL_SUBJECTS[notification_type].format(**params)
    queue_notification_email(
        transaction,
        amhp,
        EmailCategory.REMINDERS,
        subject=subject,
        text=f"{subject}.",
        target_path=target_path,
    )


async def send_deadline_reminders(transaction: Transaction) -> None:
    """After an outage, a reminder that a later one supersedes is skipped."""
    rows = await claim_due_assessments(transaction, Assessment.deadline_reminder_at)
    for assessment, amhp in rows:
        assessment.deadline_reminder_at = None
        deadline_at = assessment.deadline_at
        # The holding power keeps running while the service user waits for a bed.
        is_held = assessment.is_open or assessment.outcome == Outcome.AWAITING_BED
        if not is_held or deadline_at is None or deadline_at <= transaction.now:
            continue
        if transaction.now < deadline_at - FINAL_REMINDER_OFFSET:
            assessment.deadline_reminder_at = deadline_at - FINAL_REMINDER_OFFSET
            send_reminder(transaction, assessment, amhp, "deadlineInFourHours")
        else:
            send_reminder(transaction, assessment, amhp, "deadlineInOneHour")


async def send_completion_reminders(transaction: Transaction) -> None:
    rows = await claim_due_assessments(transaction, Assessment.completion_reminder_at)
    for assessment, amhp in rows:
        assessment.completion_reminder_at = None
        if assessment.is_open:
            send_reminder(transaction, assessment, amhp, "completionReminder")


JOBS = [
    Job(send_deadline_reminders, timedelta(seconds=30)),
    Job(send_completion_reminders, timedelta(minutes=1)),
]
