import pytest

from tests.factories.auth import EmailQueueReader


@pytest.fixture
def email_queue(session, resources):
    return EmailQueueReader(session, resources.encryptor)
