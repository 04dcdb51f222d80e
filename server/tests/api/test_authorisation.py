"""Calls every operation as every kind of caller."""

import pytest

from tests.api.harness import EXPECTATIONS, OPERATIONS
from tests.api.scenario import LOCAL_REF, MESSAGE_TEXT

UNAUTHENTICATED_CALLERS = {"anonymous", "suspended"}
RESTRICTED_CALLERS = {"pending", "without_second_factor"}
PARTICIPANTS_AND_ADMINS = {"doctor", "amhp", "admin", "colleague_admin"}
# The last value is part of the patient's address on each form.
SERVICE_USER_DATA = (LOCAL_REF, MESSAGE_TEXT, "Quernmore")


def get_success_status(operation_id):
    responses = OPERATIONS[operation_id].definition.raw["responses"]
    return next(int(status) for status in responses if status.startswith("2"))


def get_expected_status(operation_id, caller):
    expectation = EXPECTATIONS[operation_id]
    # The admins of one organisation share their access.
    caller = "admin" if caller == "colleague_admin" else caller
    role = "pending" if caller in RESTRICTED_CALLERS else caller.split("_")[-1]
    if caller in expectation.get("exceptions", {}):
        return expectation["exceptions"][caller]
    if "anonymous" not in expectation["roles"]:
        if caller in UNAUTHENTICATED_CALLERS:
            return 401
        if role not in expectation["roles"]:
            return 403
        if caller not in expectation.get("owners", [caller]):
            return 404
    return expectation.get("status", get_success_status(operation_id))


def test_every_operation_has_an_expectation(shared_app):
    operation_ids = {
        operation["operationId"]
        for operations in shared_app.openapi()["paths"].values()
        for operation in operations.values()
    }

    assert operation_ids == set(EXPECTATIONS)


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_operation_admits_only_its_callers(api, operation_id):
    request = api.build_valid_request(operation_id)

    statuses = {
        caller: (await api.send_isolated_request(caller, **request)).status_code
        for caller in api.users
    }

    assert statuses == {
        caller: get_expected_status(operation_id, caller) for caller in api.users
    }


@pytest.mark.parametrize(
    "operation_id",
    [name for name, operation in OPERATIONS.items() if operation.method == "get"],
)
async def test_read_gives_non_participants_no_service_user_data(api, operation_id):
    request = api.build_valid_request(operation_id)

    for caller in api.users.keys() - PARTICIPANTS_AND_ADMINS:
        response = await api.send_isolated_request(caller, **request)

        assert not [text for text in SERVICE_USER_DATA if text in response.text], caller
