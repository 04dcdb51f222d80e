"""Reads and edits a verified user's own profile."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from tercet.core.errors import InvalidInputError, require_current_version
from tercet.core.transaction import Transaction
from tercet.postcodes.service import resolve_postcode
from tercet.users.events import (
    emit_member_changed,
    emit_user_changed,
    record_user_action,
)
from tercet.users.models import DoctorProfile, ProfileChange, Role, User
from tercet.users.principal import Principal
from tercet.users.profile_changes import (
    REVIEWED_FIELDS,
    is_review_required,
    update_profile_change,
)
from tercet.users.queries import lock_user
from tercet.users.schemas import (
    DoctorProfileFields,
    Profile,
    ProfileUpdate,
    UserProfileFields,
)

COMMON_FIELDS = {"name", "phones", "work_address", "muted_email_categories"}
DOCTOR_FIELDS = set(DoctorProfileFields.model_fields)
EDITABLE_FIELDS_BY_ROLE = {
    Role.ADMIN: COMMON_FIELDS,
    Role.AMHP: COMMON_FIELDS | {"acting_authority", "approving_authority"},
    Role.DOCTOR: COMMON_FIELDS | DOCTOR_FIELDS,
}


async def get_profile(transaction: Transaction, principal: Principal) -> Profile:
    result = await transaction.session.execute(
        select(User, DoctorProfile, ProfileChange)
        .outerjoin(DoctorProfile, DoctorProfile.user_id == User.id)
        .outerjoin(ProfileChange, ProfileChange.user_id == User.id)
        .where(User.id == principal.id)
    )
    user, doctor_profile, change = result.one()
    return Profile.model_validate(
        {
            **dict(UserProfileFields.model_validate(user)),
            **dict(DoctorProfileFields.model_validate(doctor_profile or {})),
            "pending_change": change,
        }
    )


def validate_fields(role: Role, values: dict[str, Any]) -> None:
    if forbidden_fields := values.keys() - EDITABLE_FIELDS_BY_ROLE[role]:
        field = to_camel(min(forbidden_fields))
        raise InvalidInputError(
            "field_not_editable", f"{field} does not apply to role {role}", field=field
        )
    if role != Role.ADMIN and values.get("phones") == []:
        raise InvalidInputError(
            "phone_required",
            f"phones must not be empty for role {role}",
            field="phones",
        )


async def derive_location_fields(
    transaction: Transaction, values: dict[str, Any]
) -> dict[str, Any]:
    """Return the coordinate columns that change as a result of `values`."""
    derived_values: dict[str, Any] = {}
    if values.get("base_postcode"):
        row = await resolve_postcode(
            transaction, values["base_postcode"], "basePostcode"
        )
        derived_values |= {"base_lat": row.lat, "base_lng": row.lng}
    elif "base_postcode" in values:
        derived_values |= {"base_lat": None, "base_lng": None}
    if values.get("share_live_location") is False:
        derived_values |= {"live_lat": None, "live_lng": None, "live_updated_at": None}
    return derived_values


async def update_profile(
    transaction: Transaction, principal: Principal, update: ProfileUpdate
) -> Profile:
    values = update.model_dump(exclude_unset=True, exclude={"version"})
    validate_fields(principal.role, values)
    location_values = await derive_location_fields(transaction, values)
    user = await lock_user(transaction, principal.id)
    require_current_version(user.version, update.version)
    doctor_profile = await transaction.session.get(
        DoctorProfile, user.id, with_for_update=True
    )

    requested_values = {}
    for field, value in (values | location_values).items():
        row = user if hasattr(User, field) else doctor_profile
        if is_review_required(user.role, field, getattr(row, field), value):
            requested_values[field] = value
        else:
            setattr(row, field, value)
    if edited_fields := REVIEWED_FIELDS & values.keys():
        await update_profile_change(
            transaction,
            user,
            {field: requested_values.get(field) for field in edited_fields},
        )
        await emit_member_changed(transaction, user.verifying_org_id, user.id)

    user.version += 1
    record_user_action(
        transaction, user, "user.profileUpdated", {"fields": [*map(to_camel, values)]}
    )
    emit_user_changed(transaction, user.id)
    return await get_profile(transaction, principal)
