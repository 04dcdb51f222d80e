"""Seeds each payer's rates, and claims for the attended assessments."""

import io
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from PIL import Image, ImageDraw
from sqlalchemy import select

from dev.seed.directory import Region
from tercet.assessments.models import Assessment, AssessmentStatus, Outcome
from tercet.bookings.models import IS_PARTICIPANT_BOOKING, Booking
from tercet.claims.decisions import Decision, apply_decision
from tercet.claims.drafts import refresh_claim
from tercet.claims.flags import flag_claim
from tercet.claims.models import Claim, ClaimAttachment, ClaimStatus
from tercet.claims.schemas import Payment
from tercet.claims.transitions import add_history_entry, apply_transition
from tercet.core.london_time import get_london_date
from tercet.core.transaction import Transaction
from tercet.organisations.models import PAYER_TYPES, RateSchedule
from tercet.users.models import User

# (age in days, fee rates, mileage rate)
RATE_HISTORY = [
    (400, {"Standard": 19200, "Out of hours": 23500, "Call-out": 6000}, 42),
    (60, {"Standard": 20000, "Out of hours": 25000, "Call-out": 6500}, 45),
]
# The statuses of the test doctor's latest claims. None is an unclaimed assessment.
TEST_DOCTOR_STATUSES = [
    None,
    ClaimStatus.DRAFT,
    ClaimStatus.SUBMITTED,
    ClaimStatus.REJECTED,
    ClaimStatus.UNDER_REVIEW,
    ClaimStatus.APPROVED,
    ClaimStatus.APPROVED,
]
# The statuses that other claims have, up to each age in days.
STATUSES_BY_MAX_AGE = {
    11: [ClaimStatus.SUBMITTED] * 5 + [ClaimStatus.UNDER_REVIEW, None],
    24: [ClaimStatus.APPROVED] * 6 + [ClaimStatus.PAID, ClaimStatus.REJECTED],
}
PARKING_PENCE = 450
RECEIPT_TEXT = "HOSPITAL CAR PARK\n\nStay: 2 h 10 min\nPaid by card\n\nTOTAL GBP 4.50"


def draw_receipt() -> bytes:
    image = Image.new("RGB", (480, 480), "white")
    ImageDraw.Draw(image).text(
        (48, 64), RECEIPT_TEXT, "black", font_size=38, spacing=22
    )
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def add_rates(transaction: Transaction, admin: User) -> None:
    for age_days, fee_rates, mileage_rate_pence in RATE_HISTORY:
        effective_at = transaction.now - timedelta(days=age_days)
        transaction.session.add(
            RateSchedule(
                org_id=admin.verifying_org_id,
                effective_from=get_london_date(effective_at),
                fee_rates=fee_rates,
                mileage_rate_pence=mileage_rate_pence,
                updated_by_id=admin.id,
                updated_at=effective_at - timedelta(days=12),
            )
        )


def choose_status(random: Random, age: timedelta) -> ClaimStatus | None:
    for max_age_days, statuses in STATUSES_BY_MAX_AGE.items():
        if age.days <= max_age_days:
            return random.choice(statuses)
    return ClaimStatus.PAID


def choose_fee_type(assessment: Assessment) -> str:
    if assessment.outcome == Outcome.NOT_POSSIBLE:
        return "Call-out"
    return "Standard" if assessment.scheduled_at.hour >= 7 else "Out of hours"


@dataclass
class ClaimBuilder:
    """Takes one claim through the state machine in a back-dated `transaction`."""

    transaction: Transaction
    random: Random
    seeded_at: datetime

    def advance_time(self, max_hours: int) -> None:
        remaining = self.seeded_at - self.transaction.now
        step = min(timedelta(hours=max_hours), remaining)
        self.transaction.now += step * self.random.uniform(0.3, 0.9)

    async def add_draft(self, assessment: Assessment, doctor: User) -> Claim:
        self.transaction.now = assessment.completed_at
        self.advance_time(max_hours=12)
        has_parking, has_detour = (self.random.random() < share for share in (0.3, 0.1))
        claim = Claim(
            doctor_id=doctor.id,
            assessment_id=assessment.id,
            paying_org_id=assessment.suggested_payer_id,
            status=ClaimStatus.DRAFT,
            fee_type=choose_fee_type(assessment),
            miles=self.random.randint(3, 14) + (65 if has_detour else 0),
            expenses_pence=PARKING_PENCE if has_parking else 0,
            expenses_description="Parking" if has_parking else "",
            created_at=self.transaction.now,
        )
        await refresh_claim(self.transaction, doctor, claim)
        self.transaction.session.add(claim)
        await self.transaction.session.flush()
        add_history_entry(self.transaction, doctor, claim)
        if has_parking and self.random.random() < 0.7:
            await self.add_receipt(claim)
        return claim

    async def add_receipt(self, claim: Claim) -> None:
        transaction, content = self.transaction, draw_receipt()
        transaction.session.add(
            ClaimAttachment(
                claim_id=claim.id,
                encrypted_file_name=transaction.encryptor.encrypt_text("parking.jpg"),
                media_type="image/jpeg",
                size_bytes=len(content),
                storage_path=await transaction.storage.save_file(content),
                created_at=transaction.now,
            )
        )

    async def submit_claim(self, claim: Claim, doctor: User) -> None:
        await flag_claim(self.transaction, claim)
        claim.submitted_at = self.transaction.now
        apply_transition(self.transaction, doctor, claim, ClaimStatus.SUBMITTED)

    def decide_claim(self, claim: Claim, admin: User, status: ClaimStatus) -> None:
        if status == ClaimStatus.PAID:
            self.decide_claim(claim, admin, ClaimStatus.APPROVED)
        self.advance_time(max_hours=7 * 24)
        decision = Decision(status)
        if status == ClaimStatus.REJECTED:
            reason = "Please check the fee type. Our log shows a different time of day."
            decision = Decision(status, rejection_reason=reason)
        if status == ClaimStatus.PAID:
            paid_on = get_london_date(self.transaction.now)
            payment = Payment(paid_on=paid_on, payment_reference=f"BACS-{paid_on:%y%j}")
            decision = Decision(status, payment=payment)
        apply_decision(self.transaction, admin, claim, None, decision)


async def seed_claims(transaction: Transaction, regions: list[Region]) -> None:
    admins_by_org_id = {region.payer.id: region.payer_admin for region in regions} | {
        region.service.id: region.admin
        for region in regions
        if region.service.type in PAYER_TYPES
    }
    for admin in admins_by_org_id.values():
        add_rates(transaction, admin)
    attendances = await transaction.session.execute(
        select(Assessment, User)
        .join(Booking, Booking.assessment_id == Assessment.id)
        .join(User, User.id == Booking.doctor_id)
        .where(Assessment.status == AssessmentStatus.COMPLETED, IS_PARTICIPANT_BOOKING)
        .order_by(Assessment.assessed_at.desc(), User.name)
    )
    builder = ClaimBuilder(
        Transaction(transaction.resources, transaction.session),
        Random(4),
        transaction.now,
    )
    test_doctor_statuses = iter(TEST_DOCTOR_STATUSES)
    for assessment, doctor in attendances:
        status = choose_status(builder.random, transaction.now - assessment.assessed_at)
        if doctor.id == regions[0].doctors[0].id:
            status = next(test_doctor_statuses, ClaimStatus.PAID)
        if status is None:
            continue
        claim = await builder.add_draft(assessment, doctor)
        if claim.status != status:
            await builder.submit_claim(claim, doctor)
        if claim.status != status:
            builder.decide_claim(claim, admins_by_org_id[claim.paying_org_id], status)
