import pytest

from tercet.claims.models import ClaimStatus
from tests.factories.users import create_admin, create_doctor

BODIES_BY_ACTION = {
    "submit": {"isDeclarationAccepted": True},
    "start-review": None,
    "approve": None,
    "reject": {"reason": "Please attach the parking receipt."},
    "mark-paid": {"paidOn": "2027-01-12", "paymentReference": "BACS-1"},
}

# (role, status, action): resulting status
ALLOWED_TRANSITIONS = {
    ("doctor", "draft", "submit"): "submitted",
    ("doctor", "rejected", "submit"): "submitted",
    ("admin", "submitted", "start-review"): "underReview",
    ("admin", "submitted", "approve"): "approved",
    ("admin", "submitted", "reject"): "rejected",
    ("admin", "underReview", "approve"): "approved",
    ("admin", "underReview", "reject"): "rejected",
    ("admin", "approved", "mark-paid"): "paid",
}

FORBIDDEN_TRANSITIONS = [
    (role, status.value, action)
    for role in ("doctor", "amhp", "admin")
    for status in ClaimStatus
    for action in BODIES_BY_ACTION
    if (role, status, action) not in ALLOWED_TRANSITIONS
]


def get_expected_status_code(role, status, action):
    if role != ("doctor" if action == "submit" else "admin"):
        return 403
    return 404 if (role, status) == ("admin", "draft") else 409


@pytest.fixture
def post_action(create_client, doctor, amhp, admin):
    users = {"doctor": doctor, "amhp": amhp, "admin": admin}

    async def post_action(role, claim, action):
        return await create_client(users[role]).post(
            f"/claims/{claim.id}/{action}", json=BODIES_BY_ACTION[action]
        )

    return post_action


@pytest.mark.parametrize(("role", "status", "action"), list(ALLOWED_TRANSITIONS))
async def test_allowed_transition_changes_status(
    add_claim, post_action, role, status, action
):
    claim = await add_claim(status)

    response = await post_action(role, claim, action)

    expected_status = ALLOWED_TRANSITIONS[role, status, action]
    assert response.json()["status"] == expected_status
    assert response.json()["history"][-1]["status"] == expected_status


@pytest.mark.parametrize(("role", "status", "action"), FORBIDDEN_TRANSITIONS)
async def test_forbidden_transition_keeps_status(
    session, add_claim, post_action, role, status, action
):
    claim = await add_claim(status)

    response = await post_action(role, claim, action)

    await session.refresh(claim)
    assert response.status_code == get_expected_status_code(role, status, action)
    assert claim.status == status


@pytest.mark.parametrize("status", ["submitted", "underReview", "approved", "paid"])
async def test_submitted_claim_is_read_only(doctor_client, add_claim, status):
    claim = await add_claim(status)

    response = await doctor_client.patch(f"/claims/{claim.id}", json={"miles": 99})

    assert (response.status_code, response.json()["code"]) == (409, "claim_read_only")


async def test_rejected_claim_cannot_be_deleted(doctor_client, add_claim):
    claim = await add_claim(ClaimStatus.REJECTED)

    response = await doctor_client.delete(f"/claims/{claim.id}")

    assert response.status_code == 409


@pytest.mark.parametrize("create_user", [create_doctor, create_admin])
async def test_claim_is_hidden_from_unrelated_user(
    session, create_client, add_claim, create_user
):
    claim = await add_claim()
    client = create_client(await create_user(session))

    response = await client.get(f"/claims/{claim.id}")

    assert response.status_code == 404
