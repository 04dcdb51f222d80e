"""The cookie in which the website holds its refresh token."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request, Response

from tercet.auth.schemas import TokenPair
from tercet.core.errors import ForbiddenError, UnauthenticatedError

COOKIE_NAME = "tercet_refresh"
COOKIE_PATH = "/api/auth"


@dataclass(frozen=True)
class RefreshCookie:
    request: Request
    response: Response

    @property
    def is_secure(self) -> bool:
        settings = self.request.app.state.resources.settings
        return bool(settings.public_url.scheme == "https")

    @property
    def name(self) -> str:
        return f"__Secure-{COOKIE_NAME}" if self.is_secure else COOKIE_NAME

    def read_token(self) -> str:
        token = self.request.cookies.get(self.name)
        if not token:
            raise UnauthenticatedError(
                "invalid_token", f"refreshToken or the {self.name} cookie is required"
            )
        origin = self.request.headers.get("Origin")
        if origin not in self.request.app.state.allowed_origins:
            raise ForbiddenError(
                "origin_not_allowed", "Origin header must match PUBLIC_URL"
            )
        return token

    def store_token(self, tokens: TokenPair) -> TokenPair:
        """Move the refresh token from `tokens` into a session cookie."""
        self.response.set_cookie(
            self.name,
            tokens.refresh_token or "",
            path=COOKIE_PATH,
            secure=self.is_secure,
            httponly=True,
            samesite="strict",
        )
        return TokenPair(access_token=tokens.access_token, refresh_token=None)

    def delete_token(self) -> None:
        self.response.delete_cookie(self.name, COOKIE_PATH, secure=self.is_secure)


async def get_refresh_cookie(request: Request, response: Response) -> RefreshCookie:
    return RefreshCookie(request, response)


RequestCookie = Annotated[RefreshCookie, Depends(get_refresh_cookie)]
