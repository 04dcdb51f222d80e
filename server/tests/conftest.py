from dataclasses import replace

import httpx
import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from dev.specimen_wording import SPECIMEN_WORDING
from tercet.auth.access_tokens import encode_access_token
from tercet.auth.passwords import password_context
from tercet.core.storage import FileStorage
from tercet.core.transaction import open_transaction
from tercet.main import create_app
from tercet.metadata import metadata
from tercet.migrations import apply_migrations
from tests.factories.postcodes import POSTCODE_TABLE_NAMES, create_postcodes
from tests.fakes import FakeClock, FakeMailer, FakePublisher

password_context.update(bcrypt_sha256__rounds=4)

DELETE_ALL_ROWS = ";".join(
    [
        "SET LOCAL synchronous_commit = off",
        "ALTER TABLE audit_entries DISABLE TRIGGER USER",
        *(
            f"DELETE FROM {table.name}"
            for table in reversed(metadata.sorted_tables)
            if table.name not in POSTCODE_TABLE_NAMES
        ),
        "ALTER TABLE audit_entries ENABLE TRIGGER USER",
    ]
)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        apply_migrations(url)
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url):
    settings = create_dev_settings(database_url=database_url, redis_url=None)
    app = create_app(
        settings=settings,
        clock=FakeClock(),
        mailer=FakeMailer(),
        form_wording=SPECIMEN_WORDING,
    )
    async with AsyncSession(app.state.resources.engine) as session:
        await create_postcodes(session)
    yield app
    await app.state.resources.engine.dispose()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def publisher():
    return FakePublisher()


@pytest.fixture
def settings(database_url, tmp_path_factory):
    return create_dev_settings(
        database_url=database_url,
        storage_directory=tmp_path_factory.mktemp("storage"),
        redis_url=None,
    )


@pytest.fixture
async def resources(shared_app, settings, clock, mailer, publisher):
    shared_resources = shared_app.state.resources
    yield replace(
        shared_resources,
        settings=settings,
        clock=clock,
        mailer=mailer,
        publisher=publisher,
        storage=FileStorage(settings.storage_directory, shared_resources.encryptor),
    )
    async with shared_resources.engine.begin() as connection:
        await connection.execute(text(DELETE_ALL_ROWS))


@pytest.fixture
def app(shared_app, resources):
    shared_app.state.resources = resources
    return shared_app


@pytest.fixture
async def session(resources):
    """An autocommit session. Use `session.refresh(row)` to read a changed row."""
    engine = resources.engine.execution_options(isolation_level="AUTOCOMMIT")
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def create_client(app, settings, clock):
    """Create an API client that is signed in as `user`, whatever the clock reads."""

    def create_client(user=None):
        def add_access_token(request):
            token = encode_access_token(settings, user.device, clock.now())
            request.headers["Authorization"] = f"Bearer {token}"
            return request

        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://localhost/api",
            auth=add_access_token if user else None,
        )

    return create_client


@pytest.fixture
def run_in_transaction(resources):
    """Call a job or service function in a transaction of its own."""

    async def run_in_transaction(function, *args, **kwargs):
        async with open_transaction(resources) as transaction:
            return await function(transaction, *args, **kwargs)

    return run_in_transaction
