"""Records of which item uses which image. Registering an image queues it for rendering."""

from dataclasses import dataclass, field
from datetime import datetime

import httpx
from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.kinds import MODELS_BY_KIND
from lokdhara.ids import derive_id
from lokdhara.images.models import Image, ImageReference, RefusedImageHost
from lokdhara.schemas import ItemKind


@dataclass
class ImageCollector:
    """Collects the images of one item, and the hosts of those that are left out."""

    allowed_hosts: frozenset[str]
    source_urls_by_id: dict[str, str] = field(default_factory=dict)
    refused_hosts: set[str] = field(default_factory=set)

    def check_url(self, url: str) -> bool:
        """Return whether the host of `url` is allowed, and record it if it is not."""
        host = httpx.URL(url).host
        if host not in self.allowed_hosts:
            self.refused_hosts.add(host)
        return host in self.allowed_hosts

    def add_url(self, url: str) -> str:
        """Add a URL that passed `check_url`, and return its image id."""
        image_id = derive_id(url)
        self.source_urls_by_id[image_id] = url
        return image_id

    def add_url_if_allowed(self, url: str | None) -> str | None:
        return self.add_url(url) if url is not None and self.check_url(url) else None


async def register_images(
    session: AsyncSession,
    *,
    kind: ItemKind,
    item_id: str,
    images: ImageCollector,
    published_at: datetime,
    now: datetime,
) -> None:
    """Replace the item's image references and refused hosts. The caller has locked its row."""
    item_key = {"kind": kind, "item_id": item_id}
    await session.execute(delete(ImageReference).filter_by(**item_key))
    await session.execute(delete(RefusedImageHost).filter_by(**item_key))

    # Sorted, so that concurrent items with the same new images cannot deadlock.
    for image_id, source_url in sorted(images.source_urls_by_id.items()):
        # FOR KEY SHARE keeps the purge from deleting the row before the reference exists.
        lock_statement = (
            select(Image.id).where(Image.id == image_id).with_for_update(read=True, key_share=True)
        )
        if await session.scalar(lock_statement) is None:
            statement = insert(Image).values(
                id=image_id, source_url=source_url, published_at=published_at, next_attempt_at=now
            )
            await session.execute(statement.on_conflict_do_nothing())
        await session.execute(insert(ImageReference).values(**item_key, image_id=image_id))

    for host in images.refused_hosts:
        await session.execute(insert(RefusedImageHost).values(**item_key, host=host))


async def delete_unused_images(session: AsyncSession) -> int:
    """Delete the images that no stored item uses, and return their count."""
    for kind, item_model in MODELS_BY_KIND.items():
        for record_model in (ImageReference, RefusedImageHost):
            has_item = exists().where(item_model.id == record_model.item_id)
            await session.execute(delete(record_model).where(record_model.kind == kind, ~has_item))

    # SKIP LOCKED passes over the images that `register_images` is about to reference.
    unused_ids = (
        select(Image.id)
        .where(~exists().where(ImageReference.image_id == Image.id))
        .with_for_update(skip_locked=True)
    )
    result = await session.scalars(
        delete(Image).where(Image.id.in_(unused_ids)).returning(Image.id)
    )
    return len(result.all())
