"""Sets up and removes a user's second factor."""

from datetime import timedelta
from uuid import UUID

import pyotp
from sqlalchemy import delete, select

from tercet.audit.service import record_audit_entry
from tercet.auth.confirmation import require_password
from tercet.auth.devices import revoke_devices
from tercet.auth.emails import queue_security_notice
from tercet.auth.models import SecondFactor
from tercet.auth.schemas import RecoveryCodes, SecondFactorSetup, SecondFactorStatus
from tercet.auth.second_factor_codes import (
    build_wrong_code_error,
    consume_authenticator_code,
    replace_recovery_codes,
)
from tercet.auth.throttling import RateLimit, consume_attempt
from tercet.core.errors import ConflictError, ForbiddenError
from tercet.core.transaction import Transaction
from tercet.users.events import (
    emit_member_changed,
    emit_user_changed,
    record_user_action,
)
from tercet.users.models import User
from tercet.users.principal import Principal
from tercet.users.queries import (
    lock_managed_user,
    lock_user,
)

SETUP_CODE_LIMIT = RateLimit("setup_code", 10, timedelta(minutes=5))


def require_enabled(user: User) -> None:
    if user.second_factor_enabled_at is None:
        raise ConflictError(
            "second_factor_not_enabled", f"user {user.id} has no second factor"
        )


def require_disabled(user: User) -> None:
    if user.second_factor_enabled_at is not None:
        raise ConflictError(
            "second_factor_already_enabled", f"user {user.id} has a second factor"
        )


async def get_status(
    transaction: Transaction, principal: Principal
) -> SecondFactorStatus:
    digests = await transaction.session.scalar(
        select(SecondFactor.recovery_code_digests).filter_by(user_id=principal.id)
    )
    return SecondFactorStatus(recovery_code_count=len(digests or []))


async def start_setup(
    transaction: Transaction, principal: Principal, password: str
) -> SecondFactorSetup:
    """Recovery codes come first, so that the factor is never enabled without them."""
    user = await require_password(transaction, principal.id, password)
    require_disabled(user)
    secret = pyotp.random_base32()
    second_factor = await transaction.session.merge(
        SecondFactor(
            user_id=user.id, encrypted_secret=transaction.encryptor.encrypt_text(secret)
        )
    )
    record_user_action(transaction, user, "user.secondFactorSetupStarted")
    uri = pyotp.TOTP(secret).provisioning_uri(user.email, issuer_name="Tercet")
    return SecondFactorSetup(
        secret=secret,
        provisioning_uri=uri,
        recovery_codes=replace_recovery_codes(second_factor),
    )


async def enable_second_factor(
    transaction: Transaction, principal: Principal, code: str
) -> None:
    await consume_attempt(transaction, SETUP_CODE_LIMIT, str(principal.id))
    user = await lock_user(transaction, principal.id)
    require_disabled(user)
    second_factor = await transaction.session.get(SecondFactor, user.id)
    if not (
        second_factor and consume_authenticator_code(transaction, second_factor, code)
    ):
        await transaction.commit()
        raise build_wrong_code_error()
    user.second_factor_enabled_at = transaction.now
    emit_user_changed(transaction, user.id)
    await revoke_devices(transaction, user.id, except_device_id=principal.device_id)
    record_user_action(transaction, user, "user.secondFactorEnabled")
    queue_security_notice(
        transaction, user.email, "Two-step sign-in to Tercet was turned on"
    )


async def regenerate_recovery_codes(
    transaction: Transaction, principal: Principal, password: str
) -> RecoveryCodes:
    user = await require_password(transaction, principal.id, password)
    require_enabled(user)
    second_factor = await transaction.session.get_one(SecondFactor, user.id)
    record_user_action(transaction, user, "user.recoveryCodesReplaced")
    queue_security_notice(
        transaction, user.email, "Your Tercet recovery codes were replaced"
    )
    return RecoveryCodes(recovery_codes=replace_recovery_codes(second_factor))


async def delete_second_factor(transaction: Transaction, user: User) -> None:
    require_enabled(user)
    user.second_factor_enabled_at = None
    await transaction.session.execute(delete(SecondFactor).filter_by(user_id=user.id))
    emit_user_changed(transaction, user.id)
    queue_security_notice(
        transaction, user.email, "Two-step sign-in to Tercet was turned off"
    )


async def disable_second_factor(
    transaction: Transaction, principal: Principal, password: str
) -> None:
    """Where an organisation requires one, the user must then set up another."""
    user = await require_password(transaction, principal.id, password)
    await delete_second_factor(transaction, user)
    record_user_action(transaction, user, "user.secondFactorDisabled")


async def reset_second_factor(
    transaction: Transaction, admin: Principal, user_id: UUID
) -> None:
    if user_id == admin.id:
        raise ForbiddenError(
            "own_second_factor", "user_id must differ from the id of the caller"
        )
    user = await lock_managed_user(transaction, admin, user_id)
    await delete_second_factor(transaction, user)
    await revoke_devices(transaction, user.id)
    await emit_member_changed(transaction, admin.org_id, user.id)
    record_audit_entry(
        transaction,
        admin.id,
        "user.secondFactorReset",
        user.id,
        org_id=admin.org_id,
        details={"name": user.name},
    )
