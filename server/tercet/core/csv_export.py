"""Streamed CSV that opens correctly in Excel."""

import csv
import io
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from typing import Any

from sqlalchemy import Row, Select

from tercet.core.transaction import Resources, open_transaction

BATCH_SIZE = 1000
# Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")


def escape_cell(value: object) -> object:
    """Prefix text that a spreadsheet would evaluate with an apostrophe."""
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def format_csv_rows(rows: Iterable[Sequence[object]]) -> str:
    buffer = io.StringIO()
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(escape_cell, row) for row in rows)
    return buffer.getvalue()


async def stream_csv(
    resources: Resources,
    statement: Select[*tuple[Any, ...]],
    header: Sequence[str],
    convert_row: Callable[[Row[*tuple[Any, ...]]], Sequence[object]],
) -> AsyncIterator[str]:
    """Yield `statement` as CSV, from a transaction that outlives the request's."""
    yield BYTE_ORDER_MARK + format_csv_rows([header])
    async with open_transaction(resources) as transaction:
        result = await transaction.session.stream(
            statement.execution_options(yield_per=BATCH_SIZE)
        )
        async for rows in result.partitions():
            yield format_csv_rows(map(convert_row, rows))
