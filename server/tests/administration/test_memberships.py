import pytest
from sqlalchemy import select

from tercet.notifications.models import Notification
from tercet.organisations.models import OrganisationType
from tercet.users.models import Membership, Role, UserStatus
from tests.factories.rows import save_row
from tests.factories.users import (
    create_admin,
    create_amhp,
    create_doctor,
    create_organisation,
    create_user,
)


async def fetch_org_ids(create_client, user):
    return set((await create_client(user).get("/me")).json()["orgIds"])


async def test_added_user_joins_the_organisation_and_is_notified(
    session, client, create_client, organisation
):
    doctor = await create_doctor(session)

    response = await client.post("/members", json={"email": doctor.email.upper()})

    assert response.status_code == 201
    assert str(organisation.id) in await fetch_org_ids(create_client, doctor)
    assert await session.scalar(select(Notification.type)) == "membershipAdded"


@pytest.mark.parametrize(
    ("role", "status"),
    [
        (Role.AMHP, UserStatus.PENDING),
        (Role.AMHP, UserStatus.SUSPENDED),
        (Role.ADMIN, UserStatus.VERIFIED),
    ],
)
async def test_ineligible_user_is_refused_like_an_unknown_address(
    session, client, role, status
):
    user = await create_user(session, role, name="Sam Reid", status=status)

    response = await client.post("/members", json={"email": user.email})

    unknown = await client.post("/members", json={"email": "nobody@example.org"})
    assert response.json() == unknown.json()
    assert response.json()["code"] == "no_verified_user"


async def test_adding_a_member_again_returns_409(client, doctor):
    response = await client.post("/members", json={"email": doctor.email})

    assert (response.status_code, response.json()["code"]) == (409, "already_member")


async def test_paying_organisation_cannot_add_an_amhp(session, create_client):
    payer = await create_organisation(session, type=OrganisationType.PAYING)
    client = create_client(await create_admin(session, payer))
    amhp = await create_amhp(session)

    response = await client.post("/members", json={"email": amhp.email})

    assert response.json()["code"] == "amhp_needs_service"


async def test_removed_member_keeps_their_verifying_organisation(
    session, client, create_client
):
    doctor = await create_doctor(session)
    await client.post("/members", json={"email": doctor.email})

    response = await client.delete(f"/members/{doctor.id}")

    assert response.status_code == 204
    assert await fetch_org_ids(create_client, doctor) == {str(doctor.verifying_org_id)}


async def test_only_membership_cannot_be_removed(client, doctor):
    response = await client.delete(f"/members/{doctor.id}")

    assert (response.status_code, response.json()["code"]) == (409, "only_membership")


async def test_removal_by_the_verifying_organisation_passes_the_member_on(
    session, client, doctor
):
    successor = await create_organisation(session, name="Fellside")
    await save_row(session, Membership(user_id=doctor.id, org_id=successor.id))
    member = (await client.get(f"/members/{doctor.id}")).json()

    await client.delete(f"/members/{doctor.id}")

    await session.refresh(doctor)
    assert member["successorOrgName"] == "Fellside"
    assert doctor.verifying_org_id == successor.id


async def test_removing_an_admin_closes_their_account(session, client, organisation):
    colleague = await create_admin(session, organisation)

    await client.delete(f"/members/{colleague.id}")

    await session.refresh(colleague)
    assert colleague.status == UserStatus.CLOSED
