from typing import Annotated
from urllib.parse import quote, unquote
from uuid import UUID, uuid4

from fastapi import Body, Form, Query, Response, UploadFile

from tercet.auth.dependencies import Admin, Doctor, DoctorOrAdmin
from tercet.claims import attachments, decisions, drafts, export, queries, totals
from tercet.claims.decisions import Decision
from tercet.claims.models import ClaimStatus
from tercet.claims.schemas import (
    BulkClaimChange,
    BulkClaimPayment,
    BulkClaimResults,
    ClaimableAssessment,
    ClaimChange,
    ClaimCreate,
    ClaimDetail,
    ClaimFilters,
    ClaimListItem,
    ClaimListQuery,
    ClaimPayment,
    ClaimRejection,
    ClaimSubmission,
    ClaimUpdate,
    DoctorClaimTotals,
    InboxTotals,
)
from tercet.core.london_time import get_london_date
from tercet.core.pagination import Page
from tercet.core.routing import (
    CsvResponse,
    PageQuery,
    RequestTransaction,
    build_csv_response,
    create_router,
)

MULTIPART_OVERHEAD_BYTES = 64 * 1024

OptionalClaimChange = Annotated[ClaimChange, Body(default_factory=ClaimChange)]

router = create_router("claims")


@router.get("/claims")
async def list_claims(
    transaction: RequestTransaction,
    principal: DoctorOrAdmin,
    query: Annotated[ClaimListQuery, Query()],
) -> Page[ClaimListItem]:
    return await queries.list_claims(transaction, principal, query)


@router.post("/claims", status_code=201)
async def create_claim(
    transaction: RequestTransaction, doctor: Doctor, body: ClaimCreate
) -> ClaimDetail:
    return await drafts.create_claim(transaction, doctor, body)


@router.get("/claims/claimable-assessments")
async def list_claimable_assessments(
    transaction: RequestTransaction, doctor: Doctor, page: PageQuery
) -> Page[ClaimableAssessment]:
    return await queries.list_claimable_assessments(transaction, doctor, page)


@router.get("/claims/doctor-totals")
async def get_doctor_claim_totals(
    transaction: RequestTransaction, doctor: Doctor
) -> DoctorClaimTotals:
    return await totals.get_doctor_totals(transaction, doctor)


@router.get("/claims/inbox-totals")
async def get_inbox_totals(
    transaction: RequestTransaction, admin: Admin
) -> InboxTotals:
    return await totals.get_inbox_totals(transaction, admin)


@router.get("/claims/export", response_class=CsvResponse)
async def export_claims(
    transaction: RequestTransaction,
    principal: DoctorOrAdmin,
    filters: Annotated[ClaimFilters, Query()],
) -> CsvResponse:
    return build_csv_response(
        export.export_claims(transaction, principal, filters),
        f"claims-{get_london_date(transaction.now)}.csv",
    )


@router.post("/claims/bulk-approve")
async def approve_claims(
    transaction: RequestTransaction, admin: Admin, body: BulkClaimChange
) -> BulkClaimResults:
    decision = Decision(ClaimStatus.APPROVED)
    return await decisions.decide_claims(transaction, admin, body.claims, decision)


@router.post("/claims/bulk-mark-paid")
async def mark_claims_paid(
    transaction: RequestTransaction, admin: Admin, body: BulkClaimPayment
) -> BulkClaimResults:
    decision = Decision(ClaimStatus.PAID, payment=body)
    return await decisions.decide_claims(transaction, admin, body.claims, decision)


@router.get("/claims/{claim_id}")
async def get_claim(
    transaction: RequestTransaction, principal: DoctorOrAdmin, claim_id: UUID
) -> ClaimDetail:
    return await queries.get_claim(transaction, principal, claim_id)


@router.patch("/claims/{claim_id}")
async def update_claim(
    transaction: RequestTransaction, doctor: Doctor, claim_id: UUID, body: ClaimUpdate
) -> ClaimDetail:
    return await drafts.update_claim(transaction, doctor, claim_id, body)


@router.delete("/claims/{claim_id}", status_code=204)
async def delete_claim(
    transaction: RequestTransaction, doctor: Doctor, claim_id: UUID
) -> None:
    await drafts.delete_claim(transaction, doctor, claim_id)


@router.post("/claims/{claim_id}/submit")
async def submit_claim(
    transaction: RequestTransaction,
    doctor: Doctor,
    claim_id: UUID,
    body: ClaimSubmission,
) -> ClaimDetail:
    return await drafts.submit_claim(transaction, doctor, claim_id, body)


@router.post("/claims/{claim_id}/start-review")
async def start_claim_review(
    transaction: RequestTransaction,
    admin: Admin,
    claim_id: UUID,
    body: OptionalClaimChange,
) -> ClaimDetail:
    return await decisions.decide_claim(
        transaction, admin, claim_id, body.version, Decision(ClaimStatus.UNDER_REVIEW)
    )


@router.post("/claims/{claim_id}/approve")
async def approve_claim(
    transaction: RequestTransaction,
    admin: Admin,
    claim_id: UUID,
    body: OptionalClaimChange,
) -> ClaimDetail:
    return await decisions.decide_claim(
        transaction, admin, claim_id, body.version, Decision(ClaimStatus.APPROVED)
    )


@router.post("/claims/{claim_id}/reject")
async def reject_claim(
    transaction: RequestTransaction, admin: Admin, claim_id: UUID, body: ClaimRejection
) -> ClaimDetail:
    decision = Decision(ClaimStatus.REJECTED, rejection_reason=body.reason)
    return await decisions.decide_claim(
        transaction, admin, claim_id, body.version, decision
    )


@router.post("/claims/{claim_id}/mark-paid")
async def mark_claim_paid(
    transaction: RequestTransaction, admin: Admin, claim_id: UUID, body: ClaimPayment
) -> ClaimDetail:
    decision = Decision(ClaimStatus.PAID, payment=body)
    return await decisions.decide_claim(
        transaction, admin, claim_id, body.version, decision
    )


@router.post(
    "/claims/{claim_id}/attachments",
    status_code=201,
    max_body_size=attachments.MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def add_claim_attachment(
    transaction: RequestTransaction,
    doctor: Doctor,
    claim_id: UUID,
    file: UploadFile,
    attachment_id: Annotated[UUID, Form(alias="id", default_factory=uuid4)],
) -> ClaimDetail:
    return await attachments.add_attachment(
        transaction,
        doctor,
        claim_id,
        attachment_id=attachment_id,
        # React Native percent-encodes the file name of a multipart part.
        file_name=unquote(file.filename or ""),
        content=await file.read(),
    )


@router.get(
    "/claims/{claim_id}/attachments/{attachment_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "application/pdf": {}}}},
)
async def get_claim_attachment(
    transaction: RequestTransaction,
    principal: DoctorOrAdmin,
    claim_id: UUID,
    attachment_id: UUID,
) -> Response:
    receipt = await attachments.read_attachment(
        transaction, principal, claim_id, attachment_id
    )
    disposition = f"attachment; filename*=UTF-8''{quote(receipt.file_name)}"
    return Response(
        receipt.content,
        media_type=receipt.media_type,
        headers={"Content-Disposition": disposition},
    )


@router.delete("/claims/{claim_id}/attachments/{attachment_id}", status_code=204)
async def delete_claim_attachment(
    transaction: RequestTransaction,
    doctor: Doctor,
    claim_id: UUID,
    attachment_id: UUID,
) -> None:
    await attachments.remove_attachment(transaction, doctor, claim_id, attachment_id)
