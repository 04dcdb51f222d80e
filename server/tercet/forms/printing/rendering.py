"""Renders printed forms as HTML and PDF."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import fontpkg
from jinja2 import Environment, PackageLoader, StrictUndefined

from tercet.forms.printing.document import PrintedForm

FONT_FAMILY = "Fira Sans"
FONT_WEIGHTS = (400, 600)

template_environment = Environment(
    loader=PackageLoader("tercet.forms", "printing"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
# One thread keeps rendering off the event loop and bounds its memory use.
pdf_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


def render_html(documents: Sequence[PrintedForm]) -> str:
    """Return a self-contained page in which each document starts a new sheet."""
    # CSS cannot scope a watermark to some pages, so each one marks the whole file.
    watermarks = dict.fromkeys(
        watermark for document in documents for watermark in document.watermarks
    )
    return template_environment.get_template("form.html.jinja").render(
        documents=documents, watermarks=watermarks
    )


def build_font_faces() -> str:
    """Return CSS that loads the packaged font, so that no system font is needed."""
    return "".join(
        f'@font-face {{ font-family: "{FONT_FAMILY}"; font-weight: {weight}; '
        f'src: url("{fontpkg.path(FONT_FAMILY, weight=weight).as_uri()}"); }}'
        for weight in FONT_WEIGHTS
    )


def convert_html_to_pdf(html: str) -> bytes:
    # The PDF libraries are imported on use, to keep an idle worker small.
    import plutoprint

    book = plutoprint.Book(plutoprint.PAGE_SIZE_A4)
    book.load_html(html, user_style=build_font_faces())
    output = BytesIO()
    book.write_to_pdf_stream(output)
    return output.getvalue()


def concatenate_pdfs(pdfs: Sequence[bytes]) -> bytes:
    import pypdf

    writer = pypdf.PdfWriter()
    for pdf in pdfs:
        writer.append(BytesIO(pdf))
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


async def render_pdf(document: PrintedForm) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(
        pdf_executor, convert_html_to_pdf, render_html([document])
    )


async def merge_pdfs(pdfs: Sequence[bytes]) -> bytes:
    if len(pdfs) == 1:
        return pdfs[0]
    return await asyncio.get_running_loop().run_in_executor(
        pdf_executor, concatenate_pdfs, pdfs
    )
