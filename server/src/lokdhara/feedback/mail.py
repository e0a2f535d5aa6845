"""The mail that carries one reader's feedback to the newsroom."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime

from lokdhara.feedback.models import Feedback
from lokdhara.feedback.schemas import FeedbackType

_TYPE_LABELS: dict[FeedbackType, str] = {"suggestion": "Suggestion", "bug": "Bug report"}


def build_feedback_mail(feedback: Feedback, *, sender: str, recipient: str) -> EmailMessage:
    """Build the mail. Free text goes only in the plain-text body, never in a header."""
    mail = EmailMessage()
    mail["From"] = sender
    mail["To"] = recipient
    # The id keeps mail clients from threading unrelated messages.
    mail["Subject"] = f"[Lokdhara] {_TYPE_LABELS[feedback.type]} {feedback.id}"
    mail["Date"] = format_datetime(feedback.received_at)
    # The same on every attempt, so that a mailbox can discard a repeated delivery.
    mail["Message-ID"] = f"<{feedback.id}@{sender.rpartition('@')[2]}>"
    mail["Auto-Submitted"] = "auto-generated"
    if feedback.reply_email is not None:
        mail["Reply-To"] = Address(addr_spec=feedback.reply_email)
    body = (
        f"{feedback.message}\n\n"
        f"App version: {feedback.app_version}\n"
        f"Device: {feedback.device}\n"
        f"Reply address: {feedback.reply_email or 'not given'}\n"
    )
    # Base64 keeps Devanagari intact through relays without 8BITMIME.
    mail.set_content(body, cte="base64")
    return mail
