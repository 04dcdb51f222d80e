"""Password rules and hashing, outside the event loop because both are slow."""

import asyncio

from passlib.context import CryptContext
from zxcvbn import zxcvbn

from tercet.core.errors import InvalidInputError

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256
# No common password is longer, and zxcvbn's cost grows steeply with length.
MAX_SCORED_LENGTH = 32
# A lower zxcvbn score means that about a million guesses find the password.
MIN_SCORE = 2
CONTEXT_WORDS = ["tercet", "amhp", "section12", "mentalhealth", "mentalhealthact"]

# Plain bcrypt ignores every byte after the 72nd.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def is_common_password(password: str) -> bool:
    return (
        len(password) <= MAX_SCORED_LENGTH
        and zxcvbn(password, CONTEXT_WORDS)["score"] < MIN_SCORE
    )


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def hash_new_password(password: str, field: str = "password") -> str:
    """Hash a password that meets the rules, or raise an error on `field`."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidInputError(
            "password_too_short",
            f"{field} must have at least {MIN_PASSWORD_LENGTH} characters",
            field=field,
        )
    if len(password) > MAX_PASSWORD_LENGTH:
        raise InvalidInputError(
            "password_too_long",
            f"{field} must have at most {MAX_PASSWORD_LENGTH} characters",
            field=field,
        )
    if await asyncio.to_thread(is_common_password, password):
        raise InvalidInputError(
            "password_too_common", f"{field} must not be a common password", field=field
        )
    return await hash_password(password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, passlib spends the same time and returns False."""
    return await asyncio.to_thread(
        password_context.verify, password, password_hash or None
    )
