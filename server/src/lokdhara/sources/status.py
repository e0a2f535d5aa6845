"""Each source's health, for `GET /publish/status`."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.error_messages import format_error
from lokdhara.schemas import ApiModel, UtcDatetime, clean_text
from lokdhara.settings import Settings
from lokdhara.sources.config import load_sources_config
from lokdhara.sources.models import SourceState

MAX_LISTED_SKIPPED_ITEMS = 20
MAX_MESSAGE_LENGTH = 500


class SkippedItem(ApiModel):
    reference: str = Field(description="The item's guid, link, title, position or post id.")
    reason: str


class SourceStatus(ApiModel):
    id: str
    last_attempt_at: UtcDatetime | None = None
    last_success_at: UtcDatetime | None = None
    last_error: str | None = Field(default=None, description="Null if the last poll succeeded.")
    item_count: int = Field(default=0, description="Valid items at the last successful poll.")
    skipped_count: int = 0
    skipped_items: list[SkippedItem] = Field(
        default=[], description=f"The first {MAX_LISTED_SKIPPED_ITEMS} of `skippedCount`."
    )


@dataclass(frozen=True, kw_only=True)
class PollResult:
    item_count: int
    skipped_items: Sequence[SkippedItem]
    conditional_headers: dict[str, str] = field(default_factory=dict)


def create_skipped_item(reference: str, error: Exception) -> SkippedItem:
    return SkippedItem(
        reference=_truncate_message(reference), reason=_truncate_message(format_error(error))
    )


async def list_source_statuses(session: AsyncSession, settings: Settings) -> list[SourceStatus]:
    """Return every source of SOURCES_FILE in file order, including those not yet polled."""
    states = {state.id: state for state in await session.scalars(select(SourceState))}
    return [
        SourceStatus.model_validate(states.get(source.id, {"id": source.id}))
        for source in load_sources_config(settings.sources_file).sources
    ]


async def record_poll_success(
    session: AsyncSession,
    *,
    source_id: str,
    config_digest: str,
    result: PollResult | None,
    now: datetime,
) -> None:
    """Record a poll. `result` is None after 304 Not Modified, which keeps the previous counts."""
    columns: dict[str, object] = {"last_success_at": now, "last_error": None}
    if result is not None:
        listed_items = result.skipped_items[:MAX_LISTED_SKIPPED_ITEMS]
        columns |= {
            "item_count": result.item_count,
            "skipped_count": len(result.skipped_items),
            "skipped_items": [item.model_dump() for item in listed_items],
            "conditional_headers": result.conditional_headers,
            "config_digest": config_digest,
        }
    await _upsert_state(session, source_id=source_id, columns=columns, now=now)


async def record_poll_failure(
    session: AsyncSession, *, source_id: str, message: str, now: datetime
) -> None:
    await _upsert_state(
        session, source_id=source_id, columns={"last_error": _truncate_message(message)}, now=now
    )


async def _upsert_state(
    session: AsyncSession, *, source_id: str, columns: dict[str, object], now: datetime
) -> None:
    columns = {**columns, "last_attempt_at": now}
    await session.execute(
        insert(SourceState)
        .values(id=source_id, **columns)
        .on_conflict_do_update(index_elements=[SourceState.id], set_=columns)
    )


def _truncate_message(message: str) -> str:
    return clean_text(message)[:MAX_MESSAGE_LENGTH]
