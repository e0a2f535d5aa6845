from lokdhara.jobs import Job

JOBS: list[Job] = []
