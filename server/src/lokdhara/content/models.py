from datetime import datetime, timedelta
from typing import ClassVar, Literal

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Identity, Index, and_
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.categories.models import Category
from lokdhara.database import ID_TYPE, Base
from lokdhara.schemas import ItemKind, Language, Section

# Who made a change: "newsroom" is a publish route, and "source" an importer.
Origin = Literal["newsroom", "source"]


class PublishedItem(Base):
    """The visibility rule of articles, videos and social posts, and the columns they share."""

    __abstract__ = True

    kind: ClassVar[ItemKind]
    retention: ClassVar[timedelta]

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    # The lead image or thumbnail, served at /images/{image_id}.
    image_id: Mapped[str | None] = mapped_column(ID_TYPE)
    published_at: Mapped[datetime]
    withdrawn_at: Mapped[datetime | None]
    # Who last changed the item's content.
    origin: Mapped[Origin] = mapped_column(server_default="source")

    @classmethod
    def is_public(cls, now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
        """Return the SQL condition: not withdrawn, not embargoed, not older than `retention`."""
        return and_(cls.withdrawn_at.is_(None), cls.published_at.between(now - cls.retention, now))

    def has_been_public(self, now: datetime) -> bool:
        """Return whether the embargo ended before `now` and before any withdrawal."""
        return self.published_at <= (self.withdrawn_at or now)


class ContentItem(PublishedItem):
    """An article or a video."""

    __abstract__ = True

    section: ClassVar[Section]

    lang: Mapped[Language]
    category_id: Mapped[str] = mapped_column(ID_TYPE, ForeignKey(Category.id))
    title: Mapped[str]
    share_url: Mapped[str]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True, server_default="")


def create_content_indexes() -> tuple[Index, ...]:
    return (
        Index(None, "lang", "published_at", "id"),
        Index(None, "category_id", "published_at", "id"),
        # With fastupdate, every search would scan the index's list of pending entries.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )


class Withdrawal(Base):
    """Outlives the purge of its item, so that the id still answers 410 and imports skip it."""

    __tablename__ = "withdrawals"

    kind: Mapped[ItemKind] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    withdrawn_at: Mapped[datetime] = mapped_column(index=True)
    # False for an item withdrawn under embargo: no public route may reveal that it existed.
    was_public: Mapped[bool]
    # True if the item's source retracted it, in which case that source may also restore it.
    is_from_source: Mapped[bool] = mapped_column(default=False)
    # A restored item's withdrawal is still announced for as long as the item is embargoed.
    is_lifted: Mapped[bool] = mapped_column(server_default="false")


class PastPublication(Base):
    """An item that was public, and was then purged or embargoed again.

    Phones can still hold a copy, so its withdrawal must be accepted and announced.
    """

    __tablename__ = "past_publications"

    kind: Mapped[ItemKind] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)


class CountEvent(Base):
    """A read or view awaiting aggregation. Requests only insert, so they share no row lock."""

    __tablename__ = "count_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[ItemKind]
    item_id: Mapped[str] = mapped_column(ID_TYPE)
    occurred_at: Mapped[datetime]


class CountBucket(Base):
    """The part of ItemCount.recent_count that was counted in one time interval."""

    __tablename__ = "count_buckets"

    starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    kind: Mapped[ItemKind] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)


class ItemCount(Base):
    """An item's reads or views: since publication, and in the last 24 hours."""

    __tablename__ = "item_counts"
    __table_args__ = (Index(None, "kind", "recent_count"),)

    kind: Mapped[ItemKind] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    total_count: Mapped[int] = mapped_column(BigInteger)
    recent_count: Mapped[int] = mapped_column(BigInteger)
