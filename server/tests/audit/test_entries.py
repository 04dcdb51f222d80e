import csv
from datetime import UTC, datetime

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tercet.bookings.models import BookingStatus
from tercet.forms.models import FormStatus
from tests.factories.assessments import (
    create_assessment,
    create_booked_assessment,
    create_booking,
    create_completed_assessment,
)
from tests.factories.audit_entries import create_audit_entry
from tests.factories.claims import create_claim
from tests.factories.forms import create_form
from tests.factories.users import (
    create_admin,
    create_amhp,
    create_doctor,
    create_organisation,
)


@pytest.fixture
async def organisation(session):
    return await create_organisation(session)


@pytest.fixture
async def admin(session, organisation):
    return await create_admin(session, organisation)


@pytest.fixture
async def amhp(session, organisation):
    return await create_amhp(session, organisation)


@pytest.fixture
async def doctor(session):
    return await create_doctor(session)


@pytest.fixture
def list_actions(create_client):
    async def list_actions(user, **params):
        response = await create_client(user).get("/audit-entries", params=params)
        return [item["action"] for item in response.json()["items"]]

    return list_actions


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_entries SET action = 'user.closed'",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
    ],
)
async def test_database_refuses_to_change_an_entry(session, amhp, statement):
    await create_audit_entry(session, amhp)

    with pytest.raises(DBAPIError, match="append-only"):
        await session.execute(text(statement))


async def test_user_lists_own_entries_newest_first(session, amhp, admin, list_actions):
    await create_audit_entry(session, amhp)
    await create_audit_entry(session, amhp, "search.performed")
    await create_audit_entry(session, admin, "user.verified")

    assert await list_actions(amhp) == ["search.performed", "user.signedIn"]


async def test_admin_lists_entries_of_own_organisation_only(
    session, admin, amhp, doctor, list_actions
):
    await create_audit_entry(session, amhp, "search.performed")
    await create_audit_entry(session, amhp, "claim.created", org_id=None)
    await create_audit_entry(session, doctor)

    assert await list_actions(admin) == ["search.performed"]


async def test_organisation_scope_needs_an_admin(create_client, amhp):
    response = await create_client(amhp).get("/audit-entries?scope=organisation")

    assert response.status_code == 403


async def test_entry_names_its_actor_and_subject(session, create_client, admin, amhp):
    await create_audit_entry(session, admin, "user.verified", entity_id=amhp.id)

    (entry,) = (await create_client(admin).get("/audit-entries")).json()["items"]

    assert (entry["actorName"], entry["subjectName"]) == ("Jo Bennett", "Alex Morgan")


async def test_entries_of_one_instant_continue_from_the_cursor(
    session, create_client, amhp, list_actions
):
    await create_audit_entry(session, amhp)
    await create_audit_entry(session, amhp, "search.performed")
    page = (await create_client(amhp).get("/audit-entries?limit=1")).json()

    assert await list_actions(amhp, cursor=page["nextCursor"]) == ["user.signedIn"]


async def test_dates_filter_in_london_time(session, admin, list_actions):
    for action, hour in [("user.signedIn", 22), ("user.signedOut", 23)]:
        instant = datetime(2026, 6, 30, hour, 30, tzinfo=UTC)
        await create_audit_entry(session, admin, action, at=instant)

    assert await list_actions(admin, to="2026-06-30") == ["user.signedIn"]
    assert await list_actions(admin, **{"from": "2026-07-01"}) == ["user.signedOut"]


@pytest.mark.parametrize(
    "params",
    [{"entity": ["assessment", "form"]}, {"search": "morgan"}, {"search": "a-7k2"}],
)
async def test_filter_selects_matching_entries(
    session, admin, amhp, list_actions, params
):
    assessment = await create_assessment(session, amhp, reference="A-7K2")
    await create_audit_entry(session, admin)
    await create_audit_entry(
        session, amhp, "assessment.created", assessment_id=assessment.id
    )

    assert await list_actions(admin, **params) == ["assessment.created"]


@pytest.fixture
async def history_params(session, amhp, doctor):
    """An assessment that `doctor` accepted and claimed for, and another declined."""
    assessment = await create_assessment(session, amhp)
    other_doctor = await create_doctor(session)
    declined = await create_booking(
        session, assessment, other_doctor, BookingStatus.DECLINED
    )
    accepted = await create_booking(session, assessment, doctor, BookingStatus.ACCEPTED)
    for actor, action, entity_id in [
        (amhp, "assessment.created", assessment.id),
        (other_doctor, "booking.declined", declined.id),
        (doctor, "booking.accepted", accepted.id),
        (doctor, "claim.submitted", doctor.id),
    ]:
        await create_audit_entry(
            session, actor, action, entity_id=entity_id, assessment_id=assessment.id
        )
    return {"scope": "assessment", "entityId": str(assessment.id)}


async def test_assessment_history_shows_the_amhp_bookings_but_not_claims(
    amhp, list_actions, history_params
):
    actions = await list_actions(amhp, **history_params)

    assert actions == ["booking.accepted", "booking.declined", "assessment.created"]


async def test_assessment_history_hides_other_requests_from_a_doctor(
    doctor, list_actions, history_params
):
    actions = await list_actions(doctor, **history_params)

    assert actions == ["booking.accepted", "assessment.created"]


async def test_assessment_history_is_404_for_a_colleague(
    session, create_client, organisation, history_params
):
    client = create_client(await create_amhp(session, organisation))

    response = await client.get("/audit-entries", params=history_params)

    assert response.status_code == 404


async def test_claim_history_hides_draft_actions_from_the_payer(
    session, organisation, admin, amhp, doctor, list_actions
):
    assessment = await create_completed_assessment(session, amhp, [doctor])
    claim = await create_claim(session, assessment, doctor, organisation)
    for action, org_id in [
        ("claim.created", None),
        ("claim.submitted", organisation.id),
    ]:
        await create_audit_entry(
            session, doctor, action, entity_id=claim.id, org_id=org_id
        )
    params = {"scope": "claim", "entityId": str(claim.id)}

    assert await list_actions(admin, **params) == ["claim.submitted"]
    assert await list_actions(doctor, **params) == ["claim.submitted", "claim.created"]


async def test_form_history_is_limited_to_its_readers(
    session, resources, create_client, admin, amhp, doctor, list_actions
):
    assessment = await create_booked_assessment(session, amhp, [doctor])
    form = await create_form(
        session, resources.encryptor, assessment, [doctor], "A4", FormStatus.SHARED
    )
    await create_audit_entry(session, doctor, "form.shared", entity_id=form.id)
    params = {"scope": "form", "entityId": str(form.id)}

    response = await create_client(admin).get("/audit-entries", params=params)

    assert response.status_code == 404
    assert await list_actions(amhp, **params) == ["form.shared"]


async def test_export_is_audited_and_cannot_run_as_a_formula(
    session, create_client, organisation, admin, doctor
):
    await create_audit_entry(session, doctor)
    await create_audit_entry(session, await create_amhp(session, organisation, "=1+1"))

    response = await create_client(admin).get("/audit-entries/export")

    rows = csv.DictReader(response.content.decode("utf-8-sig").splitlines())
    assert [(row["Time (UK)"], row["Person"], row["Action"]) for row in rows] == [
        ("2027-01-12 14:00:00", "'=1+1", "User signed in"),
        ("2027-01-12 14:00:00", "Jo Bennett", "Audit trail exported"),
    ]
