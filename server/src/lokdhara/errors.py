"""Error responses. Routes raise HTTPException and declare its status with `describe_errors`."""

from typing import Any

import structlog
from fastapi import Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from lokdhara.schemas import ApiModel, clean_text

RETRY_AFTER_SECONDS = 1
# Connection exception, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    detail: str


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument for error statuses with an ErrorResponse body."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def create_field_error(
    *, field_name: str, message: str, location: str = "body"
) -> RequestValidationError:
    """Create a 422 error for a field that fails a check outside its model."""
    return RequestValidationError(
        [{"type": "value_error", "loc": (location, field_name), "msg": message}]
    )


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Answer 422 without echoing the input, which may be large or not encodable as JSON."""
    details = [
        {
            "type": detail["type"],
            "loc": [clean_text(part) if isinstance(part, str) else part for part in detail["loc"]],
            "msg": clean_text(detail["msg"]),
        }
        for detail in error.errors()
    ]
    return JSONResponse({"detail": details}, status.HTTP_422_UNPROCESSABLE_CONTENT)


async def handle_unavailable_database(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("database_unavailable", error=repr(error))
    return JSONResponse(
        {"detail": "The database is unavailable"},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
    )


async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
    """Answer 503 if a retry can succeed. Any other error is a defect and propagates."""
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
        return await handle_unavailable_database(request, error)
    raise error


EXCEPTION_HANDLERS: dict[int | type[Exception], Any] = {
    RequestValidationError: handle_validation_error,
    DBAPIError: handle_database_error,
    PoolTimeoutError: handle_unavailable_database,
    # asyncpg raises these two unwrapped. Outbound HTTP raises DownloadError instead.
    ConnectionError: handle_unavailable_database,
    TimeoutError: handle_unavailable_database,
}
