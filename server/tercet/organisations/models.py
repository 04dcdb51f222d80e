from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, UuidPrimaryKey


class OrganisationType(StrEnum):
    PAYING = "paying"
    AMHP_SERVICE = "amhpService"
    BOTH = "both"


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    ods_code: Mapped[str] = mapped_column(unique=True)
    type: Mapped[OrganisationType]
    forms_enabled: Mapped[bool] = mapped_column(default=False)
    is_second_factor_required: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
