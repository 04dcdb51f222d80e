"""Reminds doctors before a series ends and before their approval expires."""

from datetime import date, timedelta

from sqlalchemy import case, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from tercet.availability.diary import match_series, match_slots_ending_after
from tercet.availability.models import ApprovalReminder, AvailabilitySlot
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_notification_email
from tercet.notifications.service import notify_user
from tercet.users.models import DoctorProfile, EmailCategory, User, UserStatus

SERIES_NOTICE_PERIOD = timedelta(days=7)
SERIES_BATCH_SIZE = 500
APPROVAL_THRESHOLD_DAYS = (7, 30, 90)


def format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


async def send_series_end_reminders(transaction: Transaction) -> None:
    later_slot = aliased(AvailabilitySlot)
    rows = await transaction.session.execute(
        select(AvailabilitySlot, User)
        .join(User, User.id == AvailabilitySlot.doctor_id)
        .join(DoctorProfile, DoctorProfile.user_id == User.id)
        .where(
            User.status == UserStatus.VERIFIED,
            AvailabilitySlot.recurrence_group_id.is_not(None),
            AvailabilitySlot.is_end_reminder_enabled,
            AvailabilitySlot.start <= transaction.now + SERIES_NOTICE_PERIOD,
            match_slots_ending_after(transaction.now),
            ~exists().where(
                later_slot.doctor_id == AvailabilitySlot.doctor_id,
                later_slot.recurrence_group_id == AvailabilitySlot.recurrence_group_id,
                later_slot.start > AvailabilitySlot.start,
            ),
        )
        .limit(SERIES_BATCH_SIZE)
        # The profile row is the diary lock, which covers the rest of the series.
        .with_for_update(
            of=[AvailabilitySlot, DoctorProfile], key_share=True, skip_locked=True
        )
    )
    for last_slot, doctor in rows.all():
        await transaction.session.execute(
            update(AvailabilitySlot)
            .where(match_series(last_slot), AvailabilitySlot.is_end_reminder_enabled)
            .values(is_end_reminder_enabled=False)
            .execution_options(synchronize_session=False)
        )
        last_date = get_london_date(last_slot.start)
        params = {"date": last_date.isoformat()}
        notify_user(transaction, doctor.id, "seriesEnding", "/diary", params)
        queue_notification_email(
            transaction,
            doctor,
            EmailCategory.REMINDERS,
            subject="Your weekly availability ends soon",
            text=(
                f"The last of your weekly slots is on {format_date(last_date)}. "
                "Extend them in your diary so that AMHPs can still find you."
            ),
            target_path="/diary",
        )


async def send_approval_expiry_reminders(transaction: Transaction) -> None:
    """Send the nearest threshold's reminder. Missed earlier ones are not sent late."""
    today = get_london_date(transaction.now)
    expiry = DoctorProfile.s12_expiry_date
    threshold_days = case(
        *((expiry <= today + timedelta(days), days) for days in APPROVAL_THRESHOLD_DAYS)
    )
    due_reminders = (
        select(DoctorProfile.user_id, expiry, threshold_days)
        .join(User, User.id == DoctorProfile.user_id)
        .where(
            User.status == UserStatus.VERIFIED,
            expiry.between(today, today + timedelta(max(APPROVAL_THRESHOLD_DAYS))),
        )
        # A fixed insertion order prevents deadlocks between workers.
        .order_by(DoctorProfile.user_id)
    )
    claimed = (
        insert(ApprovalReminder)
        .from_select(["doctor_id", "expiry_date", "threshold_days"], due_reminders)
        .on_conflict_do_nothing()
        .returning(ApprovalReminder.doctor_id, ApprovalReminder.expiry_date)
        .cte()
    )
    rows = await transaction.session.execute(
        select(User, claimed.c.expiry_date).join(
            claimed, claimed.c.doctor_id == User.id
        )
    )
    for doctor, expiry_date in rows.all():
        params = {"date": expiry_date.isoformat(), "count": (expiry_date - today).days}
        notify_user(transaction, doctor.id, "approvalExpiring", "/profile", params)
        queue_notification_email(
            transaction,
            doctor,
            EmailCategory.REMINDERS,
            subject=f"Your Section 12 approval expires on {format_date(expiry_date)}",
            text=(
                f"AMHPs cannot find or book you after {format_date(expiry_date)}. "
                "Once your approval is renewed, enter the new date in your profile."
            ),
            target_path="/profile",
        )
