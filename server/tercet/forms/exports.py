"""Returns a form as it prints: as data for the preview, as HTML or as a PDF."""

from uuid import UUID

from tercet.core.errors import ConflictError
from tercet.core.transaction import Transaction
from tercet.forms.context import FormContext, audit_form_action, load_form
from tercet.forms.models import FormStatus
from tercet.forms.printing.document import PrintedForm, build_document
from tercet.forms.printing.rendering import merge_pdfs, render_html, render_pdf
from tercet.forms.schemas import FormHtml
from tercet.forms.wording import FormWording
from tercet.users.principal import Principal


async def get_form_preview(
    transaction: Transaction, principal: Principal, form_id: UUID, wording: FormWording
) -> PrintedForm:
    context = await load_form(transaction, principal, form_id)
    audit_form_action(transaction, context, "form.previewed")
    return await build_document(transaction, context, wording)


async def load_exported_forms(
    transaction: Transaction,
    principal: Principal,
    form_id: UUID,
    include_recommendations: bool,
) -> list[FormContext]:
    context = await load_form(transaction, principal, form_id)
    contexts = [context]
    if include_recommendations:
        if context.form.status != FormStatus.SIGNED:
            raise ConflictError(
                "invalid_form_status",
                "form status must be signed for includeRecommendations, "
                f"got {context.form.status}",
            )
        for cited_id in context.fields.recommendation_form_ids:
            contexts.append(await load_form(transaction, principal, cited_id))
    for exported in contexts:
        audit_form_action(transaction, exported, "form.exported")
    return contexts


async def export_html(
    transaction: Transaction,
    principal: Principal,
    form_id: UUID,
    include_recommendations: bool,
    wording: FormWording,
) -> FormHtml:
    contexts = await load_exported_forms(
        transaction, principal, form_id, include_recommendations
    )
    documents = [
        await build_document(transaction, context, wording) for context in contexts
    ]
    return FormHtml(html=render_html(documents))


async def load_pdf(
    transaction: Transaction, context: FormContext, wording: FormWording
) -> bytes:
    """Return the record copy of a signed form, or else a watermarked rendering."""
    if context.form.pdf_path is not None:
        return await transaction.storage.read_file(context.form.pdf_path)
    return await render_pdf(await build_document(transaction, context, wording))


async def export_pdf(
    transaction: Transaction,
    principal: Principal,
    form_id: UUID,
    include_recommendations: bool,
    wording: FormWording,
) -> bytes:
    contexts = await load_exported_forms(
        transaction, principal, form_id, include_recommendations
    )
    return await merge_pdfs(
        [await load_pdf(transaction, context, wording) for context in contexts]
    )
