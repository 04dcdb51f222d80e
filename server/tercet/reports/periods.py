from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    Date,
    DateTime,
    Select,
    SQLColumnExpression,
    cast,
    func,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tercet.core.date_range import require_ordered_dates
from tercet.core.errors import InvalidInputError

DEFAULT_DAY_COUNT = 365
MAX_DAY_COUNT = 3 * 366


@dataclass(frozen=True)
class Period:
    """Inclusive dates in Europe/London."""

    first_date: date
    last_date: date

    def list_months(self) -> list[date]:
        first_index, last_index = (
            day.year * 12 + day.month - 1 for day in (self.first_date, self.last_date)
        )
        return [
            date(index // 12, index % 12 + 1, 1)
            for index in range(first_index, last_index + 1)
        ]


def resolve_period(
    first_date: date | None, last_date: date | None, today: date
) -> Period:
    last_date = last_date or today
    first_date = first_date or last_date - timedelta(days=DEFAULT_DAY_COUNT - 1)
    require_ordered_dates(first_date, last_date)
    day_count = (last_date - first_date).days + 1
    if day_count > MAX_DAY_COUNT:
        raise InvalidInputError(
            "report_period_too_long",
            f"from and to must span at most {MAX_DAY_COUNT} days, got {day_count}",
            field="from",
        )
    return Period(first_date, last_date)


async def fetch_monthly_figures(
    session: AsyncSession,
    aggregates: Select[*tuple[Any, ...]],
    local_time: SQLColumnExpression[Any],
    period: Period,
) -> dict[str, Any]:
    """Evaluate `aggregates` as a `total` and for each of the period's `months`.

    Null figures are omitted, so that the response model's defaults apply.
    """
    month = cast(func.date_trunc("month", cast(local_time, DateTime)), Date)
    result = await session.execute(
        aggregates.add_columns(month.label("month")).group_by(func.rollup(month))
    )
    figures_by_month = {
        row["month"]: {name: value for name, value in row.items() if value is not None}
        for row in result.mappings()
    }
    return {
        "total": figures_by_month[None],
        "months": [
            figures_by_month.get(first_day, {"month": first_day})
            for first_day in period.list_months()
        ],
    }
