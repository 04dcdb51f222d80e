from datetime import timedelta

import pytest
from sqlalchemy import select

from tercet.assessments.models import AssessmentStatus, Outcome
from tercet.audit.models import AuditEntry
from tests.assessments.helpers import (
    get_item_ids,
    list_notification_types,
)
from tests.factories.assessments import create_assessment, create_completed_assessment
from tests.factories.users import (
    create_amhp,
)
from tests.fakes import START_TIME


@pytest.fixture
async def colleague_client(session, create_client, organisation):
    return create_client(await create_amhp(session, organisation, name="Sam Reid"))


async def test_team_list_holds_no_service_user_data(colleague_client, assessment):
    [item] = (await colleague_client.get("/team-assessments")).json()["items"]

    assert set(item) == {
        "id",
        "reference",
        "status",
        "amhpName",
        "district",
        "scheduledAt",
    }


async def test_team_list_has_open_then_recently_completed_assessments(
    session, colleague_client, amhp, assessment
):
    recent = await create_completed_assessment(
        session, amhp, [], START_TIME - timedelta(days=13)
    )
    await create_completed_assessment(
        session, amhp, [], START_TIME - timedelta(days=14)
    )
    await create_assessment(session, amhp, status=AssessmentStatus.CANCELLED)
    await create_assessment(session, await create_amhp(session))

    response = await colleague_client.get("/team-assessments")

    assert get_item_ids(response) == [str(assessment.id), str(recent.id)]


async def test_team_list_excludes_own_assessments(amhp_client, assessment):
    assert get_item_ids(await amhp_client.get("/team-assessments")) == []


async def test_takeover_moves_access_to_the_colleague(
    colleague_client, amhp_client, assessment
):
    response = await colleague_client.post(f"/assessments/{assessment.id}/take-over")

    assert response.json()["amhpName"] == "Sam Reid"
    assert (await amhp_client.get(f"/assessments/{assessment.id}")).status_code == 404


async def test_takeover_notifies_everyone_and_is_audited(
    session, colleague_client, amhp, doctor
):
    assessment = await create_completed_assessment(
        session, amhp, [doctor], outcome=Outcome.AWAITING_BED
    )

    await colleague_client.post(f"/assessments/{assessment.id}/take-over")

    assert await list_notification_types(session, amhp) == ["assessmentTakenOver"]
    assert await list_notification_types(session, doctor) == ["assessmentTakenOver"]
    entry = await session.scalar(select(AuditEntry))
    assert (entry.action, entry.assessment_id) == (
        "assessment.takenOver",
        assessment.id,
    )


async def test_amhp_of_another_organisation_cannot_take_over(
    session, create_client, assessment
):
    client = create_client(await create_amhp(session))

    response = await client.post(f"/assessments/{assessment.id}/take-over")

    assert response.status_code == 404
