import httpx
from fastapi import APIRouter, HTTPException, Response, status
from fastapi.responses import RedirectResponse

from lokdhara.dependencies import ItemIdPath, NowDependency, ReadSessionDependency
from lokdhara.errors import describe_errors
from lokdhara.images import IMAGE_PATH_PREFIX
from lokdhara.images.hosts import ImageHostsDependency
from lokdhara.images.queries import find_public_image
from lokdhara.images.renditions import GALLERY_WIDTH, RenditionWidth

RENDITION_MAX_AGE_SECONDS = 24 * 60 * 60

router = APIRouter(tags=["images"])


@router.get(
    IMAGE_PATH_PREFIX + "{id}",
    response_class=Response,
    responses={
        200: {"content": {"image/webp": {}, "image/jpeg": {}}},
        302: {"description": "The renditions do not exist yet; Location is the source."},
        **describe_errors(404),
    },
)
async def get_image(
    image_id: ItemIdPath,
    session: ReadSessionDependency,
    image_hosts: ImageHostsDependency,
    now: NowDependency,
    width: RenditionWidth | None = None,
) -> Response:
    """WebP at most `width` pixels wide. Without `width`, a large JPEG for the gallery."""
    image = await find_public_image(
        session, image_id=image_id, max_width=width or GALLERY_WIDTH, now=now
    )
    if image is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"no public item uses image {image_id!r}")
    if image.rendition is not None:
        return Response(
            image.rendition.content,
            media_type=image.rendition.media_type,
            headers={"Cache-Control": f"public, max-age={RENDITION_MAX_AGE_SECONDS}"},
        )
    if httpx.URL(image.source_url).host not in image_hosts:
        raise HTTPException(
            status.HTTP_404_NOT_FOUND, f"the host of image {image_id!r} is not in IMAGE_HOSTS"
        )
    return RedirectResponse(
        image.source_url, status.HTTP_302_FOUND, headers={"Cache-Control": "no-store"}
    )
