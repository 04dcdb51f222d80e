"""Flags that draw a finance officer's attention to a claim. None blocks it."""

from sqlalchemy import (
    ColumnElement,
    Float,
    SQLColumnExpression,
    bindparam,
    exists,
    func,
    select,
)
from sqlalchemy.orm import aliased

from tercet.assessments.models import Assessment
from tercet.availability.models import MAX_SLOT_DURATION, AvailabilitySlot
from tercet.claims.models import Claim, ClaimAttachment, ClaimFlag
from tercet.claims.transitions import EDITABLE_STATUSES
from tercet.core.geometry import build_distance_miles
from tercet.core.london_time import build_london_date
from tercet.core.transaction import Transaction
from tercet.users.models import DoctorProfile

# Roads are longer than a straight line, and a doctor may set off from elsewhere.
DETOUR_FACTOR = 2
DETOUR_ALLOWANCE_MILES = 15
UNKNOWN_ORIGIN_LIMIT_MILES = 100


def is_mileage_high(miles: float, return_trip_miles: int | None) -> bool:
    if return_trip_miles is None:
        return miles > UNKNOWN_ORIGIN_LIMIT_MILES
    return miles > return_trip_miles * DETOUR_FACTOR + DETOUR_ALLOWANCE_MILES


def build_comparable_ref(local_ref: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.regexp_replace(func.upper(local_ref), "[^[:alnum:]]", "", "g")


SLOT_DISTANCE = (
    select(
        func.max(
            build_distance_miles(
                AvailabilitySlot.lat,
                AvailabilitySlot.lng,
                Assessment.lat,
                Assessment.lng,
            )
        )
    )
    .where(
        AvailabilitySlot.doctor_id == bindparam("doctor_id"),
        AvailabilitySlot.start >= Assessment.scheduled_at - MAX_SLOT_DURATION,
        AvailabilitySlot.start <= Assessment.scheduled_at,
        AvailabilitySlot.end > Assessment.scheduled_at,
    )
    .scalar_subquery()
)

BASE_DISTANCE = (
    select(
        build_distance_miles(
            DoctorProfile.base_lat.cast(Float),
            DoctorProfile.base_lng.cast(Float),
            Assessment.lat,
            Assessment.lng,
        )
    )
    .where(
        DoctorProfile.user_id == bindparam("doctor_id"),
        DoctorProfile.base_lat.is_not(None),
    )
    .scalar_subquery()
)

OtherAssessment = aliased(Assessment)

DUPLICATE_REFERENCE = (
    select(func.min(Claim.reference))
    .join(OtherAssessment, OtherAssessment.id == Claim.assessment_id)
    .where(
        Claim.doctor_id == bindparam("doctor_id"),
        Claim.id != bindparam("claim_id"),
        Claim.status.not_in(EDITABLE_STATUSES),
        build_london_date(Claim.assessed_at)
        == build_london_date(Assessment.assessed_at),
        build_comparable_ref(OtherAssessment.local_ref)
        == build_comparable_ref(Assessment.local_ref),
    )
    .scalar_subquery()
)

EVIDENCE_STATEMENT = select(
    # The farther of the two origins avoids false positives.
    func.greatest(SLOT_DISTANCE, BASE_DISTANCE),
    exists().where(ClaimAttachment.claim_id == bindparam("claim_id")),
    DUPLICATE_REFERENCE,
).where(Assessment.id == bindparam("assessment_id"))


async def flag_claim(transaction: Transaction, claim: Claim) -> None:
    """Set the claim's flags and the evidence for them."""
    result = await transaction.session.execute(
        EVIDENCE_STATEMENT,
        {
            "claim_id": claim.id,
            "doctor_id": claim.doctor_id,
            "assessment_id": claim.assessment_id,
        },
    )
    distance_miles, has_receipt, duplicate_reference = result.one()
    return_trip_miles = None if distance_miles is None else round(distance_miles * 2)
    has_high_mileage = is_mileage_high(claim.miles, return_trip_miles)
    conditions = {
        ClaimFlag.HIGH_MILEAGE: has_high_mileage,
        ClaimFlag.MISSING_RECEIPT: claim.expenses_pence > 0 and not has_receipt,
        ClaimFlag.LIKELY_DUPLICATE: duplicate_reference is not None,
    }
    claim.flags = [flag.value for flag, is_met in conditions.items() if is_met]
    claim.duplicate_reference = duplicate_reference
    # The distance hints at where the doctor lives, so it is kept only when needed.
    claim.return_trip_miles = return_trip_miles if has_high_mileage else None
