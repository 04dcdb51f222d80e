from datetime import timedelta

from sqlalchemy import delete, select

from tercet.auth.devices import build_expiry_condition
from tercet.auth.models import AdminInvitation, AttemptCounter, Device, SingleUseToken
from tercet.core.jobs import Job
from tercet.core.transaction import Transaction


async def delete_expired_auth_records(transaction: Transaction) -> None:
    now = transaction.now
    for primary_key, is_expired in (
        (Device.id, build_expiry_condition(now)),
        (SingleUseToken.digest, SingleUseToken.expires_at <= now),
        (AdminInvitation.id, AdminInvitation.expires_at <= now),
        (AttemptCounter.key, AttemptCounter.expires_at <= now),
    ):
        keys = select(primary_key).where(is_expired).with_for_update(skip_locked=True)
        await transaction.session.execute(
            delete(primary_key.class_).where(primary_key.in_(keys))
        )


JOBS = [Job(delete_expired_auth_records, timedelta(minutes=15))]
