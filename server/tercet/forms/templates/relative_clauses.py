"""The nearest relative clauses of forms A2 and A6, in paragraph order."""

from dataclasses import replace

from tercet.forms.fields import (
    FormFields,
    NotConsultedGround,
    RelativeAuthoriser,
    RelativeStatus,
)
from tercet.forms.templates.clauses import (
    CONTINUATION_CLAUSE,
    Alternatives,
    Clause,
    Predicate,
    PrintedAnswer,
    create_instruction,
    print_lines,
)


def match_relative(**expected: object) -> Predicate:
    """Create a predicate on the attributes of NearestRelative."""
    return lambda context: all(
        getattr(context.fields.nearest_relative, name) == value
        for name, value in expected.items()
    )


def print_relative(fields: FormFields) -> list[PrintedAnswer]:
    return print_lines(fields.nearest_relative.name, fields.nearest_relative.address)


def create_list_item(
    label: str, is_applicable: Predicate, *clauses: Clause, indent_level: int = 1
) -> list[Clause]:
    """Group `clauses` under one `label`, to be kept or struck out together."""
    return [
        replace(
            clause,
            label=label if index == 0 else None,
            indent_level=indent_level,
            is_applicable=is_applicable,
        )
        for index, clause in enumerate(clauses)
    ]


AUTHORISATION_CLAUSE = Clause(
    "authorisation",
    "court",
    alternatives=Alternatives(
        first_word_count=3,
        second_word_count=4,
        is_first_chosen=match_relative(authorised_by=RelativeAuthoriser.COUNTY_COURT),
        is_second_chosen=match_relative(
            authorised_by=RelativeAuthoriser.NEAREST_RELATIVE
        ),
    ),
)
UNIDENTIFIED_RELATIVE_CLAUSES = [
    *create_list_item(
        "(a)",
        match_relative(status=RelativeStatus.NOT_ASCERTAINED),
        Clause("relative_not_ascertained", "ascertain"),
    ),
    *create_list_item(
        "(b)", match_relative(status=RelativeStatus.NONE), Clause("no_relative", "no")
    ),
]

A2_RELATIVE_CLAUSES = [
    create_instruction("identified_instruction", "know"),
    create_instruction("relative_choice_instruction", "delete"),
    *create_list_item(
        "(a)",
        match_relative(status=RelativeStatus.KNOWN),
        Clause("relative", "belief", get_answers=print_relative),
        Clause("relationship", "meaning"),
    ),
    *create_list_item(
        "(b)",
        match_relative(status=RelativeStatus.AUTHORISED),
        Clause("relative", "understand", get_answers=print_relative),
        AUTHORISATION_CLAUSE,
    ),
    Clause(
        "relative_informed",
        "informed",
        is_applicable=match_relative(is_identified=True),
        alternatives=Alternatives(
            first_word_count=1,
            second_word_count=3,
            is_first_chosen=match_relative(is_informed=True),
            is_second_chosen=match_relative(is_informed=False),
        ),
    ),
    create_instruction("unidentified_instruction", "not"),
    *UNIDENTIFIED_RELATIVE_CLAUSES,
]

A6_RELATIVE_CLAUSES = [
    create_instruction("consulted_instruction", "consultation"),
    create_instruction("relative_choice_instruction", "delete"),
    *create_list_item(
        "(a)",
        match_relative(status=RelativeStatus.KNOWN, is_consulted=True),
        Clause("consulted_relative", "consulted", get_answers=print_relative),
        Clause("relationship", "belief"),
    ),
    *create_list_item(
        "(b)",
        match_relative(status=RelativeStatus.AUTHORISED, is_consulted=True),
        Clause("consulted_relative", "consulted", get_answers=print_relative),
        AUTHORISATION_CLAUSE,
    ),
    Clause(
        "no_objection",
        "objects",
        is_applicable=match_relative(
            is_identified=True, is_consulted=True, has_objected=False
        ),
    ),
    create_instruction("not_consulted_instruction", "whichever"),
    *UNIDENTIFIED_RELATIVE_CLAUSES,
    *create_list_item(
        "(c)",
        match_relative(is_identified=True, is_consulted=False),
        Clause("relative", "understand", get_answers=print_relative),
        Clause("capacity_introduction", "is"),
    ),
    *create_list_item(
        "(i)",
        match_relative(status=RelativeStatus.KNOWN, is_consulted=False),
        Clause("relative_capacity", "meaning"),
        indent_level=2,
    ),
    *create_list_item(
        "(ii)",
        match_relative(status=RelativeStatus.AUTHORISED, is_consulted=False),
        Clause("authorised_capacity", "authorised"),
        indent_level=2,
    ),
    create_instruction("capacity_instruction", "either"),
    Clause(
        "not_consulted_reason",
        "practicable",
        indent_level=1,
        get_answers=lambda fields: print_lines(
            fields.nearest_relative.not_consulted_reason
        ),
        is_applicable=match_relative(is_identified=True, is_consulted=False),
        alternatives=Alternatives(
            first_word_count=4,
            second_word_count=4,
            is_first_chosen=match_relative(
                not_consulted_ground=NotConsultedGround.NOT_PRACTICABLE
            ),
            is_second_chosen=match_relative(
                not_consulted_ground=NotConsultedGround.UNREASONABLE_DELAY
            ),
        ),
    ),
    CONTINUATION_CLAUSE,
]
