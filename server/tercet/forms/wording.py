"""Loads the prescribed wording from the official Word files."""

import re
from collections.abc import Mapping, Sequence
from pathlib import Path

from pydantic import BaseModel

from tercet.forms.models import TemplateCode
from tercet.forms.templates.registry import TEMPLATES, Template

# The official A2, A6 and A8 have a lower-case L in place of the pronoun "I".
MISTYPED_PRONOUN = re.compile(r"\bl(?= [a-z])")


class TemplateWording(BaseModel, frozen=True):
    # One paragraph for each clause of the template.
    paragraphs: tuple[str, ...]
    is_specimen: bool = False


FormWording = Mapping[TemplateCode, TemplateWording]


class FormWordingError(Exception):
    """A wording file is missing, unreadable or does not match its template."""


def read_paragraphs(path: Path) -> tuple[str, ...]:
    # Imported on use, because a server without forms never needs lxml in memory.
    import docx

    if not path.is_file():
        raise FormWordingError(f"{path} is missing from FORM_WORDING_DIRECTORY")
    try:
        document = docx.Document(str(path))
    except Exception as error:
        # python-docx lets zipfile, lxml and KeyError exceptions propagate.
        raise FormWordingError(f"{path} is not a readable Word file") from error
    texts = (" ".join(paragraph.text.split()) for paragraph in document.paragraphs)
    return tuple(MISTYPED_PRONOUN.sub("I", text) for text in texts if text)


def find_mismatch(template: Template, paragraphs: Sequence[str]) -> str | None:
    """Describe the first difference between `paragraphs` and the template."""
    if len(paragraphs) != len(template.clauses):
        return f"expected {len(template.clauses)} paragraphs, got {len(paragraphs)}"
    for index, clause in enumerate(template.clauses):
        location = f"paragraph {index + 1} ({clause.name})"
        if not re.search(rf"\b{re.escape(clause.keyword)}\b", paragraphs[index]):
            return f'{location} must contain "{clause.keyword}"'
        if clause.alternatives:
            try:
                clause.alternatives.split_paragraph(paragraphs[index])
            except ValueError as error:
                return f"{location} {error}"
    return None


def load_form_wording(directory: Path) -> FormWording:
    """Read A2.docx to A8.docx, or raise FormWordingError naming the faulty file."""
    wording = {}
    for code, template in TEMPLATES.items():
        path = directory / f"{code}.docx"
        paragraphs = read_paragraphs(path)
        if mismatch := find_mismatch(template, paragraphs):
            raise FormWordingError(f"{path} does not match form {code}: {mismatch}")
        wording[code] = TemplateWording(paragraphs=paragraphs)
    return wording
