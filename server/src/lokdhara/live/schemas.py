from typing import Literal

from pydantic import Field

from lokdhara.schemas import ApiModel

LiveStreamKind = Literal["video", "audio"]


class LiveStream(ApiModel):
    kind: LiveStreamKind
    title: str
    url: str = Field(description="The adaptive HLS playlist.")
    lowest_variant_url: str = Field(description="Root-relative path of the playlist to start on.")
