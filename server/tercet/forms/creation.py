"""Creates a draft, from a template or as a corrected copy."""

from uuid import UUID

from sqlalchemy import any_, select
from sqlalchemy.dialects.postgresql import insert

from tercet.assessments.models import Assessment
from tercet.assessments.participants import require_participant
from tercet.core.errors import ConflictError, ForbiddenError
from tercet.core.transaction import Transaction
from tercet.forms.access import build_form_scope
from tercet.forms.actions import (
    OPEN_STATUSES,
    FormAction,
    is_required_signer,
    require_action,
    require_assessment_not_cancelled,
)
from tercet.forms.context import (
    FormContext,
    audit_form_action,
    load_form,
    load_form_for_update,
)
from tercet.forms.encryption import encrypt_fields
from tercet.forms.fields import FormFields
from tercet.forms.models import Form, FormStatus
from tercet.forms.prefilling import build_application_fields, build_initial_fields
from tercet.forms.reading import build_form_detail, get_form
from tercet.forms.schemas import FormCreateRequest, FormDetail
from tercet.forms.templates.registry import TEMPLATES
from tercet.forms.wording import FormWording
from tercet.organisations.models import Organisation
from tercet.users.models import User
from tercet.users.principal import Principal


async def require_creation_allowed(
    transaction: Transaction, assessment: Assessment
) -> None:
    require_assessment_not_cancelled(assessment)
    if not await transaction.session.scalar(
        select(Organisation.forms_enabled).where(Organisation.id == assessment.org_id)
    ):
        raise ForbiddenError(
            "assessment_forms_disabled",
            "formsEnabled is false for the assessment's organisation",
        )


async def insert_draft(
    transaction: Transaction,
    principal: Principal,
    request: FormCreateRequest,
    fields: FormFields,
    corrects_form_id: UUID | None = None,
) -> FormContext:
    signer_ids = [practitioner.user_id for practitioner in fields.practitioners]
    inserted_id = await transaction.session.scalar(
        insert(Form)
        .values(
            **request.model_dump(),
            creator_id=principal.id,
            status=FormStatus.DRAFT,
            signer_ids=signer_ids or [principal.id],
            encrypted_fields=encrypt_fields(transaction.encryptor, fields),
            corrects_form_id=corrects_form_id,
            created_at=transaction.now,
            updated_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Form.id)
    )
    if inserted_id is None:
        existing = await transaction.session.get_one(Form, request.id)
        is_retry = (
            existing.creator_id == principal.id
            and existing.assessment_id == request.assessment_id
            and existing.template_code == request.template_code
        )
        if not is_retry:
            raise ConflictError(
                "form_id_in_use", f"id {request.id} belongs to another form", field="id"
            )
    context = await load_form(transaction, principal, request.id)
    action = "form.created" if inserted_id else "form.read"
    audit_form_action(transaction, context, action)
    return context


async def create_form(
    transaction: Transaction,
    principal: Principal,
    request: FormCreateRequest,
    wording: FormWording,
) -> FormDetail:
    assessment = await require_participant(
        transaction, principal, request.assessment_id
    )
    template = TEMPLATES[request.template_code]
    if principal.role != template.signer_role:
        raise ForbiddenError(
            "role_not_permitted",
            f"role must be {template.signer_role} for templateCode {template.code}, "
            f"got {principal.role}",
        )
    await require_creation_allowed(transaction, assessment)
    fields = await build_initial_fields(transaction, principal, assessment, template)
    context = await insert_draft(transaction, principal, request, fields)
    return await build_form_detail(transaction, context, wording)


async def build_copy_fields(
    transaction: Transaction, source: FormContext
) -> FormFields:
    if not is_required_signer(source):
        amhp = await transaction.session.get_one(User, source.principal.id)
        return build_application_fields(amhp, source.fields)
    if not set(source.form.signer_ids) <= set(source.participant_ids):
        raise ConflictError(
            "second_doctor_required", "each signer must have an accepted booking"
        )
    return source.fields


async def require_original_not_superseded(
    transaction: Transaction, original_id: UUID
) -> None:
    original = await transaction.session.get_one(Form, original_id)
    if original.superseded_at is not None:
        raise ConflictError(
            "form_superseded", f"form {original_id} already has a signed corrected copy"
        )


async def create_corrected_copy(
    transaction: Transaction, principal: Principal, form_id: UUID, wording: FormWording
) -> FormDetail:
    """Start a draft from a signed or void form, or return the copy in progress."""
    source = await load_form_for_update(transaction, principal, form_id)
    require_action(source, FormAction.COPY)
    await require_creation_allowed(transaction, source.assessment)
    # A void form never had effect, so its copy corrects whatever it corrected.
    is_void = source.form.status == FormStatus.VOID
    original_id = source.form.corrects_form_id if is_void else form_id
    if original_id is not None:
        await require_original_not_superseded(transaction, original_id)
        open_copy_id = await transaction.session.scalar(
            select(Form.id).where(
                Form.corrects_form_id == original_id,
                Form.status.in_(OPEN_STATUSES),
                any_(Form.signer_ids) == principal.id,
                build_form_scope(principal),
            )
        )
        if open_copy_id is not None:
            return await get_form(transaction, principal, open_copy_id, wording)
    request = FormCreateRequest(
        assessment_id=source.assessment.id, template_code=source.template.code
    )
    fields = await build_copy_fields(transaction, source)
    audit_form_action(transaction, source, "form.copied")
    context = await insert_draft(transaction, principal, request, fields, original_id)
    return await build_form_detail(transaction, context, wording)
