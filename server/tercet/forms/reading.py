"""Lists forms and builds the response for one form."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, case, exists, select

from tercet.assessments.models import Assessment
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.forms.access import build_form_scope
from tercet.forms.actions import (
    ACTION_RULES,
    FormAction,
    is_awaiting_signature,
    list_allowed_actions,
)
from tercet.forms.checks.runner import get_recommendations, run_checks
from tercet.forms.content import calculate_content_hash
from tercet.forms.context import FormContext, audit_form_action, load_form
from tercet.forms.models import Form, FormSignature, FormStatus
from tercet.forms.recommendations import calculate_admit_by_date, get_form_ids
from tercet.forms.schemas import (
    FormDetail,
    FormGroup,
    FormListItem,
    FormTemplate,
    RecommendationOption,
)
from tercet.forms.templates.registry import TEMPLATES
from tercet.forms.wording import FormWording
from tercet.users.models import User
from tercet.users.principal import Principal

# The list sorts by descending rank.
GROUPS_BY_RANK = list(reversed(FormGroup))
TEMPLATE_PAGE = Page[FormTemplate](
    items=[FormTemplate.model_validate(template) for template in TEMPLATES.values()]
)


def build_list_item(row: Row[*tuple[Any, ...]]) -> FormListItem:
    return FormListItem(
        **row._asdict(),
        title=TEMPLATES[row.template_code].title,
        group=GROUPS_BY_RANK[row.group_rank],
    )


async def list_forms(
    transaction: Transaction,
    principal: Principal,
    assessment_id: UUID | None,
    page: PageRequest,
) -> Page[FormListItem]:
    get_rank = GROUPS_BY_RANK.index
    group_rank = case(
        (Form.status == FormStatus.DRAFT, get_rank(FormGroup.DRAFTS)),
        (Form.status == FormStatus.SIGNED, get_rank(FormGroup.SIGNED)),
        (Form.status == FormStatus.VOID, get_rank(FormGroup.VOID)),
        (Form.creator_id == principal.id, get_rank(FormGroup.SHARED_BY_ME)),
        else_=get_rank(FormGroup.SHARED_WITH_ME),
    )
    is_awaiting_my_signature = (
        Form.status.in_(ACTION_RULES[FormAction.SIGN].source_statuses)
        & (any_(Form.signer_ids) == principal.id)
        & ~exists().where(
            FormSignature.form_id == Form.id, FormSignature.user_id == principal.id
        )
    )
    statement = (
        select(
            Form.id,
            Form.assessment_id,
            Form.template_code,
            Form.status,
            Form.superseded_at,
            Form.updated_at,
            Assessment.service_user_initials,
            Assessment.local_ref,
            User.name.label("creator_name"),
            User.role.label("creator_role"),
            group_rank.label("group_rank"),
            is_awaiting_my_signature.label("is_awaiting_my_signature"),
        )
        .join(Assessment, Assessment.id == Form.assessment_id)
        .join(User, User.id == Form.creator_id)
        .where(build_form_scope(principal))
    )
    if assessment_id is not None:
        statement = statement.where(Form.assessment_id == assessment_id)
    return await fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=[group_rank, Form.updated_at, Form.id],
        convert_row=build_list_item,
        is_descending=True,
    )


async def find_corrected_copy_id(
    transaction: Transaction, principal: Principal, form_id: UUID
) -> UUID | None:
    """Return the readable copy of a form that is not void, preferring a signed one."""
    return await transaction.session.scalar(
        select(Form.id)
        .where(
            Form.corrects_form_id == form_id,
            Form.status != FormStatus.VOID,
            build_form_scope(principal),
        )
        .order_by(Form.status != FormStatus.SIGNED, Form.created_at.desc())
        .limit(1)
    )


def build_recommendation_options(context: FormContext) -> list[RecommendationOption]:
    recommendations = context.signed_recommendations if context.is_participant else []
    options = []
    for form_id in get_form_ids(recommendations):
        doctors = [item for item in recommendations if item.form_id == form_id]
        last = doctors[-1]
        is_same_section = last.section == context.template.section
        options.append(
            RecommendationOption(
                form_id=form_id,
                template_code=last.template_code,
                doctor_names=[doctor.display_name for doctor in doctors],
                signed_on=last.signed_on,
                is_citable=is_same_section and not last.is_superseded,
            )
        )
    return options


async def build_form_detail(
    transaction: Transaction, context: FormContext, wording: FormWording
) -> FormDetail:
    form = context.form
    return FormDetail(
        id=form.id,
        assessment_id=form.assessment_id,
        service_user_initials=context.assessment.service_user_initials,
        local_ref=context.assessment.local_ref,
        template_code=form.template_code,
        title=context.template.title,
        status=form.status,
        superseded_at=form.superseded_at,
        updated_at=form.updated_at,
        creator_id=form.creator_id,
        version=form.version,
        content_hash=calculate_content_hash(context, wording),
        fields=context.fields,
        participant_ids=context.participant_ids,
        participants=[context.users[user_id] for user_id in context.participant_ids],
        signers=[context.users[user_id] for user_id in form.signer_ids],
        signatures=sorted(
            context.signatures.values(), key=lambda signature: signature.signed_at
        ),
        pdf_path=form.pdf_path,
        corrects_form_id=form.corrects_form_id,
        corrected_copy_id=(
            await find_corrected_copy_id(transaction, context.principal, form.id)
            if form.status == FormStatus.SIGNED
            else None
        ),
        recommendation_options=build_recommendation_options(context),
        admit_by=calculate_admit_by_date(get_recommendations(context)),
        allowed_actions=list_allowed_actions(context),
        checks=run_checks(context) if is_awaiting_signature(context) else [],
    )


async def get_form(
    transaction: Transaction, principal: Principal, form_id: UUID, wording: FormWording
) -> FormDetail:
    context = await load_form(transaction, principal, form_id)
    audit_form_action(transaction, context, "form.read")
    return await build_form_detail(transaction, context, wording)
