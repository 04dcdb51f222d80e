import pytest
from sqlalchemy import select

from tercet.core.errors import InvalidInputError
from tercet.core.pagination import PageRequest, encode_cursor, fetch_page
from tercet.users.models import User
from tests.factories.users import create_amhp


async def fetch_names(session, cursor=None, is_descending=False):
    return await fetch_page(
        session,
        select(User.name),
        PageRequest(cursor, limit=2),
        sort_columns=[User.created_at, User.name, User.id],
        convert_row=lambda row: row.name,
        is_descending=is_descending,
    )


@pytest.fixture(autouse=True)
async def users(session):
    return [await create_amhp(session, name=name) for name in "BACB"]


@pytest.mark.parametrize(
    ("is_descending", "expected"), [(False, "ABBC"), (True, "CBBA")]
)
async def test_pages_hold_each_row_once(session, is_descending, expected):
    first_page = await fetch_names(session, None, is_descending)
    second_page = await fetch_names(session, first_page.next_cursor, is_descending)

    assert first_page.items + second_page.items == list(expected)


async def test_last_page_has_no_cursor(session):
    first_page = await fetch_names(session)
    last_page = await fetch_names(session, first_page.next_cursor)

    assert last_page.next_cursor is None


@pytest.mark.parametrize("cursor", ["", "é", "abc", encode_cursor([1, "\0", 2])])
async def test_malformed_cursor_is_refused(session, cursor):
    with pytest.raises(InvalidInputError, match="cursor"):
        await fetch_names(session, cursor)
