import pytest

from tests.factories.forms import (
    HOSPITAL_NAME,
    PATIENT_NAME,
    RELATIVE,
    build_paper_recommendation,
)
from tests.forms.clients import get_check, get_checks

COMMON_CODES = {"required_field", "england_only"}
JOINT_CODES = COMMON_CODES | {"examination_interval", "section_12_approval"}
APPLICATION_CODES = JOINT_CODES | {
    "recommendations_required",
    "previous_acquaintance",
    "applicant_last_seen",
    "admission_period",
    "patient_identity",
}


def get_unanswered_fields(form):
    checks = get_checks(form, "required_field")
    return [check["field"] for check in checks if check["status"] == "failed"]


@pytest.mark.parametrize(
    ("role", "code", "expected"),
    [
        ("doctor", "A4", COMMON_CODES),
        ("doctor", "A8", COMMON_CODES),
        ("doctor", "A3", JOINT_CODES),
        ("doctor", "A7", JOINT_CODES),
        ("amhp", "A2", APPLICATION_CODES),
        (
            "amhp",
            "A6",
            APPLICATION_CODES | {"nearest_relative_objection", "treatment_hospital"},
        ),
    ],
)
async def test_each_template_runs_its_own_checks(team, role, code, expected):
    form = await getattr(team, role).create_form(code)

    assert {check["code"] for check in form["checks"]} == expected


@pytest.mark.parametrize(
    ("code", "fields", "expected"),
    [
        ("A4", {"patientName": " - "}, ["patientName"]),
        ("A4", {"patientAddress": "TBC"}, ["patientAddress"]),
        ("A4", {"grounds": []}, ["grounds"]),
        ("A4", {"grounds": ["health", "safety"]}, ["reasons.safety"]),
        ("A8", {"treatmentHospitals": [" "]}, ["treatmentHospitals"]),
        ("A4", {"examination": {"email": "priya@"}}, ["practitioners.0.email"]),
        ("A4", {"examination": {"hasPreviousAcquaintance": False}}, []),
    ],
)
async def test_required_field_on_a_recommendation(team, code, fields, expected):
    form = await team.doctor.share_recommendation(code, **fields)

    assert get_unanswered_fields(form) == expected


@pytest.mark.parametrize(
    ("code", "relative", "expected"),
    [
        ("A2", {}, ["status"]),
        ("A2", {"status": "none"}, []),
        ("A2", {"status": "known"}, ["name", "address", "isInformed"]),
        ("A2", RELATIVE | {"status": "authorised"}, ["authorisedBy", "isInformed"]),
        ("A6", {"status": "notAscertained"}, []),
        ("A6", RELATIVE, ["isConsulted", "hasObjected"]),
        (
            "A6",
            RELATIVE | {"isConsulted": False},
            ["notConsultedGround", "notConsultedReason", "hasObjected"],
        ),
    ],
)
async def test_required_field_follows_the_nearest_relative_status(
    team, code, relative, expected
):
    form = await team.amhp.share_application(code, nearestRelative=relative)

    assert get_unanswered_fields(form) == [
        f"nearestRelative.{name}" for name in expected
    ]


async def test_required_field_covers_paper_particulars(team):
    paper = build_paper_recommendation(gmcNumber="12345", signedOn=None)

    form = await team.amhp.share_application(paperRecommendations=[paper])

    assert get_unanswered_fields(form) == [
        "paperRecommendations.0.gmcNumber",
        "paperRecommendations.0.signedOn",
    ]


async def test_required_field_has_no_link_to_the_other_doctors_answers(team):
    form = await team.doctor.share_recommendation("A3")

    assert get_unanswered_fields(form) == [None]


async def test_england_only_fails_in_wales(team, session):
    team.assessment.postcode = "CF14 4XW"
    await session.commit()

    form = await team.doctor.share_recommendation()

    assert get_check(form, "england_only")["status"] == "failed"


async def test_recommendations_required_accepts_one_joint_form(team):
    await team.create_signed_form("A3")

    form = await team.amhp.share_application()

    assert {check["status"] for check in form["checks"]} == {"passed"}


@pytest.mark.parametrize(
    ("signed_forms", "expected_detail"),
    [
        ([], "doesn't have any"),
        ([("doctor", "A4")], "only one"),
        ([("doctor", "A4"), ("doctor", "A4")], "Both are from Dr Priya Nair"),
        ([("doctor", "A4"), ("second_doctor", "A8")], "isn't for section 2"),
    ],
)
async def test_recommendations_required_refuses_an_invalid_set(
    team, signed_forms, expected_detail
):
    form_ids = [
        (await getattr(team, role).sign_recommendation(code))["id"]
        for role, code in signed_forms
    ]

    form = await team.amhp.share_application(recommendationFormIds=form_ids)

    check = get_check(form, "recommendations_required")
    assert check["status"] == "failed"
    assert expected_detail in check["detail"]


async def test_recommendations_required_refuses_a_partially_signed_form(team):
    joint = await team.doctor.sign_form(await team.share_joint_recommendation())

    form = await team.amhp.share_application(recommendationFormIds=[joint["id"]])

    assert get_check(form, "recommendations_required")["status"] == "failed"


async def test_recommendations_required_refuses_a_third_doctor(team):
    form = await team.share_supported_application(
        paperRecommendations=[build_paper_recommendation()]
    )

    assert get_check(form, "recommendations_required")["status"] == "failed"


@pytest.mark.parametrize(
    ("name", "gmc_number", "expected"),
    [
        ("Helen Ward", "", "passed"),
        ("Dr. priya nair", "", "failed"),
        ("P Nair", "012 3456", "failed"),
        ("Priya Nair", "7654321", "passed"),
        ("Priya Nair", "-", "failed"),
    ],
)
async def test_paper_recommendation_must_be_from_another_doctor(
    team, session, name, gmc_number, expected
):
    team.doctor.user.profile.gmc_number = "0123456"
    await session.commit()
    await team.doctor.sign_recommendation()

    form = await team.amhp.share_application(
        paperRecommendations=[build_paper_recommendation(name, gmcNumber=gmc_number)]
    )

    assert get_check(form, "recommendations_required")["status"] == expected


@pytest.mark.parametrize(
    ("reason", "expected"),
    [("", "failed"), ("N/A", "failed"), ("Her GP was not on call.", "passed")],
)
async def test_previous_acquaintance_needs_a_reason_without_it(team, reason, expected):
    await team.sign_recommendations(examination={"hasPreviousAcquaintance": False})

    form = await team.amhp.share_application(noAcquaintanceReason=reason)

    assert get_check(form, "previous_acquaintance")["status"] == expected


@pytest.mark.parametrize(
    ("relative", "expected"),
    [
        (RELATIVE | {"isConsulted": True, "hasObjected": False}, "passed"),
        (RELATIVE | {"isConsulted": True, "hasObjected": True}, "failed"),
        (RELATIVE | {"isConsulted": False, "hasObjected": True}, "failed"),
        (RELATIVE | {"isConsulted": True}, "pending"),
        ({"status": "none"}, "passed"),
    ],
)
async def test_nearest_relative_objection(team, relative, expected):
    form = await team.amhp.share_application("A6", nearestRelative=relative)

    assert get_check(form, "nearest_relative_objection")["status"] == expected


async def test_patient_identity_ignores_case_spacing_and_punctuation(team):
    form = await team.share_supported_application(
        patientName="SIÂN OBRIEN ŁUKASIEWICZ",
        patientAddress="flat 1 23 quernmore road, london, se58az",
    )

    assert get_check(form, "patient_identity")["status"] == "passed"


async def test_patient_identity_offers_the_name_that_both_doctors_used(team):
    form = await team.share_supported_application(patientName="Sian Obrien")

    check = get_check(form, "patient_identity")
    assert (check["status"], check["field"]) == ("failed", "patientName")
    assert check["fix"]["value"] == PATIENT_NAME


async def test_patient_identity_offers_no_fix_when_the_doctors_disagree(team):
    await team.doctor.sign_recommendation()
    paper = build_paper_recommendation(patientAddress="9 Other Road")

    form = await team.amhp.share_application(paperRecommendations=[paper])

    check = get_check(form, "patient_identity")
    assert (check["status"], check["fix"]) == ("failed", None)
    assert check["field"] == "paperRecommendations.0.patientAddress"


@pytest.mark.parametrize(
    ("hospitals", "expected"),
    [
        (["Weald Unit", HOSPITAL_NAME.upper()], "passed"),
        ([f"{HOSPITAL_NAME}, Cedar Ward"], "passed"),
        ([f"North {HOSPITAL_NAME}"], "warning"),
    ],
)
async def test_treatment_hospital_must_be_named_by_each_doctor(
    team, hospitals, expected
):
    await team.doctor.sign_recommendation("A8")
    await team.second_doctor.sign_recommendation("A8", treatmentHospitals=hospitals)

    form = await team.amhp.share_application("A6")

    assert get_check(form, "treatment_hospital")["status"] == expected


async def test_treatment_hospital_warning_does_not_block_signing(team):
    form = await team.create_signed_form("A6", hospitalName="Weald Unit")

    assert form["status"] == "signed"
