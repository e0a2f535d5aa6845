"""Stand-in content system: feeds, images, and the web page behind each item's link."""

import hashlib
from typing import Annotated

from fastapi import APIRouter, Header, HTTPException, Response, status
from fastapi.responses import FileResponse, HTMLResponse

from dev.artwork.illustrations import IMAGE_DIRECTORY
from dev.content.catalog import Catalog
from dev.content.rendering import render_feed, render_page
from lokdhara.schemas import Language


def create_content_router(catalog: Catalog) -> APIRouter:
    router = APIRouter()
    feeds = {feed.source_id: feed for feed in catalog.feeds}
    samples = {(sample.lang, sample.collection, sample.slug): sample for sample in catalog.samples}
    image_paths = {path.stem: path for path in IMAGE_DIRECTORY.glob("*.webp")}

    @router.get("/feeds/{source_id}.xml")
    def get_feed(source_id: str, if_none_match: Annotated[str, Header()] = "") -> Response:
        feed = feeds.get(source_id)
        if feed is None:
            raise HTTPException(status.HTTP_404_NOT_FOUND, f"Unknown source_id {source_id!r}")
        document = render_feed(catalog, feed).encode()
        headers = {"ETag": f'"{hashlib.sha256(document).hexdigest()}"'}
        if if_none_match == headers["ETag"]:
            return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
        media_type = f"application/{feed.format}+xml; charset=utf-8"
        return Response(document, media_type=media_type, headers=headers)

    @router.get("/pages/{lang}/{collection}/{slug}")
    def get_page(lang: Language, collection: str, slug: str) -> Response:
        sample = samples.get((lang, collection, slug))
        if sample is None:
            raise HTTPException(status.HTTP_404_NOT_FOUND, f"No slug {slug!r} in {collection!r}")
        return HTMLResponse(render_page(catalog, sample))

    @router.get("/images/{scene}.webp")
    def get_image(scene: str) -> Response:
        if scene not in image_paths:
            raise HTTPException(status.HTTP_404_NOT_FOUND, f"Unknown scene {scene!r}")
        return FileResponse(image_paths[scene], media_type="image/webp")

    return router
