from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from lokdhara.dependencies import ReadSessionDependency
from lokdhara.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: ReadSessionDependency, response: Response) -> Health:
    """200 if the database answers, otherwise 503."""
    await session.execute(select(1))
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
