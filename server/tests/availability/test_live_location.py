import pytest

from tercet.availability.live_location import delete_expired_live_points
from tests.factories.assessments import create_booked_assessment
from tests.factories.slots import create_slot
from tests.factories.users import create_amhp, create_doctor


def put_location(client):
    return client.put("/me/location", json={"lat": 51.46881, "lng": -0.09153})


@pytest.fixture
async def active_slot(session, doctor):
    return await create_slot(session, doctor, is_available_now=True)


@pytest.fixture
async def live_point(client, active_slot):
    (await put_location(client)).raise_for_status()


@pytest.fixture
def get_live_point(session, doctor):
    async def get_point():
        await session.refresh(doctor.profile)
        return doctor.profile.live_lat, doctor.profile.live_lng

    return get_point


async def test_point_is_rounded_before_storage(client, active_slot, get_live_point):
    await put_location(client)

    assert await get_live_point() == (51.471, -0.09)


async def test_update_needs_sharing_to_be_on(session, create_client):
    doctor = await create_doctor(session)
    await create_slot(session, doctor, is_available_now=True)

    response = await put_location(create_client(doctor))

    assert response.json()["code"] == "live_location_disabled"


async def test_update_is_refused_during_a_planned_slot(session, doctor, client):
    await create_slot(session, doctor)

    response = await put_location(client)

    assert (response.status_code, response.json()["code"]) == (409, "not_available_now")


async def test_update_is_refused_at_the_end_of_the_slot(client, active_slot, clock):
    clock.instant = active_slot.end

    response = await put_location(client)

    assert response.json()["code"] == "not_available_now"


@pytest.mark.parametrize(("elapsed_seconds", "status"), [(299, 429), (300, 204)])
async def test_updates_are_five_minutes_apart(
    client, live_point, clock, elapsed_seconds, status
):
    clock.advance_time(seconds=elapsed_seconds)

    response = await put_location(client)

    assert response.status_code == status


async def test_event_reaches_the_booking_amhp_without_coordinates(
    session, client, doctor, active_slot, publisher
):
    amhp = await create_amhp(session)
    await create_booked_assessment(session, amhp, [doctor])

    await put_location(client)

    assert publisher.get_payloads("location:update", amhp) == [{"doctorId": doctor.id}]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("DELETE", "/slots/{slot_id}", None),
        ("PATCH", "/slots/{slot_id}", {"end": "2027-01-12T14:10Z"}),
        ("POST", "/slots/clear", {"startDate": "2027-01-12", "endDate": "2027-01-12"}),
    ],
)
async def test_ending_the_slot_deletes_the_point(
    client, active_slot, live_point, clock, get_live_point, method, path, body
):
    clock.advance_time(minutes=10)

    await client.request(method, path.format(slot_id=active_slot.id), json=body)

    assert await get_live_point() == (None, None)


@pytest.mark.parametrize(
    ("elapsed_hours", "expected"), [(7, (51.471, -0.09)), (8, (None, None))]
)
async def test_job_deletes_the_point_once_the_slot_has_ended(
    live_point, clock, run_in_transaction, get_live_point, elapsed_hours, expected
):
    clock.advance_time(hours=elapsed_hours)

    await run_in_transaction(delete_expired_live_points)

    assert await get_live_point() == expected
