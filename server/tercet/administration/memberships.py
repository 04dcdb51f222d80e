"""Adds verified users to an organisation and removes its members."""

from uuid import UUID

from sqlalchemy import Select, select

from tercet.administration.admins import record_member_change, require_revocable_access
from tercet.administration.closure import close_account
from tercet.administration.suspension import require_status
from tercet.core.errors import ConflictError, InvalidInputError, NotFoundError
from tercet.core.transaction import Transaction
from tercet.notifications.service import notify_user
from tercet.organisations.models import Organisation, OrganisationType
from tercet.users.models import Membership, Role, User, UserStatus
from tercet.users.principal import Principal
from tercet.users.queries import lock_user
from tercet.users.schemas import ReviewedUser


def select_successor_organisation(user_id: UUID, org_id: UUID) -> Select[Organisation]:
    """Select the organisation that verifies the user after they leave `org_id`."""
    return (
        select(Organisation)
        .join(Membership, Membership.org_id == Organisation.id)
        .where(Membership.user_id == user_id, Organisation.id != org_id)
        .order_by(Organisation.name, Organisation.id)
        .limit(1)
    )


def notify_member(
    transaction: Transaction,
    user: User,
    organisation: Organisation,
    notification_type: str,
) -> None:
    params = {"organisationName": organisation.name}
    notify_user(transaction, user.id, notification_type, "/profile", params)


async def add_member(
    transaction: Transaction, admin: Principal, email: str
) -> ReviewedUser:
    session = transaction.session
    user = await session.scalar(
        select(User)
        .where(
            User.email == email,
            User.status == UserStatus.VERIFIED,
            User.role != Role.ADMIN,
        )
        .with_for_update(key_share=True)
    )
    if user is None:
        raise InvalidInputError(
            "no_verified_user",
            "email must belong to a verified doctor or AMHP",
            field="email",
        )
    if await session.get(Membership, (user.id, admin.org_id)):
        raise ConflictError(
            "already_member", "email belongs to a member", field="email"
        )
    organisation = await session.get_one(Organisation, admin.org_id)
    if user.role == Role.AMHP and organisation.type == OrganisationType.PAYING:
        raise InvalidInputError(
            "amhp_needs_service",
            "an organisation of type paying cannot add an AMHP",
            field="email",
        )
    session.add(Membership(user_id=user.id, org_id=admin.org_id))
    notify_member(transaction, user, organisation, "membershipAdded")
    await record_member_change(transaction, admin, user, "membership.added")
    return ReviewedUser.model_validate(user)


async def transfer_verification(
    transaction: Transaction, admin: Principal, user: User
) -> None:
    """Pass `user` to another of their organisations, so that one can suspend them."""
    require_status(user, UserStatus.VERIFIED)
    successor = await transaction.session.scalar(
        select_successor_organisation(user.id, admin.org_id)
    )
    if successor is None:
        raise ConflictError(
            "only_membership", f"user {user.id} belongs to no other organisation"
        )
    user.verifying_org_id = successor.id
    await record_member_change(
        transaction, admin, user, "membership.transferred", org_id=successor.id
    )


async def remove_member(
    transaction: Transaction, admin: Principal, user_id: UUID
) -> None:
    """Remove a membership. An admin has only one, so their account is closed."""
    user = await lock_user(transaction, user_id)
    membership = await transaction.session.get(Membership, (user_id, admin.org_id))
    if membership is None or user.status == UserStatus.CLOSED:
        raise NotFoundError("user", user_id)
    if user.role == Role.ADMIN:
        await require_revocable_access(transaction, admin, user)
        await close_account(transaction, admin, user)
        return
    if user.verifying_org_id == admin.org_id:
        await transfer_verification(transaction, admin, user)
    await transaction.session.delete(membership)
    organisation = await transaction.session.get_one(Organisation, admin.org_id)
    notify_member(transaction, user, organisation, "membershipRemoved")
    await record_member_change(transaction, admin, user, "membership.removed")
