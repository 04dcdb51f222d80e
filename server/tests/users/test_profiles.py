import pytest
from sqlalchemy import select

from tercet.notifications.models import Notification
from tests.factories.postcodes import get_location
from tests.factories.users import (
    create_admin,
    create_amhp,
    create_doctor,
    create_organisation,
)


@pytest.fixture
def patch_profile(create_client):
    async def patch_profile(user, **fields):
        return (await create_client(user).patch("/me/profile", json=fields)).json()

    return patch_profile


async def test_doctor_fields_take_effect_at_once(session, patch_profile):
    fields = {
        "expertise": ["camhs"],
        "languages": ["english", "tamil"],
        "gender": "female",
        "workAddress": "Riverside Hospital\nLondon",
        "acceptsCallsWithoutSlot": True,
        "shareLiveLocation": True,
        "mutedEmailCategories": ["claims"],
    }

    profile = await patch_profile(await create_doctor(session), **fields)

    assert {name: profile[name] for name in fields} == fields


async def test_omitted_field_is_unchanged(session, patch_profile):
    amhp = await create_amhp(session, acting_authority="Southwark")

    profile = await patch_profile(amhp, approvingAuthority="Lambeth")

    assert profile["actingAuthority"] == "Southwark"
    assert profile["approvingAuthority"] == "Lambeth"


async def test_equal_phone_numbers_are_merged(session, patch_profile):
    profile = await patch_profile(
        await create_amhp(session), phones=["+44 7700 900456", "07700900456"]
    )

    assert profile["phones"] == ["+447700900456"]


async def test_base_postcode_resolves_to_coordinates(session, patch_profile):
    profile = await patch_profile(await create_doctor(session), basePostcode="se58az")

    location = {
        "postcode": profile["basePostcode"],
        "lat": profile["baseLat"],
        "lng": profile["baseLng"],
    }
    assert location == get_location("SE5 8AZ")


async def test_clearing_the_base_postcode_clears_its_coordinates(
    session, patch_profile
):
    doctor = await create_doctor(session)
    await patch_profile(doctor, basePostcode="SE5 8AZ")

    profile = await patch_profile(doctor, basePostcode=None)

    assert (profile["baseLat"], profile["baseLng"]) == (None, None)


async def test_turning_sharing_off_deletes_the_live_point(
    session, patch_profile, clock
):
    live_point = {"live_lat": 51.5, "live_lng": -0.1, "live_updated_at": clock.now()}
    doctor = await create_doctor(
        session, profile={"share_live_location": True, **live_point}
    )

    await patch_profile(doctor, shareLiveLocation=False)

    await session.refresh(doctor.profile)
    assert [getattr(doctor.profile, column) for column in live_point] == [None] * 3


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("basePostcode", "ZZ9 9ZZ", "unknown_postcode"),
        ("phones", [], "phone_required"),
        ("name", None, "missing"),
        ("expertise", None, "missing"),
        ("actingAuthority", "Southwark", "field_not_editable"),
        ("role", "admin", "extra_forbidden"),
    ],
)
async def test_invalid_field_is_refused(
    session, patch_profile, field, value, expected_code
):
    problem = await patch_profile(await create_doctor(session), **{field: value})

    assert [(error["field"], error["code"]) for error in problem["errors"]] == [
        (field, expected_code)
    ]


async def test_amhp_cannot_set_doctor_fields(session, patch_profile):
    problem = await patch_profile(await create_amhp(session), gmcNumber="1234567")

    assert problem["code"] == "field_not_editable"


async def test_stale_version_is_refused(session, patch_profile):
    doctor = await create_doctor(session, version=2)

    problem = await patch_profile(doctor, gender="female", version=1)

    assert problem["code"] == "stale_version"


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "Priya Shah"), ("gmcNumber", "7654321"), ("s12ExpiryDate", "2030-07-01")],
)
async def test_reviewed_field_waits_for_an_admin(session, patch_profile, field, value):
    profile = await patch_profile(await create_doctor(session), **{field: value})

    assert profile[field] != value
    assert profile["pendingChange"][field] == value


async def test_earlier_expiry_applies_and_withdraws_a_later_one(session, patch_profile):
    doctor = await create_doctor(session)
    await patch_profile(doctor, s12ExpiryDate="2035-01-01")

    profile = await patch_profile(doctor, s12ExpiryDate="2030-06-29")

    assert (profile["s12ExpiryDate"], profile["pendingChange"]) == ("2030-06-29", None)


async def test_restoring_one_value_keeps_the_rest_of_the_change(session, patch_profile):
    doctor = await create_doctor(session)
    await patch_profile(doctor, name="Priya Shah", gmcNumber="7654321")

    change = (await patch_profile(doctor, name=doctor.name))["pendingChange"]

    assert (change["name"], change["gmcNumber"]) == (None, "7654321")


async def test_corrected_change_notifies_the_admin_once(session, patch_profile):
    organisation = await create_organisation(session)
    admin = await create_admin(session, organisation)
    doctor = await create_doctor(session, organisation)
    await patch_profile(doctor, name="Priya Sha")

    await patch_profile(doctor, name="Priya Shah")

    assert list(await session.scalars(select(Notification.user_id))) == [admin.id]


async def test_admin_name_takes_effect_at_once(session, patch_profile):
    profile = await patch_profile(await create_admin(session), name="Jo Clarke")

    assert (profile["name"], profile["pendingChange"]) == ("Jo Clarke", None)
