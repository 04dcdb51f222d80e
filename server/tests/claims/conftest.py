import pytest

from tercet.claims.models import ClaimStatus
from tercet.organisations.models import OrganisationType
from tests.factories.assessments import create_completed_assessment
from tests.factories.claims import create_claim, create_payer
from tests.factories.users import (
    create_admin,
    create_amhp,
    create_doctor,
    create_organisation,
)


@pytest.fixture
async def payer(session):
    return await create_payer(session)


@pytest.fixture
async def admin(session, payer):
    return await create_admin(session, payer)


@pytest.fixture
async def doctor(session):
    return await create_doctor(session, profile={"gmc_number": "0123456"})


@pytest.fixture
async def amhp(session):
    service = await create_organisation(session, type=OrganisationType.AMHP_SERVICE)
    return await create_amhp(session, service)


@pytest.fixture
async def assessment(session, amhp, doctor):
    return await create_completed_assessment(session, amhp, [doctor])


@pytest.fixture
def doctor_client(create_client, doctor):
    return create_client(doctor)


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def add_claim(session, amhp, doctor, payer):
    """Create a claim with an assessment of its own, which `assessment` overrides."""

    async def add_claim(
        status=ClaimStatus.SUBMITTED,
        *,
        doctor=doctor,
        payer=payer,
        assessment=None,
        **fields,
    ):
        attended = await create_completed_assessment(
            session, amhp, [doctor], **(assessment or {})
        )
        return await create_claim(session, attended, doctor, payer, status, **fields)

    return add_claim


@pytest.fixture
async def draft(add_claim):
    return await add_claim(ClaimStatus.DRAFT)


@pytest.fixture
def submit_claim(doctor_client):
    async def submit_claim(claim, **body):
        return await doctor_client.post(
            f"/claims/{claim.id}/submit", json={"isDeclarationAccepted": True} | body
        )

    return submit_claim
