"""Runs the periodic jobs of every package."""

from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tercet.assessments import jobs as assessment_jobs
from tercet.auth import jobs as auth_jobs
from tercet.availability import jobs as availability_jobs
from tercet.bookings import jobs as booking_jobs
from tercet.core import idempotency
from tercet.core.jobs import Job
from tercet.core.transaction import Resources, open_transaction
from tercet.notifications import jobs as notification_jobs

JOBS = [
    *assessment_jobs.JOBS,
    *auth_jobs.JOBS,
    *availability_jobs.JOBS,
    *booking_jobs.JOBS,
    *idempotency.JOBS,
    *notification_jobs.JOBS,
]


async def run_job(resources: Resources, job: Job) -> None:
    async with open_transaction(resources) as transaction:
        await job.function(transaction)


def create_scheduler(resources: Resources) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=[resources, job],
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            # The default drops a run that starts more than one second late.
            misfire_grace_time=None,
        )
    return scheduler
