from datetime import datetime, timedelta

import structlog
from aiosmtplib import SMTPDataError, SMTPException

from lokdhara.feedback.mail import build_feedback_mail
from lokdhara.feedback.models import Feedback
from lokdhara.feedback.queries import delete_expired_feedback, lock_next_due_feedback
from lokdhara.feedback.smtp import send_mail
from lokdhara.jobs import Job
from lokdhara.resources import Resources

# The last delay repeats without limit, so that an outage of any length loses nothing.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 60, 300, 900, 3600)]

logger = structlog.get_logger()


async def mail_feedback(resources: Resources) -> None:
    """Mail the due feedback, committing after each mail.

    The first failure ends the run, so that a failing SMTP server gets one attempt per interval.
    """
    settings = resources.settings
    if not (settings.smtp_url and settings.feedback_sender and settings.feedback_recipient):
        return
    while True:
        async with resources.session_factory.begin() as session:
            feedback = await lock_next_due_feedback(session, now=resources.clock())
            if feedback is None:
                return
            mail = build_feedback_mail(
                feedback, sender=settings.feedback_sender, recipient=settings.feedback_recipient
            )
            try:
                await send_mail(mail, smtp_url=settings.smtp_url.get_secret_value())
            except (SMTPException, OSError) as error:
                _schedule_retry(feedback, error=error, now=resources.clock())
                return
            feedback.mailed_at = resources.clock()


async def purge_feedback(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await delete_expired_feedback(session, now=resources.clock())


def _schedule_retry(feedback: Feedback, *, error: Exception, now: datetime) -> None:
    delay_index = min(feedback.failed_attempt_count, len(RETRY_DELAYS) - 1)
    feedback.next_attempt_at = now + RETRY_DELAYS[delay_index]
    feedback.failed_attempt_count += 1
    logger.warning(
        "feedback_mail_failed",
        feedback_id=str(feedback.id),
        failed_attempt_count=feedback.failed_attempt_count,
        error_type=type(error).__name__,
        # A reply to DATA can quote the reader's message or address.
        error=f"SMTP status {error.code}" if isinstance(error, SMTPDataError) else str(error),
    )


JOBS = [
    Job(name="mail_feedback", interval=timedelta(seconds=5), run=mail_feedback),
    Job(name="purge_feedback", interval=timedelta(hours=6), run=purge_feedback),
]
