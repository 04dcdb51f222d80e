import asyncio
import io
from contextlib import contextmanager
from itertools import count

import pytest
import socketio
from PIL import Image
from redis.asyncio import Redis
from sqlalchemy import exists, select

from tercet.claims.models import ClaimAttachment, ClaimStatus
from tercet.notifications.models import QueuedEmail
from tests.factories.assessments import create_completed_assessment
from tests.factories.claims import create_claim, create_payer
from tests.faults.clients import (
    TIMEOUT_SECONDS,
    post_assessment,
    retry_until_acknowledged,
    wait_until,
)

sequence = count()


async def request_doctor(amhp_client, doctor):
    assessment = await retry_until_acknowledged(amhp_client, f"LAM-{next(sequence)}")
    return await amhp_client.post(
        f"/assessments/{assessment['id']}/bookings",
        json={"doctorIds": [str(doctor.id)]},
    )


async def test_database_outage_returns_503(postgres_cluster, amhp_client):
    postgres_cluster.crash()

    response = await post_assessment(amhp_client)

    postgres_cluster.start()
    assert (response.status_code, response.json()["code"]) == (
        503,
        "database_unavailable",
    )


async def test_write_succeeds_during_redis_outage(redis_server, amhp_client, doctor):
    redis_server.stop()

    response = await request_doctor(amhp_client, doctor)

    assert response.status_code == 201


async def test_events_cross_workers_after_redis_restart(
    server, redis_server, amhp_client, doctor, doctor_client
):
    socket_worker, request_worker = server.list_workers()
    socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
    events = asyncio.Queue()
    socket.on("booking:requested", events.put_nowait)
    with suspend_worker(request_worker):
        await socket.connect(
            server.url,
            auth={"token": doctor_client.access_token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
    await wait_until(lambda: list_channels(redis_server))
    redis_server.stop()
    redis_server.start()
    await wait_until(lambda: list_channels(redis_server))

    with suspend_worker(socket_worker):
        response = await request_doctor(amhp_client, doctor)

    event = await asyncio.wait_for(events.get(), TIMEOUT_SECONDS)
    await socket.disconnect()
    assert event["bookingId"] == response.json()["items"][0]["id"]


@contextmanager
def suspend_worker(worker):
    """Make the other worker accept the connections of the block."""
    supervisor = worker.parent()
    # The supervisor would replace a worker that does not answer it.
    supervisor.suspend()
    worker.suspend()
    try:
        yield
    finally:
        worker.resume()
        supervisor.resume()


async def list_channels(redis_server):
    async with Redis.from_url(redis_server.url) as client:
        return await client.pubsub_channels()


async def test_email_is_delivered_once_after_mail_outage(
    smtp_server, session, amhp_client, doctor
):
    await request_doctor(amhp_client, doctor)
    await wait_until(lambda: session.scalar(select(QueuedEmail.attempt_count)))

    smtp_server.start()

    await wait_until(lambda: session.scalar(select(~exists(QueuedEmail))))
    assert smtp_server.get_recipients() == [doctor.email]


@pytest.fixture
async def upload_receipt(session, amhp, doctor, doctor_client):
    assessment = await create_completed_assessment(session, amhp, [doctor])
    claim = await create_claim(
        session, assessment, doctor, await create_payer(session), ClaimStatus.DRAFT
    )
    image = io.BytesIO()
    Image.new("RGB", (8, 8)).save(image, "PNG")
    return lambda: doctor_client.post(
        f"/claims/{claim.id}/attachments",
        files={"file": ("parking.png", image.getvalue())},
        headers={"Idempotency-Key": "receipt"},
    )


async def test_storage_outage_returns_503(settings, upload_receipt):
    settings.storage_directory.rmdir()

    response = await upload_receipt()

    assert (response.status_code, response.json()["code"]) == (
        503,
        "storage_unavailable",
    )


async def test_upload_is_stored_once_after_storage_outage(
    settings, session, upload_receipt
):
    settings.storage_directory.rmdir()
    await upload_receipt()
    settings.storage_directory.mkdir()

    await upload_receipt()

    (storage_path,) = await session.scalars(select(ClaimAttachment.storage_path))
    assert list(settings.storage_directory.glob("*/*")) == [
        settings.storage_directory / storage_path
    ]
