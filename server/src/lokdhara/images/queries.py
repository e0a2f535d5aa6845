from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import and_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.kinds import MODELS_BY_KIND
from lokdhara.database import NOW_PARAMETER
from lokdhara.images.models import Image, ImageReference, ImageRendition


@dataclass(frozen=True)
class PublicImage:
    source_url: str
    # None until the worker has rendered the image.
    rendition: ImageRendition | None


_IS_USED_BY_PUBLIC_ITEM = or_(
    *(
        exists().where(
            ImageReference.image_id == Image.id,
            ImageReference.kind == kind,
            ImageReference.item_id == model.id,
            model.is_public(NOW_PARAMETER),
        )
        for kind, model in MODELS_BY_KIND.items()
    )
)
# Built once: constructing this statement takes longer than executing it.
_SELECT_PUBLIC_IMAGE = (
    select(Image.source_url, ImageRendition)
    .select_from(Image)
    .outerjoin(
        ImageRendition,
        and_(
            ImageRendition.image_id == Image.id, ImageRendition.max_width == bindparam("max_width")
        ),
    )
    .where(Image.id == bindparam("image_id"), _IS_USED_BY_PUBLIC_ITEM)
)


async def find_public_image(
    session: AsyncSession, *, image_id: str, max_width: int, now: datetime
) -> PublicImage | None:
    """Return the image unless every item that uses it is withdrawn, embargoed or expired."""
    parameters = {"image_id": image_id, "max_width": max_width, "now": now}
    row = (await session.execute(_SELECT_PUBLIC_IMAGE, parameters)).one_or_none()
    return None if row is None else PublicImage(*row)
