from uuid import uuid4

from sqlalchemy import select

from tercet.bookings.models import Booking, BookingStatus
from tests.factories.assessments import create_booked_assessment
from tests.factories.slots import create_slot
from tests.factories.users import create_amhp


def clear_dates(client, start_date, end_date, **fields):
    body = {"startDate": start_date, "endDate": end_date} | fields
    return client.post("/slots/clear", json=body)


async def list_leave_periods(client):
    return (await client.get("/leave-periods")).json()["items"]


async def cancel_first_leave(client):
    leave, *_ = await list_leave_periods(client)
    (await client.delete(f"/leave-periods/{leave['id']}")).raise_for_status()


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


async def test_leave_is_listed_from_london_midnight_to_midnight(client):
    await clear_dates(client, "2027-06-08", "2027-06-09")

    (leave,) = await list_leave_periods(client)

    assert leave["start"] == "2027-06-07T23:00:00Z"
    assert leave["end"] == "2027-06-09T23:00:00Z"


async def test_new_series_does_not_repeat_during_leave(
    client, post_slot, list_slot_values
):
    await clear_dates(client, "2027-01-20", "2027-01-20")

    await post_slot(occurrenceCount=3)

    starts = await list_slot_values("start")
    assert starts == ["2027-01-13T09:00:00Z", "2027-01-27T09:00:00Z"]


async def test_leave_retried_with_its_id_is_recorded_once(client):
    leave_id = str(uuid4())
    await clear_dates(client, "2027-01-20", "2027-01-21", id=leave_id)

    response = await clear_dates(client, "2027-01-20", "2027-01-21", id=leave_id)

    assert response.is_success
    assert [leave["id"] for leave in await list_leave_periods(client)] == [leave_id]


async def test_cancelling_leave_restores_deleted_and_shortened_slots(
    client, post_slot, list_slot_values
):
    await post_slot("2027-01-18T20:00Z", "2027-01-19T08:00Z", weekdays=[1, 2, 3])
    fields = ["start", "end", "postcode", "recurrenceGroupId"]
    expected = [await list_slot_values(field) for field in fields]
    await clear_dates(client, "2027-01-19", "2027-01-20")

    await cancel_first_leave(client)

    assert [await list_slot_values(field) for field in fields] == expected
    assert await list_leave_periods(client) == []


async def test_cancelling_leave_keeps_a_newer_overlapping_slot(
    client, create_slot_ids, list_slot_values
):
    await create_slot_ids()
    await clear_dates(client, "2027-01-13", "2027-01-13")
    newer_ids = await create_slot_ids("2027-01-13T12:00Z", "2027-01-13T13:00Z")

    await cancel_first_leave(client)

    assert await list_slot_values("id") == newer_ids


async def test_cancelling_leave_restores_no_slot_during_other_leave(
    client, post_slot, list_slot_values
):
    await post_slot(weekdays=[3, 4])
    await clear_dates(client, "2027-01-13", "2027-01-14")
    await clear_dates(client, "2027-01-14", "2027-01-15")

    await cancel_first_leave(client)

    assert await list_slot_values("start") == ["2027-01-13T09:00:00Z"]
