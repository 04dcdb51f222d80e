"""The declarative base and the engine."""

import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    URL,
    AdaptedConnection,
    DateTime,
    Enum,
    LargeBinary,
    MetaData,
    Text,
    event,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# Exceeds the number of distinct statements. psycopg's default of 100 evicts most of
# them before they have run often enough to be prepared.
STATEMENT_CACHE_SIZE = 1000
SESSION_OPTIONS = [
    "-c timezone=UTC",
    # The default of 4 models a spinning disk, and hashes whole tables to join one page.
    "-c random_page_cost=1.1",
    # Compiling a statement takes longer than any of them takes to run.
    "-c jit=off",
    # Keeps the sort of a large payer's yearly report in memory.
    "-c work_mem=16MB",
]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]

# Holds the output of Encryptor. Key rotation finds these columns by their `info`.
Ciphertext = Annotated[bytes, mapped_column(LargeBinary, info={"is_encrypted": True})]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def enlarge_statement_cache(connection: AdaptedConnection, _record: object) -> None:
    connection.driver_connection.prepared_max = STATEMENT_CACHE_SIZE


def create_database_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # The connection that was used last has the most statements prepared.
        pool_use_lifo=True,
        query_cache_size=STATEMENT_CACHE_SIZE,
        # Bound parameters may hold personal data and must not reach the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(SESSION_OPTIONS),
        },
    )
    event.listen(engine.sync_engine, "connect", enlarge_statement_cache)
    return engine
