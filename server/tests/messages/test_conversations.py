import pytest
from sqlalchemy import select

from tercet.notifications.models import Notification


async def test_list_holds_both_kinds_with_the_latest_first(
    create_client, clock, send_message, amhp, doctor, assessment
):
    await send_message(amhp, assessment, "Use the side entrance")
    clock.advance_time(minutes=1)
    await send_message(amhp, doctor, "Thank you")
    await send_message(amhp, doctor, "Free tomorrow?")

    response = await create_client(doctor).get("/conversations")

    direct, thread = response.json()["items"]
    assert (direct["peer"]["name"], direct["unreadCount"]) == ("Alex Morgan", 2)
    assert direct["lastMessage"]["text"] == "Free tomorrow?"
    assert (thread["peer"], thread["unreadCount"]) == (None, 1)
    assert thread["assessment"]["id"] == str(assessment.id)


async def test_conversation_without_messages_names_its_recipient(
    create_client, amhp, doctor
):
    response = await create_client(amhp).get(f"/users/{doctor.id}/conversation")

    assert response.json() == {
        "recipients": [
            {
                "id": str(doctor.id),
                "name": "Priya Nair",
                "role": "doctor",
                "phones": doctor.phones,
            }
        ],
        "assessment": None,
        "canSend": True,
        "messageCount": 0,
        "unreadCount": 0,
    }


async def test_own_message_is_not_unread(send_message, get_unread_count, amhp, doctor):
    await send_message(amhp, doctor)

    assert await get_unread_count(amhp) == 0


@pytest.mark.parametrize(
    ("sequences", "expected"),
    [
        pytest.param([2], 1, id="a later message stays unread"),
        pytest.param([2, 1], 1, id="the marker never moves back"),
        pytest.param([99], 0, id="the marker stops at the last message"),
    ],
)
async def test_mark_read_reduces_the_unread_count(
    create_client, send_message, get_unread_count, amhp, doctor, sequences, expected
):
    for _ in range(3):
        await send_message(amhp, doctor)

    for sequence in sequences:
        await create_client(doctor).post(
            f"/users/{amhp.id}/messages/mark-read", json={"sequence": sequence}
        )

    assert await get_unread_count(doctor) == expected


async def test_mark_read_clears_the_message_notification(
    session, create_client, send_message, amhp, doctor
):
    await send_message(amhp, doctor)

    await create_client(doctor).post(
        f"/users/{amhp.id}/messages/mark-read", json={"sequence": 1}
    )

    assert await session.scalar(select(Notification.read)) is True
