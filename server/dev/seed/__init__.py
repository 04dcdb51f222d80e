"""Fictional data, relative to the time of seeding."""

from importlib import import_module
from importlib.util import find_spec

from sqlalchemy import exists, select

from dev.seed.directory import seed_directory
from dev.seed.slots import seed_slots
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation

SEED_STEPS = [seed_slots] + [
    getattr(import_module(f"dev.seed.{name}"), f"seed_{name}")
    for name in [
        "accounts",
        "assessments",
        "claims",
        "forms",
        "messages",
        "search",
        "administration",
        "notifications",
    ]
    if find_spec(f"dev.seed.{name}")
]


async def seed_database_if_empty(transaction: Transaction) -> None:
    if await transaction.session.scalar(select(exists(Organisation))):
        return
    regions = await seed_directory(transaction)
    for seed_step in SEED_STEPS:
        await seed_step(transaction, regions)
        await transaction.session.flush()
