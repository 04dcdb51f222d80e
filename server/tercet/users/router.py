from uuid import UUID

from tercet.auth.dependencies import Admin, SignedInUser, VerifiedUser
from tercet.core.routing import RequestTransaction, create_router
from tercet.users import applications, current_user, profiles, verification
from tercet.users.schemas import (
    AccountApplication,
    ApplicationRequest,
    CurrentUser,
    Profile,
    ProfileUpdate,
    ReviewedUser,
    UserRejectionRequest,
    UserVerificationRequest,
)

router = create_router("users")


@router.get("/me")
async def get_current_user(
    transaction: RequestTransaction, principal: SignedInUser
) -> CurrentUser:
    return await current_user.get_current_user(transaction, principal)


@router.get("/me/application")
async def get_application(
    transaction: RequestTransaction, principal: SignedInUser
) -> AccountApplication:
    return await applications.get_application(transaction, principal)


@router.put("/me/application")
async def replace_application(
    transaction: RequestTransaction, principal: SignedInUser, body: ApplicationRequest
) -> AccountApplication:
    """Correct a pending application, or apply again after a rejection."""
    return await applications.replace_application(transaction, principal, body)


@router.get("/me/profile")
async def get_profile(
    transaction: RequestTransaction, principal: VerifiedUser
) -> Profile:
    return await profiles.get_profile(transaction, principal)


@router.patch("/me/profile")
async def update_profile(
    transaction: RequestTransaction, principal: VerifiedUser, body: ProfileUpdate
) -> Profile:
    """A new name, GMC number or later expiry is held in `pendingChange`."""
    return await profiles.update_profile(transaction, principal, body)


@router.post("/users/{user_id}/verify")
async def verify_user(
    transaction: RequestTransaction,
    admin: Admin,
    user_id: UUID,
    body: UserVerificationRequest | None = None,
) -> ReviewedUser:
    """Verify a pending user, or confirm a verified user's pending change."""
    return await verification.verify_user(
        transaction, admin, user_id, body or UserVerificationRequest()
    )


@router.post("/users/{user_id}/reject")
async def reject_user(
    transaction: RequestTransaction,
    admin: Admin,
    user_id: UUID,
    body: UserRejectionRequest,
) -> ReviewedUser:
    """Reject a pending user, or discard a verified user's pending change."""
    return await verification.reject_user(transaction, admin, user_id, body)
