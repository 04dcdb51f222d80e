from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

REFUSED_RECIPIENT = "refused@example.org"


class SmtpServer:
    """Records the messages that it accepts. It is down until `start` is called."""

    def __init__(self, port):
        self.messages = []
        self.controller = Controller(self, hostname="127.0.0.1", port=port)
        self.start = self.controller.start

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return "550 No such user"
        self.messages.append(
            message_from_bytes(envelope.content, policy=policy.default)
        )
        return "250 OK"

    def get_recipients(self):
        return [message["To"].addresses[0].addr_spec for message in self.messages]
