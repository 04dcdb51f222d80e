import re
from types import SimpleNamespace

from pyotp import TOTP
from sqlalchemy import select

from tercet.notifications.models import QueuedEmail
from tests.factories.users import PASSWORD


def build_application(organisation, **fields):
    defaults = {
        "name": "Priya Nair",
        "role": "doctor",
        "phone": "07700 900123",
        "orgId": str(organisation.id),
        "gmcNumber": "0123456",
        "s12ExpiryDate": "2030-06-30",
    }
    return defaults | fields


def build_registration(organisation, **fields):
    credentials = {"email": "priya.nair@example.org", "password": PASSWORD}
    return build_application(organisation, **credentials | fields)


async def post_login(client, user, **fields):
    body = {"email": user.email, "password": PASSWORD} | fields
    return await client.post("/auth/login", json=body)


async def post_refresh(client, tokens):
    body = {"refreshToken": tokens["refreshToken"]}
    return await client.post("/auth/refresh", json=body)


async def get_current_user(client, tokens):
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    return await client.get("/me", headers=headers)


async def enable_second_factor(client, clock):
    """Return the authenticator and recovery codes, with the setup code spent."""
    setup = await client.post("/auth/second-factor/setup", json={"password": PASSWORD})
    totp = TOTP(setup.json()["secret"])
    await client.post("/auth/second-factor/enable", json={"code": totp.at(clock.now())})
    clock.advance_time(minutes=2)
    return SimpleNamespace(totp=totp, recovery_codes=setup.json()["recoveryCodes"])


class EmailQueueReader:
    def __init__(self, session, encryptor):
        self.session = session
        self.encryptor = encryptor

    async def list_bodies(self, recipient):
        bodies = await self.session.scalars(
            select(QueuedEmail.encrypted_body).filter_by(recipient=recipient)
        )
        return [self.encryptor.decrypt_text(body) for body in bodies]

    async def get_link_token(self, recipient, path):
        text = "".join(await self.list_bodies(recipient))
        (token,) = re.findall(rf"{path}\?token=(\S+)", text)
        return token
