import asyncio
import socket
from datetime import timedelta

import pytest
import socketio
import uvicorn

from tercet.auth.access_tokens import ACCESS_TOKEN_LIFETIME, encode_access_token
from tercet.main import create_app
from tests.factories.users import create_doctor

EVENT_TIMEOUT_SECONDS = 30


@pytest.fixture
def live_app(settings, clock, mailer):
    return create_app(settings=settings, clock=clock, mailer=mailer, form_wording={})


@pytest.fixture
async def connect_socket(live_app, settings, clock):
    """Connect as `user`, and return a queue of the events that the socket receives."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(uvicorn.Config(live_app, lifespan="off", log_config=None))
    server_task = asyncio.create_task(server.serve([listener]))
    clients = []

    async def connect_socket(user, token_age=timedelta()):
        events = asyncio.Queue()
        client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        clients.append(client)
        client.on("*", lambda name, payload: events.put_nowait((name, payload)))
        client.on("disconnect", lambda reason: events.put_nowait("disconnect"))
        token = encode_access_token(settings, user.device, clock.now() - token_age)
        await client.connect(
            url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )
        return events

    yield connect_socket
    for client in clients:
        await client.shutdown()
    server.should_exit = True
    await server_task
    await live_app.state.resources.engine.dispose()


def receive_event(events):
    return asyncio.wait_for(events.get(), EVENT_TIMEOUT_SECONDS)


async def test_event_reaches_only_its_user(session, live_app, connect_socket):
    doctor, other_doctor = await create_doctor(session), await create_doctor(session)
    events = await connect_socket(doctor)

    for user in (other_doctor, doctor):
        await live_app.state.resources.publisher.publish_event(
            "user:changed", {user.id}, {"userId": user.id}
        )

    assert await receive_event(events) == ("user:changed", {"userId": str(doctor.id)})


async def test_expired_token_is_refused(session, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(await create_doctor(session), ACCESS_TOKEN_LIFETIME)


async def test_socket_is_disconnected_when_its_token_expires(session, connect_socket):
    token_age = ACCESS_TOKEN_LIFETIME - timedelta(seconds=2)

    events = await connect_socket(await create_doctor(session), token_age)

    assert await receive_event(events) == "disconnect"


async def test_disconnect_user_closes_their_socket(session, live_app, connect_socket):
    doctor = await create_doctor(session)
    events = await connect_socket(doctor)

    await live_app.state.resources.publisher.disconnect_user(doctor.id)

    assert await receive_event(events) == "disconnect"
