import asyncio
from dataclasses import dataclass, field

import httpx
import pytest
from starlette.responses import Response

from lokdhara.middleware.response_cache import ResponseCacheMiddleware

TTL_SECONDS = 2
MAX_BYTES = 20_000


@dataclass
class StubRoute:
    """An ASGI app that records its calls. It also holds the middleware's time."""

    status: int = 200
    body: bytes = "समाचार ".encode() * 100
    headers: dict = field(default_factory=dict)
    error: Exception | None = None
    duration_seconds: float = 0
    time: float = 0
    scopes: list = field(default_factory=list)

    async def __call__(self, scope, receive, send):
        self.scopes.append(scope)
        await asyncio.sleep(0.01)
        self.time += self.duration_seconds
        if self.error:
            raise self.error
        await Response(self.body, self.status, self.headers)(scope, receive, send)


@pytest.fixture
def route():
    return StubRoute()


def create_client(route, root_path=""):
    app = ResponseCacheMiddleware(
        route, ttl_seconds=TTL_SECONDS, max_bytes=MAX_BYTES, timer=lambda: route.time
    )
    transport = httpx.ASGITransport(app, root_path=root_path)
    return httpx.AsyncClient(transport=transport, base_url=f"http://api.test{root_path}")


@pytest.fixture
def client(route):
    return create_client(route)


@pytest.mark.parametrize(
    ("status", "expected_call_count"), [(200, 1), (404, 1), (410, 1), (307, 2), (422, 2), (503, 2)]
)
async def test_reuses_only_cacheable_statuses(client, route, status, expected_call_count):
    route.status = status

    await client.get("/articles")
    response = await client.get("/articles")

    assert (response.status_code, len(route.scopes)) == (status, expected_call_count)


async def test_serves_the_new_body_after_the_ttl(client, route):
    await client.get("/articles")
    route.body = b"corrected"
    route.time += TTL_SECONDS

    assert (await client.get("/articles")).content == b"corrected"


async def test_ttl_includes_the_duration_of_the_route(client, route):
    route.duration_seconds = TTL_SECONDS

    await client.get("/articles")
    await client.get("/articles")

    assert len(route.scopes) == 2


async def test_query_string_is_part_of_the_key(client, route):
    await client.get("/articles?lang=en")
    await client.get("/articles?lang=hi")

    assert len(route.scopes) == 2


@pytest.mark.parametrize("root_path", ["", "/api"])
@pytest.mark.parametrize(("method", "path"), [("POST", "/feedback"), ("GET", "/publish/status")])
async def test_bypasses_writes_and_publish_routes(route, root_path, method, path):
    client = create_client(route, root_path)

    await client.request(method, path)
    await client.request(method, path)

    assert len(route.scopes) == 2


async def test_does_not_store_a_no_store_response(client, route):
    route.headers = {"Cache-Control": "no-store"}

    await client.get("/health")
    await client.get("/health")

    assert len(route.scopes) == 2


async def test_route_receives_no_request_headers(client, route):
    await client.get("/articles", headers={"Cookie": "reader=1"})

    assert route.scopes[0]["headers"] == []


@pytest.mark.parametrize(
    ("status", "headers", "expected"),
    [
        (200, {}, "public, max-age=0, s-maxage=3"),
        (200, {"Cache-Control": "public, max-age=86400"}, "public, max-age=86400"),
        (503, {}, "no-store"),
    ],
)
async def test_cache_control(client, route, status, headers, expected):
    route.status, route.headers = status, headers

    assert (await client.get("/articles")).headers["Cache-Control"] == expected


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip, br", "br"), ("GZIP", "gzip"), ("br; q=0, gzip;q=0.5", "gzip"), ("identity", None)],
)
async def test_compresses_with_an_accepted_encoding(
    client, route, accept_encoding, expected_encoding
):
    await client.get("/articles", headers={"Accept-Encoding": "br"})

    response = await client.get("/articles", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.headers["Vary"] == "Accept-Encoding"
    assert int(response.headers["Content-Length"]) == response.num_bytes_downloaded
    assert response.content == route.body


async def test_does_not_compress_an_image(client, route):
    route.headers = {"Content-Type": "image/webp"}

    assert "Content-Encoding" not in (await client.get("/images/rain")).headers


@pytest.mark.parametrize("template", ["{etag}", '"other", {etag}', "*"])
async def test_matching_if_none_match_gives_304(client, template):
    etag = (await client.get("/articles")).headers["ETag"]

    response = await client.get("/articles", headers={"If-None-Match": template.format(etag=etag)})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize(("suffix", "expected_status"), [(b"", 304), (b"correction", 200)])
async def test_etag_changes_only_with_the_body(client, route, suffix, expected_status):
    etag = (await client.get("/articles")).headers["ETag"]
    route.body += suffix
    route.time += TTL_SECONDS

    response = await client.get("/articles", headers={"If-None-Match": etag})

    assert response.status_code == expected_status


async def test_concurrent_misses_share_one_call(client, route):
    responses = await asyncio.gather(*(client.get("/articles/breaking") for _ in range(50)))

    assert {response.content for response in responses} == {route.body}
    assert len(route.scopes) == 1


async def test_cancelling_the_first_request_does_not_fail_the_second(client):
    first, second = (asyncio.create_task(client.get("/articles")) for _ in range(2))
    await asyncio.sleep(0)

    first.cancel()

    assert (await second).status_code == 200


async def test_exception_is_not_cached(client, route):
    route.error = RuntimeError("defect")
    with pytest.raises(RuntimeError):
        await client.get("/articles")
    route.error = None

    assert (await client.get("/articles")).status_code == 200


async def test_long_urls_count_towards_the_size_limit(client, route):
    urls = [f"/articles?padding={letter * (MAX_BYTES // 2)}" for letter in "aba"]

    for url in urls:
        await client.get(url)

    assert len(route.scopes) == 3


async def test_serves_a_body_larger_than_the_cache(client, route):
    route.body = b"x" * 2 * MAX_BYTES

    response = await client.get("/articles", headers={"Accept-Encoding": "identity"})

    assert response.content == route.body
