"""The answers on a form. All are optional here, because drafts save as typed."""

from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field

from tercet.core.fields import CalendarDate, Line, normalise_text
from tercet.core.schemas import RequestModel

MAX_LINE_LENGTH = 200
MAX_ADDRESS_LENGTH = 2000
MAX_REASON_LENGTH = 20_000
MAX_HOSPITAL_COUNT = 10
RECOMMENDING_DOCTOR_COUNT = 2

Address = Annotated[
    str, Field(max_length=MAX_ADDRESS_LENGTH), AfterValidator(normalise_text)
]
Reason = Annotated[
    str, Field(max_length=MAX_REASON_LENGTH), AfterValidator(normalise_text)
]
HospitalNames = Annotated[
    list[Line],
    Field(max_length=MAX_HOSPITAL_COUNT),
    AfterValidator(lambda names: [name for name in names if name]),
]


class ActSection(StrEnum):
    SECTION_2 = "section2"
    SECTION_3 = "section3"

    @property
    def number(self) -> str:
        return self.removeprefix("section")


class DetentionGround(StrEnum):
    HEALTH = "health"
    SAFETY = "safety"
    PROTECTION_OF_OTHERS = "protectionOfOthers"


class RelativeStatus(StrEnum):
    KNOWN = "known"
    AUTHORISED = "authorised"
    NOT_ASCERTAINED = "notAscertained"
    NONE = "none"


class RelativeAuthoriser(StrEnum):
    COUNTY_COURT = "countyCourt"
    NEAREST_RELATIVE = "nearestRelative"


class NotConsultedGround(StrEnum):
    NOT_PRACTICABLE = "notPracticable"
    UNREASONABLE_DELAY = "unreasonableDelay"


class SignerDetails(RequestModel):
    name: Line = ""
    address: Address = ""
    email: Line = ""


class Practitioner(SignerDetails):
    user_id: UUID
    examined_on: CalendarDate | None = None
    has_previous_acquaintance: bool | None = None


class ClinicalReasons(RequestModel):
    disorder: Reason = ""
    health: Reason = ""
    safety: Reason = ""
    protection_of_others: Reason = ""
    alternatives: Reason = ""
    informal_admission: Reason = ""


class NearestRelative(RequestModel):
    status: RelativeStatus | None = None
    name: Line = ""
    address: Address = ""
    authorised_by: RelativeAuthoriser | None = None
    is_informed: bool | None = None
    is_consulted: bool | None = None
    has_objected: bool | None = None
    not_consulted_ground: NotConsultedGround | None = None
    not_consulted_reason: Reason = ""

    @property
    def is_identified(self) -> bool:
        return self.status in {RelativeStatus.KNOWN, RelativeStatus.AUTHORISED}


class PaperRecommendation(RequestModel):
    """One doctor's particulars, as the AMHP reads them from a paper form."""

    section: ActSection | None = None
    doctor_name: Line = ""
    gmc_number: Line = ""
    examined_on: CalendarDate | None = None
    signed_on: CalendarDate | None = None
    is_section_12_approved: bool | None = None
    has_previous_acquaintance: bool | None = None
    patient_name: Line = ""
    patient_address: Address = ""
    treatment_hospitals: HospitalNames = Field(default_factory=list)


class FormFields(RequestModel):
    patient_name: Line = ""
    patient_address: Address = ""

    practitioners: list[Practitioner] = Field(
        default_factory=list, max_length=RECOMMENDING_DOCTOR_COUNT
    )
    grounds: list[DetentionGround] = Field(
        default_factory=list, max_length=len(DetentionGround)
    )
    reasons: ClinicalReasons = Field(default_factory=ClinicalReasons)
    treatment_hospitals: HospitalNames = Field(default_factory=list)

    hospital_name: Line = ""
    hospital_address: Address = ""
    applicant: SignerDetails = Field(default_factory=SignerDetails)
    acting_authority: Line = ""
    approving_authority: Line = ""
    last_seen_on: CalendarDate | None = None
    nearest_relative: NearestRelative = Field(default_factory=NearestRelative)
    recommendation_form_ids: list[UUID] = Field(
        default_factory=list, max_length=RECOMMENDING_DOCTOR_COUNT
    )
    paper_recommendations: list[PaperRecommendation] = Field(
        default_factory=list, max_length=RECOMMENDING_DOCTOR_COUNT
    )
    no_acquaintance_reason: Reason = ""

    def dump_answers(self, *, exclude_unset: bool = False) -> dict[str, Any]:
        """Return the JSON representation, which question paths address."""
        return self.model_dump(mode="json", by_alias=True, exclude_unset=exclude_unset)
