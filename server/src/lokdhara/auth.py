import secrets
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, status
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.types import Scope

from lokdhara.dependencies import SettingsDependency
from lokdhara.errors import describe_errors

PUBLISH_PREFIX = "/publish"

_bearer_scheme = HTTPBearer(auto_error=False, description="The server's PUBLISH_TOKEN.")


def is_publish_request(scope: Scope) -> bool:
    # Under uvicorn's --root-path, `path` starts with `root_path`.
    route_path: str = scope["path"].removeprefix(scope.get("root_path", ""))
    return route_path.startswith(PUBLISH_PREFIX)


async def require_publish_token(
    settings: SettingsDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> None:
    """Raise 401 unless PUBLISH_TOKEN is set and the request carries it."""
    if (
        settings.publish_token is None
        or credentials is None
        or not secrets.compare_digest(
            credentials.credentials.encode(), settings.publish_token.get_secret_value().encode()
        )
    ):
        raise HTTPException(
            status.HTTP_401_UNAUTHORIZED,
            "Authorization must be 'Bearer' followed by the server's PUBLISH_TOKEN",
            headers={"WWW-Authenticate": "Bearer"},
        )


def create_publish_router() -> APIRouter:
    """Create a router under /publish whose every route requires PUBLISH_TOKEN."""
    return APIRouter(
        prefix=PUBLISH_PREFIX,
        tags=["publish"],
        dependencies=[Depends(require_publish_token)],
        responses=describe_errors(401, 413),
    )
