from uuid import uuid4

import pytest

from tercet.assessments.models import AssessmentStatus
from tests.factories.assessments import create_completed_assessment
from tests.factories.forms import HOSPITAL_NAME, PATIENT_NAME, RELATIVE
from tests.forms.clients import get_check, get_error, read_body


async def test_templates_offer_the_single_recommendation_first(team):
    templates = read_body(await team.doctor.http.get("/form-templates"))["items"]

    codes = [item["code"] for item in templates if item["signerRole"] == "doctor"]
    assert codes == ["A4", "A3", "A8", "A7"]


async def test_application_takes_the_applicant_from_the_profile(team):
    amhp = team.amhp.user

    fields = (await team.amhp.create_form("A2"))["fields"]

    assert fields["actingAuthority"] == amhp.acting_authority
    assert fields["applicant"] == {
        "name": amhp.name,
        "address": amhp.work_address,
        "email": amhp.email,
    }


async def test_joint_recommendation_lists_its_creator_first(team):
    form = await team.second_doctor.create_form("A3")

    names = [item["name"] for item in form["fields"]["practitioners"]]
    assert names == ["Tunde Okafor", "Priya Nair"]


async def test_joint_recommendation_needs_two_accepted_doctors(team, withdraw_doctor):
    await withdraw_doctor(team.second_doctor)

    response = await team.doctor.post_form("A7")

    assert get_error(response) == (409, "second_doctor_required")


@pytest.mark.parametrize(("role", "code"), [("amhp", "A4"), ("doctor", "A2")])
async def test_create_form_refuses_the_other_roles_template(team, role, code):
    response = await getattr(team, role).post_form(code)

    assert get_error(response) == (403, "role_not_permitted")


async def test_create_form_accepts_a_completed_assessment(team, session):
    team.amhp.assessment = await create_completed_assessment(
        session, team.amhp.user, []
    )

    assert (await team.amhp.post_form("A2")).status_code == 201


async def test_create_form_refuses_a_cancelled_assessment(team, session):
    team.assessment.status = AssessmentStatus.CANCELLED
    await session.commit()

    response = await team.amhp.post_form("A2")

    assert get_error(response) == (409, "form_assessment_cancelled")


async def test_create_form_retried_with_its_id_makes_one_form(team):
    form_id = str(uuid4())
    await team.doctor.post_form("A4", id=form_id)

    response = await team.doctor.post_form("A4", id=form_id)

    assert response.is_success
    assert [form["id"] for form in await team.doctor.list_forms()] == [form_id]


async def test_create_form_refuses_another_forms_id(team):
    form = await team.doctor.create_form("A4")

    response = await team.second_doctor.post_form("A4", id=form["id"])

    assert get_error(response) == (409, "form_id_in_use")


async def test_patient_comes_from_the_latest_readable_form(team, clock):
    await team.doctor.share_recommendation(patientName="Earlier Name")
    clock.advance_time(minutes=1)
    await team.doctor.share_recommendation()
    clock.advance_time(minutes=1)
    draft = await team.amhp.create_form("A2")
    await team.amhp.update_fields(draft, patientName="Unshared Name")

    form = await team.second_doctor.create_form("A4")

    assert form["fields"]["patientName"] == PATIENT_NAME


async def test_clinical_reasons_are_never_prefilled(team):
    await team.doctor.share_recommendation()

    fields = (await team.second_doctor.create_form("A4"))["fields"]

    assert not any([*fields["reasons"].values(), fields["grounds"]])


async def test_application_cites_the_signed_recommendations_of_its_section(team):
    await team.doctor.sign_recommendation("A8")
    recommendations = await team.sign_recommendations("A4")

    fields = (await team.amhp.create_form("A2"))["fields"]

    assert fields["recommendationFormIds"] == [form["id"] for form in recommendations]


async def test_application_after_a_handover_omits_the_previous_amhps_statements(
    team, hand_over
):
    await team.amhp.share_application("A6")
    next_amhp = await hand_over()

    fields = (await next_amhp.create_form("A6"))["fields"]

    relative = fields["nearestRelative"]
    assert (fields["hospitalName"], relative["name"]) == (
        HOSPITAL_NAME,
        RELATIVE["name"],
    )
    assert fields["applicant"]["name"] == "Sam Reid"
    assert fields["lastSeenOn"] is None
    assert (relative["isConsulted"], relative["hasObjected"]) == (None, None)


async def test_corrected_copy_is_a_linked_draft_with_the_same_answers(team):
    original = await team.doctor.sign_recommendation()

    copy = await team.doctor.run_action(original, "corrected-copy")

    assert (copy["status"], copy["signatures"]) == ("draft", [])
    assert copy["fields"] == original["fields"]
    assert copy["correctsFormId"] == original["id"]
    assert (await team.doctor.read_form(original))["correctedCopyId"] == copy["id"]


async def test_corrected_copy_in_progress_is_reused(team):
    original = await team.doctor.sign_recommendation()
    copy = await team.doctor.run_action(original, "corrected-copy")

    second_copy = await team.doctor.run_action(original, "corrected-copy")

    assert second_copy["id"] == copy["id"]


async def test_only_a_signer_corrects_a_recommendation(team):
    original = await team.doctor.sign_recommendation()

    response = await team.second_doctor.post_action(original, "corrected-copy")

    assert get_error(response) == (403, "form_action_not_permitted")


async def sign_corrected_copy(client, original):
    copy = await client.run_action(original, "corrected-copy")
    return await client.sign_form(await client.run_action(copy, "share"))


async def test_original_stays_citable_until_its_copy_is_signed(team):
    original, _ = await team.sign_recommendations()
    await team.doctor.run_action(original, "corrected-copy")

    form = await team.amhp.share_application()

    assert get_check(form, "recommendations_required")["status"] == "passed"


async def test_signed_copy_replaces_the_original_as_a_citation(team):
    original, other = await team.sign_recommendations()
    form = await team.amhp.share_application()

    copy = await sign_corrected_copy(team.doctor, original)

    check = get_check(await team.amhp.read_form(form), "recommendations_required")
    assert check["status"] == "failed"
    assert set(check["fix"]["value"]) == {copy["id"], other["id"]}


async def test_superseded_form_cannot_be_corrected_again(team):
    original = await team.doctor.sign_recommendation()
    await sign_corrected_copy(team.doctor, original)

    response = await team.doctor.post_action(original, "corrected-copy")

    assert get_error(response) == (409, "form_superseded")


async def test_copy_of_a_void_form_corrects_nothing(team):
    form = await team.doctor.run_action(
        await team.doctor.share_recommendation(), "void"
    )

    copy = await team.doctor.run_action(form, "corrected-copy")

    assert (copy["fields"], copy["correctsFormId"]) == (form["fields"], None)


async def test_hospital_suggestions_put_recommended_hospitals_first(team):
    await team.create_signed_form("A2")
    await team.doctor.sign_recommendation("A8", treatmentHospitals=["Weald Unit"])
    form = await team.amhp.create_form("A6")

    response = await team.amhp.get_resource(form, "/hospital-suggestions")

    assert read_body(response)["items"] == [
        {"name": "Weald Unit", "address": ""},
        {"name": HOSPITAL_NAME, "address": "1 Larkfield Way, London"},
    ]


async def test_recommendation_keeps_a_suggested_hospitals_address(team):
    await team.create_signed_form("A2")
    form = await team.doctor.sign_recommendation("A8")

    response = await team.doctor.get_resource(form, "/hospital-suggestions")

    assert read_body(response)["items"] == [
        {"name": HOSPITAL_NAME, "address": "1 Larkfield Way, London"}
    ]
