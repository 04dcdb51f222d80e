"""Signs in with a password and, where it is enabled, a second factor."""

from datetime import timedelta
from uuid import UUID

from tercet.audit.service import record_audit_entry
from tercet.auth.devices import sign_in_device
from tercet.auth.emails import queue_security_notice
from tercet.auth.models import SecondFactor
from tercet.auth.passwords import verify_password
from tercet.auth.schemas import SignInRequest, TokenPair
from tercet.auth.second_factor_codes import (
    build_wrong_code_error,
    consume_authenticator_code,
    consume_recovery_code,
)
from tercet.auth.throttling import RateLimit, throttle_failures
from tercet.core.errors import ForbiddenError, UnauthenticatedError
from tercet.core.transaction import Transaction
from tercet.users.events import record_user_action
from tercet.users.models import User, UserStatus
from tercet.users.queries import find_user_by_email, lock_user

# Counted per account and address together, so that nobody can lock another out.
ACCOUNT_LIMIT = RateLimit("sign_in_account", 10, timedelta(minutes=5))
# High, because every user in a hospital may share one address.
ADDRESS_LIMIT = RateLimit("sign_in_address", 300, timedelta(minutes=5))
# Counted per account: only a caller who knows the password reaches it.
CODE_LIMIT = RateLimit("sign_in_code", 5, timedelta(minutes=5))

UNKNOWN_USER_ID = UUID(int=0)


def build_credentials_error() -> UnauthenticatedError:
    return UnauthenticatedError(
        "invalid_credentials", "email and password do not match an account"
    )


async def authenticate_password(
    transaction: Transaction, request: SignInRequest, client_address: str
) -> User:
    """An unknown email costs the same hash and statements as a wrong password."""
    user = await find_user_by_email(transaction, request.email)
    subject_by_limit = {
        ACCOUNT_LIMIT: f"{client_address} {request.email}",
        ADDRESS_LIMIT: client_address,
    }
    async with throttle_failures(transaction, subject_by_limit):
        password_hash = user.password_hash if user else None
        if await verify_password(request.password, password_hash) and user:
            return user
        if user:
            record_user_action(transaction, user, "user.signInFailed")
        else:
            record_audit_entry(
                transaction, None, "user.signInFailed", UNKNOWN_USER_ID, org_id=None
            )
        await transaction.commit()
        raise build_credentials_error()


async def require_second_factor(
    transaction: Transaction, user: User, code: str | None
) -> None:
    if not code:
        raise ForbiddenError("code_required", "code is required for this account")
    async with throttle_failures(transaction, {CODE_LIMIT: str(user.id)}):
        factor = await transaction.session.get(
            SecondFactor, user.id, with_for_update=True
        )
        if factor and consume_authenticator_code(transaction, factor, code):
            return
        if factor and consume_recovery_code(factor, code):
            record_user_action(transaction, user, "user.recoveryCodeUsed")
            queue_security_notice(
                transaction, user.email, "A recovery code was used to sign in to Tercet"
            )
            return
        record_user_action(transaction, user, "user.secondFactorFailed")
        await transaction.commit()
        raise build_wrong_code_error()


async def sign_in(
    transaction: Transaction, request: SignInRequest, client_address: str
) -> TokenPair:
    user = await authenticate_password(transaction, request, client_address)
    verified_hash = user.password_hash
    if user.second_factor_enabled_at:
        await require_second_factor(transaction, user, request.code)
    # The password or status may have changed while the hash was being verified.
    user = await lock_user(transaction, user.id)
    if user.password_hash != verified_hash or user.status == UserStatus.CLOSED:
        raise build_credentials_error()
    if user.status == UserStatus.SUSPENDED:
        raise ForbiddenError("account_suspended", "user status is suspended")
    record_user_action(transaction, user, "user.signedIn")
    return await sign_in_device(transaction, user, request)
