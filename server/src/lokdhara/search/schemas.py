from typing import Annotated, Generic

from pydantic import Field, StringConstraints

from lokdhara.schemas import CLEAN_TEXT, ItemT, Page

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100

QueryText = Annotated[
    str, StringConstraints(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH), CLEAN_TEXT
]


class SearchPage(Page[ItemT], Generic[ItemT]):
    interpreted_query: str | None = Field(
        description="The query with its Latin words read as Hindi, or null if none was."
    )
