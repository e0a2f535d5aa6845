from datetime import datetime

from lokdhara.schemas import ApiModel, ItemKind, Language


class ListItem(ApiModel):
    """The fields that article and video lists share."""

    id: str
    lang: Language
    category_id: str
    category_name: str
    title: str
    published_at: datetime


class Withdrawal(ApiModel):
    kind: ItemKind
    id: str
