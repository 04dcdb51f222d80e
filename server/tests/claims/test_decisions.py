import asyncio

import pytest
from sqlalchemy import select

from tercet.claims.models import Claim, ClaimStatus
from tercet.notifications.models import Notification, QueuedEmail
from tests.factories.claims import create_payer
from tests.factories.users import create_admin

PAYMENT = {"paidOn": "2027-01-12", "paymentReference": "BACS-204"}


def build_selection(*claims):
    return {"claims": [{"id": str(claim.id), "version": 1} for claim in claims]}


async def test_second_officer_is_told_who_decided(
    session, create_client, admin_client, add_claim, payer
):
    claim = await add_claim()
    colleague = await create_admin(session, payer, name="Sam Reid")
    await create_client(colleague).post(f"/claims/{claim.id}/approve")

    response = await admin_client.post(
        f"/claims/{claim.id}/reject", json={"reason": "No receipt"}
    )

    assert response.status_code == 409
    assert response.json()["params"]["latestChange"] == {
        "status": "approved",
        "byUserName": "Sam Reid",
        "at": "2027-01-12T14:00:00Z",
    }


async def test_concurrent_approvals_apply_once(admin_client, add_claim):
    claim = await add_claim()

    responses = await asyncio.gather(
        *(admin_client.post(f"/claims/{claim.id}/approve") for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_resubmitted_claim_is_not_approved_unseen(
    admin_client, submit_claim, add_claim
):
    claim = await add_claim()
    await admin_client.post(f"/claims/{claim.id}/reject", json={"reason": "Too far"})
    await submit_claim(claim)

    response = await admin_client.post(
        f"/claims/{claim.id}/approve", json={"version": 1}
    )

    assert response.json()["code"] == "stale_version"
    assert response.json()["params"]["latestChange"]["status"] == "submitted"


async def test_reject_requires_reason(admin_client, add_claim):
    claim = await add_claim()

    response = await admin_client.post(
        f"/claims/{claim.id}/reject", json={"reason": " "}
    )

    assert response.status_code == 422


async def test_rejection_notifies_doctor_without_reason(
    session, resources, admin_client, add_claim, doctor
):
    claim = await add_claim()

    await admin_client.post(f"/claims/{claim.id}/reject", json={"reason": "JM moved"})

    notification = await session.scalar(select(Notification))
    email = await session.scalar(select(QueuedEmail))
    assert (notification.user_id, notification.type) == (doctor.id, "claimRejected")
    assert notification.target_path == f"/claims/{claim.id}"
    body = resources.encryptor.decrypt_text(email.encrypted_body)
    assert "£205.40" in body
    assert "JM" not in f"{body} {notification.params}"


@pytest.mark.parametrize("paid_on", ["2027-01-10", "2027-01-13"])
async def test_payment_date_must_be_between_assessment_and_today(
    admin_client, add_claim, paid_on
):
    claim = await add_claim(ClaimStatus.APPROVED)

    response = await admin_client.post(
        f"/claims/{claim.id}/mark-paid", json=PAYMENT | {"paidOn": paid_on}
    )

    assert response.json()["code"] == "invalid_payment_date"


async def test_bulk_approve_returns_result_for_each_claim(
    session, admin_client, add_claim
):
    claims = [
        await add_claim(),
        await add_claim(ClaimStatus.REJECTED),
        await add_claim(version=3),
        await add_claim(payer=await create_payer(session, "Fell ICB")),
    ]

    response = await admin_client.post(
        "/claims/bulk-approve", json=build_selection(*claims)
    )

    results = response.json()["results"]
    assert [result["errorCode"] for result in results] == [
        None,
        "invalid_claim_transition",
        "stale_version",
        "not_found",
    ]
    assert results[1]["latestChange"]["status"] == "rejected"
    assert results[3]["latestChange"] is None
    statuses = await session.scalars(select(Claim.status).order_by(Claim.number))
    assert statuses.all() == ["approved", "rejected", "submitted", "submitted"]


async def test_bulk_mark_paid_records_payment(session, admin_client, add_claim):
    claims = [await add_claim(ClaimStatus.APPROVED) for _ in range(2)]

    await admin_client.post(
        "/claims/bulk-mark-paid", json=build_selection(*claims) | PAYMENT
    )

    rows = await session.execute(select(Claim.status, Claim.payment_reference))
    assert rows.all() == [("paid", "BACS-204")] * 2


async def test_bulk_action_sends_admins_one_event(
    admin_client, add_claim, publisher, admin, doctor
):
    claims = [await add_claim() for _ in range(3)]

    await admin_client.post("/claims/bulk-approve", json=build_selection(*claims))

    assert len(publisher.get_payloads("claim:changed", admin)) == 1
    assert len(publisher.get_payloads("claim:changed", doctor)) == 3
