"""The claim state machine. Every change of status goes through it."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from tercet.audit.service import record_audit_entry
from tercet.claims.models import Claim, ClaimEvent, ClaimStatus
from tercet.claims.schemas import ClaimAmounts, ClaimLatestChange
from tercet.core.errors import ConflictError, require_current_version
from tercet.core.transaction import Transaction
from tercet.users.models import User
from tercet.users.principal import Principal


@dataclass(frozen=True)
class Transition:
    sources: tuple[ClaimStatus, ...]
    audit_action: str
    notification_type: str


EDITABLE_STATUSES = (ClaimStatus.DRAFT, ClaimStatus.REJECTED)
UNDECIDED_STATUSES = (ClaimStatus.SUBMITTED, ClaimStatus.UNDER_REVIEW)

TRANSITIONS_BY_TARGET = {
    ClaimStatus.SUBMITTED: Transition(
        EDITABLE_STATUSES, "claim.submitted", "claimSubmitted"
    ),
    ClaimStatus.UNDER_REVIEW: Transition(
        (ClaimStatus.SUBMITTED,), "claim.reviewStarted", "claimUnderReview"
    ),
    ClaimStatus.APPROVED: Transition(
        UNDECIDED_STATUSES, "claim.approved", "claimApproved"
    ),
    ClaimStatus.REJECTED: Transition(
        UNDECIDED_STATUSES, "claim.rejected", "claimRejected"
    ),
    ClaimStatus.PAID: Transition((ClaimStatus.APPROVED,), "claim.paid", "claimPaid"),
}


def require_transition(claim: Claim, target: ClaimStatus, version: int | None) -> None:
    sources = TRANSITIONS_BY_TARGET[target].sources
    if claim.status not in sources:
        raise ConflictError(
            "invalid_claim_transition",
            f"status must be {' or '.join(sources)} to become {target}, "
            f"got {claim.status}",
        )
    require_current_version(claim.version, version)


def require_editable(claim: Claim) -> None:
    if claim.status not in EDITABLE_STATUSES:
        raise ConflictError(
            "claim_read_only", f"status must be draft or rejected, got {claim.status}"
        )


def audit_claim_action(
    transaction: Transaction, actor: Principal, action: str, claim: Claim
) -> None:
    record_audit_entry(
        transaction,
        actor.id,
        action,
        claim.id,
        org_id=claim.paying_org_id if claim.submitted_at else None,
        details={"reference": claim.reference},
    )


def add_history_entry(transaction: Transaction, actor: Principal, claim: Claim) -> None:
    event = ClaimEvent(
        claim_id=claim.id,
        version=claim.version,
        status=claim.status,
        at=transaction.now,
        by_user_id=actor.id,
        paying_org_id=claim.paying_org_id,
        reason=claim.rejection_reason,
    )
    if claim.status == ClaimStatus.SUBMITTED:
        event.amounts = ClaimAmounts.model_validate(claim).model_dump()
    transaction.session.add(event)


def apply_transition(
    transaction: Transaction, actor: Principal, claim: Claim, target: ClaimStatus
) -> None:
    """Change the status of a locked claim that passed `require_transition`."""
    claim.status = target
    claim.version += 1
    add_history_entry(transaction, actor, claim)
    audit_claim_action(
        transaction, actor, TRANSITIONS_BY_TARGET[target].audit_action, claim
    )


async def fetch_latest_changes(
    transaction: Transaction, claim_ids: Collection[UUID]
) -> dict[UUID, ClaimLatestChange]:
    if not claim_ids:
        return {}
    rows = await transaction.session.execute(
        select(
            ClaimEvent.claim_id,
            ClaimEvent.status,
            ClaimEvent.at,
            User.name.label("by_user_name"),
        )
        .join(User, User.id == ClaimEvent.by_user_id)
        .where(ClaimEvent.claim_id.in_(claim_ids))
        .order_by(ClaimEvent.version)
    )
    return {row.claim_id: ClaimLatestChange.model_validate(row) for row in rows}
