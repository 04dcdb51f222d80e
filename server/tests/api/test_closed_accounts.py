"""Closing an account takes no claim, form or other record from its readers."""

import pytest

from tests.api.harness import OPERATIONS

# A closed doctor leaves the directory.
DOCTOR_READS = {"getDoctor"}


async def list_successful_reads(api, callers):
    reads = set()
    for operation_id, operation in OPERATIONS.items():
        if operation.method != "get" or operation_id in DOCTOR_READS:
            continue
        request = api.build_valid_request(operation_id)
        for caller in callers:
            if (await api.send_isolated_request(caller, **request)).is_success:
                reads.add((caller, operation_id))
    return reads


# An AMHP's closure cancels the doctor's booking, and with it the doctor's access.
@pytest.mark.parametrize(
    ("closed_caller", "callers"), [("doctor", ["admin", "amhp"]), ("amhp", ["admin"])]
)
async def test_closure_keeps_records_readable(api, closed_caller, callers):
    expected_reads = await list_successful_reads(api, callers)

    async with api.discard_changes():
        response = await api.send_request(
            closed_caller, **api.build_valid_request("closeAccount")
        )
        reads = await list_successful_reads(api, callers)

    assert response.status_code == 204
    assert reads == expected_reads
