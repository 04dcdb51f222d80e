from uuid import uuid4


def extend_series(client, slot_id, **body):
    return client.post(f"/slots/{slot_id}/extend", json=body)


async def test_extension_adds_twelve_weeks_of_each_weekday(
    client, create_slot_ids, list_slot_values
):
    slot_ids = await create_slot_ids(occurrenceCount=2, weekdays=[3, 5])

    await extend_series(client, slot_ids[-1])

    starts = await list_slot_values("start")
    assert len(starts) == 28
    assert starts[-2:] == ["2027-04-14T08:00:00Z", "2027-04-16T08:00:00Z"]


async def test_extension_skips_a_planned_slot_and_its_id(client, create_slot_ids):
    slot_ids = await create_slot_ids(occurrenceCount=2)
    await create_slot_ids("2027-01-27T12:00Z", "2027-01-27T13:00Z")
    occurrence_ids = [str(uuid4()) for _ in range(12)]

    response = await extend_series(client, slot_ids[0], occurrenceIds=occurrence_ids)

    assert [slot["id"] for slot in response.json()["items"]] == occurrence_ids[1:]


async def test_extension_skips_leave(client, create_slot_ids):
    slot_ids = await create_slot_ids(occurrenceCount=3)
    leave = {"startDate": "2027-01-25", "endDate": "2027-02-05"}
    await client.post("/slots/clear", json=leave)

    response = await extend_series(client, slot_ids[0])

    assert response.json()["items"][0]["start"] == "2027-02-10T09:00:00Z"


async def test_extension_repeats_slots_that_leave_removed_from_the_last_week(
    client, create_slot_ids
):
    slot_ids = await create_slot_ids(
        "2027-01-18T20:00Z", "2027-01-19T08:00Z", weekdays=[1, 3, 5]
    )
    leave = {"startDate": "2027-01-19", "endDate": "2027-01-21"}
    await client.post("/slots/clear", json=leave)

    response = await extend_series(client, slot_ids[-1])

    assert [slot["end"] for slot in response.json()["items"][:3]] == [
        f"2027-01-{day}T08:00:00Z" for day in (26, 28, 30)
    ]


async def test_extension_with_no_free_week_is_a_conflict(client, create_slot_ids):
    slot_ids = await create_slot_ids(occurrenceCount=2)
    await create_slot_ids("2027-01-27T12:00Z", "2027-01-27T13:00Z", occurrenceCount=12)

    response = await extend_series(client, slot_ids[0])

    assert (response.status_code, response.json()["code"]) == (409, "series_blocked")


async def test_single_slot_cannot_be_extended(client, create_slot_ids):
    [slot_id] = await create_slot_ids()

    response = await extend_series(client, slot_id)

    assert response.json()["code"] == "slot_not_recurring"


async def test_extension_cannot_reuse_an_id_of_its_series(client, create_slot_ids):
    slot_ids = await create_slot_ids(occurrenceCount=2)

    response = await extend_series(client, slot_ids[0], occurrenceIds=slot_ids)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_slot_id")
