"""Statutory time limits. Instants are in UTC, so all periods are elapsed hours."""

from datetime import datetime, timedelta

from tercet.assessments.models import HoldingPower

LIMIT_HOURS = {
    HoldingPower.SECTION_135: 24,
    HoldingPower.SECTION_136: 24,
    HoldingPower.SECTION_5_2: 72,
    HoldingPower.SECTION_5_4: 6,
}

# Mental Health Act 1983, s.136B.
EXTENDABLE_POWERS = {HoldingPower.SECTION_135, HoldingPower.SECTION_136}
MAX_EXTENSION_HOURS = 12

FIRST_REMINDER_OFFSET = timedelta(hours=4)
FINAL_REMINDER_OFFSET = timedelta(hours=1)


def calculate_deadline(
    power: HoldingPower, started_at: datetime, extension_hours: int | None = None
) -> datetime:
    return started_at + timedelta(hours=LIMIT_HOURS[power] + (extension_hours or 0))


def calculate_extension_cutoff(
    power: HoldingPower | None, started_at: datetime | None
) -> datetime | None:
    """Return the instant before which `power` can be extended, if it ever can."""
    if power is None or started_at is None or power not in EXTENDABLE_POWERS:
        return None
    return calculate_deadline(power, started_at)
