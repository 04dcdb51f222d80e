from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from tercet.availability.intervals import DAYS_PER_WEEK, MAX_WEEK_COUNT
from tercet.core.fields import (
    CalendarDate,
    Instant,
    Latitude,
    Line,
    Longitude,
    PostcodeText,
    Version,
)
from tercet.core.schemas import RequestModel, ResponseModel

Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=DAYS_PER_WEEK)]],
    Field(min_length=1, max_length=DAYS_PER_WEEK, description="Monday is 1."),
]
OccurrenceIds = Annotated[
    list[UUID],
    Field(
        max_length=MAX_WEEK_COUNT * DAYS_PER_WEEK,
        description="Ids in start order. The server generates any that are missing.",
    ),
]


class SlotScope(StrEnum):
    THIS = "this"
    THIS_AND_LATER = "thisAndLater"


class SlotCreateRequest(RequestModel):
    id: UUID | None = Field(None, description="Shorthand for one occurrence id.")
    start: Instant
    end: Instant
    postcode: PostcodeText
    note: Line | None = None
    is_available_now: bool = False
    occurrence_count: int = Field(
        1, ge=1, le=MAX_WEEK_COUNT, description="Occurrences on each weekday."
    )
    weekdays: Weekdays | None = None
    occurrence_ids: OccurrenceIds = Field(default_factory=list)
    recurrence_group_id: UUID | None = None


class SlotUpdateRequest(RequestModel):
    start: Instant | None = None
    end: Instant | None = None
    postcode: PostcodeText | None = None
    note: Line | None = None
    scope: SlotScope = SlotScope.THIS
    version: Version | None = None


class SeriesExtensionRequest(RequestModel):
    occurrence_ids: OccurrenceIds = Field(default_factory=list)


class LeaveRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    start_date: CalendarDate
    end_date: CalendarDate = Field(description="Inclusive.")


class LiveLocationRequest(RequestModel):
    lat: Latitude
    lng: Longitude


class SlotResponse(ResponseModel):
    id: UUID
    doctor_id: UUID
    start: datetime
    end: datetime
    postcode: str
    lat: float
    lng: float
    is_available_now: bool
    recurrence_group_id: UUID | None
    note: str | None
    version: int


class LeaveResponse(ResponseModel):
    id: UUID
    start: datetime
    end: datetime
