"""Response headers that restrict what browsers and caches may do."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

API_PATH_PREFIX = "/api/"

COMMON_HEADERS = {
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    # Browsers ignore this header on plain HTTP, which only loopback hosts may use.
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}

API_HEADERS = COMMON_HEADERS | {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
}


def build_website_headers(public_origin: str) -> dict[str, str]:
    # Older versions of Safari do not match WebSocket URLs with 'self'.
    socket_origin = public_origin.replace("http", "ws", 1)
    directives = [
        "default-src 'none'",
        "script-src 'self'",
        # react-native-web and expo-font insert style elements at run time.
        "style-src 'self' 'unsafe-inline'",
        # Receipts, signatures and form previews are blob: or data: URLs.
        "img-src 'self' blob: data:",
        "font-src 'self' data:",
        f"connect-src 'self' blob: data: {socket_origin}",
        "frame-src blob:",
        "manifest-src 'self'",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    return COMMON_HEADERS | {
        "Content-Security-Policy": "; ".join(directives),
        "Permissions-Policy": "camera=(self), geolocation=(self), microphone=()",
    }


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp, public_origin: str) -> None:
        self.app = app
        self.website_headers = build_website_headers(public_origin)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                is_api_path = scope["path"].startswith(API_PATH_PREFIX)
                MutableHeaders(scope=message).update(
                    API_HEADERS if is_api_path else self.website_headers
                )
            await send(message)

        await self.app(scope, receive, send_with_headers)
