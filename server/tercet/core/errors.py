"""Errors that services raise. `core.problems` maps them to HTTP responses."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from pydantic import JsonValue


@dataclass(frozen=True)
class FieldError:
    field: str
    code: str
    message: str


class ServiceError(Exception):
    """A refused operation.

    `code` is stable and selects the app's wording, which may interpolate `params`.
    `field` attributes the error to one request field, `errors` to several.
    """

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field: str | None = None,
        errors: Sequence[FieldError] = (),
        params: Mapping[str, JsonValue] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.errors = [FieldError(field, code, message)] if field else list(errors)
        self.params = dict(params or {})


class UnauthenticatedError(ServiceError):
    """The credentials are missing, invalid or expired."""


class ForbiddenError(ServiceError):
    """The caller's role or status does not permit the operation."""


class NotFoundError(ServiceError):
    """The record does not exist or is outside the caller's scope."""

    def __init__(self, entity: str, entity_id: object) -> None:
        super().__init__("not_found", f"{entity} {entity_id} was not found")


class ConflictError(ServiceError):
    """The operation conflicts with the current state of a record."""


class PayloadTooLargeError(ServiceError):
    """The input exceeds a size limit."""


class InvalidInputError(ServiceError):
    """The input is well formed but violates a rule."""


class ThrottledError(ServiceError):
    """The caller exceeded a rate limit."""

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            "too_many_attempts",
            f"rate limit exceeded; retry after {retry_after_seconds} seconds",
            params={"retryAfterSeconds": retry_after_seconds},
        )
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ServiceError):
    """A dependency of the server failed; the operation can be retried."""


def require_current_version(current: int, expected: int | None) -> None:
    """Raise ConflictError if the client sent an `expected` version that is stale."""
    if expected is not None and expected != current:
        raise ConflictError(
            "stale_version",
            f"version must be {current}, got {expected}",
            params={"currentVersion": current},
        )
