"""The unit of work that every service function receives."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial
from typing import Protocol
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from tercet.core.clock import Clock
from tercet.core.database import create_database_engine
from tercet.core.encryption import Encryptor
from tercet.core.mail import Mailer
from tercet.core.storage import FileStorage
from tercet.settings import Settings

logger = structlog.get_logger()


class EventPublisher(Protocol):
    async def publish_event(
        self, name: str, user_ids: set[UUID], payload: Mapping[str, UUID]
    ) -> None: ...

    async def disconnect_user(self, user_id: UUID) -> None: ...


@dataclass(frozen=True)
class Resources:
    """The long-lived dependencies of one worker."""

    settings: Settings
    clock: Clock
    mailer: Mailer
    engine: AsyncEngine
    encryptor: Encryptor
    storage: FileStorage
    publisher: EventPublisher


def create_resources(
    settings: Settings, clock: Clock, mailer: Mailer, publisher: EventPublisher
) -> Resources:
    encryptor = Encryptor(settings.fernet_keys)
    return Resources(
        settings=settings,
        clock=clock,
        mailer=mailer,
        engine=create_database_engine(settings.database_url),
        encryptor=encryptor,
        storage=FileStorage(settings.storage_directory, encryptor),
        publisher=publisher,
    )


class Transaction:
    """A database session, the instant it began, and the effects of its commit."""

    def __init__(self, resources: Resources, session: AsyncSession) -> None:
        self.resources = resources
        self.session = session
        self.now = resources.clock.now()
        self.settings = resources.settings
        self.encryptor = resources.encryptor
        self.storage = resources.storage
        self._commit_callbacks: list[Callable[[], Awaitable[None]]] = []

    def run_after_commit(self, callback: Callable[[], Awaitable[None]]) -> None:
        self._commit_callbacks.append(callback)

    def emit_event(
        self, name: str, user_ids: Iterable[UUID], payload: Mapping[str, UUID]
    ) -> None:
        """Send a socket event after the commit. `payload` holds ids only."""
        publish_event = self.resources.publisher.publish_event
        self.run_after_commit(partial(publish_event, name, set(user_ids), payload))

    def disconnect_user(self, user_id: UUID) -> None:
        """Close the user's sockets after the commit, so that each reauthenticates."""
        self.run_after_commit(
            partial(self.resources.publisher.disconnect_user, user_id)
        )

    async def commit(self) -> None:
        """Commit early, to keep a write despite a later error or to release locks."""
        await self.session.commit()
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                # The write is durable, so the request must still succeed.
                logger.exception("commit_callback_failed")


@asynccontextmanager
async def open_transaction(resources: Resources) -> AsyncIterator[Transaction]:
    """Commit when the block ends, or roll back if it raises."""
    async with AsyncSession(resources.engine, expire_on_commit=False) as session:
        transaction = Transaction(resources, session)
        yield transaction
        await transaction.commit()
