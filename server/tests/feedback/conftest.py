import asyncio
import email.policy
from email import message_from_bytes

import pytest
from aiosmtpd.smtp import SMTP, AuthResult


class LoopbackSmtpServer:
    """Records accepted mail and logins. A test assigns `data_reply` to reject mail."""

    def __init__(self):
        self.port = None
        self.mails = []
        self.envelope_recipients = []
        self.logins = []
        self.data_command_count = 0
        self.data_reply = "250 OK"

    def authenticate(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.data_command_count += 1
        if self.data_reply.startswith("250"):
            self.mails.append(message_from_bytes(envelope.content, policy=email.policy.default))
            self.envelope_recipients.extend(envelope.rcpt_tos)
        return self.data_reply


@pytest.fixture
async def start_smtp_server():
    listeners = []

    async def start_smtp_server(*, port=0, implicit_tls_context=None, starttls_context=None):
        server = LoopbackSmtpServer()
        listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                server,
                hostname="smtp.test",
                tls_context=starttls_context,
                require_starttls=starttls_context is not None,
                authenticator=server.authenticate,
                auth_require_tls=False,
            ),
            host="127.0.0.1",
            port=port,
            ssl=implicit_tls_context,
        )
        listeners.append(listener)
        server.port = listener.sockets[0].getsockname()[1]
        return server

    yield start_smtp_server
    for listener in listeners:
        listener.close()
