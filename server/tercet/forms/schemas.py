from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from tercet.auth.schemas import Token
from tercet.core.fields import Line, Version
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.forms.actions import FormAction
from tercet.forms.checks.runner import FormCheck
from tercet.forms.fields import ActSection, FormFields
from tercet.forms.models import FormStatus, TemplateCode
from tercet.forms.templates.questions import FormStep
from tercet.forms.templates.registry import TemplateKind
from tercet.users.models import Role

Coordinate = Annotated[float, Field(ge=0, le=1)]
Stroke = Annotated[list[tuple[Coordinate, Coordinate]], Field(max_length=10_000)]


class FormCreateRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    assessment_id: UUID
    template_code: TemplateCode


class FormUpdateRequest(RequestModel):
    """Objects merge, `practitioners` merge by `userId`, and other lists replace."""

    fields: FormFields
    version: Version | None = None


class FormSignatureRequest(RequestModel):
    """Takes either `strokes` or `typedName`."""

    confirmation_token: Token
    version: Version
    content_hash: Line | None = None
    is_declaration_accepted: bool
    strokes: Annotated[list[Stroke], Field(max_length=500)] | None = None
    typed_name: Line | None = None


class FormTemplate(ResponseModel):
    code: TemplateCode
    section: ActSection
    kind: TemplateKind
    title: str
    description: str
    signer_role: Role
    declarations: list[str]
    steps: list[FormStep]


class FormGroup(StrEnum):
    """The sections of the list of forms, in display order."""

    SHARED_WITH_ME = "sharedWithMe"
    DRAFTS = "drafts"
    SHARED_BY_ME = "sharedByMe"
    SIGNED = "signed"
    VOID = "void"


class FormSummary(ResponseModel):
    id: UUID
    assessment_id: UUID
    service_user_initials: str
    local_ref: str
    template_code: TemplateCode
    title: str
    status: FormStatus
    superseded_at: datetime | None
    updated_at: datetime


class FormListItem(FormSummary):
    creator_name: str
    creator_role: Role
    group: FormGroup
    is_awaiting_my_signature: bool


class FormParticipant(ResponseModel):
    user_id: UUID
    name: str
    role: Role
    is_participant: bool
    can_use_forms: bool


class FormSignatureRecord(ResponseModel):
    user_id: UUID
    image_path: str
    signed_at: datetime
    version: int
    content_hash: str


class RecommendationOption(ResponseModel):
    """A signed recommendation form of the same assessment."""

    form_id: UUID
    template_code: TemplateCode
    doctor_names: list[str]
    signed_on: date
    is_citable: bool


class FormDetail(FormSummary):
    creator_id: UUID
    version: int
    content_hash: str
    fields: FormFields
    participant_ids: list[UUID]
    participants: list[FormParticipant]
    signers: list[FormParticipant]
    signatures: list[FormSignatureRecord]
    pdf_path: str | None
    corrects_form_id: UUID | None
    corrected_copy_id: UUID | None
    recommendation_options: list[RecommendationOption]
    admit_by: date | None
    allowed_actions: list[FormAction]
    # Empty unless the caller has yet to sign.
    checks: list[FormCheck]


class FormHtml(ResponseModel):
    html: str


class HospitalSuggestion(ResponseModel):
    name: str
    address: str
