from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from tercet.core.transaction import Transaction


@dataclass(frozen=True)
class Job:
    """Periodic work. Every worker runs it, each time in a new transaction, so
    `function` claims its rows with FOR UPDATE SKIP LOCKED."""

    function: Callable[[Transaction], Awaitable[None]]
    interval: timedelta
