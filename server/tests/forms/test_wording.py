import docx
import pytest

from tercet.forms.templates.registry import TEMPLATES
from tercet.forms.wording import FormWordingError, load_form_wording


def build_paragraph(clause):
    if clause.alternatives is None:
        return f"Text with {clause.keyword} in it"
    first = " ".join(["first"] * clause.alternatives.first_word_count)
    second = " ".join(["second"] * clause.alternatives.second_word_count)
    return f"Either {first}/{second}* with {clause.keyword}"


def build_paragraphs(code):
    return [build_paragraph(clause) for clause in TEMPLATES[code].clauses]


def write_document(path, paragraphs):
    document = docx.Document()
    for paragraph in paragraphs:
        document.add_paragraph(paragraph)
        document.add_paragraph(" ")
    document.save(path)


@pytest.fixture
def directory(tmp_path):
    for code in TEMPLATES:
        write_document(tmp_path / f"{code}.docx", build_paragraphs(code))
    return tmp_path


def test_load_form_wording_reads_the_non_empty_paragraphs(directory):
    wording = load_form_wording(directory)

    assert {code: list(item.paragraphs) for code, item in wording.items()} == {
        code: build_paragraphs(code) for code in TEMPLATES
    }


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" *l had acquaintance", "*I had acquaintance"),
        ("All acquaintance, and l am sure", "All acquaintance, and I am sure"),
        ("Some\u00a0 acquaintance\there ", "Some acquaintance here"),
    ],
)
def test_load_form_wording_corrects_the_pronoun_and_spacing(directory, text, expected):
    paragraphs = build_paragraphs("A8")
    paragraphs[6] = text
    write_document(directory / "A8.docx", paragraphs)

    assert load_form_wording(directory)["A8"].paragraphs[6] == expected


def test_load_form_wording_names_a_missing_file(directory):
    (directory / "A6.docx").unlink()

    with pytest.raises(FormWordingError, match=r"A6\.docx is missing"):
        load_form_wording(directory)


def test_load_form_wording_names_an_unreadable_file(directory):
    (directory / "A3.docx").write_text("<html>Not found</html>")

    with pytest.raises(FormWordingError, match=r"A3\.docx is not a readable"):
        load_form_wording(directory)


def test_load_form_wording_refuses_a_different_paragraph_count(directory):
    write_document(directory / "A4.docx", [*build_paragraphs("A4"), "A new clause"])

    with pytest.raises(FormWordingError, match=r"A4\.docx .* 26 paragraphs, got 27"):
        load_form_wording(directory)


@pytest.mark.parametrize(
    ("index", "text", "expected_message"),
    [
        (0, "Form A20", r'1 \(reference\) must contain "Form A2"'),
        (1, "Another heading", r"2 \(heading\) must contain"),
        (22, "within 28 days", r'23 \(last_seen_period\) must contain "14"'),
        (15, "by a court only", r"16 \(authorisation\) must offer alternatives"),
    ],
)
def test_load_form_wording_names_a_mismatched_paragraph(
    directory, index, text, expected_message
):
    paragraphs = build_paragraphs("A2")
    paragraphs[index] = text
    write_document(directory / "A2.docx", paragraphs)

    with pytest.raises(FormWordingError, match=rf"A2\.docx .* {expected_message}"):
        load_form_wording(directory)
