import pytest

from tests.factories.auth import EmailQueueReader
from tests.factories.users import create_admin, create_doctor, create_organisation


@pytest.fixture
def email_queue(session, resources):
    return EmailQueueReader(session, resources.encryptor)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def organisation(session):
    return await create_organisation(session)


@pytest.fixture
async def doctor(session, organisation):
    return await create_doctor(session, organisation)


@pytest.fixture
async def admin(session, organisation):
    return await create_admin(session, organisation)
