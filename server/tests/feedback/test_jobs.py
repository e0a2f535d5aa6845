import asyncio
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select
from structlog.testing import capture_logs

from lokdhara.feedback.jobs import mail_feedback, purge_feedback
from lokdhara.feedback.models import Feedback
from lokdhara.feedback.queries import count_unsent_feedback, lock_next_due_feedback
from tests.clock import NOW
from tests.feedback.drafts import post_feedback

DRAFT_ID = "7b0f8f0e-5a53-4c0b-9d55-2f1f6f6f2a10"


def configure_mail(settings, *, port):
    settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{port}")
    settings.feedback_sender = "app@example.org"
    settings.feedback_recipient = "desk@example.org"


@pytest.fixture
async def smtp_server(start_smtp_server, settings):
    server = await start_smtp_server()
    configure_mail(settings, port=server.port)
    return server


async def test_mails_hindi_message_with_device_and_app_version(client, resources, smtp_server):
    await post_feedback(client, message="रेडियो बंद हो जाता है।\n.\nकृपया ठीक करें 🙏")

    await mail_feedback(resources)

    assert smtp_server.mails[0].get_content().splitlines() == [
        "रेडियो बंद हो जाता है।",
        ".",
        "कृपया ठीक करें 🙏",
        "",
        "App version: 1.0.0",
        "Device: Lava Z2, Android 10",
        "Reply address: not given",
    ]


@pytest.mark.parametrize("reply_email", ["a.d'souza+tv@example.com", None])
async def test_sets_reply_to_from_reply_email(client, resources, smtp_server, reply_email):
    await post_feedback(client, replyEmail=reply_email)

    await mail_feedback(resources)

    assert smtp_server.mails[0]["Reply-To"] == reply_email


async def test_delivers_only_to_configured_recipient(client, resources, smtp_server):
    await post_feedback(client, replyEmail="asha@example.com")

    await mail_feedback(resources)

    assert smtp_server.envelope_recipients == ["desk@example.org"]


@pytest.mark.parametrize("field_name", ["message", "device", "appVersion"])
async def test_keeps_reader_text_out_of_headers(client, resources, smtp_server, field_name):
    await post_feedback(client, **{field_name: "marker\r\nCc: marker@example.com"})

    await mail_feedback(resources)

    assert "marker" not in str(smtp_server.mails[0].items())


async def test_derives_message_id_from_draft_id(client, resources, smtp_server):
    await post_feedback(client, id=DRAFT_ID)

    await mail_feedback(resources)

    assert smtp_server.mails[0]["Message-ID"] == f"<{DRAFT_ID}@example.org>"


async def test_sends_one_mail_when_draft_is_posted_again(client, resources, smtp_server):
    for _ in range(2):
        await post_feedback(client, id=DRAFT_ID)
        await mail_feedback(resources)

    assert len(smtp_server.mails) == 1


async def test_keeps_feedback_unsent_without_smtp_url(client, resources, session):
    await post_feedback(client)

    await mail_feedback(resources)

    assert await count_unsent_feedback(session) == 1


async def test_mails_feedback_after_outage(
    client, resources, settings, clock, start_smtp_server, unused_tcp_port
):
    configure_mail(settings, port=unused_tcp_port)
    await post_feedback(client)
    await mail_feedback(resources)

    server = await start_smtp_server(port=unused_tcp_port)
    clock.now += timedelta(seconds=10)
    await mail_feedback(resources)

    assert len(server.mails) == 1


async def test_makes_no_attempt_before_retry_delay_ends(client, resources, clock, smtp_server):
    smtp_server.data_reply = "451 Try again later"
    await post_feedback(client)
    await mail_feedback(resources)

    clock.now += timedelta(seconds=9)
    await mail_feedback(resources)

    assert smtp_server.data_command_count == 1


async def test_increases_retry_delay_up_to_1_hour(client, resources, session, clock, smtp_server):
    smtp_server.data_reply = "451 Try again later"
    await post_feedback(client)

    delays_in_seconds = []
    for _ in range(7):
        await mail_feedback(resources)
        next_attempt_at = await session.scalar(select(Feedback.next_attempt_at))
        delays_in_seconds.append((next_attempt_at - clock.now).total_seconds())
        clock.now = next_attempt_at

    assert delays_in_seconds == [10, 30, 60, 300, 900, 3600, 3600]


async def test_rejected_mail_does_not_block_queue(client, resources, clock, smtp_server):
    await post_feedback(client, message="The rejected message")
    clock.now += timedelta(seconds=1)
    await post_feedback(client, message="The accepted message")
    smtp_server.data_reply = "554 Rejected as spam"
    await mail_feedback(resources)

    smtp_server.data_reply = "250 OK"
    await mail_feedback(resources)

    [mail] = smtp_server.mails
    assert mail.get_content().startswith("The accepted message")


async def test_logs_failure_without_reader_text(client, resources, smtp_server):
    smtp_server.data_reply = "554 Rejected 'A private message' from private@example.com"
    await post_feedback(client, message="A private message", replyEmail="private@example.com")

    with capture_logs() as logs:
        await mail_feedback(resources)

    assert logs[0]["error"] == "SMTP status 554"
    assert "private" not in str(logs)


@pytest.mark.commits
async def test_concurrent_workers_send_each_mail_once(client, resources, smtp_server):
    for _ in range(6):
        await post_feedback(client)

    await asyncio.gather(*(mail_feedback(resources) for _ in range(3)))

    message_ids = [mail["Message-ID"] for mail in smtp_server.mails]
    assert len(message_ids) == len(set(message_ids)) == 6


@pytest.mark.commits
async def test_skips_row_locked_by_another_worker(client, resources, session, smtp_server):
    for _ in range(2):
        await post_feedback(client)
    await lock_next_due_feedback(session, now=NOW)

    await asyncio.wait_for(mail_feedback(resources), timeout=10)

    assert len(smtp_server.mails) == 1


@pytest.mark.usefixtures("smtp_server")
async def test_purges_only_feedback_mailed_over_90_days_ago(client, resources, session, clock):
    for message in ("Mailed 91 days ago", "Mailed 90 days ago"):
        await post_feedback(client, message=message)
        await mail_feedback(resources)
        clock.now += timedelta(days=1)

    clock.now += timedelta(days=89)
    await purge_feedback(resources)

    assert list(await session.scalars(select(Feedback.message))) == ["Mailed 90 days ago"]


async def test_never_purges_unsent_feedback(client, resources, session, clock):
    await post_feedback(client)

    clock.now += timedelta(days=365)
    await purge_feedback(resources)

    assert await count_unsent_feedback(session) == 1
