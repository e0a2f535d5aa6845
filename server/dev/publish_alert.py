"""Publishes a breaking alert through the API, as the newsroom's push console would."""

import secrets

import httpx

from lokdhara.alerts.schemas import Alert


class AlertNotPublishedError(Exception):
    """The message is one line for the terminal."""


async def publish_alert(
    client: httpx.AsyncClient, *, lang: str, article_id: str | None, title: str | None
) -> Alert:
    """Publish a new alert for `article_id`, or for the newest article in `lang`.

    `client` carries the API's base URL and the publish token.
    """
    try:
        article_id = article_id or await _fetch_newest_article_id(client, lang=lang)
        response = await client.put(
            f"/publish/alerts/dev-{secrets.token_hex(4)}",
            json={"articleId": article_id, "title": title},
        )
    except httpx.TransportError as error:
        raise AlertNotPublishedError(
            f"The API at {client.base_url} does not answer. Start it with `npm run dev`."
        ) from error
    _check_status(response)
    return Alert.model_validate(response.json())


async def _fetch_newest_article_id(client: httpx.AsyncClient, *, lang: str) -> str:
    response = await client.get("/articles", params={"lang": lang})
    _check_status(response)
    articles = response.json()["items"]
    if not articles:
        raise AlertNotPublishedError(f"The API has no article with lang '{lang}'.")
    return str(articles[0]["id"])


def _check_status(response: httpx.Response) -> None:
    if response.is_error:
        raise AlertNotPublishedError(f"The API answered {response.status_code}: {response.text}")
