from dataclasses import replace

import pytest
from sqlalchemy import select, update

from tercet.audit.models import AuditEntry
from tercet.organisations.models import Organisation
from tercet.users.models import Membership
from tests.factories.assessments import create_booked_assessment, create_booking
from tests.factories.forms import create_form
from tests.factories.rows import save_row
from tests.factories.users import create_admin, create_amhp, create_doctor
from tests.forms.clients import get_error


async def disable_forms(session, user):
    await session.execute(
        update(Organisation)
        .where(Organisation.id == user.verifying_org_id)
        .values(forms_enabled=False)
    )


async def test_global_switch_refuses_forms(team, app, resources, settings):
    form = await team.doctor.create_form("A4")
    app.state.resources = replace(
        resources, settings=settings.model_copy(update={"forms_enabled": False})
    )

    assert get_error(await team.doctor.get_resource(form)) == (403, "forms_disabled")


@pytest.mark.parametrize("suffix", ["", "/preview", "/html", "/pdf"])
async def test_organisation_switch_refuses_forms(team, session, suffix):
    form = await team.doctor.create_form("A4")
    await disable_forms(session, team.doctor.user)

    response = await team.doctor.get_resource(form, suffix)

    assert get_error(response) == (403, "forms_disabled")


async def test_any_enabled_organisation_of_the_user_allows_forms(team, session):
    await disable_forms(session, team.doctor.user)
    await save_row(
        session, Membership(user_id=team.doctor.user.id, org_id=team.organisation.id)
    )

    assert (await team.doctor.post_form("A4")).status_code == 201


async def test_create_form_needs_the_assessment_organisation_enabled(team, session):
    await disable_forms(session, team.amhp.user)

    response = await team.doctor.post_form("A4")

    assert get_error(response) == (403, "assessment_forms_disabled")


async def test_share_form_marks_and_skips_a_participant_without_forms(
    team, session, publisher
):
    await disable_forms(session, team.second_doctor.user)

    form = await team.doctor.share_recommendation()

    names = [user["name"] for user in form["participants"] if not user["canUseForms"]]
    assert names == ["Tunde Okafor"]
    assert publisher.get_payloads("form:shared", team.second_doctor.user) == []


async def test_draft_is_hidden_from_other_participants(team):
    form = await team.doctor.create_form("A3")

    assert (await team.second_doctor.get_resource(form)).status_code == 404
    assert await team.amhp.list_forms() == []


async def test_voided_draft_stays_hidden_from_other_participants(team):
    form = await team.doctor.run_action(await team.doctor.create_form("A4"), "void")

    assert (await team.amhp.get_resource(form)).status_code == 404


async def test_form_is_hidden_from_a_doctor_who_has_not_accepted(
    team, session, create_client
):
    form = await team.doctor.share_recommendation()
    doctor = await create_doctor(session)
    await create_booking(session, team.assessment, doctor)

    response = await create_client(doctor).get(f"/forms/{form['id']}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("create_user", "expected_status"), [(create_amhp, 404), (create_admin, 403)]
)
async def test_form_is_hidden_from_others_in_the_organisation(
    team, session, create_client, create_user, expected_status
):
    form = await team.doctor.sign_recommendation()
    user = await create_user(session, team.organisation)

    response = await create_client(user).get(f"/forms/{form['id']}/pdf")

    assert response.status_code == expected_status


async def test_withdrawn_doctor_reads_only_the_form_that_they_signed(
    team, withdraw_doctor
):
    own_form, _ = await team.sign_recommendations()
    await withdraw_doctor(team.doctor)

    forms = await team.doctor.list_forms()

    assert [form["id"] for form in forms] == [own_form["id"]]


async def test_draft_application_never_passes_to_the_next_amhp(team, hand_over):
    form = await team.amhp.create_form("A2")
    next_amhp = await hand_over()

    assert (await next_amhp.get_resource(form)).status_code == 404
    assert (await team.amhp.get_resource(form)).status_code == 404


async def test_next_amhp_cannot_sign_a_shared_application(team, hand_over):
    form = await team.share_supported_application()
    next_amhp = await hand_over()

    response = await next_amhp.post_signature(form)

    assert get_error(response) == (403, "form_action_not_permitted")


@pytest.mark.parametrize(
    ("suffix", "expected_action"),
    [
        ("", "form.read"),
        ("/preview", "form.previewed"),
        ("/html", "form.exported"),
        ("/pdf", "form.exported"),
    ],
)
async def test_every_read_is_audited(team, session, suffix, expected_action):
    form = await team.doctor.sign_recommendation()

    await team.amhp.get_resource(form, suffix)

    entries = await session.scalars(
        select(AuditEntry).where(AuditEntry.actor_id == team.amhp.user.id)
    )
    assert [(entry.action, str(entry.entity_id)) for entry in entries] == [
        (expected_action, form["id"])
    ]


async def test_list_forms_pages_through_the_groups_in_order(team):
    await team.doctor.run_action(await team.doctor.create_form("A8"), "void")
    await team.doctor.sign_recommendation()
    await team.doctor.share_recommendation()
    await team.doctor.create_form("A4")
    await team.amhp.share_application()

    first = (await team.doctor.http.get("/forms", params={"limit": 2})).json()
    forms = first["items"] + await team.doctor.list_forms(cursor=first["nextCursor"])

    assert [(form["group"], form["isAwaitingMySignature"]) for form in forms] == [
        ("sharedWithMe", False),
        ("drafts", False),
        ("sharedByMe", True),
        ("signed", False),
        ("void", False),
    ]


async def test_list_forms_filters_by_assessment(team, session, resources):
    form = await team.amhp.create_form("A2")
    other = await create_booked_assessment(session, team.amhp.user, [])
    await create_form(session, resources.encryptor, other, [team.amhp.user], "A2")

    forms = await team.amhp.list_forms(assessmentId=str(team.assessment.id))

    assert [item["id"] for item in forms] == [form["id"]]
