"""Confirms and changes a user's email address."""

from datetime import timedelta

from tercet.auth.confirmation import require_password
from tercet.auth.emails import queue_confirmation_email, queue_security_notice
from tercet.auth.models import TokenPurpose
from tercet.auth.schemas import EmailChangeRequest
from tercet.auth.single_use_tokens import (
    build_invalid_link_error,
    consume_link_token,
    issue_token,
    revoke_tokens,
)
from tercet.auth.throttling import RateLimit, consume_attempt
from tercet.core.transaction import Transaction
from tercet.users.events import emit_user_changed, record_user_action
from tercet.users.models import User
from tercet.users.principal import Principal
from tercet.users.queries import build_email_taken_error, flush_unique_rows, lock_user

CONFIRMATION_LINK_LIMIT = RateLimit("confirmation_link", 5, timedelta(hours=1))


async def send_confirmation_link(transaction: Transaction, user: User) -> None:
    """Email a link to the user's unconfirmed address, if they have one."""
    if user.email_confirmed_at and not user.pending_email:
        return
    await consume_attempt(transaction, CONFIRMATION_LINK_LIMIT, str(user.id))
    email = user.pending_email or user.email
    token = issue_token(transaction, user.id, TokenPurpose.EMAIL_CONFIRMATION, email)
    queue_confirmation_email(transaction, email, token)


async def resend_confirmation_link(
    transaction: Transaction, principal: Principal
) -> None:
    user = await lock_user(transaction, principal.id)
    await send_confirmation_link(transaction, user)
    record_user_action(transaction, user, "user.confirmationLinkRequested")


async def request_email_change(
    transaction: Transaction, principal: Principal, request: EmailChangeRequest
) -> None:
    """Hold the new address until it is confirmed. The current one cancels a change."""
    user = await require_password(transaction, principal.id, request.password)
    user.pending_email = None if request.email == user.email else request.email
    await send_confirmation_link(transaction, user)
    record_user_action(transaction, user, "user.emailChangeRequested")
    emit_user_changed(transaction, user.id)


async def replace_email(transaction: Transaction, user: User, email: str) -> None:
    queue_security_notice(
        transaction, user.email, "The email address of your Tercet account was changed"
    )
    user.email = email
    user.pending_email = None
    user.version += 1
    await flush_unique_rows(transaction, build_email_taken_error())
    await revoke_tokens(transaction, user.id)
    record_user_action(transaction, user, "user.emailChanged")


async def confirm_email(transaction: Transaction, token: str) -> None:
    user, email = await consume_link_token(
        transaction, TokenPurpose.EMAIL_CONFIRMATION, token
    )
    if email == user.pending_email:
        await replace_email(transaction, user, email)
    elif email == user.email:
        record_user_action(transaction, user, "user.emailConfirmed")
    else:
        raise build_invalid_link_error()
    user.email_confirmed_at = transaction.now
    emit_user_changed(transaction, user.id)
