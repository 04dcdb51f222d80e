import pytest

from tests.factories.assessments import create_booked_assessment
from tests.factories.users import create_amhp, create_doctor


@pytest.fixture
async def amhp(session):
    return await create_amhp(session)


@pytest.fixture
async def doctor(session):
    return await create_doctor(session)


@pytest.fixture
async def assessment(session, amhp, doctor):
    return await create_booked_assessment(session, amhp, [doctor])


@pytest.fixture
def send_message(create_client):
    """Send `text` to `target`, which is a user or an assessment."""

    def send_message(sender, target, text="On my way", **fields):
        path = f"/{target.__tablename__}/{target.id}/messages"
        return create_client(sender).post(path, json={"text": text} | fields)

    return send_message


@pytest.fixture
def get_unread_count(create_client):
    async def get_count(user):
        response = await create_client(user).get("/conversations/unread-count")
        return response.json()["unreadCount"]

    return get_count
