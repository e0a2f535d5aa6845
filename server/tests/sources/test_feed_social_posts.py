from tests.sources.feed_documents import build_item, read_item


def read_post(**elements):
    return read_item(build_item(**elements), kind="social")


def test_reads_item_without_title_and_with_at_guid():
    post = read_post(
        title=None,
        guid="at://did:plc:example/app.bsky.feed.post/7",
        link="https://social.example/post/7",
        description="Polls are open.",
    )

    assert (post.text, post.url) == ("Polls are open.", "https://social.example/post/7")


def test_keeps_line_breaks():
    assert read_post(description="Polls are open.&#xA;#Vote").text == "Polls are open.\n#Vote"


def test_uses_title_without_description():
    assert read_post(title="Polls are open.").text == "Polls are open."


def test_takes_image_from_description():
    post = read_post(description='<![CDATA[<p>Queue</p><img src="/queue.jpg">]]>')

    assert post.image_url == "https://news.example/queue.jpg"
