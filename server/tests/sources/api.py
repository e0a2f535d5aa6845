"""Reads the result of an import through the HTTP API."""


async def list_articles(client, **query):
    return (await client.get("/articles", params=query)).json()["items"]


async def list_titles(client, **query):
    return [article["title"] for article in await list_articles(client, **query)]


async def fetch_only_article(client, **query):
    [article] = await list_articles(client, **query)
    return (await client.get(f"/articles/{article['id']}")).json()


async def fetch_source_status(publish_client):
    [status] = (await publish_client.get("/publish/status")).json()["sources"]
    return status
