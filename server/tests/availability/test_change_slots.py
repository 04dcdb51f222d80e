from uuid import uuid4

import pytest

from tests.factories.slots import create_slot
from tests.factories.users import create_doctor


@pytest.mark.parametrize(
    ("scope", "expected"),
    [
        ("this", ["SE5 8AZ", "M1 1AE", "SE5 8AZ"]),
        ("thisAndLater", ["SE5 8AZ", "M1 1AE", "M1 1AE"]),
    ],
)
async def test_edit_changes_the_slots_in_scope(
    client, create_slot_ids, list_slot_values, scope, expected
):
    slot_ids = await create_slot_ids(occurrenceCount=3)

    await client.patch(
        f"/slots/{slot_ids[1]}", json={"postcode": "m11ae", "scope": scope}
    )

    assert await list_slot_values("postcode") == expected


async def test_edited_series_keeps_its_wall_clock_time_across_a_clock_change(
    client, create_slot_ids, list_slot_values
):
    slot_ids = await create_slot_ids(
        "2027-03-22T09:00Z", "2027-03-22T17:00Z", occurrenceCount=2
    )

    await client.patch(
        f"/slots/{slot_ids[0]}",
        json={"start": "2027-03-22T11:00Z", "scope": "thisAndLater"},
    )

    assert await list_slot_values("start") == [
        "2027-03-22T11:00:00Z",
        "2027-03-29T10:00:00Z",
    ]


async def test_series_can_move_onto_its_own_days(
    client, create_slot_ids, list_slot_values
):
    slot_ids = await create_slot_ids(weekdays=[3, 4, 5, 6, 7])
    interval = {"start": "2027-01-14T09:00Z", "end": "2027-01-14T17:00Z"}

    await client.patch(
        f"/slots/{slot_ids[0]}", json=interval | {"scope": "thisAndLater"}
    )

    assert await list_slot_values("start") == [
        f"2027-01-{day}T09:00:00Z" for day in range(14, 19)
    ]


@pytest.mark.parametrize(
    ("body", "status", "code"),
    [
        ({"end": "2027-01-13T08:00Z"}, 422, "slot_end_not_after_start"),
        ({"start": "2027-01-12T16:59Z"}, 422, "slot_too_long"),
        (
            {"start": "2027-01-20T08:00Z", "end": "2027-01-20T10:00Z"},
            409,
            "slot_overlap",
        ),
        ({"note": "Clinic", "version": 2}, 409, "stale_version"),
    ],
)
async def test_invalid_edit_is_refused(client, create_slot_ids, body, status, code):
    slot_ids = await create_slot_ids(occurrenceCount=2)

    response = await client.patch(f"/slots/{slot_ids[0]}", json=body)

    assert (response.status_code, response.json()["code"]) == (status, code)


@pytest.mark.parametrize(("body", "expected"), [({}, "Clinic"), ({"note": None}, None)])
async def test_note_changes_only_when_sent(client, create_slot_ids, body, expected):
    [slot_id] = await create_slot_ids(note="Clinic")

    response = await client.patch(f"/slots/{slot_id}", json=body)

    assert response.json()["note"] == expected


@pytest.mark.parametrize(
    ("scope", "kept_indexes"), [("this", [0, 2]), ("thisAndLater", [0])]
)
async def test_delete_removes_the_slots_in_scope(
    client, create_slot_ids, list_slot_values, scope, kept_indexes
):
    slot_ids = await create_slot_ids(occurrenceCount=3)

    await client.delete(f"/slots/{slot_ids[1]}", params={"scope": scope})

    assert await list_slot_values("id") == [slot_ids[index] for index in kept_indexes]


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/extend")]
)
async def test_another_doctors_slot_is_not_found(session, client, method, suffix):
    slot = await create_slot(session, await create_doctor(session))

    response = await client.request(method, f"/slots/{slot.id}{suffix}", json={})

    assert response.status_code == 404


async def test_reused_group_id_does_not_reach_another_diary(
    session, doctor, create_client, list_slot_values
):
    group_id = uuid4()
    own_slot = await create_slot(session, doctor, recurrence_group_id=group_id)
    colleague = await create_doctor(session)
    slot = await create_slot(session, colleague, recurrence_group_id=group_id)

    await create_client(colleague).delete(f"/slots/{slot.id}?scope=thisAndLater")

    assert await list_slot_values("id") == [str(own_slot.id)]
