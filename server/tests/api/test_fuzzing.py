"""No input may cause a 5xx, or a response outside the OpenAPI file."""

import json
import os
from itertools import product

import hypothesis
import pytest
from schemathesis import GenerationMode, checks
from sqlalchemy import text

from tercet.core.pagination import encode_cursor
from tests.api.harness import OPERATIONS, list_primary_callers, list_query_names

SEED = int(os.environ.get("FUZZ_SEED", "2027"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))

RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
EXTREME_VALUES = [
    "",
    "a\x00b",
    10**30,
    -1,
    float("nan"),
    "9999-12-31",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00+23:59",
    UNKNOWN_ID,
]
# A query string cannot carry these.
EXTREME_JSON_VALUES = [None, "\ud800", ["a\x00b"], {"a\x00b": 10**30}]

OPERATIONS_WITH_INPUT = [
    name for name, operation in OPERATIONS.items() if operation.body or operation.query
]


def list_body_field_names(operation):
    schemas = operation.schema.raw_schema["components"]["schemas"]
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema = content["application/json"]["schema"]
    reference = schema.get("anyOf", [schema])[0]["$ref"]
    return list(schemas[reference.rpartition("/")[2]]["properties"])


ID_FIELDS = [
    (operation_id, field_name)
    for operation_id, operation in OPERATIONS.items()
    for field_name in list_body_field_names(operation)
    if field_name == "id" or field_name.endswith(("Id", "Ids"))
]


def encode_json_body(request):
    """Encode with the standard library, as httpx refuses NaN and lone surrogates."""
    if request.get("json") is None:
        return request
    headers = {"Content-Type": "application/json"}
    return request | {
        "json": None,
        "content": json.dumps(request["json"]),
        "headers": headers,
    }


def generate_cases(operation, mode):
    """Draw the cases first, because Hypothesis cannot await a request."""
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


async def assert_conforming_response(api, operation_id, caller, request):
    async with api.discard_changes():
        try:
            response = await api.send_request(caller, **encode_json_body(request))
            # A real commit would check the deferred constraints.
            await api.connection.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
            case = OPERATIONS[operation_id].Case(
                path_parameters=api.get_path_parameters(operation_id)
            )
            case.validate_response(response, checks=RESPONSE_CHECKS)
        except BaseException as error:
            error.add_note(f"{caller} sent {request!r}")
            raise


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_valid_request_gets_a_conforming_response(api, operation_id):
    request = api.build_valid_request(operation_id)

    for caller in list_primary_callers(operation_id):
        await assert_conforming_response(api, operation_id, caller, request)


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_INPUT)
async def test_extreme_value_in_any_field_gets_a_conforming_response(api, operation_id):
    request = api.build_valid_request(operation_id)
    caller = list_primary_callers(operation_id)[0]
    changes = [
        {"params": request["params"] | {name: value}}
        for name in list_query_names(operation_id)
        for value in EXTREME_VALUES
    ] + [
        {"json": (request["json"] or {}) | {name: value}}
        for name in list_body_field_names(OPERATIONS[operation_id])
        for value in EXTREME_VALUES + EXTREME_JSON_VALUES
    ]

    for change in changes:
        await assert_conforming_response(api, operation_id, caller, request | change)


@pytest.mark.parametrize(
    "operation_id", [name for name in OPERATIONS if "cursor" in list_query_names(name)]
)
async def test_extreme_value_in_a_cursor_gets_a_conforming_response(api, operation_id):
    request = api.build_valid_request(operation_id)
    caller = list_primary_callers(operation_id)[0]

    for value, tiebreakers in product(EXTREME_VALUES, [[], [1], [UNKNOWN_ID]]):
        request["params"]["cursor"] = encode_cursor([value, *tiebreakers])
        await assert_conforming_response(api, operation_id, caller, request)


@pytest.mark.parametrize(("operation_id", "field_name"), ID_FIELDS)
async def test_id_of_any_record_gets_a_conforming_response(
    api, operation_id, field_name
):
    request = api.build_valid_request(operation_id)
    caller = list_primary_callers(operation_id)[0]
    record_ids = [
        str(value) for name, value in api.values.items() if name.endswith("_id")
    ]

    for record_id in record_ids:
        value = [record_id] if field_name.endswith("Ids") else record_id
        change = {"json": request["json"] | {field_name: value}}
        await assert_conforming_response(api, operation_id, caller, request | change)


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_INPUT)
async def test_generated_request_gets_a_conforming_response(api, operation_id, mode):
    request = api.build_valid_request(operation_id)
    callers = list_primary_callers(operation_id)

    for index, case in enumerate(generate_cases(OPERATIONS[operation_id], mode)):
        generated = case.as_transport_kwargs(base_url="http://localhost")
        # The valid request's URL is kept, so that the input reaches a real record.
        change = {
            "params": generated["params"],
            "json": generated.get("json"),
            "files": [
                part for part in generated.get("files") or [] if part[0] == "file"
            ],
        }
        await assert_conforming_response(
            api, operation_id, callers[index % len(callers)], request | change
        )
