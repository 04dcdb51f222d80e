import asyncio

import pytest

from tercet.auth.credentials import RESET_ACCOUNT_LIMIT, erase_credentials
from tercet.users.queries import lock_user
from tests.factories.auth import enable_second_factor, get_current_user, post_login
from tests.factories.users import PASSWORD

NEW_PASSWORD = "teal lantern over water"


async def request_reset_link(client, email):
    return await client.post("/auth/forgot-password", json={"email": email})


async def post_password_change(client, password=PASSWORD):
    body = {"password": password, "newPassword": NEW_PASSWORD}
    return await client.post("/auth/change-password", json=body)


@pytest.fixture
async def post_reset(anonymous_client, email_queue, doctor):
    await request_reset_link(anonymous_client, doctor.email)
    token = await email_queue.get_link_token(doctor.email, "/reset-password")

    async def post_reset(new_password=NEW_PASSWORD):
        body = {"token": token, "newPassword": new_password}
        return await anonymous_client.post("/auth/reset-password", json=body)

    return post_reset


async def test_change_replaces_the_password(create_client, anonymous_client, doctor):
    await post_password_change(create_client(doctor))

    response = await post_login(anonymous_client, doctor, password=NEW_PASSWORD)
    assert response.status_code == 200


async def test_change_needs_the_current_password(create_client, doctor):
    response = await post_password_change(create_client(doctor), "wrong")

    assert response.json()["code"] == "wrong_password"


async def test_change_signs_out_only_the_other_devices(
    create_client, anonymous_client, doctor
):
    other_tokens = (await post_login(anonymous_client, doctor)).json()

    await post_password_change(create_client(doctor))

    assert (await create_client(doctor).get("/me")).status_code == 200
    assert (await get_current_user(anonymous_client, other_tokens)).status_code == 401


async def test_change_emails_a_notice(create_client, email_queue, doctor):
    await post_password_change(create_client(doctor))

    (body,) = await email_queue.list_bodies(doctor.email)
    assert "password was changed" in body


async def test_change_revokes_a_reset_link(create_client, post_reset, doctor):
    await post_password_change(create_client(doctor))

    assert (await post_reset()).json()["code"] == "invalid_link"


async def test_reset_request_for_an_unknown_email_succeeds_silently(
    anonymous_client, email_queue
):
    response = await request_reset_link(anonymous_client, "nobody@example.org")

    assert response.status_code == 204
    assert await email_queue.list_bodies("nobody@example.org") == []


async def test_reset_requests_are_throttled(anonymous_client):
    for _ in range(RESET_ACCOUNT_LIMIT.max_attempt_count):
        await request_reset_link(anonymous_client, "nobody@example.org")

    response = await request_reset_link(anonymous_client, "nobody@example.org")

    assert response.status_code == 429


async def test_reset_replaces_the_password(anonymous_client, post_reset, doctor):
    await post_reset()

    response = await post_login(anonymous_client, doctor, password=NEW_PASSWORD)
    assert response.status_code == 200


async def test_reset_signs_out_every_device(create_client, post_reset, doctor):
    await post_reset()

    assert (await create_client(doctor).get("/me")).status_code == 401


async def test_reset_keeps_the_second_factor(
    create_client, anonymous_client, post_reset, doctor, clock
):
    await enable_second_factor(create_client(doctor), clock)

    await post_reset()

    response = await post_login(anonymous_client, doctor, password=NEW_PASSWORD)
    assert response.json()["code"] == "code_required"


async def test_reset_link_works_once(post_reset):
    responses = await asyncio.gather(post_reset(), post_reset())

    assert sorted(response.status_code for response in responses) == [204, 422]


async def test_reset_link_expires_after_30_minutes(post_reset, clock):
    clock.advance_time(minutes=30)

    response = await post_reset()

    assert response.json()["code"] == "invalid_link"


async def test_reset_link_survives_a_refused_password(post_reset):
    await post_reset("password1234")

    response = await post_reset()

    assert response.status_code == 204


async def test_erased_credentials_give_no_access(
    create_client, anonymous_client, run_in_transaction, doctor
):
    async def erase_doctor_credentials(transaction):
        await erase_credentials(transaction, await lock_user(transaction, doctor.id))

    await run_in_transaction(erase_doctor_credentials)

    assert (await post_login(anonymous_client, doctor)).status_code == 401
    assert (await create_client(doctor).get("/me")).status_code == 401
