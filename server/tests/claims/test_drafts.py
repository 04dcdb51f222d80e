import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from tercet.audit.models import AuditEntry
from tercet.bookings.models import Booking, BookingStatus
from tercet.claims.access import has_submitted_claim
from tercet.claims.models import ClaimStatus
from tercet.notifications.models import Notification
from tests.factories.assessments import (
    create_booked_assessment,
    create_booking,
    create_completed_assessment,
)
from tests.factories.claims import create_payer
from tests.factories.users import create_admin


@pytest.fixture
def post_claim(doctor_client, assessment, payer):
    async def post_claim(headers=None, **fields):
        defaults = {
            "assessmentId": str(assessment.id),
            "payingOrgId": str(payer.id),
            "feeType": "Standard",
            "miles": 12,
            "expensesPence": 0,
        }
        return await doctor_client.post(
            "/claims", json=defaults | fields, headers=headers
        )

    return post_claim


@pytest.mark.parametrize(
    ("miles", "expenses_pence", "expected_total"),
    [
        (12, 0, 20540),
        (12.5, 0, 20563),
        (0.7, 450, 20482),
        (0, 0, 20000),
        (500, 0, 42500),
    ],
)
async def test_create_claim_calculates_total(
    post_claim, miles, expenses_pence, expected_total
):
    response = await post_claim(miles=miles, expensesPence=expenses_pence)

    assert response.status_code == 201
    claim = response.json()
    assert (claim["status"], claim["miles"]) == ("draft", miles)
    assert claim["totalPence"] == expected_total


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("miles", -0.1),
        ("miles", 500.1),
        ("miles", 12.34),
        ("expensesPence", -1),
        ("expensesPence", 10**12),
        ("feeType", "Weekend"),
        ("payingOrgId", "00000000-0000-4000-8000-000000000000"),
    ],
)
async def test_create_claim_names_invalid_field(post_claim, field, value):
    response = await post_claim(**{field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["errors"]] == [field]


async def test_create_claim_requires_completed_assessment(
    session, post_claim, amhp, doctor
):
    booked = await create_booked_assessment(session, amhp, [doctor])

    response = await post_claim(assessmentId=str(booked.id))

    assert response.json()["code"] == "assessment_not_claimable"


async def test_create_claim_requires_accepted_booking(
    session, post_claim, amhp, doctor
):
    completed = await create_completed_assessment(session, amhp, [])
    await create_booking(session, completed, doctor, BookingStatus.DECLINED)

    response = await post_claim(assessmentId=str(completed.id))

    assert response.json()["code"] == "assessment_not_claimable"


async def test_create_claim_ignores_earlier_expired_request(
    session, post_claim, assessment, doctor
):
    await create_booking(session, assessment, doctor, BookingStatus.EXPIRED)

    response = await post_claim()

    assert response.status_code == 201


async def test_create_claim_returns_404_for_unrelated_assessment(
    session, post_claim, amhp
):
    unrelated = await create_completed_assessment(session, amhp, [])

    response = await post_claim(assessmentId=str(unrelated.id))

    assert response.status_code == 404


async def test_concurrent_creates_make_one_claim(post_claim):
    responses = await asyncio.gather(*(post_claim() for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("headers", [{"Idempotency-Key": "create-1"}, {}])
async def test_retried_create_returns_first_response(post_claim, headers):
    request = {"id": str(uuid4()), "headers": headers}
    first_response = await post_claim(**request)

    response = await post_claim(**request)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_concurrent_creates_with_one_id_all_succeed(session, post_claim):
    claim_id = str(uuid4())

    responses = await asyncio.gather(*(post_claim(id=claim_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert list(await session.scalars(select(AuditEntry.action))) == ["claim.created"]


async def test_create_refuses_the_id_of_another_claim(post_claim, draft):
    response = await post_claim(id=str(draft.id))

    assert response.json()["code"] == "claim_already_exists"


async def test_draft_audit_entries_are_hidden_from_admins(session, post_claim):
    await post_claim()

    entry = await session.scalar(select(AuditEntry))
    assert (entry.action, entry.org_id) == ("claim.created", None)


async def test_update_claim_recalculates_total(doctor_client, draft):
    response = await doctor_client.patch(
        f"/claims/{draft.id}", json={"feeType": "Out of hours", "expensesPence": 450}
    )

    assert response.json()["totalPence"] == 25000 + 540 + 450


async def test_update_claim_refuses_stale_version(doctor_client, draft):
    response = await doctor_client.patch(
        f"/claims/{draft.id}", json={"miles": 3, "version": 7}
    )

    assert response.json()["code"] == "stale_version"


async def test_deleted_draft_becomes_claimable_again(doctor_client, draft):
    await doctor_client.delete(f"/claims/{draft.id}")

    response = await doctor_client.get("/claims/claimable-assessments")
    (item,) = response.json()["items"]
    assert item["assessmentId"] == str(draft.assessment_id)


async def test_submit_requires_declaration(submit_claim, draft):
    response = await submit_claim(draft, isDeclarationAccepted=False)

    assert response.json()["code"] == "claim_declaration_required"


async def test_submit_notifies_payer_admins(
    session, submit_claim, draft, admin, publisher
):
    await submit_claim(draft)

    notification = await session.scalar(select(Notification))
    assert (notification.user_id, notification.type) == (admin.id, "claimSubmitted")
    assert publisher.get_payloads("claim:changed", admin) == [{"claimId": draft.id}]


async def test_submit_is_refused_after_attendance_is_removed(
    session, submit_claim, draft
):
    await session.execute(update(Booking).values(status=BookingStatus.CANCELLED))

    response = await submit_claim(draft)

    assert response.json()["code"] == "assessment_not_claimable"


async def test_draft_is_hidden_after_attendance_is_removed(
    session, doctor_client, draft
):
    await session.execute(update(Booking).values(status=BookingStatus.CANCELLED))

    response = await doctor_client.get(f"/claims/{draft.id}")

    assert response.status_code == 404


async def test_history_keeps_each_submission_and_reason(
    doctor_client, admin_client, submit_claim, draft
):
    await submit_claim(draft)
    await admin_client.post(f"/claims/{draft.id}/reject", json={"reason": "Too far"})
    await doctor_client.patch(f"/claims/{draft.id}", json={"miles": 10})

    claim = (await submit_claim(draft)).json()

    _, first_submission, rejection, second_submission = claim["history"]
    assert first_submission["amounts"]["totalPence"] == 20540
    assert (rejection["reason"], rejection["byUserName"]) == ("Too far", "Jo Bennett")
    assert second_submission["amounts"]["totalPence"] == 20450
    assert claim["rejectionReason"] is None


@pytest.fixture
async def new_payer_client(
    session, create_client, doctor_client, admin_client, submit_claim, draft
):
    """A client of the payer that `draft` was readdressed to after a rejection."""
    new_payer = await create_payer(session, "Fell ICB")
    await submit_claim(draft)
    await admin_client.post(f"/claims/{draft.id}/reject", json={"reason": "Not ours"})
    await doctor_client.patch(
        f"/claims/{draft.id}", json={"payingOrgId": str(new_payer.id)}
    )
    return create_client(await create_admin(session, new_payer))


async def test_new_payer_cannot_see_claim_before_resubmission(new_payer_client, draft):
    response = await new_payer_client.get(f"/claims/{draft.id}")

    assert response.status_code == 404


async def test_new_payer_sees_only_its_own_history(
    new_payer_client, submit_claim, draft
):
    await submit_claim(draft)

    response = await new_payer_client.get(f"/claims/{draft.id}")

    assert [entry["status"] for entry in response.json()["history"]] == ["submitted"]


@pytest.mark.parametrize("status", ClaimStatus)
async def test_has_submitted_claim_is_false_only_for_draft(
    run_in_transaction, add_claim, status
):
    claim = await add_claim(status)

    result = await run_in_transaction(
        has_submitted_claim, claim.assessment_id, claim.doctor_id
    )

    assert result == (status != ClaimStatus.DRAFT)
