"""Finds the rates that apply on a date."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from tercet.core.transaction import Transaction
from tercet.organisations.models import RateSchedule
from tercet.organisations.schemas import Rates

EMPTY_RATES = Rates(effective_from=date.min, fee_rates={}, mileage_rate_pence=0)

RATES_STATEMENT = select(
    RateSchedule.org_id,
    RateSchedule.effective_from,
    RateSchedule.fee_rates,
    RateSchedule.mileage_rate_pence,
).order_by(RateSchedule.effective_from.desc())


def get_effective_rates(schedules: Sequence[Rates], day: date) -> Rates:
    """Select from `schedules`, latest first. The earliest covers all earlier days."""
    earliest = schedules[-1] if schedules else EMPTY_RATES
    return next((rates for rates in schedules if rates.effective_from <= day), earliest)


async def fetch_rate_schedules(transaction: Transaction, org_id: UUID) -> list[Rates]:
    rows = await transaction.session.execute(
        RATES_STATEMENT.where(RateSchedule.org_id == org_id)
    )
    return [Rates.model_validate(row) for row in rows]
