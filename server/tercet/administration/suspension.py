"""Suspends and reinstates the users whom an organisation verified."""

from uuid import UUID

from tercet.administration.admins import record_member_change, require_revocable_access
from tercet.auth.devices import revoke_devices
from tercet.auth.single_use_tokens import revoke_tokens
from tercet.availability.live_location import DELETE_LIVE_POINTS
from tercet.bookings.cancellation import cancel_future_bookings
from tercet.core.errors import ConflictError
from tercet.core.mail import EmailMessage
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_email
from tercet.users.models import DoctorProfile, User, UserStatus
from tercet.users.principal import Principal
from tercet.users.queries import lock_managed_user
from tercet.users.schemas import ReviewedUser

SUSPENSION_SUBJECT = "Your Tercet account is suspended"
SUSPENSION_BODY = (
    "You can no longer sign in, and your future bookings are cancelled.\n\n"
    "To find out why, contact the organisation that verified your account.\n"
)
REINSTATEMENT_SUBJECT = "Your Tercet account is active again"


def require_status(user: User, expected: UserStatus) -> None:
    if user.status != expected:
        raise ConflictError(
            "member_status_changed",
            f"user status must be {expected}, got {user.status}",
        )


async def suspend_user(
    transaction: Transaction, admin: Principal, user_id: UUID, reason: str
) -> ReviewedUser:
    user = await lock_managed_user(transaction, admin, user_id)
    require_status(user, UserStatus.VERIFIED)
    await require_revocable_access(transaction, admin, user)
    await cancel_future_bookings(transaction, admin.id, user)
    user.status = UserStatus.SUSPENDED
    user.status_reason = reason
    await transaction.session.execute(
        DELETE_LIVE_POINTS.where(DoctorProfile.user_id == user.id)
    )
    await revoke_tokens(transaction, user.id)
    await record_member_change(
        transaction, admin, user, "user.suspended", details={"reason": reason}
    )
    await revoke_devices(transaction, user.id)
    queue_email(
        transaction, EmailMessage(user.email, SUSPENSION_SUBJECT, SUSPENSION_BODY)
    )
    return ReviewedUser.model_validate(user)


async def reinstate_user(
    transaction: Transaction, admin: Principal, user_id: UUID
) -> ReviewedUser:
    user = await lock_managed_user(transaction, admin, user_id)
    require_status(user, UserStatus.SUSPENDED)
    user.status = UserStatus.VERIFIED
    user.status_reason = None
    await record_member_change(transaction, admin, user, "user.reinstated")
    body = f"You can sign in again:\n{transaction.settings.public_origin}\n"
    queue_email(transaction, EmailMessage(user.email, REINSTATEMENT_SUBJECT, body))
    return ReviewedUser.model_validate(user)
