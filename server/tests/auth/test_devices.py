from sqlalchemy import select

from tercet.auth.jobs import delete_expired_auth_records
from tercet.auth.models import Device
from tests.factories.auth import get_current_user, post_login


async def test_list_starts_with_the_current_device(
    create_client, anonymous_client, doctor, clock
):
    clock.advance_time(minutes=1)
    await post_login(anonymous_client, doctor, deviceName="Pixel 9")

    response = await create_client(doctor).get("/me/devices")

    devices = [(item["name"], item["isCurrent"]) for item in response.json()["items"]]
    assert devices == [(None, True), ("Pixel 9", False)]


async def test_list_continues_from_its_cursor(create_client, anonymous_client, doctor):
    await post_login(anonymous_client, doctor, deviceName="Pixel 9")
    client = create_client(doctor)
    cursor = (await client.get("/me/devices?limit=1")).json()["nextCursor"]

    response = await client.get("/me/devices", params={"cursor": cursor})

    assert [item["name"] for item in response.json()["items"]] == ["Pixel 9"]


async def test_revoked_device_loses_access_at_once(create_client, doctor):
    client = create_client(doctor)

    await client.delete(f"/me/devices/{doctor.device.id}")

    assert (await client.get("/me")).status_code == 401


async def test_device_of_another_user_returns_404(create_client, doctor, admin):
    response = await create_client(admin).delete(f"/me/devices/{doctor.device.id}")

    assert response.status_code == 404


async def test_revoking_other_devices_keeps_the_current_one(
    create_client, anonymous_client, doctor
):
    other_tokens = (await post_login(anonymous_client, doctor)).json()
    client = create_client(doctor)

    await client.delete("/me/devices")

    assert (await client.get("/me")).status_code == 200
    assert (await get_current_user(anonymous_client, other_tokens)).status_code == 401


async def test_cleanup_deletes_only_expired_devices(
    session, anonymous_client, run_in_transaction, doctor, clock
):
    clock.advance_time(days=30)
    await post_login(anonymous_client, doctor, deviceName="Pixel 9")

    await run_in_transaction(delete_expired_auth_records)

    assert list(await session.scalars(select(Device.name))) == ["Pixel 9"]
