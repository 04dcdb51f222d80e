import asyncio

import pytest
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.messages.models import Message
from tercet.notifications.models import Notification
from tercet.users.models import UserStatus
from tests.factories.users import create_admin, create_amhp, create_doctor


async def test_doctor_replies_to_a_note(create_client, send_message, amhp, doctor):
    await send_message(amhp, doctor, "Are you free at 16:00?")

    await send_message(doctor, amhp, " Yes\n")

    response = await create_client(amhp).get(f"/users/{doctor.id}/messages")
    assert [
        (item["senderName"], item["text"]) for item in response.json()["items"]
    ] == [
        ("Priya Nair", "Yes"),
        ("Alex Morgan", "Are you free at 16:00?"),
    ]


async def test_doctor_cannot_start_with_an_unrelated_amhp(send_message, amhp, doctor):
    response = await send_message(doctor, amhp)

    assert response.status_code == 404


async def test_doctor_can_start_with_an_amhp_who_asked(
    send_message, amhp, doctor, assessment
):
    response = await send_message(doctor, amhp)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("create_recipient", "status"),
    [
        (create_amhp, UserStatus.VERIFIED),
        (create_admin, UserStatus.VERIFIED),
        (create_doctor, UserStatus.PENDING),
    ],
)
async def test_amhp_can_start_only_with_a_verified_doctor(
    session, send_message, amhp, create_recipient, status
):
    response = await send_message(amhp, await create_recipient(session, status=status))

    assert response.status_code == 404


async def test_suspended_recipient_closes_the_conversation(
    session, send_message, amhp, doctor
):
    await send_message(amhp, doctor)
    doctor.status = UserStatus.SUSPENDED
    await session.commit()

    response = await send_message(amhp, doctor)

    assert response.json()["code"] == "conversation_closed"


async def test_colleague_does_not_see_the_conversation(
    session, create_client, send_message, amhp, doctor
):
    await send_message(amhp, doctor)
    colleague = await create_amhp(session)

    response = await create_client(colleague).get(f"/users/{doctor.id}/messages")

    assert response.json()["items"] == []


@pytest.mark.parametrize(
    "text", [" \n", "a" * 2001, "\x00"], ids=["blank", "long", "NUL"]
)
async def test_invalid_text_is_refused(send_message, amhp, doctor, text):
    response = await send_message(amhp, doctor, text)

    assert response.status_code == 422
    assert response.json()["errors"][0]["field"] == "text"


async def test_retried_message_is_delivered_once(
    send_message, get_unread_count, amhp, doctor
):
    message = (await send_message(amhp, doctor)).json()

    response = await send_message(amhp, doctor, id=message["id"])

    assert (response.status_code, response.json()) == (201, message)
    assert await get_unread_count(doctor) == 1


async def test_id_of_another_message_is_a_conflict(send_message, amhp, doctor):
    message = (await send_message(amhp, doctor)).json()

    response = await send_message(amhp, doctor, "Running late", id=message["id"])

    assert response.json()["code"] == "duplicate_message_id"


async def test_concurrent_first_messages_share_one_conversation(
    send_message, amhp, doctor
):
    responses = await asyncio.gather(*(send_message(amhp, doctor) for _ in range(4)))

    assert {response.json()["sequence"] for response in responses} == {1, 2, 3, 4}


async def test_text_is_encrypted_at_rest(
    session, resources, send_message, amhp, doctor
):
    await send_message(amhp, doctor, "JM is on Ward 4")

    ciphertext = await session.scalar(select(Message.encrypted_text))
    assert b"Ward 4" not in ciphertext
    assert resources.encryptor.decrypt_text(ciphertext) == "JM is on Ward 4"


async def test_notification_names_only_the_sender(session, send_message, amhp, doctor):
    await send_message(amhp, doctor)

    notification = (await session.scalars(select(Notification))).one()
    assert notification.user_id == doctor.id
    assert notification.target_path == f"/messages/{amhp.id}"
    assert notification.params == {"senderName": "Alex Morgan"}


async def test_event_carries_only_an_id(publisher, send_message, amhp, doctor):
    await send_message(amhp, doctor)

    [payload] = publisher.get_payloads("message:created", doctor)
    assert list(payload) == ["conversationId"]


async def test_audit_entry_holds_no_text(session, send_message, amhp, doctor):
    await send_message(amhp, doctor)

    entry = (await session.scalars(select(AuditEntry))).one()
    assert (entry.action, entry.details) == ("message.sent", {})
