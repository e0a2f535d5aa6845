from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

import aiosmtplib

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})
SMTP_TIMEOUT_SECONDS = 30


async def send_mail(mail: EmailMessage, *, smtp_url: str) -> None:
    """Send `mail` over TLS verified against the system's trust store.

    `smtps://` uses implicit TLS and `smtp://` requires STARTTLS. Only a loopback relay that takes
    no credentials is reached in plain text. Raises SMTPException or OSError on failure.
    """
    url = urlsplit(smtp_url)
    uses_implicit_tls = url.scheme == "smtps"
    is_local_relay = url.hostname in LOOPBACK_HOSTS and url.username is None
    await aiosmtplib.send(
        mail,
        hostname=url.hostname,
        port=url.port,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=uses_implicit_tls,
        start_tls=not (uses_implicit_tls or is_local_relay),
        timeout=SMTP_TIMEOUT_SECONDS,
    )
