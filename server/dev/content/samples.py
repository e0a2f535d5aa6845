"""Reads the sample content from the TOML files in data/."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any, ClassVar, TypeVar, get_args

from pydantic import BaseModel, ConfigDict, Field

from lokdhara.schemas import Language, Section

DATA_DIRECTORY = Path(__file__).parent / "data"
LANGUAGES: tuple[Language, ...] = get_args(Language)


class SampleModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class SampleCategory(SampleModel):
    id: str
    section: Section
    lang: Language
    name: str
    order: int


class Sample(SampleModel):
    # The path segment of this kind of item in data/, in feed URLs and in the API.
    collection: ClassVar[str]

    lang: Language
    slug: str
    # Time between publication and the start of the development stack.
    age: timedelta
    # An illustration in dev/media/images.
    scene: str | None = None
    image_alt: str | None = None

    @property
    def guid(self) -> str:
        """Holds no host or time, so the item keeps its id on another network or day."""
        return f"urn:lokdhara:{self.lang}:{self.collection}:{self.slug}"


class CategorizedSample(Sample):
    section: ClassVar[Section]

    category: SampleCategory
    title: str
    # Reads or views to report at start-up.
    event_count: int = 0


class SampleArticle(CategorizedSample):
    collection = "articles"
    section = "read"

    summary: str
    body_html: str | None = None
    correction_note: str | None = None
    event_count: int = Field(default=0, alias="read_count")


class SampleVideo(CategorizedSample):
    collection = "videos"
    section = "play"

    description: str
    # A clip of the HLS origin.
    clip: str
    event_count: int = Field(default=0, alias="view_count")


class SampleSocialPost(Sample):
    collection = "social"

    text: str


SampleT = TypeVar("SampleT", bound=CategorizedSample)


def load_categorized_samples(sample_type: type[SampleT]) -> list[SampleT]:
    """Load data/{lang}/{collection}/{category}.toml for every language, newest sample first."""
    samples = []
    for lang in LANGUAGES:
        for path in sorted((DATA_DIRECTORY / lang / sample_type.collection).glob("*.toml")):
            document = _read_toml(path)
            category = SampleCategory(
                id=f"{lang}-{sample_type.section}-{path.stem}",
                section=sample_type.section,
                lang=lang,
                name=document["name"],
                order=document["order"],
            )
            for fields in _get_item_fields(document, lang=lang):
                samples.append(sample_type(category=category, **fields))
    return sorted(samples, key=lambda sample: sample.age)


def load_social_posts() -> list[SampleSocialPost]:
    return [
        SampleSocialPost(**fields)
        for lang in LANGUAGES
        for fields in _get_item_fields(_read_toml(DATA_DIRECTORY / lang / "social.toml"), lang=lang)
    ]


def _get_item_fields(document: dict[str, Any], *, lang: Language) -> list[dict[str, Any]]:
    alt_by_scene = _read_toml(DATA_DIRECTORY / lang / "scenes.toml")
    return [
        {**item, "lang": lang, "image_alt": alt_by_scene.get(item.get("scene"))}
        for item in document["items"]
    ]


def _read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))
