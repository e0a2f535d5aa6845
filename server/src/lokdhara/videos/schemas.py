from pydantic import Field

from lokdhara.content.schemas import ListItem


class VideoListItem(ListItem):
    thumb_url: str | None = Field(description="A root-relative path.")
    duration_sec: int
    view_count: int = Field(description="Views since publication.")


class Video(VideoListItem):
    description: str
    stream_url: str
    share_url: str
