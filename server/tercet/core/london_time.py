"""Conversions between instants and the Europe/London calendar."""

from datetime import UTC, date, datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, cast, func

LONDON = ZoneInfo("Europe/London")


def get_london_date(instant: datetime) -> date:
    return instant.astimezone(LONDON).date()


def resolve_london_time(day: date, wall_time: time = time.min) -> datetime:
    """Return the UTC instant of `wall_time` on `day` in Europe/London.

    An ambiguous time resolves to the earlier instant. A nonexistent time moves
    forward one hour.
    """
    return datetime.combine(day, wall_time.replace(fold=0), LONDON).astimezone(UTC)


def build_london_time(instant: SQLColumnExpression[Any]) -> ColumnElement[datetime]:
    return func.timezone(LONDON.key, instant, type_=DateTime)


def build_london_date(instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
    """Build the SQL equivalent of `get_london_date`."""
    return cast(build_london_time(instant), Date)
