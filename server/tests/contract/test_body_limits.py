import pytest

from tests.contract.operations import OPERATIONS, PUBLISH_ROUTES, fill_path

PUBLIC_LIMIT = 16 * 1024
PUBLISH_LIMIT = 2 * 1024 * 1024
ROUTE_LIMITS = [
    (method, fill_path(path), PUBLISH_LIMIT if (method, path) in PUBLISH_ROUTES else PUBLIC_LIMIT)
    for (method, path), operation in OPERATIONS.items()
    if "requestBody" in operation
]


@pytest.mark.parametrize(("method", "path", "limit"), ROUTE_LIMITS)
async def test_body_past_the_limit_gives_413_naming_it(publish_client, method, path, limit):
    response = await publish_client.request(method, path, content=b"{}".ljust(limit + 1))

    assert response.status_code == 413
    assert response.json() == {"detail": f"The request body exceeds {limit} bytes"}


@pytest.mark.parametrize(("method", "path", "limit"), ROUTE_LIMITS)
async def test_body_at_the_limit_reaches_validation(publish_client, method, path, limit):
    response = await publish_client.request(method, path, content=b"{}".ljust(limit))

    assert response.status_code == 422


async def test_endless_chunked_body_gives_413(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert (await client.post("/feedback", content=generate_chunks())).status_code == 413


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff\xfe\xfd",
        b"[" * 10_000,
        b'{"lang": "\\ud800"}',
        b'{"token": NaN}',
        b"9" * 10_000,
    ],
    ids=["truncated", "not-utf8", "deep", "lone-surrogate", "nan", "huge-integer"],
)
async def test_malformed_json_is_a_client_error(client, body):
    response = await client.post(
        "/devices", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error
