from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from fastapi import HTTPException, status
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.auth import create_publish_router
from lokdhara.dependencies import (
    ItemIdPath,
    NowDependency,
    ReadSessionDependency,
    SessionDependency,
    SettingsDependency,
)
from lokdhara.errors import create_field_error, describe_errors
from lokdhara.images.hosts import ImageHostsDependency
from lokdhara.publishing.articles import upsert_article
from lokdhara.publishing.categories import delete_empty_category, upsert_category
from lokdhara.publishing.errors import CategoryInUseError, InvalidFieldError
from lokdhara.publishing.schemas import (
    ArticleInput,
    CategoryInput,
    SocialPostInput,
    UpsertResult,
    VideoInput,
)
from lokdhara.publishing.social_posts import upsert_social_post
from lokdhara.publishing.status import PublishStatus, fetch_publish_status
from lokdhara.publishing.videos import upsert_video
from lokdhara.publishing.withdrawals import restore_item, withdraw_item
from lokdhara.schemas import ItemKind

router = create_publish_router()


@router.put("/categories/{id}")
async def publish_category(
    category_id: ItemIdPath, category: CategoryInput, session: SessionDependency
) -> UpsertResult:
    """Create or replace a category."""
    with _convert_field_errors():
        return await upsert_category(session, category_id=category_id, category=category)


@router.delete("/categories/{id}", status_code=204, responses=describe_errors(404, 409))
async def delete_category(category_id: ItemIdPath, session: SessionDependency) -> None:
    """Delete a category that has no items."""
    try:
        was_deleted = await delete_empty_category(session, category_id=category_id)
    except CategoryInUseError as error:
        raise HTTPException(status.HTTP_409_CONFLICT, str(error)) from error
    if not was_deleted:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"no category has id {category_id!r}")


@router.put("/articles/{id}")
async def publish_article(
    article_id: ItemIdPath,
    article: ArticleInput,
    session: SessionDependency,
    image_hosts: ImageHostsDependency,
    now: NowDependency,
) -> UpsertResult:
    """Create or replace an article, and lift its withdrawal."""
    with _convert_field_errors():
        result = await upsert_article(
            session,
            article_id=article_id,
            article=article,
            image_hosts=image_hosts,
            origin="newsroom",
            now=now,
        )
    return await _lift_withdrawal(session, kind="article", result=result)


@router.delete("/articles/{id}", status_code=204, responses=describe_errors(404))
async def withdraw_article(
    article_id: ItemIdPath, session: SessionDependency, now: NowDependency
) -> None:
    """Withdraw an article. A later import does not restore it; a later PUT does."""
    await _withdraw_known_item(session, kind="article", item_id=article_id, now=now)


@router.put("/videos/{id}")
async def publish_video(
    video_id: ItemIdPath,
    video: VideoInput,
    session: SessionDependency,
    image_hosts: ImageHostsDependency,
    now: NowDependency,
) -> UpsertResult:
    """Create or replace a video, and lift its withdrawal."""
    with _convert_field_errors():
        result = await upsert_video(
            session,
            video_id=video_id,
            video=video,
            image_hosts=image_hosts,
            origin="newsroom",
            now=now,
        )
    return await _lift_withdrawal(session, kind="video", result=result)


@router.delete("/videos/{id}", status_code=204, responses=describe_errors(404))
async def withdraw_video(
    video_id: ItemIdPath, session: SessionDependency, now: NowDependency
) -> None:
    """Withdraw a video. A later import does not restore it; a later PUT does."""
    await _withdraw_known_item(session, kind="video", item_id=video_id, now=now)


@router.put("/social/{id}")
async def publish_social_post(
    post_id: ItemIdPath,
    post: SocialPostInput,
    session: SessionDependency,
    image_hosts: ImageHostsDependency,
    now: NowDependency,
) -> UpsertResult:
    """Create or replace a social post, and lift its withdrawal."""
    with _convert_field_errors():
        result = await upsert_social_post(
            session, post_id=post_id, post=post, image_hosts=image_hosts, origin="newsroom", now=now
        )
    return await _lift_withdrawal(session, kind="social", result=result)


@router.delete("/social/{id}", status_code=204, responses=describe_errors(404))
async def withdraw_social_post(
    post_id: ItemIdPath, session: SessionDependency, now: NowDependency
) -> None:
    """Withdraw a social post. A later import does not restore it; a later PUT does."""
    await _withdraw_known_item(session, kind="social", item_id=post_id, now=now)


@router.get("/status")
async def get_publish_status(
    session: ReadSessionDependency, settings: SettingsDependency
) -> PublishStatus:
    """The state of imports, image downloads, feedback mail and alert registrations."""
    return await fetch_publish_status(session, settings=settings)


@contextmanager
def _convert_field_errors() -> Iterator[None]:
    """Answer an InvalidFieldError with the same 422 body as a model's validation error."""
    try:
        yield
    except InvalidFieldError as error:
        raise create_field_error(field_name=error.field_name, message=error.reason) from error


async def _lift_withdrawal(
    session: AsyncSession, *, kind: ItemKind, result: UpsertResult
) -> UpsertResult:
    was_withdrawn = await restore_item(session, kind=kind, item_id=result.id, origin="newsroom")
    return result.model_copy(update={"outcome": "restored"}) if was_withdrawn else result


async def _withdraw_known_item(
    session: AsyncSession, *, kind: ItemKind, item_id: str, now: datetime
) -> None:
    outcome = await withdraw_item(session, kind=kind, item_id=item_id, origin="newsroom", now=now)
    if outcome == "unknown":
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"no {kind} item has id {item_id!r}")
