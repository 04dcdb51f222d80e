"""Pure rules on slot intervals: validity, overlap and weekly recurrence."""

from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from tercet.availability.models import MAX_SLOT_DURATION
from tercet.core.errors import ConflictError, InvalidInputError
from tercet.core.london_time import LONDON, get_london_date, resolve_london_time

DAYS_PER_WEEK = 7
MAX_WEEK_COUNT = 12


class Interval(NamedTuple):
    """The half-open interval [start, end), in UTC."""

    start: datetime
    end: datetime

    def overlaps_interval(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end


def require_valid_duration(interval: Interval) -> None:
    duration = interval.end - interval.start
    if duration <= timedelta():
        raise InvalidInputError(
            "slot_end_not_after_start", "end must be after start", field="end"
        )
    if duration > MAX_SLOT_DURATION:
        raise InvalidInputError(
            "slot_too_long",
            f"end must be at most 24 hours after start, got {duration}",
            field="end",
        )


def require_no_overlap(intervals: Iterable[Interval]) -> None:
    for earlier, later in pairwise(sorted(intervals)):
        if earlier.overlaps_interval(later):
            day = get_london_date(later.start).isoformat()
            raise ConflictError(
                "slot_overlap",
                f"planned slots must not overlap, but two do on {day}",
                params={"date": day},
            )


def shift_interval(template: Interval, day_count: int) -> Interval:
    """Move `template` by `day_count` days, keeping its London wall-clock times."""
    if day_count == 0:
        return template
    start, end = (
        resolve_london_time(local.date() + timedelta(days=day_count), local.time())
        for local in (instant.astimezone(LONDON) for instant in template)
    )
    if end <= start:
        # A nonexistent start time moved forward to or beyond the end time.
        end = start + (template.end - template.start)
    return Interval(start, min(end, start + MAX_SLOT_DURATION))


def expand_recurrence(
    template: Interval, week_count: int, weekdays: Collection[int] | None
) -> list[Interval]:
    """Repeat `template` on the ISO `weekdays`, which default to its own weekday."""
    first_day = get_london_date(template.start)
    weekdays = weekdays or [first_day.isoweekday()]
    return [
        shift_interval(template, day_count)
        for day_count in range(week_count * DAYS_PER_WEEK)
        if (first_day + timedelta(days=day_count)).isoweekday() in weekdays
    ]


def count_days_between(earlier: datetime, later: datetime) -> int:
    return (get_london_date(later) - get_london_date(earlier)).days
