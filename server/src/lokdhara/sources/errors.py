"""Errors of the importers. Their messages appear in `GET /publish/status`."""

from pydantic import ValidationError


class SourceError(Exception):
    """The source could not be read. The poll stops and the next one retries."""


class InvalidItemError(ValueError):
    """One item cannot be imported. The poll skips it and continues."""


def describe_error(error: Exception) -> str:
    """Return a one-line message, with the field names if `error` is a ValidationError."""
    if isinstance(error, ValidationError):
        return "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
    return str(error)
