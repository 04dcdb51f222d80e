"""Idempotency-Key handling. The key and the write share one transaction."""

import hmac
import re
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from tercet.core.errors import InvalidInputError
from tercet.core.jobs import Job
from tercet.core.models import IdempotencyRecord
from tercet.core.transaction import Transaction

HEADER_NAME = "Idempotency-Key"
KEY_PATTERN = r"^[!-~]{1,200}$"
# Exceeds the refresh token lifetime, so that an offline queue can still replay.
RETENTION = timedelta(days=35)


@dataclass
class DuplicateRequestError(Exception):
    """Ends a request with the response that its key produced before."""

    response: Response


def accepts_idempotency_key(method: str, path: str) -> bool:
    return method not in {"GET", "HEAD"} and not path.startswith("/api/auth/")


async def calculate_request_digest(request: Request, secret_key: str) -> bytes:
    # A multipart body is excluded because its boundary differs between attempts.
    is_json = request.headers.get("Content-Type", "").startswith("application/json")
    body = await request.body() if is_json else b""
    target = f"{request.method} {request.url.path}?{request.url.query}\n"
    return hmac.digest(secret_key.encode(), target.encode() + body, "sha256")


async def claim_idempotency_key(
    request: Request, transaction: Transaction, user_id: UUID
) -> None:
    """Claim the key, or raise DuplicateRequestError if it already has a response.

    A concurrent request with the same key blocks on the insert until the first ends.
    """
    key = request.headers.get(HEADER_NAME)
    if key is None or not accepts_idempotency_key(request.method, request.url.path):
        return
    if not re.fullmatch(KEY_PATTERN, key):
        raise InvalidInputError(
            "invalid_idempotency_key", f"{HEADER_NAME} must match {KEY_PATTERN}"
        )
    digest = await calculate_request_digest(
        request, transaction.settings.secret_key.get_secret_value()
    )
    request.state.idempotency_record = await transaction.session.scalar(
        insert(IdempotencyRecord)
        .values(
            user_id=user_id, key=key, request_digest=digest, created_at=transaction.now
        )
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if request.state.idempotency_record is not None:
        return
    record = await transaction.session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_digest != digest or not (
        record.status_code and record.encrypted_body
    ):
        raise InvalidInputError(
            "idempotency_key_reused", f"{HEADER_NAME} was used for another request"
        )
    body = transaction.encryptor.decrypt(record.encrypted_body)
    media_type = "application/json" if body else None
    raise DuplicateRequestError(
        Response(body, record.status_code, media_type=media_type)
    )


def store_idempotent_response(
    request: Request, transaction: Transaction, response: Response
) -> None:
    record = getattr(request.state, "idempotency_record", None)
    if record is not None:
        record.status_code = response.status_code
        record.encrypted_body = transaction.encryptor.encrypt(bytes(response.body))


async def delete_expired_idempotency_records(transaction: Transaction) -> None:
    await transaction.session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.created_at < transaction.now - RETENTION
        )
    )


JOBS = [Job(delete_expired_idempotency_records, timedelta(hours=1))]
