"""Bodies of the publish routes. Importers build the same models."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from lokdhara.markup import collapse_whitespace, resolve_http_url
from lokdhara.schemas import (
    BLANK_TO_NONE,
    CLEAN_TEXT,
    ApiModel,
    HttpUrlText,
    ItemId,
    Language,
    Section,
    UtcDatetime,
    clean_text,
)

MAX_CATEGORY_NAME_LENGTH = 100
MAX_CATEGORY_ORDER = 1_000_000
MAX_TITLE_LENGTH = 500
MAX_NOTE_LENGTH = 2_000
MAX_TEXT_LENGTH = 30_000
MAX_DURATION_SECONDS = 7 * 24 * 60 * 60


def _convert_to_single_line(value: object) -> object:
    return collapse_whitespace(value) if isinstance(value, str) else value


def _encode_spaces(value: object) -> object:
    return clean_text(value).replace(" ", "%20") if isinstance(value, str) else value


def _normalize_image_url(url: str) -> str:
    """Percent-encode `url` as body images are, so that one file has one image id."""
    normalized_url = resolve_http_url(url, base_url="")
    if normalized_url is None:
        raise ValueError("expected an http or https URL with a valid host")
    return normalized_url


_SINGLE_LINE = BeforeValidator(_convert_to_single_line)

CategoryName = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_CATEGORY_NAME_LENGTH), _SINGLE_LINE
]
CategoryOrder = Annotated[int, Field(ge=0, le=MAX_CATEGORY_ORDER)]
Title = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH), _SINGLE_LINE]
Text = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH), CLEAN_TEXT]
Note = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH), CLEAN_TEXT]
ImageUrl = Annotated[
    HttpUrlText, BeforeValidator(_encode_spaces), AfterValidator(_normalize_image_url)
]
OptionalNote = Annotated[Note | None, BLANK_TO_NONE]
OptionalImageUrl = Annotated[ImageUrl | None, BLANK_TO_NONE]

UpsertOutcome = Literal["created", "updated", "unchanged", "restored"]


class CategoryInput(ApiModel):
    section: Section
    lang: Language
    name: CategoryName
    order: CategoryOrder


class ArticleInput(ApiModel):
    """Only `bodyHtml` is HTML. A future `publishedAt` is an embargo."""

    lang: Language
    category_id: ItemId
    title: Title
    body_html: Annotated[str, CLEAN_TEXT]
    published_at: UtcDatetime
    share_url: HttpUrlText
    summary: Text | None = None
    image_url: OptionalImageUrl = None
    image_alt: OptionalNote = None
    correction_note: OptionalNote = None
    is_excerpt: bool = False


class VideoInput(ApiModel):
    lang: Language
    category_id: ItemId
    title: Title
    description: Text
    stream_url: HttpUrlText
    duration_sec: Annotated[int, Field(ge=0, le=MAX_DURATION_SECONDS)]
    published_at: UtcDatetime
    share_url: HttpUrlText
    thumb_url: OptionalImageUrl = None


class SocialPostInput(ApiModel):
    """`text` may be empty if the post has an image."""

    account: Language
    text: Text
    posted_at: UtcDatetime
    url: HttpUrlText
    image_url: OptionalImageUrl = None


class UpsertResult(ApiModel):
    id: str
    outcome: UpsertOutcome
    refused_image_hosts: list[str] = Field(
        default=[], description="Hosts outside IMAGE_HOSTS, whose images were left out."
    )
