"""Conversions between instants and the Europe/London calendar."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

LONDON = ZoneInfo("Europe/London")


def get_london_date(instant: datetime) -> date:
    return instant.astimezone(LONDON).date()


def resolve_london_time(day: date, wall_time: time = time.min) -> datetime:
    """Return the UTC instant of `wall_time` on `day` in Europe/London.

    An ambiguous time resolves to the earlier instant. A nonexistent time moves
    forward one hour.
    """
    return datetime.combine(day, wall_time.replace(fold=0), LONDON).astimezone(UTC)
