"""RFC 9457 problem responses."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import JsonValue
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from tercet.core import errors
from tercet.core.errors import FieldError, ServiceError
from tercet.core.schemas import ResponseModel

logger = structlog.get_logger()

PROBLEM_MEDIA_TYPE = "application/problem+json"
MAX_FIELD_ERROR_COUNT = 50

STATUS_BY_ERROR_TYPE: dict[type[ServiceError], int] = {
    errors.UnauthenticatedError: 401,
    errors.ForbiddenError: 403,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.PayloadTooLargeError: 413,
    errors.InvalidInputError: 422,
    errors.ThrottledError: 429,
    errors.UnavailableError: 503,
}


class Problem(ResponseModel):
    title: str
    status: int
    detail: str
    code: str
    errors: list[FieldError]
    params: dict[str, JsonValue]


def build_problem_response(
    status: int, error: ServiceError, headers: Mapping[str, str] | None = None
) -> Response:
    problem = Problem(
        title=HTTPStatus(status).phrase,
        status=status,
        detail=error.message,
        code=error.code,
        errors=error.errors,
        params=error.params,
    )
    return Response(
        problem.model_dump_json(by_alias=True), status, headers, PROBLEM_MEDIA_TYPE
    )


async def handle_service_error(request: Request, error: ServiceError) -> Response:
    headers = {}
    if isinstance(error, errors.ThrottledError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, errors.UnauthenticatedError):
        headers["WWW-Authenticate"] = "Bearer"
    return build_problem_response(STATUS_BY_ERROR_TYPE[type(error)], error, headers)


async def handle_validation_error(
    request: Request, error: RequestValidationError
) -> Response:
    field_errors = []
    for item in error.errors()[:MAX_FIELD_ERROR_COUNT]:
        source, *path = item["loc"]
        field = ".".join(map(str, path)) or source
        field_errors.append(FieldError(field, item["type"], f"{field}: {item['msg']}"))
    detail = "; ".join(field_error.message for field_error in field_errors)
    return build_problem_response(
        422, ServiceError("validation_failed", detail, errors=field_errors)
    )


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    code = HTTPStatus(error.status_code).name.lower()
    return build_problem_response(
        error.status_code, ServiceError(code, error.detail), error.headers
    )


async def handle_database_outage(request: Request, error: Exception) -> Response:
    logger.error("database_unavailable", error_type=type(error.__cause__).__name__)
    return build_problem_response(
        503, ServiceError("database_unavailable", "the database is unavailable")
    )


def register_problem_handlers(app: FastAPI) -> None:
    app.exception_handler(ServiceError)(handle_service_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(database_errors.OperationalError)(handle_database_outage)
    app.exception_handler(database_errors.TimeoutError)(handle_database_outage)
