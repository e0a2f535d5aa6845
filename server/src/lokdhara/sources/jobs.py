from lokdhara.jobs import Job
from lokdhara.settings import Settings


def create_jobs(settings: Settings) -> list[Job]:
    return []
