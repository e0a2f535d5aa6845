from datetime import timedelta

from sqlalchemy import delete

from lokdhara.jobs import Job
from lokdhara.resources import Resources
from lokdhara.search.models import VocabularyWord


async def purge_vocabulary(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(VocabularyWord).where(VocabularyWord.expires_at < resources.clock())
        )


JOBS = [Job(name="purge_vocabulary", interval=timedelta(hours=6), run=purge_vocabulary)]
