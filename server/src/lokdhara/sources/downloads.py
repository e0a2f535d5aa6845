from collections.abc import Mapping

import httpx

from lokdhara.downloads import Download, download_url

MAX_RESPONSE_BYTES = 20 * 1024 * 1024
TIMEOUT_SECONDS = 60


async def download_source_url(
    client: httpx.AsyncClient, url: str, *, headers: Mapping[str, str] | None = None
) -> Download:
    return await download_url(
        client, url, max_bytes=MAX_RESPONSE_BYTES, timeout_seconds=TIMEOUT_SECONDS, headers=headers
    )
