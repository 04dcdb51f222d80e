"""Stores, serves and deletes the receipts of a claim."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from tercet.claims.access import build_claim_scope, lock_claim
from tercet.claims.models import Claim, ClaimAttachment
from tercet.claims.notifications import emit_claim_changed
from tercet.claims.queries import get_claim
from tercet.claims.receipt_files import ReceiptFile, convert_receipt
from tercet.claims.schemas import ClaimDetail
from tercet.claims.transitions import audit_claim_action, require_editable
from tercet.core.errors import ConflictError, NotFoundError, PayloadTooLargeError
from tercet.core.transaction import Transaction
from tercet.users.principal import Principal

MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024
MAX_ATTACHMENT_COUNT = 10

# One thread, because the largest accepted image decodes to 400 MB.
conversion_executor = ThreadPoolExecutor(1, "receipt-conversion")


async def fetch_attachment_ids(transaction: Transaction, claim_id: UUID) -> set[UUID]:
    statement = select(ClaimAttachment.id).where(ClaimAttachment.claim_id == claim_id)
    return set(await transaction.session.scalars(statement))


async def add_attachment(
    transaction: Transaction,
    doctor: Principal,
    claim_id: UUID,
    *,
    attachment_id: UUID,
    file_name: str,
    content: bytes,
) -> ClaimDetail:
    """Store a receipt. A repeated `attachment_id` returns the claim unchanged."""
    claim = await lock_claim(transaction, doctor, claim_id)
    existing_ids = await fetch_attachment_ids(transaction, claim.id)
    if attachment_id in existing_ids:
        return await get_claim(transaction, doctor, claim.id)
    require_editable(claim)
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise PayloadTooLargeError(
            "file_too_large",
            f"file must have at most {MAX_FILE_SIZE_BYTES} bytes, got {len(content)}",
            field="file",
        )
    if len(existing_ids) >= MAX_ATTACHMENT_COUNT:
        raise ConflictError(
            "too_many_attachments",
            f"a claim must have at most {MAX_ATTACHMENT_COUNT} attachments",
        )
    receipt = await asyncio.get_running_loop().run_in_executor(
        conversion_executor, convert_receipt, file_name, content
    )
    storage_path = await transaction.storage.save_file(receipt.content)
    inserted_id = await transaction.session.scalar(
        insert(ClaimAttachment)
        .values(
            id=attachment_id,
            claim_id=claim.id,
            encrypted_file_name=transaction.encryptor.encrypt_text(receipt.file_name),
            media_type=receipt.media_type,
            size_bytes=len(receipt.content),
            storage_path=storage_path,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(ClaimAttachment.id)
    )
    if inserted_id is None:
        await transaction.storage.delete_file(storage_path)
        raise ConflictError(
            "attachment_already_exists", f"an attachment with id {attachment_id} exists"
        )
    audit_claim_action(transaction, doctor, "claim.receiptAdded", claim)
    emit_claim_changed(transaction, claim)
    return await get_claim(transaction, doctor, claim.id)


async def read_attachment(
    transaction: Transaction, principal: Principal, claim_id: UUID, attachment_id: UUID
) -> ReceiptFile:
    result = await transaction.session.execute(
        select(Claim, ClaimAttachment)
        .join(ClaimAttachment, ClaimAttachment.claim_id == Claim.id)
        .where(
            Claim.id == claim_id,
            ClaimAttachment.id == attachment_id,
            build_claim_scope(principal),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("attachment", attachment_id)
    claim, attachment = row
    audit_claim_action(transaction, principal, "claim.receiptViewed", claim)
    return ReceiptFile(
        transaction.encryptor.decrypt_text(attachment.encrypted_file_name),
        attachment.media_type,
        await transaction.storage.read_file(attachment.storage_path),
    )


async def delete_attachments(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> int:
    """Delete the matching rows, and their files after the commit. Return the count."""
    result = await transaction.session.scalars(
        delete(ClaimAttachment)
        .where(*conditions)
        .returning(ClaimAttachment.storage_path)
    )
    storage_paths = result.all()
    for path in storage_paths:
        transaction.run_after_commit(partial(transaction.storage.delete_file, path))
    return len(storage_paths)


async def remove_attachment(
    transaction: Transaction, doctor: Principal, claim_id: UUID, attachment_id: UUID
) -> None:
    claim = await lock_claim(transaction, doctor, claim_id)
    require_editable(claim)
    deleted_count = await delete_attachments(
        transaction,
        ClaimAttachment.claim_id == claim.id,
        ClaimAttachment.id == attachment_id,
    )
    if deleted_count == 0:
        raise NotFoundError("attachment", attachment_id)
    audit_claim_action(transaction, doctor, "claim.receiptRemoved", claim)
    emit_claim_changed(transaction, claim)
