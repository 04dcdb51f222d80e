from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from tercet.auth.models import Device
from tercet.core.errors import UnauthenticatedError
from tercet.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
AUDIENCE = "tercet:access"


@dataclass(frozen=True)
class AccessTokenClaims:
    device_id: UUID
    expires_at: datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_access_token(settings: Settings, device: Device, now: datetime) -> str:
    claims = {
        "aud": AUDIENCE,
        "sub": str(device.user_id),
        "sid": str(device.id),
        "iat": now,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_access_token(
    settings: Settings, token: str, now: datetime
) -> AccessTokenClaims:
    try:
        # PyJWT reads the system time, so expiry is compared with `now` below.
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(
            "invalid_token", "access token is invalid"
        ) from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if expires_at <= now:
        raise UnauthenticatedError("invalid_token", "access token has expired")
    return AccessTokenClaims(UUID(claims["sid"]), expires_at)
