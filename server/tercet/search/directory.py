"""Finds verified doctors by name or id, whether or not they are available."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from tercet.audit.service import record_audit_entry
from tercet.availability.models import MAX_SLOT_DURATION, AvailabilitySlot
from tercet.core.errors import NotFoundError
from tercet.core.pagination import Page, PageRequest, fetch_page
from tercet.core.text_search import build_folded_match
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.search.eligibility import IS_VERIFIED
from tercet.search.listings import LISTING_STATEMENT
from tercet.search.parameters import bind_context, resolve_context
from tercet.search.schemas import (
    AvailabilityWindow,
    DoctorDetail,
    DoctorListing,
    SearchContext,
)
from tercet.users.models import DoctorProfile, Role, User
from tercet.users.principal import Principal

UPCOMING_SLOTS_PERIOD = timedelta(days=7)

LISTINGS_BY_ID_STATEMENT = LISTING_STATEMENT.where(
    User.id == any_(bindparam("doctor_ids", type_=ARRAY(Uuid)))
).order_by(User.name, User.id)
DETAIL_STATEMENT = (
    LISTING_STATEMENT.add_columns(
        DoctorProfile.gmc_number,
        DoctorProfile.s12_expiry_date,
        DoctorProfile.accepts_calls_without_slot,
        Organisation.name.label("verifying_org_name"),
    )
    .join(Organisation, Organisation.id == User.verifying_org_id)
    .where(User.id == bindparam("doctor_id"))
)


async def list_doctors_by_name(
    transaction: Transaction,
    principal: Principal,
    name: str,
    search_context: SearchContext,
    page: PageRequest,
) -> Page[DoctorListing]:
    context = await resolve_context(transaction, principal, search_context)
    # Ids are paged first, so that only one page of slots and bookings is probed.
    id_page: Page[UUID] = await fetch_page(
        transaction.session,
        select(User.id).where(
            User.role == Role.DOCTOR,
            IS_VERIFIED,
            build_folded_match(User.folded_name, name),
        ),
        page,
        sort_columns=[User.name, User.id],
        convert_row=lambda row: row.id,
    )
    result = await transaction.session.execute(
        LISTINGS_BY_ID_STATEMENT, bind_context(context) | {"doctor_ids": id_page.items}
    )
    items = [DoctorListing(**row) for row in result.mappings()]
    if page.cursor is None:
        record_audit_entry(
            transaction,
            principal.id,
            "search.performedByName",
            uuid4(),
            org_id=context.org_id,
            details={"resultCount": len(items)},
        )
    return Page(items=items, next_cursor=id_page.next_cursor)


async def get_doctor(
    transaction: Transaction,
    principal: Principal,
    doctor_id: UUID,
    search_context: SearchContext,
) -> DoctorDetail:
    context = await resolve_context(transaction, principal, search_context)
    result = await transaction.session.execute(
        DETAIL_STATEMENT, bind_context(context) | {"doctor_id": doctor_id}
    )
    if (doctor := result.mappings().first()) is None:
        raise NotFoundError("doctor", doctor_id)
    slots = await transaction.session.execute(
        select(AvailabilitySlot.start, AvailabilitySlot.end)
        .where(
            AvailabilitySlot.doctor_id == doctor_id,
            AvailabilitySlot.start > transaction.now - MAX_SLOT_DURATION,
            AvailabilitySlot.start < transaction.now + UPCOMING_SLOTS_PERIOD,
            AvailabilitySlot.end > transaction.now,
        )
        .order_by(AvailabilitySlot.start)
    )
    return DoctorDetail(
        **doctor,
        upcoming_slots=[AvailabilityWindow.model_validate(slot) for slot in slots],
    )
