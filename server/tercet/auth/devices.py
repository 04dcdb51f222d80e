"""Signed-in devices: issuing, rotating and revoking their tokens."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, or_, select

from tercet.audit.service import record_audit_entry
from tercet.auth.access_tokens import ACCESS_TOKEN_LIFETIME, encode_access_token
from tercet.auth.models import Device
from tercet.auth.refresh_tokens import decode_refresh_token, encode_refresh_token
from tercet.auth.schemas import DeviceOptions, SignedInDevice, TokenPair
from tercet.core.errors import NotFoundError, UnauthenticatedError
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.transaction import Transaction
from tercet.users.events import record_user_action
from tercet.users.models import User, UserStatus
from tercet.users.principal import Principal

DEVICE_LIFETIME = timedelta(days=30)
# The server sees only refreshes, and a browser can be active for the lifetime of
# an access token after its last one.
BROWSER_IDLE_TIMEOUT = timedelta(minutes=30) + ACCESS_TOKEN_LIFETIME
CONCURRENT_REFRESH_WINDOW = timedelta(minutes=1)

LAST_ACTIVE_AT = func.coalesce(Device.refreshed_at, Device.created_at)


def build_expiry_condition(now: datetime) -> ColumnElement[bool]:
    return or_(
        Device.created_at <= now - DEVICE_LIFETIME,
        and_(Device.is_browser, now - BROWSER_IDLE_TIMEOUT >= LAST_ACTIVE_AT),
    )


def issue_tokens(transaction: Transaction, device: Device) -> TokenPair:
    return TokenPair(
        access_token=encode_access_token(transaction.settings, device, transaction.now),
        refresh_token=encode_refresh_token(transaction.settings, device),
    )


async def sign_in_device(
    transaction: Transaction, user: User, options: DeviceOptions
) -> TokenPair:
    device = Device(
        user_id=user.id,
        name=options.device_name or None,
        is_browser=options.use_cookie,
        created_at=transaction.now,
    )
    transaction.session.add(device)
    await transaction.session.flush()
    return issue_tokens(transaction, device)


def rotate_token_serial(device: Device, presented_serial: int, now: datetime) -> None:
    """Advance the serial, unless the same token was exchanged a moment ago.

    Concurrent refreshes thus share one successor. A later retry replaces the
    successor, so two holders of one token are detected when the other uses it.
    """
    is_concurrent = (
        presented_serial == device.previous_token_serial
        and device.refreshed_at is not None
        and now - device.refreshed_at < CONCURRENT_REFRESH_WINDOW
    )
    if not is_concurrent:
        device.previous_token_serial = presented_serial
        device.token_serial += 1
        device.refreshed_at = now


async def refresh_tokens(transaction: Transaction, refresh_token: str) -> TokenPair:
    claims = decode_refresh_token(transaction.settings, refresh_token)
    device = await transaction.session.scalar(
        select(Device)
        .join(User, User.id == Device.user_id)
        .where(
            Device.id == claims.device_id,
            ~build_expiry_condition(transaction.now),
            User.status.not_in([UserStatus.SUSPENDED, UserStatus.CLOSED]),
        )
        .with_for_update(of=Device)
    )
    if device is None:
        raise UnauthenticatedError(
            "invalid_token", "refresh token has expired or was revoked"
        )
    if claims.serial not in {device.token_serial, device.previous_token_serial}:
        await delete_device(transaction, device, "user.tokenReuseDetected")
        await transaction.commit()
        raise UnauthenticatedError("invalid_token", "refresh token was already used")
    rotate_token_serial(device, claims.serial, transaction.now)
    return issue_tokens(transaction, device)


async def delete_device(
    transaction: Transaction, device: Device, audit_action: str
) -> None:
    user = await transaction.session.get_one(User, device.user_id)
    await transaction.session.delete(device)
    record_user_action(transaction, user, audit_action)
    transaction.disconnect_user(user.id)


async def sign_out(transaction: Transaction, refresh_token: str) -> None:
    claims = decode_refresh_token(transaction.settings, refresh_token)
    device = await transaction.session.get(
        Device, claims.device_id, with_for_update=True
    )
    if device is not None:
        await delete_device(transaction, device, "user.signedOut")


async def revoke_device(
    transaction: Transaction, principal: Principal, device_id: UUID
) -> None:
    device = await transaction.session.get(Device, device_id, with_for_update=True)
    if device is None or device.user_id != principal.id:
        raise NotFoundError("device", device_id)
    await delete_device(transaction, device, "user.deviceRevoked")


async def revoke_devices(
    transaction: Transaction, user_id: UUID, *, except_device_id: UUID | None = None
) -> None:
    """Revoke the user's tokens and disconnect their sockets."""
    await transaction.session.execute(
        delete(Device).where(Device.user_id == user_id, Device.id != except_device_id)
    )
    transaction.disconnect_user(user_id)


async def revoke_other_devices(transaction: Transaction, principal: Principal) -> None:
    await revoke_devices(
        transaction, principal.id, except_device_id=principal.device_id
    )
    record_audit_entry(
        transaction,
        principal.id,
        "user.otherDevicesRevoked",
        principal.id,
        org_id=principal.org_id,
    )


async def list_devices(
    transaction: Transaction, principal: Principal, page: PageRequest
) -> Page[SignedInDevice]:
    is_current = Device.id == principal.device_id
    statement = select(
        Device.id,
        Device.name,
        Device.is_browser,
        Device.created_at,
        is_current.label("is_current"),
        LAST_ACTIVE_AT.label("last_active_at"),
    ).where(Device.user_id == principal.id, ~build_expiry_condition(transaction.now))
    return await fetch_page(
        transaction.session,
        statement,
        page,
        sort_columns=[is_current, Device.created_at, Device.id],
        convert_row=SignedInDevice.model_validate,
        is_descending=True,
    )
