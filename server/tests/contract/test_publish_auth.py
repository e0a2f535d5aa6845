import pytest

from tests.contract.operations import PUBLISH_ROUTES, fill_path


@pytest.mark.parametrize(("method", "path"), PUBLISH_ROUTES)
@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": f"Bearer {'x' * 35}"}], ids=["missing", "wrong"]
)
async def test_every_publish_route_requires_the_token(client, method, path, headers):
    response = await client.request(method, fill_path(path), headers=headers, json={})

    assert response.status_code == 401


@pytest.mark.parametrize("template", ["Bearer", "Bearer {token}x", "Basic {token}", "Bearer टोकन"])
async def test_malformed_authorization_gives_401(client, settings, template):
    authorization = template.format(token=settings.publish_token.get_secret_value()).encode()

    response = await client.get("/publish/status", headers={"Authorization": authorization})

    assert response.status_code == 401


async def test_every_token_is_refused_when_publish_token_is_unset(publish_client, settings):
    settings.publish_token = None

    assert (await publish_client.get("/publish/status")).status_code == 401
