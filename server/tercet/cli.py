"""The `tercet` command. Each command imports its own code, so that it starts fast."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import click


@contextmanager
def report_expected_errors() -> Iterator[None]:
    """Turn an operator's mistake into a message, without a traceback."""
    from cryptography.fernet import InvalidToken
    from pydantic import ValidationError
    from sqlalchemy.exc import OperationalError

    from tercet.core.errors import ServiceError

    try:
        yield
    except ValidationError as error:
        messages = [
            ": ".join([*(str(name).upper() for name in item["loc"]), item["msg"]])
            for item in error.errors()
        ]
        raise click.ClickException("\n".join(messages)) from error
    except OperationalError as error:
        raise click.ClickException(f"DATABASE_URL: {error.orig}") from error
    except InvalidToken as error:
        raise click.ClickException(
            "ENCRYPTION_KEYS lacks a key that stored data is encrypted with"
        ) from error
    except ServiceError as error:
        raise click.ClickException(error.message) from error


@click.group()
@click.version_option(package_name="tercet")
def cli() -> None:
    """Operate a Tercet server. Settings come from environment variables."""


@cli.command("migrate")
@report_expected_errors()
def migrate_database() -> None:
    """Apply migrations, and load postcodes if the bundled table is newer."""
    from tercet.migrations import apply_migrations
    from tercet.postcodes.loading import load_postcodes_if_outdated
    from tercet.settings import DatabaseSettings

    database_url = DatabaseSettings().database_url
    apply_migrations(database_url)
    load_postcodes_if_outdated(database_url)
    click.echo("The database is up to date.")


@cli.command()
@click.option("--name", required=True)
@click.option("--ods-code", required=True)
@click.option(
    "--type",
    "type_name",
    required=True,
    type=click.Choice(["paying", "amhpService", "both"]),
)
@report_expected_errors()
def create_organisation(name: str, ods_code: str, type_name: str) -> None:
    """Create an organisation and print its id."""
    from tercet.command_runner import run_in_transaction
    from tercet.organisations import service
    from tercet.organisations.models import OrganisationType

    organisation = run_in_transaction(
        service.create_organisation, name, ods_code, OrganisationType(type_name)
    )
    click.echo(organisation.id)


@cli.command()
@click.option("--org-id", required=True, type=click.UUID)
@click.option("--name", required=True)
@click.option("--email", required=True)
@click.option(
    "--password-stdin", is_flag=True, help="Read the password from standard input."
)
@report_expected_errors()
def create_admin(org_id: UUID, name: str, email: str, password_stdin: bool) -> None:
    """Create an admin of an organisation and print their id."""
    from pydantic import create_model

    from tercet.auth import registration
    from tercet.command_runner import run_in_transaction
    from tercet.core.fields import Email, RequiredLine

    details_model = create_model("AdminDetails", name=RequiredLine, email=Email)
    details = details_model(name=name, email=email).model_dump()
    password = (
        sys.stdin.readline().rstrip("\r\n")
        if password_stdin
        else click.prompt(
            "Password", hide_input=True, confirmation_prompt=True, err=True
        )
    )
    admin = run_in_transaction(
        registration.create_admin, org_id, password=password, **details
    )
    click.echo(admin.id)


@cli.command()
@report_expected_errors()
def rotate_keys() -> None:
    """Re-encrypt all stored data under the first of ENCRYPTION_KEYS."""
    from tercet.command_runner import run_in_transaction
    from tercet.key_rotation import rotate_stored_data

    value_count, file_count = run_in_transaction(rotate_stored_data)
    click.echo(f"Re-encrypted {value_count} values and {file_count} files.")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", type=click.IntRange(1, 65535), default=8000, show_default=True)
@click.option(
    "--workers", "worker_count", type=click.IntRange(1), default=1, show_default=True
)
@report_expected_errors()
def serve_app(host: str, port: int, worker_count: int) -> None:
    """Serve the API, Socket.IO and the built website."""
    import uvicorn

    from tercet.forms.wording import FormWordingError
    from tercet.migrations import require_current_schema
    from tercet.production import load_configured_wording
    from tercet.settings import Settings

    settings = Settings()
    if worker_count > 1 and settings.redis_url is None:
        raise click.ClickException(f"--workers {worker_count} requires REDIS_URL")
    try:
        load_configured_wording(settings)
    except FormWordingError as error:
        raise click.ClickException(str(error)) from error
    require_current_schema(settings.database_url)
    click.echo(f"Starting Tercet on http://{host}:{port}")
    uvicorn.run(
        "tercet.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=20,
        # Exceeds the idle timeout of common proxies, which must close first.
        timeout_keep_alive=75,
        # Compression would cost each socket a zlib context for tiny events.
        ws_per_message_deflate=False,
        ws_max_size=65_536,
    )
