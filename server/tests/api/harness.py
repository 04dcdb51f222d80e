"""Calls any operation of the OpenAPI file, as any caller, from one fixed state."""

import json
import tomllib
from contextlib import asynccontextmanager
from pathlib import Path
from string import Template

import httpx
import schemathesis
from sqlalchemy.ext.asyncio import AsyncSession

from tercet.auth.access_tokens import encode_access_token

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = {
    result.ok().definition.raw["operationId"]: result.ok()
    for result in SCHEMA.get_all_operations()
}
EXPECTATIONS = tomllib.loads(Path(__file__).with_name("expectations.toml").read_text())
RECEIPT_FILES = {"file": ("parking.pdf", b"%PDF-1.7\n%%EOF")}


def list_query_names(operation_id):
    return [parameter.name for parameter in OPERATIONS[operation_id].query]


class ApiHarness:
    def __init__(self, app, connection):
        self.connection = connection
        self.resources = app.state.resources
        self.session = AsyncSession(connection, expire_on_commit=False)
        self.client = httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://localhost/api"
        )
        # The scenario's users by caller name, and its values by placeholder name.
        self.users = {}
        self.values = {}
        self.organisation = None

    @asynccontextmanager
    async def discard_changes(self):
        savepoint = await self.connection.begin_nested()
        try:
            yield
        finally:
            await savepoint.rollback()
            self.client.cookies.clear()

    async def send_request(self, caller, method, url, headers=None, **options):
        headers = httpx.Headers(headers)
        if user := self.users[caller]:
            token = encode_access_token(
                self.resources.settings, user.device, self.resources.clock.now()
            )
            headers["Authorization"] = f"Bearer {token}"
        request = self.client.build_request(method, url, headers=headers, **options)
        # Schemathesis reads the body, which httpx streams if it is multipart.
        request.read()
        return await self.client.send(request)

    async def send_isolated_request(self, caller, **request):
        async with self.discard_changes():
            return await self.send_request(caller, **request)

    def resolve_expectation(self, operation_id):
        template = Template(json.dumps(EXPECTATIONS[operation_id]))
        return json.loads(template.substitute(self.values))

    def get_path_parameters(self, operation_id):
        return self.values | self.resolve_expectation(operation_id).get("path", {})

    def build_valid_request(self, operation_id):
        """Build the arguments of `send_request` from the operation's expectation."""
        operation = OPERATIONS[operation_id]
        expectation = self.resolve_expectation(operation_id)
        path = operation.path.format(**self.get_path_parameters(operation_id))
        return {
            "method": operation.method,
            "url": path.removeprefix("/api"),
            "params": expectation.get("query", {}),
            "json": expectation.get("body"),
            "files": RECEIPT_FILES if expectation.get("has_file") else None,
        }


def list_primary_callers(operation_id):
    """List the callers who own the scenario's records and may call the operation."""
    expectation = EXPECTATIONS[operation_id]
    if expectation["roles"] == ["anonymous"]:
        return ["anonymous"]
    return expectation.get("owners", expectation["roles"])
