from uuid import uuid4

import pytest

from tercet.auth.confirmation import PASSWORD_CHECK_LIMIT, consume_confirmation_token
from tercet.core.errors import ForbiddenError
from tests.factories.users import PASSWORD

FORM_ID = uuid4()


@pytest.fixture
def post_confirmation(create_client, doctor):
    async def post_confirmation(password=PASSWORD):
        body = {"password": password, "formId": str(FORM_ID)}
        return await create_client(doctor).post("/auth/confirm", json=body)

    return post_confirmation


@pytest.fixture
async def consume_token(post_confirmation, run_in_transaction, doctor):
    token = (await post_confirmation()).json()["confirmationToken"]

    async def consume_token(user_id=doctor.id, form_id=FORM_ID):
        await run_in_transaction(consume_confirmation_token, user_id, form_id, token)

    return consume_token


async def test_wrong_password_returns_403(post_confirmation):
    response = await post_confirmation("wrong")

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")


async def test_wrong_passwords_are_throttled(post_confirmation):
    for _ in range(PASSWORD_CHECK_LIMIT.max_attempt_count):
        await post_confirmation("wrong")

    response = await post_confirmation()

    assert response.status_code == 429


async def test_token_works_once(consume_token):
    await consume_token()

    with pytest.raises(ForbiddenError):
        await consume_token()


@pytest.mark.parametrize("parameter", ["user_id", "form_id"])
async def test_token_is_bound_to_its_user_and_form(consume_token, parameter):
    with pytest.raises(ForbiddenError):
        await consume_token(**{parameter: uuid4()})


async def test_token_expires_after_five_minutes(consume_token, clock):
    clock.advance_time(minutes=5)

    with pytest.raises(ForbiddenError):
        await consume_token()
