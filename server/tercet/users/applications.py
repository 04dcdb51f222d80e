"""The details with which a doctor or AMHP applies for verification."""

from datetime import timedelta

from sqlalchemy import delete

from tercet.auth.throttling import RateLimit, consume_attempt
from tercet.core.errors import ConflictError, FieldError, InvalidInputError
from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation, OrganisationType
from tercet.users.events import (
    emit_member_changed,
    emit_user_changed,
    notify_verifying_admins,
    record_user_action,
)
from tercet.users.models import DoctorProfile, Membership, Role, User, UserStatus
from tercet.users.principal import Principal
from tercet.users.queries import lock_user
from tercet.users.schemas import AccountApplication, ApplicationRequest

CORRECTION_LIMIT = RateLimit("application_correction", 10, timedelta(hours=1))


async def validate_application(
    transaction: Transaction, application: ApplicationRequest
) -> None:
    doctor_fields = {
        "gmcNumber": application.gmc_number,
        "s12ExpiryDate": application.s12_expiry_date,
    }
    errors = [
        FieldError(field, "missing", f"{field} is required when role is doctor")
        for field, value in doctor_fields.items()
        if application.role == Role.DOCTOR and value is None
    ]
    if errors:
        raise InvalidInputError("validation_failed", errors[0].message, errors=errors)
    organisation = await transaction.session.get(Organisation, application.org_id)
    if organisation is None:
        raise InvalidInputError(
            "unknown_organisation", "orgId is not an organisation", field="orgId"
        )
    if application.role == Role.AMHP and organisation.type == OrganisationType.PAYING:
        raise InvalidInputError(
            "employer_not_amhp_service",
            "orgId must be an AMHP service when role is amhp",
            field="orgId",
        )


def assign_application(user: User, application: ApplicationRequest) -> None:
    user.role = application.role
    user.status = UserStatus.PENDING
    user.status_reason = None
    user.name = application.name
    user.phones = [application.phone]
    user.verifying_org_id = application.org_id


async def submit_application(
    transaction: Transaction,
    user: User,
    application: ApplicationRequest,
    *,
    is_correction: bool = False,
) -> None:
    """Add the membership and profile of a flushed `user`.

    The admins are notified, unless this corrects an application that awaits them.
    """
    transaction.session.add(Membership(user_id=user.id, org_id=application.org_id))
    if application.role == Role.DOCTOR:
        transaction.session.add(
            DoctorProfile(
                user_id=user.id,
                gmc_number=application.gmc_number,
                s12_expiry_date=application.s12_expiry_date,
            )
        )
    if not is_correction:
        await notify_verifying_admins(transaction, user, "verificationRequested")
    await emit_member_changed(transaction, application.org_id, user.id)


def require_applicant(user: User) -> None:
    if user.status not in {UserStatus.PENDING, UserStatus.REJECTED}:
        raise ConflictError(
            "already_verified",
            f"user status must be pending or rejected, got {user.status}",
        )


async def get_application(
    transaction: Transaction, principal: Principal
) -> AccountApplication:
    user = await transaction.session.get_one(User, principal.id)
    require_applicant(user)
    doctor_profile = await transaction.session.get(DoctorProfile, user.id)
    return AccountApplication(
        name=user.name,
        role=user.role,
        phone=user.phones[0],
        org_id=user.verifying_org_id,
        gmc_number=doctor_profile.gmc_number if doctor_profile else None,
        s12_expiry_date=doctor_profile.s12_expiry_date if doctor_profile else None,
    )


async def replace_application(
    transaction: Transaction, principal: Principal, application: ApplicationRequest
) -> AccountApplication:
    """Correct a pending application, or apply again after a rejection."""
    user = await lock_user(transaction, principal.id)
    require_applicant(user)
    await validate_application(transaction, application)
    await consume_attempt(transaction, CORRECTION_LIMIT, str(user.id))
    for model in (Membership, DoctorProfile):
        await transaction.session.execute(delete(model).filter_by(user_id=user.id))
    is_same_organisation = user.verifying_org_id == application.org_id
    is_correction = is_same_organisation and user.status == UserStatus.PENDING
    if not is_same_organisation:
        await emit_member_changed(transaction, user.verifying_org_id, user.id)
    assign_application(user, application)
    user.version += 1
    await submit_application(
        transaction, user, application, is_correction=is_correction
    )
    record_user_action(transaction, user, "user.reapplied")
    emit_user_changed(transaction, user.id)
    return await get_application(transaction, principal)
