"""Creates, migrates and seeds the database at DATABASE_URL, where needed."""

import asyncio
import getpass

import click
import psycopg
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, get_database_url
from dev.seed import seed_database_if_empty
from tercet.core.transaction import open_transaction
from tercet.migrations import apply_migrations
from tercet.postcodes.loading import load_postcodes_if_outdated


def describe_database_error(error: psycopg.Error, database_url: str) -> str:
    """Return one line with the cause of `error` and its fix."""
    url = make_url(database_url)
    role = url.username or getpass.getuser()
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return (
            f"The PostgreSQL role {role} lacks CREATEDB. "
            f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'"
        )
    # libpq gives a failed connection no SQLSTATE, only a message.
    if f'role "{role}" does not exist' in str(error):
        return (
            f"The PostgreSQL role {role} does not exist. "
            f"Run: sudo -u postgres createuser --createdb {role}"
        )
    if "authentication failed" in str(error) or "no password" in str(error):
        return (
            f"PostgreSQL refused the role {role}. Correct DATABASE_URL, or run: "
            f"sudo -u postgres createuser --createdb --pwprompt {role}"
        )
    return f"PostgreSQL is unreachable at {url}. Start it, or set DATABASE_URL."


async def seed_database(database_url: str) -> None:
    resources = create_dev_app(database_url=database_url).state.resources
    async with open_transaction(resources) as transaction:
        await seed_database_if_empty(transaction)
    await resources.engine.dispose()


def prepare_database(database_url: str) -> None:
    apply_migrations(database_url)
    load_postcodes_if_outdated(database_url)
    asyncio.run(seed_database(database_url))


@click.command()
def main() -> None:
    database_url = get_database_url()
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        raise click.ClickException(
            describe_database_error(error, database_url)
        ) from error
    prepare_database(database_url)


if __name__ == "__main__":
    main()
