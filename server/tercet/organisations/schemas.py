from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from tercet.core.fields import CalendarDate, normalise_line, require_text
from tercet.core.schemas import RequestModel, ResponseModel
from tercet.organisations.models import OrganisationType

MAX_FEE_TYPE_COUNT = 20
MAX_FEE_TYPE_LENGTH = 60
MAX_AMOUNT_PENCE = 1_000_000
MAX_MILEAGE_RATE_PENCE = 999


def normalise_fee_rates(fee_rates: dict[str, int]) -> dict[str, int]:
    normalised_rates = {
        require_text(normalise_line(fee_type)): pence
        for fee_type, pence in fee_rates.items()
    }
    if len(set(map(str.casefold, normalised_rates))) < len(fee_rates):
        raise PydanticCustomError(
            "duplicate_fee_type", "fee types must differ in more than case or spacing"
        )
    return normalised_rates


Pence = Annotated[int, Field(ge=0, le=MAX_AMOUNT_PENCE)]
FeeRates = Annotated[
    dict[Annotated[str, Field(max_length=MAX_FEE_TYPE_LENGTH)], Pence],
    Field(min_length=1, max_length=MAX_FEE_TYPE_COUNT),
    AfterValidator(normalise_fee_rates),
]
MileageRatePence = Annotated[int, Field(ge=0, le=MAX_MILEAGE_RATE_PENCE)]


class OrganisationUpdate(RequestModel):
    forms_enabled: bool | None = None
    is_second_factor_required: bool | None = None
    fee_rates: FeeRates | None = None
    mileage_rate_pence: MileageRatePence | None = None
    effective_from: CalendarDate | None = None

    @property
    def has_rates(self) -> bool:
        return self.fee_rates is not None or self.mileage_rate_pence is not None

    @model_validator(mode="after")
    def require_rates_with_date(self) -> Self:
        if self.effective_from and not self.has_rates:
            raise PydanticCustomError(
                "missing", "effectiveFrom requires feeRates or mileageRatePence"
            )
        return self


class Rates(ResponseModel):
    effective_from: date
    fee_rates: dict[str, int]
    mileage_rate_pence: int


class RateHistoryEntry(Rates):
    updated_by_name: str | None
    updated_at: datetime


class PublicOrganisation(ResponseModel):
    id: UUID
    name: str
    ods_code: str
    type: OrganisationType


class OrganisationWithCurrentRates(PublicOrganisation):
    forms_enabled: bool
    fee_rates: dict[str, int]
    mileage_rate_pence: int


class DirectoryOrganisation(OrganisationWithCurrentRates):
    rate_schedules: list[Rates] = Field(description="Latest effective date first")


class OrganisationSettings(OrganisationWithCurrentRates):
    is_second_factor_required: bool
    rate_schedules: list[RateHistoryEntry] = Field(
        description="Latest effective date first"
    )
