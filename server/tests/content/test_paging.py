from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, update

from lokdhara.articles.models import Article
from tests.clock import NOW
from tests.factories import insert_article


async def get_page(client, path, **parameters):
    response = await client.get(path, params=parameters)
    page = response.raise_for_status().json()
    return [item["id"] for item in page["items"]], page["nextCursor"]


async def get_all_ids(client, path):
    all_ids, cursor = await get_page(client, path)
    while cursor is not None:
        ids, cursor = await get_page(client, path, before=cursor)
        all_ids += ids
    return all_ids


async def test_lists_newest_first(client, kind, insert_item):
    await insert_item(id="b-older", published_at=NOW - timedelta(hours=2))
    await insert_item(id="a-newer", published_at=NOW)

    assert await get_all_ids(client, kind.path) == ["a-newer", "b-older"]


@pytest.mark.parametrize(
    ("parameters", "expected_id"), [({}, "english"), ({"lang": "hi"}, "hindi")]
)
async def test_lists_one_language(client, kind, insert_item, parameters, expected_id):
    await insert_item(id="english", lang="en")
    await insert_item(id="hindi", lang="hi")

    assert await get_page(client, kind.path, **parameters) == ([expected_id], None)


async def test_filters_by_category(client, kind, insert_item):
    await insert_item(id="match", category_id="sports")
    await insert_item(id="budget", category_id="business")

    assert await get_page(client, kind.path, category="sports") == (["match"], None)


@pytest.mark.parametrize(("item_count", "has_cursor"), [(20, False), (21, True)])
async def test_page_has_a_cursor_only_past_20_items(
    client, kind, insert_item, item_count, has_cursor
):
    for _ in range(item_count):
        await insert_item()

    ids, cursor = await get_page(client, kind.path)

    assert (len(ids), cursor is not None) == (20, has_cursor)


async def test_cursor_stays_valid_when_its_item_is_withdrawn(client, session, kind, insert_item):
    for index in range(25):
        await insert_item(id=f"{index:02}", published_at=NOW)
    ids, cursor = await get_page(client, kind.path)
    await session.execute(update(kind.model).filter_by(id=ids[-1]).values(withdrawn_at=NOW))

    ids, _ = await get_page(client, kind.path, before=cursor)

    assert ids == ["04", "03", "02", "01", "00"]


@pytest.mark.parametrize("before", ["2026-03-14T09:30:00Z", "2026-03-14T15:00:00+05:30"])
async def test_iso_time_selects_strictly_older_items(client, kind, insert_item, before):
    await insert_item(id="equal", published_at=NOW)
    await insert_item(id="older", published_at=NOW - timedelta(microseconds=1))

    assert await get_page(client, kind.path, before=before) == (["older"], None)


@pytest.mark.parametrize(
    "before",
    [
        "yesterday",
        "12345",
        "2026-03-14T09:30:00",
        "2026-03-14T09:30:00Z_a\0",
        "0001-01-01T00:00+05:30",
    ],
)
async def test_invalid_cursor_gives_422_naming_the_parameter(client, before):
    response = await client.get("/articles", params={"before": before})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", "before"]


@st.composite
def draw_ages_by_id(draw):
    """Draw up to three pages of items, with ties and near-ties in their times."""
    item_count = draw(st.integers(0, 55))
    ids = st.text("aB0_-", min_size=1, max_size=5)
    ages = st.sampled_from([timedelta(0), timedelta(microseconds=1), timedelta(days=15)])
    return draw(st.dictionaries(ids, ages, min_size=item_count, max_size=item_count))


# The fixtures span all examples, so each example starts by deleting the previous one's rows.
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(ages_by_id=draw_ages_by_id())
async def test_paging_reaches_each_item_once_in_order(client, session, ages_by_id):
    await session.execute(delete(Article))
    for item_id, age in ages_by_id.items():
        await insert_article(session, id=item_id, published_at=NOW - age)

    expected_ids = sorted(
        ages_by_id, key=lambda item_id: (-ages_by_id[item_id], item_id), reverse=True
    )
    assert await get_all_ids(client, "/articles") == expected_ids
