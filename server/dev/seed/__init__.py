"""Fictional data, relative to the time of seeding."""

from sqlalchemy import exists, select

from dev.seed.administration import seed_administration
from dev.seed.assessments import seed_assessments
from dev.seed.claims import seed_claims
from dev.seed.directory import seed_directory
from dev.seed.forms import seed_forms
from dev.seed.messages import seed_messages
from dev.seed.notifications import seed_notifications
from dev.seed.slots import seed_slots
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation

# Each step may use the records of the steps before it.
SEED_STEPS = [
    seed_slots,
    seed_assessments,
    seed_claims,
    seed_forms,
    seed_messages,
    seed_administration,
    seed_notifications,
]


async def seed_database_if_empty(transaction: Transaction) -> None:
    if await transaction.session.scalar(select(exists(Organisation))):
        return
    regions = await seed_directory(transaction)
    for seed_step in SEED_STEPS:
        await seed_step(transaction, regions)
        await transaction.session.flush()
