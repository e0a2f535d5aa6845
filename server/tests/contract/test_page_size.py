import pytest

from dev.content.samples import SampleArticle, load_categorized_samples
from lokdhara.articles.models import Article
from lokdhara.ids import derive_id
from tests.clock import NOW
from tests.factories import insert_article

MAX_PAGE_BYTES = 3500


@pytest.mark.parametrize("encoding", ["br", "gzip"])
@pytest.mark.parametrize("lang", ["en", "hi"])
async def test_page_of_the_longest_sample_headlines_fits_the_budget(
    client, session, lang, encoding
):
    samples = [sample for sample in load_categorized_samples(SampleArticle) if sample.lang == lang]
    for sample in sorted(samples, key=lambda sample: len(sample.title))[-21:]:
        await insert_article(
            session,
            id=derive_id(sample.guid),
            image_id=derive_id("image", sample.guid),
            lang=lang,
            category_id=sample.category.id,
            title=sample.title,
            published_at=NOW - sample.age % Article.retention,
        )

    response = await client.get(f"/articles?lang={lang}", headers={"Accept-Encoding": encoding})

    assert len(response.json()["items"]) == 20
    assert response.num_bytes_downloaded <= MAX_PAGE_BYTES
