from uuid import uuid4

from tests.publishing.bodies import build_article


async def get_status(publish_client):
    return (await publish_client.get("/publish/status")).json()


async def test_reports_host_of_left_out_image(publish_client):
    body = build_article(imageUrl="https://cdn.example/a.jpg")
    await publish_client.put("/publish/articles/one", json=body)

    assert (await get_status(publish_client))["refusedImageHosts"] == ["cdn.example"]


async def test_omits_refused_host_once_it_is_allowed(publish_client, settings):
    body = build_article(imageUrl="https://cdn.example/a.jpg")
    await publish_client.put("/publish/articles/one", json=body)

    settings.image_hosts = frozenset({"cdn.example"})

    assert (await get_status(publish_client))["refusedImageHosts"] == []


async def test_counts_pending_images(publish_client):
    body = build_article(bodyHtml='<img src="/a.jpg"><img src="/b.jpg"><img src="/b.jpg">')
    await publish_client.put("/publish/articles/one", json=body)

    assert (await get_status(publish_client))["images"]["pendingCount"] == 2


async def test_counts_registered_devices(publish_client, client):
    await client.post("/devices", json={"token": str(uuid4()), "lang": "hi", "platform": "android"})

    assert (await get_status(publish_client))["registeredDeviceCount"] == 1


async def test_counts_unsent_mail(publish_client, client):
    feedback = {"type": "bug", "message": "The radio stops.", "appVersion": "1", "device": "Phone"}
    await client.post("/feedback", json={"id": str(uuid4()), **feedback})

    assert (await get_status(publish_client))["unsentMailCount"] == 1
