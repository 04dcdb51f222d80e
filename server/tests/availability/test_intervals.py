from datetime import datetime

import pytest

from tercet.availability.intervals import Interval, expand_recurrence, shift_interval


def parse_interval(text):
    return Interval(*map(datetime.fromisoformat, text.split("/")))


def test_twelfth_weekly_occurrence_keeps_its_wall_clock_time():
    template = parse_interval("2027-01-11T09:00Z/2027-01-11T17:00Z")

    occurrences = expand_recurrence(template, 12, None)

    assert len(occurrences) == 12
    assert occurrences[-1] == parse_interval("2027-03-29T09:00+01/2027-03-29T17:00+01")


def test_recurrence_covers_each_chosen_weekday_from_the_start_date():
    wednesday = parse_interval("2027-01-13T09:00Z/2027-01-13T17:00Z")

    occurrences = expand_recurrence(wednesday, 2, [1, 5])

    assert [occurrence.start.day for occurrence in occurrences] == [15, 18, 22, 25]


@pytest.mark.parametrize(
    ("template", "expected"),
    [
        pytest.param(
            "2027-10-23T09:00+01/2027-10-24T09:00+01",
            "2027-10-30T09:00+01/2027-10-31T08:00Z",
            id="25 hours are cut to 24",
        ),
        pytest.param(
            "2027-03-20T20:00Z/2027-03-21T08:00Z",
            "2027-03-27T20:00Z/2027-03-28T08:00+01",
            id="an overnight slot loses the skipped hour",
        ),
        pytest.param(
            "2027-10-24T01:30+01/2027-10-24T06:00+01",
            "2027-10-31T01:30+01/2027-10-31T06:00Z",
            id="an ambiguous time is the earlier instant",
        ),
        pytest.param(
            "2027-03-21T01:30Z/2027-03-21T06:00Z",
            "2027-03-28T02:30+01/2027-03-28T06:00+01",
            id="a nonexistent time moves forward",
        ),
        pytest.param(
            "2027-03-21T01:30Z/2027-03-21T02:00Z",
            "2027-03-28T02:30+01/2027-03-28T03:00+01",
            id="a start that moves past the end keeps the duration",
        ),
    ],
)
def test_shift_interval_across_a_clock_change(template, expected):
    assert shift_interval(parse_interval(template), 7) == parse_interval(expected)
