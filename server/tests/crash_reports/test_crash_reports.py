import pytest
from structlog.testing import capture_logs

from tercet.crash_reports.service import CRASH_REPORT_LIMIT
from tests.factories.users import create_doctor

REPORT = {"errorName": "TypeError", "frames": ["index.js:1:20"], "platform": "web"}


@pytest.fixture
async def doctor(session):
    return await create_doctor(session)


async def test_report_is_logged_with_the_user_id(create_client, doctor):
    with capture_logs() as entries:
        await create_client(doctor).post("/crash-reports", json=REPORT)

    (entry,) = (entry for entry in entries if entry["event"] == "app_crashed")
    assert (entry["user_id"], entry["frames"]) == (str(doctor.id), REPORT["frames"])


@pytest.mark.parametrize(
    "fields",
    [
        {"message": "Jo Marsh"},
        {"errorName": "Error: Jo Marsh"},
        {"frames": ["Jo Marsh, SE5 8AZ"]},
        {"frames": ["index.js:1:20"] * 31},
    ],
)
async def test_free_text_or_oversized_report_returns_422(create_client, doctor, fields):
    response = await create_client(doctor).post("/crash-reports", json=REPORT | fields)

    assert response.status_code == 422


async def test_report_beyond_the_rate_limit_returns_429(create_client, doctor):
    client = create_client(doctor)
    for _ in range(CRASH_REPORT_LIMIT.max_attempt_count):
        await client.post("/crash-reports", json=REPORT)

    response = await client.post("/crash-reports", json=REPORT)

    assert response.status_code == 429
