from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue

from tercet.core.schemas import ResponseModel
from tercet.users.models import Role


class AuditScope(StrEnum):
    """Whose entries a list holds. The last three are the history of one record."""

    OWN = "own"
    ORGANISATION = "organisation"
    ASSESSMENT = "assessment"
    CLAIM = "claim"
    FORM = "form"


@dataclass(frozen=True)
class AuditFilter:
    entities: list[str]
    search: str
    first_date: date | None
    last_date: date | None


class AuditEntrySummary(ResponseModel):
    id: UUID
    at: datetime
    action: str
    entity: str
    entity_id: UUID
    assessment_id: UUID | None
    details: dict[str, JsonValue]
    # Null for scheduled jobs and the command line.
    actor_id: UUID | None
    actor_name: str | None
    actor_role: Role | None
    # The user whom the entry is about, unless that is the actor.
    subject_name: str | None
    subject_role: Role | None
    # The reference of the claim, or else of the assessment.
    reference: str | None
