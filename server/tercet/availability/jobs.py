from datetime import timedelta

from tercet.availability.live_location import delete_expired_live_points
from tercet.availability.reminders import (
    send_approval_expiry_reminders,
    send_series_end_reminders,
)
from tercet.core.jobs import Job

JOBS = [
    Job(delete_expired_live_points, timedelta(seconds=30)),
    Job(send_series_end_reminders, timedelta(minutes=15)),
    Job(send_approval_expiry_reminders, timedelta(hours=1)),
]
