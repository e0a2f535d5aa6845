"""One running stack, reached through its real ports."""

import uuid
from datetime import datetime

import pytest

from dev.content.catalog import Catalog, get_item_id
from dev.content.samples import LANGUAGES
from dev.hls_origin import CLIP_DURATION_SECONDS
from lokdhara.articles.models import Article
from lokdhara.videos.models import Video
from tests.clock import NOW, FixedClock
from tests.databases import create_temporary_database
from tests.dev.stack_client import get_json, list_all_items, start_stack
from tests.waiting import wait_until

CATALOG = Catalog(base_url="http://content.test", start_time=NOW)


@pytest.fixture(scope="module")
async def stack():
    async with (
        create_temporary_database() as database_url,
        start_stack(database_url=database_url, clock=FixedClock()) as stack,
    ):
        yield stack


@pytest.fixture
def client(stack):
    client, _listeners = stack
    return client


@pytest.fixture
def stand_in_url(stack):
    _client, listeners = stack
    return listeners.stand_in_url


@pytest.fixture(params=LANGUAGES)
def lang(request):
    return request.param


async def get_article(client, *, lang, slug):
    (sample,) = [item for item in CATALOG.articles if (item.lang, item.slug) == (lang, slug)]
    return await get_json(client, f"/articles/{get_item_id(sample)}")


@pytest.mark.parametrize(
    ("path", "samples", "retention"),
    [
        ("/articles", CATALOG.articles, Article.retention),
        ("/videos", CATALOG.videos, Video.retention),
    ],
)
async def test_lists_every_unexpired_sample_in_its_category(client, lang, path, samples, retention):
    items = await list_all_items(client, path, lang=lang)

    assert [(item["title"], item["categoryName"]) for item in items] == [
        (sample.title, sample.category.name)
        for sample in samples
        if sample.lang == lang and sample.age < retention
    ]


async def test_lists_every_social_post(client, lang):
    posts = await get_json(client, "/social", account=lang)

    assert [post["text"] for post in posts] == [
        sample.text for sample in CATALOG.social_posts if sample.lang == lang
    ]


@pytest.mark.parametrize(
    ("path", "samples"), [("/most-read", CATALOG.articles), ("/most-watched", CATALOG.videos)]
)
async def test_ranking_follows_the_sample_counts(client, lang, path, samples):
    ranked_samples = [sample for sample in samples if sample.lang == lang and sample.event_count]
    ranked_samples.sort(key=lambda sample: sample.event_count, reverse=True)

    items = await get_json(client, path, lang=lang)

    assert [item["title"] for item in items] == [sample.title for sample in ranked_samples]


async def test_every_lead_image_has_renditions(client, lang):
    items = await list_all_items(client, "/articles", lang=lang)
    image_paths = {item["imageUrl"] for item in items if item["imageUrl"]}

    responses = [await client.get(path, params={"width": 480}) for path in image_paths]

    assert {response.status_code for response in responses} == {200}


async def test_lead_image_has_alternative_text(client, lang):
    article = await get_article(client, lang=lang, slug="weather-satellite")

    assert article["imageAlt"] in ("A rocket lifts off at dawn", "भोर में उड़ान भरता रॉकेट")


async def test_summary_only_article_is_an_excerpt(client, lang):
    article = await get_article(client, lang=lang, slug="assembly-session")

    assert article["isExcerpt"] is True


async def test_corrected_article_has_its_note(client):
    article = await get_article(client, lang="en", slug="desert-solar-park")

    assert "The correct figure is four hours." in article["correctionNote"]


async def test_corrected_article_has_an_update_time(client):
    article = await get_article(client, lang="en", slug="desert-solar-park")

    assert datetime.fromisoformat(article["updatedAt"]) == NOW


async def test_share_url_opens_the_story(client, lang):
    article = await get_article(client, lang=lang, slug="valley-line")

    response = await client.get(article["shareUrl"])

    assert f"<h1>{article['title']}</h1>" in response.text


async def test_video_has_the_playlist_and_duration_of_its_clip(client):
    video = await get_json(client, f"/videos/{get_item_id(CATALOG.videos[0])}")

    assert (await client.get(video["streamUrl"])).text.startswith("#EXTM3U")
    assert video["durationSec"] == CLIP_DURATION_SECONDS


@pytest.mark.parametrize("kind", ["video", "audio"])
async def test_live_stream_comes_from_the_hls_origin(client, stand_in_url, kind):
    response = await client.get(f"/live/{kind}/lowest.m3u8")

    assert f"{stand_in_url}/hls/live/{kind}/low/index.m3u8" in response.text


async def test_feedback_reaches_the_smtp_sink_decoded(client, stand_in_url):
    draft = {
        "id": str(uuid.uuid4()),
        "type": "bug",
        "message": "लाइव रेडियो बीच में रुक जाता है।",
        "replyEmail": "reader@example.org",
        "appVersion": "1.0.0",
        "device": "Test phone",
        "createdAt": NOW.isoformat(),
    }

    (await client.post("/feedback", json=draft)).raise_for_status()

    (mail,) = await wait_until(lambda: get_json(client, f"{stand_in_url}/_dev/mail"))
    assert mail["replyTo"] == draft["replyEmail"]
    assert draft["message"] in mail["body"]


async def test_serves_five_forecast_days_for_each_of_eight_cities(client):
    cities = await get_json(client, "/weather")

    assert [len(city["forecast"]) for city in cities] == [5] * 8
