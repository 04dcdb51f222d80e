"""Queues email in the caller's transaction. A job delivers it."""

from tercet.core.mail import EmailMessage
from tercet.core.transaction import Transaction
from tercet.notifications.models import QueuedEmail
from tercet.users.models import EmailCategory, User, UserStatus


def queue_email(transaction: Transaction, message: EmailMessage) -> None:
    transaction.session.add(
        QueuedEmail(
            recipient=message.recipient,
            subject=message.subject,
            encrypted_body=transaction.encryptor.encrypt_text(message.body),
            next_attempt_at=transaction.now,
            created_at=transaction.now,
        )
    )


def queue_notification_email(
    transaction: Transaction,
    user: User,
    category: EmailCategory,
    *,
    subject: str,
    text: str,
    target_path: str,
) -> None:
    """Queue `text` with a link to `target_path`, unless `user` muted `category`."""
    if category in user.muted_email_categories or user.status == UserStatus.CLOSED:
        return
    link = transaction.settings.public_origin + target_path
    body = f"{text}\n\nOpen it in Tercet:\n{link}\n"
    queue_email(transaction, EmailMessage(user.email, subject, body))
