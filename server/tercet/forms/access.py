"""The two feature switches, and who can read a form."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select, union_all
from sqlalchemy.orm import aliased

from tercet.assessments.models import Assessment
from tercet.assessments.participants import build_participant_condition
from tercet.core.errors import ForbiddenError
from tercet.core.transaction import Transaction
from tercet.forms.models import Form, FormSignature
from tercet.organisations.models import Organisation
from tercet.users.models import Membership
from tercet.users.principal import Principal

CANDIDATE_FORM = aliased(Form)


def build_forms_enabled_condition(
    user_id: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    return exists().where(
        Membership.user_id == user_id,
        Membership.org_id == Organisation.id,
        Organisation.forms_enabled,
    )


async def require_forms_enabled(transaction: Transaction, principal: Principal) -> None:
    if not transaction.settings.forms_enabled:
        raise ForbiddenError("forms_disabled", "FORMS_ENABLED is false")
    condition = build_forms_enabled_condition(principal.id)
    if not await transaction.session.scalar(select(condition)):
        raise ForbiddenError(
            "forms_disabled", "formsEnabled is false for each of the caller's orgIds"
        )


def build_form_scope(principal: Principal) -> ColumnElement[bool]:
    """Match the forms that `principal` can read.

    A participant reads the assessment's shared forms and their own drafts. A signer
    keeps access after they stop participating.
    """
    as_participant = (
        select(CANDIDATE_FORM.id)
        .join(Assessment, Assessment.id == CANDIDATE_FORM.assessment_id)
        .where(
            build_participant_condition(principal),
            CANDIDATE_FORM.shared_at.is_not(None)
            | (CANDIDATE_FORM.creator_id == principal.id),
        )
    )
    as_signer = select(FormSignature.form_id).where(
        FormSignature.user_id == principal.id
    )
    return Form.id.in_(
        union_all(as_participant.correlate(None), as_signer.correlate(None))
    )
