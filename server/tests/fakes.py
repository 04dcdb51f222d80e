from datetime import UTC, datetime, timedelta

# A Tuesday in Greenwich Mean Time.
START_TIME = datetime(2027, 1, 12, 14, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.instant = START_TIME

    def now(self):
        return self.instant

    def advance_time(self, **duration):
        self.instant += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.messages = []

    async def send_email(self, message):
        self.messages.append(message)


class FakePublisher:
    def __init__(self):
        self.events = []
        self.disconnected_user_ids = []

    async def publish_event(self, name, user_ids, payload):
        self.events += [(name, user_id, payload) for user_id in user_ids]

    async def disconnect_user(self, user_id):
        self.disconnected_user_ids.append(user_id)

    def get_payloads(self, name, user):
        return [event[2] for event in self.events if event[:2] == (name, user.id)]
