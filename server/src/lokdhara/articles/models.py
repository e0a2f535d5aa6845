from datetime import datetime, timedelta

from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.content.models import ContentItem, create_content_indexes


class Article(ContentItem):
    __tablename__ = "articles"
    __table_args__ = create_content_indexes()

    kind = "article"
    section = "read"
    retention = timedelta(days=15)

    summary: Mapped[str]
    body_html: Mapped[str]
    image_alt: Mapped[str | None]
    correction_note: Mapped[str | None]
    # The source gave only a summary or a headline.
    is_excerpt: Mapped[bool] = mapped_column(default=False)
    # Null until the text changes after the article became public.
    updated_at: Mapped[datetime | None]
