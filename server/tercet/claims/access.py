"""Decides which claims a caller can reach."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from tercet.claims.models import Claim, ClaimStatus
from tercet.core.errors import NotFoundError
from tercet.core.transaction import Transaction
from tercet.users.models import Role
from tercet.users.principal import Principal


def build_claim_scope(principal: Principal) -> ColumnElement[bool]:
    """Match a doctor's own claims, or those submitted to an admin's organisation."""
    if principal.role == Role.ADMIN:
        is_submitted = Claim.submitted_at.is_not(None)
        return (Claim.paying_org_id == principal.org_id) & is_submitted
    return Claim.doctor_id == principal.id


async def lock_claims(
    transaction: Transaction, principal: Principal, claim_ids: Collection[UUID]
) -> dict[UUID, Claim]:
    """Lock those of `claim_ids` that are in scope. Id order prevents deadlocks."""
    claims = await transaction.session.scalars(
        select(Claim)
        .where(Claim.id.in_(claim_ids), build_claim_scope(principal))
        .order_by(Claim.id)
        .with_for_update(key_share=True)
    )
    return {claim.id: claim for claim in claims}


async def lock_claim(
    transaction: Transaction, principal: Principal, claim_id: UUID
) -> Claim:
    claims = await lock_claims(transaction, principal, [claim_id])
    if claim_id not in claims:
        raise NotFoundError("claim", claim_id)
    return claims[claim_id]


async def has_submitted_claim(
    transaction: Transaction, assessment_id: UUID, doctor_id: UUID
) -> bool:
    result = await transaction.session.execute(
        select(
            exists().where(
                Claim.doctor_id == doctor_id,
                Claim.assessment_id == assessment_id,
                Claim.status != ClaimStatus.DRAFT,
            )
        )
    )
    return result.scalar_one()


async def require_claim_access(
    transaction: Transaction, principal: Principal, claim_id: UUID
) -> None:
    if not await transaction.session.scalar(
        select(exists().where(Claim.id == claim_id, build_claim_scope(principal)))
    ):
        raise NotFoundError("claim", claim_id)
