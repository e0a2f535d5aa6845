from pydantic import ValidationError


def format_error(error: Exception) -> str:
    """Return a one-line message, with the field names if `error` is a ValidationError."""
    if isinstance(error, ValidationError):
        return "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
    return str(error)
