from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request, Response

from tercet.auth.dependencies import DoctorOrAmhp
from tercet.core.pagination import Page
from tercet.core.routing import PageQuery, RequestTransaction, create_router
from tercet.forms import creation, editing, exports, hospitals, reading, signing
from tercet.forms.access import require_forms_enabled
from tercet.forms.printing.document import PrintedForm
from tercet.forms.schemas import (
    FormCreateRequest,
    FormDetail,
    FormHtml,
    FormListItem,
    FormSignatureRequest,
    FormTemplate,
    FormUpdateRequest,
    HospitalSuggestion,
)
from tercet.forms.wording import FormWording
from tercet.users.principal import Principal

router = create_router("forms")


class PdfResponse(Response):
    media_type = "application/pdf"


async def require_forms_user(
    transaction: RequestTransaction, principal: DoctorOrAmhp
) -> Principal:
    await require_forms_enabled(transaction, principal)
    return principal


async def get_form_wording(request: Request) -> FormWording:
    wording: FormWording = request.app.state.form_wording
    return wording


FormsUser = Annotated[Principal, Depends(require_forms_user)]
Wording = Annotated[FormWording, Depends(get_form_wording)]
IncludeRecommendations = Annotated[bool, Query(alias="includeRecommendations")]


@router.get("/form-templates", dependencies=[Depends(require_forms_user)])
async def list_form_templates() -> Page[FormTemplate]:
    return reading.TEMPLATE_PAGE


@router.get("/forms")
async def list_forms(
    transaction: RequestTransaction,
    principal: FormsUser,
    page: PageQuery,
    assessment_id: Annotated[UUID | None, Query(alias="assessmentId")] = None,
) -> Page[FormListItem]:
    return await reading.list_forms(transaction, principal, assessment_id, page)


@router.post("/forms", status_code=201)
async def create_form(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    body: FormCreateRequest,
) -> FormDetail:
    return await creation.create_form(transaction, principal, body, wording)


@router.get("/forms/{form_id}")
async def get_form(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
) -> FormDetail:
    return await reading.get_form(transaction, principal, form_id, wording)


@router.patch("/forms/{form_id}")
async def update_form(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
    body: FormUpdateRequest,
) -> FormDetail:
    return await editing.update_form(transaction, principal, form_id, body, wording)


@router.post("/forms/{form_id}/share")
async def share_form(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
) -> FormDetail:
    return await editing.share_form(transaction, principal, form_id, wording)


@router.post("/forms/{form_id}/void")
async def void_form(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
) -> FormDetail:
    return await editing.void_form(transaction, principal, form_id, wording)


@router.post("/forms/{form_id}/corrected-copy", status_code=201)
async def create_corrected_copy(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
) -> FormDetail:
    return await creation.create_corrected_copy(
        transaction, principal, form_id, wording
    )


@router.post("/forms/{form_id}/signatures", status_code=201)
async def sign_form(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
    body: FormSignatureRequest,
) -> FormDetail:
    return await signing.sign_form(transaction, principal, form_id, body, wording)


@router.get("/forms/{form_id}/hospital-suggestions")
async def list_hospital_suggestions(
    transaction: RequestTransaction, principal: FormsUser, form_id: UUID
) -> Page[HospitalSuggestion]:
    return await hospitals.list_hospital_suggestions(transaction, principal, form_id)


@router.get("/forms/{form_id}/preview")
async def get_form_preview(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
) -> PrintedForm:
    return await exports.get_form_preview(transaction, principal, form_id, wording)


@router.get("/forms/{form_id}/html")
async def get_form_html(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
    include_recommendations: IncludeRecommendations = False,
) -> FormHtml:
    return await exports.export_html(
        transaction, principal, form_id, include_recommendations, wording
    )


@router.get("/forms/{form_id}/pdf", response_class=PdfResponse)
async def get_form_pdf(
    transaction: RequestTransaction,
    principal: FormsUser,
    wording: Wording,
    form_id: UUID,
    include_recommendations: IncludeRecommendations = False,
) -> PdfResponse:
    pdf = await exports.export_pdf(
        transaction, principal, form_id, include_recommendations, wording
    )
    return PdfResponse(
        pdf, headers={"Content-Disposition": f'attachment; filename="{form_id}.pdf"'}
    )
