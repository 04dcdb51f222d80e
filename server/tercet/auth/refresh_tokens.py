from dataclasses import dataclass
from uuid import UUID

import jwt

from tercet.auth.access_tokens import ALGORITHM, load_signing_key
from tercet.auth.models import Device
from tercet.core.errors import UnauthenticatedError
from tercet.settings import Settings

AUDIENCE = "tercet:refresh"


@dataclass(frozen=True)
class RefreshTokenClaims:
    device_id: UUID
    serial: int


def encode_refresh_token(settings: Settings, device: Device) -> str:
    """The token has no expiry claim, because it expires with its device."""
    claims = {"aud": AUDIENCE, "sid": str(device.id), "serial": device.token_serial}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_refresh_token(settings: Settings, token: str) -> RefreshTokenClaims:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), algorithms=[ALGORITHM], audience=AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(
            "invalid_token", "refresh token is invalid"
        ) from error
    return RefreshTokenClaims(UUID(claims["sid"]), claims["serial"])
