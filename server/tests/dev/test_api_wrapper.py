import asyncio

import httpx
import pytest
from fastapi import FastAPI

from dev.apps import wrap_api

ORIGIN_HEADERS = {"Origin": "http://localhost:8081"}


@pytest.fixture
def ready_event():
    return asyncio.Event()


@pytest.fixture
async def client(ready_event):
    inner_app = FastAPI()
    inner_app.add_api_route("/{path:path}", lambda path: {"path": path})
    transport = httpx.ASGITransport(wrap_api(inner_app, ready_event=ready_event))
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        yield client


async def set_fault(client, **fields):
    (await client.put("/_dev/faults", json=fields)).raise_for_status()


async def test_status_fault_answers_paths_with_its_prefix(client):
    await set_fault(client, pathPrefix="/weather", status=503)

    assert (await client.get("/weather/del")).status_code == 503


async def test_fault_leaves_other_paths_to_the_wrapped_app(client):
    await set_fault(client, pathPrefix="/weather", status=503)

    assert (await client.get("/articles")).json() == {"path": "articles"}


async def test_delay_fault_ends_with_the_normal_response(client):
    await set_fault(client, pathPrefix="/weather", delayMs=10)

    response = await client.get("/weather")

    assert response.json() == {"path": "weather"}


async def test_clearing_faults_ends_a_delay_in_progress(client):
    await set_fault(client, pathPrefix="/weather", delayMs=600_000)
    request_task = asyncio.create_task(client.get("/weather"))
    await asyncio.wait([request_task], timeout=0.05)
    assert not request_task.done()

    await client.delete("/_dev/faults")

    assert (await asyncio.wait_for(request_task, timeout=30)).status_code == 200


async def test_longest_matching_prefix_wins(client):
    await set_fault(client, pathPrefix="/weather/del", status=404)
    await set_fault(client, pathPrefix="/weather", status=503)

    assert (await client.get("/weather/del")).status_code == 404


async def test_second_fault_on_a_prefix_replaces_the_first(client):
    await set_fault(client, pathPrefix="/weather", status=503)
    await set_fault(client, pathPrefix="/weather", status=429)

    assert (await client.get("/weather")).status_code == 429


async def test_fault_on_the_root_prefix_can_be_cleared(client):
    await set_fault(client, pathPrefix="/", status=500)

    await client.delete("/_dev/faults")

    assert (await client.get("/articles")).status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        {"pathPrefix": "weather", "status": 503},
        {"pathPrefix": "/weather", "status": 204},
        {"pathPrefix": "/weather", "delayMs": -1},
        {"pathPrefix": "/weather", "delay": 100},
    ],
)
async def test_invalid_fault_returns_422(client, body):
    assert (await client.put("/_dev/faults", json=body)).status_code == 422


async def test_fault_response_allows_cross_origin_reads(client):
    await set_fault(client, pathPrefix="/weather", status=503)

    response = await client.get("/weather", headers=ORIGIN_HEADERS)

    assert response.headers["Access-Control-Allow-Origin"] == "*"


async def test_exposes_the_headers_that_the_app_reads(client):
    response = await client.get("/articles", headers=ORIGIN_HEADERS)

    assert response.headers["Access-Control-Expose-Headers"] == "Date, ETag, Retry-After"


async def test_exposes_resource_timing(client):
    assert (await client.get("/images/1")).headers["Timing-Allow-Origin"] == "*"


async def test_readiness_is_503_while_content_loads(client):
    assert (await client.get("/_dev/ready")).status_code == 503


async def test_readiness_is_200_after_content_loads(client, ready_event):
    ready_event.set()

    assert (await client.get("/_dev/ready")).status_code == 200
