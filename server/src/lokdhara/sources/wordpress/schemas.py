"""The parts of WordPress's REST responses that the importer reads."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AliasPath, BaseModel, Field, OnErrorOmit

from lokdhara.schemas import CLEAN_TEXT

Text = Annotated[str, CLEAN_TEXT]
# The *_gmt fields have no zone suffix.
GmtDatetime = Annotated[datetime, AfterValidator(lambda time: time.replace(tzinfo=UTC))]


class ErrorResponse(BaseModel):
    code: str


class ListedPost(BaseModel):
    id: int
    # Only compared for equality. WordPress sends null for a date that is not set.
    modified_gmt: Text | None


class FeaturedMedia(BaseModel):
    source_url: Text
    alt_text: Text = ""
    caption_html: Text = Field("", validation_alias=AliasPath("caption", "rendered"))


class Post(ListedPost):
    date_gmt: GmtDatetime | None
    link: Text
    title_html: Text = Field(validation_alias=AliasPath("title", "rendered"))
    content_html: Text = Field(validation_alias=AliasPath("content", "rendered"))
    excerpt_html: Text = Field("", validation_alias=AliasPath("excerpt", "rendered"))
    is_protected: bool = Field(False, validation_alias=AliasPath("content", "protected"))
    category_ids: list[int] = Field([], validation_alias="categories")
    # For a missing or private attachment, WordPress embeds an error or the whole API index.
    featured_media: list[OnErrorOmit[FeaturedMedia]] = Field(
        [], validation_alias=AliasPath("_embedded", "wp:featuredmedia")
    )


class Term(BaseModel):
    id: int
    name: Text
    slug: Text
    parent: int = 0
