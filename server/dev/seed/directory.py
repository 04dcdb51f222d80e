"""Seeds the organisations and people of regions.toml."""

import tomllib
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from sqlalchemy import select

from dev.seed.users import create_user
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.postcodes.models import Postcode
from tercet.users.choices import Expertise, Gender
from tercet.users.models import Role, User

REGIONS_PATH = Path(__file__).with_name("regions.toml")
SECOND_LANGUAGES = [
    "tamil",
    "yoruba",
    None,
    "urdu",
    "welsh",
    "mandarin",
    None,
    "polish",
    "arabic",
    None,
]
MALE_FIRST_NAMES = """Tunde Owen Ian Amir Daniel George Tom Kwame Imran Ravi Yusuf Peter
Luca Martin James Chidi Bilal Wei Sanjay Callum David Omar Tendai Alistair Arun Stefan
Hamid Gareth Joseph"""


@dataclass(frozen=True)
class Region:
    service: Organisation
    payer: Organisation
    admin: User
    payer_admin: User
    amhps: list[User]
    doctors: list[User]
    # The base postcode of each doctor, in the same order.
    postcodes: list[Postcode]


async def find_postcode(transaction: Transaction, district: str) -> Postcode:
    result = await transaction.session.scalars(
        select(Postcode)
        .where(Postcode.postcode >= f"{district} ")
        .where(Postcode.postcode.startswith(f"{district} "))
        .order_by(Postcode.postcode)
        .limit(1)
    )
    return result.one()


def build_profile(index: int, name: str, postcode: Postcode) -> dict[str, object]:
    specialties = list(Expertise)
    expertise = [specialties[index * 4 % len(specialties)], specialties[index // 3]]
    languages = ["english", SECOND_LANGUAGES[index % len(SECOND_LANGUAGES)]]
    is_male = name.split()[0] in MALE_FIRST_NAMES.split()
    return {
        "expertise": list(dict.fromkeys(expertise)),
        "languages": list(filter(None, languages)),
        "gender": Gender.MALE if is_male else Gender.FEMALE,
        "base_postcode": postcode.postcode,
        "base_lat": postcode.lat,
        "base_lng": postcode.lng,
        "accepts_calls_without_slot": index % 2 == 0,
    }


async def seed_region(transaction: Transaction, definition: dict[str, Any]) -> Region:
    service, payer = (
        Organisation(**definition[key], forms_enabled=True, created_at=transaction.now)
        for key in ("service", "payer")
    )
    transaction.session.add_all([service, payer])
    await transaction.session.flush()
    doctors, postcodes = [], []
    for index, (name, district) in enumerate(definition["doctors"].items()):
        postcode = await find_postcode(transaction, district)
        profile = build_profile(index, name, postcode)
        doctors.append(
            await create_user(transaction, service, Role.DOCTOR, name, profile)
        )
        postcodes.append(postcode)
    amhps = [
        await create_user(
            transaction,
            service,
            Role.AMHP,
            name,
            acting_authority=definition["authority"],
        )
        for name in definition["amhps"]
    ]
    admin = await create_user(transaction, service, Role.ADMIN, definition["admin"])
    payer_admin = await create_user(
        transaction, payer, Role.ADMIN, definition["payer_admin"]
    )
    return Region(service, payer, admin, payer_admin, amhps, doctors, postcodes)


async def seed_directory(transaction: Transaction) -> list[Region]:
    definitions = tomllib.loads(REGIONS_PATH.read_text("utf-8"))["regions"]
    return [await seed_region(transaction, definition) for definition in definitions]
