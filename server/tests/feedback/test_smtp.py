import ssl
from email.message import EmailMessage
from unittest.mock import AsyncMock

import pytest
import trustme
from aiosmtplib import SMTPException

from lokdhara.feedback.smtp import send_mail


@pytest.fixture
def mail():
    mail = EmailMessage()
    mail["From"] = "app@example.org"
    mail["To"] = "desk@example.org"
    mail.set_content("Test")
    return mail


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    return authority


@pytest.fixture(params=["smtps", "smtp"], ids=["implicit-tls", "starttls"])
def start_tls_server(request, start_smtp_server):
    """Return a function that starts a server and returns it with its URL, credentials included."""

    async def start_tls_server(certificate):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(context)
        if request.param == "smtps":
            server = await start_smtp_server(implicit_tls_context=context)
        else:
            server = await start_smtp_server(starttls_context=context)
        return server, f"{request.param}://app%40example.org:p%2Fss@127.0.0.1:{server.port}"

    return start_tls_server


async def test_sends_to_server_with_trusted_certificate(mail, start_tls_server, trusted_authority):
    server, url = await start_tls_server(trusted_authority.issue_cert("127.0.0.1"))

    await send_mail(mail, smtp_url=url)

    assert server.envelope_recipients == ["desk@example.org"]


async def test_percent_decodes_credentials(mail, start_tls_server, trusted_authority):
    server, url = await start_tls_server(trusted_authority.issue_cert("127.0.0.1"))

    await send_mail(mail, smtp_url=url)

    assert server.logins == [("app@example.org", "p/ss")]


@pytest.mark.usefixtures("trusted_authority")
async def test_rejects_certificate_from_unknown_authority(mail, start_tls_server):
    _, url = await start_tls_server(trustme.CA().issue_cert("127.0.0.1"))

    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        await send_mail(mail, smtp_url=url)


async def test_rejects_certificate_for_another_host(mail, start_tls_server, trusted_authority):
    _, url = await start_tls_server(trusted_authority.issue_cert("mail.example.org"))

    with pytest.raises(OSError, match="mismatch"):
        await send_mail(mail, smtp_url=url)


async def test_sends_no_credentials_to_server_without_starttls(mail, start_smtp_server):
    server = await start_smtp_server()

    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_mail(mail, smtp_url=f"smtp://app:password@127.0.0.1:{server.port}")

    assert server.logins == []


async def test_requires_starttls_for_remote_host_without_credentials(mail, monkeypatch):
    send = AsyncMock()
    monkeypatch.setattr("aiosmtplib.send", send)

    await send_mail(mail, smtp_url="smtp://relay.example.org:25")

    assert send.await_args.kwargs["start_tls"] is True
