"""Seeds members in every status, their verifications, and past searches."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.seed.directory import Region
from dev.seed.users import create_user
from tercet.audit.models import AuditEntry
from tercet.core.london_time import LONDON
from tercet.core.transaction import Transaction
from tercet.users.models import (
    Membership,
    ProfileChange,
    Role,
    User,
    UserStatus,
    Verification,
    VerificationCheck,
)

SEARCH_COUNT = 500
SEARCH_PERIOD = timedelta(days=90)

CHECKS_BY_ROLE = {
    Role.DOCTOR: [
        VerificationCheck.GMC_REGISTER,
        VerificationCheck.SECTION_12_APPROVAL,
    ],
    Role.AMHP: [VerificationCheck.EMPLOYMENT, VerificationCheck.AMHP_APPROVAL],
}


def add_verification(transaction: Transaction, admin: User, user: User) -> None:
    verified_at = user.created_at + timedelta(hours=3)
    verification = Verification(
        user_id=user.id,
        admin_id=admin.id,
        checks=[VerificationCheck.IDENTITY, *CHECKS_BY_ROLE[user.role]],
        was_email_confirmed=True,
        verified_at=verified_at,
    )
    entry = AuditEntry(
        actor_id=admin.id,
        action="user.verified",
        entity="user",
        entity_id=user.id,
        org_id=admin.verifying_org_id,
        details={},
        at=verified_at,
    )
    transaction.session.add_all([verification, entry])


def add_searches(transaction: Transaction, region: Region) -> None:
    """Add searches that find nobody more often at night and at weekends."""
    random = Random(region.service.name)
    for _ in range(SEARCH_COUNT):
        instant = transaction.now - SEARCH_PERIOD * random.random()
        local_time = instant.astimezone(LONDON)
        is_night, is_weekend = local_time.hour < 7, local_time.isoweekday() > 5
        is_empty = random.random() < 0.06 + 0.4 * is_night + 0.2 * is_weekend
        amhp = random.choice(region.amhps)
        transaction.session.add(
            AuditEntry(
                actor_id=amhp.id,
                action="search.performed",
                entity="search",
                entity_id=uuid4(),
                org_id=region.service.id,
                details={"resultCount": 0 if is_empty else random.randint(1, 9)},
                at=instant,
            )
        )


async def seed_unverified_members(transaction: Transaction, region: Region) -> None:
    now = transaction.now
    fields_by_user = {
        (Role.DOCTOR, "Leila Haddad"): {
            "status": UserStatus.PENDING,
            "created_at": now - timedelta(days=2),
        },
        (Role.AMHP, "Bartholomew Featherstonehaugh-Adeyemi"): {
            "status": UserStatus.PENDING,
            "email_confirmed_at": None,
            "created_at": now - timedelta(hours=3),
        },
        (Role.DOCTOR, "Colin Marsh"): {
            "status": UserStatus.REJECTED,
            "status_reason": "This GMC number belongs to someone else.",
        },
        (Role.DOCTOR, "Victor Lang"): {
            "status": UserStatus.SUSPENDED,
            "status_reason": "Approval paused by the regional panel.",
        },
    }
    for (role, name), fields in fields_by_user.items():
        await create_user(transaction, region.service, role, name, **fields)


async def seed_administration(transaction: Transaction, regions: list[Region]) -> None:
    session = transaction.session
    for region in regions:
        for user in region.doctors + region.amhps:
            add_verification(transaction, region.admin, user)
        add_searches(transaction, region)
        for doctor in region.doctors[-3:]:
            session.add(Membership(user_id=doctor.id, org_id=region.payer.id))
    await seed_unverified_members(transaction, regions[0])
    session.add(
        ProfileChange(
            user_id=regions[0].doctors[3].id,
            s12_expiry_date=transaction.now.date() + timedelta(days=5 * 365),
            requested_at=transaction.now - timedelta(days=1),
        )
    )
