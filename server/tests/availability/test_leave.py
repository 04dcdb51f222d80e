from sqlalchemy import select

from tercet.bookings.models import Booking, BookingStatus
from tests.factories.assessments import create_booked_assessment
from tests.factories.slots import create_slot
from tests.factories.users import create_amhp


def clear_dates(client, start_date, end_date):
    body = {"startDate": start_date, "endDate": end_date}
    return client.post("/slots/clear", json=body)


async def test_leave_deletes_slots_on_its_first_and_last_day(
    client, create_slot_ids, list_slot_values
):
    slot_ids = await create_slot_ids(occurrenceCount=4)

    await clear_dates(client, "2027-01-20", "2027-01-27")

    assert await list_slot_values("id") == [slot_ids[0], slot_ids[3]]


async def test_leave_shortens_overnight_slots_at_london_midnight(
    client, post_slot, list_slot_values
):
    await post_slot("2027-06-07T20:00+01:00", "2027-06-08T08:00+01:00", weekdays=[1, 2])

    await clear_dates(client, "2027-06-08", "2027-06-08")

    assert (await list_slot_values("end"))[0] == "2027-06-07T23:00:00Z"
    assert (await list_slot_values("start"))[1] == "2027-06-08T23:00:00Z"


async def test_leave_keeps_bookings(session, client, doctor):
    await create_slot(session, doctor)
    await create_booked_assessment(session, await create_amhp(session), [doctor])

    await clear_dates(client, "2027-01-12", "2027-01-12")

    assert await session.scalar(select(Booking.status)) == BookingStatus.ACCEPTED


async def test_leave_cannot_end_before_it_starts(client):
    response = await clear_dates(client, "2027-01-20", "2027-01-19")

    assert response.status_code == 422
    assert response.json()["errors"][0]["field"] == "endDate"
