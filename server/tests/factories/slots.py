from datetime import timedelta

from tercet.availability.models import AvailabilitySlot, LeavePeriod
from tests.factories.postcodes import get_location
from tests.factories.rows import save_row
from tests.fakes import START_TIME


async def create_slot(session, doctor, start=START_TIME, postcode="SE5 8AZ", **fields):
    defaults = {
        "doctor_id": doctor.id,
        "start": start,
        "end": start + timedelta(hours=8),
        **get_location(postcode),
    }
    return await save_row(session, AvailabilitySlot(**defaults | fields))


async def create_leave(session, doctor):
    start = START_TIME + timedelta(weeks=20)
    leave = LeavePeriod(
        doctor_id=doctor.id, start=start, end=start + timedelta(1), cleared_slots=[]
    )
    return await save_row(session, leave)
