import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from tercet.auth.registration import create_admin as create_admin_account
from tercet.core.errors import NotFoundError
from tercet.notifications.models import Notification
from tercet.organisations.models import OrganisationType
from tests.factories.auth import (
    build_registration,
    get_current_user,
    post_login,
    post_refresh,
)
from tests.factories.users import (
    PASSWORD,
    create_admin,
    create_doctor,
    create_organisation,
)


@pytest.fixture
def post_registration(create_client, organisation):
    async def post_registration(**fields):
        body = build_registration(organisation, **fields)
        return await create_client().post("/auth/register", json=body)

    return post_registration


async def test_registration_signs_in_a_pending_user(
    create_client, post_registration, organisation
):
    response = await post_registration()

    user = (await get_current_user(create_client(), response.json())).json()
    assert response.status_code == 201
    assert user["status"] == "pending"
    assert user["orgIds"] == [str(organisation.id)]


async def test_registered_device_stays_signed_in_after_verification(
    session, create_client, post_registration, organisation
):
    admin = await create_admin(session, organisation)
    tokens = (await post_registration()).json()
    user = (await get_current_user(create_client(), tokens)).json()
    await create_client(admin).post(f"/users/{user['id']}/verify")

    response = await post_refresh(create_client(), tokens)

    user = (await get_current_user(create_client(), response.json())).json()
    assert user["status"] == "verified"


async def test_registration_normalises_typed_input(create_client, post_registration):
    response = await post_registration(
        name=" Dr.  Siân O'Brien ", email=" Sian@Example.ORG ", phone="+44 7700 900123"
    )

    user = (await get_current_user(create_client(), response.json())).json()
    assert user["name"] == "Siân O'Brien"
    assert user["email"] == "sian@example.org"
    assert user["phones"] == ["+447700900123"]


async def test_registration_notifies_only_the_admins_of_the_organisation(
    session, post_registration, organisation
):
    admin = await create_admin(session, organisation)
    await create_admin(session)

    await post_registration()

    notification = (await session.scalars(select(Notification))).one()
    assert notification.user_id == admin.id
    assert notification.type == "verificationRequested"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("role", "admin", "literal_error"),
        ("name", "Dr. ", "missing"),
        ("gmcNumber", "123456", "invalid_gmc_number"),
        ("gmcNumber", "12345678", "invalid_gmc_number"),
        ("gmcNumber", None, "missing"),
        ("s12ExpiryDate", None, "missing"),
        ("orgId", "00000000-0000-4000-8000-000000000000", "unknown_organisation"),
        ("password", "k7#mQ2vX9pL", "password_too_short"),
        ("password", "x" * 257, "string_too_long"),
        ("password", "password1234", "password_too_common"),
        ("password", "Qwertyuiop123", "password_too_common"),
        ("password", "aaaaaaaaaaaa", "password_too_common"),
        ("password", "mentalhealthact", "password_too_common"),
    ],
)
async def test_registration_refuses_an_invalid_field(
    post_registration, field, value, expected_code
):
    response = await post_registration(**{field: value})

    (error,) = response.json()["errors"]
    assert response.status_code == 422
    assert (error["field"], error["code"]) == (field, expected_code)


async def test_amhp_registers_without_doctor_fields(post_registration):
    response = await post_registration(role="amhp", gmcNumber=None, s12ExpiryDate=None)

    assert response.status_code == 201


async def test_amhp_cannot_register_with_a_paying_organisation(
    session, post_registration
):
    payer = await create_organisation(session, type=OrganisationType.PAYING)

    response = await post_registration(role="amhp", orgId=str(payer.id))

    assert response.json()["code"] == "employer_not_amhp_service"


async def test_concurrent_registrations_of_one_email_create_one_account(
    post_registration,
):
    responses = await asyncio.gather(*(post_registration() for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_registration_does_not_reveal_a_verified_gmc_number(
    session, post_registration
):
    doctor = await create_doctor(session)

    response = await post_registration(gmcNumber=doctor.profile.gmc_number)

    assert response.status_code == 201


async def test_created_admin_signs_in_as_verified(
    create_client, run_in_transaction, organisation
):
    admin = await run_in_transaction(
        create_admin_account, organisation.id, "Jo Bennett", "Jo@example.org", PASSWORD
    )

    tokens = (await post_login(create_client(), admin)).json()
    user = (await get_current_user(create_client(), tokens)).json()
    assert (user["role"], user["status"]) == ("admin", "verified")


async def test_create_admin_refuses_an_unknown_organisation(run_in_transaction):
    with pytest.raises(NotFoundError):
        await run_in_transaction(
            create_admin_account, uuid4(), "Jo Bennett", "jo@example.org", PASSWORD
        )
