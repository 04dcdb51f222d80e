"""Filters by a range of Europe/London dates."""

from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from tercet.core.errors import InvalidInputError
from tercet.core.london_time import resolve_london_time


def require_ordered_dates(first_date: date | None, last_date: date | None) -> None:
    if first_date and last_date and last_date < first_date:
        raise InvalidInputError(
            "date_range_reversed",
            f"to must not be before from ({first_date}), got {last_date}",
            field="to",
        )


def build_date_range_match(
    instant: SQLColumnExpression[datetime | None],
    first_date: date | None,
    last_date: date | None,
) -> ColumnElement[bool]:
    """Match instants within the inclusive Europe/London dates. None is unbounded."""
    conditions = []
    if first_date:
        conditions.append(instant >= resolve_london_time(first_date))
    if last_date:
        conditions.append(instant < resolve_london_time(last_date + timedelta(days=1)))
    return and_(true(), *conditions)
