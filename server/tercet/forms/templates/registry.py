"""The six form templates, in the order in which the app offers them."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from tercet.forms.fields import RECOMMENDING_DOCTOR_COUNT, ActSection
from tercet.forms.models import TemplateCode
from tercet.forms.templates.application_clauses import A2_CLAUSES, A6_CLAUSES
from tercet.forms.templates.application_steps import (
    SECTION_2_APPLICATION_STEPS,
    SECTION_3_APPLICATION_STEPS,
)
from tercet.forms.templates.clauses import Clause
from tercet.forms.templates.questions import FormStep, Question
from tercet.forms.templates.recommendation_clauses import (
    A3_CLAUSES,
    A4_CLAUSES,
    A7_CLAUSES,
    A8_CLAUSES,
)
from tercet.forms.templates.recommendation_steps import (
    SECTION_2_RECOMMENDATION_STEPS,
    SECTION_3_RECOMMENDATION_STEPS,
)
from tercet.users.models import Role

SIGNER_DECLARATIONS = [
    "I saw the patient in person.",
    "I have no financial, business, professional or personal conflict of interest.",
]
APPLICANT_DECLARATIONS = [
    *SIGNER_DECLARATIONS,
    "My approval as an AMHP is current.",
    "The hospital is in England.",
]


class TemplateKind(StrEnum):
    APPLICATION = "application"
    SINGLE_RECOMMENDATION = "singleRecommendation"
    JOINT_RECOMMENDATION = "jointRecommendation"


TITLES = {
    TemplateKind.APPLICATION: "application",
    TemplateKind.SINGLE_RECOMMENDATION: "recommendation",
    TemplateKind.JOINT_RECOMMENDATION: "joint recommendation",
}
DESCRIPTIONS = {
    TemplateKind.APPLICATION: "You sign it after two doctors have signed theirs.",
    TemplateKind.SINGLE_RECOMMENDATION: "You sign alone. It can be replaced if flawed.",
    TemplateKind.JOINT_RECOMMENDATION: "Both doctors fill in and sign one form.",
}
PURPOSES = {ActSection.SECTION_2: "assessment", ActSection.SECTION_3: "treatment"}


@dataclass(frozen=True)
class Template:
    code: TemplateCode
    section: ActSection
    kind: TemplateKind
    steps: Sequence[FormStep]
    clauses: Sequence[Clause]

    @property
    def is_application(self) -> bool:
        return self.kind == TemplateKind.APPLICATION

    @property
    def title(self) -> str:
        return f"Section {self.section.number} {TITLES[self.kind]}"

    @property
    def description(self) -> str:
        return f"For {PURPOSES[self.section]}. {DESCRIPTIONS[self.kind]}"

    @property
    def signer_role(self) -> Role:
        return Role.AMHP if self.is_application else Role.DOCTOR

    @property
    def signer_count(self) -> int:
        is_joint = self.kind == TemplateKind.JOINT_RECOMMENDATION
        return RECOMMENDING_DOCTOR_COUNT if is_joint else 1

    @property
    def declarations(self) -> list[str]:
        return APPLICANT_DECLARATIONS if self.is_application else SIGNER_DECLARATIONS

    @property
    def questions(self) -> list[Question]:
        return [question for step in self.steps for question in step.questions]


TEMPLATES = {
    template.code: template
    for template in [
        Template(
            TemplateCode.A2,
            ActSection.SECTION_2,
            TemplateKind.APPLICATION,
            SECTION_2_APPLICATION_STEPS,
            A2_CLAUSES,
        ),
        Template(
            TemplateCode.A4,
            ActSection.SECTION_2,
            TemplateKind.SINGLE_RECOMMENDATION,
            SECTION_2_RECOMMENDATION_STEPS,
            A4_CLAUSES,
        ),
        Template(
            TemplateCode.A3,
            ActSection.SECTION_2,
            TemplateKind.JOINT_RECOMMENDATION,
            SECTION_2_RECOMMENDATION_STEPS,
            A3_CLAUSES,
        ),
        Template(
            TemplateCode.A6,
            ActSection.SECTION_3,
            TemplateKind.APPLICATION,
            SECTION_3_APPLICATION_STEPS,
            A6_CLAUSES,
        ),
        Template(
            TemplateCode.A8,
            ActSection.SECTION_3,
            TemplateKind.SINGLE_RECOMMENDATION,
            SECTION_3_RECOMMENDATION_STEPS,
            A8_CLAUSES,
        ),
        Template(
            TemplateCode.A7,
            ActSection.SECTION_3,
            TemplateKind.JOINT_RECOMMENDATION,
            SECTION_3_RECOMMENDATION_STEPS,
            A7_CLAUSES,
        ),
    ]
}
