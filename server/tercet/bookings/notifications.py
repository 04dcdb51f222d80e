"""The notifications and emails that follow a change to a booking."""

from tercet.assessments.models import Assessment
from tercet.bookings.locking import LockedAssessment
from tercet.bookings.models import Booking
from tercet.core.london_time import LONDON
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_notification_email
from tercet.notifications.service import notify_user
from tercet.users.models import EmailCategory, User

# The subject and text of each notification type that is also sent by email.
EMAIL_TEMPLATES = {
    "bookingRequested": (
        "Assessment request for {time}",
        "{amhpName} has asked you to attend an assessment in {district} on {time}. "
        "Please reply within 30 minutes.",
    ),
    "bookingAgreedByPhone": (
        "Please confirm your booking for {time}",
        "{amhpName} has recorded that you agreed by phone to attend an assessment in "
        "{district} on {time}. Please confirm it, or withdraw.",
    ),
    "bookingRescheduled": (
        "Assessment {reference} has changed",
        "The time or place of assessment {reference} has changed. It is now in "
        "{district} on {time}. Please say whether you can attend.",
    ),
    "bookingFilled": (
        "You are no longer needed on {time}",
        "Other doctors have accepted the assessment in {district} on {time}. "
        "You do not need to reply.",
    ),
    "bookingCancelled": (
        "Cancelled: assessment on {time}",
        "You are no longer needed for assessment {reference} in {district} on {time}.",
    ),
    "bookingWithdrawn": (
        "A doctor can no longer attend assessment {reference}",
        "Dr {doctorName} can no longer attend assessment {reference} on {time}.",
    ),
}


def send_notification(
    transaction: Transaction,
    recipient: User,
    notification_type: str,
    target_path: str,
    assessment: Assessment,
    names: dict[str, str],
) -> None:
    params = {
        "reference": assessment.reference,
        "district": assessment.district,
        "scheduledAt": assessment.scheduled_at.isoformat(),
        **names,
    }
    notify_user(transaction, recipient.id, notification_type, target_path, params)
    if notification_type not in EMAIL_TEMPLATES:
        return
    local_time = assessment.scheduled_at.astimezone(LONDON)
    time = f"{local_time:%A} {local_time.day} {local_time:%B at %H:%M}"
    subject, text = EMAIL_TEMPLATES[notification_type]
    queue_notification_email(
        transaction,
        recipient,
        EmailCategory.BOOKINGS,
        subject=subject.format(time=time, **params),
        text=text.format(time=time, **params),
        target_path=target_path,
    )


def notify_doctor(
    transaction: Transaction,
    locked: LockedAssessment,
    booking: Booking,
    notification_type: str,
    amhp_name: str | None = None,
) -> None:
    send_notification(
        transaction,
        locked.doctors[booking.doctor_id],
        notification_type,
        f"/requests/{booking.id}",
        locked.assessment,
        {"amhpName": amhp_name} if amhp_name else {},
    )


async def notify_amhp(
    transaction: Transaction,
    locked: LockedAssessment,
    booking: Booking,
    notification_type: str,
) -> None:
    # Pending rows stay unflushed so that the commit writes them in batches.
    with transaction.session.no_autoflush:
        amhp = await transaction.session.get_one(User, locked.assessment.amhp_id)
    send_notification(
        transaction,
        amhp,
        notification_type,
        f"/assessments/{booking.assessment_id}",
        locked.assessment,
        {"doctorName": locked.doctors[booking.doctor_id].name},
    )
