import csv
import io

import pytest
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.claims.models import ClaimStatus
from tests.factories.claims import create_payer
from tests.factories.users import create_doctor
from tests.fakes import START_TIME


async def fetch_rows(client, **params):
    response = await client.get("/claims/export", params=params)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def test_export_holds_ledger_columns(admin_client, add_claim, admin):
    claim = await add_claim(
        ClaimStatus.PAID,
        assessment={"reference": "A-7K2M"},
        approved_at=START_TIME,
        approved_by_id=admin.id,
        payment_reference="BACS-204",
    )

    (row,) = await fetch_rows(admin_client)

    assert row == {
        "Claim reference": claim.reference,
        "Status": "Paid",
        "Doctor": "Priya Nair",
        "GMC number": "GMC 0123456",
        "Paying organisation": "Riverside ICB",
        "Assessment reference": "A-7K2M",
        "Assessed on": "2027-01-11",
        "Submitted on": "2027-01-12",
        "Fee type": "Standard",
        "Fee (£)": "200.00",
        "Miles": "12.0",
        "Rate per mile (£)": "0.45",
        "Mileage (£)": "5.40",
        "Expenses (£)": "0.00",
        "Total (£)": "205.40",
        "Approved on": "2027-01-12",
        "Approved by": "Jo Bennett",
        "Paid on": "2027-01-12",
        "Payment reference": "BACS-204",
    }


@pytest.mark.parametrize("formula", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_export_escapes_formulas(admin_client, add_claim, formula):
    await add_claim(doctor_name=formula, fee_type=formula, payment_reference=formula)

    (row,) = await fetch_rows(admin_client)

    assert {row["Doctor"], row["Fee type"], row["Payment reference"]} == {f"'{formula}"}


async def test_export_keeps_leading_zeros_of_payment_reference(admin_client, add_claim):
    await add_claim(ClaimStatus.PAID, payment_reference="000123")

    (row,) = await fetch_rows(admin_client)

    assert row["Payment reference"] == "Ref 000123"


async def test_admin_export_follows_scope_and_filters(session, admin_client, add_claim):
    expected = await add_claim(ClaimStatus.APPROVED)
    await add_claim()
    await add_claim(ClaimStatus.APPROVED, payer=await create_payer(session))

    rows = await fetch_rows(admin_client, queue="approved")

    assert [row["Claim reference"] for row in rows] == [expected.reference]


async def test_doctor_exports_only_own_claims(session, doctor_client, add_claim):
    expected = await add_claim()
    await add_claim(doctor=await create_doctor(session))

    rows = await fetch_rows(doctor_client)

    assert [row["Claim reference"] for row in rows] == [expected.reference]


async def test_export_is_audited(session, admin_client, payer):
    await fetch_rows(admin_client)

    entry = await session.scalar(select(AuditEntry))
    assert (entry.action, entry.org_id) == ("claim.exported", payer.id)
