import asyncio
from datetime import timedelta

import pytest

from tercet.assessments.jobs import send_completion_reminders, send_deadline_reminders
from tests.assessments.helpers import (
    build_assessment_body,
    format_offset_time,
    get_problem,
    list_notification_types,
)
from tests.fakes import START_TIME


@pytest.fixture
def create_held_assessment(amhp_client):
    async def create_held_assessment(power="section136", started_at=None):
        started_at = started_at or format_offset_time()
        body = build_assessment_body(
            holdingPower=power, holdingStartedAt=started_at, scheduledAt=started_at
        )
        return (await amhp_client.post("/assessments", json=body)).json()

    return create_held_assessment


def extend_power(client, assessment, hours=12):
    return client.post(
        f"/assessments/{assessment['id']}/extend-holding-power",
        json={"hours": hours, "isGroundConfirmed": True},
    )


@pytest.mark.parametrize(
    ("power", "started_at", "expected"),
    [
        ("section136", "2027-10-30T22:00:00+01:00", "2027-10-31T21:00:00Z"),
        ("section135", "2027-03-27T22:00:00Z", "2027-03-28T22:00:00Z"),
        ("section5_2", "2027-01-12T10:00:00Z", "2027-01-15T10:00:00Z"),
        ("section5_4", "2027-10-31T00:30:00+01:00", "2027-10-31T05:30:00Z"),
    ],
)
async def test_deadline_is_in_elapsed_hours(
    create_held_assessment, power, started_at, expected
):
    assessment = await create_held_assessment(power, started_at)

    assert assessment["deadlineAt"] == expected


async def test_null_holding_power_clears_the_deadline(
    amhp_client, create_held_assessment
):
    assessment = await create_held_assessment()

    response = await amhp_client.patch(
        f"/assessments/{assessment['id']}", json={"holdingPower": None}
    )

    assert response.json()["deadlineAt"] is None


async def test_extension_replaces_an_earlier_extension(
    amhp_client, create_held_assessment
):
    assessment = await create_held_assessment()
    await extend_power(amhp_client, assessment, hours=6)

    response = await extend_power(amhp_client, assessment, hours=12)

    assert response.json()["deadlineAt"] == format_offset_time(hours=36)


async def test_changing_the_power_drops_the_extension(
    amhp_client, create_held_assessment
):
    assessment = await create_held_assessment()
    await extend_power(amhp_client, assessment)

    response = await amhp_client.patch(
        f"/assessments/{assessment['id']}", json={"holdingPower": "section5_4"}
    )

    assert response.json()["deadlineAt"] == format_offset_time(hours=6)


async def test_extension_beyond_12_hours_is_refused(
    amhp_client, create_held_assessment
):
    response = await extend_power(amhp_client, await create_held_assessment(), hours=13)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("power", "elapsed_hours"), [("section5_2", 1), ("section136", 24)]
)
async def test_unlawful_extension_is_refused(
    clock, amhp_client, create_held_assessment, power, elapsed_hours
):
    assessment = await create_held_assessment(power)
    clock.advance_time(hours=elapsed_hours)

    response = await extend_power(amhp_client, assessment)

    assert get_problem(response) == (409, "holding_power_not_extendable")


@pytest.mark.parametrize(
    ("run_hours", "expected"),
    [
        ([19.99], []),
        ([20, 21, 23, 23.5], ["deadlineInFourHours", "deadlineInOneHour"]),
        ([23.5, 23.6], ["deadlineInOneHour"]),
        ([24], []),
    ],
)
async def test_two_workers_send_each_due_deadline_reminder_once(
    session,
    clock,
    run_in_transaction,
    amhp,
    create_held_assessment,
    run_hours,
    expected,
):
    await create_held_assessment()

    for hours in run_hours:
        clock.instant = START_TIME + timedelta(hours=hours)
        await asyncio.gather(
            *(run_in_transaction(send_deadline_reminders) for _ in range(2))
        )

    assert await list_notification_types(session, amhp) == expected


async def test_extension_restarts_the_reminders(
    session, clock, run_in_transaction, amhp, amhp_client, create_held_assessment
):
    assessment = await create_held_assessment()
    clock.advance_time(hours=23)
    await run_in_transaction(send_deadline_reminders)
    await extend_power(amhp_client, assessment)
    clock.advance_time(hours=9)

    await run_in_transaction(send_deadline_reminders)

    assert await list_notification_types(session, amhp) == [
        "deadlineInOneHour",
        "deadlineInFourHours",
    ]


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [("section2", []), ("awaitingBed", ["deadlineInFourHours"])],
)
async def test_completion_stops_deadline_reminders_unless_awaiting_a_bed(
    session,
    clock,
    run_in_transaction,
    amhp,
    amhp_client,
    create_held_assessment,
    outcome,
    expected,
):
    assessment = await create_held_assessment()
    await amhp_client.post(
        f"/assessments/{assessment['id']}/complete", json={"outcome": outcome}
    )
    clock.advance_time(hours=20)

    await run_in_transaction(send_deadline_reminders)

    assert await list_notification_types(session, amhp) == expected


@pytest.mark.parametrize(
    ("elapsed_hours", "expected"), [(23.99, []), (24, ["completionReminder"])]
)
async def test_completion_reminder_is_sent_once_after_24_hours(
    session,
    clock,
    run_in_transaction,
    amhp,
    create_held_assessment,
    elapsed_hours,
    expected,
):
    await create_held_assessment()
    clock.advance_time(hours=elapsed_hours)

    await asyncio.gather(
        *(run_in_transaction(send_completion_reminders) for _ in range(2))
    )
    await run_in_transaction(send_completion_reminders)

    assert await list_notification_types(session, amhp) == expected
