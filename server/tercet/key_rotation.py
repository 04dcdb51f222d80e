"""Re-encrypts stored data under the first of ENCRYPTION_KEYS.

Rotation is safe while the server runs, and safe to repeat after an interruption.
"""

from contextlib import suppress
from pathlib import Path

from sqlalchemy import Column, bindparam, select, tuple_, update

from tercet.core.encryption import Encryptor
from tercet.core.storage import write_file_atomically
from tercet.core.transaction import Transaction
from tercet.metadata import metadata

BATCH_SIZE = 500


def list_encrypted_columns() -> list[Column[bytes]]:
    return [
        column
        for table in metadata.sorted_tables
        for column in table.columns
        if column.info.get("is_encrypted")
    ]


async def rotate_column(transaction: Transaction, column: Column[bytes]) -> int:
    """Rotate `column` in batches that commit separately. Return the row count."""
    key_columns = list(column.table.primary_key)
    key_names = [f"key_{key_column.name}" for key_column in key_columns]
    first_batch = (
        select(column, *key_columns)
        .where(column.is_not(None))
        .order_by(*key_columns)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    update_row = update(column.table).where(
        *(
            key == bindparam(name)
            for key, name in zip(key_columns, key_names, strict=True)
        )
    )
    batch, row_count = first_batch, 0
    while rows := (await transaction.session.execute(batch)).all():
        parameters = [
            {
                column.name: transaction.encryptor.rotate(ciphertext),
                **dict(zip(key_names, key_values, strict=True)),
            }
            for ciphertext, *key_values in rows
        ]
        await transaction.session.execute(update_row, parameters)
        await transaction.commit()
        row_count += len(rows)
        batch = first_batch.where(tuple_(*key_columns) > rows[-1][1:])
    return row_count


def rotate_files(directory: Path, encryptor: Encryptor) -> int:
    paths = [path for path in directory.glob("??/*") if not path.suffix]
    file_count = 0
    for path in paths:
        # A running server may have deleted the file since it was listed.
        with suppress(FileNotFoundError):
            write_file_atomically(path, encryptor.rotate(path.read_bytes()))
            file_count += 1
    return file_count


async def rotate_stored_data(transaction: Transaction) -> tuple[int, int]:
    """Return the numbers of rotated values and files."""
    row_counts = [
        await rotate_column(transaction, column) for column in list_encrypted_columns()
    ]
    file_count = rotate_files(
        transaction.settings.storage_directory, transaction.encryptor
    )
    return sum(row_counts), file_count
