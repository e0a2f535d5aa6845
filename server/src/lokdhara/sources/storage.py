"""Writes source items through the publishing functions.

An item and its import record commit together, so an interrupted poll loses and duplicates nothing.
"""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.kinds import MODELS_BY_KIND
from lokdhara.ids import derive_id
from lokdhara.publishing import (
    ArticleInput,
    InvalidFieldError,
    SocialPostInput,
    VideoInput,
    restore_item,
    upsert_article,
    upsert_social_post,
    upsert_video,
    withdraw_item,
)
from lokdhara.publishing.rows import lock_item
from lokdhara.resources import Resources
from lokdhara.sources.items import ItemContent, SourceItem, derive_item_id, replace_publication_time
from lokdhara.sources.models import ImportRecord
from lokdhara.sources.source import Source
from lokdhara.sources.status import SkippedItem, create_skipped_item

# The fields that a change to SOURCES_FILE can alter without any edit at the source.
CONFIGURABLE_FIELD_NAMES = {"account", "category_id", "lang", "posted_at", "published_at"}


async def store_items(
    resources: Resources, *, source: Source, items: Iterable[SourceItem]
) -> list[SkippedItem]:
    """Store the new and changed items, and return those that publishing rejected."""
    rejected_items = []
    for item in items:
        try:
            async with resources.session_factory.begin() as session:
                await _store_item(session, source=source, item=item, now=resources.clock())
        except InvalidFieldError as error:
            rejected_items.append(create_skipped_item(item.guid, error))
    return rejected_items


async def retract_item(resources: Resources, *, source: Source, guid: str) -> None:
    """Withdraw an imported item until the source supplies it again."""
    item_id = derive_item_id(source_id=source.id, guid=guid)
    async with resources.session_factory.begin() as session:
        record = await session.get(ImportRecord, item_id, with_for_update=True)
        if record is not None and not record.is_retracted:
            record.is_retracted = True
            await withdraw_item(
                session,
                kind=source.config.kind,
                item_id=item_id,
                origin="source",
                now=resources.clock(),
            )


async def load_revisions(
    resources: Resources, *, source: Source, published_after: datetime
) -> dict[str, str]:
    """Return the revision, by guid, of the source's items that it has not retracted."""
    statement = select(ImportRecord.guid, ImportRecord.revision).where(
        ImportRecord.source_id == source.id,
        ImportRecord.published_at > published_after,
        ImportRecord.revision.is_not(None),
        ~ImportRecord.is_retracted,
    )
    async with resources.session_factory() as session:
        return {row.guid: row.revision for row in await session.execute(statement)}


async def _store_item(
    session: AsyncSession, *, source: Source, item: SourceItem, now: datetime
) -> None:
    kind = source.config.kind
    record = await _lock_record(session, source_id=source.id, guid=item.guid, now=now)
    record.published_at = _select_stable_time(record, source_time=item.source_time, now=now)
    record.source_time = item.source_time
    record.revision = item.revision

    is_expired = record.published_at < now - MODELS_BY_KIND[kind].retention
    if is_expired and record.content_digest is None:
        return

    content = replace_publication_time(item.content, record.published_at)
    await _store_changed_content(session, record=record, content=content, source=source, now=now)
    if record.is_retracted:
        record.is_retracted = False
        await restore_item(session, kind=kind, item_id=record.item_id, origin="source")


async def _store_changed_content(
    session: AsyncSession,
    *,
    record: ImportRecord,
    content: ItemContent,
    source: Source,
    now: datetime,
) -> None:
    """Store `content` if it changed. Only changed text replaces the newsroom's correction."""
    content_json = content.model_dump_json(exclude_defaults=True)
    content_digest = derive_id(content_json, *sorted(source.image_hosts))
    if content_digest == record.content_digest:
        return
    text_json = content.model_dump_json(exclude_defaults=True, exclude=CONFIGURABLE_FIELD_NAMES)
    text_digest = derive_id(text_json)
    stored_item = await lock_item(session, MODELS_BY_KIND[source.config.kind], record.item_id)
    is_corrected = stored_item is not None and stored_item.origin == "newsroom"
    if text_digest != record.text_digest or not is_corrected:
        await _upsert_content(
            session, item_id=record.item_id, content=content, source=source, now=now
        )
    record.content_digest = content_digest
    record.text_digest = text_digest


async def _lock_record(
    session: AsyncSession, *, source_id: str, guid: str, now: datetime
) -> ImportRecord:
    """Return the item's record, created if necessary, and locked against another worker."""
    item_id = derive_item_id(source_id=source_id, guid=guid)
    await session.execute(
        insert(ImportRecord)
        .values(item_id=item_id, source_id=source_id, guid=guid, published_at=now)
        .on_conflict_do_nothing()
    )
    return await session.get_one(ImportRecord, item_id, with_for_update=True)


def _select_stable_time(
    record: ImportRecord, *, source_time: datetime | None, now: datetime
) -> datetime:
    """Return a publication time that moves only when the source states a new time in the past."""
    if source_time is None or source_time > now or source_time == record.source_time:
        return record.published_at
    return source_time


async def _upsert_content(
    session: AsyncSession, *, item_id: str, content: ItemContent, source: Source, now: datetime
) -> None:
    image_hosts = source.image_hosts
    match content:
        case ArticleInput():
            await upsert_article(
                session,
                article_id=item_id,
                article=content,
                image_hosts=image_hosts,
                origin="source",
                now=now,
            )
        case VideoInput():
            await upsert_video(
                session,
                video_id=item_id,
                video=content,
                image_hosts=image_hosts,
                origin="source",
                now=now,
            )
        case SocialPostInput():
            await upsert_social_post(
                session,
                post_id=item_id,
                post=content,
                image_hosts=image_hosts,
                origin="source",
                now=now,
            )
