from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from lokdhara.schemas import BLANK_TO_NONE, CLEAN_TEXT, ApiModel, ItemId, Language, UtcDatetime

MAX_ALERT_TITLE_LENGTH = 300

AlertTitle = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_ALERT_TITLE_LENGTH), CLEAN_TEXT
]
DeviceToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_:-]{1,512}$")]
DevicePlatform = Literal["android", "ios"]


class Alert(ApiModel):
    id: str
    article_id: str
    lang: Language
    title: str
    published_at: UtcDatetime = Field(
        description="The time of the first PUT, or the end of the article's embargo if later."
    )
    expires_at: UtcDatetime


class AlertInput(ApiModel):
    article_id: ItemId
    title: Annotated[AlertTitle | None, BLANK_TO_NONE] = Field(
        default=None, description="Default: the article's title."
    )
    expires_at: Annotated[UtcDatetime | None, BLANK_TO_NONE] = Field(
        default=None,
        description="Default: 6 hours after the alert's publishedAt. A past time cancels it.",
    )


class DeviceInput(ApiModel):
    token: DeviceToken
    lang: Language
    platform: DevicePlatform
