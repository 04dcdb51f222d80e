"""Typed dependencies with which an endpoint declares who may call it."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tercet.auth.authentication import authenticate_token
from tercet.core.errors import ForbiddenError, UnauthenticatedError
from tercet.core.idempotency import claim_idempotency_key
from tercet.core.routing import RequestTransaction
from tercet.users.models import Role, UserStatus
from tercet.users.principal import Principal

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


async def require_signed_in_user(
    request: Request, transaction: RequestTransaction, credentials: BearerCredentials
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError(
            "invalid_token", "Authorization header must hold a bearer token"
        )
    principal = await authenticate_token(transaction, credentials.credentials)
    await claim_idempotency_key(request, transaction, principal.id)
    return principal


# Includes pending and rejected users.
SignedInUser = Annotated[Principal, Depends(require_signed_in_user)]


def require_roles(*roles: Role) -> Callable[[Principal], Awaitable[Principal]]:
    """Create a dependency that admits verified users with one of `roles`."""

    async def require_verified_user(principal: SignedInUser) -> Principal:
        if principal.status != UserStatus.VERIFIED:
            raise ForbiddenError(
                "account_not_verified",
                f"user status must be verified, got {principal.status}",
            )
        if principal.is_second_factor_setup_required:
            raise ForbiddenError(
                "second_factor_setup_required",
                "an organisation of the user requires a second factor",
            )
        if principal.role not in roles:
            raise ForbiddenError(
                "role_not_permitted",
                f"role must be {' or '.join(roles)}, got {principal.role}",
            )
        return principal

    return require_verified_user


VerifiedUser = Annotated[Principal, Depends(require_roles(*Role))]
Doctor = Annotated[Principal, Depends(require_roles(Role.DOCTOR))]
Amhp = Annotated[Principal, Depends(require_roles(Role.AMHP))]
Admin = Annotated[Principal, Depends(require_roles(Role.ADMIN))]
DoctorOrAmhp = Annotated[Principal, Depends(require_roles(Role.DOCTOR, Role.AMHP))]
DoctorOrAdmin = Annotated[Principal, Depends(require_roles(Role.DOCTOR, Role.ADMIN))]
AmhpOrAdmin = Annotated[Principal, Depends(require_roles(Role.AMHP, Role.ADMIN))]
