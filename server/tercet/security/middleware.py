from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from tercet.security.error_responses import (
    SizeLimitProblemMiddleware,
    UnhandledErrorMiddleware,
)
from tercet.security.headers import SecurityHeadersMiddleware
from tercet.security.request_logging import RequestLoggingMiddleware
from tercet.settings import Settings

# A route raises its own limit with FastAPI's `max_body_size` parameter.
DEFAULT_MAX_BODY_BYTES = 512 * 1024


def add_security_middleware(app: FastAPI, settings: Settings) -> None:
    """Add the middleware, innermost first. CORS must be added afterwards."""
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(SizeLimitProblemMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(SecurityHeadersMiddleware, public_origin=settings.public_origin)
    app.add_middleware(RequestLoggingMiddleware)
