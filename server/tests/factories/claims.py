from datetime import date

from tercet.claims.models import Claim, ClaimEvent, ClaimStatus
from tercet.claims.pricing import calculate_mileage_pence
from tercet.organisations.models import OrganisationType, RateSchedule
from tests.factories.rows import save_row
from tests.factories.users import create_organisation
from tests.fakes import START_TIME


async def create_rate_schedule(session, organisation, **fields):
    defaults = {
        "org_id": organisation.id,
        "effective_from": date(2026, 4, 1),
        "fee_rates": {"Standard": 20000, "Out of hours": 25000},
        "mileage_rate_pence": 45,
        "updated_at": START_TIME,
    }
    return await save_row(session, RateSchedule(**defaults | fields))


async def create_payer(session, name="Riverside ICB", **rates):
    """Create a paying organisation with one rate schedule."""
    payer = await create_organisation(session, name=name, type=OrganisationType.PAYING)
    await create_rate_schedule(session, payer, **rates)
    return payer


async def create_claim(
    session, assessment, doctor, payer, status=ClaimStatus.SUBMITTED, **fields
):
    """Create a claim, by default for 20540p, with its latest history entry."""
    defaults = {
        "doctor_id": doctor.id,
        "doctor_name": doctor.name,
        "gmc_number": doctor.profile.gmc_number,
        "assessment_id": assessment.id,
        "assessed_at": assessment.assessed_at,
        "paying_org_id": payer.id,
        "status": status,
        "fee_type": "Standard",
        "fee_pence": 20000,
        "mile_tenths": 120,
        "mileage_rate_pence": 45,
        "expenses_pence": 0,
        "submitted_at": None if status == ClaimStatus.DRAFT else START_TIME,
        "paid_on": START_TIME.date() if status == ClaimStatus.PAID else None,
        "created_at": START_TIME,
    }
    claim = Claim(**defaults | fields)
    claim.mileage_pence = calculate_mileage_pence(
        claim.mile_tenths, claim.mileage_rate_pence
    )
    claim.total_pence = claim.fee_pence + claim.mileage_pence + claim.expenses_pence
    await save_row(session, claim)
    event = ClaimEvent(
        claim_id=claim.id,
        version=claim.version,
        status=status,
        at=START_TIME,
        by_user_id=doctor.id,
        paying_org_id=payer.id,
    )
    await save_row(session, event)
    return claim
