import asyncio
from unittest.mock import patch

import httpx
import pytest
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.auth.passwords import hash_password, password_context
from tercet.auth.sign_in import ACCOUNT_LIMIT
from tercet.users.models import UserStatus
from tests.factories.auth import get_current_user, post_login
from tests.factories.users import create_doctor

WRONG_PASSWORD = "not the right password"
UNKNOWN_EMAIL = "nobody@example.org"


async def exhaust_attempts(client, user, **fields):
    for _ in range(ACCOUNT_LIMIT.max_attempt_count):
        await post_login(client, user, password=WRONG_PASSWORD, **fields)


async def test_sign_in_ignores_the_case_of_the_email(anonymous_client, doctor):
    response = await post_login(anonymous_client, doctor, email=doctor.email.upper())

    user = (await get_current_user(anonymous_client, response.json())).json()
    assert user["id"] == str(doctor.id)


async def test_unknown_email_and_wrong_password_get_the_same_response(
    anonymous_client, doctor
):
    known = await post_login(anonymous_client, doctor, password=WRONG_PASSWORD)

    unknown = await post_login(anonymous_client, doctor, email=UNKNOWN_EMAIL)

    assert known.status_code == 401
    assert unknown.content == known.content


async def test_unknown_email_costs_a_password_hash(anonymous_client, doctor):
    with patch.object(password_context, "dummy_verify") as dummy_verify:
        await post_login(anonymous_client, doctor, email=UNKNOWN_EMAIL)

    dummy_verify.assert_called_once()


async def test_sign_in_compares_bytes_after_the_72nd(session, anonymous_client):
    doctor = await create_doctor(session, password_hash=await hash_password("x" * 80))

    response = await post_login(anonymous_client, doctor, password="x" * 79 + "y")

    assert response.status_code == 401


async def test_password_with_a_nul_character_is_merely_wrong(anonymous_client, doctor):
    response = await post_login(anonymous_client, doctor, password="null\x00character")

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({}, "account_suspended"), ({"password": WRONG_PASSWORD}, "invalid_credentials")],
)
async def test_suspension_is_revealed_only_with_the_password(
    session, anonymous_client, fields, expected_code
):
    doctor = await create_doctor(session, status=UserStatus.SUSPENDED)

    response = await post_login(anonymous_client, doctor, **fields)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("fields", "expected_action"),
    [({}, "user.signedIn"), ({"password": WRONG_PASSWORD}, "user.signInFailed")],
)
async def test_sign_in_attempt_is_audited(
    session, anonymous_client, doctor, fields, expected_action
):
    await post_login(anonymous_client, doctor, **fields)

    entry = (await session.scalars(select(AuditEntry))).one()
    assert (entry.action, entry.entity_id) == (expected_action, doctor.id)


@pytest.mark.parametrize("fields", [{}, {"email": UNKNOWN_EMAIL}])
async def test_repeated_failures_are_throttled(anonymous_client, doctor, fields):
    await exhaust_attempts(anonymous_client, doctor, **fields)

    response = await post_login(anonymous_client, doctor, **fields)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "300"


async def test_concurrent_failures_cannot_exceed_the_limit(anonymous_client, doctor):
    responses = await asyncio.gather(
        *(
            post_login(anonymous_client, doctor, password=WRONG_PASSWORD)
            for _ in range(25)
        )
    )

    statuses = sorted(response.status_code for response in responses)
    assert statuses == [401] * 10 + [429] * 15


async def test_throttling_ends_with_its_window(anonymous_client, doctor, clock):
    await exhaust_attempts(anonymous_client, doctor)
    clock.advance_time(minutes=5)

    response = await post_login(anonymous_client, doctor)

    assert response.status_code == 200


async def test_throttling_spares_the_account_at_another_address(
    app, anonymous_client, doctor
):
    await exhaust_attempts(anonymous_client, doctor)
    other_client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app, client=("192.0.2.1", 1234)),
        base_url=anonymous_client.base_url,
    )

    response = await post_login(other_client, doctor)

    assert response.status_code == 200


async def test_throttling_spares_another_account_at_the_address(
    anonymous_client, doctor, admin
):
    await exhaust_attempts(anonymous_client, doctor)

    response = await post_login(anonymous_client, admin)

    assert response.status_code == 200


async def test_successful_sign_ins_are_not_throttled(anonymous_client, doctor):
    for _ in range(ACCOUNT_LIMIT.max_attempt_count):
        await post_login(anonymous_client, doctor)

    response = await post_login(anonymous_client, doctor)

    assert response.status_code == 200
