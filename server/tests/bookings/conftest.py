import pytest

from tests.assessments.conftest import (  # noqa: F401
    amhp,
    amhp_client,
    assessment,
    doctor,
    doctor_client,
    organisation,
    second_doctor,
)
from tests.factories.assessments import create_booking


@pytest.fixture
async def booking(session, assessment, doctor):  # noqa: F811
    """An open request to `doctor`."""
    return await create_booking(session, assessment, doctor)
