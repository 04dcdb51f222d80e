from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from tercet.users.models import Role, UserStatus


@dataclass(frozen=True)
class Principal:
    """The authenticated caller."""

    id: UUID
    role: Role
    status: UserStatus
    name: str
    # The verifying organisation, which is an admin's only organisation.
    org_id: UUID
    org_ids: list[UUID]
    device_id: UUID
    token_expires_at: datetime
    is_second_factor_setup_required: bool = False
