from dataclasses import replace

import pytest

from tercet.core.storage import FileStorage
from tests.api.harness import ApiHarness
from tests.api.scenario import create_scenario
from tests.fakes import FakeClock, FakePublisher


@pytest.fixture(scope="module")
async def api(shared_app, tmp_path_factory):
    """The application and its scenario, inside a transaction that never commits."""
    resources = shared_app.state.resources
    async with resources.engine.connect() as connection:
        # A session that joins a savepoint commits to a savepoint of its own.
        await connection.begin_nested()
        shared_app.state.resources = replace(
            resources,
            settings=resources.settings.model_copy(update={"forms_enabled": True}),
            engine=connection,
            clock=FakeClock(),
            publisher=FakePublisher(),
            storage=FileStorage(
                tmp_path_factory.mktemp("storage"), resources.encryptor
            ),
        )
        harness = ApiHarness(shared_app, connection)
        await create_scenario(harness)
        yield harness
    shared_app.state.resources = resources
