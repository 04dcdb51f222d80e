import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tercet.audit.models import AuditEntry
from tests.factories.postcodes import get_location
from tests.factories.slots import create_slot
from tests.factories.users import create_doctor


async def test_slot_takes_the_coordinates_of_a_postcode_as_typed(post_slot):
    response = await post_slot(postcode=" br14nf")

    assert response.status_code == 201
    [slot] = response.json()["items"]
    assert slot.items() >= get_location("BR1 4NF").items()


async def test_overnight_slot_of_24_hours_is_one_slot(post_slot, list_slot_values):
    await post_slot(end="2027-01-14T09:00Z")

    assert await list_slot_values("end") == ["2027-01-14T09:00:00Z"]


@pytest.mark.parametrize(
    ("fields", "field", "code"),
    [
        ({"end": "2027-01-13T08:00Z"}, "end", "slot_end_not_after_start"),
        ({"end": "2027-01-13T09:00Z"}, "end", "slot_end_not_after_start"),
        ({"end": "2027-01-14T09:01Z"}, "end", "slot_too_long"),
        ({"postcode": "SE5"}, "postcode", "invalid_postcode"),
        ({"postcode": "ZZ9 9ZZ"}, "postcode", "unknown_postcode"),
        ({"occurrenceCount": 13}, "occurrenceCount", "less_than_equal"),
        ({"weekdays": [8]}, "weekdays.0", "less_than_equal"),
        ({"occurrenceIds": [str(uuid4())] * 2}, "occurrenceIds", "duplicate_slot_id"),
        ({"isAvailableNow": True}, "start", "available_now_in_future"),
        (
            {"isAvailableNow": True, "occurrenceCount": 2},
            "occurrenceCount",
            "available_now_recurring",
        ),
    ],
)
async def test_invalid_slot_is_refused_and_not_saved(
    post_slot, list_slot_values, fields, field, code
):
    response = await post_slot(**fields)

    [error] = response.json()["errors"]
    assert (response.status_code, error["field"], error["code"]) == (422, field, code)
    assert await list_slot_values("id") == []


async def test_series_takes_the_client_ids_in_start_order(post_slot, list_slot_values):
    occurrence_ids = [str(uuid4()) for _ in range(4)]

    await post_slot(occurrenceCount=2, weekdays=[3, 4], occurrenceIds=occurrence_ids)

    assert await list_slot_values("id") == occurrence_ids


@pytest.mark.parametrize("occurrence_count", [1, 3])
async def test_retried_create_returns_the_first_slots(post_slot, occurrence_count):
    fields = {"id": str(uuid4()), "occurrenceCount": occurrence_count}
    first_response = await post_slot(**fields)

    response = await post_slot(**fields)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_id_of_another_doctors_slot_is_a_conflict(session, post_slot):
    slot = await create_slot(session, await create_doctor(session))

    response = await post_slot(id=str(slot.id))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_slot_id")


async def test_overlap_refuses_the_whole_series_and_names_the_date(
    post_slot, create_slot_ids, list_slot_values
):
    slot_ids = await create_slot_ids("2027-01-27T16:00Z", "2027-01-27T18:00Z")

    response = await post_slot(occurrenceCount=4)

    assert (response.status_code, response.json()["code"]) == (409, "slot_overlap")
    assert response.json()["params"] == {"date": "2027-01-27"}
    assert await list_slot_values("id") == slot_ids


async def test_slot_can_start_when_another_ends(post_slot):
    await post_slot()

    response = await post_slot("2027-01-13T17:00Z", "2027-01-13T20:00Z")

    assert response.status_code == 201


async def test_concurrent_overlapping_slots_create_one(post_slot):
    responses = await asyncio.gather(*(post_slot() for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 4


async def test_database_refuses_overlapping_planned_slots(session, doctor):
    await create_slot(session, doctor)

    with pytest.raises(IntegrityError, match="ex_availability_slots_overlap"):
        await create_slot(session, doctor)


async def test_available_now_can_overlap_a_planned_slot(session, doctor, post_slot):
    await create_slot(session, doctor)

    response = await post_slot(
        "2027-01-12T14:00Z", "2027-01-12T20:00Z", isAvailableNow=True
    )

    assert response.status_code == 201


async def test_available_now_starts_at_once_when_the_device_clock_is_ahead(
    post_slot, list_slot_values
):
    await post_slot("2027-01-12T14:03Z", "2027-01-12T20:00Z", isAvailableNow=True)

    assert await list_slot_values("start") == ["2027-01-12T14:00:00Z"]


async def test_available_now_replaces_the_active_one(
    session, doctor, post_slot, list_slot_values
):
    await create_slot(session, doctor, is_available_now=True)

    await post_slot("2027-01-12T14:00Z", "2027-01-12T15:00Z", isAvailableNow=True)

    assert await list_slot_values("end") == ["2027-01-12T15:00:00Z"]


async def test_available_now_that_syncs_after_its_end_keeps_the_active_one(
    session, doctor, post_slot, list_slot_values
):
    active_slot = await create_slot(session, doctor, is_available_now=True)

    await post_slot("2027-01-12T08:00Z", "2027-01-12T09:00Z", isAvailableNow=True)

    assert str(active_slot.id) in await list_slot_values("id")


async def test_series_is_audited_once(session, doctor, post_slot):
    await post_slot(occurrenceCount=3)

    entry = (await session.scalars(select(AuditEntry))).one()
    assert (entry.actor_id, entry.action) == (doctor.id, "slot.created")
    assert entry.details == {"count": 3}


async def test_list_includes_a_slot_that_began_before_the_range(
    create_slot_ids, list_slot_values
):
    slot_ids = await create_slot_ids(
        "2027-01-13T20:00Z", "2027-01-14T08:00Z", occurrenceCount=3
    )
    params = {"from": "2027-01-21T00:00Z", "to": "2027-01-27T20:00Z"}

    assert await list_slot_values("id", **params) == [slot_ids[1]]


async def test_list_excludes_other_doctors(session, list_slot_values):
    await create_slot(session, await create_doctor(session))

    assert await list_slot_values("id") == []
