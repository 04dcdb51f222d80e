"""Creates accounts."""

from datetime import timedelta
from uuid import UUID

from tercet.auth.devices import sign_in_device
from tercet.auth.email_addresses import send_confirmation_link
from tercet.auth.passwords import hash_new_password
from tercet.auth.schemas import RegistrationRequest, TokenPair
from tercet.auth.throttling import RateLimit, consume_attempt
from tercet.core.errors import NotFoundError
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.applications import (
    assign_application,
    submit_application,
    validate_application,
)
from tercet.users.events import record_user_action
from tercet.users.models import Membership, Role, User, UserStatus
from tercet.users.queries import build_email_taken_error, flush_unique_rows

# High, because a whole service may register from one address on its first day.
REGISTRATION_LIMIT = RateLimit("registration", 1000, timedelta(hours=1))


async def insert_user(transaction: Transaction, user: User, password: str) -> None:
    user.password_hash = await hash_new_password(password)
    user.created_at = transaction.now
    transaction.session.add(user)
    await flush_unique_rows(transaction, build_email_taken_error())


async def register_user(
    transaction: Transaction, request: RegistrationRequest, client_address: str
) -> TokenPair:
    await validate_application(transaction, request)
    await consume_attempt(transaction, REGISTRATION_LIMIT, client_address)
    # Keeps the count if the email is taken, and frees the connection during the hash.
    await transaction.commit()
    user = User(email=request.email)
    assign_application(user, request)
    await insert_user(transaction, user, request.password)
    await submit_application(transaction, user, request)
    await send_confirmation_link(transaction, user)
    record_user_action(transaction, user, "user.registered")
    return await sign_in_device(transaction, user, request)


async def create_admin(
    transaction: Transaction, org_id: UUID, name: str, email: str, password: str
) -> User:
    if await transaction.session.get(Organisation, org_id) is None:
        raise NotFoundError("organisation", org_id)
    admin = User(
        role=Role.ADMIN,
        status=UserStatus.VERIFIED,
        name=name,
        email=email.lower(),
        verifying_org_id=org_id,
    )
    await insert_user(transaction, admin, password)
    transaction.session.add(Membership(user_id=admin.id, org_id=org_id))
    record_user_action(transaction, admin, "user.adminCreated")
    return admin
