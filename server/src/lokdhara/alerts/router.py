from datetime import timedelta

from fastapi import APIRouter, status

from lokdhara.alerts.devices import delete_device, upsert_device
from lokdhara.alerts.queries import find_alertable_article, list_active_alerts, upsert_alert
from lokdhara.alerts.schemas import Alert, AlertInput, DeviceInput, DeviceToken
from lokdhara.auth import create_publish_router
from lokdhara.dependencies import (
    ClientAddressDependency,
    ItemIdPath,
    NowDependency,
    ReadSessionDependency,
    ResourcesDependency,
    SessionDependency,
)
from lokdhara.errors import create_field_error, describe_errors
from lokdhara.rate_limits import RateLimit
from lokdhara.schemas import Language

# Mobile carriers put many readers behind one address.
REGISTRATION_RATE_LIMIT = RateLimit(name="POST /devices", max_count=1000, period=timedelta(hours=1))

router = APIRouter(tags=["alerts"])
publish_router = create_publish_router()


@router.get("/alerts")
async def list_alerts(
    session: ReadSessionDependency, now: NowDependency, lang: Language = "en"
) -> list[Alert]:
    """List the 20 newest unexpired alerts whose article is public."""
    return await list_active_alerts(session, lang=lang, now=now)


@router.post(
    "/devices", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(413, 429)
)
async def register_device(
    device: DeviceInput,
    session: SessionDependency,
    resources: ResourcesDependency,
    client_address: ClientAddressDependency,
    now: NowDependency,
) -> None:
    """Register a device for alerts, or update its language."""
    resources.rate_limiter.enforce_limit(REGISTRATION_RATE_LIMIT, key=client_address, now=now)
    await upsert_device(session, device=device, now=now)


@router.delete("/devices/{token}", status_code=status.HTTP_204_NO_CONTENT)
async def unregister_device(token: DeviceToken, session: SessionDependency) -> None:
    """Remove a registration. An unknown token also answers 204."""
    await delete_device(session, token=token)


@publish_router.put("/alerts/{id}")
async def publish_alert(
    alert_id: ItemIdPath, alert: AlertInput, session: SessionDependency, now: NowDependency
) -> Alert:
    """Create or replace an alert. One for an embargoed article is held until the embargo ends."""
    article = await find_alertable_article(session, article_id=alert.article_id, now=now)
    if article is None:
        raise create_field_error(
            field_name="articleId",
            message=f"article '{alert.article_id}' is unknown, withdrawn or expired",
        )
    return await upsert_alert(
        session,
        alert_id=alert_id,
        article=article,
        title=alert.title,
        expires_at=alert.expires_at,
        now=now,
    )
