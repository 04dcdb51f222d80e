import pytest

from tests.factories.assessments import create_assessment
from tests.factories.users import create_amhp, create_doctor, create_organisation


@pytest.fixture
async def organisation(session):
    return await create_organisation(session)


@pytest.fixture
async def amhp(session, organisation):
    return await create_amhp(session, organisation)


@pytest.fixture
async def doctor(session, organisation):
    return await create_doctor(session, organisation)


@pytest.fixture
async def second_doctor(session, organisation):
    return await create_doctor(session, organisation, name="Tunde Okafor")


@pytest.fixture
async def assessment(session, amhp):
    return await create_assessment(session, amhp)


@pytest.fixture
def amhp_client(create_client, amhp):
    return create_client(amhp)


@pytest.fixture
def doctor_client(create_client, doctor):
    return create_client(doctor)
