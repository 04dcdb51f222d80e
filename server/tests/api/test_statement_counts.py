"""Each list runs the same number of SQL statements for 1 row as for 100."""

from datetime import timedelta

import pytest
from sqlalchemy import event

from tercet.auth.models import AdminInvitation, Device
from tercet.forms.models import FormStatus
from tests.api.harness import OPERATIONS, list_primary_callers, list_query_names
from tests.api.scenario import send_setup_request
from tests.factories.assessments import create_assessment, create_completed_assessment
from tests.factories.audit_entries import create_audit_entry
from tests.factories.claims import create_claim
from tests.factories.forms import create_form
from tests.factories.notifications import create_notification
from tests.factories.rows import save_row
from tests.factories.search import create_available_doctor
from tests.factories.slots import create_leave, create_slot
from tests.factories.users import create_organisation
from tests.fakes import START_TIME

ROW_COUNT = 100
LIST_CALLS = [
    (operation_id, caller)
    for operation_id in OPERATIONS
    if "cursor" in list_query_names(operation_id)
    for caller in list_primary_callers(operation_id)
    if caller in {"anonymous", "doctor", "amhp", "admin"}
]


async def add_account_rows(api, index):
    session, admin = api.session, api.users["admin"]
    for user in (api.users["doctor"], api.users["amhp"], admin):
        await save_row(session, Device(user_id=user.id, created_at=START_TIME))
        await create_notification(session, user)
        await create_audit_entry(session, user)
    invitation = AdminInvitation(
        org_id=admin.verifying_org_id,
        inviter_id=admin.id,
        email=f"invited{index}@example.org",
        token_digest=str(index),
        created_at=START_TIME,
        expires_at=START_TIME + timedelta(days=1),
    )
    await save_row(session, invitation)
    await create_organisation(session)


async def add_assessment_rows(api, index):
    session, doctor, amhp = api.session, api.users["doctor"], api.users["amhp"]
    await create_available_doctor(session, organisation=api.organisation)
    await create_slot(session, doctor, START_TIME + timedelta(days=10, hours=8 * index))
    await create_leave(session, doctor)
    await create_assessment(session, api.users["colleague_amhp"])
    await create_completed_assessment(session, amhp, [doctor])
    claimed = await create_completed_assessment(session, amhp, [doctor])
    await create_claim(session, claimed, doctor, api.organisation)
    await create_form(
        session, api.resources.encryptor, claimed, [doctor], "A4", FormStatus.SHARED
    )
    for path in (
        f"/users/{doctor.id}",
        f"/assessments/{claimed.id}",
        f"/assessments/{api.values['assessment_id']}",
    ):
        await send_setup_request(
            api, "amhp", "POST", f"{path}/messages", json={"text": "Hello"}
        )


@pytest.fixture(scope="module", autouse=True)
async def _fill_lists(api):
    for index in range(ROW_COUNT):
        await add_account_rows(api, index)
        await add_assessment_rows(api, index)


async def count_statements(api, operation_id, caller, row_count):
    request = api.build_valid_request(operation_id)
    request["params"]["limit"] = row_count
    statements = []
    listener = (
        api.connection.sync_connection,
        "before_cursor_execute",
        lambda connection, cursor, statement, *_: statements.append(statement),
    )
    event.listen(*listener)
    try:
        response = await api.send_isolated_request(caller, **request)
    finally:
        event.remove(*listener)
    assert len(response.json()["items"]) == row_count
    return len(statements)


@pytest.mark.parametrize(("operation_id", "caller"), LIST_CALLS)
async def test_statement_count_is_independent_of_row_count(api, operation_id, caller):
    expected_count = await count_statements(api, operation_id, caller, 1)

    assert (
        await count_statements(api, operation_id, caller, ROW_COUNT) == expected_count
    )
