from datetime import timedelta

import pytest

from tercet.claims.models import ClaimStatus
from tests.factories.postcodes import get_location
from tests.factories.slots import create_slot
from tests.factories.users import create_doctor
from tests.fakes import START_TIME

ASSESSED_AT = START_TIME - timedelta(days=1)


@pytest.fixture
def submit_for_review(add_claim, submit_claim, admin_client):
    """Submit a new claim and return it as its payer sees it."""

    async def submit_for_review(**fields):
        claim = await add_claim(ClaimStatus.DRAFT, **fields)
        await submit_claim(claim)
        return (await admin_client.get(f"/claims/{claim.id}")).json()

    return submit_for_review


@pytest.mark.parametrize(
    ("mile_tenths", "expected"), [(350, ([], None)), (351, (["highMileage"], 10))]
)
async def test_mileage_is_compared_with_return_trip_from_slot(
    session, submit_for_review, doctor, mile_tenths, expected
):
    await create_slot(session, doctor, ASSESSED_AT, "BR1 4NF")

    claim = await submit_for_review(mile_tenths=mile_tenths)

    assert (claim["flags"], claim["returnTripMiles"]) == expected


async def test_mileage_uses_base_when_it_is_farther_than_slot(
    session, submit_for_review, doctor
):
    await create_slot(session, doctor, ASSESSED_AT, "BR1 4NF")
    base = get_location("M1 1AE")
    doctor.profile.base_lat, doctor.profile.base_lng = base["lat"], base["lng"]
    await session.commit()

    claim = await submit_for_review(mile_tenths=4000)

    assert claim["flags"] == []


@pytest.mark.parametrize(
    ("mile_tenths", "expected_flags"), [(1000, []), (1001, ["highMileage"])]
)
async def test_mileage_without_origin_is_flagged_above_100_miles(
    submit_for_review, mile_tenths, expected_flags
):
    claim = await submit_for_review(mile_tenths=mile_tenths)

    assert claim["flags"] == expected_flags


async def test_expenses_without_receipt_are_flagged(submit_for_review):
    claim = await submit_for_review(expenses_pence=450)

    assert (claim["status"], claim["flags"]) == ("submitted", ["missingReceipt"])


async def test_expenses_with_receipt_are_not_flagged(
    session, doctor_client, add_claim, submit_claim
):
    claim = await add_claim(ClaimStatus.DRAFT, expenses_pence=450)
    await doctor_client.post(
        f"/claims/{claim.id}/attachments", files={"file": b"%PDF-1.7"}
    )

    await submit_claim(claim)

    await session.refresh(claim)
    assert (claim.status, claim.flags) == ("submitted", [])


async def test_same_doctor_date_and_local_reference_is_flagged(
    add_claim, submit_for_review
):
    original = await add_claim()

    claim = await submit_for_review(assessment={"local_ref": "lam 20417"})

    assert claim["flags"] == ["likelyDuplicate"]
    assert claim["duplicateReference"] == original.reference


@pytest.mark.parametrize(
    "difference",
    [{"local_ref": "LAM-1"}, {"assessed_at": ASSESSED_AT - timedelta(days=1)}],
)
async def test_other_date_or_local_reference_is_not_flagged(
    add_claim, submit_for_review, difference
):
    await add_claim(assessment=difference)

    claim = await submit_for_review()

    assert claim["flags"] == []


async def test_second_doctor_is_not_flagged(session, add_claim, submit_for_review):
    await add_claim(doctor=await create_doctor(session))

    claim = await submit_for_review()

    assert claim["flags"] == []


async def test_doctor_does_not_receive_flags(doctor_client, add_claim):
    claim = await add_claim(flags=["missingReceipt"])

    response = await doctor_client.get(f"/claims/{claim.id}")

    assert response.json()["flags"] == []
