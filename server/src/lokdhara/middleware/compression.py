import gzip
import re
from collections.abc import Callable
from functools import lru_cache, partial

import brotli

# In order of preference.
COMPRESSORS: dict[str, Callable[[bytes], bytes]] = {
    "br": partial(brotli.compress, quality=5, lgwin=18),
    "gzip": partial(gzip.compress, compresslevel=4, mtime=0),
}

_ZERO_QUALITY = re.compile(r"q=0(\.0*)?")


@lru_cache(maxsize=64)
def select_encoding(accept_encoding: bytes) -> str | None:
    """Return the first key of COMPRESSORS that an Accept-Encoding header allows."""
    accepted_encodings = set()
    for entry in accept_encoding.decode("latin-1").lower().split(","):
        encoding, _, quality = entry.partition(";")
        if not _ZERO_QUALITY.fullmatch(quality.strip()):
            accepted_encodings.add(encoding.strip())
    return next((encoding for encoding in COMPRESSORS if encoding in accepted_encodings), None)
