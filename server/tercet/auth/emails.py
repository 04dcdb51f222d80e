"""The text of account emails, which users cannot mute."""

from tercet.core.mail import EmailMessage
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_email


def build_link(transaction: Transaction, path: str, token: str) -> str:
    return f"{transaction.settings.public_origin}{path}?token={token}"


def queue_confirmation_email(
    transaction: Transaction, recipient: str, token: str
) -> None:
    body = (
        "Open this link to confirm your email address for Tercet:\n"
        f"{build_link(transaction, '/confirm-email', token)}\n\n"
        "It works once, within 24 hours. If you did not ask for it, do not open it.\n"
    )
    subject = "Confirm your email address"
    queue_email(transaction, EmailMessage(recipient, subject, body))


def queue_password_reset_email(
    transaction: Transaction, recipient: str, token: str
) -> None:
    body = (
        "Open this link to choose a new password for Tercet:\n"
        f"{build_link(transaction, '/reset-password', token)}\n\n"
        "It works once, within 30 minutes. If you did not ask for it, ignore this "
        "email and your password will stay the same.\n"
    )
    subject = "Reset your Tercet password"
    queue_email(transaction, EmailMessage(recipient, subject, body))


def queue_invitation_email(
    transaction: Transaction,
    recipient: str,
    token: str,
    *,
    inviter_name: str,
    organisation_name: str,
) -> None:
    body = (
        f"{inviter_name} has invited you to be an administrator of "
        f"{organisation_name} on Tercet. Open this link to create your account:\n"
        f"{build_link(transaction, '/accept-invitation', token)}\n\n"
        "It works once, within 7 days.\n"
    )
    subject = f"Join {organisation_name} on Tercet"
    queue_email(transaction, EmailMessage(recipient, subject, body))


def queue_security_notice(
    transaction: Transaction, recipient: str, subject: str
) -> None:
    body = (
        f"{subject}.\n\n"
        "If you did not expect this, tell your organisation's Tercet administrator "
        "straight away.\n"
    )
    queue_email(transaction, EmailMessage(recipient, subject, body))
