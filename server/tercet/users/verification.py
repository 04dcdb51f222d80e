"""An admin's review of a new user or of a profile change."""

from dataclasses import dataclass
from uuid import UUID

from tercet.audit.service import record_audit_entry
from tercet.core.errors import ConflictError, require_current_version
from tercet.core.mail import EmailMessage
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_email
from tercet.notifications.service import notify_user
from tercet.users.events import emit_member_changed, emit_user_changed
from tercet.users.models import (
    DoctorProfile,
    ProfileChange,
    User,
    UserStatus,
    Verification,
)
from tercet.users.principal import Principal
from tercet.users.profile_changes import apply_profile_change
from tercet.users.queries import flush_unique_rows, lock_managed_user
from tercet.users.schemas import (
    ReviewedUser,
    UserRejectionRequest,
    UserVerificationRequest,
)


@dataclass(frozen=True)
class ReviewOutcome:
    audit_action: str
    notification_type: str
    email_subject: str


ACCOUNT_VERIFIED = ReviewOutcome(
    "user.verified", "accountVerified", "Your Tercet account is ready to use"
)
ACCOUNT_REJECTED = ReviewOutcome(
    "user.rejected", "accountRejected", "Your Tercet account could not be verified"
)
CHANGE_CONFIRMED = ReviewOutcome(
    "user.changeConfirmed", "profileChangeConfirmed", "Your new details are confirmed"
)
CHANGE_REJECTED = ReviewOutcome(
    "user.changeRejected",
    "profileChangeRejected",
    "Your new details could not be confirmed",
)


async def begin_review(
    transaction: Transaction, admin: Principal, user_id: UUID, version: int | None
) -> tuple[User, ProfileChange | None]:
    """Lock the user and remove their pending change, which is None for a new user."""
    user = await lock_managed_user(transaction, admin, user_id)
    change = await transaction.session.get(ProfileChange, user_id)
    if user.status != (UserStatus.VERIFIED if change else UserStatus.PENDING):
        raise ConflictError(
            "nothing_to_review",
            f"user {user_id} has status {user.status} and nothing to review",
        )
    require_current_version(user.version, version)
    user.version += 1
    if change:
        await transaction.session.delete(change)
    await emit_member_changed(transaction, admin.org_id, user_id)
    return user, change


def publish_outcome(
    transaction: Transaction,
    admin: Principal,
    user: User,
    outcome: ReviewOutcome,
    reason: str | None = None,
) -> None:
    params = {"reason": reason} if reason else {}
    record_audit_entry(
        transaction,
        admin.id,
        outcome.audit_action,
        user.id,
        org_id=admin.org_id,
        details={"name": user.name, **params},
    )
    notify_user(transaction, user.id, outcome.notification_type, "/profile", params)
    emit_user_changed(transaction, user.id)
    link = transaction.settings.public_origin
    body = f"{outcome.email_subject}.\n\nOpen Tercet for the details:\n{link}\n"
    queue_email(transaction, EmailMessage(user.email, outcome.email_subject, body))


async def verify_user(
    transaction: Transaction,
    admin: Principal,
    user_id: UUID,
    request: UserVerificationRequest,
) -> ReviewedUser:
    user, change = await begin_review(transaction, admin, user_id, request.version)
    doctor_profile = await transaction.session.get(DoctorProfile, user_id)
    user.status = UserStatus.VERIFIED
    if change:
        apply_profile_change(change, user, doctor_profile)
    if doctor_profile:
        doctor_profile.is_gmc_number_verified = True
    await flush_unique_rows(
        transaction,
        ConflictError(
            "gmc_number_taken", "gmcNumber belongs to a verified or suspended doctor"
        ),
    )
    transaction.session.add(
        Verification(
            user_id=user.id,
            admin_id=admin.id,
            checks=request.checks,
            note=request.note or None,
            was_email_confirmed=user.email_confirmed_at is not None,
            verified_at=transaction.now,
        )
    )
    outcome = CHANGE_CONFIRMED if change else ACCOUNT_VERIFIED
    publish_outcome(transaction, admin, user, outcome)
    return ReviewedUser.model_validate(user)


async def reject_user(
    transaction: Transaction,
    admin: Principal,
    user_id: UUID,
    request: UserRejectionRequest,
) -> ReviewedUser:
    user, change = await begin_review(transaction, admin, user_id, request.version)
    if change is None:
        user.status = UserStatus.REJECTED
        user.status_reason = request.reason
    outcome = CHANGE_REJECTED if change else ACCOUNT_REJECTED
    publish_outcome(transaction, admin, user, outcome, request.reason)
    return ReviewedUser.model_validate(user)
