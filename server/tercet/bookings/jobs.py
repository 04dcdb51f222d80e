from datetime import timedelta

from sqlalchemy import select

from tercet.assessments.models import Assessment
from tercet.bookings.cancellation import record_expiries
from tercet.bookings.locking import build_lock_statement, load_bookings
from tercet.bookings.models import Booking, BookingStatus
from tercet.core.jobs import Job
from tercet.core.transaction import Transaction

BATCH_SIZE = 200


async def expire_requests(transaction: Transaction) -> None:
    assessment_ids = select(Booking.assessment_id).where(
        Booking.status == BookingStatus.REQUESTED, Booking.expires_at <= transaction.now
    )
    statement = build_lock_statement(
        Assessment.id.in_(assessment_ids), skip_locked=True
    )
    assessments = await transaction.session.scalars(statement.limit(BATCH_SIZE))
    for assessment in assessments.all():
        await record_expiries(transaction, await load_bookings(transaction, assessment))


JOBS = [Job(expire_requests, timedelta(seconds=15))]
