from datetime import timedelta

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from lokdhara.content.models import PublishedItem
from lokdhara.schemas import Language


class SocialPost(PublishedItem):
    __tablename__ = "social_posts"
    __table_args__ = (Index(None, "account", "published_at", "id"),)

    kind = "social"
    retention = timedelta(days=30)

    account: Mapped[Language]
    text: Mapped[str]
    url: Mapped[str]
