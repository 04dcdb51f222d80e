"""Seeds weekly rotas that together cover every hour in every region."""

from datetime import date, time, timedelta
from uuid import uuid4

from dev.seed.directory import Region
from tercet.availability.models import AvailabilitySlot
from tercet.core.london_time import get_london_date, resolve_london_time
from tercet.core.transaction import Transaction
from tercet.postcodes.models import Postcode
from tercet.users.models import User

WEEK_COUNT = 12
SHIFTS = [(time(8), time(17)), (time(14), time(23)), (time(22), time(8))]


def build_rota(
    index: int, doctor: User, postcode: Postcode, first_day: date
) -> list[AvailabilitySlot]:
    """Rotate the shifts daily, so that any three consecutive doctors cover a day.

    Each group of three shares one rest day a week.
    """
    slots = []
    for day_offset in set(range(7)) - {(index // len(SHIFTS) + 5) % 7}:
        start_time, end_time = SHIFTS[(index + day_offset) % len(SHIFTS)]
        recurrence_group_id = uuid4()
        for week in range(WEEK_COUNT):
            day = first_day + timedelta(weeks=week, days=day_offset)
            end_day = day if end_time > start_time else day + timedelta(days=1)
            slots.append(
                AvailabilitySlot(
                    doctor_id=doctor.id,
                    start=resolve_london_time(day, start_time),
                    end=resolve_london_time(end_day, end_time),
                    postcode=postcode.postcode,
                    lat=postcode.lat,
                    lng=postcode.lng,
                    recurrence_group_id=recurrence_group_id,
                )
            )
    return slots


async def seed_slots(transaction: Transaction, regions: list[Region]) -> None:
    first_day = get_london_date(transaction.now) - timedelta(weeks=1)
    for region in regions:
        for index, doctor in enumerate(region.doctors):
            rota = build_rota(index, doctor, region.postcodes[index], first_day)
            transaction.session.add_all(rota)
