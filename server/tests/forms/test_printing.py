import os
import subprocess
import sys
from datetime import date
from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.specimen_wording import SPECIMEN_WORDING
from tercet.forms.comparison import remove_spacing
from tercet.forms.templates.registry import TEMPLATES
from tests.factories.forms import PATIENT_NAME, RELATIVE
from tests.forms.clients import extract_pages, get_error, read_body

AUTHORISED_RELATIVE = RELATIVE | {"status": "authorised", "authorisedBy": "countyCourt"}
CONSULTED = {"isConsulted": True, "hasObjected": False}
NOT_CONSULTED = {"isConsulted": False, "hasObjected": False}


def find_missing_paragraphs(pages, paragraphs):
    """Return the paragraphs that do not follow their predecessors in `pages`."""
    remaining_text = remove_spacing("".join(pages))
    missing = []
    for paragraph in paragraphs:
        _, match, rest = remaining_text.partition(remove_spacing(paragraph))
        if match:
            remaining_text = rest
        else:
            missing.append(paragraph)
    return missing


async def read_paragraphs(client, form):
    """Return the preview's paragraphs, each with the name of its clause."""
    preview = read_body(await client.get_resource(form, "/preview"))
    clauses = TEMPLATES[form["templateCode"]].clauses
    return [
        paragraph | {"name": clause.name}
        for clause, paragraph in zip(clauses, preview["paragraphs"], strict=True)
    ]


async def find_struck_indexes(client, form):
    return {
        index
        for index, paragraph in enumerate(await read_paragraphs(client, form))
        if paragraph["segments"][0]["isStruckOut"]
    }


@pytest.mark.parametrize("code", TEMPLATES)
async def test_pdf_has_every_prescribed_paragraph_in_order(
    team, official_wording, code
):
    pages = await team.amhp.read_pdf_pages(await team.create_signed_form(code))

    assert find_missing_paragraphs(pages, official_wording[code].paragraphs) == []
    assert not any("Specimen" in page or "Draft" in page for page in pages)


@pytest.mark.parametrize("code", TEMPLATES)
async def test_pdf_has_every_specimen_paragraph_in_order(team, code):
    pages = await team.amhp.read_pdf_pages(await team.create_signed_form(code))

    assert find_missing_paragraphs(pages, SPECIMEN_WORDING[code].paragraphs) == []
    assert all("Specimen" in page for page in pages)


async def test_pdf_has_the_answers_signatures_and_content_hash(team):
    form = await team.create_signed_form("A3", patientAddress="<b>Flat 1</b> & 2")

    pages = await team.amhp.read_pdf_pages(form)

    expected = [
        PATIENT_NAME,
        "<b>Flat 1</b> & 2",
        "Electronic signature of Priya Nair, made at 14:00 GMT",
        "Tunde Okafor 12 January 2027",
        form["contentHash"],
    ]
    assert find_missing_paragraphs(pages, expected) == []


async def test_pdf_pages_are_a4(team):
    form = await team.doctor.sign_recommendation()

    response = await team.amhp.get_resource(form, "/pdf")

    box = PdfReader(BytesIO(response.content)).pages[0].mediabox
    assert response.headers["Content-Type"] == "application/pdf"
    assert (round(box.width), round(box.height)) == (595, 842)


async def test_long_reasons_run_on_to_numbered_pages(team):
    lines = [f"Observation number {index}." for index in range(160)]
    form = await team.doctor.share_recommendation(
        reasons={"disorder": "\n".join(lines)}
    )

    pages = await team.doctor.read_pdf_pages(form)

    assert len(pages) > 3
    assert find_missing_paragraphs(pages, lines) == []
    for number, page in enumerate(pages, start=1):
        assert f"Page {number} of {len(pages)}" in page


async def test_short_answer_taller_than_a_page_is_not_clipped(team):
    lines = [f"R{index};" for index in range(90)]
    form = await team.doctor.share_recommendation(
        reasons={"disorder": "\n".join(lines)}
    )

    assert find_missing_paragraphs(await team.doctor.read_pdf_pages(form), lines) == []


def test_pdf_prints_accents_without_system_fonts(tmp_path):
    font_config = tmp_path / "fonts.conf"
    font_config.write_text("<fontconfig></fontconfig>")
    script = (
        "import sys; from tercet.forms.printing.rendering import convert_html_to_pdf;"
        "sys.stdout.buffer.write(convert_html_to_pdf(sys.argv[1]))"
    )
    html = f"<p style=\"font-family: 'Fira Sans'\">{PATIENT_NAME}</p>"

    pdf = subprocess.check_output(
        [sys.executable, "-c", script, html],
        env=os.environ | {"FONTCONFIG_FILE": str(font_config)},
    )

    assert extract_pages(pdf) == [PATIENT_NAME]


async def test_unsigned_form_is_watermarked_as_a_draft(team):
    form = await team.doctor.sign_form(await team.share_joint_recommendation())

    pages = await team.amhp.read_pdf_pages(form)

    assert all("Draft" in page for page in pages)


async def test_html_escapes_answers(team):
    form = await team.doctor.sign_recommendation(patientName="<script>Jon</script>")

    html = read_body(await team.doctor.get_resource(form, "/html"))["html"]

    assert "&lt;script&gt;Jon" in html
    assert "<script" not in html


async def test_application_exports_with_its_recommendations_as_one_pdf(team):
    recommendations = await team.sign_recommendations()
    form = await team.amhp.sign_form(await team.amhp.share_application())

    pages = await team.amhp.read_pdf_pages(form, includeRecommendations=True)

    hashes = [item["contentHash"] for item in (form, *recommendations)]
    assert find_missing_paragraphs(pages, hashes) == []


async def test_application_exports_with_its_recommendations_as_one_page_of_html(team):
    form = await team.create_signed_form("A6")

    response = await team.amhp.get_resource(form, "/html", includeRecommendations=True)

    assert read_body(response)["html"].count("<article>") == 3


async def test_unsigned_application_does_not_export_with_recommendations(team):
    form = await team.share_supported_application()

    response = await team.amhp.get_resource(form, "/pdf", includeRecommendations=True)

    assert get_error(response) == (409, "invalid_form_status")


async def test_recommendation_strikes_out_each_doctors_untrue_clauses(team, session):
    team.second_doctor.user.profile.s12_expiry_date = date(2027, 1, 11)
    await session.commit()
    form = await team.share_joint_recommendation(
        examination={"hasPreviousAcquaintance": False}, grounds=["safety"]
    )

    struck_indexes = await find_struck_indexes(team.doctor, form)

    # The first doctor's acquaintance, the second's approval, and two grounds.
    assert struck_indexes == {6, 12, 18, 20}


async def test_reason_for_a_deselected_ground_is_not_printed(team):
    form = await team.doctor.share_recommendation()
    await team.doctor.update_fields(form, reasons={"safety": "Withdrawn text"})

    assert "Withdrawn text" not in " ".join(await team.doctor.read_pdf_pages(form))


# The indexes of the paragraphs that depend on the nearest relative.
RELATIVE_INDEXES = {
    "A2": {12, 13, 14, 15, 16, 18, 19},
    "A6": {12, 13, 14, 15, 16, 18, 19, 20, 21, 22, 23, 25},
}


@pytest.mark.parametrize(
    ("code", "relative", "expected_kept"),
    [
        ("A2", RELATIVE, {12, 13, 16}),
        ("A2", AUTHORISED_RELATIVE, {14, 15, 16}),
        ("A2", {"status": "notAscertained"}, {18}),
        ("A2", {"status": "none"}, {19}),
        ("A6", RELATIVE | CONSULTED, {12, 13, 16}),
        ("A6", AUTHORISED_RELATIVE | CONSULTED, {14, 15, 16}),
        ("A6", {"status": "notAscertained"} | CONSULTED, {18}),
        ("A6", {"status": "none"} | NOT_CONSULTED, {19}),
        ("A6", RELATIVE | NOT_CONSULTED, {20, 21, 22, 25}),
        ("A6", AUTHORISED_RELATIVE | NOT_CONSULTED, {20, 21, 23, 25}),
    ],
)
async def test_application_keeps_only_the_applicable_relative_clauses(
    team, code, relative, expected_kept
):
    form = await team.amhp.share_application(code, nearestRelative=relative)

    struck_indexes = await find_struck_indexes(team.amhp, form)

    assert RELATIVE_INDEXES[code] - struck_indexes == expected_kept


@pytest.mark.parametrize(
    ("code", "answers", "clause_name", "expected_struck"),
    [
        ("A2", {"isInformed": True}, "relative_informed", "do not know"),
        ("A2", {"isInformed": False}, "relative_informed", "know"),
        ("A2", {}, "authorisation", "the relative's own delegation"),
        ("A2", {"authorisedBy": "nearestRelative"}, "authorisation", "a court order"),
        (
            "A6",
            NOT_CONSULTED | {"notConsultedGround": "notPracticable"},
            "not_consulted_reason",
            "would take too long",
        ),
        (
            "A6",
            NOT_CONSULTED | {"notConsultedGround": "unreasonableDelay"},
            "not_consulted_reason",
            "cannot sensibly be done",
        ),
    ],
)
async def test_application_strikes_out_the_unchosen_phrase(
    team, code, answers, clause_name, expected_struck
):
    form = await team.amhp.share_application(
        code, nearestRelative=AUTHORISED_RELATIVE | answers
    )

    paragraphs = await read_paragraphs(team.amhp, form)

    (segments,) = [
        item["segments"] for item in paragraphs if item["name"] == clause_name
    ]
    assert [item["text"] for item in segments if item["isStruckOut"]] == [
        expected_struck
    ]


@pytest.mark.parametrize(
    ("authority", "expected_index"),
    [
        ("", 9),
        ("n/a", 9),
        ("Same as above", 9),
        ("RIVERSIDE borough council", 9),
        ("Northmoor Council", 8),
    ],
)
async def test_application_strikes_out_one_approving_authority(
    team, authority, expected_index
):
    form = await team.amhp.share_application(approvingAuthority=authority)

    assert await find_struck_indexes(team.amhp, form) & {8, 9} == {expected_index}
