"""One organisation's users and records, in each state that an operation needs."""

from datetime import timedelta

from pyotp import TOTP, random_base32

from tercet.assessments.models import HoldingPower
from tercet.auth.models import SecondFactor, TokenPurpose
from tercet.auth.refresh_tokens import encode_refresh_token
from tercet.auth.single_use_tokens import issue_token
from tercet.claims.models import ClaimStatus
from tercet.core.transaction import open_transaction
from tercet.users.models import UserStatus
from tests.api.harness import RECEIPT_FILES
from tests.factories.assessments import (
    create_assessment,
    create_booked_assessment,
    create_booking,
    create_completed_assessment,
)
from tests.factories.auth import EmailQueueReader
from tests.factories.claims import create_claim, create_rate_schedule
from tests.factories.forms import TODAY, build_recommendation_fields
from tests.factories.notifications import create_notification
from tests.factories.rows import save_row
from tests.factories.slots import create_leave, create_slot
from tests.factories.users import (
    PASSWORD,
    create_admin,
    create_amhp,
    create_doctor,
    create_organisation,
)
from tests.fakes import START_TIME

LOCAL_REF = "LAM-20417"
MESSAGE_TEXT = "Meet at the ward door"


async def send_setup_request(api, caller, method, url, **options):
    response = await api.send_request(caller, method, url, **options)
    assert response.is_success, f"{method} {url}: {response.text}"
    return response.json()


async def create_callers(api):
    session = api.session
    organisation = api.organisation = await create_organisation(session)
    other_organisation = await create_organisation(session, name="Fellside")
    strict_organisation = await create_organisation(
        session, is_second_factor_required=True
    )
    users = {
        "pending": await create_doctor(
            session, organisation, status=UserStatus.PENDING
        ),
        "suspended": await create_admin(
            session, organisation, status=UserStatus.SUSPENDED
        ),
        "without_second_factor": await create_admin(session, strict_organisation),
    }
    await create_admin(session, strict_organisation)
    await create_admin(session, other_organisation)
    for prefix, employer in [
        ("", organisation),
        ("colleague_", organisation),
        ("other_", other_organisation),
    ]:
        users[f"{prefix}admin"] = await create_admin(session, employer)
        users[f"{prefix}amhp"] = await create_amhp(session, employer)
        users[f"{prefix}doctor"] = await create_doctor(
            session,
            employer,
            work_address="1 Example Street",
            profile={"share_live_location": True},
        )
        await create_slot(session, users[f"{prefix}doctor"], is_available_now=True)
    api.users = {"anonymous": None} | users
    return {f"{name}_id": user.id for name, user in users.items()} | {
        "org_id": organisation.id,
        "doctor_email": users["doctor"].email,
        "other_doctor_email": users["other_doctor"].email,
    }


async def create_credentials(api):
    doctor, encryptor = api.users["doctor"], api.resources.encryptor
    secret = random_base32()
    for user in filter(None, api.users.values()):
        await save_row(
            api.session,
            SecondFactor(
                user_id=user.id, encrypted_secret=encryptor.encrypt_text(secret)
            ),
        )
    async with open_transaction(api.resources) as transaction:
        reset_token, email_token = (
            issue_token(transaction, doctor.id, purpose, doctor.email)
            for purpose in (
                TokenPurpose.PASSWORD_RESET,
                TokenPurpose.EMAIL_CONFIRMATION,
            )
        )
    invitation = await send_setup_request(
        api, "admin", "POST", "/invitations", json={"email": "invited@example.org"}
    )
    async with api.session.begin():
        invitation_token = await EmailQueueReader(
            api.session, encryptor
        ).get_link_token(invitation["email"], "/accept-invitation")
    return {
        "password": PASSWORD,
        "authenticator_code": TOTP(secret).at(START_TIME),
        "device_id": doctor.device.id,
        "refresh_token": encode_refresh_token(api.resources.settings, doctor.device),
        "reset_token": reset_token,
        "email_token": email_token,
        "invitation_id": invitation["id"],
        "invitation_token": invitation_token,
    }


async def create_diary(api):
    body = {
        "start": "2027-01-14T09:00:00Z",
        "end": "2027-01-14T17:00:00Z",
        "postcode": "SE5 8AZ",
        "occurrenceCount": 2,
    }
    series = await send_setup_request(api, "doctor", "POST", "/slots", json=body)
    notification = await create_notification(api.session, api.users["doctor"])
    leave = await create_leave(api.session, api.users["doctor"])
    return {
        "slot_id": series["items"][0]["id"],
        "leave_id": leave.id,
        "notification_id": notification.id,
    }


async def create_assessments(api):
    session, amhp, doctor = api.session, api.users["amhp"], api.users["doctor"]
    booked = await create_booked_assessment(
        session,
        amhp,
        [doctor],
        local_ref=LOCAL_REF,
        holding_power=HoldingPower.SECTION_136,
        holding_started_at=START_TIME,
        deadline_at=START_TIME + timedelta(hours=24),
    )
    requested, agreed = [
        await create_assessment(
            session, amhp, scheduled_at=START_TIME + timedelta(days)
        )
        for days in (1, 2)
    ]
    request = await create_booking(session, requested, doctor)
    phone_booking = await send_setup_request(
        api,
        "amhp",
        "POST",
        f"/assessments/{agreed.id}/phone-bookings",
        json={"doctorId": str(doctor.id)},
    )
    for path in (f"/assessments/{booked.id}", f"/users/{doctor.id}"):
        await send_setup_request(
            api, "amhp", "POST", f"{path}/messages", json={"text": MESSAGE_TEXT}
        )
    return {
        "assessment_id": booked.id,
        "booking_id": request.id,
        "phone_booking_id": phone_booking["id"],
    }


async def create_claims(api):
    session, amhp, doctor = api.session, api.users["amhp"], api.users["doctor"]
    payer = api.organisation
    await create_rate_schedule(session, payer)
    future_rates = await create_rate_schedule(
        session, payer, effective_from=START_TIME.date() + timedelta(days=30)
    )
    unclaimed = await create_completed_assessment(session, amhp, [doctor])
    values = {
        "completed_assessment_id": unclaimed.id,
        "effective_from": future_rates.effective_from,
    }
    for name, status in {
        "draft_claim_id": ClaimStatus.DRAFT,
        "claim_id": ClaimStatus.DRAFT,
        "approved_claim_id": ClaimStatus.APPROVED,
    }.items():
        assessment = await create_completed_assessment(session, amhp, [doctor])
        values[name] = (
            await create_claim(session, assessment, doctor, payer, status)
        ).id
    for prefix in ("draft_", ""):
        url = f"/claims/{values[f'{prefix}claim_id']}/attachments"
        claim = await send_setup_request(
            api, "doctor", "POST", url, files=RECEIPT_FILES
        )
        values[f"{prefix}attachment_id"] = claim["attachments"][0]["id"]
    await send_setup_request(
        api,
        "doctor",
        "POST",
        f"/claims/{values['claim_id']}/submit",
        json={"isDeclarationAccepted": True},
    )
    return values


async def create_signable_form(api):
    """Create a complete, shared form, and return the values that signing needs."""
    form = await send_setup_request(
        api, "doctor", **api.build_valid_request("createForm")
    )
    url = f"/forms/{form['id']}"
    practitioner = {
        "userId": str(api.users["doctor"].id),
        "examinedOn": TODAY,
        "hasPreviousAcquaintance": True,
    }
    fields = build_recommendation_fields("A4") | {"practitioners": [practitioner]}
    await send_setup_request(api, "doctor", "PATCH", url, json={"fields": fields})
    form = await send_setup_request(api, "doctor", "POST", f"{url}/share")
    confirmation = await send_setup_request(
        api,
        "doctor",
        "POST",
        "/auth/confirm",
        json={"password": PASSWORD, "formId": form["id"]},
    )
    return {
        "form_id": form["id"],
        "form_version": form["version"],
        "confirmation_token": confirmation["confirmationToken"],
    }


async def create_forms(api):
    api.values |= await create_signable_form(api)
    signed, draft = [
        await send_setup_request(api, "doctor", **api.build_valid_request(operation_id))
        for operation_id in ("signForm", "createForm")
    ]
    shared = await create_signable_form(api)
    return shared | {"signed_form_id": signed["id"], "draft_form_id": draft["id"]}


async def create_scenario(api):
    for create_records in (
        create_callers,
        create_credentials,
        create_diary,
        create_assessments,
        create_claims,
        create_forms,
    ):
        api.values |= await create_records(api)
