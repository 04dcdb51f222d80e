import asyncio
from datetime import UTC, datetime

import httpx

from tests.factories.users import PASSWORD

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


async def wait_until(get_result):
    """Poll `get_result` until it returns a true value, and return that value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def post_assessment(client, local_ref="LAM-1"):
    body = {
        "postcode": "SE5 8AZ",
        "scheduledAt": client.created_at.isoformat(),
        "serviceUserInitials": "JM",
        "localRef": local_ref,
    }
    return client.post(
        "/assessments", json=body, headers={"Idempotency-Key": local_ref}
    )


async def retry_until_acknowledged(client, local_ref="LAM-1"):
    """Retry a write after a lost connection or a 503, as the app does."""

    async def attempt_write():
        try:
            response = await post_assessment(client, local_ref)
        except httpx.TransportError:
            return None
        return (
            None if response.status_code == 503 else response.raise_for_status().json()
        )

    return await wait_until(attempt_write)


class ApiClient(httpx.AsyncClient):
    def __init__(self, server):
        super().__init__(
            base_url=f"{server.url}/api",
            timeout=TIMEOUT_SECONDS,
            # A connection for each request spreads the requests over the workers.
            headers={"Connection": "close"},
            trust_env=False,
        )
        self.created_at = datetime.now(UTC)


async def sign_in_user(server, user):
    client = ApiClient(server)
    response = await client.post(
        "/auth/login", json={"email": user.email, "password": PASSWORD}
    )
    client.access_token = response.raise_for_status().json()["accessToken"]
    client.headers["Authorization"] = f"Bearer {client.access_token}"
    return client
