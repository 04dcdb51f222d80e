from fastapi import BackgroundTasks

from tercet.auth import confirmation, credentials, email_addresses
from tercet.auth.dependencies import ClientAddress, DoctorOrAmhp, SignedInUser
from tercet.auth.schemas import (
    EmailChangeRequest,
    IdentityConfirmation,
    IdentityConfirmationRequest,
    LinkTokenRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    ResetLinkRequest,
)
from tercet.core.routing import RequestTransaction, create_router

router = create_router("auth")


@router.post("/auth/confirm")
async def confirm_identity(
    transaction: RequestTransaction,
    principal: DoctorOrAmhp,
    body: IdentityConfirmationRequest,
) -> IdentityConfirmation:
    """Exchange the password for a single-use token that signs one form."""
    return await confirmation.confirm_identity(transaction, principal, body)


@router.post("/auth/change-password", status_code=204)
async def change_password(
    transaction: RequestTransaction,
    principal: SignedInUser,
    body: PasswordChangeRequest,
) -> None:
    await credentials.change_password(transaction, principal, body)


@router.post("/auth/forgot-password", status_code=204)
async def request_reset_link(
    transaction: RequestTransaction,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    body: ResetLinkRequest,
) -> None:
    """Email a reset link if the address has an account."""
    await credentials.throttle_reset_request(transaction, body.email, client_address)
    # The lookup follows the response, whose timing therefore reveals no account.
    background_tasks.add_task(
        credentials.send_reset_link, transaction.resources, body.email
    )


@router.post("/auth/reset-password", status_code=204)
async def reset_password(
    transaction: RequestTransaction, body: PasswordResetRequest
) -> None:
    await credentials.reset_password(transaction, body)


@router.post("/auth/change-email", status_code=204)
async def request_email_change(
    transaction: RequestTransaction, principal: SignedInUser, body: EmailChangeRequest
) -> None:
    await email_addresses.request_email_change(transaction, principal, body)


@router.post("/auth/resend-confirmation", status_code=204)
async def resend_confirmation_link(
    transaction: RequestTransaction, principal: SignedInUser
) -> None:
    await email_addresses.resend_confirmation_link(transaction, principal)


@router.post("/auth/confirm-email", status_code=204)
async def confirm_email(
    transaction: RequestTransaction, body: LinkTokenRequest
) -> None:
    await email_addresses.confirm_email(transaction, body.token)
