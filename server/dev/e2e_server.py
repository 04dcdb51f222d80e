"""Serves the dev entry and the end-to-end routes from a temporary database."""

import os
from tempfile import TemporaryDirectory

import click
import uvicorn
from fastapi import FastAPI

from dev import e2e_routes
from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.prepare_database import prepare_database
from tercet.auth.passwords import password_context

# The tests sign in hundreds of times.
password_context.update(bcrypt_sha256__rounds=4)


def create_e2e_app() -> FastAPI:
    app = create_dev_app()
    app.include_router(e2e_routes.router, prefix="/e2e")
    return app


@click.command()
@click.option("--port", type=int, required=True)
def main(port: int) -> None:
    with create_temporary_database() as database_url, TemporaryDirectory() as directory:
        os.environ.update(
            DATABASE_URL=database_url,
            PUBLIC_URL=f"http://localhost:{port}",
            STORAGE_DIRECTORY=directory,
        )
        prepare_database(database_url)
        uvicorn.run(
            create_e2e_app(), port=port, log_config=None, timeout_keep_alive=600
        )


if __name__ == "__main__":
    main()
