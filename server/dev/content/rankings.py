"""Fills Most read and Most watched through the public routes, as readers would."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

import httpx

from dev.content.catalog import Catalog, get_item_id
from dev.content.samples import LANGUAGES, CategorizedSample
from dev.readiness import wait_until
from lokdhara.content.queries import RANKING_SIZE
from lokdhara.jobs import Job
from lokdhara.schemas import Language

REFILL_INTERVAL = timedelta(seconds=5)


@dataclass(frozen=True, kw_only=True)
class Ranking:
    path: str
    event_name: str
    count_field: str


MOST_READ = Ranking(path="/most-read", event_name="reads", count_field="readCount")
MOST_WATCHED = Ranking(path="/most-watched", event_name="views", count_field="viewCount")


async def fill_rankings(client: httpx.AsyncClient, catalog: Catalog) -> None:
    await asyncio.gather(
        *(_fill_ranking(client, MOST_READ, catalog.articles, lang=lang) for lang in LANGUAGES),
        *(_fill_ranking(client, MOST_WATCHED, catalog.videos, lang=lang) for lang in LANGUAGES),
    )


def create_refill_job(client: httpx.AsyncClient, catalog: Catalog) -> Job:
    """Create the job that reports the events again after they leave the rankings' 24 hours."""
    return Job(
        name="refill_rankings",
        interval=REFILL_INTERVAL,
        run=lambda _resources: fill_rankings(client, catalog),
    )


async def _fill_ranking(
    client: httpx.AsyncClient,
    ranking: Ranking,
    samples: Sequence[CategorizedSample],
    *,
    lang: Language,
) -> None:
    """Report the events of the samples that the ranking lacks, so that a restart adds none."""
    expected_counts = await _fetch_ranked_counts(client, ranking, lang=lang)
    for sample in sorted(samples, key=lambda sample: sample.event_count, reverse=True):
        if len(expected_counts) == RANKING_SIZE or sample.event_count == 0:
            break
        item_id = get_item_id(sample)
        item_path = f"/{sample.collection}/{item_id}"
        is_missing = sample.lang == lang and item_id not in expected_counts
        # A sample that was withdrawn in an earlier run answers 410.
        if is_missing and (await client.get(item_path)).is_success:
            for _ in range(sample.event_count):
                (await client.post(f"{item_path}/{ranking.event_name}")).raise_for_status()
            expected_counts[item_id] = sample.event_count

    # The worker aggregates events periodically, and a running app may add its own meanwhile.
    async def are_events_counted() -> bool:
        counts = await _fetch_ranked_counts(client, ranking, lang=lang)
        return len(counts) >= len(expected_counts) and all(
            count >= expected_counts.get(item_id, 0) for item_id, count in counts.items()
        )

    await wait_until(are_events_counted, operation=f"Counting the {ranking.event_name}")


async def _fetch_ranked_counts(
    client: httpx.AsyncClient, ranking: Ranking, *, lang: Language
) -> dict[str, int]:
    response = await client.get(ranking.path, params={"lang": lang})
    return {item["id"]: item[ranking.count_field] for item in response.raise_for_status().json()}
