"""The clauses of forms A3, A4, A7 and A8, in paragraph order."""

from tercet.forms.fields import DetentionGround, FormFields
from tercet.forms.templates.clauses import (
    CONTINUATION_CLAUSE,
    IMPRINT_CLAUSES,
    SIGNATURE_CLAUSE,
    Clause,
    ClauseStyle,
    PrintedAnswer,
    create_heading_clauses,
    create_instruction,
    print_date,
    print_lines,
    print_patient,
    print_signer,
)


def print_reasons(fields: FormFields) -> list[PrintedAnswer]:
    """Return the reasons, without any that remain from a deselected ground."""
    reasons = fields.reasons
    sections = [
        ("Mental disorder", reasons.disorder, None),
        ("Health", reasons.health, DetentionGround.HEALTH),
        ("Safety", reasons.safety, DetentionGround.SAFETY),
        (
            "Protection of others",
            reasons.protection_of_others,
            DetentionGround.PROTECTION_OF_OTHERS,
        ),
        ("Other treatment or care", reasons.alternatives, None),
        ("Informal admission", reasons.informal_admission, None),
    ]
    return [
        PrintedAnswer(heading=heading, text=text)
        for heading, text, ground in sections
        if text and (ground is None or ground in fields.grounds)
    ] or print_lines()


def create_practitioner_clause(index: int, keyword: str) -> Clause:
    return Clause(
        "practitioner",
        keyword,
        get_answers=lambda fields: print_signer(fields.practitioners[index]),
    )


def create_examination_clauses(index: int) -> list[Clause]:
    return [
        Clause(
            "examination",
            "examined",
            get_answers=lambda fields: print_date(
                fields.practitioners[index].examined_on
            ),
        ),
        Clause(
            "acquaintance",
            "acquaintance",
            is_applicable=lambda context: bool(
                context.fields.practitioners[index].has_previous_acquaintance
            ),
        ),
        Clause(
            "section_12_approval",
            "approved",
            is_applicable=lambda context: context.section_12_approvals[index],
        ),
        create_instruction("practitioner_instruction", "Delete"),
    ]


def create_ground_clause(ground: DetentionGround, keyword: str, label: str) -> Clause:
    return Clause(
        f"{keyword}_ground",
        keyword,
        label=label,
        indent_level=2,
        is_applicable=lambda context: ground in context.fields.grounds,
    )


def create_single_opening(purpose_keyword: str) -> list[Clause]:
    return [
        create_practitioner_clause(0, "practitioner"),
        Clause("recommended_patient", "recommend", get_answers=print_patient),
        Clause("purpose", purpose_keyword),
        *create_examination_clauses(0),
    ]


def create_joint_opening(purpose_keyword: str) -> list[Clause]:
    return [
        Clause("recommended_patient", "recommend", get_answers=print_patient),
        Clause("purpose", purpose_keyword),
        create_practitioner_clause(0, "first"),
        *create_examination_clauses(0),
        create_practitioner_clause(1, "second"),
        *create_examination_clauses(1),
    ]


CONJUNCTION_CLAUSE = Clause("conjunction", "AND")
GROUND_CLAUSES = [
    create_ground_clause(DetentionGround.HEALTH, "health", "(i)"),
    create_ground_clause(DetentionGround.SAFETY, "safety", "(ii)"),
    create_ground_clause(DetentionGround.PROTECTION_OF_OTHERS, "protection", "(iii)"),
    create_instruction("grounds_instruction", "indents"),
]
ASSESSMENT_OPINION_CLAUSES = [
    Clause("opinion", "opinion"),
    Clause("disorder", "warrants", label="(a)", indent_level=1),
    CONJUNCTION_CLAUSE,
    Clause("necessity", "ought", label="(b)", indent_level=1),
    *GROUND_CLAUSES,
    Clause("reasons_introduction", "reasons"),
    Clause("reasons", "symptoms", get_answers=print_reasons),
    CONTINUATION_CLAUSE,
]
TREATMENT_OPINION_CLAUSES = [
    Clause("opinion", "opinion"),
    Clause("disorder", "appropriate", label="(a)", indent_level=1),
    CONJUNCTION_CLAUSE,
    Clause("necessity", "necessary", label="(b)", indent_level=1),
    *GROUND_CLAUSES,
    Clause("inpatient_treatment", "receive", indent_level=1),
]
TREATMENT_REASON_CLAUSES = [
    Clause("detention_required", "unless", label="(c)", indent_level=1),
    Clause("reasons", "symptoms", get_answers=print_reasons),
    CONTINUATION_CLAUSE,
    Clause("treatment_availability", "available"),
    Clause(
        "treatment_hospitals",
        "Enter",
        get_answers=lambda fields: print_lines(*fields.treatment_hospitals),
    ),
]
SINGLE_CLOSING_CLAUSES = [SIGNATURE_CLAUSE, *IMPRINT_CLAUSES]
JOINT_CLOSING_CLAUSES = [
    SIGNATURE_CLAUSE,
    SIGNATURE_CLAUSE,
    Clause("approval_note", "NOTE", ClauseStyle.NOTE),
    *IMPRINT_CLAUSES,
]

A3_CLAUSES = [
    *create_heading_clauses(
        "Form A3", "Joint medical recommendation for admission for assessment"
    ),
    *create_joint_opening("assessment"),
    *ASSESSMENT_OPINION_CLAUSES,
    *JOINT_CLOSING_CLAUSES,
]
A4_CLAUSES = [
    *create_heading_clauses(
        "Form A4", "Medical recommendation for admission for assessment"
    ),
    *create_single_opening("assessment"),
    *ASSESSMENT_OPINION_CLAUSES,
    *SINGLE_CLOSING_CLAUSES,
]
A7_CLAUSES = [
    *create_heading_clauses(
        "Form A7", "Joint medical recommendation for admission for treatment"
    ),
    *create_joint_opening("treatment"),
    *TREATMENT_OPINION_CLAUSES,
    *TREATMENT_REASON_CLAUSES,
    *JOINT_CLOSING_CLAUSES,
]
A8_CLAUSES = [
    *create_heading_clauses(
        "Form A8", "Medical recommendation for admission for treatment"
    ),
    *create_single_opening("treatment"),
    *TREATMENT_OPINION_CLAUSES,
    # A7 has this conjunction at the end of the preceding paragraph.
    CONJUNCTION_CLAUSE,
    *TREATMENT_REASON_CLAUSES,
    *SINGLE_CLOSING_CLAUSES,
]
