"""An SMTP server that keeps mail in memory and delivers none."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from lokdhara.schemas import ApiModel


class ReceivedMail(ApiModel):
    subject: str
    to: str
    reply_to: str | None
    body: str


class SmtpSink:
    def __init__(self) -> None:
        self.received_mail: list[ReceivedMail] = []

    # aiosmtpd finds the hook by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        self.received_mail.append(_decode_mail(envelope.original_content or b""))
        return "250 OK"


@asynccontextmanager
async def serve_smtp(sink: SmtpSink, listening_socket: socket.socket) -> AsyncIterator[None]:
    server = await asyncio.get_running_loop().create_server(
        # Without hostname, every connection waits for a DNS lookup of this machine's name.
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True),
        sock=listening_socket,
    )
    async with server:
        yield


def _decode_mail(content: bytes) -> ReceivedMail:
    message = message_from_bytes(content, policy=policy.default)
    text_part = message.get_body(preferencelist=["plain"])
    return ReceivedMail(
        subject=message.get("Subject", ""),
        to=message.get("To", ""),
        reply_to=message.get("Reply-To"),
        body="" if text_part is None else text_part.get_content().replace("\r\n", "\n"),
    )
