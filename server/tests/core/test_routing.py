"""Tests the transaction and idempotency of a route, on a route of their own."""

import asyncio

import pytest
from sqlalchemy import func, select

from tercet.auth.dependencies import VerifiedUser
from tercet.core.errors import ConflictError
from tercet.core.idempotency import delete_expired_idempotency_records
from tercet.core.models import IdempotencyRecord
from tercet.core.routing import RequestTransaction, create_router
from tercet.core.schemas import RequestModel
from tercet.main import create_app
from tercet.notifications.models import Notification
from tercet.notifications.service import notify_user
from tests.factories.users import create_doctor

router = create_router("test")
HEADERS = {"Idempotency-Key": "key-1"}


class Note(RequestModel):
    text: str


@router.post("/notes", status_code=201)
async def create_note(note: Note, user: VerifiedUser, transaction: RequestTransaction):
    notify_user(transaction, user.id, "noteCreated", "/")
    await transaction.session.flush()
    if note.text == "conflict":
        raise ConflictError("conflict", "text must not be conflict")
    return note


@pytest.fixture
def app(settings, clock, mailer, resources):
    app = create_app(settings=settings, clock=clock, mailer=mailer, form_wording={})
    app.state.resources = resources
    app.include_router(router, prefix="/api")
    return app


@pytest.fixture
async def client(session, create_client):
    return create_client(await create_doctor(session))


def post_note(client, text="secret"):
    return client.post("/notes", json={"text": text}, headers=HEADERS)


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


async def test_refused_request_is_rolled_back(client, session):
    await post_note(client, "conflict")

    assert await count_rows(session, Notification) == 0


async def test_refused_request_emits_no_event(client, publisher):
    await post_note(client, "conflict")

    assert publisher.events == []


async def test_retry_returns_first_response(client):
    await post_note(client)

    response = await post_note(client)

    assert (response.status_code, response.json()) == (201, {"text": "secret"})


async def test_concurrent_retries_write_once(client, session):
    responses = await asyncio.gather(*(post_note(client) for _ in range(20)))

    assert {response.status_code for response in responses} == {201}
    assert await count_rows(session, Notification) == 1


async def test_key_reused_with_another_body_is_refused(client):
    await post_note(client)

    response = await post_note(client, "other")

    assert response.json()["code"] == "idempotency_key_reused"


async def test_key_of_refused_request_can_be_reused(client):
    await post_note(client, "conflict")

    response = await post_note(client)

    assert response.status_code == 201


async def test_keys_are_scoped_to_the_user(client, session, create_client):
    await post_note(client)

    await post_note(create_client(await create_doctor(session)))

    assert await count_rows(session, Notification) == 2


async def test_stored_response_is_encrypted(client, session):
    await post_note(client)

    stored_body = await session.scalar(select(IdempotencyRecord.encrypted_body))

    assert b"secret" not in stored_body


async def test_expired_records_are_deleted(client, session, clock, run_in_transaction):
    await post_note(client)
    clock.advance_time(days=36)

    await run_in_transaction(delete_expired_idempotency_records)

    assert await count_rows(session, IdempotencyRecord) == 0
