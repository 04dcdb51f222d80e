from collections.abc import Mapping
from uuid import UUID

from pydantic import JsonValue

from tercet.audit.models import AuditEntry
from tercet.core.transaction import Transaction


def record_audit_entry(
    transaction: Transaction,
    actor_id: UUID | None,
    action: str,
    entity_id: UUID,
    *,
    org_id: UUID | None,
    assessment_id: UUID | None = None,
    details: Mapping[str, JsonValue] | None = None,
) -> None:
    """Add an entry to the audit trail.

    `action` is "<entity>.<pastTenseVerb>", such as "booking.accepted". An `org_id`
    of None hides the entry from admins. `details` must hold no service user data.
    """
    transaction.session.add(
        AuditEntry(
            actor_id=actor_id,
            action=action,
            entity=action.partition(".")[0],
            entity_id=entity_id,
            org_id=org_id,
            assessment_id=assessment_id,
            details=dict(details or {}),
            at=transaction.now,
        )
    )
