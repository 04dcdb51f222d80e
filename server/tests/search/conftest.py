import pytest
from pydantic_core import to_jsonable_python

from tests.factories.search import SEARCH_ORIGIN
from tests.factories.users import create_amhp


@pytest.fixture
async def amhp(session):
    return await create_amhp(session)


@pytest.fixture
def client(create_client, amhp):
    return create_client(amhp)


@pytest.fixture
def post_criteria(client):
    """POST criteria, by default around SEARCH_ORIGIN, and return the response."""

    async def post_criteria(path="/doctors/search", params=None, **criteria):
        body = {"postcode": SEARCH_ORIGIN["postcode"]} | criteria
        return await client.post(path, params=params, json=to_jsonable_python(body))

    return post_criteria


@pytest.fixture
def search_doctors(post_criteria):
    """Search, and return the items of the first page."""

    async def search_doctors(**criteria):
        response = await post_criteria(**criteria)
        return response.raise_for_status().json()["items"]

    return search_doctors
