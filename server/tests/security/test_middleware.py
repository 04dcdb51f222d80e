import json
import logging

import httpx
import pytest
import structlog
from fastapi import FastAPI

from tercet.core.problems import PROBLEM_MEDIA_TYPE, register_problem_handlers
from tercet.security.log_configuration import configure_logging
from tercet.security.middleware import DEFAULT_MAX_BODY_BYTES, add_security_middleware

PATIENT_NAME = "Mills"
OVERSIZED_BODY = {"text": "x" * DEFAULT_MAX_BODY_BYTES}


@pytest.fixture
def client(settings):
    app = FastAPI()
    register_problem_handlers(app)
    add_security_middleware(app, settings)

    @app.get("/members")
    @app.get("/api/records/{name}")
    async def get_record():
        return {}

    @app.post("/api/records")
    @app.post("/api/uploads", max_body_size=2 * DEFAULT_MAX_BODY_BYTES)
    async def create_record(body: dict):
        return {}

    @app.get("/api/failure")
    async def raise_error():
        try:
            return int(PATIENT_NAME)
        except ValueError as error:
            raise RuntimeError(PATIENT_NAME) from error

    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://localhost"
    )


@pytest.fixture
def read_log(tmp_path, monkeypatch):
    path = tmp_path / "stderr.log"
    previous_configuration = structlog.get_config()
    monkeypatch.setattr(logging.root, "handlers", [])
    with path.open("w") as file:
        with monkeypatch.context() as patch:
            patch.setattr("sys.stderr", file)
            configure_logging()
        yield path.read_text
    structlog.configure(**previous_configuration)


def parse_log(text):
    return [json.loads(line) for line in text.splitlines()]


@pytest.mark.parametrize("path", ["/api/records/1", "/api/unknown", "/api/failure"])
async def test_api_response_is_never_stored_or_framed(client, path):
    response = await client.get(path)

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]


async def test_website_runs_scripts_from_its_own_origin_only(client):
    response = await client.get("/members")

    directives = response.headers["Content-Security-Policy"].split("; ")
    assert "script-src 'self'" in directives


async def test_oversized_body_returns_413_problem(client):
    response = await client.post("/api/records", json=OVERSIZED_BODY)

    assert response.status_code == 413
    assert response.headers["Content-Type"] == PROBLEM_MEDIA_TYPE
    assert response.json()["code"] == "content_too_large"


async def test_oversized_body_without_content_length_returns_413_problem(client):
    async def generate_chunks():
        yield json.dumps(OVERSIZED_BODY).encode()

    response = await client.post(
        "/api/records",
        content=generate_chunks(),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 413
    assert response.headers["Content-Type"] == PROBLEM_MEDIA_TYPE


async def test_route_can_raise_its_body_limit(client):
    response = await client.post("/api/uploads", json=OVERSIZED_BODY)

    assert response.status_code == 200


async def test_unhandled_error_returns_500_problem_without_its_message(client):
    response = await client.get("/api/failure")

    assert response.status_code == 500
    assert response.json()["code"] == "internal_error"
    assert PATIENT_NAME not in response.text


async def test_log_lines_carry_the_request_id_of_the_response(client, read_log):
    response = await client.get("/api/failure")

    assert [(line["event"], line["request_id"]) for line in parse_log(read_log())] == [
        ("unhandled_error", response.headers["X-Request-Id"]),
        ("request", response.headers["X-Request-Id"]),
    ]


async def test_log_names_the_route_without_path_or_query(client, read_log):
    await client.get(f"/api/records/{PATIENT_NAME}?query={PATIENT_NAME}")

    (line,) = parse_log(read_log())
    assert (line["route"], line["status"]) == ("get_record", 200)
    assert PATIENT_NAME not in read_log()


async def test_log_lists_exception_types_without_messages(client, read_log):
    await client.get("/api/failure")

    exceptions = parse_log(read_log())[0]["exception"]
    assert [item["type"] for item in exceptions] == ["RuntimeError", "ValueError"]
    assert PATIENT_NAME not in read_log()


def test_library_log_omits_exception_values(read_log):
    error = ValueError(PATIENT_NAME)

    logging.getLogger("asyncio").error(f"Task failed\n{error!r}", exc_info=error)

    assert parse_log(read_log())[0]["event"] == "Task failed"
    assert PATIENT_NAME not in read_log()
