import asyncio
from datetime import timedelta

import pytest

from tercet.auth.models import SecondFactor
from tercet.auth.sign_in import CODE_LIMIT
from tercet.users.models import Membership
from tests.factories.auth import enable_second_factor, post_login
from tests.factories.rows import save_row
from tests.factories.users import PASSWORD, create_admin, create_organisation

PASSWORD_BODY = {"password": PASSWORD}


@pytest.fixture
def client(create_client, doctor):
    return create_client(doctor)


@pytest.fixture
async def enrolment(client, clock):
    return await enable_second_factor(client, clock)


@pytest.fixture
async def requiring_membership(session, doctor):
    organisation = await create_organisation(session, is_second_factor_required=True)
    return await save_row(
        session, Membership(user_id=doctor.id, org_id=organisation.id)
    )


@pytest.mark.parametrize("action", ["setup", "disable", "recovery-codes"])
async def test_change_needs_the_password(client, action):
    response = await client.post(
        f"/auth/second-factor/{action}", json={"password": "wrong"}
    )

    assert response.json()["code"] == "wrong_password"


async def test_wrong_setup_code_leaves_the_factor_off(client, anonymous_client, doctor):
    await client.post("/auth/second-factor/setup", json=PASSWORD_BODY)

    response = await client.post("/auth/second-factor/enable", json={"code": "1"})

    assert response.json()["code"] == "wrong_code"
    assert (await post_login(anonymous_client, doctor)).status_code == 200


async def test_setup_cannot_replace_an_enabled_factor(client, enrolment):
    response = await client.post("/auth/second-factor/setup", json=PASSWORD_BODY)

    assert response.json()["code"] == "second_factor_already_enabled"


async def test_secret_and_codes_are_not_stored_as_plain_text(
    session, enrolment, doctor
):
    row = await session.get(SecondFactor, doctor.id)

    assert enrolment.totp.secret.encode() not in row.encrypted_secret
    assert all(len(digest) == 64 for digest in row.recovery_code_digests)


async def test_sign_in_asks_for_a_code(anonymous_client, enrolment, doctor):
    response = await post_login(anonymous_client, doctor)

    assert (response.status_code, response.json()["code"]) == (403, "code_required")


@pytest.mark.parametrize(
    ("drift_seconds", "expected_status"),
    [(-60, 403), (-30, 200), (0, 200), (30, 200), (60, 403)],
)
async def test_code_is_accepted_within_one_time_step(
    anonymous_client, enrolment, doctor, clock, drift_seconds, expected_status
):
    code = enrolment.totp.at(clock.now() + timedelta(seconds=drift_seconds))

    response = await post_login(anonymous_client, doctor, code=f"{code[:3]} {code[3:]}")

    assert response.status_code == expected_status


async def test_code_cannot_be_replayed(anonymous_client, enrolment, doctor, clock):
    code = enrolment.totp.at(clock.now())

    responses = await asyncio.gather(
        *(post_login(anonymous_client, doctor, code=code) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_wrong_codes_are_throttled(anonymous_client, enrolment, doctor, clock):
    for _ in range(CODE_LIMIT.max_attempt_count):
        await post_login(anonymous_client, doctor, code="1")

    response = await post_login(
        anonymous_client, doctor, code=enrolment.totp.at(clock.now())
    )

    assert response.status_code == 429


async def test_recovery_code_is_accepted_as_typed(
    client, anonymous_client, enrolment, doctor
):
    code = enrolment.recovery_codes[0].lower().replace("-", " ")

    response = await post_login(anonymous_client, doctor, code=code)

    assert response.status_code == 200
    assert (await client.get("/auth/second-factor")).json() == {"recoveryCodeCount": 9}


async def test_recovery_code_works_once(anonymous_client, enrolment, doctor):
    code = enrolment.recovery_codes[0]
    await post_login(anonymous_client, doctor, code=code)

    response = await post_login(anonymous_client, doctor, code=code)

    assert response.json()["code"] == "wrong_code"


async def test_new_recovery_codes_replace_the_old(
    client, anonymous_client, enrolment, doctor
):
    response = await client.post(
        "/auth/second-factor/recovery-codes", json=PASSWORD_BODY
    )

    old_code = enrolment.recovery_codes[0]
    new_code = response.json()["recoveryCodes"][0]
    assert (await post_login(anonymous_client, doctor, code=old_code)).is_client_error
    assert (await post_login(anonymous_client, doctor, code=new_code)).is_success


async def test_disabled_factor_is_not_asked_for(
    client, anonymous_client, enrolment, doctor
):
    await client.post("/auth/second-factor/disable", json=PASSWORD_BODY)

    assert (await post_login(anonymous_client, doctor)).status_code == 200


async def test_requirement_blocks_a_member_without_a_factor(
    client, requiring_membership
):
    response = await client.get("/me/profile")

    assert response.json()["code"] == "second_factor_setup_required"
    assert (await client.get("/me")).json()["isSecondFactorSetupRequired"]


async def test_requirement_spares_other_organisations(
    create_client, requiring_membership, admin
):
    response = await create_client(admin).get("/me/profile")

    assert response.status_code == 200


async def test_setup_satisfies_the_requirement(client, requiring_membership, clock):
    await enable_second_factor(client, clock)

    assert (await client.get("/me/profile")).status_code == 200


async def test_admin_reset_removes_the_factor_and_the_devices(
    create_client, client, anonymous_client, enrolment, doctor, admin
):
    await create_client(admin).post(f"/users/{doctor.id}/reset-second-factor")

    assert (await client.get("/me")).status_code == 401
    assert (await post_login(anonymous_client, doctor)).status_code == 200


async def test_admin_of_another_organisation_cannot_reset(
    session, create_client, enrolment, doctor
):
    client = create_client(await create_admin(session))

    response = await client.post(f"/users/{doctor.id}/reset-second-factor")

    assert response.status_code == 404


async def test_admin_cannot_reset_their_own_factor(create_client, admin):
    response = await create_client(admin).post(f"/users/{admin.id}/reset-second-factor")

    assert response.json()["code"] == "own_second_factor"
