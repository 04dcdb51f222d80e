from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.bookings.models import BookingStatus
from tercet.users.models import Membership, UserStatus
from tests.factories.assessments import create_assessment, create_booking
from tests.factories.rows import save_row
from tests.factories.users import PASSWORD, create_admin, create_amhp, create_doctor
from tests.fakes import START_TIME

REASON = "Approval withdrawn"


async def suspend_user(client, user):
    return await client.post(f"/users/{user.id}/suspend", json={"reason": REASON})


async def test_suspension_revokes_tokens_and_disconnects_sockets(
    client, create_client, doctor, publisher
):
    await suspend_user(client, doctor)

    assert (await create_client(doctor).get("/me")).status_code == 401
    assert publisher.disconnected_user_ids == [doctor.id]


async def test_suspension_cancels_future_bookings(session, client, doctor):
    assessment = await create_assessment(session, await create_amhp(session))
    booking = await create_booking(session, assessment, doctor, BookingStatus.ACCEPTED)

    await suspend_user(client, doctor)

    await session.refresh(booking)
    assert booking.status == BookingStatus.CANCELLED


async def test_suspension_deletes_the_live_point(session, client, organisation):
    live_point = {"live_lat": 51.5, "live_lng": -0.1, "live_updated_at": START_TIME}
    doctor = await create_doctor(session, organisation, profile=live_point)

    await suspend_user(client, doctor)

    await session.refresh(doctor.profile)
    assert doctor.profile.live_lat is None


async def test_suspension_is_audited_with_its_reason(session, client, admin, doctor):
    await suspend_user(client, doctor)

    entry = await session.scalar(select(AuditEntry).filter_by(action="user.suspended"))
    assert (entry.actor_id, entry.entity_id) == (admin.id, doctor.id)
    assert entry.details == {"reason": REASON}


async def test_suspension_is_announced_to_admins(client, admin, doctor, publisher):
    await suspend_user(client, doctor)

    assert publisher.get_payloads("member:changed", admin) == [{"userId": doctor.id}]


async def test_only_the_verifying_organisation_can_suspend(
    session, client, organisation
):
    doctor = await create_doctor(session)
    await save_row(session, Membership(user_id=doctor.id, org_id=organisation.id))

    assert (await suspend_user(client, doctor)).status_code == 404


async def test_admin_cannot_suspend_themselves(session, client, admin, organisation):
    await create_admin(session, organisation)

    assert (await suspend_user(client, admin)).json()["code"] == "own_account"


async def test_reinstated_user_can_sign_in_but_old_tokens_stay_revoked(
    client, create_client, doctor
):
    await suspend_user(client, doctor)

    await client.post(f"/users/{doctor.id}/reinstate")

    credentials = {"email": doctor.email, "password": PASSWORD}
    response = await create_client().post("/auth/login", json=credentials)
    assert response.status_code == 200
    assert (await create_client(doctor).get("/me")).status_code == 401


async def test_reinstatement_cannot_verify_a_pending_user(
    session, client, organisation
):
    doctor = await create_doctor(session, organisation, status=UserStatus.PENDING)

    response = await client.post(f"/users/{doctor.id}/reinstate")

    assert response.json()["code"] == "member_status_changed"
