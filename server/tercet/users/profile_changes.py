"""Profile edits that take effect only once an admin confirms them."""

from datetime import date
from typing import Any

from tercet.core.transaction import Transaction
from tercet.users.events import notify_verifying_admins, record_user_action
from tercet.users.models import DoctorProfile, ProfileChange, Role, User

REVIEWED_FIELDS = {"name", "gmc_number", "s12_expiry_date"}


def is_review_required(role: Role, field: str, current: Any, requested: Any) -> bool:
    # An organisation may have only one admin, so nobody could review theirs.
    if role == Role.ADMIN or field not in REVIEWED_FIELDS:
        return False
    if field == "s12_expiry_date":
        return bool(requested > current)
    return bool(requested != current)


async def update_profile_change(
    transaction: Transaction, user: User, values: dict[str, str | date | None]
) -> None:
    """Merge `values` into the user's pending change. None withdraws a field."""
    stored_change = await transaction.session.get(ProfileChange, user.id)
    change = stored_change or ProfileChange(user_id=user.id)
    has_new_value = any(
        value not in (None, getattr(change, field)) for field, value in values.items()
    )
    for field, value in values.items():
        setattr(change, field, value)
    if has_new_value:
        change.requested_at = transaction.now
        transaction.session.add(change)
        record_user_action(transaction, user, "user.changeRequested")
        if stored_change is None:
            await notify_verifying_admins(transaction, user, "profileChangeRequested")
    elif stored_change and not any(getattr(change, name) for name in REVIEWED_FIELDS):
        await transaction.session.delete(stored_change)


def apply_profile_change(
    change: ProfileChange, user: User, doctor_profile: DoctorProfile | None
) -> None:
    user.name = change.name or user.name
    if doctor_profile:
        doctor_profile.gmc_number = change.gmc_number or doctor_profile.gmc_number
        doctor_profile.s12_expiry_date = (
            change.s12_expiry_date or doctor_profile.s12_expiry_date
        )
