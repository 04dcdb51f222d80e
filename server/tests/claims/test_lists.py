from datetime import date, timedelta

import pytest

from tercet.claims.models import ClaimStatus
from tests.factories.assessments import (
    create_booked_assessment,
    create_completed_assessment,
)
from tests.factories.claims import create_payer
from tests.factories.users import create_amhp, create_doctor
from tests.fakes import START_TIME


async def fetch_all_values(client, field, path="/claims", **params):
    """Collect `field` from every page of a list, two items at a time."""
    values, cursor = [], {}
    while True:
        page = (await client.get(path, params={"limit": 2} | params | cursor)).json()
        values += [item[field] for item in page["items"]]
        if page["nextCursor"] is None:
            return values
        cursor = {"cursor": page["nextCursor"]}


async def fetch_claimable_values(client, field):
    return await fetch_all_values(client, field, "/claims/claimable-assessments")


@pytest.fixture
async def claims_in_every_status(add_claim):
    return [await add_claim(status) for status in ClaimStatus]


@pytest.mark.usefixtures("claims_in_every_status")
async def test_doctor_list_is_grouped_by_status(doctor_client):
    statuses = await fetch_all_values(doctor_client, "status")

    assert statuses == [
        "rejected",
        "draft",
        "submitted",
        "underReview",
        "approved",
        "paid",
    ]


@pytest.mark.usefixtures("claims_in_every_status")
@pytest.mark.parametrize(
    ("params", "expected_statuses"),
    [
        ({}, ["submitted", "underReview", "approved", "rejected", "paid"]),
        ({"queue": "toReview"}, ["submitted", "underReview"]),
        ({"queue": "approved"}, ["approved"]),
        ({"status": "underReview"}, ["underReview"]),
        ({"status": "draft"}, []),
        ({"paidFrom": "2027-01-12", "paidTo": "2027-01-12"}, ["paid"]),
        ({"paidFrom": "2027-01-13"}, []),
        ({"assessedFrom": "2027-01-12"}, []),
        ({"assessedTo": "2027-01-10"}, []),
        ({"assessedTo": "2027-01-11", "queue": "paid"}, ["paid"]),
    ],
)
async def test_inbox_applies_filters(admin_client, params, expected_statuses):
    assert await fetch_all_values(admin_client, "status", **params) == expected_statuses


@pytest.mark.parametrize(
    ("is_flagged", "expected_flags"), [(True, ["highMileage"]), (False, [])]
)
async def test_inbox_filters_by_flag(
    admin_client, add_claim, is_flagged, expected_flags
):
    await add_claim()
    await add_claim(flags=["highMileage"])

    flags = await fetch_all_values(admin_client, "flags", isFlagged=is_flagged)

    assert flags == [expected_flags]


@pytest.mark.parametrize("search", ["dr sian", "O'BRIEN", "7654321", "{reference}"])
async def test_inbox_searches_doctor_and_reference(
    session, admin_client, add_claim, search
):
    await add_claim()
    doctor = await create_doctor(
        session, name="Siân O'Brien", profile={"gmc_number": "7654321"}
    )
    claim = await add_claim(doctor=doctor)

    ids = await fetch_all_values(
        admin_client, "id", search=search.format(reference=claim.reference.lower())
    )

    assert ids == [str(claim.id)]


@pytest.mark.parametrize("order", ["asc", "desc"])
@pytest.mark.parametrize(
    "sort", ["submittedAt", "assessedAt", "totalPence", "doctorName"]
)
async def test_inbox_sorts_across_pages(admin_client, add_claim, sort, order):
    for value in (2, 3, 1):
        instant = START_TIME - timedelta(days=value)
        await add_claim(
            assessment={"assessed_at": instant},
            submitted_at=instant,
            expenses_pence=value,
            doctor_name=f"Doctor {value}",
        )

    values = await fetch_all_values(admin_client, sort, sort=sort, order=order)

    assert len(values) == 3
    assert values == sorted(values, reverse=order == "desc")


async def test_list_filters_by_assessment(doctor_client, add_claim, draft):
    await add_claim()

    ids = await fetch_all_values(
        doctor_client, "id", assessmentId=str(draft.assessment_id)
    )

    assert ids == [str(draft.id)]


async def test_claimable_list_holds_only_attended_unclaimed_assessments(
    session, doctor_client, assessment, add_claim, amhp, doctor
):
    await add_claim(ClaimStatus.DRAFT)
    await create_booked_assessment(session, amhp, [doctor])
    await create_completed_assessment(session, amhp, [])

    ids = await fetch_claimable_values(doctor_client, "assessmentId")

    assert ids == [str(assessment.id)]


async def test_payer_is_prefilled_from_amhp_suggestion(
    session, doctor_client, add_claim, amhp, doctor
):
    await add_claim()
    suggested = await create_payer(session, "Fell ICB")
    await create_completed_assessment(
        session, amhp, [doctor], suggested_payer_id=suggested.id
    )

    payer_ids = await fetch_claimable_values(doctor_client, "suggestedPayerId")

    assert payer_ids == [str(suggested.id)]


@pytest.mark.usefixtures("assessment")
async def test_payer_is_prefilled_from_last_claim_for_organisation(
    session, doctor_client, add_claim, payer
):
    await add_claim()
    await add_claim(
        payer=await create_payer(session, "Fell ICB"),
        submitted_at=START_TIME - timedelta(hours=1),
    )

    payer_ids = await fetch_claimable_values(doctor_client, "suggestedPayerId")

    assert payer_ids == [str(payer.id)]


async def test_payer_defaults_to_amhp_organisation_that_pays(
    session, doctor_client, add_claim, doctor
):
    await add_claim()
    other_amhp = await create_amhp(session)
    await create_completed_assessment(session, other_amhp, [doctor])

    payer_ids = await fetch_claimable_values(doctor_client, "suggestedPayerId")

    assert payer_ids == [str(other_amhp.verifying_org_id)]


@pytest.mark.usefixtures("claims_in_every_status")
async def test_doctor_totals_group_unpaid_claims_by_payer(
    session, doctor_client, add_claim
):
    await add_claim(payer=await create_payer(session, "Fell ICB"))

    totals = (await doctor_client.get("/claims/doctor-totals")).json()

    assert totals["awaitingPaymentPence"] == 4 * 20540
    assert [
        (subtotal["payingOrgName"], subtotal["claimCount"])
        for subtotal in totals["awaitingPaymentByPayer"]
    ] == [("Fell ICB", 1), ("Riverside ICB", 3)]


async def test_tax_year_starts_on_6_april(doctor_client, add_claim):
    await add_claim(ClaimStatus.PAID, paid_on=date(2026, 4, 5), expenses_pence=1)
    await add_claim(ClaimStatus.PAID, paid_on=date(2026, 4, 6))

    totals = (await doctor_client.get("/claims/doctor-totals")).json()

    assert totals["paidThisTaxYearPence"] == 20540


@pytest.mark.usefixtures("claims_in_every_status")
async def test_inbox_totals_sum_queues_and_time_to_pay(admin_client, add_claim):
    for day_count in (6, 30):
        submitted_at = START_TIME - timedelta(days=day_count)
        await add_claim(ClaimStatus.PAID, submitted_at=submitted_at)

    response = await admin_client.get("/claims/inbox-totals")

    assert response.json() == {
        "toReview": {"claimCount": 2, "totalPence": 41080},
        "approved": {"claimCount": 1, "totalPence": 20540},
        "medianDaysToPay": 6,
        "recentPaymentCount": 3,
    }
