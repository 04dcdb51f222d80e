import pytest
from sqlalchemy import literal, select

from tercet.core.text_search import build_text_match

NAME = literal("Siân O'Brien-Łukasiewicz")


@pytest.mark.parametrize("query", ["sian", "LUKAS  siân", "o\u2019brien", ""])
async def test_match_ignores_case_accents_and_word_order(session, query):
    assert await session.scalar(select(build_text_match(NAME, query)))


@pytest.mark.parametrize("query", ["%", "_", "\\", "\uff05"])
async def test_wildcard_is_matched_as_text(session, query):
    assert not await session.scalar(select(build_text_match(NAME, query)))
