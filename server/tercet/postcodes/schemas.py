from typing import Self

from pydantic import model_validator
from pydantic_core import PydanticCustomError

from tercet.core.fields import Latitude, Longitude, PostcodeText
from tercet.core.schemas import RequestModel, ResponseModel


class PostcodeOrPoint(RequestModel):
    """Either `postcode`, or `lat` and `lng`."""

    postcode: PostcodeText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_postcode_or_point(self) -> Self:
        coordinate_count = sum(value is not None for value in (self.lat, self.lng))
        if coordinate_count != (0 if self.postcode else 2):
            raise PydanticCustomError(
                "location_required", "either postcode, or lat and lng, must be set"
            )
        return self


class PostcodeLookupResult(ResponseModel):
    postcode: str
    lat: float
    lng: float
    area_name: str


class MapBounds(RequestModel):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude


class SettlementLabel(ResponseModel):
    name: str
    lat: float
    lng: float
    population: int
