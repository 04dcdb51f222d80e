from datetime import date

import pytest
from sqlalchemy import select

from tercet.audit.models import AuditEntry
from tercet.organisations.models import OrganisationType
from tests.factories.claims import create_payer, create_rate_schedule
from tests.factories.users import create_admin, create_doctor, create_organisation


@pytest.fixture
async def payer(session):
    return await create_payer(session)


@pytest.fixture
async def client(session, create_client, payer):
    return create_client(await create_admin(session, payer))


@pytest.fixture
def update_settings(client, payer):
    async def update_settings(**body):
        return await client.patch(f"/organisations/{payer.id}", json=body)

    return update_settings


@pytest.mark.parametrize(
    ("body", "expected_action"),
    [
        ({"formsEnabled": False}, "organisation.formsDisabled"),
        ({"isSecondFactorRequired": True}, "organisation.secondFactorRequired"),
    ],
)
async def test_toggle_is_saved_audited_and_sent_to_members(
    session, update_settings, payer, publisher, body, expected_action
):
    doctor = await create_doctor(session, payer)

    response = await update_settings(**body)

    assert body.items() <= response.json().items()
    assert await session.scalar(select(AuditEntry.action)) == expected_action
    assert publisher.get_payloads("user:changed", doctor) == [{"userId": doctor.id}]


async def test_unchanged_toggle_emits_no_event(update_settings, publisher):
    await update_settings(formsEnabled=True)

    assert publisher.events == []


async def test_rates_take_effect_today_and_carry_over_omitted_values(update_settings):
    response = await update_settings(mileageRatePence=50)

    latest, earlier = response.json()["rateSchedules"]
    assert (latest["effectiveFrom"], latest["mileageRatePence"]) == ("2027-01-12", 50)
    assert latest["updatedByName"] == "Jo Bennett"
    assert latest["feeRates"] == earlier["feeRates"]


async def test_future_rates_leave_current_rates(update_settings):
    response = await update_settings(mileageRatePence=50, effectiveFrom="2027-01-13")

    assert response.json()["mileageRatePence"] == 45


async def test_rates_replace_schedule_of_same_date_in_given_order(update_settings):
    response = await update_settings(
        feeRates={"Weekday  visit": 1, "Night": 2}, effectiveFrom="2026-04-01"
    )

    (schedule,) = response.json()["rateSchedules"]
    assert list(schedule["feeRates"]) == ["Weekday visit", "Night"]


@pytest.mark.parametrize(
    "body",
    [
        {"feeRates": {}},
        {"feeRates": {" ": 100}},
        {"feeRates": {"A\x00": 100}},
        {"feeRates": {"Standard": -1}},
        {"feeRates": {"Standard": 1, "standard ": 2}},
        {"mileageRatePence": 1000},
        {"effectiveFrom": "2027-04-01"},
    ],
)
async def test_invalid_rates_are_refused(update_settings, body):
    response = await update_settings(**body)

    assert response.status_code == 422


async def test_amhp_service_cannot_set_rates(session, create_client):
    service = await create_organisation(session, type=OrganisationType.AMHP_SERVICE)
    client = create_client(await create_admin(session, service))

    response = await client.patch(
        f"/organisations/{service.id}", json={"mileageRatePence": 45}
    )

    assert response.json()["code"] == "organisation_not_payer"


async def test_admin_cannot_change_other_organisation(session, client):
    other = await create_payer(session)

    response = await client.patch(
        f"/organisations/{other.id}", json={"formsEnabled": False}
    )

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("effective_from", "expected_status"),
    [("2027-04-01", 204), ("2026-04-01", 409), ("2027-05-01", 404)],
)
async def test_only_future_rates_can_be_deleted(
    session, client, payer, effective_from, expected_status
):
    await create_rate_schedule(session, payer, effective_from=date(2027, 4, 1))

    response = await client.delete(f"/organisations/{payer.id}/rates/{effective_from}")

    assert response.status_code == expected_status
