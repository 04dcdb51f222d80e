"""Lays a form's answers into its wording. The preview and the HTML both show this."""

from uuid import UUID

from pydantic import Field

from tercet.core.london_time import LONDON
from tercet.core.schemas import ResponseModel
from tercet.core.transaction import Transaction
from tercet.forms.content import calculate_content_hash, get_effective_wording
from tercet.forms.context import FormContext
from tercet.forms.models import FormSignature, FormStatus, TemplateCode
from tercet.forms.signature_images import SignatureImage
from tercet.forms.templates.clauses import (
    Clause,
    ClauseStyle,
    PrintContext,
    PrintedAnswer,
    format_long_date,
)
from tercet.forms.wording import FormWording, TemplateWording


class PrintedText(ResponseModel):
    text: str
    is_struck_out: bool = False


class PrintedSignature(ResponseModel):
    image: SignatureImage
    date_text: str
    caption: str


class PrintedParagraph(ResponseModel):
    style: ClauseStyle
    label: str | None
    indent_level: int
    segments: list[PrintedText]
    answers: list[PrintedAnswer] = Field(default_factory=list)
    signature: PrintedSignature | None = None


class PrintedForm(ResponseModel):
    id: UUID
    template_code: TemplateCode
    version: int
    content_hash: str
    watermarks: list[str]
    paragraphs: list[PrintedParagraph]


def build_segments(clause: Clause, text: str, data: PrintContext) -> list[PrintedText]:
    alternatives = clause.alternatives
    if alternatives is None:
        return [PrintedText(text=text)]
    prefix, first, second, suffix = alternatives.split_paragraph(text)
    return [
        PrintedText(text=prefix),
        PrintedText(text=first, is_struck_out=alternatives.is_second_chosen(data)),
        PrintedText(text="/"),
        PrintedText(text=second, is_struck_out=alternatives.is_first_chosen(data)),
        PrintedText(text=suffix),
    ]


def build_paragraph(clause: Clause, text: str, data: PrintContext) -> PrintedParagraph:
    paragraph = PrintedParagraph(
        style=clause.style,
        label=clause.label,
        indent_level=clause.indent_level,
        segments=[PrintedText(text=text, is_struck_out=True)],
    )
    if clause.is_applicable is None or clause.is_applicable(data):
        paragraph.segments = build_segments(clause, text, data)
        if clause.get_answers:
            paragraph.answers = clause.get_answers(data.fields)
    return paragraph


async def load_printed_signature(
    transaction: Transaction, signature: FormSignature
) -> PrintedSignature:
    image_json = await transaction.storage.read_file(signature.image_path)
    local_time = signature.signed_at.astimezone(LONDON)
    return PrintedSignature(
        image=SignatureImage.model_validate_json(image_json),
        date_text=format_long_date(local_time),
        caption=(
            f"Electronic signature of {signature.signer_name}, "
            f"made at {local_time:%H:%M %Z}"
        ),
    )


def get_watermarks(context: FormContext, wording: TemplateWording) -> list[str]:
    watermarks = ["Specimen"] if wording.is_specimen else []
    if context.form.status == FormStatus.VOID:
        watermarks.append("Void")
    elif len(context.signatures) < len(context.form.signer_ids):
        watermarks.append("Draft")
    return watermarks


async def build_document(
    transaction: Transaction, context: FormContext, wording: FormWording
) -> PrintedForm:
    form = context.form
    template_wording = get_effective_wording(form, wording)
    data = PrintContext(
        context.fields, list(map(context.is_section_12_approved, form.signer_ids))
    )
    paragraphs = [
        build_paragraph(clause, text, data)
        for clause, text in zip(
            context.template.clauses, template_wording.paragraphs, strict=True
        )
    ]
    signature_lines = [
        paragraph
        for paragraph in paragraphs
        if paragraph.style == ClauseStyle.SIGNATURE
    ]
    for line, signer_id in zip(signature_lines, form.signer_ids, strict=True):
        if signature := context.signatures.get(signer_id):
            line.signature = await load_printed_signature(transaction, signature)
    return PrintedForm(
        id=form.id,
        template_code=form.template_code,
        version=form.version,
        content_hash=calculate_content_hash(context, wording),
        watermarks=get_watermarks(context, template_wording),
        paragraphs=paragraphs,
    )
