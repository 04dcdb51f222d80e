from datetime import UTC, date, datetime, time

from tercet.core.london_time import get_london_date, resolve_london_time


def test_ambiguous_time_resolves_to_earlier_instant():
    instant = resolve_london_time(date(2027, 10, 31), time(1, 30))

    assert instant == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)


def test_nonexistent_time_moves_forward_one_hour():
    instant = resolve_london_time(date(2027, 3, 28), time(1, 30))

    assert instant == resolve_london_time(date(2027, 3, 28), time(2, 30))


def test_london_date_follows_summer_time():
    assert get_london_date(datetime(2027, 6, 30, 23, 30, tzinfo=UTC)) == date(
        2027, 7, 1
    )
