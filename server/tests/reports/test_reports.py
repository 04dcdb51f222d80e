from datetime import UTC, date, datetime, timedelta

import pytest

from tercet.claims.models import ClaimStatus
from tercet.organisations.models import OrganisationType
from tests.factories.assessments import create_assessment, create_completed_assessment
from tests.factories.audit_entries import create_audit_entry
from tests.factories.claims import create_claim, create_payer
from tests.factories.users import (
    create_admin,
    create_amhp,
    create_doctor,
    create_organisation,
)

SUMMER = {"from": "2026-06-01", "to": "2026-08-31"}
# 00:30 on Wednesday 1 July in British Summer Time.
JULY_START = datetime(2026, 6, 30, 23, 30, tzinfo=UTC)


@pytest.fixture
async def organisation(session):
    return await create_organisation(session)


@pytest.fixture
async def amhp(session, organisation):
    return await create_amhp(session, organisation)


@pytest.fixture
async def client(session, create_client, organisation):
    return create_client(await create_admin(session, organisation))


async def fetch_report(client, name):
    return (await client.get("/reports", params=SUMMER)).json()[name]


async def create_requested_assessment(session, amhp, fill_minutes):
    filled_at = fill_minutes and JULY_START + timedelta(minutes=fill_minutes)
    await create_assessment(
        session, amhp, first_requested_at=JULY_START, filled_at=filled_at
    )


async def create_july_claim(session, amhp, payer, paid_on):
    doctor = await create_doctor(session)
    assessment = await create_completed_assessment(session, amhp, [doctor])
    status = ClaimStatus.PAID if paid_on else ClaimStatus.APPROVED
    await create_claim(
        session,
        assessment,
        doctor,
        payer,
        status,
        submitted_at=JULY_START,
        paid_on=paid_on,
    )


@pytest.mark.parametrize(
    ("organisation_type", "expected_names"),
    [
        (OrganisationType.PAYING, {"spend"}),
        (OrganisationType.AMHP_SERVICE, {"fillTimes", "searches"}),
        (OrganisationType.BOTH, {"fillTimes", "searches", "spend"}),
    ],
)
async def test_reports_fit_the_organisation_type(
    session, create_client, organisation_type, expected_names
):
    organisation = await create_organisation(session, type=organisation_type)
    client = create_client(await create_admin(session, organisation))

    reports = (await client.get("/reports")).json()

    assert {name for name, report in reports.items() if report} == expected_names


async def test_fill_times_cover_the_filled_assessments_of_the_organisation(
    session, client, amhp
):
    for fill_minutes in (4, 5, 150, None):
        await create_requested_assessment(session, amhp, fill_minutes)
    await create_requested_assessment(session, await create_amhp(session), 1)

    report = await fetch_report(client, "fillTimes")

    assert report["total"] == {
        "requestedCount": 4,
        "filledCount": 3,
        "medianMinutes": 5,
        "p90Minutes": 150,
    }
    counts = [bucket["assessmentCount"] for bucket in report["buckets"]]
    assert counts == [1, 1, 0, 0, 0, 1]


async def test_every_london_month_of_the_period_is_listed(session, client, amhp):
    await create_requested_assessment(session, amhp, 10)

    report = await fetch_report(client, "fillTimes")

    assert [(month["month"], month["medianMinutes"]) for month in report["months"]] == [
        ("2026-06-01", None),
        ("2026-07-01", 10),
        ("2026-08-01", None),
    ]


async def test_searches_are_counted_by_london_weekday_and_hour(session, client, amhp):
    for action, result_count in [
        ("search.performed", 0),
        ("search.performed", 3),
        ("search.performedByName", 0),
    ]:
        await create_audit_entry(
            session, amhp, action, at=JULY_START, details={"resultCount": result_count}
        )

    report = await fetch_report(client, "searches")

    assert report["hours"] == [
        {"weekday": 3, "hour": 0, "searchCount": 2, "emptySearchCount": 1}
    ]


async def test_spend_sums_the_claims_that_the_organisation_paid_in_the_period(
    session, client, amhp, organisation
):
    for paid_on in (date(2026, 7, 3), date(2026, 8, 31), date(2026, 9, 1), None):
        await create_july_claim(session, amhp, organisation, paid_on)
    await create_july_claim(
        session, amhp, await create_payer(session), date(2026, 7, 3)
    )

    report = await fetch_report(client, "spend")

    assert report["total"]["totalPence"] == 41080
    assert report["total"]["medianDaysToPay"] == 31.5
    assert [
        (month["totalPence"], month["medianDaysToPay"]) for month in report["months"]
    ] == [(0, None), (20540, 2), (20540, 61)]


@pytest.mark.parametrize(
    ("params", "expected_code"),
    [
        ({"from": "2026-02-01", "to": "2026-01-31"}, "date_range_reversed"),
        ({"from": "2020-01-01"}, "report_period_too_long"),
        ({"to": "9999-12-31"}, "validation_failed"),
    ],
)
async def test_invalid_period_returns_422(client, params, expected_code):
    response = await client.get("/reports", params=params)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
