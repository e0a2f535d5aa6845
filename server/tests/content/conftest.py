from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

import pytest

from lokdhara.articles.models import Article
from lokdhara.videos.models import Video
from tests.factories import insert_article, insert_video


@dataclass(kw_only=True)
class ContentKind:
    model: type
    insert_item: Callable
    path: str
    ranking_path: str
    count_segment: str
    count_field: str
    retention: timedelta


ARTICLES = ContentKind(
    model=Article,
    insert_item=insert_article,
    path="/articles",
    ranking_path="/most-read",
    count_segment="reads",
    count_field="readCount",
    retention=timedelta(days=15),
)
VIDEOS = ContentKind(
    model=Video,
    insert_item=insert_video,
    path="/videos",
    ranking_path="/most-watched",
    count_segment="views",
    count_field="viewCount",
    retention=timedelta(days=30),
)


@pytest.fixture(params=[ARTICLES, VIDEOS], ids=["articles", "videos"])
def kind(request):
    """Runs the test once for articles and once for videos."""
    return request.param


@pytest.fixture
def insert_item(kind, session):
    return partial(kind.insert_item, session)
