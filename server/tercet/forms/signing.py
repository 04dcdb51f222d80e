"""Adds a signature, and completes the form at the last one."""

from uuid import UUID

from tercet.auth.confirmation import consume_confirmation_token
from tercet.core.errors import (
    ConflictError,
    FieldError,
    InvalidInputError,
    require_current_version,
)
from tercet.core.transaction import Transaction
from tercet.forms.actions import (
    FormAction,
    require_action,
    require_assessment_not_cancelled,
)
from tercet.forms.announcements import announce_change
from tercet.forms.checks.results import CheckStatus
from tercet.forms.checks.runner import run_checks
from tercet.forms.comparison import is_blank
from tercet.forms.content import calculate_content_hash, get_effective_wording
from tercet.forms.context import FormContext, audit_form_action, load_form_for_update
from tercet.forms.creation import require_original_not_superseded
from tercet.forms.hospitals import record_hospitals
from tercet.forms.models import Form, FormSignature, FormStatus
from tercet.forms.printing.document import build_document
from tercet.forms.printing.rendering import render_pdf
from tercet.forms.reading import build_form_detail
from tercet.forms.schemas import FormDetail, FormSignatureRequest
from tercet.forms.signature_images import (
    MIN_STROKE_LENGTH,
    SignatureImage,
    build_path_data,
    calculate_stroke_length,
)
from tercet.forms.wording import FormWording
from tercet.users.principal import Principal


def build_signature_image(request: FormSignatureRequest) -> SignatureImage:
    if request.strokes and request.typed_name:
        raise InvalidInputError(
            "ambiguous_signature",
            "only one of strokes and typedName can be given",
            field="typedName",
        )
    if not is_blank(request.typed_name):
        return SignatureImage(typed_name=request.typed_name)
    strokes = request.strokes or []
    if calculate_stroke_length(strokes) < MIN_STROKE_LENGTH:
        raise InvalidInputError(
            "empty_signature",
            f"strokes must have a total length of at least {MIN_STROKE_LENGTH}, "
            "or typedName must be given",
            field="strokes" if request.typed_name is None else "typedName",
        )
    return SignatureImage(path_data=build_path_data(strokes))


def require_checks_passed(context: FormContext) -> None:
    checks = run_checks(context)
    if not any(check.is_blocking for check in checks):
        return
    failed = [check for check in checks if check.status == CheckStatus.FAILED]
    codes = dict.fromkeys(check.code for check in failed)
    # A check's own text can name the patient, so the error holds only its code.
    raise InvalidInputError(
        "form_checks_failed",
        f"the form fails these checks: {', '.join(codes)}",
        errors=[
            FieldError(
                f"fields.{check.field}" if check.field else "fields",
                check.code,
                f"check {check.code} failed",
            )
            for check in failed
        ],
        params={"failedCodes": list(codes)},
    )


def require_signable(
    context: FormContext, request: FormSignatureRequest, content_hash: str
) -> None:
    require_action(context, FormAction.SIGN)
    require_assessment_not_cancelled(context.assessment)
    if context.principal.id in context.signatures:
        raise ConflictError("already_signed", "the caller has already signed the form")
    require_current_version(context.form.version, request.version)
    if request.content_hash not in {None, content_hash}:
        raise ConflictError("stale_content", f"contentHash must be {content_hash}")
    if not request.is_declaration_accepted:
        raise InvalidInputError(
            "signer_declaration_required",
            "isDeclarationAccepted must be true",
            field="isDeclarationAccepted",
        )
    require_checks_passed(context)


async def complete_form(
    transaction: Transaction, context: FormContext, wording: FormWording
) -> None:
    """Store the record copy, and supersede the form that this one corrects."""
    form = context.form
    if form.corrects_form_id is not None:
        original = await transaction.session.get_one(Form, form.corrects_form_id)
        original.superseded_at = transaction.now
    pdf = await render_pdf(await build_document(transaction, context, wording))
    form.pdf_path = await transaction.storage.save_file(pdf)
    form.status = FormStatus.SIGNED
    await record_hospitals(transaction, context)


async def add_signature(
    transaction: Transaction,
    context: FormContext,
    image: SignatureImage,
    wording: FormWording,
) -> None:
    form, signer = context.form, context.principal
    signature = FormSignature(
        form_id=form.id,
        user_id=signer.id,
        version=form.version,
        content_hash=calculate_content_hash(context, wording),
        image_path=await transaction.storage.save_file(
            image.model_dump_json().encode()
        ),
        signer_name=signer.name,
        is_section_12_approved=context.is_section_12_approved(signer.id),
        signed_at=transaction.now,
    )
    transaction.session.add(signature)
    context.signatures[signer.id] = signature
    form.signed_wording = get_effective_wording(form, wording).model_dump(mode="json")
    form.status = FormStatus.PARTIALLY_SIGNED
    form.updated_at = transaction.now
    if len(context.signatures) == len(form.signer_ids):
        await complete_form(transaction, context, wording)
    audit_form_action(transaction, context, "form.signed")


async def sign_form(
    transaction: Transaction,
    principal: Principal,
    form_id: UUID,
    request: FormSignatureRequest,
    wording: FormWording,
) -> FormDetail:
    context = await load_form_for_update(transaction, principal, form_id)
    require_signable(context, request, calculate_content_hash(context, wording))
    if context.form.corrects_form_id is not None:
        await require_original_not_superseded(
            transaction, context.form.corrects_form_id
        )
    image = build_signature_image(request)
    await consume_confirmation_token(
        transaction, principal.id, form_id, request.confirmation_token
    )
    await add_signature(transaction, context, image, wording)
    announce_change(transaction, context, "form:signed", "formSigned")
    return await build_form_detail(transaction, context, wording)
