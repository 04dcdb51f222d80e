"""Random, expiring tokens, of which only a digest is stored."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from tercet.auth.models import SingleUseToken, TokenPurpose
from tercet.core.errors import InvalidInputError
from tercet.core.transaction import Transaction
from tercet.users.models import User

LIFETIME_BY_PURPOSE = {
    TokenPurpose.PASSWORD_RESET: timedelta(minutes=30),
    TokenPurpose.EMAIL_CONFIRMATION: timedelta(hours=24),
    TokenPurpose.FORM_SIGNATURE: timedelta(minutes=5),
}


def calculate_digest(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def build_invalid_link_error() -> InvalidInputError:
    return InvalidInputError("invalid_link", "token is unknown, used or expired")


def issue_token(
    transaction: Transaction, user_id: UUID, purpose: TokenPurpose, subject: str
) -> str:
    token = secrets.token_urlsafe()
    transaction.session.add(
        SingleUseToken(
            digest=calculate_digest(token),
            user_id=user_id,
            purpose=purpose,
            subject=subject,
            expires_at=transaction.now + LIFETIME_BY_PURPOSE[purpose],
        )
    )
    return token


async def consume_token(
    transaction: Transaction, user_id: UUID, purpose: TokenPurpose, token: str
) -> str | None:
    """Delete `token` and return its subject, or None if it is not valid."""
    subjects = await transaction.session.scalars(
        delete(SingleUseToken)
        .filter_by(digest=calculate_digest(token), user_id=user_id, purpose=purpose)
        .where(SingleUseToken.expires_at > transaction.now)
        .returning(SingleUseToken.subject)
    )
    return subjects.one_or_none()


async def consume_link_token(
    transaction: Transaction, purpose: TokenPurpose, token: str
) -> tuple[User, str]:
    """Return the locked owner of an emailed `token` and the address that got it."""
    user = await transaction.session.scalar(
        select(User)
        .join(SingleUseToken, SingleUseToken.user_id == User.id)
        .where(SingleUseToken.digest == calculate_digest(token))
        .with_for_update(of=User, key_share=True)
    )
    if user and (email := await consume_token(transaction, user.id, purpose, token)):
        return user, email
    raise build_invalid_link_error()


async def revoke_tokens(transaction: Transaction, user_id: UUID) -> None:
    await transaction.session.execute(delete(SingleUseToken).filter_by(user_id=user_id))
