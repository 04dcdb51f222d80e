"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, FiniteFloat, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from tercet.core.errors import InvalidInputError
from tercet.core.fields import MAX_INTEGER, Paragraph
from tercet.core.schemas import ResponseModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

CURSOR_ADAPTER = TypeAdapter(list[Any])
SORT_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    int: TypeAdapter(Annotated[int, Field(ge=-MAX_INTEGER, le=MAX_INTEGER)]),
    float: TypeAdapter(FiniteFloat),
    str: TypeAdapter(Paragraph),
    date: TypeAdapter(date),
    datetime: TypeAdapter(datetime),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def encode_cursor(sort_values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(list(sort_values))).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return [
            SORT_VALUE_ADAPTERS[value_type].validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", "cursor is not a nextCursor of this list", field="cursor"
        ) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    convert_row: Callable[[Row[*tuple[Any, ...]]], ItemT],
    is_descending: bool = False,
) -> Page[ItemT]:
    """Fetch one page of `statement` with a single query.

    `sort_columns` must be non-null and unique together.
    """
    labels: list[Label[Any]] = [
        column.label(f"sort_value_{index}") for index, column in enumerate(sort_columns)
    ]
    if page.cursor is not None:
        values = decode_cursor(
            page.cursor, [label.type.python_type for label in labels]
        )
        key, boundary = tuple_(*sort_columns), tuple_(*map(literal, values))
        statement = statement.where(key < boundary if is_descending else key > boundary)
    result = await session.execute(
        statement.add_columns(*labels)
        .order_by(*(label.desc() if is_descending else label for label in labels))
        .limit(page.limit + 1)
    )
    rows = result.all()
    has_next_page = len(rows) > page.limit
    rows = rows[: page.limit]
    return Page(
        items=[convert_row(row) for row in rows],
        next_cursor=encode_cursor(rows[-1][-len(labels) :]) if has_next_page else None,
    )
