"""Runs `tercet serve` against a PostgreSQL, Redis and SMTP server of its own."""

from datetime import date
from tempfile import TemporaryDirectory

import pytest
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from dev.processes import RedisServer, TercetServer
from dev.settings import create_dev_settings
from dev.specimen_files import write_specimen_files
from tercet.core.database import build_driver_url
from tercet.migrations import apply_migrations
from tests.factories.postcodes import create_postcodes
from tests.factories.users import create_amhp, create_doctor
from tests.faults.clients import sign_in_user
from tests.faults.postgres_cluster import PostgresCluster
from tests.smtp_server import SmtpServer


@pytest.fixture
def postgres_cluster():
    with TemporaryDirectory() as directory:
        cluster = PostgresCluster(directory)
        cluster.start()
        try:
            apply_migrations(cluster.url)
            yield cluster
        finally:
            cluster.crash()


@pytest.fixture
async def session(postgres_cluster):
    engine = create_async_engine(
        build_driver_url(postgres_cluster.url),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
    )
    async with AsyncSession(engine, expire_on_commit=False) as session:
        await create_postcodes(session)
        yield session


@pytest.fixture
def redis_server():
    with RedisServer() as server:
        yield server


@pytest.fixture
def smtp_server(unused_tcp_port):
    server = SmtpServer(unused_tcp_port)
    yield server
    server.controller.stop(no_assert=True)


@pytest.fixture(scope="session")
def wording_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wording")
    write_specimen_files(directory)
    return directory


@pytest.fixture
def settings(
    postgres_cluster, redis_server, smtp_server, wording_directory, tmp_path_factory
):
    return create_dev_settings(
        database_url=postgres_cluster.url,
        redis_url=redis_server.url,
        smtp_url=f"smtp://127.0.0.1:{smtp_server.controller.port}",
        storage_directory=tmp_path_factory.mktemp("storage"),
        form_wording_directory=wording_directory,
    )


@pytest.fixture
def server(settings):
    with TercetServer(settings, worker_count=2) as server:
        yield server


@pytest.fixture
async def amhp(session):
    return await create_amhp(session)


@pytest.fixture
async def doctor(session):
    return await create_doctor(
        session,
        profile={"s12_expiry_date": date(2099, 1, 1)},
        work_address="1 Ward Road",
    )


@pytest.fixture
async def amhp_client(server, amhp):
    return await sign_in_user(server, amhp)


@pytest.fixture
async def doctor_client(server, doctor):
    return await sign_in_user(server, doctor)
