"""Outgoing email."""

from dataclasses import dataclass
from typing import Protocol
from urllib.parse import unquote

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail, SecretStr

from tercet.settings import LOOPBACK_HOSTS, Settings

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORT_BY_SCHEME = {"smtp": 587, "smtps": 465}


@dataclass(frozen=True)
class EmailMessage:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_email(self, message: EmailMessage) -> None:
        """Deliver `message` as plain text, or raise."""


class SmtpMailer:
    """Sends through SMTP_URL: smtps uses implicit TLS, and smtp uses STARTTLS
    unless the host is a loopback address."""

    def __init__(self, settings: Settings) -> None:
        url = settings.smtp_url
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=str(url.host),
                MAIL_PORT=url.port or DEFAULT_PORT_BY_SCHEME[url.scheme],
                MAIL_USERNAME=unquote(url.username or ""),
                MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
                USE_CREDENTIALS=url.username is not None,
                MAIL_SSL_TLS=url.scheme == "smtps",
                MAIL_STARTTLS=url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Tercet",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_email(self, message: EmailMessage) -> None:
        await self.client.send_message(
            MessageSchema(
                recipients=[NameEmail("", message.recipient)],
                subject=message.subject,
                body=message.body,
                subtype=MessageType.plain,
            )
        )
