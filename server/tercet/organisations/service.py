"""The directory of organisations."""

import re
from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tercet.audit.service import record_audit_entry
from tercet.core.errors import ConflictError, InvalidInputError
from tercet.core.london_time import get_london_date
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.organisations.models import (
    PAYER_TYPES,
    Organisation,
    OrganisationType,
    RateSchedule,
)
from tercet.organisations.rates import RATES_STATEMENT, get_effective_rates
from tercet.organisations.schemas import (
    DirectoryOrganisation,
    PublicOrganisation,
    Rates,
)
from tercet.users.models import UserStatus
from tercet.users.principal import Principal

MAX_NAME_LENGTH = 200
ODS_CODE_PATTERN = re.compile(r"[A-Z0-9]{3,10}")

OrganisationPage = Page[DirectoryOrganisation | PublicOrganisation]


async def create_organisation(
    transaction: Transaction,
    name: str,
    ods_code: str,
    organisation_type: OrganisationType,
) -> Organisation:
    name, ods_code = " ".join(name.split()), ods_code.strip().upper()
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise InvalidInputError(
            "invalid_organisation_name",
            f"name must have 1 to {MAX_NAME_LENGTH} characters, got {len(name)}",
        )
    if not ODS_CODE_PATTERN.fullmatch(ods_code):
        raise InvalidInputError(
            "invalid_ods_code",
            f"ODS code must have 3 to 10 letters or digits, got {ods_code!r}",
        )
    organisation = await transaction.session.scalar(
        insert(Organisation)
        .values(
            name=name,
            ods_code=ods_code,
            type=organisation_type,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Organisation)
    )
    if organisation is None:
        raise ConflictError(
            "ods_code_in_use", f"an organisation with ODS code {ods_code} exists"
        )
    record_audit_entry(
        transaction,
        None,
        "organisation.created",
        organisation.id,
        org_id=organisation.id,
    )
    return organisation


async def list_organisations(
    transaction: Transaction,
    principal: Principal | None,
    page_request: PageRequest,
    is_payer: bool | None,
) -> OrganisationPage:
    """List organisations by name. Only verified users receive the rates."""
    statement = select(
        Organisation.id,
        Organisation.name,
        Organisation.ods_code,
        Organisation.type,
        Organisation.forms_enabled,
    )
    if is_payer is not None:
        statement = statement.where(Organisation.type.in_(PAYER_TYPES) == is_payer)
    page = await fetch_page(
        transaction.session,
        statement,
        page_request,
        sort_columns=[Organisation.name, Organisation.id],
        convert_row=lambda row: row._asdict(),
    )
    if principal is None or principal.status != UserStatus.VERIFIED:
        return OrganisationPage(
            items=[PublicOrganisation.model_validate(item) for item in page.items],
            next_cursor=page.next_cursor,
        )

    schedules_by_org_id: defaultdict[UUID, list[Rates]] = defaultdict(list)
    org_ids = [item["id"] for item in page.items]
    for row in await transaction.session.execute(
        RATES_STATEMENT.where(RateSchedule.org_id.in_(org_ids))
    ):
        schedules_by_org_id[row.org_id].append(Rates.model_validate(row))

    directory = OrganisationPage(items=[], next_cursor=page.next_cursor)
    today = get_london_date(transaction.now)
    for item in page.items:
        schedules = schedules_by_org_id[item["id"]]
        current_rates = get_effective_rates(schedules, today)
        directory.items.append(
            DirectoryOrganisation(
                **item,
                fee_rates=current_rates.fee_rates,
                mileage_rate_pence=current_rates.mileage_rate_pence,
                rate_schedules=schedules,
            )
        )
    return directory
