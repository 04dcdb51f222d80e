import pytest

from tests.factories.users import create_admin, create_doctor, create_organisation


@pytest.fixture
async def organisation(session):
    return await create_organisation(session)


@pytest.fixture
async def admin(session, organisation):
    return await create_admin(session, organisation)


@pytest.fixture
async def doctor(session, organisation):
    return await create_doctor(session, organisation)


@pytest.fixture
def client(create_client, admin):
    return create_client(admin)
