"""Resolves an access token to its user. Nothing is cached between requests."""

from sqlalchemy import and_, bindparam, exists, func, select

from tercet.auth.access_tokens import decode_access_token
from tercet.auth.models import Device
from tercet.core.errors import UnauthenticatedError
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.models import Membership, User, UserStatus
from tercet.users.principal import Principal

PRINCIPAL_STATEMENT = (
    select(
        User.id,
        User.role,
        User.status,
        User.name,
        User.verifying_org_id.label("org_id"),
        func.array(
            select(Membership.org_id)
            .where(Membership.user_id == User.id)
            .scalar_subquery()
        ).label("org_ids"),
        and_(
            User.status == UserStatus.VERIFIED,
            User.second_factor_enabled_at.is_(None),
            exists().where(
                Membership.user_id == User.id,
                Membership.org_id == Organisation.id,
                Organisation.is_second_factor_required,
            ),
        ).label("is_second_factor_setup_required"),
    )
    .join(Device, Device.user_id == User.id)
    .where(Device.id == bindparam("device_id"))
)


async def authenticate_token(transaction: Transaction, access_token: str) -> Principal:
    claims = decode_access_token(transaction.settings, access_token, transaction.now)
    result = await transaction.session.execute(
        PRINCIPAL_STATEMENT, {"device_id": claims.device_id}
    )
    row = result.mappings().one_or_none()
    if row is None or row["status"] in {UserStatus.SUSPENDED, UserStatus.CLOSED}:
        raise UnauthenticatedError("invalid_token", "access token was revoked")
    return Principal(
        **row, device_id=claims.device_id, token_expires_at=claims.expires_at
    )
