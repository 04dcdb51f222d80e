"""The dev entry: the application with its fakes handed in."""

import logging

from fastapi import FastAPI

from dev.fakes import ConsoleMailer, OffsetClock
from dev.settings import create_dev_settings
from dev.specimen_wording import SPECIMEN_WORDING
from tercet.forms.wording import load_form_wording
from tercet.main import create_app
from tercet.security.log_configuration import configure_logging


def create_dev_app(**setting_overrides: object) -> FastAPI:
    configure_logging(logging.WARNING)
    settings = create_dev_settings(**setting_overrides)
    wording_directory = settings.form_wording_directory
    return create_app(
        settings=settings,
        clock=OffsetClock(),
        mailer=ConsoleMailer(),
        form_wording=load_form_wording(wording_directory)
        if wording_directory
        else SPECIMEN_WORDING,
        # Expo serves the app at PUBLIC_URL, on another port than the API.
        allowed_origins=[settings.public_origin],
    )
