import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lokdhara.feedback.models import Feedback
from lokdhara.feedback.queries import count_unsent_feedback
from tests.feedback.drafts import post_feedback

DRAFT_ID = "7b0f8f0e-5a53-4c0b-9d55-2f1f6f6f2a10"


async def test_stores_feedback_and_returns_202(client, session):
    response = await post_feedback(client, id=DRAFT_ID, message="मौसम में लखनऊ जोड़ें।")

    assert (response.status_code, response.json()) == (202, {"id": DRAFT_ID})
    assert await session.scalar(select(Feedback.message)) == "मौसम में लखनऊ जोड़ें।"


async def test_repeated_id_keeps_first_message(client, session):
    await post_feedback(client, id=DRAFT_ID, message="The first message")

    response = await post_feedback(client, id=DRAFT_ID, message="The second message")

    assert response.status_code == 202
    assert list(await session.scalars(select(Feedback.message))) == ["The first message"]


@pytest.mark.commits
async def test_concurrent_requests_with_one_id_store_one_row(client, session):
    responses = await asyncio.gather(*(post_feedback(client, id=DRAFT_ID) for _ in range(5)))

    assert {response.status_code for response in responses} == {202}
    assert await count_unsent_feedback(session) == 1


@pytest.mark.parametrize(
    ("message", "expected_status"),
    [
        pytest.param("x" * 9, 422, id="9"),
        pytest.param("x" * 10, 202, id="10"),
        pytest.param("x" * 1000, 202, id="1000"),
        pytest.param("x" * 1001, 422, id="1001"),
        pytest.param("🙏" * 9, 422, id="9-astral"),
        pytest.param("🙏" * 1000, 202, id="1000-astral"),
        pytest.param("कि" * 5, 202, id="10-with-vowel-signs"),
        pytest.param(f" {'x' * 9}\n", 422, id="9-padded"),
    ],
)
async def test_counts_message_length_in_code_points(client, message, expected_status):
    assert (await post_feedback(client, message=message)).status_code == expected_status


async def test_strips_nul_and_lone_surrogate(client, session):
    await post_feedback(client, message="Video \x00freezes\ud83d often")

    assert await session.scalar(select(Feedback.message)) == "Video freezes often"


@pytest.mark.parametrize("address", ["asha@example.com", "a.d'souza+tv@mail.example.co.in", None])
async def test_accepts_reply_email(client, address):
    assert (await post_feedback(client, replyEmail=address)).status_code == 202


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", "1"),
        ("type", "praise"),
        ("replyEmail", "asha@example"),
        ("replyEmail", "asha..k@example.com"),
        ("replyEmail", "asha@example.com, ravi@example.com"),
        ("replyEmail", "asha@example.com\r\nBcc: ravi@example.com"),
        ("replyEmail", "=?utf-8?q?a=0Ab?=@example.com"),
        pytest.param("replyEmail", f"{'a' * 250}@example.com", id="replyEmail-too-long"),
        pytest.param("device", "x" * 201, id="device-too-long"),
    ],
)
async def test_returns_422_that_names_invalid_field(client, field_name, value):
    response = await post_feedback(client, **{field_name: value})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", field_name]


async def test_returns_429_with_retry_after_for_61st_request_in_an_hour(client, clock):
    for _ in range(60):
        (await post_feedback(client)).raise_for_status()

    clock.now += timedelta(minutes=50)
    response = await post_feedback(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")
