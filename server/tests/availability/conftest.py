import pytest

from tests.factories.users import create_doctor


@pytest.fixture
async def doctor(session):
    return await create_doctor(session, profile={"share_live_location": True})


@pytest.fixture
def client(create_client, doctor):
    return create_client(doctor)


@pytest.fixture
def post_slot(client):
    """Add a slot that defaults to tomorrow, a Wednesday, from 09:00 to 17:00."""

    def post_slot(start="2027-01-13T09:00Z", end="2027-01-13T17:00Z", **fields):
        body = {"start": start, "end": end, "postcode": "SE5 8AZ"} | fields
        return client.post("/slots", json=body)

    return post_slot


@pytest.fixture
def create_slot_ids(post_slot):
    async def create_slot_ids(*args, **fields):
        response = await post_slot(*args, **fields)
        return [slot["id"] for slot in response.raise_for_status().json()["items"]]

    return create_slot_ids


@pytest.fixture
def list_slot_values(client):
    """List one field of every slot in the diary."""

    async def list_values(field, **params):
        response = await client.get("/slots", params={"limit": 200} | params)
        return [slot[field] for slot in response.json()["items"]]

    return list_values
