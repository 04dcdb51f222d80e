from datetime import timedelta

from sqlalchemy import select

from tercet.notifications.models import Notification, QueuedEmail
from tests.fakes import START_TIME


def format_offset_time(**offset):
    """Format START_TIME plus `offset` as the API does."""
    return f"{START_TIME + timedelta(**offset):%Y-%m-%dT%H:%M:%SZ}"


def build_assessment_body(**fields):
    defaults = {
        "postcode": "SE5 8AZ",
        "scheduledAt": format_offset_time(hours=2),
        "serviceUserInitials": "JM",
        "localRef": "LAM-20417",
    }
    return defaults | fields


def get_problem(response):
    return response.status_code, response.json()["code"]


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def get_bookings_by_name(response):
    return {item["doctorName"]: item for item in response.json()["bookings"]}


async def list_notification_types(session, user):
    types = await session.scalars(
        select(Notification.type)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at, Notification.type)
    )
    return list(types)


async def list_email_texts(session, encryptor, user):
    emails = await session.scalars(
        select(QueuedEmail).where(QueuedEmail.recipient == user.email)
    )
    return [
        f"{email.subject}\n{encryptor.decrypt_text(email.encrypted_body)}"
        for email in emails
    ]
