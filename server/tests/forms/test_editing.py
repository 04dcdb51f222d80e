import asyncio

import pytest
from sqlalchemy import select

from tercet.notifications.models import Notification
from tests.forms.clients import get_error, read_body


async def test_update_form_merges_nested_answers(team):
    form = await team.doctor.share_recommendation()

    updated = await team.doctor.update_fields(form, reasons={"health": "Dehydrated."})

    assert updated["version"] == form["version"] + 1
    assert updated["contentHash"] != form["contentHash"]
    assert updated["fields"]["reasons"] == form["fields"]["reasons"] | {
        "health": "Dehydrated."
    }


async def test_update_form_with_an_equivalent_value_keeps_the_version(team):
    form = await team.doctor.share_recommendation(patientName="Siân Mills")

    updated = await team.doctor.update_fields(
        form, patientName=" Sia\u0302n\u00a0 Mills"
    )

    assert updated["version"] == form["version"]


async def test_update_form_refuses_a_field_of_another_template(team):
    form = await team.doctor.create_form("A4")

    response = await team.doctor.patch_form(form, {"reasons": {"alternatives": "None"}})

    assert get_error(response) == (422, "field_not_in_template")


async def test_amhp_cannot_edit_a_recommendation(team):
    form = await team.doctor.share_recommendation()

    response = await team.amhp.patch_form(form, {"patientName": "Jon Mills"})

    assert get_error(response) == (403, "form_action_not_permitted")


async def test_doctor_cannot_edit_the_other_practitioner(team):
    form = await team.share_joint_recommendation()
    change = {"userId": str(team.second_doctor.user.id), "examinedOn": "2027-01-11"}

    response = await team.doctor.patch_form(form, {"practitioners": [change]})

    assert get_error(response) == (403, "practitioner_not_editable")


async def test_doctor_can_send_the_other_practitioner_unchanged(team):
    form = await team.share_joint_recommendation()

    response = await team.doctor.patch_form(form, form["fields"])

    assert read_body(response)["fields"] == form["fields"]


async def test_simultaneous_edits_of_one_version_accept_only_one(team):
    form = await team.share_joint_recommendation()

    responses = await asyncio.gather(
        *(
            client.patch_form(
                form, {"reasons": {"health": client.user.name}}, version=form["version"]
            )
            for client in (team.doctor, team.second_doctor)
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_replacing_the_other_doctors_answer_needs_a_version(team):
    form = await team.share_joint_recommendation()

    response = await team.second_doctor.patch_form(form, {"reasons": {"health": "New"}})

    assert get_error(response) == (409, "stale_version")


async def test_update_form_sends_an_event_to_the_other_readers_only(team, publisher):
    form = await team.doctor.share_recommendation("A3")

    await team.doctor.update_fields(form, patientName="Jon Mills")

    recipients = {event[1] for event in publisher.events if event[0] == "form:changed"}
    assert recipients == {team.amhp.user.id, team.second_doctor.user.id}


async def test_editing_stops_at_the_first_signature(team):
    form = await team.doctor.sign_form(await team.share_joint_recommendation())

    response = await team.second_doctor.patch_form(form, {"patientName": "Jon Mills"})

    assert get_error(response) == (409, "form_locked")


async def test_share_form_notifies_the_other_participants(team, session, publisher):
    form = await team.doctor.share_recommendation()

    rows = await session.execute(select(Notification.user_id, Notification.target_path))
    assert dict(rows.all()) == dict.fromkeys(
        [team.amhp.user.id, team.second_doctor.user.id], f"/forms/{form['id']}"
    )
    assert publisher.get_payloads("form:shared", team.amhp.user)


async def create_joint_form(team, status):
    if status == "draft":
        return await team.doctor.create_form("A3")
    if status == "signed":
        return await team.create_signed_form("A3")
    form = await team.share_joint_recommendation()
    if status == "partiallySigned":
        return await team.second_doctor.sign_form(form)
    return await team.doctor.run_action(form, "void") if status == "void" else form


@pytest.mark.parametrize("action", ["share", "void", "corrected-copy"])
@pytest.mark.parametrize(
    ("status", "allowed_actions"),
    [
        ("draft", {"share", "void"}),
        ("shared", {"void"}),
        ("partiallySigned", {"void"}),
        ("signed", {"corrected-copy"}),
        ("void", {"corrected-copy"}),
    ],
)
async def test_creator_actions_follow_the_state_machine(
    team, status, allowed_actions, action
):
    form = await create_joint_form(team, status)

    response = await team.doctor.post_action(form, action)

    assert response.status_code in ({200, 201} if action in allowed_actions else {409})


async def test_only_the_creator_voids_a_form(team):
    form = await team.share_joint_recommendation()

    response = await team.second_doctor.post_action(form, "void")

    assert get_error(response) == (403, "form_action_not_permitted")
