"""All writes of categories, articles, videos and social posts.

The publish routes and the importers call the same functions. None of them commits, and an upsert
never lifts a withdrawal.
"""

from lokdhara.publishing.articles import normalize_article, upsert_article
from lokdhara.publishing.categories import upsert_category
from lokdhara.publishing.errors import InvalidFieldError
from lokdhara.publishing.schemas import (
    ArticleInput,
    CategoryInput,
    SocialPostInput,
    UpsertResult,
    VideoInput,
)
from lokdhara.publishing.social_posts import upsert_social_post
from lokdhara.publishing.videos import upsert_video
from lokdhara.publishing.withdrawals import restore_item, withdraw_item

__all__ = [
    "ArticleInput",
    "CategoryInput",
    "InvalidFieldError",
    "SocialPostInput",
    "UpsertResult",
    "VideoInput",
    "normalize_article",
    "restore_item",
    "upsert_article",
    "upsert_category",
    "upsert_social_post",
    "upsert_video",
    "withdraw_item",
]
