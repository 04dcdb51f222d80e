import pytest

from tercet.users.models import UserStatus
from tests.factories.auth import get_current_user
from tests.factories.users import PASSWORD, create_admin

EMAIL = "sam.reid@example.org"


async def post_invitation(client, email=EMAIL):
    return await client.post("/invitations", json={"email": email})


@pytest.fixture
async def invitation(create_client, admin):
    return (await post_invitation(create_client(admin))).json()


@pytest.fixture
async def token(email_queue, invitation):
    return await email_queue.get_link_token(EMAIL, "/accept-invitation")


async def accept_invitation(client, token):
    body = {"token": token, "name": "Sam Reid", "password": PASSWORD}
    return await client.post("/auth/accept-invitation", json=body)


async def test_preview_names_the_organisation(anonymous_client, token, organisation):
    response = await anonymous_client.post(
        "/auth/preview-invitation", json={"token": token}
    )

    assert response.json() == {"email": EMAIL, "organisationName": organisation.name}


async def test_acceptance_signs_in_a_verified_admin(
    anonymous_client, token, organisation
):
    response = await accept_invitation(anonymous_client, token)

    user = (await get_current_user(anonymous_client, response.json())).json()
    assert (user["role"], user["status"]) == ("admin", "verified")
    assert user["orgIds"] == [str(organisation.id)]
    assert user["isEmailConfirmed"]


async def test_invitation_works_once(anonymous_client, token):
    await accept_invitation(anonymous_client, token)

    response = await accept_invitation(anonymous_client, token)

    assert response.json()["code"] == "invalid_link"


async def test_invitation_expires_after_seven_days(anonymous_client, token, clock):
    clock.advance_time(days=7)

    response = await accept_invitation(anonymous_client, token)

    assert response.json()["code"] == "invalid_link"


async def test_revoked_invitation_is_refused(
    create_client, anonymous_client, invitation, token, admin
):
    await create_client(admin).delete(f"/invitations/{invitation['id']}")

    response = await accept_invitation(anonymous_client, token)

    assert response.json()["code"] == "invalid_link"


async def test_invitation_from_a_suspended_admin_is_refused(
    session, anonymous_client, token, admin
):
    admin.status = UserStatus.SUSPENDED
    await session.commit()

    response = await accept_invitation(anonymous_client, token)

    assert response.json()["code"] == "invalid_link"


async def test_second_invitation_replaces_the_first(create_client, invitation, admin):
    client = create_client(admin)

    response = await post_invitation(client)

    assert (await client.get("/invitations")).json()["items"] == [response.json()]


async def test_existing_user_cannot_be_invited(create_client, admin, doctor):
    response = await post_invitation(create_client(admin), doctor.email)

    assert response.json()["code"] == "email_taken"


async def test_list_omits_other_organisations(session, create_client, invitation):
    response = await create_client(await create_admin(session)).get("/invitations")

    assert response.json()["items"] == []


async def test_other_organisation_cannot_revoke(session, create_client, invitation):
    client = create_client(await create_admin(session))

    response = await client.delete(f"/invitations/{invitation['id']}")

    assert response.status_code == 404
