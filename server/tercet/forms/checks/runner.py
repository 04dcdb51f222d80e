"""Selects and runs the checks that apply to a form."""

from collections.abc import Callable

from tercet.core.schemas import ResponseModel
from tercet.forms.checks import application, completeness, doctors
from tercet.forms.checks.results import CheckFix, CheckInput, CheckStatus, Findings
from tercet.forms.context import FormContext
from tercet.forms.models import TemplateCode
from tercet.forms.recommendations import Recommendation, get_cited_recommendations

ALL_FORMS = set(TemplateCode)
APPLICATIONS = {TemplateCode.A2, TemplateCode.A6}
TWO_DOCTOR_FORMS = APPLICATIONS | {TemplateCode.A3, TemplateCode.A7}

CHECKS: dict[str, tuple[Callable[[CheckInput], Findings], set[TemplateCode]]] = {
    "required_field": (completeness.check_required_fields, ALL_FORMS),
    "recommendations_required": (doctors.check_recommendations_required, APPLICATIONS),
    "section_12_approval": (doctors.check_section_12_approval, TWO_DOCTOR_FORMS),
    "examination_interval": (doctors.check_examination_interval, TWO_DOCTOR_FORMS),
    "previous_acquaintance": (doctors.check_previous_acquaintance, APPLICATIONS),
    "applicant_last_seen": (application.check_applicant_last_seen, APPLICATIONS),
    "admission_period": (doctors.check_admission_period, APPLICATIONS),
    "nearest_relative_objection": (
        application.check_nearest_relative_objection,
        {TemplateCode.A6},
    ),
    "patient_identity": (application.check_patient_identity, APPLICATIONS),
    "treatment_hospital": (application.check_treatment_hospital, {TemplateCode.A6}),
    "england_only": (completeness.check_england_only, ALL_FORMS),
}


class FormCheck(ResponseModel):
    """One result. A check that fails in several fields has one for each."""

    code: str
    status: CheckStatus
    title: str
    detail: str
    field: str | None
    fix: CheckFix | None

    @property
    def is_blocking(self) -> bool:
        return self.status in {CheckStatus.FAILED, CheckStatus.PENDING}


def get_recommendations(context: FormContext) -> list[Recommendation]:
    if context.template.is_application:
        return get_cited_recommendations(context.fields, context.signed_recommendations)
    return [
        Recommendation(
            user_id=practitioner.user_id,
            doctor_name=context.users[practitioner.user_id].name,
            examined_on=practitioner.examined_on,
            is_section_12_approved=context.is_section_12_approved(practitioner.user_id),
            item_path=(
                f"practitioners.{index}"
                if practitioner.user_id == context.principal.id
                else None
            ),
        )
        for index, practitioner in enumerate(context.fields.practitioners)
    ]


def run_checks(context: FormContext) -> list[FormCheck]:
    data = CheckInput(
        template=context.template,
        fields=context.fields,
        today=context.today,
        signer_id=context.principal.id,
        is_in_england=context.is_in_england,
        recommendations=get_recommendations(context),
        signed_recommendations=context.signed_recommendations,
    )
    return [
        FormCheck(code=code, **vars(finding))
        for code, (run_check, template_codes) in CHECKS.items()
        if context.template.code in template_codes
        for finding in run_check(data)
    ]
