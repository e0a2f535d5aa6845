"""Properties of the sample content that the app's screens and browser tests rely on."""

import re

import pytest

from dev.artwork.illustrations import IMAGE_DIRECTORY
from dev.content.catalog import Catalog
from dev.content.samples import LANGUAGES
from dev.hls_media import VIDEO_CHANNEL
from lokdhara.articles.models import Article
from lokdhara.content.queries import PAGE_SIZE, RANKING_SIZE
from lokdhara.videos.models import Video
from tests.clock import NOW

CATALOG = Catalog(base_url="http://content.test", start_time=NOW)
ROWS_PER_SCREEN = 8


@pytest.fixture(params=LANGUAGES)
def lang(request):
    return request.param


@pytest.fixture
def articles(lang):
    return [item for item in CATALOG.articles if item.lang == lang and item.age < Article.retention]


@pytest.fixture
def videos(lang):
    return [item for item in CATALOG.videos if item.lang == lang and item.age < Video.retention]


@pytest.fixture(params=["articles", "videos"])
def samples(request, articles, videos):
    return articles if request.param == "articles" else videos


def find_repeated_scenes(samples):
    scenes = [sample.scene for sample in samples]
    return {
        scene
        for index, scene in enumerate(scenes)
        if scene and scene in scenes[index + 1 : index + ROWS_PER_SCREEN]
    }


def test_articles_reach_a_third_page(articles):
    assert len(articles) > 2 * PAGE_SIZE


def test_no_scene_repeats_within_a_screen_of_top(samples):
    assert find_repeated_scenes(samples) == set()


def test_no_scene_repeats_within_a_screen_of_a_category(samples):
    for category in {sample.category for sample in samples}:
        category_samples = [sample for sample in samples if sample.category == category]
        assert find_repeated_scenes(category_samples) == set(), category.id


def test_event_counts_fill_the_ranking_without_a_tie(samples):
    event_counts = [sample.event_count for sample in samples if sample.event_count]

    assert len(event_counts) == len(set(event_counts)) == RANKING_SIZE


@pytest.mark.parametrize(
    "tag_name", ["h2", "h3", "ul", "ol", "blockquote", "a", "figcaption", "table", "iframe"]
)
def test_first_page_has_an_article_with_element(articles, tag_name):
    assert any(f"</{tag_name}>" in (article.body_html or "") for article in articles[:PAGE_SIZE])


def test_cricket_videos_are_on_both_sides_of_the_retention_limit(lang):
    word = {"en": "cricket", "hi": "क्रिकेट"}[lang]

    ages = [video.age for video in CATALOG.videos if word in video.title.lower()]

    assert [age < Video.retention for age in ages] == [True, True, False]


def test_longest_headline_has_at_least_144_characters(articles):
    assert max(len(article.title) for article in articles) >= 144


def test_guids_are_unique():
    assert len({sample.guid for sample in CATALOG.samples}) == len(CATALOG.samples)


def test_every_scene_has_an_illustration():
    body_html = "".join(article.body_html or "" for article in CATALOG.articles)
    figure_scenes = set(re.findall(r'src="/images/(.+?)\.webp"', body_html))
    lead_scenes = {sample.scene for sample in CATALOG.samples if sample.scene}

    assert lead_scenes | figure_scenes <= {path.stem for path in IMAGE_DIRECTORY.iterdir()}


def test_every_scene_has_alternative_text():
    assert [
        sample.guid for sample in CATALOG.samples if sample.scene and not sample.image_alt
    ] == []


def test_every_clip_exists_on_the_hls_origin():
    assert {video.clip for video in CATALOG.videos} <= set(VIDEO_CHANNEL.clips)
