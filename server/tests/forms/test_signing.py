import asyncio

import pytest

from dev.specimen_wording import SPECIMEN_WORDING
from tests.factories.forms import PATIENT_NAME
from tests.forms.clients import get_error


def revise_wording(code):
    paragraphs = ("Revised edition", *SPECIMEN_WORDING[code].paragraphs[1:])
    revised = SPECIMEN_WORDING[code].model_copy(update={"paragraphs": paragraphs})
    return SPECIMEN_WORDING | {code: revised}


@pytest.mark.parametrize("code", ["A2", "A3", "A4", "A6", "A7", "A8"])
async def test_last_signature_completes_the_form(team, code):
    form = await team.create_signed_form(code)

    assert form["status"] == "signed"
    assert form["pdfPath"]
    assert [(item["version"], item["contentHash"]) for item in form["signatures"]] == [
        (form["version"], form["contentHash"])
    ] * len(form["signers"])


async def test_first_of_two_signatures_leaves_the_form_partially_signed(
    team, publisher
):
    form = await team.doctor.sign_form(await team.share_joint_recommendation())

    assert (form["status"], form["pdfPath"]) == ("partiallySigned", None)
    assert publisher.get_payloads("form:signed", team.second_doctor.user)


async def post_signatures_simultaneously(form, clients):
    tokens = [await client.confirm_password(form) for client in clients]
    responses = await asyncio.gather(
        *(
            client.post_signature(form, token)
            for client, token in zip(clients, tokens, strict=True)
        )
    )
    return [response.status_code for response in responses]


async def test_two_simultaneous_signatures_both_reach_the_record_copy(team):
    form = await team.share_joint_recommendation()

    statuses = await post_signatures_simultaneously(
        form, [team.doctor, team.second_doctor]
    )

    assert statuses == [201, 201]
    assert (await team.amhp.read_form(form))["status"] == "signed"
    text = " ".join(await team.amhp.read_pdf_pages(form))
    assert text.count("Electronic signature of") == 2


async def test_one_doctor_cannot_supply_both_signatures(team):
    form = await team.doctor.sign_form(await team.share_joint_recommendation())

    response = await team.doctor.post_signature(form)

    assert get_error(response) == (409, "already_signed")


async def test_sign_form_refuses_a_form_edited_after_the_signer_opened_it(team):
    opened_form = await team.share_joint_recommendation()
    await team.second_doctor.update_fields(opened_form, reasons={"health": "Changed."})

    response = await team.doctor.post_signature(opened_form)

    assert get_error(response) == (409, "stale_version")


async def test_sign_form_refuses_wording_that_changed_after_the_preview(
    team, set_wording
):
    form = await team.doctor.share_recommendation()
    set_wording(revise_wording("A4"))

    response = await team.doctor.post_signature(form, contentHash=form["contentHash"])

    assert get_error(response) == (409, "stale_content")


async def test_form_keeps_the_wording_of_its_first_signature(team, set_wording):
    form = await team.doctor.sign_form(await team.share_joint_recommendation())
    set_wording(revise_wording("A3"))

    signed = await team.second_doctor.sign_form(form)

    assert signed["contentHash"] == form["contentHash"]
    assert "Revised edition" not in " ".join(await team.amhp.read_pdf_pages(form))


async def test_sign_form_refuses_a_reused_confirmation_token(team):
    first_form = await team.doctor.share_recommendation("A4")
    second_form = await team.doctor.share_recommendation("A8")
    token = await team.doctor.confirm_password(first_form)
    await team.doctor.sign_form(first_form, token=token)

    response = await team.doctor.post_signature(second_form, token)

    assert get_error(response) == (403, "invalid_confirmation_token")


async def test_sign_form_refuses_the_other_signers_confirmation_token(team):
    form = await team.share_joint_recommendation()
    token = await team.doctor.confirm_password(form)

    response = await team.second_doctor.post_signature(form, token)

    assert get_error(response) == (403, "invalid_confirmation_token")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"strokes": None}, "empty_signature"),
        ({"strokes": [[]]}, "empty_signature"),
        ({"strokes": [[[0.5, 0.5]], [[0.2, 0.2], [0.21, 0.2]]]}, "empty_signature"),
        ({"strokes": None, "typedName": " . "}, "empty_signature"),
        ({"strokes": [[[0, 0], [1.5, 1]]]}, "validation_failed"),
        ({"typedName": "Priya Nair"}, "ambiguous_signature"),
        ({"isDeclarationAccepted": False}, "signer_declaration_required"),
    ],
)
async def test_sign_form_refuses_an_invalid_signature(team, body, expected_code):
    form = await team.doctor.share_recommendation()

    response = await team.doctor.post_signature(form, **body)

    assert get_error(response) == (422, expected_code)


async def test_sign_form_refuses_a_draft(team):
    response = await team.doctor.post_signature(await team.doctor.create_form("A4"))

    assert get_error(response) == (409, "invalid_form_status")


async def test_sign_form_refuses_a_void_form(team):
    form = await team.doctor.run_action(await team.share_joint_recommendation(), "void")

    response = await team.second_doctor.post_signature(form)

    assert get_error(response) == (409, "invalid_form_status")


async def test_sign_form_refuses_a_participant_who_is_not_a_signer(team):
    form = await team.doctor.share_recommendation()

    response = await team.second_doctor.post_signature(form)

    assert get_error(response) == (403, "form_action_not_permitted")


async def test_sign_form_repeats_the_checks_and_returns_the_failed_codes(team, clock):
    form = await team.share_supported_application()
    clock.advance_time(days=14)

    response = await team.amhp.post_signature(form)

    assert get_error(response) == (422, "form_checks_failed")
    assert [error["code"] for error in response.json()["errors"]] == [
        "applicant_last_seen",
        "admission_period",
    ]


async def test_refused_signature_does_not_name_the_patient(team):
    form = await team.share_supported_application(patientName="Jon Mills")

    response = await team.amhp.post_signature(form)

    assert response.json()["params"] == {"failedCodes": ["patient_identity"]}
    assert not any(name in response.text for name in ("Jon Mills", PATIENT_NAME))


async def test_storage_failure_leaves_the_form_unsigned(team, settings):
    form = await team.doctor.share_recommendation()
    settings.storage_directory.rmdir()

    response = await team.doctor.post_signature(form)

    assert get_error(response) == (503, "storage_unavailable")
    assert (await team.doctor.read_form(form))["signatures"] == []
