import json
import subprocess

from tests.processes import SCRIPTS_DIRECTORY
from tests.sources.feed_documents import build_item, build_rss


def run_preview(file_or_url, *options):
    command = [SCRIPTS_DIRECTORY / "lokdhara", "preview-feed", file_or_url, *options]
    return subprocess.run(command, capture_output=True, text=True, check=False)


def test_prints_item_of_any_age_with_publish_field_names(tmp_path):
    path = tmp_path / "feed.xml"
    item_xml = build_item(title="नहर", pubDate="28 Mar 2020 10:00 IST", content="<b>पानी</b>")
    path.write_text(build_rss(item_xml))

    result = run_preview(path, "--kind", "article", "--lang", "hi")

    article = json.loads(result.stdout)
    assert article.pop("id")
    assert article == {
        "lang": "hi",
        "categoryId": "preview",
        "title": "नहर",
        "bodyHtml": "<p><strong>पानी</strong></p>",
        "publishedAt": "2020-03-28T04:30:00Z",
        "shareUrl": "https://news.example/2026/canal/",
        "summary": "",
        "imageUrl": None,
        "imageAlt": None,
        "correctionNote": None,
        "isExcerpt": False,
    }


def test_lists_skipped_item_of_url_on_stderr(http_server):
    url = http_server.set_reply("/feed", body=build_rss(build_item(guid="clip-7")))

    result = run_preview(url, "--kind", "video", "--lang", "en")

    assert (result.returncode, result.stdout) == (0, "")
    assert result.stderr.startswith("Skipped clip-7: no playable stream")


def test_fails_with_cause_for_html_page(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_text("<html><body>Maintenance</body></html>")

    result = run_preview(path)

    assert result.returncode == 1
    assert result.stderr == f"Cannot read {path}: expected RSS or Atom, received an HTML page\n"
