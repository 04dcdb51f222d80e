import pytest

from tercet.auth.email_addresses import CONFIRMATION_LINK_LIMIT
from tests.factories.auth import build_registration, get_current_user, post_login
from tests.factories.users import PASSWORD

NEW_EMAIL = "new.address@example.org"


@pytest.fixture
def confirm_email(anonymous_client, email_queue):
    async def confirm_email(email):
        token = await email_queue.get_link_token(email, "/confirm-email")
        return await anonymous_client.post("/auth/confirm-email", json={"token": token})

    return confirm_email


@pytest.fixture
def request_change(create_client, doctor):
    async def request_change(email=NEW_EMAIL, password=PASSWORD):
        body = {"email": email, "password": password}
        return await create_client(doctor).post("/auth/change-email", json=body)

    return request_change


async def test_registration_link_confirms_the_email(
    anonymous_client, confirm_email, organisation
):
    body = build_registration(organisation)
    tokens = (await anonymous_client.post("/auth/register", json=body)).json()

    await confirm_email(body["email"])

    assert (await get_current_user(anonymous_client, tokens)).json()["isEmailConfirmed"]


async def test_change_needs_the_password(request_change):
    response = await request_change(password="wrong")

    assert response.json()["code"] == "wrong_password"


async def test_change_waits_for_its_link(create_client, request_change, doctor):
    await request_change()

    user = (await create_client(doctor).get("/me")).json()
    assert (user["email"], user["pendingEmail"]) == (doctor.email, NEW_EMAIL)


async def test_confirmed_change_replaces_the_sign_in_email(
    anonymous_client, request_change, confirm_email, doctor
):
    await request_change()

    await confirm_email(NEW_EMAIL)

    assert (await post_login(anonymous_client, doctor, email=NEW_EMAIL)).is_success
    assert (await post_login(anonymous_client, doctor)).status_code == 401


async def test_confirmed_change_notifies_the_old_address(
    request_change, confirm_email, email_queue, doctor
):
    await request_change()

    await confirm_email(NEW_EMAIL)

    (body,) = await email_queue.list_bodies(doctor.email)
    assert "was changed" in body


async def test_link_of_a_superseded_change_is_refused(request_change, confirm_email):
    await request_change()
    await request_change("corrected@example.org")

    response = await confirm_email(NEW_EMAIL)

    assert response.json()["code"] == "invalid_link"


async def test_taken_email_is_refused_only_at_confirmation(
    request_change, confirm_email, admin
):
    await request_change(admin.email)

    response = await confirm_email(admin.email)

    assert response.json()["code"] == "email_taken"


async def test_link_expires_after_24_hours(request_change, confirm_email, clock):
    await request_change()
    clock.advance_time(hours=24)

    response = await confirm_email(NEW_EMAIL)

    assert response.json()["code"] == "invalid_link"


async def test_confirmation_link_cannot_reset_the_password(
    anonymous_client, request_change, email_queue
):
    await request_change()
    token = await email_queue.get_link_token(NEW_EMAIL, "/confirm-email")

    response = await anonymous_client.post(
        "/auth/reset-password", json={"token": token, "newPassword": PASSWORD}
    )

    assert response.json()["code"] == "invalid_link"


async def test_resending_is_throttled(create_client, doctor):
    client = create_client(doctor)
    for _ in range(CONFIRMATION_LINK_LIMIT.max_attempt_count):
        await client.post("/auth/resend-confirmation")

    response = await client.post("/auth/resend-confirmation")

    assert response.status_code == 429
