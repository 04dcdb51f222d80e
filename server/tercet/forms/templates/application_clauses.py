"""The clauses of forms A2 and A6, in paragraph order."""

from tercet.forms.comparison import is_blank, is_same_text
from tercet.forms.templates.clauses import (
    CONTINUATION_CLAUSE,
    IMPRINT_CLAUSES,
    SIGNATURE_CLAUSE,
    Clause,
    PrintContext,
    create_heading_clauses,
    create_instruction,
    print_date,
    print_lines,
    print_patient,
    print_signer,
)
from tercet.forms.templates.relative_clauses import (
    A2_RELATIVE_CLAUSES,
    A6_RELATIVE_CLAUSES,
)

SAME_AUTHORITY_ANSWERS = ("same", "the same", "as above", "same as above")


def has_single_authority(context: PrintContext) -> bool:
    approving_authority = context.fields.approving_authority
    return is_blank(approving_authority) or any(
        is_same_text(approving_authority, answer)
        for answer in (context.fields.acting_authority, *SAME_AUTHORITY_ANSWERS)
    )


def create_opening_clauses(purpose_keyword: str) -> list[Clause]:
    return [
        Clause(
            "hospital",
            "managers",
            get_answers=lambda fields: print_lines(
                fields.hospital_name, fields.hospital_address
            ),
        ),
        Clause(
            "applicant",
            "email",
            get_answers=lambda fields: print_signer(fields.applicant),
        ),
        Clause("patient", "admission", get_answers=print_patient),
        Clause("purpose", purpose_keyword),
        Clause(
            "acting_authority",
            "behalf",
            get_answers=lambda fields: print_lines(fields.acting_authority),
        ),
        Clause("amhp_approval", "approved"),
        Clause(
            "same_authority",
            "authority",
            indent_level=1,
            is_applicable=has_single_authority,
        ),
        Clause(
            "approving_authority",
            "different",
            indent_level=1,
            get_answers=lambda fields: print_lines(fields.approving_authority),
            is_applicable=lambda context: not has_single_authority(context),
        ),
    ]


CLOSING_CLAUSES = [
    create_instruction("remainder_instruction", "remainder"),
    Clause(
        "last_seen", "saw", get_answers=lambda fields: print_date(fields.last_seen_on)
    ),
    Clause("last_seen_period", "14"),
    Clause("interview", "interviewed"),
    Clause("recommendations", "founded"),
    Clause(
        "no_acquaintance_reason",
        "acquaintance",
        get_answers=lambda fields: print_lines(fields.no_acquaintance_reason),
    ),
    CONTINUATION_CLAUSE,
    SIGNATURE_CLAUSE,
    *IMPRINT_CLAUSES,
]

APPLICATION_HEADING = "Application by an approved mental health professional"

A2_CLAUSES = [
    *create_heading_clauses(
        "Form A2", f"{APPLICATION_HEADING} for admission for assessment"
    ),
    *create_opening_clauses("assessment"),
    *A2_RELATIVE_CLAUSES,
    *CLOSING_CLAUSES,
]
A6_CLAUSES = [
    *create_heading_clauses(
        "Form A6", f"{APPLICATION_HEADING} for admission for treatment"
    ),
    *create_opening_clauses("treatment"),
    *A6_RELATIVE_CLAUSES,
    *CLOSING_CLAUSES,
]
