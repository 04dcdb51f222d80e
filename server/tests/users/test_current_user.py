from dataclasses import replace

import pytest

from tercet.users.models import Membership
from tests.factories.rows import save_row
from tests.factories.users import create_amhp, create_organisation


async def add_membership(session, user, **organisation_fields):
    organisation = await create_organisation(session, **organisation_fields)
    return await save_row(session, Membership(user_id=user.id, org_id=organisation.id))


async def test_verifying_organisation_is_listed_first(session, create_client):
    amhp = await create_amhp(session)
    membership = await add_membership(session, amhp, name="Abbey AMHP Service")

    response = await create_client(amhp).get("/me")

    assert response.json()["orgIds"] == [
        str(amhp.verifying_org_id),
        str(membership.org_id),
    ]


@pytest.mark.parametrize(
    ("is_globally_enabled", "is_organisation_enabled", "expected"),
    [(True, True, True), (True, False, False), (False, True, False)],
)
async def test_forms_need_the_global_switch_and_any_organisation(
    app,
    resources,
    settings,
    session,
    create_client,
    is_globally_enabled,
    is_organisation_enabled,
    expected,
):
    app.state.resources = replace(
        resources,
        settings=settings.model_copy(update={"forms_enabled": is_globally_enabled}),
    )
    employer = await create_organisation(session, forms_enabled=False)
    amhp = await create_amhp(session, employer)
    await add_membership(session, amhp, forms_enabled=is_organisation_enabled)

    response = await create_client(amhp).get("/me")

    assert response.json()["formsEnabled"] is expected
