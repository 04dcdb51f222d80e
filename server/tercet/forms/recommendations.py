"""One representation of a doctor's recommendation, whether digital or on paper."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.forms.comparison import is_blank, is_same_text, remove_spacing, remove_title
from tercet.forms.encryption import decrypt_fields
from tercet.forms.fields import (
    RECOMMENDING_DOCTOR_COUNT,
    ActSection,
    FormFields,
    PaperRecommendation,
)
from tercet.forms.models import Form, FormSignature, FormStatus, TemplateCode
from tercet.forms.templates.registry import TEMPLATES
from tercet.users.models import DoctorProfile

# Section 6(1): 14 days, counting the day of the later examination.
ADMISSION_PERIOD = timedelta(days=13)
CITATIONS_PATH = "recommendationFormIds"
RECOMMENDATION_CODES = [
    code for code, template in TEMPLATES.items() if not template.is_application
]


class Recommendation(PaperRecommendation):
    """One doctor's particulars. A joint form yields two."""

    user_id: UUID | None = None
    form_id: UUID | None = None
    template_code: TemplateCode | None = None
    is_superseded: bool = False
    # The list item that holds these particulars, if the caller can edit it.
    item_path: str | None = None

    @property
    def display_name(self) -> str:
        name = remove_title(self.doctor_name)
        return f"Dr {name}" if name else "the doctor on paper"

    def get_field_path(self, name: str) -> str | None:
        """Return the field at which the caller can change the particular `name`."""
        if self.item_path:
            return f"{self.item_path}.{name}"
        return CITATIONS_PATH if self.form_id else None

    def is_by_same_doctor(self, other: "Recommendation") -> bool:
        if self.user_id and other.user_id:
            return self.user_id == other.user_id
        if not (is_blank(self.gmc_number) or is_blank(other.gmc_number)):
            return remove_spacing(self.gmc_number) == remove_spacing(other.gmc_number)
        return bool(self.doctor_name) and is_same_text(
            self.display_name, other.display_name
        )


async def list_signed_recommendations(
    transaction: Transaction, assessment_id: UUID
) -> list[Recommendation]:
    rows = await transaction.session.execute(
        select(Form, FormSignature, DoctorProfile.gmc_number)
        .join(FormSignature, FormSignature.form_id == Form.id)
        .outerjoin(DoctorProfile, DoctorProfile.user_id == FormSignature.user_id)
        .where(
            Form.assessment_id == assessment_id,
            Form.status == FormStatus.SIGNED,
            Form.template_code.in_(RECOMMENDATION_CODES),
        )
        .order_by(FormSignature.signed_at, FormSignature.signer_name)
    )
    recommendations = []
    for form, signature, gmc_number in rows:
        fields = decrypt_fields(transaction.encryptor, form.encrypted_fields)
        practitioner = fields.practitioners[form.signer_ids.index(signature.user_id)]
        recommendations.append(
            Recommendation(
                user_id=signature.user_id,
                form_id=form.id,
                template_code=form.template_code,
                is_superseded=form.superseded_at is not None,
                section=TEMPLATES[form.template_code].section,
                doctor_name=practitioner.name,
                gmc_number=gmc_number or "",
                examined_on=practitioner.examined_on,
                signed_on=get_london_date(signature.signed_at),
                is_section_12_approved=signature.is_section_12_approved,
                has_previous_acquaintance=practitioner.has_previous_acquaintance,
                patient_name=fields.patient_name,
                patient_address=fields.patient_address,
                treatment_hospitals=fields.treatment_hospitals,
            )
        )
    return recommendations


def get_cited_recommendations(
    fields: FormFields, signed_recommendations: Sequence[Recommendation]
) -> list[Recommendation]:
    """Return the digital, then the paper, recommendations of an application."""
    digital = [
        recommendation
        for form_id in fields.recommendation_form_ids
        for recommendation in signed_recommendations
        if recommendation.form_id == form_id
    ]
    on_paper = [
        Recommendation(**paper.model_dump(), item_path=f"paperRecommendations.{index}")
        for index, paper in enumerate(fields.paper_recommendations)
    ]
    return digital + on_paper


def suggest_recommendations(
    fields: FormFields,
    section: ActSection,
    signed_recommendations: Sequence[Recommendation],
) -> list[Recommendation]:
    """Return the citable recommendations, or none if the AMHP has to choose."""
    citable = [
        recommendation
        for recommendation in signed_recommendations
        if recommendation.section == section and not recommendation.is_superseded
    ]
    vacancy_count = RECOMMENDING_DOCTOR_COUNT - len(fields.paper_recommendations)
    return citable if len(citable) <= vacancy_count else []


def get_form_ids(recommendations: Sequence[Recommendation]) -> list[UUID]:
    return list(dict.fromkeys(item.form_id for item in recommendations if item.form_id))


def get_examination_dates(recommendations: Sequence[Recommendation]) -> list[date]:
    """Return both examination dates in order, or none unless exactly two are known."""
    dates = sorted(item.examined_on for item in recommendations if item.examined_on)
    is_complete = len(dates) == len(recommendations) == RECOMMENDING_DOCTOR_COUNT
    return dates if is_complete else []


def calculate_admit_by_date(recommendations: Sequence[Recommendation]) -> date | None:
    dates = get_examination_dates(recommendations)
    return dates[-1] + ADMISSION_PERIOD if dates else None
