from pathlib import Path

import docx

from dev.specimen_wording import SPECIMEN_WORDING
from tercet.forms.templates.registry import TEMPLATES


def write_specimen_files(directory: Path) -> None:
    """Write the specimen wording as Word files that `tercet serve` accepts."""
    for code, wording in SPECIMEN_WORDING.items():
        document = docx.Document()
        for text, clause in zip(
            wording.paragraphs, TEMPLATES[code].clauses, strict=True
        ):
            document.add_paragraph(f"{text} ({clause.keyword})")
        document.save(directory / f"{code}.docx")
