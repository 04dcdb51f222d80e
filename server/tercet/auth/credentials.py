"""Changes, resets and erases a user's credentials."""

from datetime import timedelta

from sqlalchemy import delete, update

from tercet.auth.confirmation import require_password
from tercet.auth.devices import revoke_devices
from tercet.auth.emails import queue_password_reset_email, queue_security_notice
from tercet.auth.models import SecondFactor, SingleUseToken, TokenPurpose
from tercet.auth.passwords import hash_new_password
from tercet.auth.schemas import PasswordChangeRequest, PasswordResetRequest
from tercet.auth.single_use_tokens import consume_link_token, issue_token, revoke_tokens
from tercet.auth.throttling import RateLimit, consume_attempt
from tercet.core.transaction import Resources, Transaction, open_transaction
from tercet.users.events import record_user_action
from tercet.users.models import DoctorProfile, ProfileChange, User, UserStatus
from tercet.users.principal import Principal
from tercet.users.queries import find_user_by_email

RESET_ACCOUNT_LIMIT = RateLimit("reset_account", 5, timedelta(minutes=30))
RESET_ADDRESS_LIMIT = RateLimit("reset_address", 100, timedelta(minutes=30))


async def replace_password(
    transaction: Transaction, user: User, new_password: str
) -> None:
    user.password_hash = await hash_new_password(new_password, "newPassword")
    # Whoever knew the old password may have requested these.
    user.pending_email = None
    await revoke_tokens(transaction, user.id)
    queue_security_notice(transaction, user.email, "Your Tercet password was changed")


async def change_password(
    transaction: Transaction, principal: Principal, request: PasswordChangeRequest
) -> None:
    user = await require_password(transaction, principal.id, request.password)
    await replace_password(transaction, user, request.new_password)
    await revoke_devices(transaction, user.id, except_device_id=principal.device_id)
    record_user_action(transaction, user, "user.passwordChanged")


async def throttle_reset_request(
    transaction: Transaction, email: str, client_address: str
) -> None:
    await consume_attempt(transaction, RESET_ACCOUNT_LIMIT, f"{client_address} {email}")
    await consume_attempt(transaction, RESET_ADDRESS_LIMIT, client_address)


async def send_reset_link(resources: Resources, email: str) -> None:
    async with open_transaction(resources) as transaction:
        user = await find_user_by_email(transaction, email)
        if user is None or user.status in {UserStatus.SUSPENDED, UserStatus.CLOSED}:
            return
        token = issue_token(transaction, user.id, TokenPurpose.PASSWORD_RESET, email)
        queue_password_reset_email(transaction, email, token)
        record_user_action(transaction, user, "user.passwordResetRequested")


async def reset_password(
    transaction: Transaction, request: PasswordResetRequest
) -> None:
    """Set the password without signing in, so that a second factor still applies."""
    user, _ = await consume_link_token(
        transaction, TokenPurpose.PASSWORD_RESET, request.token
    )
    await replace_password(transaction, user, request.new_password)
    user.email_confirmed_at = user.email_confirmed_at or transaction.now
    await revoke_devices(transaction, user.id)
    record_user_action(transaction, user, "user.passwordReset")


async def erase_credentials(transaction: Transaction, user: User) -> None:
    """Remove every means of access to a closed account, and release its GMC number."""
    user.password_hash = ""
    user.pending_email = None
    user.second_factor_enabled_at = None
    for model in (SecondFactor, SingleUseToken, ProfileChange):
        await transaction.session.execute(delete(model).filter_by(user_id=user.id))
    await transaction.session.execute(
        update(DoctorProfile)
        .filter_by(user_id=user.id)
        .values(is_gmc_number_verified=False)
    )
    await revoke_devices(transaction, user.id)
