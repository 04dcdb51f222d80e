"""Calculates a claim's amounts from its payer's rates."""

from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select

from tercet.claims.models import Claim, ClaimStatus
from tercet.core.errors import InvalidInputError
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.organisations.rates import fetch_rate_schedules, get_effective_rates
from tercet.organisations.schemas import Rates


def calculate_mileage_pence(mile_tenths: int, mileage_rate_pence: int) -> int:
    """Multiply in integers, rounding half a penny up."""
    return (mile_tenths * mileage_rate_pence + 5) // 10


def price_claim(claim: Claim, schedules: Sequence[Rates]) -> None:
    """Set the amounts from the payer's `schedules` on the date of the assessment."""
    assessed_on = get_london_date(claim.assessed_at)
    rates = get_effective_rates(schedules, assessed_on)
    if not rates.fee_rates:
        raise InvalidInputError(
            "payer_without_rates",
            f"payingOrgId {claim.paying_org_id} is not a payer with fee rates",
            field="payingOrgId",
        )
    if claim.fee_type not in rates.fee_rates:
        raise InvalidInputError(
            "unknown_fee_type",
            f"feeType on {assessed_on} must be one of: {', '.join(rates.fee_rates)}",
            field="feeType",
        )
    claim.fee_pence = rates.fee_rates[claim.fee_type]
    claim.mileage_rate_pence = rates.mileage_rate_pence
    claim.mileage_pence = calculate_mileage_pence(
        claim.mile_tenths, rates.mileage_rate_pence
    )
    claim.total_pence = claim.fee_pence + claim.mileage_pence + claim.expenses_pence


async def reprice_draft_claims(transaction: Transaction, org_id: UUID) -> None:
    """Apply a payer's changed rates to the drafts that are addressed to it."""
    schedules = await fetch_rate_schedules(transaction, org_id)
    drafts = await transaction.session.scalars(
        select(Claim)
        .where(
            Claim.paying_org_id == org_id,
            Claim.queue.is_(None),
            Claim.status == ClaimStatus.DRAFT,
        )
        .order_by(Claim.id)
        .with_for_update(key_share=True)
    )
    for claim in drafts:
        # A draft whose fee type was removed keeps its amounts; submission refuses it.
        with suppress(InvalidInputError):
            price_claim(claim, schedules)
        if transaction.session.is_modified(claim):
            claim.version += 1
            transaction.emit_event(
                "claim:changed", [claim.doctor_id], {"claimId": claim.id}
            )
