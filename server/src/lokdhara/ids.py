import base64
import hashlib

# Ids are sent in every list reply, and random characters do not compress.
DERIVED_ID_BYTES = 8


def derive_id(*parts: str) -> str:
    """Return a short, URL-safe id that depends only on `parts`."""
    digest = hashlib.sha256("\n".join(parts).encode(errors="surrogatepass")).digest()
    return base64.urlsafe_b64encode(digest[:DERIVED_ID_BYTES]).decode().rstrip("=")
