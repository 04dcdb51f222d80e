"""Account closure. The name and GMC number stay, because retained records cite them."""

from sqlalchemy import delete, update

from tercet.administration.admins import record_member_change, require_remaining_admin
from tercet.auth.confirmation import require_password
from tercet.auth.credentials import erase_credentials
from tercet.availability.live_location import DELETE_LIVE_POINTS
from tercet.availability.models import AvailabilitySlot, LeavePeriod
from tercet.bookings.cancellation import cancel_future_bookings
from tercet.core.mail import EmailMessage
from tercet.core.models import IdempotencyRecord
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_email
from tercet.notifications.models import Notification, QueuedEmail
from tercet.users.models import DoctorProfile, User, UserStatus
from tercet.users.principal import Principal

CLOSURE_SUBJECT = "Your Tercet account is closed"
CLOSURE_BODY = (
    "Your contact details and location data are erased. Claims, signed forms and "
    "audit entries are kept.\n"
)


async def erase_related_rows(transaction: Transaction, user: User) -> None:
    is_own_profile = DoctorProfile.user_id == user.id
    statements = [
        DELETE_LIVE_POINTS.where(is_own_profile),
        update(DoctorProfile)
        .where(is_own_profile)
        .values(
            base_postcode=None,
            base_lat=None,
            base_lng=None,
            share_live_location=False,
            accepts_calls_without_slot=False,
            expertise=[],
            languages=[],
            gender=None,
        ),
        delete(AvailabilitySlot).filter_by(doctor_id=user.id),
        delete(LeavePeriod).filter_by(doctor_id=user.id),
        delete(Notification).filter_by(user_id=user.id),
        delete(QueuedEmail).filter_by(recipient=user.email),
        # Stored responses repeat the profile and the diary.
        delete(IdempotencyRecord).filter_by(user_id=user.id),
    ]
    for statement in statements:
        await transaction.session.execute(statement)


async def close_account(transaction: Transaction, actor: Principal, user: User) -> None:
    """Close the account of `user`, whose row the caller has locked."""
    await cancel_future_bookings(transaction, actor.id, user)
    await erase_credentials(transaction, user)
    await erase_related_rows(transaction, user)
    queue_email(transaction, EmailMessage(user.email, CLOSURE_SUBJECT, CLOSURE_BODY))
    user.status = UserStatus.CLOSED
    user.status_reason = None
    # The column is unique and required, and RFC 2606 reserves the .invalid domain.
    user.email = f"{user.id}@closed.invalid"
    user.email_confirmed_at = None
    user.phones = []
    user.work_address = None
    await record_member_change(transaction, actor, user, "user.closed")


async def close_own_account(
    transaction: Transaction, principal: Principal, password: str
) -> None:
    user = await require_password(transaction, principal.id, password)
    await require_remaining_admin(transaction, user)
    await close_account(transaction, principal, user)
