from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.alerts.schemas import DevicePlatform
from lokdhara.articles.models import Article
from lokdhara.database import ID_TYPE, Base
from lokdhara.schemas import Language


class Alert(Base):
    """Kept until its article is purged, so that a repeated PUT cannot revive an expired alert."""

    __tablename__ = "alerts"

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    article_id: Mapped[str] = mapped_column(
        ID_TYPE, ForeignKey(Article.id, ondelete="CASCADE"), index=True
    )
    # Null selects the article's current title.
    title: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class Device(Base):
    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    lang: Mapped[Language]
    platform: Mapped[DevicePlatform]
    # The app registers again at each launch.
    last_registered_at: Mapped[datetime]
