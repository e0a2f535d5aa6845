from fastapi import APIRouter

from lokdhara.content.schemas import Withdrawal
from lokdhara.content.withdrawals import fetch_recent_withdrawals
from lokdhara.dependencies import NowDependency, ReadSessionDependency

router = APIRouter(tags=["withdrawals"])


@router.get("/withdrawals")
async def list_withdrawals(session: ReadSessionDependency, now: NowDependency) -> list[Withdrawal]:
    """Items withdrawn in the last 30 days that had been public, so that phones delete copies."""
    return await fetch_recent_withdrawals(session, now=now)
