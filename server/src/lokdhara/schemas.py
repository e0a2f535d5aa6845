"""Types that the request and response models of every feature are built from."""

import re
from datetime import UTC, datetime
from typing import Annotated, Generic, Literal, TypeVar
from urllib.parse import urlsplit

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

ITEM_ID_PATTERN = r"^[A-Za-z0-9_-]{1,100}$"
MAX_URL_LENGTH = 4096
MIN_YEAR = 1970
MAX_YEAR = 2999

# PostgreSQL's text type rejects NUL, and a lone surrogate has no UTF-8 encoding.
_UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
_WHITESPACE_OR_CONTROL = re.compile(r"[\s\x00-\x1f\x7f]")


def clean_text(text: str) -> str:
    """Remove NUL, lone surrogates and surrounding whitespace."""
    return _UNSTORABLE_CHARACTERS.sub("", text).strip()


def is_http_url(url: str) -> bool:
    """Return whether `url` is an absolute http(s) URL without whitespace."""
    try:
        parts = urlsplit(url)
        has_authority = bool(parts.hostname) and parts.port != 0
    except ValueError:
        return False
    is_http = parts.scheme in ("http", "https")
    return is_http and has_authority and not _WHITESPACE_OR_CONTROL.search(url)


def _clean_if_text(value: object) -> object:
    return clean_text(value) if isinstance(value, str) else value


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not clean_text(value) else value


def _check_http_url(url: str) -> str:
    if not is_http_url(url):
        raise ValueError("expected an absolute http or https URL without whitespace")
    return url


def _convert_to_utc(time: datetime) -> datetime:
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return time.astimezone(UTC)


# Place it after the length constraints, which then apply to the cleaned text and reach OpenAPI:
# Annotated[str, StringConstraints(min_length=1, max_length=300), CLEAN_TEXT]
CLEAN_TEXT = BeforeValidator(_clean_if_text)
# Forms send an empty string for an optional field that is not filled in.
BLANK_TO_NONE = BeforeValidator(_convert_blank_to_none)

Language = Literal["en", "hi"]
Section = Literal["read", "play"]
ItemKind = Literal["article", "video", "social"]
ItemId = Annotated[str, StringConstraints(pattern=ITEM_ID_PATTERN)]
UtcDatetime = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
HttpUrlText = Annotated[
    str,
    Field(max_length=MAX_URL_LENGTH, json_schema_extra={"format": "uri"}),
    CLEAN_TEXT,
    AfterValidator(_check_http_url),
]


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
