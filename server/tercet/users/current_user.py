from sqlalchemy import bindparam, select

from tercet.core.transaction import Transaction
from tercet.organisations.models import Organisation
from tercet.users.models import Membership, User
from tercet.users.principal import Principal
from tercet.users.schemas import CurrentUser, CurrentUserOrganisation

CURRENT_USER_STATEMENT = (
    select(User, Organisation)
    .outerjoin(Membership, Membership.user_id == User.id)
    .outerjoin(Organisation, Organisation.id == Membership.org_id)
    .where(User.id == bindparam("user_id"))
    .order_by(Organisation.id != User.verifying_org_id, Organisation.name)
)


async def get_current_user(
    transaction: Transaction, principal: Principal
) -> CurrentUser:
    result = await transaction.session.execute(
        CURRENT_USER_STATEMENT, {"user_id": principal.id}
    )
    rows = result.all()
    user = rows[0].User
    organisations = [row.Organisation for row in rows if row.Organisation]
    return CurrentUser(
        id=user.id,
        role=user.role,
        status=user.status,
        status_reason=user.status_reason,
        name=user.name,
        email=user.email,
        is_email_confirmed=user.email_confirmed_at is not None,
        pending_email=user.pending_email,
        phones=user.phones,
        org_ids=[organisation.id for organisation in organisations],
        organisations=list(map(CurrentUserOrganisation.model_validate, organisations)),
        forms_enabled=transaction.settings.forms_enabled
        and any(organisation.forms_enabled for organisation in organisations),
        is_second_factor_enabled=user.second_factor_enabled_at is not None,
        is_second_factor_required=any(
            organisation.is_second_factor_required for organisation in organisations
        ),
        is_second_factor_setup_required=principal.is_second_factor_setup_required,
        created_at=user.created_at,
    )
