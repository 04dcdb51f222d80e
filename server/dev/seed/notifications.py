"""The notifications that the seeded bookings and claims would have caused."""

from datetime import timedelta

from sqlalchemy import select

from dev.seed.directory import Region
from tercet.assessments.models import Assessment
from tercet.bookings.models import Booking, BookingStatus
from tercet.claims.models import Claim, ClaimEvent
from tercet.claims.notifications import get_message_params
from tercet.claims.transitions import TRANSITIONS_BY_TARGET
from tercet.core.transaction import Transaction
from tercet.notifications.models import Notification
from tercet.users.models import User

UNREAD_PERIOD = timedelta(hours=12)


async def build_booking_notifications(transaction: Transaction) -> list[Notification]:
    users = await transaction.session.scalars(select(User))
    name_by_user_id = {user.id: user.name for user in users}
    rows = await transaction.session.execute(
        select(Booking, Assessment).join(Assessment)
    )
    notifications = []
    for booking, assessment in rows:
        params = {
            "reference": assessment.reference,
            "district": assessment.district,
            "scheduledAt": assessment.scheduled_at.isoformat(),
            "amhpName": name_by_user_id[assessment.amhp_id],
            "doctorName": name_by_user_id[booking.doctor_id],
        }
        notifications.append(
            Notification(
                user_id=booking.doctor_id,
                type="bookingRequested",
                target_path=f"/requests/{booking.id}",
                params=params,
                created_at=booking.created_at,
            )
        )
        if booking.status == BookingStatus.ACCEPTED and booking.responded_at:
            notifications.append(
                Notification(
                    user_id=assessment.amhp_id,
                    type="bookingAccepted",
                    target_path=f"/assessments/{assessment.id}",
                    params=params,
                    created_at=booking.responded_at,
                )
            )
    return notifications


async def build_claim_notifications(transaction: Transaction) -> list[Notification]:
    rows = await transaction.session.execute(
        select(Claim, ClaimEvent)
        .join(ClaimEvent)
        .where(
            ClaimEvent.status == Claim.status, ClaimEvent.by_user_id != Claim.doctor_id
        )
    )
    return [
        Notification(
            user_id=claim.doctor_id,
            type=TRANSITIONS_BY_TARGET[claim.status].notification_type,
            target_path=f"/claims/{claim.id}",
            params=get_message_params(claim),
            created_at=event.at,
        )
        for claim, event in rows
    ]


async def seed_notifications(transaction: Transaction, regions: list[Region]) -> None:
    for notification in [
        *await build_booking_notifications(transaction),
        *await build_claim_notifications(transaction),
    ]:
        notification.read = transaction.now - notification.created_at > UNREAD_PERIOD
        transaction.session.add(notification)
