async def fetch_search_page(client, query, *, path="/search/articles", **parameters):
    response = await client.get(path, params={"q": query, **parameters})
    assert response.status_code == 200
    return response.json()


async def search_titles(client, query, **parameters):
    page = await fetch_search_page(client, query, **parameters)
    return [item["title"] for item in page["items"]]
