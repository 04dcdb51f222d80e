from datetime import timedelta

import pytest

from tercet.core.transaction import open_transaction
from tercet.notifications.service import notify_user
from tests.factories.notifications import create_notification
from tests.factories.users import create_amhp, create_doctor
from tests.fakes import START_TIME


@pytest.fixture
async def doctor(session):
    return await create_doctor(session)


@pytest.fixture
def client(create_client, doctor):
    return create_client(doctor)


async def fetch_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def test_list_returns_own_notifications_newest_first(session, client, doctor):
    older = await create_notification(session, doctor)
    newer = await create_notification(
        session, doctor, created_at=START_TIME + timedelta(minutes=1)
    )
    await create_notification(session, await create_amhp(session))

    response = await client.get("/notifications")

    assert [item["id"] for item in response.json()["items"]] == [
        str(newer.id),
        str(older.id),
    ]


async def test_created_event_names_a_readable_notification(
    client, doctor, publisher, resources
):
    async with open_transaction(resources) as transaction:
        notify_user(transaction, doctor.id, "claimPaid", "/claims", {"count": 1})
    (payload,) = publisher.get_payloads("notification:created", doctor)

    response = await client.get(f"/notifications/{payload['notificationId']}")

    assert response.json() == {
        "id": str(payload["notificationId"]),
        "userId": str(doctor.id),
        "type": "claimPaid",
        "targetPath": "/claims",
        "params": {"count": 1},
        "read": False,
        "createdAt": "2027-01-12T14:00:00Z",
    }


async def test_mark_read_changes_only_that_notification(session, client, doctor):
    notification = await create_notification(session, doctor)
    await create_notification(session, doctor)

    await client.post(f"/notifications/{notification.id}/mark-read")

    await session.refresh(notification)
    assert notification.read
    assert await fetch_unread_count(client) == 1


async def test_mark_all_read_leaves_other_users_unread(
    session, client, create_client, doctor
):
    amhp = await create_amhp(session)
    for user in (doctor, doctor, amhp):
        await create_notification(session, user)

    await client.post("/notifications/mark-read")

    assert await fetch_unread_count(client) == 0
    assert await fetch_unread_count(create_client(amhp)) == 1


async def test_mark_all_read_emits_an_event(session, client, doctor, publisher):
    await create_notification(session, doctor)

    await client.post("/notifications/mark-read")

    assert publisher.get_payloads("notification:read", doctor) == [{}]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/mark-read")])
async def test_notification_of_another_user_returns_404(
    session, client, method, suffix
):
    notification = await create_notification(session, await create_amhp(session))

    response = await client.request(method, f"/notifications/{notification.id}{suffix}")

    assert response.status_code == 404
