"""Loads a form with the related records that its rules depend on."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, union_all

from tercet.assessments.models import Assessment
from tercet.audit.service import record_audit_entry
from tercet.bookings.models import IS_PARTICIPANT_BOOKING, Booking
from tercet.core.errors import NotFoundError
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.forms.access import build_form_scope, build_forms_enabled_condition
from tercet.forms.encryption import decrypt_fields
from tercet.forms.fields import FormFields
from tercet.forms.models import Form, FormSignature
from tercet.forms.recommendations import Recommendation, list_signed_recommendations
from tercet.forms.templates.registry import TEMPLATES, Template
from tercet.postcodes.models import Postcode
from tercet.users.models import DoctorProfile, Role, User
from tercet.users.principal import Principal

ENGLAND_COUNTRY_CODE = "E"


@dataclass(frozen=True)
class FormUser:
    """A participant of the assessment, or a required signer who has left it."""

    user_id: UUID
    name: str
    role: Role
    s12_expiry_date: date | None
    is_participant: bool
    can_use_forms: bool


@dataclass
class FormContext:
    principal: Principal
    today: date
    form: Form
    fields: FormFields
    assessment: Assessment
    is_in_england: bool
    users: dict[UUID, FormUser]
    signatures: dict[UUID, FormSignature]
    # The assessment's signed recommendations. Loaded for applications only.
    signed_recommendations: list[Recommendation]

    @property
    def template(self) -> Template:
        return TEMPLATES[self.form.template_code]

    @property
    def participant_ids(self) -> list[UUID]:
        return [user.user_id for user in self.users.values() if user.is_participant]

    @property
    def is_participant(self) -> bool:
        return self.principal.id in self.participant_ids

    def is_section_12_approved(self, user_id: UUID) -> bool:
        """Return the approval on the date of signature, or today's if unsigned."""
        if signature := self.signatures.get(user_id):
            return signature.is_section_12_approved
        expiry_date = self.users[user_id].s12_expiry_date
        return expiry_date is not None and expiry_date >= self.today


def build_form_users_statement() -> Select[*tuple[Any, ...]]:
    doctor_ids = select(Booking.doctor_id).where(
        Booking.assessment_id == bindparam("assessment_id"), IS_PARTICIPANT_BOOKING
    )
    other_ids = select(User.id).where(User.id.in_(bindparam("other_ids")))
    return (
        select(
            User.id,
            User.name,
            User.role,
            DoctorProfile.s12_expiry_date,
            (User.id == bindparam("amhp_id")) | User.id.in_(doctor_ids),
            build_forms_enabled_condition(User.id),
        )
        .outerjoin(DoctorProfile, DoctorProfile.user_id == User.id)
        .where(User.id.in_(union_all(doctor_ids, other_ids.correlate(None))))
        .order_by(User.role, User.name)
    )


FORM_USERS_STATEMENT = build_form_users_statement()


async def load_form_users(
    transaction: Transaction, assessment: Assessment, signer_ids: Sequence[UUID]
) -> dict[UUID, FormUser]:
    rows = await transaction.session.execute(
        FORM_USERS_STATEMENT,
        {
            "assessment_id": assessment.id,
            "amhp_id": assessment.amhp_id,
            "other_ids": [assessment.amhp_id, *signer_ids],
        },
    )
    return {row.id: FormUser(*row) for row in rows}


async def load_form(
    transaction: Transaction, principal: Principal, form_id: UUID
) -> FormContext:
    """Load a form, or raise NotFoundError unless `principal` can read it."""
    result = await transaction.session.execute(
        select(Form, Assessment, Postcode.country, FormSignature)
        .join(Assessment, Assessment.id == Form.assessment_id)
        .outerjoin(Postcode, Postcode.postcode == Assessment.postcode)
        .outerjoin(FormSignature, FormSignature.form_id == Form.id)
        .where(Form.id == form_id, build_form_scope(principal))
    )
    rows = result.all()
    if not rows:
        raise NotFoundError("form", form_id)
    form, assessment, country, _ = rows[0]
    return FormContext(
        principal=principal,
        today=get_london_date(transaction.now),
        form=form,
        fields=decrypt_fields(transaction.encryptor, form.encrypted_fields),
        assessment=assessment,
        is_in_england=country == ENGLAND_COUNTRY_CODE,
        users=await load_form_users(transaction, assessment, form.signer_ids),
        signatures={
            signature.user_id: signature for *_, signature in rows if signature
        },
        signed_recommendations=(
            await list_signed_recommendations(transaction, assessment.id)
            if TEMPLATES[form.template_code].is_application
            else []
        ),
    )


async def load_form_for_update(
    transaction: Transaction, principal: Principal, form_id: UUID
) -> FormContext:
    """Load a form while holding its assessment's row lock.

    One lock serialises writes to all of the assessment's forms, which cite and
    supersede each other, with changes to its participants.
    """
    await transaction.session.execute(
        select(Assessment.id)
        .join(Form, Form.assessment_id == Assessment.id)
        .where(Form.id == form_id)
        .with_for_update(of=Assessment, key_share=True)
    )
    return await load_form(transaction, principal, form_id)


def audit_form_action(
    transaction: Transaction, context: FormContext, action: str
) -> None:
    record_audit_entry(
        transaction,
        context.principal.id,
        action,
        context.form.id,
        org_id=context.assessment.org_id,
        assessment_id=context.assessment.id,
        details={"templateCode": context.form.template_code},
    )
