from tercet.notifications.models import Notification
from tests.factories.rows import save_row
from tests.fakes import START_TIME


async def create_notification(session, user, **fields):
    defaults = {
        "user_id": user.id,
        "type": "bookingRequested",
        "target_path": "/requests",
        "params": {},
        "created_at": START_TIME,
    }
    return await save_row(session, Notification(**(defaults | fields)))
