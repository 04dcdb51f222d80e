import pytest
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.availability.models import AvailabilitySlot
from tercet.bookings.models import BookingStatus
from tercet.users.models import UserStatus
from tests.factories.assessments import (
    create_assessment,
    create_booking,
    create_completed_assessment,
)
from tests.factories.audit_entries import create_audit_entry
from tests.factories.claims import create_claim, create_payer
from tests.factories.slots import create_slot
from tests.factories.users import PASSWORD, create_admin, create_amhp, create_doctor


@pytest.fixture
def close_account(create_client):
    async def close_account(user, password=PASSWORD):
        body = {"password": password}
        return await create_client(user).post("/auth/close-account", json=body)

    return close_account


async def test_closure_erases_contact_and_location_data(session, close_account):
    location = {"base_postcode": "SE5 8AZ", "base_lat": 51.47, "live_lat": 51.5}
    doctor = await create_doctor(session, work_address="1 High St", profile=location)
    await create_slot(session, doctor)

    await close_account(doctor)

    await session.refresh(doctor)
    await session.refresh(doctor.profile)
    assert doctor.email == f"{doctor.id}@closed.invalid"
    assert (doctor.phones, doctor.work_address) == ([], None)
    assert {getattr(doctor.profile, name) for name in location} == {None}
    assert await session.scalar(select(AvailabilitySlot)) is None


async def test_closure_keeps_claims_payable(
    session, create_client, close_account, doctor
):
    amhp = await create_amhp(session)
    assessment = await create_completed_assessment(session, amhp, [doctor])
    payer = await create_payer(session)
    claim = await create_claim(session, assessment, doctor, payer)

    await close_account(doctor)

    client = create_client(await create_admin(session, payer))
    response = await client.post(f"/claims/{claim.id}/approve", json={"version": 1})
    assert response.json()["status"] == "approved"


async def test_closure_keeps_audit_entries(session, close_account, doctor):
    await create_audit_entry(session, doctor)

    await close_account(doctor)

    actions = await session.scalars(select(AuditEntry.action))
    assert set(actions) == {"user.signedIn", "user.closed"}


async def test_closure_cancels_future_bookings(session, close_account, doctor):
    assessment = await create_assessment(session, await create_amhp(session))
    booking = await create_booking(session, assessment, doctor, BookingStatus.ACCEPTED)

    await close_account(doctor)

    await session.refresh(booking)
    assert booking.status == BookingStatus.CANCELLED


async def test_closed_account_has_no_access(create_client, close_account, doctor):
    await close_account(doctor)

    credentials = {"email": doctor.email, "password": PASSWORD}
    response = await create_client().post("/auth/login", json=credentials)
    assert response.status_code == 401
    assert (await create_client(doctor).get("/me")).status_code == 401


async def test_closed_member_is_shown_without_an_email(client, close_account, doctor):
    await close_account(doctor)

    member = (await client.get(f"/members/{doctor.id}")).json()
    assert (member["status"], member["email"]) == ("closed", None)


async def test_wrong_password_leaves_the_account_open(session, close_account, doctor):
    response = await close_account(doctor, "not the right password")

    await session.refresh(doctor)
    assert (response.status_code, doctor.status) == (403, UserStatus.VERIFIED)
