from lokdhara.schemas import ApiModel, Language, Section


class Category(ApiModel):
    id: str
    section: Section
    lang: Language
    name: str
    order: int
