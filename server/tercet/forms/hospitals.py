"""Suggests the hospitals that an organisation's signed forms have named."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tercet.core.pagination import Page
from tercet.core.transaction import Transaction
from tercet.forms.comparison import build_comparison_key
from tercet.forms.context import FormContext, load_form
from tercet.forms.models import Hospital
from tercet.forms.schemas import HospitalSuggestion
from tercet.users.principal import Principal

MAX_SUGGESTION_COUNT = 100


async def record_hospitals(transaction: Transaction, context: FormContext) -> None:
    fields = context.fields
    names = filter(None, [fields.hospital_name, *fields.treatment_hospitals])
    names_by_key = {build_comparison_key(name): name for name in names}
    if not names_by_key:
        return
    statement = insert(Hospital).values(
        [
            {
                "org_id": context.assessment.org_id,
                "comparison_key": key,
                "name": name,
                "address": fields.hospital_address,
                "use_count": 1,
            }
            # A consistent row order prevents deadlocks.
            for key, name in sorted(names_by_key.items())
        ]
    )
    await transaction.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Hospital.org_id, Hospital.comparison_key],
            set_={
                # A recommendation names a hospital without its address.
                "address": func.coalesce(
                    func.nullif(statement.excluded.address, ""), Hospital.address
                ),
                "use_count": Hospital.use_count + 1,
            },
        )
    )


async def list_hospital_suggestions(
    transaction: Transaction, principal: Principal, form_id: UUID
) -> Page[HospitalSuggestion]:
    """Return the hospitals recommended for this patient, then the most used."""
    context = await load_form(transaction, principal, form_id)
    recommended_keys = [
        build_comparison_key(name)
        for recommendation in context.signed_recommendations
        for name in recommendation.treatment_hospitals
    ]
    rows = await transaction.session.execute(
        select(Hospital.name, Hospital.address)
        .where(Hospital.org_id == context.assessment.org_id)
        .order_by(
            Hospital.comparison_key.not_in(recommended_keys),
            Hospital.use_count.desc(),
            Hospital.name,
        )
        .limit(MAX_SUGGESTION_COUNT)
    )
    return Page(items=[HospitalSuggestion.model_validate(row) for row in rows])
