from datetime import UTC, date, datetime
from decimal import ROUND_HALF_UP, Decimal

import pytest

from tercet.claims.models import ClaimStatus
from tercet.claims.pricing import calculate_mileage_pence
from tests.factories.claims import create_rate_schedule

BACKDATED_RATES = {"feeRates": {"Standard": 21000}, "effectiveFrom": "2027-01-01"}


# The app's calculateMileagePence is tested against the same definition.
@pytest.mark.parametrize("rate_pence", [25, 45, 59])
def test_mileage_rounds_half_up_for_every_distance(rate_pence):
    distances = range(5001)

    amounts = [calculate_mileage_pence(tenths, rate_pence) for tenths in distances]

    assert amounts == [
        (Decimal(tenths) / 10 * rate_pence).to_integral_value(ROUND_HALF_UP)
        for tenths in distances
    ]


@pytest.mark.parametrize(
    ("assessed_at", "expected_fee"),
    [
        pytest.param(datetime(2025, 1, 1, tzinfo=UTC), 20000, id="before first rates"),
        pytest.param(datetime(2026, 6, 30, 22, 59, tzinfo=UTC), 20000, id="23:59 BST"),
        pytest.param(datetime(2026, 6, 30, 23, 0, tzinfo=UTC), 22000, id="00:00 BST"),
    ],
)
async def test_claim_uses_rates_on_london_date_of_assessment(
    session, submit_claim, add_claim, payer, assessed_at, expected_fee
):
    await create_rate_schedule(
        session, payer, effective_from=date(2026, 7, 1), fee_rates={"Standard": 22000}
    )
    claim = await add_claim(ClaimStatus.DRAFT, assessment={"assessed_at": assessed_at})

    response = await submit_claim(claim)

    assert response.json()["feePence"] == expected_fee


@pytest.mark.parametrize("status", ClaimStatus)
async def test_rate_change_reprices_only_drafts(
    session, admin_client, add_claim, payer, status
):
    claim = await add_claim(status)

    await admin_client.patch(f"/organisations/{payer.id}", json=BACKDATED_RATES)

    await session.refresh(claim)
    assert claim.total_pence == (21540 if status == ClaimStatus.DRAFT else 20540)


async def test_submit_refuses_summary_from_before_rate_change(
    admin_client, submit_claim, draft, payer
):
    await admin_client.patch(f"/organisations/{payer.id}", json=BACKDATED_RATES)

    response = await submit_claim(draft, version=1)

    assert response.json()["code"] == "stale_version"


async def test_submit_refuses_removed_fee_type(
    admin_client, submit_claim, add_claim, payer
):
    claim = await add_claim(ClaimStatus.DRAFT, fee_type="Out of hours")
    await admin_client.patch(f"/organisations/{payer.id}", json=BACKDATED_RATES)

    response = await submit_claim(claim)

    assert response.json()["code"] == "unknown_fee_type"
