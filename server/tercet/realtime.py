"""The Socket.IO server. Each socket joins the room named after its user's id."""

import asyncio
from collections.abc import Mapping
from uuid import UUID

import socketio
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from tercet.auth.authentication import authenticate_token
from tercet.core.errors import UnauthenticatedError
from tercet.core.transaction import Resources, open_transaction
from tercet.settings import Settings


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    """Closing a room also disconnects its sockets."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class DisconnectingRedisManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """Relays events and closed rooms to every worker."""


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        # Sockets authenticate with a token, never a cookie, so origins need no check.
        cors_allowed_origins="*",
        max_http_buffer_size=4096,
        client_manager=(
            DisconnectingRedisManager(str(settings.redis_url))
            if settings.redis_url
            else DisconnectingManager()
        ),
    )


class UserNamespace(socketio.AsyncNamespace):  # type: ignore[misc]
    """Authenticates each socket, and disconnects it when its token expires."""

    def __init__(self, resources: Resources) -> None:
        super().__init__("/")
        self.resources = resources
        self.expiry_timers: dict[str, asyncio.TimerHandle] = {}

    async def on_connect(self, socket_id: str, environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            async with open_transaction(self.resources) as transaction:
                principal = await authenticate_token(transaction, str(token))
        except UnauthenticatedError as error:
            raise SocketRefusedError(error.code) from error
        await self.enter_room(socket_id, str(principal.id))
        self.expiry_timers[socket_id] = asyncio.get_running_loop().call_later(
            (principal.token_expires_at - transaction.now).total_seconds(),
            self.server.start_background_task,
            self.disconnect,
            socket_id,
        )

    async def on_disconnect(self, socket_id: str, reason: str) -> None:
        if timer := self.expiry_timers.pop(socket_id, None):
            timer.cancel()


class SocketPublisher:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self.server = server

    async def publish_event(
        self, name: str, user_ids: set[UUID], payload: Mapping[str, UUID]
    ) -> None:
        data = {key: str(value) for key, value in payload.items()}
        for user_id in user_ids:
            await self.server.emit(name, data, room=str(user_id))

    async def disconnect_user(self, user_id: UUID) -> None:
        await self.server.close_room(str(user_id))
