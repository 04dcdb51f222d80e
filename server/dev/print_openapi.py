"""Prints the OpenAPI document."""

import json

from dev.settings import create_dev_settings
from tercet.core.clock import SystemClock
from tercet.core.mail import SmtpMailer
from tercet.main import create_app

settings = create_dev_settings()
app = create_app(settings=settings, clock=SystemClock(), mailer=SmtpMailer(settings))
print(json.dumps(app.openapi(), indent=2))
