"""An organisation's reports. PostgreSQL does all of the aggregation."""

from datetime import date
from itertools import zip_longest
from uuid import UUID

from sqlalchemy import Float, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from tercet.assessments.models import Assessment
from tercet.audit.models import AuditEntry
from tercet.claims.models import Claim
from tercet.core.date_range import build_date_range_match
from tercet.core.london_time import build_london_time, get_london_date
from tercet.core.transaction import Transaction
from tercet.organisations.models import PAYER_TYPES, Organisation, OrganisationType
from tercet.reports.periods import (
    Period,
    fetch_monthly_figures,
    resolve_period,
)
from tercet.reports.schemas import (
    FillTimeBucket,
    FillTimeReport,
    HourlySearches,
    Reports,
    SearchReport,
    SpendReport,
)
from tercet.users.principal import Principal

BUCKET_START_MINUTES = [0, 5, 15, 30, 60, 120]


async def build_fill_time_report(
    session: AsyncSession, org_id: UUID, period: Period
) -> FillTimeReport:
    is_in_report = (Assessment.org_id == org_id) & build_date_range_match(
        Assessment.first_requested_at, period.first_date, period.last_date
    )
    duration = Assessment.filled_at - Assessment.first_requested_at
    minutes = func.date_part("epoch", duration, type_=Float) / 60
    figures = await fetch_monthly_figures(
        session,
        select(
            func.count().label("requested_count"),
            func.count(Assessment.filled_at).label("filled_count"),
            func.percentile_cont(0.5).within_group(minutes).label("median_minutes"),
            func.percentile_disc(0.9).within_group(minutes).label("p90_minutes"),
        ).where(is_in_report),
        build_london_time(Assessment.first_requested_at),
        period,
    )
    bucket_number = func.width_bucket(minutes, cast(BUCKET_START_MINUTES, ARRAY(Float)))
    rows = await session.execute(
        select(bucket_number, func.count()).where(is_in_report).group_by(bucket_number)
    )
    counts_by_bucket = dict(rows.all())
    bounds = zip_longest(BUCKET_START_MINUTES, BUCKET_START_MINUTES[1:])
    buckets = [
        FillTimeBucket(
            min_minutes=start,
            max_minutes=end,
            assessment_count=counts_by_bucket.get(number, 0),
        )
        for number, (start, end) in enumerate(bounds, start=1)
    ]
    return FillTimeReport(**figures, buckets=buckets)


async def build_search_report(
    session: AsyncSession, org_id: UUID, period: Period
) -> SearchReport:
    local_time = build_london_time(AuditEntry.at)
    is_empty = AuditEntry.details.contains({"resultCount": 0})
    rows = await session.execute(
        select(
            func.date_part("isodow", local_time).label("weekday"),
            func.date_part("hour", local_time).label("hour"),
            func.count().label("search_count"),
            func.count().filter(is_empty).label("empty_search_count"),
        )
        .where(
            AuditEntry.org_id == org_id,
            AuditEntry.entity == "search",
            AuditEntry.action == "search.performed",
            build_date_range_match(AuditEntry.at, period.first_date, period.last_date),
        )
        .group_by("weekday", "hour")
        .order_by("weekday", "hour")
    )
    hours = [HourlySearches.model_validate(row) for row in rows]
    return SearchReport(
        search_count=sum(hour.search_count for hour in hours),
        empty_search_count=sum(hour.empty_search_count for hour in hours),
        hours=hours,
    )


async def build_spend_report(
    session: AsyncSession, org_id: UUID, period: Period
) -> SpendReport:
    figures = await fetch_monthly_figures(
        session,
        select(
            func.count().label("claim_count"),
            func.sum(Claim.fee_pence).label("fee_pence"),
            func.sum(Claim.mileage_pence).label("mileage_pence"),
            func.sum(Claim.expenses_pence).label("expenses_pence"),
            func.sum(Claim.total_pence).label("total_pence"),
            func.percentile_cont(0.5)
            .within_group(cast(Claim.days_to_pay, Float))
            .label("median_days_to_pay"),
        ).where(
            Claim.paying_org_id == org_id,
            Claim.paid_on.between(period.first_date, period.last_date),
        ),
        Claim.paid_on,
        period,
    )
    return SpendReport(**figures)


async def get_reports(
    transaction: Transaction,
    admin: Principal,
    first_date: date | None,
    last_date: date | None,
) -> Reports:
    session, org_id = transaction.session, admin.org_id
    period = resolve_period(first_date, last_date, get_london_date(transaction.now))
    organisation = await session.get_one(Organisation, org_id)
    reports = Reports()
    if organisation.type != OrganisationType.PAYING:
        reports.fill_times = await build_fill_time_report(session, org_id, period)
        reports.searches = await build_search_report(session, org_id, period)
    if organisation.type in PAYER_TYPES:
        reports.spend = await build_spend_report(session, org_id, period)
    return reports
