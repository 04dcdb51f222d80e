"""Adds the conventions that hold for every operation to the OpenAPI document."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from tercet.core import idempotency
from tercet.core.problems import PROBLEM_MEDIA_TYPE, Problem

PROBLEM_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": Problem, "description": "The request was refused"},
    "5XX": {"model": Problem, "description": "The server or a dependency failed"},
}

IDEMPOTENCY_KEY_PARAMETER = {
    "name": idempotency.HEADER_NAME,
    "in": "header",
    "required": False,
    "schema": {"type": "string", "pattern": idempotency.KEY_PATTERN},
}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def add_conventions(path: str, method: str, operation: dict[str, Any]) -> None:
    for status in PROBLEM_RESPONSES:
        response = operation["responses"][status]
        (content,) = response["content"].values()
        response["content"] = {PROBLEM_MEDIA_TYPE: content}
    if "security" in operation and idempotency.accepts_idempotency_key(method, path):
        operation.setdefault("parameters", []).append(IDEMPOTENCY_KEY_PARAMETER)


class Application(FastAPI):
    def openapi(self) -> dict[str, Any]:
        if self.openapi_schema is None:
            for path, operations in super().openapi()["paths"].items():
                for method, operation in operations.items():
                    add_conventions(path, method.upper(), operation)
        return super().openapi()
