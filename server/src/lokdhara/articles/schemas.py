from datetime import datetime

from pydantic import Field

from lokdhara.content.schemas import ListItem


class ArticleListItem(ListItem):
    image_url: str | None = Field(description="A root-relative path.")
    read_count: int = Field(description="Reads since publication.")


class Article(ArticleListItem):
    summary: str
    body_html: str
    share_url: str
    image_alt: str | None
    correction_note: str | None
    is_excerpt: bool = Field(description="The full story is only at shareUrl.")
    updated_at: datetime | None = Field(
        description="Null until the text changes after the article became public."
    )
