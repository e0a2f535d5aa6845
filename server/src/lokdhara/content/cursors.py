"""Keyset cursors: `<publishedAt>_<id>`, or a bare ISO time for everything older than it."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from pydantic import TypeAdapter

from lokdhara.errors import create_field_error
from lokdhara.schemas import ItemId, UtcDatetime

_SEPARATOR = "_"
_TIME_ADAPTER = TypeAdapter[datetime](UtcDatetime)
_ITEM_ID_ADAPTER = TypeAdapter[str](ItemId)


@dataclass(frozen=True)
class Cursor:
    published_at: datetime
    # The empty id sorts before every other, so it excludes all items at `published_at`.
    item_id: str = ""


def format_cursor(cursor: Cursor) -> str:
    time = _TIME_ADAPTER.dump_python(cursor.published_at, mode="json")
    return f"{time}{_SEPARATOR}{cursor.item_id}"


async def parse_cursor(
    before: Annotated[
        str | None, Query(description="A page's nextCursor, or an ISO 8601 time with a zone.")
    ] = None,
) -> Cursor | None:
    if before is None:
        return None
    time, separator, item_id = before.partition(_SEPARATOR)
    try:
        return Cursor(
            _TIME_ADAPTER.validate_python(datetime.fromisoformat(time)),
            _ITEM_ID_ADAPTER.validate_python(item_id) if separator else "",
        )
    except ValueError:
        raise create_field_error(
            location="query",
            field_name="before",
            message="expected a nextCursor value or an ISO 8601 time with a zone",
        ) from None


CursorDependency = Annotated[Cursor | None, Depends(parse_cursor)]
