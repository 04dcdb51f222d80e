"""Tells the doctor and the payer's admins that claims changed status."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tercet.claims.models import Claim, ClaimStatus
from tercet.claims.transitions import TRANSITIONS_BY_TARGET
from tercet.core.transaction import Transaction
from tercet.notifications.email_queue import queue_notification_email
from tercet.notifications.service import notify_user
from tercet.users.models import EmailCategory, User
from tercet.users.queries import list_admin_ids

# The reason for a rejection is free text, so it stays out of the email.
EMAIL_TEMPLATES = {
    ClaimStatus.REJECTED: (
        "Claim {reference} was rejected",
        "Your claim {reference} for {total} was rejected. "
        "You can read the reason, edit the claim and submit it again.",
    ),
    ClaimStatus.PAID: (
        "Claim {reference} has been paid",
        "Your claim {reference} for {total} has been marked as paid.",
    ),
}


def get_message_params(claim: Claim) -> dict[str, str]:
    return {
        "reference": claim.reference,
        "doctorName": claim.doctor_name,
        "total": f"£{claim.total_pence / 100:,.2f}",
    }


def notify_status(transaction: Transaction, user_id: UUID, claim: Claim) -> None:
    notify_user(
        transaction,
        user_id,
        TRANSITIONS_BY_TARGET[claim.status].notification_type,
        f"/claims/{claim.id}",
        get_message_params(claim),
    )


def emit_claim_changed(
    transaction: Transaction, claim: Claim, admin_ids: Sequence[UUID] = ()
) -> None:
    transaction.emit_event(
        "claim:changed", [claim.doctor_id, *admin_ids], {"claimId": claim.id}
    )


async def notify_submission(transaction: Transaction, claim: Claim) -> None:
    admin_ids = await list_admin_ids(transaction, claim.paying_org_id)
    for admin_id in admin_ids:
        notify_status(transaction, admin_id, claim)
    emit_claim_changed(transaction, claim, admin_ids)


async def notify_decisions(transaction: Transaction, claims: Sequence[Claim]) -> None:
    """Notify the doctors of `claims`, which share a payer and a status."""
    org_id, status = claims[0].paying_org_id, claims[0].status
    admin_ids = await list_admin_ids(transaction, org_id)
    if status in EMAIL_TEMPLATES:
        await queue_decision_emails(transaction, claims, *EMAIL_TEMPLATES[status])
    for claim in claims:
        notify_status(transaction, claim.doctor_id, claim)
        # An inbox reloads on each event, so a bulk action sends admins only one.
        emit_claim_changed(transaction, claim, admin_ids if claim is claims[0] else ())


async def queue_decision_emails(
    transaction: Transaction, claims: Sequence[Claim], subject: str, text: str
) -> None:
    doctors = await transaction.session.scalars(
        select(User).where(User.id.in_({claim.doctor_id for claim in claims}))
    )
    doctors_by_id = {doctor.id: doctor for doctor in doctors}
    for claim in claims:
        params = get_message_params(claim)
        queue_notification_email(
            transaction,
            doctors_by_id[claim.doctor_id],
            EmailCategory.CLAIMS,
            subject=subject.format_map(params),
            text=text.format_map(params),
            target_path=f"/claims/{claim.id}",
        )
