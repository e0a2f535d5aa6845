"""Resolution of the URLs that HTML attributes hold."""

import httpx
from pydantic import AnyHttpUrl

CONTACT_SCHEMES = ("mailto", "tel")
HTTP_SCHEMES = ("http", "https")


def resolve_http_url(reference: str, *, base_url: str) -> str | None:
    """Return `reference` as an absolute, percent-encoded http(s) URL, or None if it is not one."""
    reference = reference.strip()
    if not reference or reference.startswith("#"):
        return None
    try:
        url = httpx.URL(base_url).join(reference)
        # httpx accepts hosts and ports that browsers and the sanitiser refuse.
        AnyHttpUrl(str(url))
        return str(url) if url.host else None
    except (httpx.InvalidURL, ValueError):
        return None


def resolve_link_url(reference: str, *, base_url: str) -> str | None:
    """Return the target of a link that the app can open: http(s), mailto or tel."""
    scheme, _, address = reference.strip().partition(":")
    if address and scheme.lower() in CONTACT_SCHEMES:
        return f"{scheme.lower()}:{address}"
    return resolve_http_url(reference, base_url=base_url)
