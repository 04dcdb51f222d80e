"""Reads and checks that several use cases share."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tercet.core.errors import ConflictError, NotFoundError
from tercet.core.transaction import Transaction
from tercet.users.models import Role, User, UserStatus
from tercet.users.principal import Principal


async def lock_user(transaction: Transaction, user_id: UUID) -> User:
    """Lock and reload the user. Every change to an account takes this lock first."""
    user = await transaction.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def lock_managed_user(
    transaction: Transaction, admin: Principal, user_id: UUID
) -> User:
    """Lock a user whose verifying organisation is that of `admin`."""
    user = await lock_user(transaction, user_id)
    if user.verifying_org_id != admin.org_id:
        raise NotFoundError("user", user_id)
    return user


async def find_user_by_email(transaction: Transaction, email: str) -> User | None:
    users = await transaction.session.scalars(select(User).where(User.email == email))
    return users.one_or_none()


async def list_admin_ids(transaction: Transaction, org_id: UUID) -> list[UUID]:
    """List the organisation's admins who can sign in."""
    admin_ids = await transaction.session.scalars(
        select(User.id).where(
            User.verifying_org_id == org_id,
            User.role == Role.ADMIN,
            User.status == UserStatus.VERIFIED,
        )
    )
    return list(admin_ids)


def build_email_taken_error() -> ConflictError:
    return ConflictError("email_taken", "email belongs to an account", field="email")


async def flush_unique_rows(transaction: Transaction, conflict: ConflictError) -> None:
    """Flush pending changes, and raise `conflict` on a unique violation."""
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise conflict from None
        raise
