"""Builds the initial answers of a new form."""

from sqlalchemy import select

from tercet.assessments.models import Assessment
from tercet.assessments.participants import list_participants
from tercet.audit.service import record_audit_entry
from tercet.core.errors import ConflictError
from tercet.core.transaction import Transaction
from tercet.forms.access import build_form_scope
from tercet.forms.actions import UNSIGNED_STATUSES
from tercet.forms.encryption import decrypt_fields
from tercet.forms.fields import FormFields, NearestRelative, Practitioner, SignerDetails
from tercet.forms.models import Form, FormStatus
from tercet.forms.recommendations import (
    get_form_ids,
    list_signed_recommendations,
    suggest_recommendations,
)
from tercet.forms.templates.registry import Template
from tercet.users.models import Role, User
from tercet.users.principal import Principal

MAX_SOURCE_FORM_COUNT = 10


def get_signer_details(user: User) -> SignerDetails:
    return SignerDetails(
        name=user.name, address=user.work_address or "", email=user.email
    )


def build_application_fields(amhp: User, source: FormFields) -> FormFields:
    """Start an application from the facts in `source`.

    What another AMHP did or saw is their own statement, so it is not copied.
    """
    relative = source.nearest_relative
    return FormFields(
        patient_name=source.patient_name,
        patient_address=source.patient_address,
        hospital_name=source.hospital_name,
        hospital_address=source.hospital_address,
        nearest_relative=NearestRelative(
            status=relative.status if relative.is_identified else None,
            name=relative.name,
            address=relative.address,
            authorised_by=relative.authorised_by,
            has_objected=relative.has_objected or None,
        ),
        recommendation_form_ids=source.recommendation_form_ids,
        paper_recommendations=source.paper_recommendations,
        applicant=get_signer_details(amhp),
        acting_authority=amhp.acting_authority or "",
        approving_authority=amhp.approving_authority or "",
    )


async def read_source_fields(
    transaction: Transaction,
    principal: Principal,
    assessment: Assessment,
    template: Template,
) -> FormFields:
    """Return a previous AMHP's unsigned application, or else the latest patient."""
    is_handed_over = (
        (Form.template_code == template.code)
        & Form.status.in_(UNSIGNED_STATUSES)
        & (Form.creator_id != principal.id)
        & template.is_application
    )
    rows = await transaction.session.execute(
        select(Form, is_handed_over.label("is_handed_over"))
        .where(
            Form.assessment_id == assessment.id,
            Form.status != FormStatus.VOID,
            Form.superseded_at.is_(None),
            build_form_scope(principal) | is_handed_over,
        )
        .order_by(Form.updated_at.desc())
        .limit(MAX_SOURCE_FORM_COUNT)
    )
    for form, is_complete_source in sorted(
        rows, key=lambda row: not row.is_handed_over
    ):
        fields = decrypt_fields(transaction.encryptor, form.encrypted_fields)
        if not fields.patient_name:
            continue
        record_audit_entry(
            transaction,
            principal.id,
            "form.copied",
            form.id,
            org_id=assessment.org_id,
            assessment_id=assessment.id,
            details={"templateCode": form.template_code},
        )
        if is_complete_source:
            return fields
        return FormFields(
            patient_name=fields.patient_name, patient_address=fields.patient_address
        )
    return FormFields()


async def build_practitioners(
    transaction: Transaction,
    principal: Principal,
    assessment: Assessment,
    template: Template,
) -> list[Practitioner]:
    participants = await list_participants(transaction, assessment.id)
    doctors = sorted(
        (user for user in participants if user.role == Role.DOCTOR),
        key=lambda doctor: doctor.id != principal.id,
    )
    if len(doctors) < template.signer_count:
        raise ConflictError(
            "second_doctor_required",
            f"templateCode {template.code} needs {template.signer_count} accepted "
            f"bookings, got {len(doctors)}",
        )
    return [
        Practitioner(user_id=doctor.id, **get_signer_details(doctor).model_dump())
        for doctor in doctors[: template.signer_count]
    ]


async def build_initial_fields(
    transaction: Transaction,
    principal: Principal,
    assessment: Assessment,
    template: Template,
) -> FormFields:
    fields = await read_source_fields(transaction, principal, assessment, template)
    if not template.is_application:
        fields.practitioners = await build_practitioners(
            transaction, principal, assessment, template
        )
        return fields
    recommendations = await list_signed_recommendations(transaction, assessment.id)
    fields.recommendation_form_ids = get_form_ids(
        suggest_recommendations(fields, template.section, recommendations)
    )
    amhp = await transaction.session.get_one(User, principal.id)
    return build_application_fields(amhp, fields)
