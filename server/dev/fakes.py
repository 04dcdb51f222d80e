from datetime import UTC, datetime, timedelta

from tercet.core.mail import EmailMessage


class OffsetClock:
    """The system time plus an adjustable offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset


class ConsoleMailer:
    """Prints and records each email instead of sending it."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_email(self, message: EmailMessage) -> None:
        self.messages.append(message)
        print(
            f"Email to {message.recipient}: {message.subject}\n{message.body}",
            flush=True,
        )
