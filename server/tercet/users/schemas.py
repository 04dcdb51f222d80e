from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator
from pydantic_core import PydanticCustomError

from tercet.core.fields import (
    CalendarDate,
    Line,
    Paragraph,
    Phone,
    PostcodeText,
    RequiredParagraph,
    Version,
)
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.organisations.models import OrganisationType
from tercet.users.choices import Expertise, Gender, Language
from tercet.users.fields import GmcNumber, PersonName, UniqueList, remove_duplicates
from tercet.users.models import EmailCategory, Role, UserStatus, VerificationCheck

PhoneList = Annotated[
    list[Phone], Field(max_length=3), AfterValidator(remove_duplicates)
]


class CurrentUserOrganisation(ResponseModel):
    id: UUID
    name: str
    type: OrganisationType
    forms_enabled: bool


class CurrentUser(ResponseModel):
    id: UUID
    role: Role
    status: UserStatus
    status_reason: str | None
    name: str
    email: str
    is_email_confirmed: bool
    pending_email: str | None
    phones: list[str]
    org_ids: list[UUID]
    organisations: list[CurrentUserOrganisation] = Field(
        description="The verifying organisation is first."
    )
    forms_enabled: bool
    is_second_factor_enabled: bool
    is_second_factor_required: bool
    is_second_factor_setup_required: bool
    created_at: datetime


class ApplicationRequest(RequestModel):
    """The details that an admin verifies. A doctor needs the optional ones."""

    name: PersonName
    role: Literal[Role.DOCTOR, Role.AMHP]
    phone: Phone
    org_id: UUID
    gmc_number: GmcNumber | None = None
    s12_expiry_date: CalendarDate | None = None


class AccountApplication(ResponseModel):
    name: str
    role: Role
    phone: str
    org_id: UUID
    gmc_number: str | None
    s12_expiry_date: date | None


class PendingProfileChange(ResponseModel):
    name: str | None
    gmc_number: str | None
    s12_expiry_date: date | None
    requested_at: datetime


class UserProfileFields(ResponseModel):
    id: UUID
    role: Role
    name: str
    email: str
    phones: list[str]
    work_address: str | None
    acting_authority: str | None
    approving_authority: str | None
    muted_email_categories: list[EmailCategory]
    version: int


class DoctorProfileFields(ResponseModel):
    gmc_number: str | None = None
    s12_expiry_date: date | None = None
    expertise: list[Expertise] = Field(default_factory=list)
    languages: list[Language] = Field(default_factory=list)
    gender: Gender | None = None
    base_postcode: str | None = None
    base_lat: float | None = None
    base_lng: float | None = None
    accepts_calls_without_slot: bool = False
    share_live_location: bool = False


class Profile(UserProfileFields, DoctorProfileFields):
    pending_change: PendingProfileChange | None


class ProfileUpdate(RequestModel):
    """An omitted field is unchanged, and null clears an optional one."""

    version: Version | None = None
    name: PersonName | None = None
    phones: PhoneList | None = None
    work_address: Paragraph | None = None
    muted_email_categories: UniqueList[EmailCategory] | None = None
    acting_authority: Line | None = None
    approving_authority: Line | None = None
    gmc_number: GmcNumber | None = None
    s12_expiry_date: CalendarDate | None = None
    expertise: UniqueList[Expertise] | None = None
    languages: UniqueList[Language] | None = None
    gender: Gender | None = None
    base_postcode: PostcodeText | None = None
    accepts_calls_without_slot: bool | None = None
    share_live_location: bool | None = None

    @field_validator("work_address", "acting_authority", "approving_authority")
    @classmethod
    def convert_blank_to_null(cls, value: str | None) -> str | None:
        return value or None

    @field_validator(
        "name",
        "phones",
        "muted_email_categories",
        "gmc_number",
        "s12_expiry_date",
        "expertise",
        "languages",
        "accepts_calls_without_slot",
        "share_live_location",
    )
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise PydanticCustomError("missing", "must not be null")
        return value


class UserVerificationRequest(RequestModel):
    version: Version | None = None
    checks: UniqueList[VerificationCheck] = Field(default_factory=list)
    note: Paragraph | None = None


class UserRejectionRequest(RequestModel):
    version: Version | None = None
    reason: RequiredParagraph


class ReviewedUser(ResponseModel):
    id: UUID
    status: UserStatus
    version: int
