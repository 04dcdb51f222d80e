"""The settings that an admin manages for their own organisation."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tercet.audit.service import record_audit_entry
from tercet.claims.pricing import reprice_draft_claims
from tercet.core.errors import ConflictError, InvalidInputError, NotFoundError
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.organisations.models import PAYER_TYPES, Organisation, RateSchedule
from tercet.organisations.rates import (
    RATES_STATEMENT,
    fetch_rate_schedules,
    get_effective_rates,
)
from tercet.organisations.schemas import (
    OrganisationSettings,
    OrganisationUpdate,
    RateHistoryEntry,
)
from tercet.users.models import Membership, User
from tercet.users.principal import Principal

AUDIT_ACTIONS_BY_TOGGLE = {
    "forms_enabled": {
        True: "organisation.formsEnabled",
        False: "organisation.formsDisabled",
    },
    "is_second_factor_required": {
        True: "organisation.secondFactorRequired",
        False: "organisation.secondFactorMadeOptional",
    },
}


async def fetch_own_organisation(
    transaction: Transaction, admin: Principal, org_id: UUID, *, for_update: bool
) -> Organisation:
    if org_id != admin.org_id:
        raise NotFoundError("organisation", org_id)
    return await transaction.session.get_one(
        Organisation,
        org_id,
        with_for_update={"key_share": True} if for_update else None,
    )


async def get_settings(
    transaction: Transaction, admin: Principal, org_id: UUID
) -> OrganisationSettings:
    organisation = await fetch_own_organisation(
        transaction, admin, org_id, for_update=False
    )
    rows = await transaction.session.execute(
        RATES_STATEMENT.add_columns(
            RateSchedule.updated_at, User.name.label("updated_by_name")
        )
        .outerjoin(User, User.id == RateSchedule.updated_by_id)
        .where(RateSchedule.org_id == org_id)
    )
    schedules = [RateHistoryEntry.model_validate(row) for row in rows]
    current_rates = get_effective_rates(schedules, get_london_date(transaction.now))
    return OrganisationSettings(
        id=organisation.id,
        name=organisation.name,
        ods_code=organisation.ods_code,
        type=organisation.type,
        forms_enabled=organisation.forms_enabled,
        is_second_factor_required=organisation.is_second_factor_required,
        fee_rates=current_rates.fee_rates,
        mileage_rate_pence=current_rates.mileage_rate_pence,
        rate_schedules=schedules,
    )


async def update_toggles(
    transaction: Transaction,
    admin: Principal,
    organisation: Organisation,
    update: OrganisationUpdate,
) -> None:
    has_changed = False
    for toggle, actions in AUDIT_ACTIONS_BY_TOGGLE.items():
        value = getattr(update, toggle)
        if value not in {None, getattr(organisation, toggle)}:
            has_changed = True
            setattr(organisation, toggle, value)
            record_audit_entry(
                transaction,
                admin.id,
                actions[value],
                organisation.id,
                org_id=organisation.id,
            )
    if has_changed:
        for user_id in await transaction.session.scalars(
            select(Membership.user_id).where(Membership.org_id == organisation.id)
        ):
            transaction.emit_event("user:changed", [user_id], {"userId": user_id})


async def update_rates(
    transaction: Transaction,
    admin: Principal,
    organisation: Organisation,
    update: OrganisationUpdate,
) -> None:
    """Create or replace the schedule of one date. Omitted rates carry over."""
    if organisation.type not in PAYER_TYPES:
        raise InvalidInputError(
            "organisation_not_payer",
            f"rates require organisation type paying or both, got {organisation.type}",
        )
    effective_from = update.effective_from or get_london_date(transaction.now)
    schedules = await fetch_rate_schedules(transaction, organisation.id)
    changes = update.model_dump(
        include={"fee_rates", "mileage_rate_pence"}, exclude_none=True
    )
    rates = get_effective_rates(schedules, effective_from).model_copy(
        update=changes | {"effective_from": effective_from}
    )
    values = rates.model_dump() | {
        "updated_by_id": admin.id,
        "updated_at": transaction.now,
    }
    await transaction.session.execute(
        insert(RateSchedule)
        .values(org_id=organisation.id, **values)
        .on_conflict_do_update(index_elements=["org_id", "effective_from"], set_=values)
    )
    await reprice_draft_claims(transaction, organisation.id)
    record_audit_entry(
        transaction,
        admin.id,
        "organisation.ratesChanged",
        organisation.id,
        org_id=organisation.id,
        details=rates.model_dump(mode="json", by_alias=True),
    )


async def update_settings(
    transaction: Transaction, admin: Principal, org_id: UUID, update: OrganisationUpdate
) -> OrganisationSettings:
    organisation = await fetch_own_organisation(
        transaction, admin, org_id, for_update=True
    )
    await update_toggles(transaction, admin, organisation, update)
    if update.has_rates:
        await update_rates(transaction, admin, organisation, update)
    return await get_settings(transaction, admin, org_id)


async def delete_future_rates(
    transaction: Transaction, admin: Principal, org_id: UUID, effective_from: date
) -> None:
    await fetch_own_organisation(transaction, admin, org_id, for_update=True)
    schedules = await fetch_rate_schedules(transaction, org_id)
    schedule = await transaction.session.get(RateSchedule, (org_id, effective_from))
    if schedule is None:
        raise NotFoundError("rate schedule", effective_from)
    current_rates = get_effective_rates(schedules, get_london_date(transaction.now))
    if effective_from <= current_rates.effective_from:
        raise ConflictError(
            "rates_already_effective",
            f"the rates from {effective_from} have taken effect",
        )
    await transaction.session.delete(schedule)
    record_audit_entry(
        transaction,
        admin.id,
        "organisation.ratesCancelled",
        org_id,
        org_id=org_id,
        details={"effectiveFrom": effective_from.isoformat()},
    )
