from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.database import ID_TYPE, Base


class SourceState(Base):
    """The outcome of a source's latest poll, and of its latest successful one."""

    __tablename__ = "source_states"

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    last_attempt_at: Mapped[datetime]
    last_success_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    item_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    skipped_items: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    # If-None-Match and If-Modified-Since. They apply only while `config_digest` is unchanged.
    conditional_headers: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    config_digest: Mapped[str | None]


class ImportRecord(Base):
    """What a source last supplied for an item.

    Never purged: an undated item that stays in its feed would otherwise return as new.
    """

    __tablename__ = "import_records"
    __table_args__ = (Index(None, "source_id", "published_at"),)

    item_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    source_id: Mapped[str] = mapped_column(ID_TYPE)
    guid: Mapped[str]
    source_time: Mapped[datetime | None]
    # `source_time`, or the time first seen if `source_time` was absent or in the future.
    published_at: Mapped[datetime]
    # Covers every field and the allowed image hosts. Null until the item is first stored.
    content_digest: Mapped[str | None]
    # Covers only the fields that do not depend on the server's configuration.
    text_digest: Mapped[str | None]
    # WordPress only: shows from a listing whether the post must be downloaded again.
    revision: Mapped[str | None]
    is_retracted: Mapped[bool] = mapped_column(default=False)
