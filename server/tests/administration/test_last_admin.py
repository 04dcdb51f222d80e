import asyncio

import pytest
from sqlalchemy import func, select

from tercet.users.models import User, UserStatus
from tests.factories.users import PASSWORD, create_admin


async def suspend_admin(client, user):
    return await client.post(f"/users/{user.id}/suspend", json={"reason": "Left"})


async def remove_admin(client, user):
    return await client.delete(f"/members/{user.id}")


async def close_own_account(client, user):
    return await client.post("/auth/close-account", json={"password": PASSWORD})


pytestmark = pytest.mark.parametrize(
    "revoke_access", [suspend_admin, remove_admin, close_own_account]
)


async def test_last_verified_admin_keeps_access(
    session, client, admin, organisation, revoke_access
):
    await create_admin(session, organisation, status=UserStatus.SUSPENDED)

    response = await revoke_access(client, admin)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_concurrent_revocations_leave_an_admin(
    session, create_client, organisation, revoke_access
):
    admins = [await create_admin(session, organisation) for _ in range(5)]

    responses = await asyncio.gather(
        *(
            revoke_access(create_client(admin), admins[index - 1])
            for index, admin in enumerate(admins)
        )
    )

    assert max(response.status_code for response in responses) < 500
    verified_count = await session.scalar(
        select(func.count()).where(User.status == UserStatus.VERIFIED)
    )
    assert 1 <= verified_count < len(admins)
