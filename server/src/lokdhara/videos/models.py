from datetime import timedelta

from sqlalchemy.orm import Mapped

from lokdhara.content.models import ContentItem, create_content_indexes


class Video(ContentItem):
    __tablename__ = "videos"
    __table_args__ = create_content_indexes()

    kind = "video"
    section = "play"
    retention = timedelta(days=30)

    description: Mapped[str]
    stream_url: Mapped[str]
    duration_sec: Mapped[int]
