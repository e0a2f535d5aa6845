from datetime import datetime

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.database import ID_TYPE, Base
from lokdhara.schemas import ItemKind


class Image(Base):
    """A source image. While `next_attempt_at` is set, it is queued for rendering."""

    __tablename__ = "images"
    __table_args__ = (
        Index(None, "published_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    source_url: Mapped[str]
    # The publication time of the first item that used the image. It orders the queue.
    published_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    # The host outside IMAGE_HOSTS that ended the last attempt, typically a redirect's target.
    refused_host: Mapped[str | None]


class ImageRendition(Base):
    __tablename__ = "image_renditions"

    image_id: Mapped[str] = mapped_column(
        ID_TYPE, ForeignKey(Image.id, ondelete="CASCADE"), primary_key=True
    )
    # The nominal width. A rendition of a narrower source keeps the source's width.
    max_width: Mapped[int] = mapped_column(primary_key=True)
    media_type: Mapped[str]
    content: Mapped[bytes]


class ImageReference(Base):
    """An item's use of an image, as lead image, thumbnail or in its body."""

    __tablename__ = "image_references"

    kind: Mapped[ItemKind] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    image_id: Mapped[str] = mapped_column(
        ID_TYPE, ForeignKey(Image.id), primary_key=True, index=True
    )


class RefusedImageHost(Base):
    """A host whose images were left out of an item."""

    __tablename__ = "refused_image_hosts"

    kind: Mapped[ItemKind] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    host: Mapped[str] = mapped_column(primary_key=True)
