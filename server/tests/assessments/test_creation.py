import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tercet.assessments import creation
from tercet.assessments.models import Assessment
from tercet.users.models import Membership
from tests.assessments.helpers import (
    build_assessment_body,
    format_offset_time,
    get_problem,
)
from tests.factories.rows import save_row
from tests.factories.users import create_amhp, create_organisation


async def test_create_returns_a_draft_with_defaults(amhp_client, organisation):
    response = await amhp_client.post("/assessments", json=build_assessment_body())

    assert response.status_code == 201
    expected = {
        "status": "draft",
        "orgId": str(organisation.id),
        "requiredDoctorCount": 2,
        "durationMinutes": 120,
        "areaName": "Southwark",
        "deadlineAt": None,
    }
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize(
    ("typed", "expected"), [("j.m.", "JM"), (" j  m ", "JM"), ("s o'b-ł", "SOBŁ")]
)
async def test_create_normalises_initials(amhp_client, typed, expected):
    body = build_assessment_body(serviceUserInitials=typed)

    response = await amhp_client.post("/assessments", json=body)

    assert response.json()["serviceUserInitials"] == expected


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"serviceUserInitials": "John Smith"}, "serviceUserInitials"),
        ({"serviceUserInitials": ".."}, "serviceUserInitials"),
        ({"localRef": " "}, "localRef"),
        ({"localRef": "1" * 41}, "localRef"),
        ({"postcode": "ZZ9 9ZZ"}, "postcode"),
        ({"requiredDoctorCount": 3}, "requiredDoctorCount"),
        ({"orgId": "00000000-0000-4000-8000-000000000000"}, "orgId"),
        ({"holdingPower": "section136"}, "holdingStartedAt"),
        (
            {
                "holdingPower": "section136",
                "holdingStartedAt": format_offset_time(hours=9),
            },
            "holdingStartedAt",
        ),
    ],
)
async def test_create_names_the_invalid_field(amhp_client, fields, invalid_field):
    response = await amhp_client.post(
        "/assessments", json=build_assessment_body(**fields)
    )

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["errors"]] == [invalid_field]


async def test_create_requires_org_id_from_a_member_of_two_services(
    session, amhp, amhp_client
):
    second_service = await create_organisation(session)
    await save_row(session, Membership(user_id=amhp.id, org_id=second_service.id))

    response = await amhp_client.post("/assessments", json=build_assessment_body())

    assert get_problem(response) == (422, "amhp_service_required")


async def test_concurrent_creates_with_one_id_store_one_assessment(
    session, amhp_client
):
    body = build_assessment_body(id=str(uuid4()))

    responses = await asyncio.gather(
        *(amhp_client.post("/assessments", json=body) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert await session.scalar(select(func.count(Assessment.id))) == 1


async def test_retried_create_changes_nothing(amhp_client):
    body = build_assessment_body(id=str(uuid4()), meetingDetails="Ward 3")
    first_response = await amhp_client.post("/assessments", json=body)

    response = await amhp_client.post("/assessments", json=body)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_retried_create_applies_a_correction(amhp_client):
    body = build_assessment_body(id=str(uuid4()), localRef="LAM-2041")
    await amhp_client.post("/assessments", json=body)

    response = await amhp_client.post(
        "/assessments", json=body | {"localRef": "LAM-20417"}
    )

    assert response.json()["localRef"] == "LAM-20417"


async def test_create_refuses_the_id_of_another_amhps_assessment(
    session, create_client, assessment
):
    client = create_client(await create_amhp(session))

    response = await client.post(
        "/assessments", json=build_assessment_body(id=str(assessment.id))
    )

    assert get_problem(response) == (409, "assessment_id_in_use")


async def test_create_retries_a_reference_collision(
    monkeypatch, amhp_client, assessment
):
    references = iter([assessment.reference, "A-UNUSED"])
    monkeypatch.setattr(creation, "generate_reference", lambda: next(references))

    response = await amhp_client.post("/assessments", json=build_assessment_body())

    assert response.json()["reference"] == "A-UNUSED"


async def test_meeting_details_are_encrypted_at_rest(session, amhp_client):
    body = build_assessment_body(meetingDetails="Ward 3, side entrance")

    response = await amhp_client.post("/assessments", json=body)

    assert response.json()["meetingDetails"] == "Ward 3, side entrance"
    assert b"Ward 3" not in await session.scalar(
        select(Assessment.encrypted_meeting_details)
    )
