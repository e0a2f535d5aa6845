"""The samples of one run of the stack, with the times and URLs that depend on that run."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from dev.content.samples import (
    LANGUAGES,
    Sample,
    SampleArticle,
    SampleCategory,
    SampleSocialPost,
    SampleVideo,
    load_categorized_samples,
    load_social_posts,
)
from lokdhara.schemas import ItemKind, Language
from lokdhara.sources.items import derive_item_id

KIND_BY_COLLECTION: dict[str, ItemKind] = {
    SampleArticle.collection: "article",
    SampleVideo.collection: "video",
    SampleSocialPost.collection: "social",
}
ROOT_RELATIVE_ATTRIBUTE_PATTERN = re.compile(r'\b(href|src)="/')


@dataclass(frozen=True, kw_only=True)
class Feed:
    source_id: str
    kind: ItemKind
    lang: Language
    categories: list[SampleCategory]
    samples: list[Sample]

    @property
    def format(self) -> Literal["atom", "rss"]:
        """Hindi articles are served as Atom, so that every start exercises both formats."""
        return "atom" if self.lang == "hi" and self.kind == "article" else "rss"


class Catalog:
    def __init__(self, *, base_url: str, start_time: datetime) -> None:
        self.base_url = base_url
        # RSS times have no fraction of a second.
        self.start_time = start_time.replace(microsecond=0)
        self.articles = load_categorized_samples(SampleArticle)
        self.videos = load_categorized_samples(SampleVideo)
        self.social_posts = load_social_posts()
        self.samples: list[Sample] = [*self.articles, *self.videos, *self.social_posts]
        self.feeds = [
            self._build_feed(lang=lang, collection=collection)
            for lang in LANGUAGES
            for collection in KIND_BY_COLLECTION
        ]

    def get_publication_time(self, sample: Sample) -> datetime:
        return self.start_time - sample.age

    def get_feed_url(self, feed: Feed) -> str:
        return f"{self.base_url}/feeds/{feed.source_id}.xml"

    def get_page_url(self, sample: Sample) -> str:
        return f"{self.base_url}/pages/{sample.lang}/{sample.collection}/{sample.slug}"

    def get_image_url(self, sample: Sample) -> str | None:
        return f"{self.base_url}/images/{sample.scene}.webp" if sample.scene else None

    def get_stream_url(self, video: SampleVideo) -> str:
        return f"{self.base_url}/hls/clips/{video.clip}/master.m3u8"

    def get_body_html(self, article: SampleArticle) -> str:
        """Return the body with absolute URLs. It is empty for a summary-only article."""
        return ROOT_RELATIVE_ATTRIBUTE_PATTERN.sub(
            rf'\1="{self.base_url}/', article.body_html or ""
        )

    def _build_feed(self, *, lang: Language, collection: str) -> Feed:
        source_id = _get_source_id(lang=lang, collection=collection)
        categories = {
            sample.category
            for sample in [*self.articles, *self.videos]
            if sample.lang == lang and sample.collection == collection
        }
        return Feed(
            source_id=source_id,
            kind=KIND_BY_COLLECTION[collection],
            lang=lang,
            categories=sorted(categories, key=lambda category: category.order),
            samples=[
                sample
                for sample in self.samples
                if sample.lang == lang and sample.collection == collection and is_in_feed(sample)
            ],
        )


def is_in_feed(sample: Sample) -> bool:
    """Feeds have no element for a correction note, so a corrected article is sent to /publish."""
    return not (isinstance(sample, SampleArticle) and sample.correction_note)


def get_item_id(sample: Sample) -> str:
    """Return the id that `sample` has in the API."""
    if not is_in_feed(sample):
        return f"{sample.lang}-{sample.slug}"
    source_id = _get_source_id(lang=sample.lang, collection=sample.collection)
    return derive_item_id(source_id=source_id, guid=sample.guid)


def _get_source_id(*, lang: Language, collection: str) -> str:
    return f"{lang}-{collection}"
