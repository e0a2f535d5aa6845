from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.database import Base
from lokdhara.feedback.schemas import FeedbackType


class Feedback(Base):
    """A reader's message. The rows with a null `mailed_at` are the mail queue."""

    __tablename__ = "feedback"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("mailed_at IS NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[FeedbackType]
    message: Mapped[str]
    reply_email: Mapped[str | None]
    app_version: Mapped[str]
    device: Mapped[str]
    received_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    mailed_at: Mapped[datetime | None]
