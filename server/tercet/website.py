"""Serves the built website."""

from pathlib import Path

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Expo puts a content hash in the name of every file under these paths.
IMMUTABLE_PATH_PREFIXES = ("/_expo/static/", "/assets/")
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"


class WebsiteMiddleware:
    """Compresses the website's files and sets their caching.

    API responses stay uncompressed, so that their size reveals nothing (BREACH).
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.compressing_app = GZipMiddleware(app, compresslevel=6)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith("/api/"):
            await self.app(scope, receive, send)
            return

        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                is_immutable = (
                    scope["path"].startswith(IMMUTABLE_PATH_PREFIXES)
                    and message["status"] < 400
                    # A missing file falls back to index.html.
                    and "text/html" not in headers.get("Content-Type", "")
                )
                headers["Cache-Control"] = (
                    IMMUTABLE_CACHE_CONTROL if is_immutable else "no-cache"
                )
            await send(message)

        await self.compressing_app(scope, receive, send_with_cache_control)


def serve_website(app: FastAPI, directory: Path) -> None:
    app.frontend("/", directory=directory, fallback="index.html")
    app.add_middleware(WebsiteMiddleware)
