"""Each date rule, on its last valid and first invalid day."""

from datetime import date, datetime

import pytest

from tests.factories.forms import build_paper_recommendation
from tests.forms.clients import get_check


async def share_paper_application(team, first_examined_on, second_examined_on):
    return await team.amhp.share_application(
        paperRecommendations=[
            build_paper_recommendation(examinedOn=first_examined_on),
            build_paper_recommendation("Owen Price", examinedOn=second_examined_on),
        ]
    )


INTERVAL_CASES = [("2027-01-10", "passed"), ("2027-01-11", "failed")]


@pytest.mark.parametrize(("later_date", "expected"), INTERVAL_CASES)
async def test_examination_interval_of_an_application(team, later_date, expected):
    form = await share_paper_application(team, later_date, "2027-01-04")

    assert get_check(form, "examination_interval")["status"] == expected


@pytest.mark.parametrize("code", ["A3", "A7"])
@pytest.mark.parametrize(("later_date", "expected"), INTERVAL_CASES)
async def test_examination_interval_of_a_joint_form(team, code, later_date, expected):
    form = await team.doctor.share_recommendation(code, {"examinedOn": "2027-01-04"})

    form = await team.second_doctor.update_examination(form, examinedOn=later_date)

    assert get_check(form, "examination_interval")["status"] == expected


@pytest.mark.parametrize(
    ("last_seen_on", "now", "expected"),
    [
        ("2027-01-04", "2027-01-17T23:59Z", "passed"),
        ("2027-01-04", "2027-01-18T00:00Z", "failed"),
        ("2027-01-17", "2027-01-17T00:00Z", "passed"),
        ("2027-01-18", "2027-01-17T23:59Z", "failed"),
        # In British Summer Time, the day ends at 23:00 UTC.
        ("2027-06-04", "2027-06-17T22:59Z", "passed"),
        ("2027-06-04", "2027-06-17T23:00Z", "failed"),
    ],
)
async def test_applicant_last_seen(team, clock, last_seen_on, now, expected):
    clock.instant = datetime.fromisoformat(now)

    form = await team.amhp.share_application(lastSeenOn=last_seen_on)

    assert get_check(form, "applicant_last_seen")["status"] == expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-01-17T23:59Z", "passed"), ("2027-01-18T00:00Z", "failed")],
)
async def test_admission_period_runs_from_the_later_examination(
    team, clock, now, expected
):
    clock.instant = datetime.fromisoformat(now)

    form = await share_paper_application(team, "2027-01-04", "2027-01-02")

    assert form["admitBy"] == "2027-01-17"
    assert get_check(form, "admission_period")["status"] == expected


@pytest.mark.parametrize(
    ("examined_on", "expected"), [("2027-01-12", "passed"), ("2027-01-13", "failed")]
)
async def test_required_field_refuses_a_future_date(team, examined_on, expected):
    form = await team.doctor.share_recommendation("A4", {"examinedOn": examined_on})

    assert get_check(form, "required_field")["status"] == expected


@pytest.mark.parametrize(
    ("signed_on", "expected"),
    [("2027-01-11", "failed"), ("2027-01-12", "passed"), ("2027-01-13", "failed")],
)
async def test_recommendation_is_signed_between_examination_and_application(
    team, signed_on, expected
):
    await team.doctor.sign_recommendation()

    form = await team.amhp.share_application(
        paperRecommendations=[build_paper_recommendation(signedOn=signed_on)]
    )

    assert get_check(form, "recommendations_required")["status"] == expected


async def set_approval_expiry(session, client, expiry_date):
    client.user.profile.s12_expiry_date = expiry_date
    await session.commit()


APPROVAL_CASES = [(date(2027, 1, 12), "passed"), (date(2027, 1, 11), "failed")]


@pytest.mark.parametrize(("expiry_date", "expected"), APPROVAL_CASES)
async def test_section_12_approval_of_a_joint_form(
    team, session, expiry_date, expected
):
    await set_approval_expiry(session, team.doctor, date(2026, 1, 1))
    await set_approval_expiry(session, team.second_doctor, expiry_date)

    form = await team.share_joint_recommendation()

    assert get_check(form, "section_12_approval")["status"] == expected


@pytest.mark.parametrize(("expiry_date", "expected"), APPROVAL_CASES)
async def test_section_12_approval_of_an_application_uses_the_signature_date(
    team, session, clock, expiry_date, expected
):
    await set_approval_expiry(session, team.doctor, date(2026, 1, 1))
    await set_approval_expiry(session, team.second_doctor, expiry_date)
    await team.sign_recommendations()
    clock.advance_time(days=2)

    form = await team.amhp.share_application()

    assert get_check(form, "section_12_approval")["status"] == expected


async def test_second_signature_is_refused_once_the_only_approval_lapses(
    team, session, clock
):
    await set_approval_expiry(session, team.doctor, date(2026, 1, 1))
    await set_approval_expiry(session, team.second_doctor, date(2027, 1, 12))
    form = await team.doctor.sign_form(await team.share_joint_recommendation())
    clock.advance_time(days=1)

    response = await team.second_doctor.post_signature(form)

    assert response.json()["params"] == {"failedCodes": ["section_12_approval"]}
