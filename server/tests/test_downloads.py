import gzip

import pytest

from lokdhara.downloads import DownloadError, download_url

LIMITS = {"max_bytes": 1000, "timeout_seconds": 10}


async def test_returns_the_url_and_body_after_a_redirect(http_client, http_server):
    final_url = http_server.set_reply("/new", body="feed")
    url = http_server.set_reply("/old", status=301, headers={"Location": "/new"})

    download = await download_url(http_client, url, **LIMITS)

    assert (download.url, download.content) == (final_url, b"feed")


async def test_raise_for_status_names_the_status(http_client, http_server):
    download = await download_url(http_client, http_server.set_reply("/", status=429), **LIMITS)

    with pytest.raises(DownloadError, match="HTTP status 429"):
        download.raise_for_status()


async def test_check_url_prevents_the_request_to_a_redirect_target(http_client, http_server):
    url = http_server.set_reply("/public", status=302, headers={"Location": "/private"})

    def refuse_private_path(url):
        if url.path == "/private":
            raise DownloadError("refused")

    with pytest.raises(DownloadError, match="refused"):
        await download_url(http_client, url, check_url=refuse_private_path, **LIMITS)
    assert [request.path for request in http_server.requests] == ["/public"]


@pytest.mark.parametrize(
    ("reply", "expected_message"),
    [
        ({"body": b"x" * 1001}, "exceeds 1000 bytes"),
        (
            {"body": gzip.compress(b"x" * 1001), "headers": {"Content-Encoding": "gzip"}},
            "exceeds 1000 bytes",
        ),
        ({"body": b"not gzip", "headers": {"Content-Encoding": "gzip"}}, "DecodingError"),
        ({"headers": {"Content-Encoding": "br"}}, "'br' was not requested"),
        ({"status": 302, "headers": {"Location": "/"}}, "more than 5 redirects"),
        ({"status": 302, "headers": {"Location": "http://127.0.0.1:65536/"}}, "not a valid http"),
        ({"resets_connection": True}, "ReadError|RemoteProtocolError"),
    ],
)
async def test_error_names_the_cause(http_client, http_server, reply, expected_message):
    with pytest.raises(DownloadError, match=expected_message):
        await download_url(http_client, http_server.set_reply("/", **reply), **LIMITS)


async def test_timeout_covers_a_body_that_arrives_slowly(http_client, http_server):
    url = http_server.set_reply("/", body="x" * 500, byte_delay_seconds=0.02)

    with pytest.raises(DownloadError, match=r"timeout after 0\.1 seconds"):
        await download_url(http_client, url, max_bytes=1000, timeout_seconds=0.1)
