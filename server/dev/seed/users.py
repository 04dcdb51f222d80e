"""Creates verified users for the seed and the end-to-end tests."""

import json
import re
import unicodedata
from datetime import timedelta
from functools import cache
from pathlib import Path
from zlib import crc32

from tercet.auth.passwords import password_context
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.models import DoctorProfile, Membership, Role, User, UserStatus

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


@cache
def hash_shared_password() -> str:
    return password_context.hash(json.loads(ACCOUNTS_PATH.read_text())["password"])


def build_email(name: str) -> str:
    letters = re.sub("[^a-z ]", "", unicodedata.normalize("NFD", name.lower()))
    return f"{letters.replace(' ', '.')}@example.org"


async def create_user(
    transaction: Transaction,
    organisation: Organisation,
    role: Role,
    name: str,
    profile: dict[str, object] | None = None,
    **fields: object,
) -> User:
    """Create a member of `organisation`. `profile` overrides a doctor's profile."""
    session = transaction.session
    created_at = transaction.now - timedelta(days=400)
    defaults = {
        "status": UserStatus.VERIFIED,
        "email": build_email(name),
        "email_confirmed_at": created_at,
        # Ofcom reserves 07700 900000 to 900999 for fiction.
        "phones": [f"+447700900{crc32(name.encode()) % 1000:03}"],
        "password_hash": hash_shared_password(),
        "verifying_org_id": organisation.id,
        "work_address": f"{organisation.name}, 1 Example Street",
        "created_at": created_at,
    }
    user = User(role=role, name=name, **defaults | fields)
    session.add(user)
    await session.flush()
    session.add(Membership(user_id=user.id, org_id=organisation.id))
    if role == Role.DOCTOR:
        profile_defaults = {
            "gmc_number": f"{crc32(user.email.encode()) % 10**7:07}",
            "is_gmc_number_verified": user.status
            in {UserStatus.VERIFIED, UserStatus.SUSPENDED},
            "s12_expiry_date": transaction.now.date() + timedelta(days=700),
            "languages": ["english"],
        }
        session.add(
            DoctorProfile(user_id=user.id, **profile_defaults | (profile or {}))
        )
    await session.flush()
    return user
