from sqlalchemy.orm import Mapped, mapped_column

from lokdhara.database import ID_TYPE, Base
from lokdhara.schemas import Language, Section


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    section: Mapped[Section]
    lang: Mapped[Language]
    name: Mapped[str]
    order: Mapped[int]
