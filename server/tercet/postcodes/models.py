from sqlalchemy import ColumnElement, Index, Text, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base
from tercet.core.geometry import Degrees


def build_planar_point(lat: Degrees, lng: Degrees) -> ColumnElement[object]:
    """Build a point whose axes have about the same scale across Great Britain."""
    # The cosine of 53 degrees. A bound parameter would not match the index.
    return func.point(literal_column("0.6") * lng, lat)


class Postcode(Base):
    __tablename__ = "postcodes"

    # The C collation sorts by byte, which shortens the index build.
    postcode: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    # E, W or S.
    country: Mapped[str]


POSTCODE_POINT = build_planar_point(Postcode.lat, Postcode.lng)

Base.metadata.tables[Postcode.__tablename__].append_constraint(
    Index("ix_postcodes_point", POSTCODE_POINT, postgresql_using="gist")
)


class PostcodeDistrict(Base):
    """An outward code, such as SE5, with its centre."""

    __tablename__ = "postcode_districts"

    district: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    area_name: Mapped[str]


class Settlement(Base):
    """A city, town, suburb or village that labels the website's map."""

    __tablename__ = "settlements"

    geonames_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]


class PostcodeEdition(Base):
    """The one row that names the package versions from which the tables were loaded."""

    __tablename__ = "postcode_editions"

    edition: Mapped[str] = mapped_column(primary_key=True)
