from datetime import datetime, timedelta

import pytest

from tercet.users.models import UserStatus
from tests.factories.slots import create_slot
from tests.factories.users import create_doctor
from tests.fakes import START_TIME

DAY = timedelta(days=1)


@pytest.mark.parametrize("name", ["sian", "BRIEN siân", "Dr Sian", "dr. o'brien"])
async def test_name_search_finds_doctor_without_slot(session, client, name):
    await create_doctor(session, name="Siân O'Brien")
    await create_doctor(session, name="Tunde Okafor")

    response = await client.get("/doctors", params={"name": name})

    [doctor] = response.json()["items"]
    assert (doctor["name"], doctor["availableUntil"]) == ("Siân O'Brien", None)


async def test_name_search_lists_only_verified_doctors(session, client, amhp):
    await create_doctor(session, name=amhp.name, status=UserStatus.PENDING)

    response = await client.get("/doctors", params={"name": amhp.name})

    assert response.json()["items"] == []


async def test_name_search_marks_approval_expired_at_searched_time(session, client):
    await create_doctor(session, profile={"s12_expiry_date": START_TIME.date()})
    params = {"name": "nair", "scheduledAt": (START_TIME + DAY).isoformat()}

    response = await client.get("/doctors", params=params)

    assert response.json()["items"][0]["isApproved"] is False


async def test_doctor_detail_lists_slots_of_next_seven_days(session, client):
    doctor = await create_doctor(session)
    for day_count in [-1, 6, 0, 7]:
        await create_slot(session, doctor, START_TIME + day_count * DAY)

    response = await client.get(f"/doctors/{doctor.id}")

    slots = response.json()["upcomingSlots"]
    starts = [datetime.fromisoformat(slot["start"]) for slot in slots]
    assert starts == [START_TIME, START_TIME + 6 * DAY]


async def test_doctor_detail_omits_postcodes(session, client):
    doctor = await create_doctor(session, profile={"base_postcode": "BR1 4NF"})
    await create_slot(session, doctor, postcode="BR1 4NF")

    response = await client.get(f"/doctors/{doctor.id}")

    assert response.json()["gmcNumber"] == doctor.profile.gmc_number
    assert "BR1" not in response.text


async def test_doctor_detail_returns_404_when_suspended(session, client):
    doctor = await create_doctor(session, status=UserStatus.SUSPENDED)

    response = await client.get(f"/doctors/{doctor.id}")

    assert response.status_code == 404
