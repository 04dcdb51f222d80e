from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tercet.core.database import Base, Ciphertext, UuidPrimaryKey


class TemplateCode(StrEnum):
    A2 = "A2"
    A3 = "A3"
    A4 = "A4"
    A6 = "A6"
    A7 = "A7"
    A8 = "A8"


class FormStatus(StrEnum):
    DRAFT = "draft"
    SHARED = "shared"
    PARTIALLY_SIGNED = "partiallySigned"
    SIGNED = "signed"
    VOID = "void"


class Form(Base):
    __tablename__ = "forms"
    __table_args__ = (
        CheckConstraint(
            "(status = 'signed') = (pdf_path IS NOT NULL)", name="signed_has_pdf"
        ),
        Index(
            "uq_forms_signed_correction",
            "corrects_form_id",
            unique=True,
            postgresql_where=text("status = 'signed'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    assessment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assessments.id"), index=True
    )
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    template_code: Mapped[TemplateCode]
    status: Mapped[FormStatus]
    # The required signers, in the order of the printed signature lines.
    signer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    encrypted_fields: Mapped[Ciphertext]
    # Maps a field path to its last editor. The paths reveal the chosen grounds.
    encrypted_field_authors: Mapped[Ciphertext | None]
    # Counts changes to the fields only, so that all signers sign the same version.
    version: Mapped[int] = mapped_column(default=1)
    # A TemplateWording, copied at the first signature.
    signed_wording: Mapped[dict[str, Any] | None]
    pdf_path: Mapped[str | None]
    corrects_form_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("forms.id"), index=True
    )
    # The instant at which a corrected copy of this form was signed.
    superseded_at: Mapped[datetime | None]
    shared_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class FormSignature(Base):
    __tablename__ = "form_signatures"

    form_id: Mapped[UUID] = mapped_column(ForeignKey("forms.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id"), primary_key=True, index=True
    )
    version: Mapped[int]
    content_hash: Mapped[str]
    image_path: Mapped[str]
    # The signer's verified name and approval at signed_at.
    signer_name: Mapped[str]
    is_section_12_approved: Mapped[bool]
    signed_at: Mapped[datetime]


class Hospital(Base):
    """A hospital named on an organisation's signed forms, without a link to them."""

    __tablename__ = "hospitals"

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id"), primary_key=True
    )
    comparison_key: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    address: Mapped[str]
    use_count: Mapped[int]
