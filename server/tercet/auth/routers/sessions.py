from uuid import UUID

from tercet.auth import devices, registration
from tercet.auth.cookies import RequestCookie
from tercet.auth.dependencies import ClientAddress, VerifiedUser
from tercet.auth.schemas import (
    RefreshTokenRequest,
    RegistrationRequest,
    SignedInDevice,
    SignInRequest,
    TokenPair,
)
from tercet.auth.sign_in import sign_in
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router

router = create_router("auth")


@router.post("/auth/register", status_code=201)
async def register_user(
    transaction: RequestTransaction,
    client_address: ClientAddress,
    cookie: RequestCookie,
    body: RegistrationRequest,
) -> TokenPair:
    """Create a pending doctor or AMHP, and sign them in."""
    tokens = await registration.register_user(transaction, body, client_address)
    return cookie.store_token(tokens) if body.use_cookie else tokens


@router.post("/auth/login")
async def sign_in_user(
    transaction: RequestTransaction,
    client_address: ClientAddress,
    cookie: RequestCookie,
    body: SignInRequest,
) -> TokenPair:
    """After a 403 `code_required`, repeat the request with `code`."""
    tokens = await sign_in(transaction, body, client_address)
    return cookie.store_token(tokens) if body.use_cookie else tokens


@router.post("/auth/refresh")
async def refresh_tokens(
    transaction: RequestTransaction,
    cookie: RequestCookie,
    body: RefreshTokenRequest | None = None,
) -> TokenPair:
    """Rotate the refresh token. A token from the cookie returns to the cookie."""
    body = body or RefreshTokenRequest()
    tokens = await devices.refresh_tokens(
        transaction, body.refresh_token or cookie.read_token()
    )
    use_cookie = body.use_cookie or body.refresh_token is None
    return cookie.store_token(tokens) if use_cookie else tokens


@router.post("/auth/logout", status_code=204)
async def sign_out_user(
    transaction: RequestTransaction,
    cookie: RequestCookie,
    body: RefreshTokenRequest | None = None,
) -> None:
    body = body or RefreshTokenRequest()
    await devices.sign_out(transaction, body.refresh_token or cookie.read_token())
    cookie.delete_token()


@router.get("/me/devices")
async def list_devices(
    transaction: RequestTransaction, principal: VerifiedUser, page: PageQuery
) -> Page[SignedInDevice]:
    return await devices.list_devices(transaction, principal, page)


@router.delete("/me/devices", status_code=204)
async def revoke_other_devices(
    transaction: RequestTransaction, principal: VerifiedUser
) -> None:
    """Sign out every device except the caller's."""
    await devices.revoke_other_devices(transaction, principal)


@router.delete("/me/devices/{device_id}", status_code=204)
async def revoke_device(
    transaction: RequestTransaction, principal: VerifiedUser, device_id: UUID
) -> None:
    await devices.revoke_device(transaction, principal, device_id)
