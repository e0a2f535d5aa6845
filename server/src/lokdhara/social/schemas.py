from datetime import datetime

from pydantic import Field

from lokdhara.schemas import ApiModel, Language


class SocialPost(ApiModel):
    id: str
    account: Language
    text: str = Field(description="Plain text with line breaks. Empty only beside an image.")
    image_url: str | None = Field(description="A root-relative path.")
    posted_at: datetime
    url: str
