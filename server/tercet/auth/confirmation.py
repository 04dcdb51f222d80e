"""Rechecks a signed-in user's password before a sensitive action."""

from datetime import timedelta
from uuid import UUID

from tercet.auth.models import TokenPurpose
from tercet.auth.passwords import verify_password
from tercet.auth.schemas import IdentityConfirmation, IdentityConfirmationRequest
from tercet.auth.single_use_tokens import consume_token, issue_token
from tercet.auth.throttling import RateLimit, throttle_failures
from tercet.core.errors import ForbiddenError
from tercet.core.transaction import Transaction
from tercet.users.events import record_user_action
from tercet.users.models import User
from tercet.users.principal import Principal
from tercet.users.queries import lock_user

PASSWORD_CHECK_LIMIT = RateLimit("password_check", 10, timedelta(minutes=5))


async def require_password(
    transaction: Transaction, user_id: UUID, password: str
) -> User:
    """Return the locked user, or raise ForbiddenError if `password` is wrong.

    Commits `transaction`, so it must precede the caller's own writes.
    """
    user = await transaction.session.get_one(User, user_id)
    async with throttle_failures(transaction, {PASSWORD_CHECK_LIMIT: str(user_id)}):
        if not await verify_password(password, user.password_hash):
            record_user_action(transaction, user, "user.passwordCheckFailed")
            await transaction.commit()
            raise ForbiddenError(
                "wrong_password", "password does not match", field="password"
            )
    return await lock_user(transaction, user_id)


async def confirm_identity(
    transaction: Transaction, principal: Principal, request: IdentityConfirmationRequest
) -> IdentityConfirmation:
    user = await require_password(transaction, principal.id, request.password)
    record_user_action(transaction, user, "user.identityConfirmed")
    token = issue_token(
        transaction, user.id, TokenPurpose.FORM_SIGNATURE, str(request.form_id)
    )
    return IdentityConfirmation(confirmation_token=token)


async def consume_confirmation_token(
    transaction: Transaction, user_id: UUID, form_id: UUID, token: str
) -> None:
    """Spend a token from `confirm_identity`. A rollback leaves it usable."""
    subject = await consume_token(
        transaction, user_id, TokenPurpose.FORM_SIGNATURE, token
    )
    if subject != str(form_id):
        raise ForbiddenError(
            "invalid_confirmation_token",
            f"confirmationToken is used, expired or not issued for form {form_id}",
        )
