from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from tercet.auth.schemas import Password
from tercet.core.fields import Email, RequiredParagraph
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.users.models import Role, UserStatus, VerificationCheck


class MemberGroup(StrEnum):
    """`pending` holds the new users and profile changes that await the caller."""

    PENDING = "pending"
    ACTIVE = "active"
    INACTIVE = "inactive"


class MemberSummary(ResponseModel):
    id: UUID
    role: Role
    status: UserStatus
    name: str
    # Null once the account is closed.
    email: str | None
    is_email_confirmed: bool
    gmc_number: str | None
    s12_expiry_date: date | None
    # Null unless the member awaits a review by the caller's organisation.
    review_requested_at: datetime | None


class MemberChange(ResponseModel):
    name: str | None
    gmc_number: str | None
    s12_expiry_date: date | None


class MemberVerification(ResponseModel):
    id: UUID
    admin_name: str
    checks: list[VerificationCheck]
    note: str | None
    was_email_confirmed: bool
    verified_at: datetime


class Member(MemberSummary):
    phones: list[str]
    is_second_factor_enabled: bool
    verifying_org_name: str
    # True if the caller's organisation is the verifying one.
    is_managed: bool
    version: int
    created_at: datetime
    # The remaining fields are empty unless is_managed.
    status_reason: str | None
    pending_change: MemberChange | None
    verifications: list[MemberVerification]
    # The organisation that becomes the verifying one if the member is removed.
    successor_org_name: str | None


class MemberTotals(ResponseModel):
    pending_count: int
    active_count: int
    second_factor_count: int
    expiring_approval_count: int


class MembershipRequest(RequestModel):
    email: Email


class SuspensionRequest(RequestModel):
    reason: RequiredParagraph


class AccountClosureRequest(RequestModel):
    password: Password
