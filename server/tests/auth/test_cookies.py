from dataclasses import replace

import pytest
from pydantic import HttpUrl

from tests.factories.auth import post_login


@pytest.fixture
async def browser_client(anonymous_client, settings, doctor):
    anonymous_client.headers["Origin"] = settings.public_origin
    await post_login(anonymous_client, doctor, useCookie=True)
    return anonymous_client


async def test_cookie_replaces_the_refresh_token_in_the_body(anonymous_client, doctor):
    response = await post_login(anonymous_client, doctor, useCookie=True)

    assert response.json()["refreshToken"] is None
    assert set(response.headers["Set-Cookie"].split("; ")[1:]) == {
        "HttpOnly",
        "Path=/api/auth",
        "SameSite=strict",
    }


async def test_cookie_is_secure_under_https(
    app, resources, settings, anonymous_client, doctor
):
    https_settings = settings.model_copy(
        update={"public_url": HttpUrl("https://tercet.example.org")}
    )
    app.state.resources = replace(resources, settings=https_settings)

    response = await post_login(anonymous_client, doctor, useCookie=True)

    assert response.headers["Set-Cookie"].startswith("__Secure-")
    assert "; Secure" in response.headers["Set-Cookie"]


async def test_cookie_refresh_never_returns_the_token_to_scripts(browser_client):
    response = await browser_client.post("/auth/refresh", json={"useCookie": False})

    assert response.status_code == 200
    assert response.json()["refreshToken"] is None


@pytest.mark.parametrize("path", ["/auth/refresh", "/auth/logout"])
@pytest.mark.parametrize("origin", ["https://other.example.org", "null", ""])
async def test_cookie_is_refused_from_another_origin(browser_client, path, origin):
    response = await browser_client.post(path, headers={"Origin": origin})

    assert response.json()["code"] == "origin_not_allowed"


@pytest.mark.parametrize(("minutes", "expected_status"), [(44, 200), (45, 401)])
async def test_idle_browser_cannot_refresh(
    browser_client, clock, minutes, expected_status
):
    clock.advance_time(minutes=minutes)

    response = await browser_client.post("/auth/refresh")

    assert response.status_code == expected_status


async def test_sign_out_deletes_the_cookie(browser_client):
    await browser_client.post("/auth/logout")

    assert not browser_client.cookies


async def test_refresh_without_a_token_returns_401(anonymous_client):
    response = await anonymous_client.post("/auth/refresh", json={"useCookie": True})

    assert response.status_code == 401
