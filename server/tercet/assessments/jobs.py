from tercet.core.jobs import Job

JOBS: list[Job] = []
