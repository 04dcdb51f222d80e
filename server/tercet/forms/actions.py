"""The form state machine, and who can take each action."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum

from tercet.assessments.models import Assessment, AssessmentStatus
from tercet.core.errors import ConflictError, ForbiddenError
from tercet.forms.context import FormContext
from tercet.forms.models import FormStatus


class FormAction(StrEnum):
    EDIT = "edit"
    SHARE = "share"
    SIGN = "sign"
    VOID = "void"
    COPY = "copy"


def is_creator(context: FormContext) -> bool:
    return context.principal.id == context.form.creator_id


def is_required_signer(context: FormContext) -> bool:
    return context.principal.id in context.form.signer_ids


def can_author_copy(context: FormContext) -> bool:
    if context.template.is_application:
        return context.principal.id == context.assessment.amhp_id
    return is_required_signer(context)


@dataclass(frozen=True)
class ActionRule:
    source_statuses: tuple[FormStatus, ...]
    is_permitted: Callable[[FormContext], bool]
    # The error code when the form is in any other status.
    conflict_code: str = "invalid_form_status"


UNSIGNED_STATUSES = (FormStatus.DRAFT, FormStatus.SHARED)
OPEN_STATUSES = (*UNSIGNED_STATUSES, FormStatus.PARTIALLY_SIGNED)

ACTION_RULES = {
    FormAction.EDIT: ActionRule(UNSIGNED_STATUSES, is_required_signer, "form_locked"),
    FormAction.SHARE: ActionRule((FormStatus.DRAFT,), is_creator),
    FormAction.SIGN: ActionRule(
        (FormStatus.SHARED, FormStatus.PARTIALLY_SIGNED), is_required_signer
    ),
    FormAction.VOID: ActionRule(OPEN_STATUSES, is_creator),
    FormAction.COPY: ActionRule((FormStatus.SIGNED, FormStatus.VOID), can_author_copy),
}


def is_awaiting_signature(context: FormContext) -> bool:
    """Return whether the caller is a required signer who has yet to sign."""
    return (
        context.is_participant
        and is_required_signer(context)
        and context.form.status in OPEN_STATUSES
        and context.principal.id not in context.signatures
    )


def list_allowed_actions(context: FormContext) -> list[FormAction]:
    return [
        action
        for action, rule in ACTION_RULES.items()
        if context.is_participant
        and rule.is_permitted(context)
        and context.form.status in rule.source_statuses
        and (action != FormAction.SIGN or is_awaiting_signature(context))
    ]


def require_action(context: FormContext, action: FormAction) -> None:
    rule = ACTION_RULES[action]
    if not (context.is_participant and rule.is_permitted(context)):
        raise ForbiddenError(
            "form_action_not_permitted", f"the caller cannot {action} this form"
        )
    if context.form.status not in rule.source_statuses:
        raise ConflictError(
            rule.conflict_code,
            f"form status must be {' or '.join(rule.source_statuses)} to {action}, "
            f"got {context.form.status}",
        )


def require_assessment_not_cancelled(assessment: Assessment) -> None:
    if assessment.status == AssessmentStatus.CANCELLED:
        raise ConflictError(
            "form_assessment_cancelled", "assessment status must not be cancelled"
        )
