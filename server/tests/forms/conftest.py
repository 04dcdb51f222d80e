import os
from functools import partial
from pathlib import Path

import pytest
from sqlalchemy import update

from tercet.bookings.models import Booking, BookingStatus, CancellationReason
from tercet.forms.wording import load_form_wording
from tests.factories.assessments import create_booked_assessment
from tests.factories.users import create_amhp, create_doctor, create_organisation
from tests.forms.clients import FormsClient, Team

WORK_ADDRESS = "Riverside House, 2 Quay Street, London SE1 7EH"


@pytest.fixture
async def team(session, create_client):
    organisation = await create_organisation(session)
    amhp = await create_amhp(
        session,
        organisation,
        work_address=WORK_ADDRESS,
        acting_authority="Riverside Borough Council",
    )
    doctors = [
        await create_doctor(session, name=name, work_address=WORK_ADDRESS)
        for name in ("Priya Nair", "Tunde Okafor")
    ]
    assessment = await create_booked_assessment(session, amhp, doctors)
    clients = [
        FormsClient(create_client(user), user, assessment) for user in (amhp, *doctors)
    ]
    return Team(organisation, assessment, *clients)


@pytest.fixture
def hand_over(session, create_client, team):
    """Give the assessment to a new AMHP, and return their client."""

    async def replace_amhp():
        amhp = await create_amhp(session, team.organisation, name="Sam Reid")
        team.assessment.amhp_id = amhp.id
        await session.commit()
        return FormsClient(create_client(amhp), amhp, team.assessment)

    return replace_amhp


@pytest.fixture
def withdraw_doctor(session):
    async def cancel_booking(client):
        await session.execute(
            update(Booking)
            .where(Booking.doctor_id == client.user.id)
            .values(
                status=BookingStatus.CANCELLED,
                cancellation_reason=CancellationReason.WITHDRAWN,
            )
        )

    return cancel_booking


@pytest.fixture
def set_wording(app):
    original_wording = app.state.form_wording
    yield partial(setattr, app.state, "form_wording")
    app.state.form_wording = original_wording


@pytest.fixture
def official_wording(set_wording):
    directory = os.environ.get("FORM_WORDING_DIRECTORY")
    if not directory:
        pytest.skip("FORM_WORDING_DIRECTORY is not set")
    wording = load_form_wording(Path(directory))
    set_wording(wording)
    return wording
