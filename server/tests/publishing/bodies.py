"""Valid bodies for the publish routes. Keyword arguments override fields."""

from datetime import timedelta

from tests.clock import NOW

PAST_TIME = (NOW - timedelta(hours=1)).isoformat()
FUTURE_TIME = (NOW + timedelta(hours=1)).isoformat()


def build_category(**fields):
    return {"section": "read", "lang": "en", "name": "Science", "order": 3, **fields}


def build_article(**fields):
    return {
        "lang": "en",
        "categoryId": "national",
        "title": "Monsoon reaches Kerala",
        "bodyHtml": "<p>Rain arrived two days early.</p>",
        "publishedAt": PAST_TIME,
        "shareUrl": "https://news.example/monsoon",
        **fields,
    }


def build_video(**fields):
    return {
        "lang": "en",
        "categoryId": "bulletins",
        "title": "Evening bulletin",
        "description": "The day's main stories.",
        "streamUrl": "https://media.example/bulletin/master.m3u8",
        "durationSec": 90,
        "publishedAt": PAST_TIME,
        "shareUrl": "https://news.example/bulletin",
        **fields,
    }


def build_social_post(**fields):
    return {
        "account": "en",
        "text": "Polling has begun.",
        "postedAt": PAST_TIME,
        "url": "https://social.example/posts/1",
        **fields,
    }


def get_field_errors(response):
    """Return a 422 response's messages by field name."""
    assert response.status_code == 422
    return {detail["loc"][1]: detail["msg"] for detail in response.json()["detail"]}
