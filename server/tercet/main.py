"""Assembles the application from the dependencies that an entry point hands in."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tercet.core.clock import Clock
from tercet.core.mail import Mailer
from tercet.core.openapi import PROBLEM_RESPONSES, Application, get_operation_id
from tercet.core.problems import register_problem_handlers
from tercet.core.transaction import create_resources
from tercet.forms.wording import FormWording
from tercet.realtime import SocketPublisher, UserNamespace, create_socket_server
from tercet.routes import ROUTERS
from tercet.scheduler import create_scheduler
from tercet.security.middleware import add_security_middleware
from tercet.settings import Settings
from tercet.website import serve_website


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.resources)
    scheduler.start()
    yield
    scheduler.shutdown()
    await app.state.resources.engine.dispose()


def create_app(
    *,
    settings: Settings,
    clock: Clock,
    mailer: Mailer,
    form_wording: FormWording,
    allowed_origins: Sequence[str] = (),
) -> FastAPI:
    """Create the application.

    `allowed_origins` may call the API from a browser, in addition to PUBLIC_URL.
    """
    socket_server = create_socket_server(settings)
    resources = create_resources(
        settings, clock, mailer, SocketPublisher(socket_server)
    )
    socket_server.register_namespace(UserNamespace(resources))

    app = Application(
        title="Tercet",
        version=version("tercet"),
        lifespan=run_lifespan,
        openapi_url=None,
        responses=PROBLEM_RESPONSES,
        generate_unique_id_function=get_operation_id,
    )
    app.state.resources = resources
    app.state.form_wording = form_wording
    app.state.allowed_origins = {settings.public_origin, *allowed_origins}
    register_problem_handlers(app)
    for router in ROUTERS:
        app.include_router(router, prefix="/api")
    if settings.web_build_directory:
        serve_website(app, settings.web_build_directory)
    add_security_middleware(app, settings)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=allowed_origins,
        allow_credentials=True,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After", "X-Request-Id"],
    )
    app.add_middleware(lambda inner_app: socketio.ASGIApp(socket_server, inner_app))
    return app
