from datetime import timedelta

import httpx
import pytest

from dev.publish_alert import AlertNotPublishedError, publish_alert
from tests.clock import NOW
from tests.factories import insert_article


async def test_publishes_alert_for_newest_article_in_language(client, publish_client, session):
    await insert_article(session, lang="en", published_at=NOW)
    await insert_article(session, lang="hi", published_at=NOW - timedelta(hours=2))
    expected = await insert_article(session, lang="hi", published_at=NOW - timedelta(hours=1))

    await publish_alert(publish_client, lang="hi", article_id=None, title=None)

    [alert] = (await client.get("/alerts?lang=hi")).json()
    assert alert["articleId"] == expected.id


async def test_reports_unknown_article_id(publish_client):
    with pytest.raises(AlertNotPublishedError, match="'missing' is unknown"):
        await publish_alert(publish_client, lang="en", article_id="missing", title=None)


async def test_reports_language_without_articles(publish_client):
    with pytest.raises(AlertNotPublishedError, match="no article with lang 'en'"):
        await publish_alert(publish_client, lang="en", article_id=None, title=None)


async def test_reports_stopped_stack(unused_tcp_port):
    base_url = f"http://127.0.0.1:{unused_tcp_port}"
    async with httpx.AsyncClient(base_url=base_url, trust_env=False) as client:
        with pytest.raises(AlertNotPublishedError, match="npm run dev"):
            await publish_alert(client, lang="en", article_id=None, title=None)
