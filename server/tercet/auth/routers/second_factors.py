from uuid import UUID

from tercet.auth import second_factors
from tercet.auth.dependencies import Admin, SignedInUser
from tercet.auth.schemas import (
    AuthenticatorCodeRequest,
    PasswordCheckRequest,
    RecoveryCodes,
    SecondFactorSetup,
    SecondFactorStatus,
)
from tercet.core.routing import RequestTransaction, create_router

router = create_router("auth")


@router.get("/auth/second-factor")
async def get_second_factor_status(
    transaction: RequestTransaction, principal: SignedInUser
) -> SecondFactorStatus:
    return await second_factors.get_status(transaction, principal)


@router.post("/auth/second-factor/setup")
async def start_second_factor_setup(
    transaction: RequestTransaction, principal: SignedInUser, body: PasswordCheckRequest
) -> SecondFactorSetup:
    return await second_factors.start_setup(transaction, principal, body.password)


@router.post("/auth/second-factor/enable")
async def enable_second_factor(
    transaction: RequestTransaction,
    principal: SignedInUser,
    body: AuthenticatorCodeRequest,
) -> None:
    """Finish the setup with a first code, and sign out the other devices."""
    await second_factors.enable_second_factor(transaction, principal, body.code)


@router.post("/auth/second-factor/recovery-codes")
async def regenerate_recovery_codes(
    transaction: RequestTransaction, principal: SignedInUser, body: PasswordCheckRequest
) -> RecoveryCodes:
    return await second_factors.regenerate_recovery_codes(
        transaction, principal, body.password
    )


@router.post("/auth/second-factor/disable", status_code=204)
async def disable_second_factor(
    transaction: RequestTransaction, principal: SignedInUser, body: PasswordCheckRequest
) -> None:
    await second_factors.disable_second_factor(transaction, principal, body.password)


@router.post("/users/{user_id}/reset-second-factor", status_code=204)
async def reset_second_factor(
    transaction: RequestTransaction, admin: Admin, user_id: UUID
) -> None:
    """Remove another user's second factor, and sign out all their devices."""
    await second_factors.reset_second_factor(transaction, admin, user_id)
