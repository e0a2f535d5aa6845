from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.database import Base


class VocabularyWord(Base):
    """A Hindi word of some item, which may be embargoed or withdrawn.

    A word can have several rows. With a unique constraint, concurrent publishing transactions
    would wait for each other's new words and could deadlock.
    """

    __tablename__ = "vocabulary_words"
    __table_args__ = (Index(None, "skeleton", "spelling", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    skeleton: Mapped[str] = mapped_column(Text(collation="C"))
    # Not folded, because readers see it.
    spelling: Mapped[str] = mapped_column(Text(collation="C"))
    expires_at: Mapped[datetime]
