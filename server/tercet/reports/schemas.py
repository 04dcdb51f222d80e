from datetime import date

from tercet.core.schemas import ResponseModel


class FillTimeFigures(ResponseModel):
    requested_count: int = 0
    filled_count: int = 0
    median_minutes: float | None = None
    p90_minutes: float | None = None


class MonthlyFillTime(FillTimeFigures):
    month: date


class FillTimeBucket(ResponseModel):
    """The assessments that took from min_minutes up to, but excluding, max_minutes."""

    min_minutes: int
    max_minutes: int | None
    assessment_count: int


class FillTimeReport(ResponseModel):
    """The time from an assessment's first request until its team was full."""

    total: FillTimeFigures
    months: list[MonthlyFillTime]
    buckets: list[FillTimeBucket]


class HourlySearches(ResponseModel):
    # 1 is Monday and 7 is Sunday.
    weekday: int
    hour: int
    search_count: int
    empty_search_count: int


class SearchReport(ResponseModel):
    search_count: int
    empty_search_count: int
    # Hours without a search are omitted.
    hours: list[HourlySearches]


class SpendFigures(ResponseModel):
    claim_count: int = 0
    fee_pence: int = 0
    mileage_pence: int = 0
    expenses_pence: int = 0
    total_pence: int = 0
    median_days_to_pay: float | None = None


class MonthlySpend(SpendFigures):
    month: date


class SpendReport(ResponseModel):
    """Paid claims by their payment date."""

    total: SpendFigures
    months: list[MonthlySpend]


class Reports(ResponseModel):
    """A report is null if it does not fit the organisation's type."""

    fill_times: FillTimeReport | None = None
    searches: SearchReport | None = None
    spend: SpendReport | None = None
