"""What a payer's admin does with claims: review, approve, reject and pay them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from tercet.claims.access import lock_claim, lock_claims
from tercet.claims.models import Claim, ClaimStatus
from tercet.claims.notifications import notify_decisions
from tercet.claims.queries import get_claim
from tercet.claims.schemas import (
    BulkClaimResult,
    BulkClaimResults,
    ClaimDetail,
    ClaimSelection,
    Payment,
)
from tercet.claims.transitions import (
    apply_transition,
    fetch_latest_changes,
    require_transition,
)
from tercet.core.errors import ConflictError, InvalidInputError, ServiceError
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.users.principal import Principal


@dataclass(frozen=True)
class Decision:
    status: ClaimStatus
    rejection_reason: str | None = None
    payment: Payment | None = None


def require_payment_date(paid_on: date, assessed_on: date, today: date) -> None:
    if not assessed_on <= paid_on <= today:
        raise InvalidInputError(
            "invalid_payment_date",
            f"paidOn must be between {assessed_on} and {today}, got {paid_on}",
            field="paidOn",
        )


def apply_decision(
    transaction: Transaction,
    admin: Principal,
    claim: Claim,
    version: int | None,
    decision: Decision,
) -> None:
    """Apply `decision` to a locked claim, or raise and leave the claim unchanged."""
    require_transition(claim, decision.status, version)
    if decision.payment:
        require_payment_date(
            decision.payment.paid_on,
            get_london_date(claim.assessed_at),
            get_london_date(transaction.now),
        )
        claim.paid_on = decision.payment.paid_on
        claim.payment_reference = decision.payment.payment_reference
    if decision.status == ClaimStatus.APPROVED:
        claim.approved_at = transaction.now
        claim.approved_by_id = admin.id
    claim.rejection_reason = decision.rejection_reason
    apply_transition(transaction, admin, claim, decision.status)


async def decide_claim(
    transaction: Transaction,
    admin: Principal,
    claim_id: UUID,
    version: int | None,
    decision: Decision,
) -> ClaimDetail:
    """Decide one claim. A conflict's `params` describe the change that caused it."""
    claim = await lock_claim(transaction, admin, claim_id)
    try:
        apply_decision(transaction, admin, claim, version, decision)
    except ConflictError as error:
        changes = await fetch_latest_changes(transaction, [claim.id])
        error.params["latestChange"] = changes[claim.id].model_dump(
            mode="json", by_alias=True
        )
        raise
    await notify_decisions(transaction, [claim])
    return await get_claim(transaction, admin, claim.id)


async def decide_claims(
    transaction: Transaction,
    admin: Principal,
    selections: Sequence[ClaimSelection],
    decision: Decision,
) -> BulkClaimResults:
    """Decide several claims. One that is refused does not affect the others."""
    versions = {selection.id: selection.version for selection in selections}
    claims = await lock_claims(transaction, admin, versions.keys())
    error_codes = dict.fromkeys(versions.keys() - claims.keys(), "not_found")
    decided_claims = []
    for claim in claims.values():
        try:
            apply_decision(transaction, admin, claim, versions[claim.id], decision)
            decided_claims.append(claim)
        except ServiceError as error:
            error_codes[claim.id] = error.code
    if decided_claims:
        await notify_decisions(transaction, decided_claims)
    changes = await fetch_latest_changes(transaction, claims.keys() & error_codes)
    return BulkClaimResults(
        results=[
            BulkClaimResult(
                id=claim_id,
                error_code=error_codes.get(claim_id),
                latest_change=changes.get(claim_id),
            )
            for claim_id in versions
        ]
    )
