"""The patient's details appear nowhere in plain text on the server."""

import logging
from uuid import uuid4

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from tercet.metadata import metadata
from tests.factories.forms import PATIENT_NAME

# ASCII parts of the name, address and reasons, which survive any escaping.
PLAINTEXT_MARKERS = ["ukasiewicz", "Quernmore", "Persecutory", "Tomasz"]


def find_markers(text):
    return [marker for marker in PLAINTEXT_MARKERS if marker.lower() in text.lower()]


@pytest.fixture
async def log_entries(team, caplog):
    """Sign and export a full set, with a replayable write and a refused one."""
    caplog.set_level(logging.DEBUG)
    with capture_logs() as entries:
        form = await team.share_supported_application("A6")
        await team.amhp.http.patch(
            f"/forms/{form['id']}",
            json={"fields": {"patientName": PATIENT_NAME}},
            headers={"Idempotency-Key": str(uuid4())},
        )
        await team.amhp.patch_form(form, {"lastSeenOn": PATIENT_NAME})
        await team.amhp.sign_form(form)
        await team.amhp.read_pdf_pages(form, includeRecommendations=True)
    return entries


@pytest.mark.usefixtures("log_entries")
async def test_database_holds_no_patient_details(session):
    rows = [
        tuple(row)
        for table in metadata.sorted_tables
        for row in await session.execute(select(table))
    ]

    assert "Alex Morgan" in repr(rows)
    assert find_markers(repr(rows)) == []


@pytest.mark.usefixtures("log_entries")
def test_storage_directory_holds_only_ciphertext(settings, resources):
    paths = [path for path in settings.storage_directory.rglob("*") if path.is_file()]
    contents = [path.read_bytes() for path in paths]

    plaintexts = [resources.encryptor.decrypt(content) for content in contents]
    assert sum(plaintext.startswith(b"%PDF") for plaintext in plaintexts) == 3
    assert find_markers(repr([paths, contents])) == []


def test_logs_and_events_hold_no_patient_details(log_entries, caplog, publisher):
    messages = [record.getMessage() for record in caplog.get_records("setup")]

    assert log_entries
    assert find_markers(repr([log_entries, messages, publisher.events])) == []
