"""The figures above a doctor's list of claims and a payer's inbox."""

from datetime import date

from sqlalchemy import bindparam, func, select

from tercet.claims.models import Claim, ClaimQueue
from tercet.claims.schemas import (
    ClaimSubtotal,
    DoctorClaimTotals,
    InboxTotals,
    PayerSubtotal,
)
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.principal import Principal

# A fixed sample keeps the cost of the median independent of the payer's size.
RECENT_PAYMENT_LIMIT = 200

IS_AWAITING_PAYMENT = Claim.queue.in_([ClaimQueue.TO_REVIEW, ClaimQueue.APPROVED])

DOCTOR_TOTALS_STATEMENT = (
    select(
        Organisation.id.label("paying_org_id"),
        Organisation.name.label("paying_org_name"),
        func.count().filter(IS_AWAITING_PAYMENT).label("claim_count"),
        func.sum(Claim.total_pence).filter(IS_AWAITING_PAYMENT).label("total_pence"),
        func.min(Claim.submitted_at)
        .filter(IS_AWAITING_PAYMENT)
        .label("oldest_submitted_at"),
        func.sum(Claim.total_pence)
        .filter(Claim.paid_on >= bindparam("tax_year_starts_on"))
        .label("paid_pence"),
    )
    .join(Claim, Claim.paying_org_id == Organisation.id)
    .where(Claim.doctor_id == bindparam("doctor_id"))
    .group_by(Organisation.id)
    .order_by(Organisation.name)
)

QUEUE_TOTALS_STATEMENT = (
    select(
        Claim.queue,
        func.count().label("claim_count"),
        func.sum(Claim.total_pence).label("total_pence"),
    )
    .where(Claim.paying_org_id == bindparam("org_id"), IS_AWAITING_PAYMENT)
    .group_by(Claim.queue)
)

RECENT_PAYMENTS = (
    select(Claim.days_to_pay)
    .where(Claim.paying_org_id == bindparam("org_id"), Claim.paid_on.is_not(None))
    .order_by(Claim.paid_on.desc())
    .limit(RECENT_PAYMENT_LIMIT)
    .subquery()
)

DAYS_TO_PAY_STATEMENT = select(
    func.percentile_disc(0.5).within_group(RECENT_PAYMENTS.c.days_to_pay), func.count()
).select_from(RECENT_PAYMENTS)


def get_tax_year_start(day: date) -> date:
    """Return the 6 April on which the UK tax year of `day` starts."""
    start = date(day.year, 4, 6)
    return start if start <= day else start.replace(year=day.year - 1)


async def get_doctor_totals(
    transaction: Transaction, doctor: Principal
) -> DoctorClaimTotals:
    tax_year_starts_on = get_tax_year_start(get_london_date(transaction.now))
    result = await transaction.session.execute(
        DOCTOR_TOTALS_STATEMENT,
        {"doctor_id": doctor.id, "tax_year_starts_on": tax_year_starts_on},
    )
    rows = result.all()
    subtotals = [PayerSubtotal.model_validate(row) for row in rows if row.claim_count]
    return DoctorClaimTotals(
        awaiting_payment_pence=sum(subtotal.total_pence for subtotal in subtotals),
        awaiting_payment_by_payer=subtotals,
        paid_this_tax_year_pence=sum(row.paid_pence or 0 for row in rows),
        tax_year_starts_on=tax_year_starts_on,
    )


async def get_inbox_totals(transaction: Transaction, admin: Principal) -> InboxTotals:
    parameters = {"org_id": admin.org_id}
    subtotals = dict.fromkeys(ClaimQueue, ClaimSubtotal(claim_count=0, total_pence=0))
    for row in await transaction.session.execute(QUEUE_TOTALS_STATEMENT, parameters):
        subtotals[row.queue] = ClaimSubtotal.model_validate(row)
    result = await transaction.session.execute(DAYS_TO_PAY_STATEMENT, parameters)
    median_days_to_pay, recent_payment_count = result.one()
    return InboxTotals(
        to_review=subtotals[ClaimQueue.TO_REVIEW],
        approved=subtotals[ClaimQueue.APPROVED],
        median_days_to_pay=median_days_to_pay,
        recent_payment_count=recent_payment_count,
    )
