from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base


class Postcode(Base):
    __tablename__ = "postcodes"

    postcode: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    # E, W or S.
    country: Mapped[str]


class PostcodeDistrict(Base):
    """An outward code, such as SE5, with its centre."""

    __tablename__ = "postcode_districts"

    district: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    area_name: Mapped[str]
