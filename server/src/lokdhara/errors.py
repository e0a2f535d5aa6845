"""Error responses. Routes raise HTTPException and declare its status with `describe_errors`."""

from typing import Any

from fastapi import Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from lokdhara.schemas import ApiModel, clean_text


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
