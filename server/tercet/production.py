"""The production entry: the application with its real dependencies."""

import gc

from fastapi import FastAPI

from tercet.core.clock import SystemClock
from tercet.core.mail import SmtpMailer
from tercet.forms.wording import FormWording, FormWordingError, load_form_wording
from tercet.main import create_app
from tercet.security.log_configuration import configure_logging
from tercet.settings import Settings


def load_configured_wording(settings: Settings) -> FormWording:
    if not settings.forms_enabled:
        return {}
    if settings.form_wording_directory is None:
        raise FormWordingError("FORMS_ENABLED requires FORM_WORDING_DIRECTORY")
    return load_form_wording(settings.form_wording_directory)


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    app = create_app(
        settings=settings,
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        form_wording=load_configured_wording(settings),
    )
    # Start-up objects never become garbage, and rescanning them pauses every request.
    gc.freeze()
    return app
