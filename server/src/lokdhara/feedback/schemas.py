from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from lokdhara.schemas import CLEAN_TEXT, ApiModel

MIN_MESSAGE_LENGTH = 10
MAX_MESSAGE_LENGTH = 1000
MAX_EMAIL_LENGTH = 254
MAX_CLIENT_DETAIL_LENGTH = 200

# A pattern instead of EmailStr, so that the app can apply the same check while offline. It admits
# no character that a mail header would have to quote or could decode.
EMAIL_PATTERN = r"^[A-Za-z0-9_%+'-]+(\.[A-Za-z0-9_%+'-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+$"

FeedbackType = Literal["suggestion", "bug"]
Message = Annotated[
    str, StringConstraints(min_length=MIN_MESSAGE_LENGTH, max_length=MAX_MESSAGE_LENGTH), CLEAN_TEXT
]
ReplyEmail = Annotated[
    str, StringConstraints(max_length=MAX_EMAIL_LENGTH, pattern=EMAIL_PATTERN), CLEAN_TEXT
]
ClientDetail = Annotated[str, StringConstraints(max_length=MAX_CLIENT_DETAIL_LENGTH), CLEAN_TEXT]


class FeedbackInput(ApiModel):
    id: UUID = Field(description="The draft's id. A repeated id stores nothing.")
    type: FeedbackType
    message: Message = Field(description="Counted in code points, without surrounding whitespace.")
    reply_email: ReplyEmail | None = None
    app_version: ClientDetail
    device: ClientDetail


class FeedbackReceipt(ApiModel):
    id: UUID
