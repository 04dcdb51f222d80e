"""Fixed-window rate limits, counted in PostgreSQL so that workers share them."""

import hmac
import math
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from tercet.auth.models import AttemptCounter
from tercet.core.errors import ThrottledError
from tercet.core.transaction import Transaction


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


def build_counter_key(
    transaction: Transaction, limit: RateLimit, subject: str
) -> bytes:
    secret_key = transaction.settings.secret_key.get_secret_value()
    message = f"{limit.name}:{subject}"
    return hmac.digest(secret_key.encode(), message.encode(), "sha256")


async def consume_attempt(
    transaction: Transaction, limit: RateLimit, subject: str
) -> None:
    """Count an attempt by `subject`, and raise ThrottledError beyond `limit`.

    A rollback of `transaction` discards the count.
    """
    expires_at = transaction.now + limit.window
    is_expired = AttemptCounter.expires_at <= transaction.now
    result = await transaction.session.execute(
        insert(AttemptCounter)
        .values(
            key=build_counter_key(transaction, limit, subject),
            attempt_count=1,
            expires_at=expires_at,
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key],
            set_={
                "attempt_count": case(
                    (is_expired, 1), else_=AttemptCounter.attempt_count + 1
                ),
                "expires_at": case(
                    (is_expired, expires_at), else_=AttemptCounter.expires_at
                ),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    counter = result.one()
    if counter.attempt_count > limit.max_attempt_count:
        remaining_time = counter.expires_at - transaction.now
        raise ThrottledError(math.ceil(remaining_time.total_seconds()))


@asynccontextmanager
async def throttle_failures(
    transaction: Transaction, subject_by_limit: Mapping[RateLimit, str]
) -> AsyncIterator[None]:
    """Count the block as an attempt only if it raises. Commits `transaction`.

    Counting first and refunding afterwards also limits concurrent attempts.
    """
    for limit, subject in subject_by_limit.items():
        await consume_attempt(transaction, limit, subject)
    await transaction.commit()
    yield
    for limit, subject in subject_by_limit.items():
        await transaction.session.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key == build_counter_key(transaction, limit, subject))
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )
    await transaction.commit()
