import math
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from tercet.claims.models import ClaimFlag, ClaimQueue, ClaimStatus
from tercet.core.fields import (
    CalendarDate,
    Line,
    RequiredLine,
    RequiredParagraph,
    Version,
)
from tercet.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.organisations.schemas import Pence

MAX_MILES = 500
MAX_BULK_CLAIM_COUNT = 200


def require_one_decimal_place(miles: float) -> float:
    if not math.isclose(miles, round(miles, 1)):
        raise PydanticCustomError(
            "miles_precision",
            "must have at most one decimal place, got {miles}",
            {"miles": miles},
        )
    return miles


Miles = Annotated[
    float, Field(ge=0, le=MAX_MILES), AfterValidator(require_one_decimal_place)
]


class ClaimCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    assessment_id: UUID
    paying_org_id: UUID
    fee_type: RequiredLine
    miles: Miles = 0
    expenses_pence: Pence = 0
    expenses_description: Line = ""


class ClaimChange(RequestModel):
    version: Version | None = None


class ClaimUpdate(ClaimChange):
    paying_org_id: UUID | None = None
    fee_type: RequiredLine | None = None
    miles: Miles | None = None
    expenses_pence: Pence | None = None
    expenses_description: Line | None = None


class ClaimSubmission(ClaimChange):
    is_declaration_accepted: bool


class ClaimRejection(ClaimChange):
    reason: RequiredParagraph


class Payment(RequestModel):
    paid_on: CalendarDate
    payment_reference: RequiredLine


class ClaimPayment(ClaimChange, Payment):
    pass


class ClaimSelection(ClaimChange):
    id: UUID


class BulkClaimChange(RequestModel):
    claims: list[ClaimSelection] = Field(min_length=1, max_length=MAX_BULK_CLAIM_COUNT)


class BulkClaimPayment(BulkClaimChange, Payment):
    pass


class ClaimSort(StrEnum):
    SUBMITTED_AT = "submittedAt"
    ASSESSED_AT = "assessedAt"
    TOTAL_PENCE = "totalPence"
    DOCTOR_NAME = "doctorName"


class ClaimFilters(RequestModel, extra="ignore"):
    queue: ClaimQueue | None = None
    status: ClaimStatus | None = None
    assessment_id: UUID | None = None
    search: Line = ""
    is_flagged: bool | None = None
    assessed_from: CalendarDate | None = None
    assessed_to: CalendarDate | None = None
    paid_from: CalendarDate | None = None
    paid_to: CalendarDate | None = None


# FastAPI expands a query model only if it is the endpoint's sole query parameter.
class ClaimListQuery(ClaimFilters):
    sort: ClaimSort = ClaimSort.SUBMITTED_AT
    order: Literal["asc", "desc"] = "asc"
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ClaimAmounts(ResponseModel):
    fee_type: str
    fee_pence: int
    miles: float
    mileage_rate_pence: int
    mileage_pence: int
    expenses_pence: int
    total_pence: int


class AttendedAssessment(ResponseModel):
    assessment_id: UUID
    assessment_reference: str
    assessed_at: datetime
    district: str
    service_user_initials: str
    local_ref: str


class ClaimableAssessment(AttendedAssessment):
    suggested_payer_id: UUID | None


class ClaimListItem(ClaimAmounts, AttendedAssessment):
    id: UUID
    reference: str
    status: ClaimStatus
    version: int
    doctor_id: UUID
    doctor_name: str
    gmc_number: str
    paying_org_id: UUID
    paying_org_name: str
    expenses_description: str
    rejection_reason: str | None
    submitted_at: datetime | None
    paid_on: date | None
    payment_reference: str | None
    flags: list[ClaimFlag] = Field(default=[], description="Empty for the doctor")


class ClaimHistoryEntry(ResponseModel):
    status: ClaimStatus
    at: datetime
    by_user_id: UUID
    by_user_name: str
    reason: str | None
    amounts: ClaimAmounts | None


class ClaimAttachmentResponse(ResponseModel):
    id: UUID
    file_name: str
    media_type: str
    size_bytes: int


class ClaimDetail(ClaimListItem):
    return_trip_miles: int | None = None
    duplicate_reference: str | None = None
    attachments: list[ClaimAttachmentResponse]
    history: list[ClaimHistoryEntry]


class ClaimLatestChange(ResponseModel):
    status: ClaimStatus
    at: datetime
    by_user_name: str


class BulkClaimResult(ResponseModel):
    id: UUID
    error_code: str | None = Field(default=None, description="Null on success")
    latest_change: ClaimLatestChange | None = Field(
        default=None, description="The change that caused a conflict"
    )


class BulkClaimResults(ResponseModel):
    results: list[BulkClaimResult]


class ClaimSubtotal(ResponseModel):
    claim_count: int
    total_pence: int


class PayerSubtotal(ClaimSubtotal):
    paying_org_id: UUID
    paying_org_name: str
    oldest_submitted_at: datetime


class DoctorClaimTotals(ResponseModel):
    awaiting_payment_pence: int
    awaiting_payment_by_payer: list[PayerSubtotal]
    paid_this_tax_year_pence: int
    tax_year_starts_on: date


class InboxTotals(ResponseModel):
    to_review: ClaimSubtotal
    approved: ClaimSubtotal
    median_days_to_pay: int | None
    recent_payment_count: int = Field(description="The sample of medianDaysToPay")
