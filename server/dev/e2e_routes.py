"""Routes with which the end-to-end tests arrange data and control the fakes."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake

from dev.seed.users import build_email, create_user
from tercet.core.mail import EmailMessage
from tercet.core.routing import RequestTransaction, create_router
from tercet.core.schemas import RequestModel
from tercet.notifications.service import notify_user
from tercet.organisations.models import Organisation, OrganisationType
from tercet.users.models import Role, UserStatus

router = create_router("e2e")


class OrganisationFixture(RequestModel):
    name: str = "Lakeside AMHP Service"
    type: OrganisationType = OrganisationType.BOTH
    forms_enabled: bool = True


class UserFixture(RequestModel):
    org_id: UUID
    role: Role
    name: str
    status: UserStatus = UserStatus.VERIFIED
    profile: dict[str, Any] | None = None


class ClockOffset(RequestModel):
    minutes: float


@router.post("/organisations")
async def create_organisation_fixture(
    fixture: OrganisationFixture, transaction: RequestTransaction
) -> dict[str, Any]:
    organisation = Organisation(
        **fixture.model_dump(),
        id=uuid4(),
        ods_code=uuid4().hex[:8].upper(),
        created_at=transaction.now,
    )
    transaction.session.add(organisation)
    return {"id": organisation.id, "name": organisation.name}


@router.post("/users")
async def create_user_fixture(
    fixture: UserFixture, transaction: RequestTransaction
) -> dict[str, Any]:
    user = await create_user(
        transaction,
        await transaction.session.get_one(Organisation, fixture.org_id),
        fixture.role,
        fixture.name,
        {to_snake(name): value for name, value in (fixture.profile or {}).items()},
        status=fixture.status,
        email=build_email(fixture.name).replace("@", f".{uuid4().hex[:6]}@"),
        acting_authority="Lakeside Council" if fixture.role == Role.AMHP else None,
    )
    return {"id": user.id, "name": user.name, "email": user.email}


@router.post("/users/{user_id}/notifications")
async def create_notification_fixtures(
    user_id: UUID, count: int, transaction: RequestTransaction
) -> None:
    params = {
        "amhpName": "Eli Turner",
        "district": "SE5",
        "scheduledAt": transaction.now.isoformat(),
    }
    for _ in range(count):
        notify_user(transaction, user_id, "bookingRequested", "/requests", params)


@router.get("/emails")
async def list_emails(
    recipient: str, transaction: RequestTransaction
) -> list[EmailMessage]:
    messages = transaction.resources.mailer.messages
    return [message for message in messages if message.recipient == recipient]


@router.put("/clock")
async def set_clock_offset(
    offset: ClockOffset, transaction: RequestTransaction
) -> None:
    transaction.resources.clock.offset = timedelta(minutes=offset.minutes)
