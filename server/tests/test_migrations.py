from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tercet.metadata import metadata


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), metadata)


async def test_migrations_match_models(resources):
    async with resources.engine.connect() as connection:
        differences = await connection.run_sync(find_schema_differences)

    assert differences == []
