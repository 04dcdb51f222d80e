from datetime import date

import pytest

from tercet.core.errors import ConflictError, InvalidInputError
from tercet.organisations import service
from tercet.organisations.models import OrganisationType
from tercet.users.models import UserStatus
from tests.factories.claims import create_payer, create_rate_schedule
from tests.factories.users import create_doctor, create_organisation


async def test_anonymous_caller_receives_no_rates(session, create_client):
    payer = await create_payer(session)

    response = await create_client().get("/organisations")

    assert response.json()["items"] == [
        {
            "id": str(payer.id),
            "name": "Riverside ICB",
            "odsCode": payer.ods_code,
            "type": "paying",
        }
    ]


async def test_pending_user_receives_no_rates(session, create_client):
    payer = await create_payer(session)
    doctor = await create_doctor(session, payer, status=UserStatus.PENDING)

    response = await create_client(doctor).get("/organisations")

    assert "feeRates" not in response.json()["items"][0]


async def test_verified_user_receives_current_and_scheduled_rates(
    session, create_client
):
    payer = await create_payer(session)
    await create_rate_schedule(
        session, payer, effective_from=date(2027, 4, 1), mileage_rate_pence=50
    )
    doctor = await create_doctor(session, payer)

    response = await create_client(doctor).get("/organisations")

    (item,) = response.json()["items"]
    assert item["mileageRatePence"] == 45
    assert [rates["mileageRatePence"] for rates in item["rateSchedules"]] == [50, 45]


async def test_is_payer_filter_excludes_amhp_services(session, create_client):
    for organisation_type in OrganisationType:
        await create_organisation(
            session, name=organisation_type.value, type=organisation_type
        )

    response = await create_client().get("/organisations", params={"isPayer": True})

    assert [item["name"] for item in response.json()["items"]] == ["both", "paying"]


async def test_create_organisation_normalises_input(run_in_transaction):
    organisation = await run_in_transaction(
        service.create_organisation, " Fell  ICB ", " qx7 ", OrganisationType.PAYING
    )

    assert (organisation.name, organisation.ods_code) == ("Fell ICB", "QX7")


async def test_create_organisation_refuses_used_ods_code(session, run_in_transaction):
    await create_organisation(session, ods_code="QX7")

    with pytest.raises(ConflictError, match="QX7"):
        await run_in_transaction(
            service.create_organisation, "Fell ICB", "qx7", OrganisationType.PAYING
        )


@pytest.mark.parametrize(("name", "ods_code"), [(" ", "QX7"), ("Fell ICB", "Q/7")])
async def test_create_organisation_refuses_invalid_input(
    run_in_transaction, name, ods_code
):
    with pytest.raises(InvalidInputError):
        await run_in_transaction(
            service.create_organisation, name, ods_code, OrganisationType.PAYING
        )
