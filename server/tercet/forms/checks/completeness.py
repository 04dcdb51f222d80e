"""The checks that apply to every form."""

import re
from collections.abc import Sequence
from datetime import date
from functools import reduce
from operator import getitem
from typing import Any

from email_validator import EmailNotValidError, validate_email

from tercet.forms.checks.results import CheckInput, CheckStatus, Finding, Findings
from tercet.forms.comparison import is_blank, remove_spacing
from tercet.forms.templates.questions import Question, QuestionCondition, QuestionKind

GMC_NUMBER_PATTERN = re.compile(r"[0-9]{7}")

Answers = dict[str, Any]


def get_answer(answers: Answers, path: str) -> Any:
    return reduce(getitem, path.split("."), answers)


def is_condition_met(condition: QuestionCondition, answers: Answers) -> bool:
    answer = get_answer(answers, condition.path)
    values = answer if isinstance(answer, list) else [answer]
    return any(value in condition.values for value in values)


def is_email_address(text: str) -> bool:
    try:
        validate_email(text, check_deliverability=False)
    except EmailNotValidError:
        return False
    return True


def describe_answer_error(question: Question, answer: Any, today: date) -> str | None:
    if is_blank(answer):
        message = "This needs a full answer." if answer else "This needs an answer."
        return message if question.is_required else None
    match question.kind:
        case QuestionKind.DATE if date.fromisoformat(answer) > today:
            return "This date is in the future."
        case QuestionKind.EMAIL if not is_email_address(answer):
            return "This isn't a full email address."
        case QuestionKind.GMC_NUMBER if not GMC_NUMBER_PATTERN.fullmatch(
            remove_spacing(answer)
        ):
            return "A GMC number has 7 digits."
    return None


def find_answer_errors(
    questions: Sequence[Question], answers: Answers, today: date, path_prefix: str = ""
) -> Findings:
    for question in questions:
        if not all(is_condition_met(item, answers) for item in question.conditions):
            continue
        answer = get_answer(answers, question.path)
        path = path_prefix + question.path
        if question.item_questions:
            for index, item in enumerate(answer):
                yield from find_answer_errors(
                    question.item_questions, item, today, f"{path}.{index}."
                )
        elif error := describe_answer_error(question, answer, today):
            yield Finding(CheckStatus.FAILED, question.label, error, path)


def check_required_fields(data: CheckInput) -> Findings:
    findings = list(
        find_answer_errors(
            data.template.questions, data.fields.dump_answers(), data.today
        )
    )
    if not findings:
        yield Finding(
            CheckStatus.PASSED, "Every question answered", "No date is in the future"
        )
    colleague_paths = tuple(
        f"practitioners.{index}."
        for index, practitioner in enumerate(data.fields.practitioners)
        if practitioner.user_id != data.signer_id
    )
    own_findings = [
        finding
        for finding in findings
        if finding.field and not finding.field.startswith(colleague_paths)
    ]
    yield from own_findings
    if len(own_findings) < len(findings):
        yield Finding(
            CheckStatus.FAILED,
            "The other doctor's part isn't complete",
            "They add their own examination once the form is shared.",
        )


def check_england_only(data: CheckInput) -> Findings:
    if data.is_in_england:
        yield Finding(
            CheckStatus.PASSED, "Assessment in England", "This is the form for England"
        )
    else:
        yield Finding(
            CheckStatus.FAILED,
            "The assessment isn't in England",
            "This form is only valid in England. Use that country's paper form.",
        )
