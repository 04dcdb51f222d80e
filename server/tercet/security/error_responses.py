"""Problem JSON for the two errors that exception handlers cannot render."""

from http import HTTPStatus

import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tercet.core.errors import ServiceError
from tercet.core.problems import PROBLEM_MEDIA_TYPE, build_problem_response

logger = structlog.get_logger()


def is_plain_size_limit_response(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"]).get("Content-Type") != PROBLEM_MEDIA_TYPE
    )


class SizeLimitProblemMiddleware:
    """Replaces the plain-text 413 that Starlette's body limit sends."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_unless_replaced(message: Message) -> None:
            nonlocal is_replaced
            is_replaced = is_replaced or is_plain_size_limit_response(message)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_unless_replaced)
        if is_replaced:
            error = ServiceError(
                "content_too_large", "request body exceeds the size limit of the route"
            )
            await build_problem_response(413, error)(scope, receive, send)


class UnhandledErrorMiddleware:
    """Logs an unhandled exception and responds with a 500 that reveals nothing.

    A handler for `Exception` would run outside all other middleware, so its response
    would lack the CORS, security and request id headers.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_response_started = False

        async def send_and_record(message: Message) -> None:
            nonlocal is_response_started
            is_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        except Exception:
            # Raising aborts the connection, so a truncated download is detectable.
            if is_response_started or scope["type"] != "http":
                raise
            logger.exception("unhandled_error")
            error = ServiceError("internal_error", "the server failed unexpectedly")
            await build_problem_response(500, error)(scope, receive, send)
