import asyncio

import pytest

from tercet.users.models import UserStatus
from tests.factories.auth import get_current_user, post_login, post_refresh


@pytest.fixture
async def tokens(anonymous_client, doctor):
    return (await post_login(anonymous_client, doctor)).json()


@pytest.mark.parametrize(("seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_15_minutes(
    anonymous_client, tokens, clock, seconds, expected_status
):
    clock.advance_time(seconds=seconds)

    response = await get_current_user(anonymous_client, tokens)

    assert response.status_code == expected_status


async def test_refresh_rotates_the_refresh_token(anonymous_client, tokens):
    response = await post_refresh(anonymous_client, tokens)

    assert response.json()["refreshToken"] != tokens["refreshToken"]


async def test_refresh_can_be_retried_long_after_a_lost_response(
    anonymous_client, tokens, clock
):
    await post_refresh(anonymous_client, tokens)
    clock.advance_time(hours=8)

    retry = await post_refresh(anonymous_client, tokens)

    assert (await post_refresh(anonymous_client, retry.json())).status_code == 200


async def test_concurrent_refreshes_share_one_successor(anonymous_client, tokens):
    responses = await asyncio.gather(
        *(post_refresh(anonymous_client, tokens) for _ in range(5))
    )

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_reuse_of_an_old_token_revokes_the_device(
    anonymous_client, tokens, doctor, publisher
):
    second_tokens = (await post_refresh(anonymous_client, tokens)).json()
    third_tokens = (await post_refresh(anonymous_client, second_tokens)).json()

    response = await post_refresh(anonymous_client, tokens)

    assert response.status_code == 401
    assert (await post_refresh(anonymous_client, third_tokens)).status_code == 401
    assert (await get_current_user(anonymous_client, third_tokens)).status_code == 401
    assert publisher.disconnected_user_ids == [doctor.id]


async def test_use_of_a_replaced_successor_revokes_the_device(
    anonymous_client, tokens, clock
):
    first_successor = (await post_refresh(anonymous_client, tokens)).json()
    clock.advance_time(minutes=1)
    second_successor = (await post_refresh(anonymous_client, tokens)).json()

    await post_refresh(anonymous_client, first_successor)

    assert (await post_refresh(anonymous_client, second_successor)).status_code == 401


async def test_rotation_does_not_extend_the_30_days(anonymous_client, tokens, clock):
    clock.advance_time(days=29)
    rotated_tokens = (await post_refresh(anonymous_client, tokens)).json()
    clock.advance_time(days=1)

    response = await post_refresh(anonymous_client, rotated_tokens)

    assert response.status_code == 401


async def test_refresh_refuses_a_suspended_user(
    session, anonymous_client, tokens, doctor
):
    doctor.status = UserStatus.SUSPENDED
    await session.commit()

    response = await post_refresh(anonymous_client, tokens)

    assert response.status_code == 401


@pytest.mark.parametrize("send_request", [post_refresh, get_current_user])
async def test_token_kinds_are_not_interchangeable(
    anonymous_client, tokens, send_request
):
    swapped_tokens = {
        "accessToken": tokens["refreshToken"],
        "refreshToken": tokens["accessToken"],
    }

    response = await send_request(anonymous_client, swapped_tokens)

    assert response.status_code == 401


async def test_sign_out_revokes_both_tokens(anonymous_client, tokens):
    await anonymous_client.post(
        "/auth/logout", json={"refreshToken": tokens["refreshToken"]}
    )

    assert (await post_refresh(anonymous_client, tokens)).status_code == 401
    assert (await get_current_user(anonymous_client, tokens)).status_code == 401
