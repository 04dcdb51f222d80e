from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from tercet.core.database import build_driver_url
from tercet.core.errors import UnavailableError


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "tercet:migrations")
    return config


def apply_migrations(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def require_current_schema(database_url: str) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    expected = scripts.get_current_head()
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        current = MigrationContext.configure(connection).get_current_revision()
    if current != expected:
        raise UnavailableError(
            "schema_outdated",
            f"schema revision must be {expected}, got {current}; run tercet migrate",
        )
