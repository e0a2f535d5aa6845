"""Errors of the importers. Their messages appear in `GET /publish/status`."""


class SourceError(Exception):
    """The source could not be read. The poll stops and the next one retries."""


class InvalidItemError(ValueError):
    """One item cannot be imported. The poll skips it and continues."""
