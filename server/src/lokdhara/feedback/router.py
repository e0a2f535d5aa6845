from datetime import timedelta

from fastapi import APIRouter, status

from lokdhara.dependencies import (
    ClientAddressDependency,
    NowDependency,
    ResourcesDependency,
    SessionDependency,
)
from lokdhara.errors import describe_errors
from lokdhara.feedback.queries import store_feedback
from lokdhara.feedback.schemas import FeedbackInput, FeedbackReceipt
from lokdhara.rate_limits import RateLimit

# Mobile carriers put many readers behind one address.
FEEDBACK_RATE_LIMIT = RateLimit(name="POST /feedback", max_count=60, period=timedelta(hours=1))

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=status.HTTP_202_ACCEPTED, responses=describe_errors(413, 429))
async def submit_feedback(
    feedback: FeedbackInput,
    session: SessionDependency,
    resources: ResourcesDependency,
    client_address: ClientAddressDependency,
    now: NowDependency,
) -> FeedbackReceipt:
    """Store a reader's message. The worker mails it afterwards."""
    resources.rate_limiter.enforce_limit(FEEDBACK_RATE_LIMIT, key=client_address, now=now)
    await store_feedback(session, feedback=feedback, now=now)
    return FeedbackReceipt(id=feedback.id)
