from fastapi import APIRouter, status

from lokdhara.content.cursors import CursorDependency
from lokdhara.content.handlers import record_count_event, require_public_item
from lokdhara.content.queries import fetch_category_page, fetch_ranking
from lokdhara.dependencies import (
    ClientAddressDependency,
    ItemIdPath,
    NowDependency,
    ReadSessionDependency,
    ResourcesDependency,
)
from lokdhara.errors import describe_errors
from lokdhara.schemas import ItemId, Language, Page
from lokdhara.videos import models
from lokdhara.videos.schemas import Video, VideoListItem

router = APIRouter(tags=["videos"])


@router.get("/videos")
async def list_videos(
    session: ReadSessionDependency,
    now: NowDependency,
    lang: Language = "en",
    category: ItemId | None = None,
    before: CursorDependency = None,
) -> Page[VideoListItem]:
    """Videos of the last 30 days, newest first. Without `category`, of every category."""
    return await fetch_category_page(
        session,
        model=models.Video,
        schema=VideoListItem,
        lang=lang,
        category_id=category,
        before=before,
        now=now,
    )


@router.get("/most-watched")
async def list_most_watched(
    session: ReadSessionDependency, now: NowDependency, lang: Language = "en"
) -> list[VideoListItem]:
    """The ten videos with the most views in the last 24 hours."""
    return await fetch_ranking(
        session, model=models.Video, schema=VideoListItem, lang=lang, now=now
    )


@router.get("/videos/{id}", responses=describe_errors(404, 410))
async def get_video(
    video_id: ItemIdPath, session: ReadSessionDependency, now: NowDependency
) -> Video:
    """404 if the video is unknown, embargoed or expired; 410 if it was withdrawn."""
    return await require_public_item(
        session, model=models.Video, schema=Video, item_id=video_id, now=now
    )


@router.post("/videos/{id}/views", status_code=status.HTTP_204_NO_CONTENT)
async def record_view(
    video_id: ItemIdPath, resources: ResourcesDependency, client_address: ClientAddressDependency
) -> None:
    """The status is 204 whether or not the view was counted."""
    await record_count_event(
        resources, model=models.Video, item_id=video_id, client_address=client_address
    )
